title: Pineapple Shrimp Fried Rice
description: Sunny curry-scented rice with shrimp, caramelized pineapple, sweet pepper and cashews.
cuisine: Thai
form: stir-fry
mainProtein: shellfish
servings: 4
ingredients:
  - 1 lb shrimp, bought peeled and deveined
  - 4 cups cooked rice, from microwave pouches
  - 2 (8 oz) cans pineapple chunks, drained
  - 2 eggs
  - 1 red bell pepper
  - 4 scallions
  - 1/2 cup cashews, the roasted kind
  - 2 tsp curry powder, mild
  - 2 tbsp fish sauce
  - 3 tbsp vegetable oil
  - 1/4 tsp salt
  - 1 lime
substitutions:
  - { replace: cashews, with: [nothing] }
quickest:
  - label: Cut
    text: Dice the bell pepper, slice the scallions and cut the lime into wedges.
    activeSeconds: 195
    equipment: [cutting board]
    uses: [red bell pepper, scallions, lime]
  - label: Pineapple
    text: Heat 1 tbsp oil in a large skillet on medium-high. Add the pineapple and bell pepper and leave them until browned in spots.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, pineapple chunks, red bell pepper]
  - label: Eggs
    text: Heat 2 tbsp oil in a wok on high. Crack in the eggs and scramble until barely set. Crumble in the unheated rice and turn the heat to medium.
    activeSeconds: 195
    equipment: [wok]
    uses: [2 tbsp vegetable oil, eggs, cooked rice]
  - label: Shrimp
    text: Stir the shrimp and salt into the pineapple. Cook, still on medium-high and stirring twice, until pink and opaque.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet]
    uses: [shrimp, salt]
  - label: Fry rice
    text: Add the curry powder and fish sauce to the wok. Toss on high until the rice is hot, dry and evenly yellow.
    activeSeconds: 210
    equipment: [wok]
    batchServings: 6
    uses: [curry powder, fish sauce]
  - label: Serve
    text: Fold in everything from the skillet and the scallions. Taste for salt and serve with the lime. Scatter with the cashews.
    activeSeconds: 90
    equipment: [wok, large skillet]
    uses: [scallions, lime, cashews]
dishSaver:
  - label: Cut
    text: Dice the bell pepper, slice the scallions and cut the lime into wedges.
    activeSeconds: 195
    equipment: [cutting board]
    uses: [red bell pepper, scallions, lime]
  - label: Pineapple
    text: Heat 1 tbsp oil in a wok on high. Add the pineapple and bell pepper and leave them until browned in spots.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [wok]
    uses: [1 tbsp vegetable oil, pineapple chunks, red bell pepper]
  - label: Shrimp
    text: Add the shrimp and salt and toss until pink and just opaque. Tip it all onto a dinner plate and wipe the wok.
    activeSeconds: 195
    equipment: [wok]
    uses: [shrimp, salt]
  - label: Fry rice
    text: Scramble the eggs in 2 tbsp oil. Crumble in the unheated rice, add the curry powder and fish sauce and toss until hot, dry and evenly yellow.
    activeSeconds: 330
    equipment: [wok]
    batchServings: 6
    uses: [eggs, 2 tbsp vegetable oil, cooked rice, curry powder, fish sauce]
  - label: Serve
    text: Toss in the shrimp, pineapple and scallions until hot. Taste for salt and serve with the lime. Scatter with the cashews.
    activeSeconds: 120
    equipment: [wok]
    uses: [scallions, lime, cashews]
