title: Shrimp Saganaki
description: Shrimp bubbling in garlicky tomato sauce under soft, salty feta, with bread to wipe the pan.
cuisine: Greek
form: skillet
mainProtein: shellfish
servings: 4
ingredients:
  - 1 1/4 lb large shrimp, bought peeled and deveined
  - 1 (28 oz) can diced tomatoes
  - 4 cloves garlic
  - 1/3 cup dry white wine
  - 1 1/2 tsp dried oregano
  - 5 oz baby spinach
  - 5 oz feta
  - 8 slices crusty bread
  - 4 tbsp olive oil
  - 1/4 tsp salt
quickest:
  - label: Slice
    text: Thinly slice the garlic.
    activeSeconds: 80
    equipment: [cutting board]
    uses: [garlic]
  - label: Sauce
    text: Sizzle the garlic in 3 tbsp oil in a large skillet on medium until pale gold. Add the tomatoes, then the wine, oregano and salt. Boil on medium-high until thick.
    activeSeconds: 140
    timerSeconds: 420
    equipment: [large skillet]
    uses: [3 tbsp olive oil, dry white wine, diced tomatoes, dried oregano, salt]
  - label: Heat broiler
    text: Heat the broiler to high.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Oil bread
    text: Lay the bread on a sheet pan and drizzle with 1 tbsp oil.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [crusty bread, 1 tbsp olive oil]
  - label: Shrimp
    text: Stir the spinach into the sauce until wilted, then the shrimp. Crumble on the feta, cover and simmer on medium until the shrimp are pink and opaque.
    activeSeconds: 130
    timerSeconds: 270
    equipment: [large skillet]
    uses: [baby spinach, large shrimp, feta]
  - label: Toast
    text: Broil the bread, watching it closely and turning once, until golden.
    activeSeconds: 150
    equipment: [sheet pan, broiler]
    batchServings: 8
    dependsOn: [Heat broiler]
  - label: Serve
    text: Taste the sauce for salt and bring the skillet to the table with the toast.
    activeSeconds: 40
    equipment: [large skillet]
dishSaverNote: The bread is served soft, for dipping, rather than toasted.
dishSaver:
  - label: Garlic
    text: Peel the garlic and grate it into 3 tbsp oil in a large skillet. Set over medium heat and stir until fragrant.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [garlic, 3 tbsp olive oil]
  - label: Sauce
    text: Add the tomatoes, then the wine, oregano and salt. Boil on medium-high until a spoon leaves a trail.
    activeSeconds: 70
    timerSeconds: 480
    equipment: [large skillet]
    uses: [dry white wine, diced tomatoes, dried oregano, salt]
  - label: Shrimp
    text: Stir in the spinach until wilted, then the shrimp. Crumble on the feta, cover and simmer on medium until the shrimp are pink and opaque.
    activeSeconds: 130
    timerSeconds: 270
    equipment: [large skillet]
    uses: [baby spinach, large shrimp, feta]
  - label: Serve
    text: Taste the sauce for salt, drizzle with 1 tbsp oil and serve with the bread.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [1 tbsp olive oil, crusty bread]
