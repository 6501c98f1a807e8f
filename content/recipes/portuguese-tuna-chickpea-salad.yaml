title: Portuguese Tuna and Chickpea Salad
description: A Lisbon lunch-counter staple, served warm so that the chickpeas and green beans soak up the garlic, paprika and vinegar.
cuisine: Portuguese
form: salad
mainProtein: fish
servings: 4
ingredients:
  - 3 (5 oz) cans oil-packed tuna, drained
  - 2 (15 oz) cans chickpeas, drained
  - 12 oz frozen green beans
  - 1/2 red onion
  - 1 clove garlic
  - 1/2 cup black olives, pitted
  - 1 tsp sweet paprika
  - 3 tbsp red wine vinegar
  - 5 tbsp olive oil
  - 3/4 tsp salt
substitutions:
  - { replace: black olives, with: [nothing] }
quickest:
  - label: Warm
    text: Put the green beans, chickpeas and 1 cup water in a large saucepan. Cover and cook on high until the beans are hot and just tender.
    activeSeconds: 100
    timerSeconds: 420
    equipment: [saucepan]
    uses: [frozen green beans, chickpeas]
  - label: Chop
    text: Finely chop the onion and garlic.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [red onion, garlic]
  - label: Steep
    text: Stir them in a large bowl with the vinegar, paprika and salt, and leave the onion to lose its bite.
    activeSeconds: 50
    timerSeconds: 180
    equipment: [large bowl]
    uses: [red wine vinegar, sweet paprika, salt]
  - label: Toss
    text: Drain the chickpeas and beans well. Toss them, still hot, with the onion and the oil. Taste for salt and vinegar.
    activeSeconds: 90
    equipment: [large bowl, colander]
    uses: [olive oil]
    dependsOn: [Warm]
  - label: Serve
    text: Fold in the tuna in big flakes. Scatter with the olives.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [oil-packed tuna, black olives]
dishSaver:
  - label: Warm
    text: Microwave the green beans and chickpeas with 2 tbsp water in a large covered bowl, stirring once, until the beans are hot and just tender.
    activeSeconds: 100
    timerSeconds: 480
    equipment: [microwave, large bowl]
    uses: [frozen green beans, chickpeas]
  - label: Chop
    text: Finely chop the onion and garlic.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [red onion, garlic]
  - label: Steep
    text: Pour off the water. Toss in the onion, garlic, vinegar, paprika, salt and oil, cover again and let the heat soften the onion.
    activeSeconds: 100
    timerSeconds: 120
    equipment: [large bowl]
    uses: [red wine vinegar, sweet paprika, salt, olive oil]
  - label: Serve
    text: Taste for salt and vinegar, then fold in the tuna in big flakes. Scatter with the olives.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [oil-packed tuna, black olives]
