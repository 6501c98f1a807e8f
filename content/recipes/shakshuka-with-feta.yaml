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
  - 1/4 tsp red pepper flakes, at the table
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
    text: Stir the garlic, cumin and paprika into the skillet until fragrant.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [ground cumin, paprika]
  - label: Eggs
    text: Stir in the hot tomatoes and taste the sauce. Crack the eggs into wells and add 1/4 tsp salt. Cover and cook on medium-low until the whites are set.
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
    text: Crumble the feta over, scatter with the parsley and take the skillet to the table. Pass the pepper flakes at the table.
    activeSeconds: 60
    uses: [feta, red pepper flakes]
    dependsOn: [Eggs, Pitas]
dishSaverNote: The eggs finish under the broiler, so the top is toasted and the yolks set faster.
dishSaver:
  - label: Slice
    text: Thinly slice the onion and bell pepper.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper]
  - label: Soften
    text: Heat the oil in a large broiler-safe skillet on medium-high. Cook the onion and pepper until soft and browned in spots.
    activeSeconds: 70
    timerSeconds: 300
    equipment: [large skillet]
    uses: [olive oil]
  - label: Chop
    text: Slice the garlic and chop the parsley.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, parsley]
  - label: Sauce
    text: Stir in the garlic, cumin and paprika until fragrant. Add the tomatoes and 1/2 tsp salt and simmer on medium until a spoon leaves a trail. Taste the sauce.
    activeSeconds: 100
    timerSeconds: 480
    equipment: [large skillet]
    uses: [ground cumin, paprika, crushed tomatoes, 1/2 tsp salt]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Eggs
    text: Break the feta over in big pieces. Crack the eggs into wells, wash your hands and add 1/4 tsp salt. Simmer uncovered until the whites set underneath.
    activeSeconds: 140
    timerSeconds: 180
    equipment: [large skillet]
    uses: [feta, eggs, 1/4 tsp salt]
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Broil
    text: Broil, watching closely, until the whites are just set on top and the feta is toasted at the tips.
    activeSeconds: 15
    timerSeconds: 150
    equipment: [large skillet]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Serve
    text: Take out the skillet with mitts. Scatter with the parsley and serve at once, before the hot pan firms the yolks. Pass the pepper flakes at the table.
    activeSeconds: 30
    uses: [red pepper flakes]
    dependsOn: [Broil, Pitas]
