title: Spanish Garlic Shrimp with White Beans
description: Gambas al ajillo made into dinner from the freezer and cupboard, with creamy beans and sweet peppers to soak up the smoky garlic oil.
cuisine: Spanish
form: skillet
mainProtein: shellfish
servings: 4
ingredients:
  - 1 lb frozen shrimp, raw, peeled and deveined
  - 3 (15 oz) cans cannellini beans, drained
  - 8 cloves garlic
  - 1 cup roasted red peppers
  - 1 1/2 tsp smoked paprika
  - 1 tbsp sherry vinegar
  - 2 tsp dried parsley
  - 6 tbsp olive oil
  - 3/4 tsp salt
quickest:
  - label: Thaw
    text: Set the shrimp in a colander under a trickle of cold water until they bend.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [colander]
    uses: [frozen shrimp]
  - label: Slice
    text: Thinly slice the garlic and cut the roasted peppers into strips.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [garlic, roasted red peppers]
  - label: Beans
    text: Simmer the beans and peppers with 1 tbsp oil, 1/4 tsp salt and 2/3 cup water in a saucepan on medium, crushing a few, until creamy.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [saucepan]
    uses: [cannellini beans, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Garlic
    text: Warm the garlic in 5 tbsp oil in a large skillet on medium, stirring, until it barely starts to color.
    activeSeconds: 170
    equipment: [large skillet]
    uses: [5 tbsp olive oil]
  - label: Shrimp
    text: Blot the shrimp dry, add them and wash your hands. Add 1/2 tsp salt and cook, turning once, until pink and opaque. Off the heat, stir in the paprika, vinegar and parsley.
    activeSeconds: 230
    equipment: [large skillet]
    batchServings: 6
    uses: [1/2 tsp salt, smoked paprika, sherry vinegar, dried parsley]
    dependsOn: [Thaw]
  - label: Serve
    text: Taste the beans for salt and spoon into bowls. Top with the shrimp and all of their oil.
    activeSeconds: 60
    dependsOn: [Beans]
dishSaverNote: The shrimp steam from frozen on top of the beans, so they are plump rather than sizzled.
dishSaver:
  - label: Slice
    text: Thinly slice the garlic and cut the roasted peppers into strips.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [garlic, roasted red peppers]
  - label: Garlic
    text: Warm the garlic in 5 tbsp oil in a large, deep skillet on medium, stirring, until pale gold.
    activeSeconds: 200
    equipment: [large skillet]
    uses: [5 tbsp olive oil]
  - label: Beans
    text: Stir in the paprika, then the beans, peppers, 1/4 tsp salt and 1/4 cup water. Crush a few beans and let it bubble.
    activeSeconds: 100
    timerSeconds: 150
    equipment: [large skillet]
    uses: [smoked paprika, cannellini beans, 1/4 tsp salt]
  - label: Shrimp
    text: Rinse the ice off the shrimp in their bag. Spread them on the beans with 1/2 tsp salt, cover and cook, turning once, until pink and opaque right through.
    activeSeconds: 70
    timerSeconds: 390
    equipment: [large skillet]
    uses: [frozen shrimp, 1/2 tsp salt]
  - label: Serve
    text: Fold in the vinegar and parsley, taste for salt and drizzle with 1 tbsp oil.
    activeSeconds: 60
    equipment: [large skillet]
    uses: [sherry vinegar, dried parsley, 1 tbsp olive oil]
