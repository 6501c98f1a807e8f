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
    uses: [2 tbsp olive oil, zucchini, 1/4 tsp salt]
  - label: Finish
    text: Fold the vinegar and half the dill into the beans. Top with the zucchini, olives and remaining dill.
    activeSeconds: 70
    equipment: [large skillet]
    uses: [red wine vinegar, dill, pitted kalamata olives]
    dependsOn: [Zucchini]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Cut
    text: Thinly slice the onion and garlic. Cut the zucchini into 3/4-inch chunks.
    activeSeconds: 280
    equipment: [cutting board]
    uses: [yellow onion, garlic, zucchini]
  - label: Roast
    text: Toss the onion and zucchini with 4 tbsp oil and the salt in a large metal baking dish. Roast until softened.
    activeSeconds: 50
    timerSeconds: 780
    equipment: [baking dish]
    uses: [4 tbsp olive oil, salt]
    dependsOn: [Heat oven]
  - label: Bake
    text: Stir in the beans, tomatoes, garlic, olives, oregano and 1/2 cup hot water. Pour 2 tbsp oil over and bake until the top beans split and crust.
    activeSeconds: 130
    timerSeconds: 1080
    equipment: [baking dish]
    uses: [butter beans, crushed tomatoes, pitted kalamata olives, dried oregano, 2 tbsp olive oil]
  - label: Finish
    text: Sprinkle with the vinegar and tear the dill over the top.
    activeSeconds: 50
    equipment: [baking dish]
    uses: [red wine vinegar, dill]
