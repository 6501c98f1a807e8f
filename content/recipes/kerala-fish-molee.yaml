title: Kerala Coconut Fish Molee
description: Big flakes of white fish poached in a thin, golden coconut curry with ginger, sweet onion, green beans and tomato.
cuisine: Indian
form: curry
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb cod fillets
  - 1 (13.5 oz) can coconut milk
  - 1 yellow onion
  - 2 tomatoes
  - 6 oz green beans, bought trimmed
  - 3 cloves garlic
  - 2 tbsp ginger
  - 1 tsp mustard seeds
  - 1 tsp ground turmeric
  - 1 lime
  - 2 tbsp vegetable oil
  - 1 1/4 tsp salt
  - 1/4 tsp black pepper
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Slice
    text: Thinly slice the onion and garlic and cut the ginger into fine threads.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [yellow onion, garlic, ginger]
  - label: Onion
    text: Heat the oil and mustard seeds in a large skillet on medium until they pop. Add the onion, garlic and ginger and cook until soft but not brown.
    activeSeconds: 105
    timerSeconds: 240
    equipment: [large skillet]
    uses: [vegetable oil, mustard seeds, yellow onion, garlic, ginger]
  - label: Cut
    text: Cut the tomatoes into wedges. Halve the green beans and the lime.
    activeSeconds: 105
    equipment: [cutting board]
    uses: [tomatoes, green beans, lime]
  - label: Green beans
    text: Microwave the green beans with 1 tbsp water in a covered bowl until bright green.
    activeSeconds: 20
    timerSeconds: 120
    equipment: [microwave, medium bowl]
    uses: [green beans]
  - label: Season fish
    text: Set the lime and tomatoes aside. Cut the cod into 2-inch pieces and sprinkle with 1/2 tsp salt. Wash your hands.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [cod fillets, 1/2 tsp salt]
  - label: Sauce
    text: Stir the turmeric into the onion. Add the coconut milk, green beans, pepper, 3/4 tsp salt and 1/3 cup water and bring to a simmer.
    activeSeconds: 60
    timerSeconds: 120
    equipment: [large skillet]
    uses: [ground turmeric, coconut milk, green beans, black pepper, 3/4 tsp salt]
    dependsOn: [Green beans]
  - label: Poach
    text: Nestle in the cod and tomatoes. Cover and simmer on medium-low, without stirring, until the fish is opaque and flakes.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [cod fillets, tomatoes]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Off the heat, squeeze in the lime and swirl the skillet. Taste for salt and spoon over the rice.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [lime]
    dependsOn: [Rice]
dishSaver:
  - label: Slice
    text: Thinly slice the onion and garlic and cut the ginger into fine threads.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [yellow onion, garlic, ginger]
  - label: Onion
    text: Heat the oil and mustard seeds in a large skillet on medium until they pop. Add the onion, garlic and ginger and cook until soft but not brown.
    activeSeconds: 105
    timerSeconds: 240
    equipment: [large skillet]
    uses: [vegetable oil, mustard seeds, yellow onion, garlic, ginger]
  - label: Cut
    text: Cut the tomatoes into wedges. Halve the green beans and the lime.
    activeSeconds: 105
    equipment: [cutting board]
    uses: [tomatoes, green beans, lime]
  - label: Sauce
    text: Stir the turmeric into the onion. Add the coconut milk, green beans, pepper, 3/4 tsp salt and 1/2 cup water. Cover and simmer until the beans are bright green.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large skillet]
    uses: [ground turmeric, coconut milk, green beans, black pepper, 3/4 tsp salt]
  - label: Season fish
    text: Set the lime and tomatoes aside. Cut the cod into 2-inch pieces and sprinkle with 1/2 tsp salt. Wash your hands.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [cod fillets, 1/2 tsp salt]
  - label: Poach
    text: Nestle in the cod and tomatoes. Cover and simmer on medium-low, without stirring, until the fish is opaque and flakes.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [cod fillets, tomatoes]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Off the heat, squeeze in the lime and swirl the skillet. Taste for salt and spoon over the rice.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [lime]
    dependsOn: [Rice]
