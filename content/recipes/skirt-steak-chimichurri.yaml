title: Skirt Steak with Chimichurri
description: A hard-seared Argentine steak under hand-chopped parsley and garlic sauce, with blistered sweet peppers and bread for the juices.
cuisine: South American
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 1/2 lb skirt steak
  - 1 lb mini sweet peppers
  - 1 bunch parsley
  - 3 cloves garlic
  - 2 tsp dried oregano
  - 1/2 tsp red pepper flakes, at the table
  - 3 tbsp red wine vinegar
  - 8 tbsp olive oil
  - 1 1/2 tsp salt
  - 1 baguette
quickest:
  - label: Peppers
    text: Put the whole peppers, 1 tbsp oil and 1/4 tsp salt in a skillet on medium. Cover and cook, shaking now and then, until blistered and soft. Turn off the heat.
    activeSeconds: 60
    timerSeconds: 840
    equipment: [second skillet]
    batchServings: 8
    uses: [mini sweet peppers, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Chop
    text: Finely chop the parsley and garlic, and scrape them into a bowl.
    activeSeconds: 300
    equipment: [cutting board, small bowl]
    uses: [parsley, garlic]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on high. Snip the steak to fit, dry it and season with 3/4 tsp salt. Lay it in, then wash your hands and the scissors. Sear until darkly crusted.
    activeSeconds: 180
    timerSeconds: 170
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, skirt steak, 3/4 tsp salt]
  - label: Chimichurri
    text: Stir the oregano, vinegar, 1/2 tsp salt and 2 tbsp warm water into the parsley, then 6 tbsp oil. It should taste sharp and salty.
    activeSeconds: 100
    equipment: [small bowl]
    uses: [dried oregano, red wine vinegar, 1/2 tsp salt, 6 tbsp olive oil]
  - label: Flip
    text: Turn the steak and cook to 130°F for medium-rare.
    activeSeconds: 20
    timerSeconds: 130
    equipment: [large skillet]
    continuesBatch: true
  - label: Rest
    text: Rest the steak on the board under a spoonful of chimichurri.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [cutting board]
    dependsOn: [Flip]
  - label: Slice
    text: Slice thinly across the grain. Serve with the peppers, torn bread and the rest of the sauce. Pass the pepper flakes at the table.
    activeSeconds: 110
    equipment: [cutting board]
    uses: [baguette, red pepper flakes]
    dependsOn: [Peppers]
dishSaverNote: The steak is broiled, so it has less crust, and it is tossed in the chimichurri on the board.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the top position.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Peppers
    text: Roll the peppers in 1 tbsp oil and 1/4 tsp salt on a foil-lined sheet pan. Broil until they start to blister.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [sheet pan]
    batchServings: 6
    uses: [mini sweet peppers, 1 tbsp olive oil, 1/4 tsp salt]
    dependsOn: [Heat broiler]
  - label: Board sauce
    text: On a large grooved board, mince the parsley and garlic with the oregano and 1/2 tsp salt. Work in 3 tbsp oil.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [parsley, garlic, dried oregano, 1/2 tsp salt, 3 tbsp olive oil]
  - label: Broil steak
    text: Push the peppers to the edges. Pat the steak dry, rub with 1 tbsp oil and 3/4 tsp salt and add it. Wash your hands. Broil without turning until charred and 130°F.
    activeSeconds: 120
    timerSeconds: 360
    equipment: [sheet pan]
    continuesBatch: true
    uses: [skirt steak, 1 tbsp olive oil, 3/4 tsp salt]
  - label: Rest
    text: Rest the cooked steak right on the herbs, so that its heat blooms the garlic.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [cutting board]
    dependsOn: [Broil steak]
  - label: Slice
    text: Slice across the grain. Sprinkle with the vinegar and 3 tbsp oil and turn through the herbs. Serve with the peppers and bread. Pass the pepper flakes at the table.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [red wine vinegar, 3 tbsp olive oil, baguette, red pepper flakes]
