title: Trout Amandine
description: Delicate trout under a spoonful of nut-brown butter, toasted almonds and lemon, with green beans and rice.
cuisine: French
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/4 lb trout fillets, with their skin
  - 1/2 cup sliced almonds
  - 4 tbsp butter
  - 1 lemon
  - 1/4 bunch parsley
  - 12 oz green beans, thin, trimmed
  - 4 cups cooked rice, from microwave pouches
  - 2 tbsp olive oil
  - 1 tsp salt
substitutions:
  - { replace: butter, with: [] }
quickest:
  - label: Chop
    text: Chop the parsley and halve the lemon.
    activeSeconds: 80
    equipment: [cutting board]
    uses: [parsley, lemon]
  - label: Beans
    text: Put the green beans in a saucepan with 1/2 cup water and 1/4 tsp salt. Cover and steam on medium until just tender, then turn off the heat.
    activeSeconds: 50
    timerSeconds: 450
    equipment: [saucepan]
    uses: [green beans, 1/4 tsp salt]
  - label: Sear
    text: Heat the oil in two skillets on medium-high. Dry the trout, season with 3/4 tsp salt and press it in skin side down. Wash your hands. Cook until the skin is crisp.
    activeSeconds: 150
    timerSeconds: 180
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [olive oil, trout fillets, 3/4 tsp salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Flip
    text: Turn the trout and cook just until opaque, then lift it onto plates.
    activeSeconds: 90
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Brown butter
    text: Wipe out one skillet. Swirl the butter and almonds in it on medium until both are nut brown. Off the heat, add the parsley and lemon juice to taste.
    activeSeconds: 140
    equipment: [large skillet]
    uses: [butter, sliced almonds]
  - label: Serve
    text: Drain the beans and add them to the plates with the rice. Spoon the foaming almond butter over the fish and beans.
    activeSeconds: 60
    dependsOn: [Beans, Rice]
dishSaverNote: The trout is broiled under its butter and almonds, so the skin stays soft.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Chop
    text: Chop the parsley, halve the lemon and cut the butter into thin slices.
    activeSeconds: 110
    equipment: [cutting board]
    uses: [parsley, lemon, butter]
  - label: Beans
    text: On a foil-lined sheet pan, toss the green beans with the oil, 1/4 tsp salt and 2 tbsp water. Broil until they start to blister.
    activeSeconds: 70
    timerSeconds: 270
    equipment: [sheet pan]
    batchServings: 4
    uses: [green beans, olive oil, 1/4 tsp salt]
    dependsOn: [Heat broiler]
  - label: Trout
    text: Heap the beans at one end. Lay the trout skin down beside them, top with 3/4 tsp salt and the butter and wash your hands. Broil until nearly opaque.
    activeSeconds: 110
    timerSeconds: 180
    equipment: [sheet pan]
    continuesBatch: true
    uses: [trout fillets, 3/4 tsp salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Almonds
    text: Scatter the almonds over the fish and baste with the butter. Broil, watching all the time, until they are golden and the trout flakes.
    activeSeconds: 130
    equipment: [sheet pan]
    continuesBatch: true
    uses: [sliced almonds]
  - label: Serve
    text: Add the parsley and lemon juice to taste. Serve with the beans and rice, and spoon the pan butter over it all.
    activeSeconds: 70
    equipment: [sheet pan]
    dependsOn: [Rice]
