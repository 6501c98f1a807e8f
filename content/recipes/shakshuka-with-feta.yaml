title: Shakshuka with Feta
description: Eggs poached in a cumin-scented sauce of tomatoes and sweet pepper, with salty feta and warm pita to drag through the yolks.
cuisine: North African
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 1 (28 oz) can crushed tomatoes
  - 1 red bell pepper
  - 1 yellow onion
  - 4 cloves garlic
  - 2 tsp ground cumin
  - 2 tsp paprika
  - 1/4 tsp red pepper flakes
  - 3 tbsp olive oil
  - 3/4 tsp salt
  - 4 oz feta
  - 1/4 bunch parsley
  - 4 pitas
quickest:
  - label: Reduce
    text: Simmer the tomatoes with 1/2 tsp salt in a partly covered saucepan on medium, so that they thicken while you chop.
    activeSeconds: 60
    timerSeconds: 600
    equipment: [saucepan]
    uses: [crushed tomatoes, 1/2 tsp salt]
  - label: Slice
    text: Thinly slice the onion and bell pepper.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper]
  - label: Soften
    text: Heat the oil in a large skillet on medium-high. Cook the onion and pepper until soft and browned in spots.
    activeSeconds: 70
    timerSeconds: 300
    equipment: [large skillet]
    uses: [olive oil]
  - label: Chop
    text: Slice the garlic and chop the parsley.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, parsley]
  - label: Spices
    text: Stir the garlic, cumin, paprika and pepper flakes into the skillet until fragrant.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [ground cumin, paprika, red pepper flakes]
  - label: Eggs
    text: Stir in the hot tomatoes. Crack the eggs into wells and add 1/4 tsp salt. Cover and cook on medium-low until the whites are set.
    activeSeconds: 110
    timerSeconds: 330
    equipment: [large skillet]
    uses: [eggs, 1/4 tsp salt]
    dependsOn: [Reduce]
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Serve
    text: Crumble the feta over, scatter with the parsley and take the skillet to the table.
    activeSeconds: 60
    uses: [feta]
    dependsOn: [Eggs, Pitas]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 425°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Slice
    text: Thinly slice the onion, bell pepper and garlic. Chop the parsley.
    activeSeconds: 320
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper, garlic, parsley]
  - label: Roast
    text: Toss the onion, pepper and garlic with the oil, cumin, paprika and pepper flakes in a large baking dish. Roast until soft.
    activeSeconds: 75
    timerSeconds: 780
    equipment: [baking dish]
    uses: [olive oil, ground cumin, paprika, red pepper flakes]
    dependsOn: [Heat oven]
  - label: Sauce
    text: Stir in the tomatoes and 1/2 tsp salt, and break the feta over in big pieces. Bake until bubbling in the middle.
    activeSeconds: 75
    timerSeconds: 660
    equipment: [baking dish]
    uses: [crushed tomatoes, 1/2 tsp salt, feta]
  - label: Eggs
    text: Crack the eggs into wells and add 1/4 tsp salt. Bake until the whites are just set, with the foil-wrapped pitas alongside.
    activeSeconds: 120
    timerSeconds: 480
    equipment: [baking dish]
    uses: [eggs, 1/4 tsp salt, pitas]
  - label: Serve
    text: Scatter with the parsley and serve at once, before the hot dish firms the yolks.
    activeSeconds: 30
    dependsOn: [Eggs]
