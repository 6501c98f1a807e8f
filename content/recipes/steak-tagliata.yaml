title: Steak Tagliata with Arugula
description: Rosemary-scented strip steak, sliced thin so that its juices run into peppery arugula and warm white beans.
cuisine: Italian
form: salad
mainProtein: beef
servings: 4
ingredients:
  - 1 1/2 lb strip steak, about 1 inch thick
  - 5 oz arugula
  - 10 oz cherry tomatoes
  - 1 (15 oz) can cannellini beans, drained
  - 2 oz parmesan, in one piece
  - 2 cloves garlic
  - 2 sprigs rosemary
  - 2 tbsp balsamic vinegar
  - 4 tbsp olive oil
  - 1 1/4 tsp salt
  - 1 tsp black pepper
quickest:
  - label: Season
    text: Set a large skillet over medium-high heat. Pat the steak very dry and season it with the pepper and 1 tsp salt.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [strip steak, black pepper, 1 tsp salt]
  - label: Sear
    text: Add 1 tbsp oil and the steak, then wash your hands. Sear, turning every 2 minutes, until crusty and 130°F for medium-rare or 145°F for medium.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [large skillet]
    batchServings: 6
    uses: [1 tbsp olive oil]
  - label: Cut
    text: Halve the tomatoes. Smash and peel the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [cherry tomatoes, garlic]
  - label: Dressing
    text: In a large bowl, stir the tomatoes with the vinegar, 2 tbsp oil and 1/4 tsp salt. Pile the arugula on top.
    activeSeconds: 75
    equipment: [large bowl]
    uses: [balsamic vinegar, 2 tbsp olive oil, 1/4 tsp salt, arugula]
  - label: Rest
    text: Rest the steak on the board. On low heat, sizzle the garlic and rosemary in the skillet with 1 tbsp oil, then add the beans and a splash of water.
    activeSeconds: 90
    timerSeconds: 210
    equipment: [large skillet, cutting board]
    uses: [garlic, rosemary, 1 tbsp olive oil, cannellini beans]
  - label: Slice
    text: Toss the beans, without the garlic and rosemary, into the salad. Slice the steak thinly, lay it on top with its juices and shave the parmesan over with a peeler.
    activeSeconds: 180
    equipment: [cutting board, large bowl]
    uses: [parmesan]
dishSaver:
  - label: Season
    text: Set a large skillet over medium-high heat. Pat the steak very dry and season it with the pepper and 1 tsp salt.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [strip steak, black pepper, 1 tsp salt]
  - label: Sear
    text: Add 1 tbsp oil and the steak, then wash your hands. Sear, turning every 2 minutes, until crusty and 130°F for medium-rare or 145°F for medium.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [large skillet]
    batchServings: 6
    uses: [1 tbsp olive oil]
  - label: Cut
    text: Halve the tomatoes. Smash and peel the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [cherry tomatoes, garlic]
  - label: Dressing
    text: Divide the arugula and tomatoes among the dinner plates. Sprinkle with the vinegar, 2 tbsp oil and 1/4 tsp salt.
    activeSeconds: 100
    uses: [balsamic vinegar, 2 tbsp olive oil, 1/4 tsp salt, arugula]
  - label: Rest
    text: Rest the steak on the board. On low heat, sizzle the garlic and rosemary in the skillet with 1 tbsp oil, then add the beans and a splash of water.
    activeSeconds: 90
    timerSeconds: 210
    equipment: [large skillet, cutting board]
    uses: [garlic, rosemary, 1 tbsp olive oil, cannellini beans]
  - label: Slice
    text: Spoon the beans, without the garlic and rosemary, over the salad. Slice the steak thinly, lay it on top with its juices and shave the parmesan over with a peeler.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [parmesan]
