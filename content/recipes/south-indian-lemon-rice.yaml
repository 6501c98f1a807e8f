title: South Indian Lemon Rice
description: Bright yellow rice with popped mustard seeds, fried peanuts, peas and plenty of lemon, with cool yogurt on the side.
cuisine: Indian
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 4 cups cooked rice, from microwave pouches
  - 1 (15 oz) can chickpeas, drained
  - 1 1/2 cups frozen peas
  - 1/2 cup roasted peanuts
  - 2 lemons
  - 1 tbsp ginger
  - 2 tsp mustard seeds
  - 3/4 tsp ground turmeric
  - 3 tbsp vegetable oil
  - 1 tsp salt
  - 1 cup plain yogurt
substitutions:
  - { replace: roasted peanuts, with: [cashews, sunflower seeds] }
quickest:
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Peas
    text: Put the peas, chickpeas and 1/3 cup water in a saucepan on medium-high. Cover and steam until hot.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [saucepan]
    uses: [frozen peas, chickpeas]
  - label: Mince
    text: Mince the ginger and halve the lemons.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [ginger, lemons]
  - label: Temper
    text: Heat the oil and mustard seeds in a large skillet on medium until they pop. Stir in the peanuts and ginger until a shade darker, then the turmeric.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [vegetable oil, mustard seeds, roasted peanuts, ginger, ground turmeric]
  - label: Fold
    text: Drain the peas and chickpeas against the lid. Fold them into the skillet with the rice and salt until every grain is yellow.
    activeSeconds: 120
    equipment: [large skillet, saucepan]
    uses: [salt]
    dependsOn: [Rice]
  - label: Serve
    text: Off the heat, squeeze in the lemons a half at a time, tasting until it is clearly tangy. Serve with the yogurt.
    activeSeconds: 105
    equipment: [large skillet]
    uses: [lemons, plain yogurt]
dishSaver:
  - label: Temper
    text: Heat the oil and mustard seeds in a large nonstick skillet on medium until they pop. Stir in the peanuts until a shade darker.
    activeSeconds: 195
    equipment: [large skillet]
    uses: [vegetable oil, mustard seeds, roasted peanuts]
  - label: Peas
    text: Off the heat, grate in the ginger. Stir in the turmeric, peas, chickpeas, salt and 3 tbsp water. Cover and cook on medium until hot.
    activeSeconds: 135
    timerSeconds: 210
    equipment: [large skillet]
    uses: [ginger, ground turmeric, frozen peas, chickpeas, salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Fold
    text: Uncover, let any water boil away and fold in the rice until every grain is yellow.
    activeSeconds: 120
    equipment: [large skillet]
    dependsOn: [Rice]
  - label: Serve
    text: Off the heat, halve the lemons on a dinner plate and squeeze them in, tasting until it is clearly tangy. Serve with the yogurt.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [lemons, plain yogurt]
