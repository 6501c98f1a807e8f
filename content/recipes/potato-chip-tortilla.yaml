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
  - label: Heat oven
    text: Heat the oven to 375°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Beat
    text: Coat a small baking dish with 3 tbsp oil. Crack in the eggs and beat them there with 1/4 tsp salt and 1/4 cup water. Wash your hands.
    activeSeconds: 180
    equipment: [baking dish]
    uses: [3 tbsp olive oil, eggs, 1/4 tsp salt]
  - label: Soak
    text: Snip in the scallions, tear in the peppers and press in the chips by the handful until all are wet. Leave to soften.
    activeSeconds: 190
    timerSeconds: 240
    equipment: [baking dish]
    uses: [scallions, roasted red peppers, potato chips]
  - label: Bake
    text: Dust with the paprika and bake until puffed and just set in the center. There is no flipping.
    activeSeconds: 20
    timerSeconds: 1260
    equipment: [baking dish]
    uses: [smoked paprika]
    dependsOn: [Heat oven]
  - label: Tomatoes
    text: Slice the tomatoes thinly and fan them over the plates. Dress with the vinegar, 2 tbsp oil and 1/2 tsp salt.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [tomatoes, sherry vinegar, 2 tbsp olive oil, 1/2 tsp salt]
  - label: Serve
    text: Cut the tortilla into squares and set them on the tomatoes.
    activeSeconds: 60
    equipment: [baking dish]
