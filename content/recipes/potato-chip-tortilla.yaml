title: Potato Chip Tortilla with Tomato Salad
description: Chips are potatoes already sliced, fried and salted, so they soften in beaten egg to make a tender Spanish omelet in a third of the time.
cuisine: Spanish
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 5 oz potato chips, plain salted
  - 4 scallions
  - 1 lb tomatoes
  - 1 cup roasted red peppers
  - 5 tbsp olive oil
  - 1 tbsp sherry vinegar
  - 1/4 tsp smoked paprika
  - 3/4 tsp salt
quickest:
  - label: Soak
    text: Beat the eggs with 1/4 tsp salt and 1/4 cup water. Fold in the chips, crushing them lightly, and leave until they bend.
    activeSeconds: 150
    timerSeconds: 240
    equipment: [large bowl]
    uses: [eggs, 1/4 tsp salt, potato chips]
  - label: Scallions
    text: Thinly slice the scallions. Soften them in 3 tbsp oil in a 10-inch nonstick skillet over medium heat.
    activeSeconds: 150
    timerSeconds: 140
    equipment: [large skillet, cutting board]
    batchServings: 4
    uses: [scallions, 3 tbsp olive oil]
  - label: First side
    text: Pour in the eggs and stir until they start to thicken. Smooth the top, tuck in the edge and cook on medium-low until only the center is wet.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large skillet]
    continuesBatch: true
    dependsOn: [Soak]
  - label: Salad
    text: Cut the tomatoes into chunks and the peppers into strips. Toss with the vinegar, paprika, 2 tbsp oil and 1/2 tsp salt.
    activeSeconds: 220
    equipment: [cutting board, medium bowl]
    uses:
      [
        tomatoes,
        roasted red peppers,
        sherry vinegar,
        smoked paprika,
        2 tbsp olive oil,
        1/2 tsp salt,
      ]
  - label: Flip
    text: Wearing oven mitts, hold a large plate firmly over the skillet and invert. Slide the tortilla back in and cook until the center is set and springy.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Slide it onto a clean plate, cut into wedges and serve with the salad and its juices.
    activeSeconds: 70
    dependsOn: [Flip]
dishSaver:
  - label: Soak
    text: Beat the eggs with 1/4 tsp salt and 1/4 cup water. Fold in the chips, crushing them lightly, and leave until they bend.
    activeSeconds: 150
    timerSeconds: 240
    equipment: [large bowl]
    uses: [eggs, 1/4 tsp salt, potato chips]
  - label: Scallions
    text: Snip the scallions thinly into a 10-inch nonstick skillet. Soften them in 3 tbsp oil over medium heat.
    activeSeconds: 150
    timerSeconds: 140
    equipment: [large skillet]
    batchServings: 4
    uses: [scallions, 3 tbsp olive oil]
  - label: First side
    text: Pour in the eggs and stir until they start to thicken. Smooth the top, tuck in the edge and cook on medium-low until only the center is wet.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large skillet]
    continuesBatch: true
    dependsOn: [Soak]
  - label: Salad
    text: Cut the tomatoes into chunks right on the dinner plates and tear the peppers over. Sprinkle with the vinegar, paprika, 2 tbsp oil and 1/2 tsp salt.
    activeSeconds: 220
    uses:
      [
        tomatoes,
        roasted red peppers,
        sherry vinegar,
        smoked paprika,
        2 tbsp olive oil,
        1/2 tsp salt,
      ]
  - label: Flip
    text: Wearing oven mitts, hold a large plate firmly over the skillet and invert. Slide the tortilla back in and cook until the center is set and springy.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Slide it onto a clean plate, cut into wedges and serve with the salad and its juices.
    activeSeconds: 70
    dependsOn: [Flip]
