title: Brazilian Fish Moqueca
description: Lime-soaked cod poached with sweet peppers in a sunset-orange coconut broth, the way they like it on the coast of Bahia.
cuisine: South American
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb cod fillets
  - 1 (13.5 oz) can coconut milk
  - 1 red bell pepper
  - 1 yellow bell pepper
  - 1 yellow onion
  - 3 plum tomatoes
  - 4 cloves garlic
  - 2 limes
  - 1/2 bunch cilantro
  - 1 tbsp paprika
  - 1/4 tsp cayenne
  - 3 tbsp olive oil
  - 1 1/2 tsp salt
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: cayenne, with: [nothing] }
quickest:
  - label: Slice
    text: Thinly slice the onion and both peppers.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper, yellow bell pepper]
  - label: Soften
    text: Heat the oil in a wide pot on medium-high. Cook the onion and peppers with 3/4 tsp salt until they slump.
    activeSeconds: 70
    timerSeconds: 270
    equipment: [large pot]
    uses: [olive oil, 3/4 tsp salt]
  - label: Chop
    text: Chop the tomatoes, garlic and cilantro. Halve the limes.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [plum tomatoes, garlic, cilantro, limes]
  - label: Broth
    text: Stir in the garlic, paprika and cayenne until the oil turns red. Add the tomatoes and coconut milk, and simmer on medium.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large pot]
    uses: [paprika, cayenne, coconut milk]
  - label: Season fish
    text: Snip the cod into 2-inch chunks over a bowl. Toss with 3/4 tsp salt and the juice of half the limes. Wash the scissors and your hands.
    activeSeconds: 170
    equipment: [medium bowl]
    uses: [cod fillets, 3/4 tsp salt]
  - label: Poach
    text: Slide in the cod and its juices. Cover and simmer gently until it is opaque and just flakes.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [large pot]
  - label: Rice
    text: Microwave the rice in its pouches until steaming.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the broth for salt. Ladle over the rice. Finish with the cilantro and remaining lime.
    activeSeconds: 60
    dependsOn: [Poach, Rice]
dishSaverNote: The fish cooks whole and is broken into the broth, so it comes out in flakes instead of chunks.
dishSaver:
  - label: Slice
    text: Thinly slice the onion and both peppers.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper, yellow bell pepper]
  - label: Soften
    text: Heat the oil in a wide pot on medium-high. Cook the onion and peppers with 3/4 tsp salt until they slump.
    activeSeconds: 70
    timerSeconds: 270
    equipment: [large pot]
    uses: [olive oil, 3/4 tsp salt]
  - label: Chop
    text: Chop the tomatoes, garlic and cilantro. Halve the limes.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [plum tomatoes, garlic, cilantro, limes]
  - label: Broth
    text: Stir in the garlic, paprika and cayenne until the oil turns red. Add the tomatoes and coconut milk, and simmer on medium.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large pot]
    uses: [paprika, cayenne, coconut milk]
  - label: Steam fish
    text: Lay the whole fillets on top and wash your hands. Add 3/4 tsp salt and the juice of half the limes. Cover and simmer gently until opaque and flaking.
    activeSeconds: 75
    timerSeconds: 480
    equipment: [large pot]
    uses: [cod fillets, 3/4 tsp salt]
  - label: Rice
    text: Microwave the rice in its pouches until steaming.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Break the fish into the broth, taste for salt and ladle over the rice. Finish with the cilantro and remaining lime.
    activeSeconds: 75
    dependsOn: [Steam fish, Rice]
