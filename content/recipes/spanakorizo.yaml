title: Spanakorizo with Chickpeas
description: Greek spinach rice, soft and almost creamy with olive oil, dill and lemon. Everything comes from the cupboard or the freezer.
cuisine: Greek
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 12 oz frozen spinach, chopped, from a bag
  - 1 cup long-grain white rice
  - 1 (15 oz) can chickpeas, drained
  - 1 yellow onion
  - 3 cups vegetable broth
  - 2 tsp dried dill
  - 3 tbsp lemon juice, bottled or fresh
  - 1/2 cup pitted kalamata olives
  - 6 tbsp olive oil
  - 3/4 tsp salt
substitutions:
  - { replace: kalamata olives, with: [nothing] }
quickest:
  - label: Spinach
    text: Put the spinach and broth in a covered saucepan on high and bring to a boil.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [saucepan]
    uses: [frozen spinach, vegetable broth]
  - label: Dice
    text: Finely dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion in 4 tbsp oil with the salt in a wide pot on medium-high until translucent.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large pot]
    uses: [4 tbsp olive oil, salt]
  - label: Simmer
    text: Stir in the rice and dill, then the chickpeas and the hot spinach with its broth. Cover and simmer on low until the rice is soft and still moist.
    activeSeconds: 80
    timerSeconds: 990
    equipment: [large pot]
    uses: [long-grain white rice, dried dill, chickpeas]
    dependsOn: [Spinach]
  - label: Finish
    text: Stir in the lemon juice and 2 tbsp oil until creamy, and taste for salt. Scatter with the olives.
    activeSeconds: 70
    equipment: [large pot]
    uses: [lemon juice, 2 tbsp olive oil, pitted kalamata olives]
dishSaver:
  - label: Dice
    text: Finely dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion in 4 tbsp oil with the salt in a wide pot on medium-high until translucent.
    activeSeconds: 40
    timerSeconds: 160
    equipment: [large pot]
    uses: [4 tbsp olive oil, salt]
  - label: Boil
    text: Stir in the rice and dill, then the chickpeas, spinach and broth. Cover and bring to a boil on high, stirring once to break up the spinach.
    activeSeconds: 80
    timerSeconds: 330
    equipment: [large pot]
    uses: [long-grain white rice, dried dill, chickpeas, frozen spinach, vegetable broth]
  - label: Simmer
    text: Stir, cover again and simmer on low until the rice is soft and still moist.
    activeSeconds: 15
    timerSeconds: 930
    equipment: [large pot]
  - label: Finish
    text: Stir in the lemon juice and 2 tbsp oil until creamy, and taste for salt. Scatter with the olives.
    activeSeconds: 70
    equipment: [large pot]
    uses: [lemon juice, 2 tbsp olive oil, pitted kalamata olives]
