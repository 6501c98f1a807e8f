title: Turkish Lahmacun
description: Thin, crisp-edged rounds spread with spiced beef and sweet pepper, to roll around lemony parsley and tomato. Tortillas stand in for the dough.
cuisine: Turkish
form: sheet-pan
mainProtein: beef
servings: 4
ingredients:
  - 12 oz ground beef
  - 8 flour tortillas, fajita size
  - 1/2 red bell pepper
  - 1 red onion
  - 2 cloves garlic
  - 3 tbsp tomato paste
  - 2 tsp sweet paprika
  - 1 1/2 tsp ground cumin
  - 1/2 bunch parsley
  - 3 plum tomatoes
  - 1 lemon
  - 2 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Heat oven
    text: Heat the oven to 475°F with racks in the upper and lower thirds.
    activeSeconds: 15
    timerSeconds: 720
    equipment: [oven]
  - label: Grate
    text: Halve the onion. Grate one half with the bell pepper and garlic, squeeze out the juice and put the pulp in a large bowl.
    activeSeconds: 220
    equipment: [cutting board, large bowl]
    uses: [red onion, red bell pepper, garlic]
  - label: Mix
    text: Add the beef, tomato paste, paprika, cumin, 1 tbsp oil and 3/4 tsp salt, and mash with a fork to a soft paste.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [ground beef, tomato paste, sweet paprika, ground cumin, 1 tbsp olive oil, 3/4 tsp salt]
  - label: Spread
    text: Lay the tortillas on two sheet pans. Spread each thinly with the beef, pressing it right to the edge. Wash your hands.
    activeSeconds: 300
    equipment: [sheet pan, second sheet pan]
    batchServings: 6
    uses: [flour tortillas]
  - label: Bake
    text: Bake, swapping the pans halfway, until the rims are crisp and the beef is browned and sizzling (160°F).
    activeSeconds: 20
    timerSeconds: 450
    equipment: [sheet pan, second sheet pan, oven]
    continuesBatch: true
    dependsOn: [Heat oven]
  - label: Salad
    text: Thinly slice the tomatoes and remaining onion, roughly chop the parsley and toss in a bowl with 1 tbsp oil and 1/4 tsp salt. Quarter the lemon.
    activeSeconds: 240
    equipment: [cutting board, medium bowl]
    uses: [plum tomatoes, parsley, 1 tbsp olive oil, 1/4 tsp salt, lemon]
  - label: Serve
    text: Pile salad down the middle of each lahmacun, squeeze on some lemon and roll it up.
    activeSeconds: 70
    dependsOn: [Bake]
dishSaverNote: They bake on one pan in two rounds, so eat the first while the second cooks.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 475°F with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 720
    equipment: [oven]
  - label: Grate
    text: Halve the onion. Grate one half with the bell pepper and garlic, squeeze out the juice and put the pulp in a large bowl.
    activeSeconds: 220
    equipment: [cutting board, large bowl]
    uses: [red onion, red bell pepper, garlic]
  - label: Mix
    text: Add the beef, tomato paste, paprika, cumin, 1 tbsp oil and 3/4 tsp salt, and mash with a fork to a soft paste.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [ground beef, tomato paste, sweet paprika, ground cumin, 1 tbsp olive oil, 3/4 tsp salt]
  - label: Spread
    text: Lay the tortillas on two pan-size sheets of foil. Spread each thinly with the beef, pressing it right to the edge. Wash your hands.
    activeSeconds: 320
    uses: [flour tortillas]
  - label: First round
    text: Slide one sheet onto a sheet pan. Bake until the rims are crisp and the beef is browned and sizzling (160°F).
    activeSeconds: 25
    timerSeconds: 420
    equipment: [sheet pan, oven]
    batchServings: 6
    dependsOn: [Heat oven]
  - label: Salad
    text: Thinly slice the tomatoes and remaining onion, roughly chop the parsley and toss on the board with 1 tbsp oil and 1/4 tsp salt. Quarter the lemon.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [plum tomatoes, parsley, 1 tbsp olive oil, 1/4 tsp salt, lemon]
  - label: Second round
    text: Slide off the first sheet and bake the second on the hot pan until just as brown.
    activeSeconds: 50
    timerSeconds: 360
    equipment: [sheet pan, oven]
    continuesBatch: true
  - label: Serve
    text: As each lahmacun comes out, pile salad down the middle, squeeze on some lemon and roll it up.
    activeSeconds: 70
