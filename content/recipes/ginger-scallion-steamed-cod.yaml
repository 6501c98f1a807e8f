title: Ginger-Scallion Steamed Cod
description: Cod steams on a bed of bok choy, then hot oil is poured over a tangle of ginger and scallions so that it hisses into the sweet soy below.
cuisine: Chinese
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb cod fillets, one per person
  - 1 lb baby bok choy
  - 1 oz ginger, in one piece
  - 5 scallions
  - 3 tbsp tamari
  - 2 tsp sugar
  - 3 tbsp vegetable oil
  - 1 tsp toasted sesame oil
  - 1/4 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Bok choy
    text: Bring 1 cup water to a boil in a large skillet while you halve and rinse the bok choy.
    activeSeconds: 180
    equipment: [cutting board, large skillet]
    uses: [baby bok choy]
  - label: Steam
    text: Lay the bok choy in the skillet with the cod on top and add the salt. Wash your hands. Cover and steam on medium until the cod is opaque and flakes.
    activeSeconds: 75
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 6
    uses: [cod fillets, salt]
  - label: Sliver
    text: Cut the ginger and scallions into the finest slivers you can.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [ginger, scallions]
  - label: Rice
    text: Microwave the vented rice pouches until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Sweet soy
    text: Stir the tamari, sugar, sesame oil and 1/4 cup hot water until the sugar dissolves.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [tamari, sugar, toasted sesame oil]
  - label: Plate
    text: Lift the cod and bok choy onto plates, leaving the water behind. Heap the ginger and scallions on the fish.
    activeSeconds: 75
    dependsOn: [Steam]
  - label: Sizzle
    text: Heat the vegetable oil in a dry saucepan until it shimmers. Spoon it over the slivers, standing back. Add the sweet soy and rice.
    activeSeconds: 150
    equipment: [saucepan]
    uses: [vegetable oil]
    dependsOn: [Rice]
dishSaver:
  - label: Bok choy
    text: Bring 1 cup water to a boil in a large skillet while you halve and rinse the bok choy.
    activeSeconds: 180
    equipment: [cutting board, large skillet]
    uses: [baby bok choy]
  - label: Steam
    text: Lay the bok choy in the skillet with the cod on top and add the salt. Wash your hands. Cover and steam on medium until the cod is opaque and flakes.
    activeSeconds: 75
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 6
    uses: [cod fillets, salt]
  - label: Sliver
    text: Cut the ginger and scallions into the finest slivers you can.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [ginger, scallions]
  - label: Rice
    text: Microwave the vented rice pouches until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Plate
    text: Lift the cod and bok choy onto plates, leaving the water behind. Heap the ginger and scallions on the fish.
    activeSeconds: 75
    dependsOn: [Steam]
  - label: Sizzle
    text: Empty the skillet and dry it well. Heat the vegetable oil in it until it shimmers, then spoon it over the slivers, standing back.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [vegetable oil]
  - label: Sweet soy
    text: Off the heat, wipe out the skillet. Swirl 1/4 cup water, the tamari, sugar and sesame oil in it. Pour around the fish and serve with the rice.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [tamari, sugar, toasted sesame oil]
    dependsOn: [Rice]
