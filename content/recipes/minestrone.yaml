title: Cupboard Minestrone
description: A thick pot of beans, vegetables and little pasta, made entirely from the cupboard and the freezer.
cuisine: Italian
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 1 yellow onion
  - 3 cloves garlic
  - 2 tbsp tomato paste
  - 2 tsp Italian seasoning
  - 1 (14.5 oz) can diced tomatoes
  - 6 cups vegetable broth, low-sodium
  - 2 (15 oz) cans cannellini beans
  - 4 oz ditalini
  - 12 oz frozen mixed vegetables
  - 4 tbsp olive oil
  - 3/4 tsp salt
quickest:
  - label: Heat broth
    text: Bring the broth to a boil in a covered saucepan.
    activeSeconds: 40
    timerSeconds: 420
    equipment: [saucepan]
    uses: [vegetable broth]
  - label: Chop
    text: Dice the onion and chop the garlic.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Soften
    text: Cook the onion and garlic with 3 tbsp oil and the salt in a large pot on medium until soft.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large pot]
    uses: [3 tbsp olive oil, yellow onion, garlic, salt]
  - label: Vegetables
    text: Stir in the tomato paste and Italian seasoning until the oil turns orange. Add the diced tomatoes and frozen vegetables and heat on high.
    activeSeconds: 90
    timerSeconds: 150
    equipment: [large pot]
    uses: [tomato paste, Italian seasoning, diced tomatoes, frozen mixed vegetables]
  - label: Drain
    text: Drain the beans.
    activeSeconds: 60
    equipment: [colander]
    uses: [cannellini beans]
  - label: Simmer
    text: Add the hot broth, beans and ditalini. Simmer briskly, stirring along the bottom now and then, until the pasta is tender.
    activeSeconds: 50
    timerSeconds: 630
    equipment: [large pot, saucepan, colander]
    uses: [ditalini]
  - label: Finish
    text: Crush a few beans against the pot to thicken the soup. Taste for salt and drizzle the bowls with 1 tbsp oil.
    activeSeconds: 70
    equipment: [large pot]
    uses: [1 tbsp olive oil]
dishSaver:
  - label: Chop
    text: Dice the onion and chop the garlic.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Soften
    text: Cook the onion and garlic with 3 tbsp oil and the salt in a large pot on medium until soft.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large pot]
    uses: [3 tbsp olive oil, yellow onion, garlic, salt]
  - label: Broth
    text: Stir in the tomato paste and Italian seasoning until the oil turns orange. Add the diced tomatoes, broth and frozen vegetables. Cover and bring to a boil on high.
    activeSeconds: 130
    timerSeconds: 540
    equipment: [large pot]
    uses:
      [tomato paste, Italian seasoning, diced tomatoes, vegetable broth, frozen mixed vegetables]
  - label: Simmer
    text: Drain the beans against their lids and add them with the ditalini. Simmer briskly, stirring along the bottom now and then, until the pasta is tender.
    activeSeconds: 60
    timerSeconds: 570
    equipment: [large pot]
    uses: [cannellini beans, ditalini]
  - label: Finish
    text: Taste for salt and drizzle the bowls with 1 tbsp oil.
    activeSeconds: 40
    equipment: [large pot]
    uses: [1 tbsp olive oil]
