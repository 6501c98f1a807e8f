title: Sweet Potato and Black Bean Hash
description: Browned sweet potatoes, peppers and cumin-scented beans, with an egg for everyone steamed right on top.
cuisine: Mexican
form: skillet
mainProtein: legume
servings: 4
ingredients:
  - 1 1/2 lb sweet potatoes
  - 1 (15 oz) can black beans, drained
  - 1 red bell pepper
  - 4 scallions
  - 2 tsp ground cumin
  - 4 eggs
  - 1 avocado
  - 1 lime
  - 3 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Dice
    text: Scrub the sweet potatoes and cut them into 1/2-inch dice, skins and all.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [sweet potatoes]
  - label: Steam
    text: Microwave the sweet potatoes with 1 tbsp water in a covered bowl until barely tender.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [microwave, large bowl]
  - label: Chop
    text: Dice the bell pepper and slice the scallions.
    activeSeconds: 160
    equipment: [cutting board]
    uses: [red bell pepper, scallions]
  - label: Brown
    text: Heat the oil in a large nonstick skillet on medium-high. Fry the drained sweet potatoes and bell pepper with 3/4 tsp salt, turning twice, until browned.
    activeSeconds: 70
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, 3/4 tsp salt]
    dependsOn: [Steam]
  - label: Beans
    text: Fold in the cumin, scallions and beans and cook until hot.
    activeSeconds: 80
    equipment: [large skillet]
    uses: [ground cumin, black beans]
  - label: Eggs
    text: Make a hollow for each egg, crack them in and add 1/4 tsp salt. Cover and cook on medium-low until the whites are set.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    uses: [eggs, 1/4 tsp salt]
  - label: Avocado
    text: Slice the avocado and quarter the lime.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [avocado, lime]
  - label: Serve
    text: Top the hash with the avocado and a good squeeze of lime.
    activeSeconds: 40
    dependsOn: [Eggs]
dishSaver:
  - label: Dice
    text: Scrub the sweet potatoes and cut them into 1/2-inch dice, skins and all.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [sweet potatoes]
  - label: Steam
    text: Put them in a large nonstick skillet with the oil, 3/4 tsp salt and 1/2 cup water. Cover and cook on medium-high until barely tender.
    activeSeconds: 50
    timerSeconds: 420
    equipment: [large skillet]
    uses: [olive oil, 3/4 tsp salt]
  - label: Chop
    text: Dice the bell pepper and slice the scallions.
    activeSeconds: 160
    equipment: [cutting board]
    uses: [red bell pepper, scallions]
  - label: Brown
    text: Uncover and add the bell pepper. Let the water boil away, then fry, turning twice, until browned.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
  - label: Beans
    text: Fold in the cumin, scallions and beans and cook until hot.
    activeSeconds: 80
    equipment: [large skillet]
    uses: [ground cumin, black beans]
  - label: Eggs
    text: Make a hollow for each egg, crack them in and add 1/4 tsp salt. Cover and cook on medium-low until the whites are set.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    uses: [eggs, 1/4 tsp salt]
  - label: Avocado
    text: Slice the avocado and quarter the lime.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [avocado, lime]
  - label: Serve
    text: Top the hash with the avocado and a good squeeze of lime.
    activeSeconds: 40
    dependsOn: [Eggs]
