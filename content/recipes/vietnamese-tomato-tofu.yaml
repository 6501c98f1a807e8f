title: Vietnamese Tofu in Tomato Sauce
description: Golden tofu soaks up a quick sauce of fresh tomatoes, garlic and scallions. A Hanoi home staple, made for rice.
cuisine: Vietnamese
form: skillet
mainProtein: tofu
servings: 4
ingredients:
  - 28 oz firm tofu
  - 5 tomatoes
  - 4 scallions
  - 3 cloves garlic
  - 3 tbsp fish sauce
  - 2 tsp sugar
  - 4 tbsp vegetable oil
  - 1/4 tsp black pepper
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Cut tofu
    text: Cut the tofu into squares 1 inch thick and press them dry in a clean towel.
    activeSeconds: 165
    equipment: [cutting board]
    uses: [firm tofu]
  - label: Fry
    text: Heat 3 tbsp oil in a large nonstick skillet on medium-high. Add the tofu in one layer and fry until gold underneath.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp vegetable oil, firm tofu]
  - label: Chop
    text: Roughly chop the tomatoes, mince the garlic and slice the scallions.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [tomatoes, garlic, scallions]
  - label: Sauce
    text: Sizzle the garlic in 1 tbsp oil in a wok on medium-high. Add the tomatoes, fish sauce, sugar and 1/3 cup water and simmer until they collapse.
    activeSeconds: 75
    timerSeconds: 330
    equipment: [wok]
    uses: [garlic, 1 tbsp vegetable oil, tomatoes, fish sauce, sugar]
  - label: Flip
    text: Turn the tofu and fry until the second side is gold.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Simmer
    text: Crush the tomatoes with a spoon. Slide in the tofu and simmer until the sauce clings to it.
    activeSeconds: 40
    timerSeconds: 120
    equipment: [wok, large skillet]
  - label: Serve
    text: Fold in the scallions and pepper, taste for salt and serve over the rice.
    activeSeconds: 60
    equipment: [wok]
    uses: [scallions, black pepper]
    dependsOn: [Rice]
dishSaver:
  - label: Cut tofu
    text: Cut the tofu into squares 1 inch thick and press them dry in a clean towel.
    activeSeconds: 165
    equipment: [cutting board]
    uses: [firm tofu]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium-high. Add the tofu in one layer and fry until gold underneath.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, firm tofu]
  - label: Chop
    text: Finely chop the tomatoes, mince the garlic and slice the scallions.
    activeSeconds: 285
    equipment: [cutting board]
    uses: [tomatoes, garlic, scallions]
  - label: Flip
    text: Turn the tofu and fry until the second side is gold.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
  - label: Sauce
    text: Stack the tofu at the edge and sizzle the garlic in the gap. Add the tomatoes, fish sauce, sugar and 1/4 cup water. Cover and simmer on medium until they collapse.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [garlic, tomatoes, fish sauce, sugar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Turn the tofu in the sauce, uncovered, until it clings. Fold in the scallions and pepper, taste for salt and serve over the rice.
    activeSeconds: 165
    equipment: [large skillet]
    uses: [scallions, black pepper]
    dependsOn: [Rice]
