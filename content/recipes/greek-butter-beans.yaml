title: Greek Butter Beans with Tomato and Dill
description: Big, creamy beans in a sweet tomato sauce with a taverna's worth of olive oil, topped with golden zucchini and olives.
cuisine: Greek
form: skillet
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans butter beans, drained
  - 1 (15 oz) can crushed tomatoes
  - 2 zucchini
  - 1 yellow onion
  - 3 cloves garlic
  - 1/3 cup pitted kalamata olives
  - 1/2 bunch dill
  - 2 tsp dried oregano
  - 6 tbsp olive oil
  - 2 tsp red wine vinegar
  - 3/4 tsp salt
substitutions:
  - { replace: kalamata olives, with: [nothing] }
quickest:
  - label: Dice
    text: Set 4 tbsp oil over medium heat in a large skillet while you finely dice the onion.
    activeSeconds: 140
    equipment: [cutting board, large skillet]
    uses: [4 tbsp olive oil, yellow onion]
  - label: Onion
    text: Cook the onion with 1/2 tsp salt on medium-high until soft and turning gold.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large skillet]
    uses: [1/2 tsp salt]
  - label: Slice
    text: Slice the garlic, cut the zucchini into 1/2-inch half-moons and chop the dill.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [garlic, zucchini, dill]
  - label: Beans
    text: Stir in the garlic and oregano. Add the tomatoes, beans and 1/2 cup water and simmer until the oil rises to the top.
    activeSeconds: 130
    timerSeconds: 510
    equipment: [large skillet]
    uses: [garlic, dried oregano, crushed tomatoes, butter beans]
  - label: Zucchini
    text: Heat 2 tbsp oil in a second skillet on medium-high. Fry the zucchini with 1/4 tsp salt, turning once, until well browned.
    activeSeconds: 100
    timerSeconds: 420
    equipment: [second skillet]
    batchServings: 4
    uses: [2 tbsp olive oil, zucchini, 1/4 tsp salt]
  - label: Finish
    text: Fold the vinegar and half the dill into the beans and taste for salt. Top with the zucchini, olives and remaining dill.
    activeSeconds: 70
    equipment: [large skillet]
    uses: [red wine vinegar, dill, pitted kalamata olives]
    dependsOn: [Zucchini]
dishSaverNote: The zucchini is broiled on top of the beans, which gives them a baked crust.
dishSaver:
  - label: Dice
    text: Set 4 tbsp oil over medium heat in a large broiler-safe skillet while you finely dice the onion.
    activeSeconds: 140
    equipment: [cutting board, large skillet]
    uses: [4 tbsp olive oil, yellow onion]
  - label: Onion
    text: Cook the onion with 1/2 tsp salt until soft and turning gold.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [large skillet]
    uses: [1/2 tsp salt]
  - label: Slice
    text: Slice the garlic. Cut the zucchini into 1/4-inch coins.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [garlic, zucchini]
  - label: Beans
    text: Stir in the garlic and oregano, then the beans, tomatoes, olives and 1/3 cup water. Taste, then bring to a steady simmer.
    activeSeconds: 130
    timerSeconds: 300
    equipment: [large skillet]
    uses: [dried oregano, butter beans, crushed tomatoes, pitted kalamata olives]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Broil
    text: Shingle the zucchini over the beans and top with 2 tbsp oil and 1/4 tsp salt. Broil until it is tender and golden and the edges crust.
    activeSeconds: 120
    timerSeconds: 540
    equipment: [large skillet]
    batchServings: 6
    uses: [2 tbsp olive oil, 1/4 tsp salt]
    dependsOn: [Heat broiler]
  - label: Finish
    text: Take out the skillet with mitts. Sprinkle with the vinegar and tear the dill over the top.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [red wine vinegar, dill]
