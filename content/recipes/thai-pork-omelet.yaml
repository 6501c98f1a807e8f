title: Thai Omelet over Rice
description: Eggs beaten with pork and fish sauce hit hot oil and puff up brown and frilly. Rice, cucumber and tomatoes make it dinner.
cuisine: Thai
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 8 oz ground pork
  - 3 scallions
  - 4 tsp fish sauce
  - 1 English cucumber
  - 5 oz cherry tomatoes
  - 6 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
  - 2 tbsp sriracha, at the table
substitutions:
  - { replace: sriracha, with: [nothing] }
quickest:
  - label: Pork
    text: Crumble the pork finely into a large nonstick skillet on medium-high and wash your hands. Cook, stirring once or twice, until no pink remains (160°F).
    activeSeconds: 75
    timerSeconds: 240
    equipment: [large skillet]
    uses: [ground pork]
  - label: Slice
    text: Slice the scallions and cucumber and halve the tomatoes.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [scallions, English cucumber, cherry tomatoes]
  - label: Beat
    text: Beat the eggs with the fish sauce and 2 tbsp water until frothy. Stir in the scallions and pork, and wipe the skillet.
    activeSeconds: 135
    equipment: [large bowl, large skillet]
    uses: [eggs, fish sauce, scallions]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Puff
    text: Divide the oil between the skillet and a wok and heat on medium-high until a drop of egg puffs. Pour half the mixture into each and fry until brown underneath.
    activeSeconds: 105
    timerSeconds: 120
    equipment: [large skillet, wok]
    batchServings: 4
    uses: [vegetable oil]
  - label: Flip
    text: Cut each omelet in half with a spatula, flip the halves and fry until set in the middle.
    activeSeconds: 120
    equipment: [large skillet, wok]
    continuesBatch: true
  - label: Serve
    text: Lay the omelets over the rice, with the cucumber and tomatoes alongside. Pass the sriracha at the table.
    activeSeconds: 60
    uses: [English cucumber, cherry tomatoes, sriracha]
    dependsOn: [Rice]
dishSaver:
  - label: Slice
    text: Slice the scallions and cucumber and halve the tomatoes.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [scallions, English cucumber, cherry tomatoes]
  - label: Pork
    text: Crumble the pork finely into a large nonstick skillet on medium-high and wash your hands. Cook, stirring once or twice, until no pink remains (160°F).
    activeSeconds: 75
    timerSeconds: 240
    equipment: [large skillet]
    uses: [ground pork]
  - label: Beat
    text: Beat the eggs with the fish sauce and 2 tbsp water until frothy. Stir in the scallions.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [eggs, fish sauce, scallions]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: First omelet
    text: Stir the pork into the eggs. Heat 3 tbsp oil in the skillet until it shimmers. Pour in half and fry until brown underneath. Halve it, flip and fry until set.
    activeSeconds: 240
    equipment: [large skillet, large bowl]
    batchServings: 4
    uses: [3 tbsp vegetable oil]
  - label: Second omelet
    text: Lay the pieces on plates of hot rice and cover them. Fry what is left the same way in 3 tbsp oil.
    activeSeconds: 225
    equipment: [large skillet, large bowl]
    continuesBatch: true
    uses: [3 tbsp vegetable oil]
    dependsOn: [Rice]
  - label: Serve
    text: Add the cucumber and tomatoes to the plates. Pass the sriracha at the table.
    activeSeconds: 45
    uses: [English cucumber, cherry tomatoes, sriracha]
