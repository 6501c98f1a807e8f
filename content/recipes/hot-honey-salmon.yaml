title: Hot Honey Salmon and Green Beans
description: Salmon under a sticky honey and red pepper glaze, with blistered green beans and crisp-edged rounds of polenta.
cuisine: American
form: sheet-pan
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb salmon fillets
  - 1 lb trimmed green beans
  - 18 oz polenta, precooked in a tube
  - 3 tbsp honey
  - 1 tbsp hot sauce
  - 1/2 tsp red pepper flakes
  - 4 tbsp olive oil
  - 1 1/4 tsp salt
  - 1 lemon
quickest:
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Slice
    text: Quarter the lemon. Cut the polenta into 1/2-inch rounds and pat them very dry.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [lemon, polenta]
  - label: Fry polenta
    text: Heat 2 tbsp oil in a large nonstick skillet on medium-high. Fry the polenta until golden underneath.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp olive oil]
  - label: Beans
    text: Toss the green beans with 2 tbsp oil and 1/2 tsp salt on a foil-lined sheet pan. Broil until they begin to blister.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [sheet pan]
    batchServings: 4
    uses: [trimmed green beans, 2 tbsp olive oil, 1/2 tsp salt]
    dependsOn: [Heat broiler]
  - label: Hot honey
    text: Stir together the honey, hot sauce and red pepper flakes.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [honey, hot sauce, red pepper flakes]
  - label: Salmon
    text: Set the salmon among the beans and wash your hands. Add 3/4 tsp salt and half the honey, keeping the spoon off the fish. Broil until it is burnished and flakes easily.
    activeSeconds: 100
    timerSeconds: 420
    equipment: [sheet pan]
    continuesBatch: true
    uses: [salmon fillets, 3/4 tsp salt]
  - label: Flip polenta
    text: Turn the polenta and crisp the second side.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Add the polenta to the sheet pan. Drizzle everything with the remaining hot honey and squeeze the lemon over.
    activeSeconds: 60
    dependsOn: [Salmon, Flip polenta]
dishSaverNote: The polenta is broiled instead of fried, so it is less crisp.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Slice
    text: Quarter the lemon. Cut the polenta into 1/2-inch rounds and pat them very dry.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [lemon, polenta]
  - label: Polenta
    text: Coat the polenta with 2 tbsp oil on one half of a foil-lined sheet pan. Broil until dry and golden at the edges.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [sheet pan]
    batchServings: 4
    uses: [2 tbsp olive oil]
    dependsOn: [Heat broiler]
  - label: Beans
    text: Flip the polenta. With tongs, toss the beans with 2 tbsp oil and 1/2 tsp salt on the other half. Broil until they begin to blister.
    activeSeconds: 110
    timerSeconds: 240
    equipment: [sheet pan]
    continuesBatch: true
    uses: [trimmed green beans, 2 tbsp olive oil, 1/2 tsp salt]
  - label: Salmon
    text: Nestle the salmon among the beans and wash your hands. Top it with 3/4 tsp salt, the hot sauce and 1 tbsp honey. Broil until it flakes easily.
    activeSeconds: 140
    timerSeconds: 450
    equipment: [sheet pan]
    continuesBatch: true
    uses: [salmon fillets, 3/4 tsp salt, hot sauce, 1 tbsp honey]
  - label: Serve
    text: Drizzle 2 tbsp honey over the hot pan and add the pepper flakes. Turn the beans through the juices and squeeze the lemon over everything.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [2 tbsp honey, red pepper flakes]
