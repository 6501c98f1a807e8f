title: Corned Beef Hash
description: Frozen diced potatoes and a can of corned beef, pressed into the pan until crusty, with peas and sharp pickles.
cuisine: British
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 (12 oz) can corned beef
  - 1 1/4 lb hash browns, bought diced and frozen
  - 1 yellow onion
  - 2 cups frozen peas
  - 1 tbsp Worcestershire sauce
  - 1 tbsp Dijon mustard
  - 4 pickles
  - 4 tbsp vegetable oil
  - 1/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Potatoes
    text: Heat 3 tbsp oil in a large nonstick skillet on medium-high. Spread out the frozen hash browns with the salt and fry, turning a few times, until golden.
    activeSeconds: 90
    timerSeconds: 600
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp vegetable oil, hash browns, salt]
  - label: Dice
    text: Dice the onion, slice the pickles and cut the corned beef into 3/4-inch cubes.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [yellow onion, pickles, corned beef]
  - label: Onion
    text: In a second skillet on medium-high, fry the onion in 1 tbsp oil until browned at the edges.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [second skillet]
    uses: [1 tbsp vegetable oil, yellow onion]
  - label: Peas
    text: Stir in the peas, Worcestershire, mustard, pepper and 2 tbsp water and cook until hot.
    activeSeconds: 40
    timerSeconds: 120
    equipment: [second skillet]
    uses: [frozen peas, Worcestershire sauce, Dijon mustard, black pepper]
  - label: Crust
    text: Fold the onion mixture and corned beef into the potatoes. Press flat and leave until a brown crust forms.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet, second skillet]
    continuesBatch: true
    uses: [corned beef]
  - label: Serve
    text: Turn the hash over in sections, taste for salt and serve with the pickles.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [pickles]
dishSaver:
  - label: Potatoes
    text: Heat the oil in a large nonstick skillet on medium-high. Spread out the frozen hash browns with the salt and fry, turning once, until they start to color.
    activeSeconds: 90
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, hash browns, salt]
  - label: Dice
    text: Dice the onion, slice the pickles and cut the corned beef into 3/4-inch cubes.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [yellow onion, pickles, corned beef]
  - label: Onion
    text: Stir in the onion and fry until it is soft and the potatoes are golden.
    activeSeconds: 20
    timerSeconds: 330
    equipment: [large skillet]
    continuesBatch: true
    uses: [yellow onion]
  - label: Peas
    text: Stir in the peas, Worcestershire, mustard and pepper and cook until the frost has gone.
    activeSeconds: 40
    timerSeconds: 120
    equipment: [large skillet]
    continuesBatch: true
    uses: [frozen peas, Worcestershire sauce, Dijon mustard, black pepper]
  - label: Crust
    text: Fold in the corned beef. Press flat and leave until a brown crust forms.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
    uses: [corned beef]
  - label: Serve
    text: Turn the hash over in sections, taste for salt and serve with the pickles.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [pickles]
