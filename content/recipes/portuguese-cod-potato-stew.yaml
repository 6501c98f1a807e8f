title: Portuguese Cod and Potato Stew
description: A fisherman's caldeirada for the night when there is nothing fresh. Cod goes straight from the freezer into a garlicky tomato broth.
cuisine: Portuguese
form: soup
mainProtein: fish
servings: 4
ingredients:
  - 1 1/4 lb frozen cod fillets, in small portions
  - 2 (15 oz) cans potatoes, sliced, drained
  - 1 (14.5 oz) can diced tomatoes
  - 2 cups vegetable broth
  - 6 cloves garlic
  - 2 tsp smoked paprika
  - 1 cup frozen peas
  - 2 tsp sherry vinegar
  - 4 tbsp olive oil
  - 3/4 tsp salt
quickest:
  - label: Heat broth
    text: Put the broth, tomatoes and potatoes in a covered saucepan on high and bring to a boil.
    activeSeconds: 90
    timerSeconds: 240
    equipment: [saucepan]
    uses: [vegetable broth, diced tomatoes, potatoes]
  - label: Slice
    text: Thinly slice the garlic.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [garlic]
  - label: Garlic
    text: Stir the garlic in 3 tbsp oil in a wide pot on medium until pale gold, then stir in the paprika.
    activeSeconds: 140
    equipment: [large pot]
    uses: [3 tbsp olive oil, smoked paprika]
  - label: Poach
    text: Pour in the hot broth mixture and add the salt. Sink in the frozen cod, cover and simmer briskly until opaque almost to the center.
    activeSeconds: 60
    timerSeconds: 540
    equipment: [large pot]
    uses: [salt, frozen cod fillets]
    dependsOn: [Heat broth]
  - label: Peas
    text: Add the peas, cover and simmer until the cod flakes right through.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large pot]
    uses: [frozen peas]
  - label: Serve
    text: Break the cod into big pieces. Add the vinegar, taste for salt and drizzle the bowls with 1 tbsp oil.
    activeSeconds: 60
    equipment: [large pot]
    uses: [sherry vinegar, 1 tbsp olive oil]
dishSaver:
  - label: Garlic
    text: Peel the garlic and grate it into 3 tbsp oil in a wide pot. Stir on medium until fragrant, then stir in the paprika.
    activeSeconds: 190
    equipment: [large pot]
    uses: [garlic, 3 tbsp olive oil, smoked paprika]
  - label: Boil
    text: Add the broth at once, then the tomatoes, potatoes and salt. Cover and bring to a boil on high.
    activeSeconds: 90
    timerSeconds: 270
    equipment: [large pot]
    uses: [vegetable broth, diced tomatoes, potatoes, salt]
  - label: Poach
    text: Sink in the frozen cod. Cover and simmer briskly on medium until opaque almost to the center.
    activeSeconds: 45
    timerSeconds: 540
    equipment: [large pot]
    uses: [frozen cod fillets]
  - label: Peas
    text: Add the peas, cover and simmer until the cod flakes right through.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large pot]
    uses: [frozen peas]
  - label: Serve
    text: Break the cod into big pieces. Add the vinegar, taste for salt and drizzle the bowls with 1 tbsp oil.
    activeSeconds: 60
    equipment: [large pot]
    uses: [sherry vinegar, 1 tbsp olive oil]
