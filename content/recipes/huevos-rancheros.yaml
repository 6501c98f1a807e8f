title: Huevos Rancheros
description: Fried eggs on warm corn tortillas with a mild roasted tomato sauce, black beans and avocado.
cuisine: Mexican
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 8 corn tortillas
  - 1 (14.5 oz) can fire-roasted tomatoes
  - 1 (15 oz) can black beans, drained
  - 1/2 white onion
  - 2 cloves garlic
  - 1 tsp ground cumin
  - 1 avocado
  - 2 oz queso fresco
  - 4 tbsp vegetable oil
  - 3/4 tsp salt
  - 1 tbsp hot sauce, at the table
substitutions:
  - { replace: hot sauce, with: [nothing] }
  - { replace: queso fresco, with: [nothing] }
quickest:
  - label: Chop
    text: Finely chop the onion and garlic.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [white onion, garlic]
  - label: Soften
    text: Cook the onion and garlic in 1 tbsp oil in a saucepan on medium-high until they begin to color.
    activeSeconds: 45
    timerSeconds: 150
    equipment: [saucepan]
    uses: [1 tbsp vegetable oil]
  - label: Avocado
    text: Slice the avocado.
    activeSeconds: 70
    equipment: [cutting board]
    uses: [avocado]
  - label: Sauce
    text: Add the tomatoes, cumin and 1/2 tsp salt. Simmer on medium, crushing the tomatoes with a spoon, until thick. Taste for salt.
    activeSeconds: 50
    timerSeconds: 420
    equipment: [saucepan]
    uses: [fire-roasted tomatoes, ground cumin, 1/2 tsp salt]
  - label: Tortillas
    text: Film two skillets with 1 tbsp oil on medium-high. Fry the tortillas briefly, two at a time, until puffy but soft. Wrap them in a towel.
    activeSeconds: 200
    equipment: [large skillet, second skillet]
    uses: [1 tbsp vegetable oil, corn tortillas]
  - label: Eggs
    text: Divide 2 tbsp oil between the skillets, crack in the eggs and add 1/4 tsp salt. Fry on medium until the whites are set and lacy.
    activeSeconds: 100
    timerSeconds: 180
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil, eggs, 1/4 tsp salt]
  - label: Beans
    text: Microwave the beans with a splash of water in a covered bowl until hot.
    activeSeconds: 45
    timerSeconds: 100
    equipment: [microwave, medium bowl]
    uses: [black beans]
  - label: Serve
    text: Set the eggs on the tortillas and spoon the sauce around the yolks. Add the beans, avocado and queso fresco. Pass the hot sauce at the table.
    activeSeconds: 110
    uses: [queso fresco, hot sauce]
    dependsOn: [Sauce, Eggs, Beans]
dishSaverNote: The beans simmer in the sauce, and the tortillas are steamed rather than fried.
dishSaver:
  - label: Chop
    text: Finely chop the onion and garlic.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [white onion, garlic]
  - label: Soften
    text: Cook the onion and garlic in 2 tbsp oil in a saucepan on medium-high until they begin to color.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [saucepan]
    uses: [2 tbsp vegetable oil]
  - label: Sauce
    text: Add the tomatoes, cumin and 1/2 tsp salt. Simmer on medium, crushing the tomatoes with a spoon.
    activeSeconds: 50
    timerSeconds: 240
    equipment: [saucepan]
    uses: [fire-roasted tomatoes, ground cumin, 1/2 tsp salt]
  - label: Avocado
    text: Slice the avocado.
    activeSeconds: 70
    equipment: [cutting board]
    uses: [avocado]
  - label: Beans
    text: Stir the beans into the sauce and simmer on low until thick. Taste for salt.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [saucepan]
    uses: [black beans]
  - label: Eggs
    text: Heat 2 tbsp oil in a large nonstick skillet on medium. Crack in the eggs, add 1/4 tsp salt, cover and fry until the whites are set.
    activeSeconds: 130
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil, eggs, 1/4 tsp salt]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Serve
    text: Cut the eggs apart and set them on the tortillas. Add the bean sauce. Scatter with the avocado and queso fresco. Pass the hot sauce at the table.
    activeSeconds: 120
    uses: [queso fresco, hot sauce]
    dependsOn: [Beans, Eggs, Tortillas]
