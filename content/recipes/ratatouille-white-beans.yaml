title: Ratatouille with White Beans
description: Silky eggplant, zucchini and peppers stewed in olive oil and tomato, with beans to make it a meal and basil torn over the top.
cuisine: French
form: skillet
mainProtein: legume
servings: 4
ingredients:
  - 1 eggplant, about 1 lb
  - 2 zucchini
  - 1 red bell pepper
  - 1 yellow onion
  - 4 cloves garlic
  - 1 (15 oz) can crushed tomatoes
  - 2 (15 oz) cans cannellini beans, drained
  - 2 tsp herbes de Provence
  - 2 tsp red wine vinegar
  - 1/2 bunch basil
  - 4 slices crusty bread
  - 6 tbsp olive oil
  - 1 1/4 tsp salt
quickest:
  - label: Cube
    text: Cut the eggplant into 3/4-inch cubes.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [eggplant]
  - label: Eggplant
    text: Heat 4 tbsp oil in a wide pot on medium-high. Cook the eggplant with 3/4 tsp salt, stirring now and then, until golden and collapsing.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [large pot]
    uses: [4 tbsp olive oil, 3/4 tsp salt]
  - label: Chop
    text: Cut the onion, bell pepper and zucchini into 3/4-inch pieces.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper, zucchini]
  - label: Vegetables
    text: Heat 2 tbsp oil in a large skillet on medium-high. Cook them with 1/2 tsp salt, stirring now and then, until browned at the edges.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [large skillet]
    uses: [2 tbsp olive oil, 1/2 tsp salt]
  - label: Garlic
    text: Slice the garlic.
    activeSeconds: 70
    equipment: [cutting board]
    uses: [garlic]
  - label: Sauce
    text: Stir the garlic and herbes de Provence into the eggplant until fragrant. Add the tomatoes, beans and 1/2 cup water and simmer on medium.
    activeSeconds: 110
    timerSeconds: 200
    equipment: [large pot]
    uses: [herbes de Provence, crushed tomatoes, cannellini beans]
  - label: Stew
    text: Fold in the browned vegetables. Cover and simmer on medium-low until everything is soft.
    activeSeconds: 30
    timerSeconds: 360
    equipment: [large pot]
    dependsOn: [Vegetables]
  - label: Serve
    text: Stir in the vinegar, tear in the basil and taste for salt. Serve with the bread.
    activeSeconds: 80
    equipment: [large pot]
    uses: [red wine vinegar, basil, crusty bread]
dishSaverNote: The zucchini and peppers stew without browning first, so they are softer and milder.
dishSaver:
  - label: Cube
    text: Cut the eggplant and onion into 3/4-inch pieces.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [eggplant, yellow onion]
  - label: Eggplant
    text: Heat the oil in a wide pot on medium-high. Cook the eggplant and onion with the salt, stirring now and then, until golden.
    activeSeconds: 60
    timerSeconds: 390
    equipment: [large pot]
    uses: [olive oil, salt]
  - label: Chop
    text: Cut the bell pepper and zucchini into 3/4-inch pieces and slice the garlic.
    activeSeconds: 250
    equipment: [cutting board]
    uses: [red bell pepper, zucchini, garlic]
  - label: Soften
    text: Stir them into the pot with the herbes de Provence and cook until glossy.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large pot]
    uses: [herbes de Provence]
  - label: Stew
    text: Add the tomatoes, beans and 1/4 cup water. Cover and simmer on medium, stirring twice, until everything is soft.
    activeSeconds: 80
    timerSeconds: 690
    equipment: [large pot]
    uses: [crushed tomatoes, cannellini beans]
  - label: Serve
    text: Stir in the vinegar, tear in the basil and taste for salt. Serve with the bread.
    activeSeconds: 80
    equipment: [large pot]
    uses: [red wine vinegar, basil, crusty bread]
