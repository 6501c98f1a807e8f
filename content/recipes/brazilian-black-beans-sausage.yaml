title: Brazilian Black Beans with Sausage
description: A weeknight feijoada of smoky sausage and creamy black beans, with the traditional rice, garlicky collards and orange wedges.
cuisine: South American
form: bowl
mainProtein: pork
servings: 4
ingredients:
  - 14 oz kielbasa
  - 2 (15 oz) cans black beans
  - 1 yellow onion
  - 4 cloves garlic
  - 2 bay leaves
  - 8 oz collard greens
  - 2 oranges
  - 4 cups cooked rice, from microwave pouches
  - 2 tbsp olive oil
  - 1/4 tsp salt
quickest:
  - label: Slice
    text: Slice the kielbasa into thick coins and dice the onion.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [kielbasa, yellow onion]
  - label: Brown
    text: Cook the kielbasa and onion in 1 tbsp oil in a wide pot on medium-high, stirring twice, until browned.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large pot]
    uses: [1 tbsp olive oil]
  - label: Shred
    text: Mince the garlic. Strip the collards from their stems, roll the leaves up tightly and slice them into very thin ribbons.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [garlic, collard greens]
  - label: Simmer
    text: Stir in half the garlic, then the bay leaves and the beans with their liquid. Crush some beans and simmer on medium, stirring now and then, until creamy.
    activeSeconds: 80
    timerSeconds: 450
    equipment: [large pot]
    uses: [2 cloves garlic, bay leaves, black beans]
  - label: Oranges
    text: Cut the oranges into wedges.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [oranges]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Collards
    text: Sizzle the remaining garlic in 1 tbsp oil in a large skillet on medium-high. Toss in the collards, salt and a splash of water until bright and just tender.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [2 cloves garlic, 1 tbsp olive oil, salt]
  - label: Serve
    text: Pick out the bay leaves and taste the beans for salt. Serve with the rice, collards and oranges.
    activeSeconds: 80
    dependsOn: [Simmer, Rice]
dishSaverNote: The collards steam on top of the beans, so they are softer and smokier.
dishSaver:
  - label: Slice
    text: Slice the kielbasa into thick coins and dice the onion.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [kielbasa, yellow onion]
  - label: Brown
    text: Cook the kielbasa and onion in the oil in a wide pot on medium-high, stirring twice, until browned.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large pot]
    uses: [olive oil]
  - label: Shred
    text: Mince the garlic. Strip the collards from their stems, roll the leaves up tightly and slice them into very thin ribbons.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [garlic, collard greens]
  - label: Simmer
    text: Stir in the garlic, then the bay leaves and the beans with their liquid. Crush some beans and simmer on medium, stirring now and then.
    activeSeconds: 80
    timerSeconds: 330
    equipment: [large pot]
    uses: [bay leaves, black beans]
  - label: Oranges
    text: Cut the oranges into wedges.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [oranges]
  - label: Collards
    text: Pick out the bay leaves. Pile the collards on the beans and sprinkle with the salt. Cover and steam on medium-low until just tender.
    activeSeconds: 40
    timerSeconds: 270
    equipment: [large pot]
    uses: [salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Lift the collards onto plates and taste the beans for salt. Serve with the rice and oranges.
    activeSeconds: 80
    dependsOn: [Collards, Rice]
