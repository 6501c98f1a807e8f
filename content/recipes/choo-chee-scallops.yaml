title: Scallops in Choo Chee Curry
description: Golden scallops on a thick, glistening red curry that is named for the sound it makes in the pan.
cuisine: Thai
form: curry
mainProtein: shellfish
servings: 4
signature:
  technique: Cracking coconut cream
  whyItWorks: Boiled hard, coconut cream splits and releases its oil, so the curry paste fries instead of stewing. The aromas of chile, lemongrass and galangal dissolve in that fat and rise to the top as the red sheen that Thai cooks look for.
  flavorTags: [Coconutty, Aromatic, Sweet heat]
  flavorProfile: { savory: 4, rich: 5, bright: 2, sweet: 3, spicy: 3, herbal: 3 }
ingredients:
  - 1 1/4 lb sea scallops
  - 1 (13.5 oz) can coconut milk, full-fat and unshaken
  - 3 tbsp red curry paste
  - 1 tbsp fish sauce
  - 1 tbsp brown sugar
  - 8 oz snap peas
  - 1 Fresno chile
  - 1 lime
  - 1/2 bunch Thai basil
  - 3 tbsp coconut oil
  - 1/4 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Crack cream
    text: Spoon the thick top half of the coconut milk into a saucepan with 1 tbsp coconut oil. Boil on medium-high until it looks curdled and oil pools.
    activeSeconds: 60
    timerSeconds: 360
    equipment: [saucepan]
    uses: [1/2 can coconut milk, 1 tbsp coconut oil]
  - label: Sliver
    text: String the snap peas, cut the chile into fine slivers and zest and quarter the lime.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [snap peas, Fresno chile, lime]
  - label: Dry scallops
    text: Pull the small side muscle off each scallop and leave them between paper towels. Wash your hands.
    activeSeconds: 135
    uses: [sea scallops]
  - label: Fry paste
    text: Stir the curry paste into the split cream on medium until it sputters and red oil seeps from the edges.
    activeSeconds: 150
    equipment: [saucepan]
    uses: [red curry paste]
  - label: Simmer
    text: Add the rest of the coconut milk, the fish sauce, brown sugar and snap peas. Simmer until it coats a spoon, then turn off the heat.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [saucepan]
    uses: [fish sauce, brown sugar, snap peas, 1/2 can coconut milk]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Sear
    text: Heat 2 tbsp coconut oil in a large skillet on high. Salt the scallops and sear until deep gold, then flip and cook until just opaque in the center.
    activeSeconds: 345
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp coconut oil, salt, sea scallops]
  - label: Plate
    text: Stir the lime zest and basil leaves into the curry, taste for salt and spoon it onto plates. Set the scallops on top with the chile. Serve with the rice and lime.
    activeSeconds: 150
    uses: [Thai basil]
    dependsOn: [Simmer, Rice]
dishSaverNote: The scallops are seared on one side only and finish cooking in the curry.
dishSaver:
  - label: Dry scallops
    text: Pull the small side muscle off each scallop, blot them very dry and sprinkle with the salt. Wash your hands.
    activeSeconds: 165
    uses: [sea scallops, salt]
  - label: Half sear
    text: Heat the coconut oil in a large skillet on high. Sear the scallops on one side only until deep gold, then lift them into a bowl.
    activeSeconds: 270
    equipment: [large skillet, medium bowl]
    batchServings: 4
    uses: [coconut oil]
  - label: Crack cream
    text: On medium, add the thick top half of the coconut milk, standing back. Scrape up the crust and boil until it looks curdled and oil pools.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    uses: [1/2 can coconut milk]
  - label: Fry paste
    text: Fry the curry paste in the split cream until red oil seeps out. Stir in the remaining coconut milk, fish sauce, brown sugar and snap peas.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [red curry paste, fish sauce, brown sugar, snap peas, 1/2 can coconut milk]
  - label: Poach
    text: When it simmers, nestle in the scallops, crust up. Let them finish in the curry until just opaque in the center.
    activeSeconds: 105
    timerSeconds: 180
    equipment: [large skillet]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 160
    equipment: [microwave]
    uses: [cooked rice]
  - label: Finish
    text: Off the heat, grate the lime zest over and snip in the chile and basil. Add lime juice to taste and serve with the rice.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [lime, Fresno chile, Thai basil]
    dependsOn: [Rice]
