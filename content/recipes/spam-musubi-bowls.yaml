title: Spam Musubi Bowls
description: Hawaii's lunch-counter classic, unwrapped. Crisp slices of Spam in a sweet soy glaze, with pineapple, edamame, rice and nori.
cuisine: American
form: bowl
mainProtein: pork
servings: 4
ingredients:
  - 1 (12 oz) can Spam, reduced-sodium
  - 1 (8 oz) can pineapple chunks, in juice
  - 12 oz frozen shelled edamame
  - 4 tsp soy sauce
  - 1 tbsp brown sugar
  - 2 tbsp rice vinegar
  - 2 sheets nori
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Edamame
    text: Put the edamame and 1 cup water in a saucepan on medium-high. Cover and boil until hot and tender, then turn off the heat.
    activeSeconds: 30
    timerSeconds: 510
    equipment: [saucepan]
    uses: [frozen shelled edamame]
  - label: Slice
    text: Cut the Spam into slices 1/3 inch thick.
    activeSeconds: 75
    equipment: [cutting board]
    uses: [Spam]
  - label: Sear
    text: Lay the slices in a dry large nonstick skillet on medium-high. Sear until crisp and brown underneath.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [Spam]
  - label: Flip
    text: Turn the slices and brown the other side.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Add the pineapple with its juice, the soy sauce and brown sugar. Boil, turning the slices, until sticky. Turn off the heat.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [pineapple chunks, soy sauce, brown sugar]
  - label: Serve
    text: Drain the edamame. Sprinkle bowls of rice with the vinegar and top with the Spam, pineapple and edamame. Tear the nori into squares for wrapping bites.
    activeSeconds: 120
    equipment: [saucepan]
    uses: [rice vinegar, nori]
    dependsOn: [Rice]
dishSaver:
  - label: Edamame
    text: Boil the edamame with 1/2 cup water in a large nonstick skillet on high until tender and dry. Tip into a dinner bowl and cover with a plate.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [large skillet]
    uses: [frozen shelled edamame]
  - label: Sear
    text: On a dinner plate, cut the Spam into slices 1/3 inch thick. Sear them in the skillet on medium-high until brown underneath.
    activeSeconds: 105
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [Spam]
  - label: Flip
    text: Turn the slices and brown the other side.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Add the pineapple with its juice, the soy sauce and brown sugar. Boil, turning the slices, until sticky. Stir in the edamame until hot.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [pineapple chunks, soy sauce, brown sugar]
  - label: Serve
    text: Sprinkle bowls of rice with the vinegar and spoon everything on top. Tear the nori into squares for wrapping bites.
    activeSeconds: 90
    uses: [rice vinegar, nori]
    dependsOn: [Rice]
