title: Pierogi with Golden Onions and Peas
description: Freezer pierogi turned in a pan of sweet fried onions, peas and dill, with applesauce on the side.
cuisine: Central European
form: skillet
mainProtein: vegetable
servings: 4
ingredients:
  - 24 pierogi, from the freezer
  - 2 yellow onions
  - 2 cups frozen peas
  - 1 tsp dried dill
  - 2 tsp apple cider vinegar
  - 1 cup applesauce
  - 4 tbsp vegetable oil
  - 1/2 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Boil water
    text: Bring a large covered pot of water to a boil.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Slice
    text: Halve the onions and slice them thinly.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [yellow onions]
  - label: Onions
    text: Cook the onions in the oil with the salt in a large nonstick skillet on medium-high, stirring often, until deep gold. Lower the heat if they scorch.
    activeSeconds: 50
    timerSeconds: 630
    equipment: [large skillet]
    uses: [vegetable oil, salt]
  - label: Pierogi
    text: Boil the pierogi, stirring once, until they float.
    activeSeconds: 25
    timerSeconds: 270
    equipment: [large pot]
    uses: [pierogi]
  - label: Peas
    text: Add the peas to the pot and cook until bright and hot.
    activeSeconds: 15
    timerSeconds: 75
    equipment: [large pot]
    uses: [frozen peas]
  - label: Toss
    text: Drain well and tip into the onions. Add the dill, vinegar and pepper and turn gently until the pierogi are glossy and starting to color.
    activeSeconds: 190
    equipment: [large skillet, colander]
    uses: [dried dill, apple cider vinegar, black pepper]
    dependsOn: [Peas]
  - label: Serve
    text: Taste for salt and serve with the applesauce.
    activeSeconds: 40
    uses: [applesauce]
dishSaver:
  - label: Slice
    text: Halve the onions and slice them thinly.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [yellow onions]
  - label: Onions
    text: Cook the onions in the oil with the salt in a large, deep nonstick skillet on medium-high, stirring often, until golden.
    activeSeconds: 50
    timerSeconds: 540
    equipment: [large skillet]
    uses: [vegetable oil, salt]
  - label: Steam
    text: Add the frozen pierogi and 3/4 cup water. Cover and steam on medium, turning them once, until plump and hot inside.
    activeSeconds: 45
    timerSeconds: 420
    equipment: [large skillet]
    uses: [pierogi]
  - label: Peas
    text: Add the peas and cook uncovered on medium-high until the water is gone and the pierogi sizzle.
    activeSeconds: 20
    timerSeconds: 210
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Serve
    text: Fold in the dill, vinegar and pepper and taste for salt. Serve with the applesauce.
    activeSeconds: 80
    equipment: [large skillet]
    uses: [dried dill, apple cider vinegar, black pepper, applesauce]
