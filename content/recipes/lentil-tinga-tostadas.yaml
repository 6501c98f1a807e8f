title: Lentil Tinga Tostadas
description: Lentils and sweet onion in a smoky chipotle-tomato sauce, heaped on crunchy tostadas spread with limey avocado.
cuisine: Mexican
form: tacos
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans lentils, drained
  - 1 white onion
  - 2 tbsp chipotles in adobo
  - 1 (8 oz) can tomato sauce
  - 1 tsp dried oregano
  - 3 tbsp olive oil
  - 3/4 tsp salt
  - 2 avocados
  - 1 lime
  - 4 radishes
  - 1/4 bunch cilantro
  - 8 tostada shells
quickest:
  - label: Slice onion
    text: Set a large skillet with the oil over medium-high heat while you thinly slice the onion.
    activeSeconds: 110
    equipment: [cutting board, large skillet]
    uses: [olive oil, white onion]
  - label: Onion
    text: Fry the onion with 1/2 tsp salt, stirring once or twice, until limp and golden at the tips.
    activeSeconds: 15
    timerSeconds: 270
    equipment: [large skillet]
    uses: [1/2 tsp salt]
  - label: Chop
    text: Slice the radishes, halve the lime and avocados, and mince the chipotles. Open and drain the lentils.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [radishes, lime, avocados, chipotles in adobo]
  - label: Simmer
    text: Add the chipotles, oregano, tomato sauce and lentils to the onion. Simmer until thick enough to mound on a spoon.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [large skillet]
    uses: [dried oregano, tomato sauce, lentils]
  - label: Mash
    text: Mash the avocados with the lime juice and 1/4 tsp salt. Spread to the edges of the tostadas.
    activeSeconds: 210
    equipment: [small bowl]
    uses: [1/4 tsp salt, tostada shells]
  - label: Top
    text: Taste the lentils for salt and heap them on the tostadas. Finish with the radishes and torn cilantro.
    activeSeconds: 90
    uses: [cilantro]
    dependsOn: [Simmer]
dishSaverNote: The tinga is cooked in the microwave, so the onion is soft instead of browned.
dishSaver:
  - label: Slice
    text: Thinly slice the onion and mince the chipotles.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [white onion, chipotles in adobo]
  - label: Soften
    text: Stir the onion, chipotles, oil, oregano and 1/2 tsp salt in a large microwave-safe bowl. Cover and microwave until silky.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [microwave, large bowl]
    uses: [olive oil, dried oregano, 1/2 tsp salt]
  - label: Lentils
    text: Stir in the lentils and tomato sauce, crushing some lentils to thicken it. Microwave uncovered until bubbling.
    activeSeconds: 90
    timerSeconds: 360
    equipment: [microwave, large bowl]
    uses: [lentils, tomato sauce]
  - label: Toppings
    text: Slice the radishes and avocados. Crush the avocado right on the tostadas with a fork, and season with lime juice and 1/4 tsp salt.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [radishes, avocados, tostada shells, lime, 1/4 tsp salt]
  - label: Top
    text: Stir the lentils, taste for salt and heap them on. Finish with the radishes and torn cilantro.
    activeSeconds: 90
    uses: [cilantro]
    dependsOn: [Lentils]
