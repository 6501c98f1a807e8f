title: Warm Lentil, Beet and Walnut Salad
description: Warm lentils soak up a sharp Dijon vinaigrette, then meet sweet beets, tart apple and toasted walnuts.
cuisine: French
form: salad
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans lentils, drained
  - 1 lb cooked beets
  - 1 Granny Smith apple
  - 1 shallot
  - 3 oz arugula
  - 3/4 cup walnuts
  - 3 sprigs thyme
  - 1 tbsp Dijon mustard
  - 3 tbsp red wine vinegar
  - 5 tbsp olive oil
  - 3/4 tsp salt
  - 1/2 tsp black pepper
quickest:
  - label: Walnuts
    text: Put the walnuts in a dry large skillet over medium-low heat. Toast, shaking now and then, until fragrant.
    activeSeconds: 20
    timerSeconds: 330
    equipment: [large skillet]
    uses: [walnuts]
  - label: Cut
    text: Mince the shallot and strip the thyme. Core and thinly slice the apple, then cut the beets into wedges.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [shallot, thyme, Granny Smith apple, cooked beets]
  - label: Lentils
    text: Tip the nuts onto the board. Soften the shallot and thyme in 2 tbsp oil on medium-high. Rinse the lentils, add them with 1/2 tsp salt and heat through.
    activeSeconds: 210
    timerSeconds: 150
    equipment: [large skillet, colander]
    uses: [2 tbsp olive oil, lentils, 1/2 tsp salt]
  - label: Vinaigrette
    text: In a large bowl, whisk the mustard, vinegar, pepper and 1/4 tsp salt, then whisk in 3 tbsp oil until thick.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [Dijon mustard, red wine vinegar, black pepper, 1/4 tsp salt, 3 tbsp olive oil]
  - label: Toss
    text: Stir the hot lentils into the vinaigrette. Fold in the apple and arugula, tuck in the beets and crumble the walnuts over.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [arugula]
    dependsOn: [Lentils]
dishSaver:
  - label: Cut
    text: Slice the shallot into rings. Cut the cored apple and the beets into thick wedges and pat them dry.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [shallot, Granny Smith apple, cooked beets]
  - label: Sear
    text: Heat 2 tbsp oil in a large skillet over medium-high. Sear the beets and apple with the thyme sprigs, turning once, until caramelized.
    activeSeconds: 100
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp olive oil, thyme]
  - label: Pan dressing
    text: Push them aside and lower the heat. Fry the walnuts and shallot in 3 tbsp oil until gold, then stir in the vinegar, mustard, salt and pepper.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [walnuts, 3 tbsp olive oil, red wine vinegar, Dijon mustard, salt, black pepper]
  - label: Lentils
    text: Drain the lentils against their lids and fold them in until warm. Discard the thyme and spoon over plates of arugula.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [lentils, arugula]
