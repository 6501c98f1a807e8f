title: Salt and Pepper Tofu
description: Crackly cubes of tofu and blistered green beans, tossed dry with fried garlic, scallions and five-spice salt.
cuisine: Chinese
form: stir-fry
mainProtein: tofu
servings: 4
ingredients:
  - 21 oz extra-firm tofu
  - 12 oz green beans, bought trimmed
  - 4 scallions
  - 5 cloves garlic
  - 6 tbsp cornstarch
  - 1/2 tsp five-spice powder
  - 3/4 tsp white pepper
  - 1 1/4 tsp salt
  - 6 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Coat
    text: Cut the tofu into 1-inch cubes and press them dry in a clean towel. Toss in a bowl with 3/4 tsp salt, then with the cornstarch.
    activeSeconds: 270
    equipment: [cutting board, large bowl]
    uses: [extra-firm tofu, 3/4 tsp salt, cornstarch]
  - label: Fry
    text: Heat 5 tbsp oil in a large nonstick skillet on medium-high. Add the tofu in one layer and fry until crisp and gold underneath.
    activeSeconds: 105
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [5 tbsp vegetable oil, extra-firm tofu]
  - label: Green beans
    text: Put the green beans, 1 tbsp oil and 1/4 cup water in a wok on medium-high. Cover and cook, shaking it now and then, until dry and blistered.
    activeSeconds: 40
    timerSeconds: 450
    equipment: [wok]
    uses: [green beans, 1 tbsp vegetable oil]
  - label: Chop
    text: Chop the garlic and slice the scallions. Mix the five-spice, white pepper and 1/2 tsp salt.
    activeSeconds: 210
    equipment: [cutting board, small bowl]
    uses: [garlic, scallions, five-spice powder, white pepper, 1/2 tsp salt]
  - label: Turn
    text: Turn the tofu and fry, turning once more, until it sounds hard when tapped.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Garlic
    text: Toss the garlic and scallions with the beans, uncovered, until the garlic is gold.
    activeSeconds: 105
    equipment: [wok]
    uses: [garlic, scallions]
  - label: Serve
    text: Lift the tofu into the wok. Toss with the spiced salt a pinch at a time, tasting as you go. Serve at once with the rice.
    activeSeconds: 90
    equipment: [wok, large skillet]
    dependsOn: [Rice]
dishSaver:
  - label: Green beans
    text: Put the green beans, 1 tbsp oil and 1/4 cup water in a large nonstick skillet on medium-high. Cover and cook, shaking it now and then, until dry and blistered.
    activeSeconds: 40
    timerSeconds: 450
    equipment: [large skillet]
    uses: [green beans, 1 tbsp vegetable oil]
  - label: Coat
    text: Chop the garlic and scallions and push them aside. Cut the tofu into 1-inch cubes and press dry in a towel. Toss on the board with 3/4 tsp salt, then the cornstarch.
    activeSeconds: 435
    equipment: [cutting board]
    uses: [garlic, scallions, extra-firm tofu, 3/4 tsp salt, cornstarch]
  - label: Fry
    text: Tip the beans onto a dinner plate. Heat 5 tbsp oil in the skillet, add the tofu in one layer and fry until crisp and gold underneath.
    activeSeconds: 90
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [5 tbsp vegetable oil, extra-firm tofu]
  - label: Turn
    text: Turn the tofu and fry, turning once more, until it sounds hard when tapped.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Toss
    text: Add the garlic, scallions and beans and toss until the garlic is gold and the beans are hot. Sprinkle with the five-spice, white pepper and 1/2 tsp salt.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [garlic, scallions, five-spice powder, white pepper, 1/2 tsp salt]
  - label: Serve
    text: Toss well, taste for salt and serve at once with the rice.
    activeSeconds: 45
    dependsOn: [Rice]
