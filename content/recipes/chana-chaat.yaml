title: Chana Chaat with Mango
description: Warm cumin chickpeas tumbled with mango, cucumber and sweet-sour tamarind. Crushed potato chips stand in for the street vendor's crunch.
cuisine: Indian
form: salad
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans chickpeas, drained
  - 1 mango
  - 1 English cucumber
  - 1/2 red onion
  - 1/2 bunch cilantro
  - 1/2 cup pomegranate seeds
  - 2 tbsp tamarind paste, the pourable kind
  - 2 tbsp brown sugar
  - 1 lime
  - 2 tbsp vegetable oil
  - 2 tsp ground cumin
  - 1/4 tsp cayenne, at the table
  - 3/4 tsp salt
  - 3 oz potato chips
substitutions:
  - { replace: cilantro, with: [mint] }
quickest:
  - label: Chickpeas
    text: Stir the chickpeas, oil, cumin and 1/4 tsp salt in a large skillet on medium. Leave to sizzle, shaking once, until hot and toasty.
    activeSeconds: 150
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 6
    uses: [chickpeas, vegetable oil, ground cumin, 1/4 tsp salt]
  - label: Dice
    text: Peel and dice the mango. Dice the cucumber, finely chop the onion and cilantro and halve the lime.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [mango, English cucumber, red onion, cilantro, lime]
  - label: Dressing
    text: In a large bowl, stir the tamarind, brown sugar, lime juice, 1/2 tsp salt and 2 tbsp water until smooth. It should taste sweet, sour and salty at once.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [tamarind paste, brown sugar, lime, 1/2 tsp salt]
  - label: Toss
    text: Toss in the warm chickpeas and everything on the board. Top with the pomegranate seeds and crush the chips over at the last moment. Pass the cayenne at the table.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [pomegranate seeds, potato chips, cayenne]
    dependsOn: [Chickpeas]
dishSaverNote: The chickpeas are stewed in the tamarind instead of toasted, with the salad piled on top.
dishSaver:
  - label: Stew
    text: Simmer the chickpeas with the oil, cumin, tamarind, brown sugar, 1/2 tsp salt and 1 cup water in a saucepan until syrupy.
    activeSeconds: 195
    timerSeconds: 660
    equipment: [saucepan]
    uses: [chickpeas, vegetable oil, ground cumin, tamarind paste, brown sugar, 1/2 tsp salt]
  - label: Relish
    text: Dice the mango, cucumber and onion and chop the cilantro. Mound them on the board and season with the lime juice and 1/4 tsp salt.
    activeSeconds: 435
    equipment: [cutting board]
    uses: [mango, English cucumber, red onion, cilantro, lime, 1/4 tsp salt]
  - label: Layer
    text: Lightly crush the chickpeas, taste for salt and spoon into dinner bowls. Heap on the cold relish, pomegranate seeds and crushed chips. Pass the cayenne at the table.
    activeSeconds: 135
    equipment: [saucepan]
    uses: [pomegranate seeds, potato chips, cayenne]
