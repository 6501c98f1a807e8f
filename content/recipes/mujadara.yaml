title: Mujadara with Sweet Pepper Relish
description: Cumin-scented lentils and rice under a heap of dark, sweet onions. Take the onions further than feels right, as they are the whole dish.
cuisine: Middle Eastern
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 3 yellow onions
  - 2 (15 oz) cans lentils, drained
  - 4 cups cooked rice, from microwave pouches
  - 2 tsp ground cumin
  - 3/4 tsp ground allspice
  - 1 cup roasted red peppers
  - 1 tbsp red wine vinegar
  - 1 tsp dried mint
  - 6 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Slice
    text: Halve the onions and slice them thinly.
    activeSeconds: 220
    equipment: [cutting board]
    uses: [yellow onions]
  - label: Wilt
    text: Put the onions in a large skillet with 5 tbsp oil, 1/2 tsp salt and 1/4 cup water. Cover and cook on high until collapsed.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large skillet]
    uses: [5 tbsp olive oil, 1/2 tsp salt]
  - label: Relish
    text: Dice the roasted peppers and stir them in a small bowl with the vinegar and mint.
    activeSeconds: 130
    equipment: [cutting board, small bowl]
    uses: [roasted red peppers, red wine vinegar, dried mint]
  - label: Brown
    text: Uncover and fry on medium-high, stirring every minute or two, until deep brown with some crisp edges.
    activeSeconds: 20
    timerSeconds: 720
    equipment: [large skillet]
  - label: Lentils
    text: Sizzle the cumin and allspice in 1 tbsp oil in a pot on medium. Add the lentils, 1/2 tsp salt and 1/2 cup water and simmer.
    activeSeconds: 130
    timerSeconds: 180
    equipment: [large pot]
    uses: [ground cumin, ground allspice, 1 tbsp olive oil, lentils, 1/2 tsp salt]
  - label: Rice
    text: Crumble in the rice and fold gently. Cover and steam on low until hot.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large pot]
    uses: [cooked rice]
  - label: Serve
    text: Fold in half the onions with all their oil and taste for salt. Pile the other half on top and serve with the relish.
    activeSeconds: 90
    equipment: [large pot]
    dependsOn: [Brown]
dishSaver:
  - label: Slice
    text: Halve the onions and slice them thinly.
    activeSeconds: 220
    equipment: [cutting board]
    uses: [yellow onions]
  - label: Wilt
    text: Put the onions in a large, deep skillet with the oil, 1/2 tsp salt and 1/4 cup water. Cover and cook on high until collapsed.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large skillet]
    uses: [olive oil, 1/2 tsp salt]
  - label: Brown
    text: Uncover and fry on medium-high, stirring every minute or two, until deep brown with some crisp edges.
    activeSeconds: 20
    timerSeconds: 720
    equipment: [large skillet]
  - label: Relish
    text: Dice the roasted peppers, heap them on the board and sprinkle with the vinegar and mint.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [roasted red peppers, red wine vinegar, dried mint]
  - label: Lentils
    text: Lift half the onions onto a dinner plate. Stir the cumin and allspice into the skillet, then the lentils, 1/2 tsp salt and 1/2 cup water.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [ground cumin, ground allspice, lentils, 1/2 tsp salt]
  - label: Rice
    text: Crumble in the rice and fold gently. Cover and steam on medium-low until hot.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    uses: [cooked rice]
  - label: Serve
    text: Taste for salt. Pile the reserved onions on top and serve with the relish.
    activeSeconds: 60
    equipment: [large skillet]
