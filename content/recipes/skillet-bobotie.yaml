title: South African Skillet Bobotie
description: Cape Town's gently curried beef, sweet with apricot and raisins, under a golden layer of savory custard and bay leaves.
cuisine: South African
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 yellow onion
  - 1 tbsp curry powder, mild
  - 1/2 tsp ground turmeric
  - 2 tbsp apricot jam
  - 1/4 cup golden raisins
  - 2 tbsp apple cider vinegar
  - 1/3 cup panko
  - 3 eggs
  - 1 cup milk
  - 4 bay leaves
  - 4 plum tomatoes
  - 4 cups cooked rice, from microwave pouches
  - 1 tbsp vegetable oil
  - 1 1/4 tsp salt
substitutions:
  - { replace: golden raisins, with: [nothing] }
quickest:
  - label: Dice
    text: Finely dice the onion, and leave a spoonful on the board for the tomatoes.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Brown
    text: Heat the oil in a broiler-safe skillet on medium-high. Add the onion and 3/4 tsp salt, crumble in the beef and wash your hands. Cook until no pink is left (160°F).
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [vegetable oil, ground beef, 3/4 tsp salt]
  - label: Custard
    text: Beat the eggs in a bowl with the milk, turmeric and 1/4 tsp salt.
    activeSeconds: 90
    equipment: [medium bowl]
    uses: [eggs, milk, ground turmeric, 1/4 tsp salt]
  - label: Season
    text: Spoon off most of the fat. Stir in the curry powder, then the jam, raisins, panko, 1 tbsp vinegar and 1/2 cup water, until thick. Taste for salt and press it flat.
    activeSeconds: 140
    equipment: [large skillet]
    uses: [curry powder, apricot jam, golden raisins, panko, 1 tbsp apple cider vinegar]
  - label: Set
    text: Turn the heat to low. Pour on the custard, lay the bay leaves on top, cover and cook until set at the edges.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [large skillet]
    uses: [bay leaves]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 8 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Sambal
    text: Dice the tomatoes and toss in a small bowl with the reserved onion, 1 tbsp vinegar and 1/4 tsp salt.
    activeSeconds: 160
    equipment: [cutting board, small bowl]
    uses: [plum tomatoes, 1 tbsp apple cider vinegar, 1/4 tsp salt]
  - label: Broil
    text: Uncover and broil until the custard is golden and firm in the center.
    activeSeconds: 15
    timerSeconds: 220
    equipment: [large skillet, broiler]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Take out the skillet with mitts and lift off the bay leaves. Serve big spoonfuls with the rice and tomatoes.
    activeSeconds: 60
    equipment: [large skillet]
    dependsOn: [Rice]
dishSaver:
  - label: Dice
    text: Finely dice the onion, and leave a spoonful on the board for the tomatoes.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Brown
    text: Heat the oil in a broiler-safe skillet on medium-high. Add the onion and 3/4 tsp salt, crumble in the beef and wash your hands. Cook until no pink is left (160°F).
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [vegetable oil, ground beef, 3/4 tsp salt]
  - label: Custard
    text: Beat the eggs in a bowl with the milk, turmeric and 1/4 tsp salt.
    activeSeconds: 90
    equipment: [medium bowl]
    uses: [milk, eggs, ground turmeric, 1/4 tsp salt]
  - label: Season
    text: Spoon off most of the fat. Stir in the curry powder, then the jam, raisins, panko, 1 tbsp vinegar and 1/2 cup water, until thick. Taste for salt and press it flat.
    activeSeconds: 140
    equipment: [large skillet]
    uses: [curry powder, apricot jam, golden raisins, panko, 1 tbsp apple cider vinegar]
  - label: Set
    text: Turn the heat to low. Pour on the custard, lay the bay leaves on top, cover and cook until set at the edges.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [large skillet]
    uses: [bay leaves]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 8 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Tomatoes
    text: Slice the tomatoes onto the dinner plates. Sprinkle with the reserved onion, 1 tbsp vinegar and 1/4 tsp salt.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [plum tomatoes, 1 tbsp apple cider vinegar, 1/4 tsp salt]
  - label: Broil
    text: Uncover and broil until the custard is golden and firm in the center.
    activeSeconds: 15
    timerSeconds: 220
    equipment: [large skillet, broiler]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Take out the skillet with mitts and lift off the bay leaves. Serve big spoonfuls with the rice, beside the tomatoes.
    activeSeconds: 60
    equipment: [large skillet]
    dependsOn: [Rice]
