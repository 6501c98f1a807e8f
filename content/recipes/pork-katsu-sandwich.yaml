title: Pork Katsu Sandwiches
description: A shatteringly crisp cutlet, tangy brown sauce and lemony cabbage pressed between slices of the softest white bread.
cuisine: Japanese
form: sandwich
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 lb boneless pork chops, one per person
  - 8 slices white bread
  - 1 1/2 cups panko
  - 6 tbsp mayonnaise
  - 12 oz green cabbage
  - 1 lemon
  - 4 tbsp ketchup
  - 2 tbsp Worcestershire sauce
  - 2 tsp Dijon mustard
  - 6 tbsp vegetable oil
  - 1 tsp salt
substitutions:
  - { replace: white bread, with: [] }
quickest:
  - label: Slaw
    text: Shred the cabbage as finely as you can. Toss with the juice of half the lemon, 2 tbsp mayonnaise and 1/4 tsp salt. Cut the other half into wedges and set them on the plates.
    activeSeconds: 270
    equipment: [cutting board, large bowl]
    uses: [green cabbage, lemon, 2 tbsp mayonnaise, 1/4 tsp salt]
  - label: Crumb
    text: Pound the chops to 1/2-inch thick and season with 3/4 tsp salt. Smear with 4 tbsp mayonnaise and press firmly into the panko. Wash your hands.
    activeSeconds: 450
    equipment: [cutting board, medium bowl]
    uses: [boneless pork chops, 3/4 tsp salt, 4 tbsp mayonnaise, panko]
  - label: First side
    text: Heat the oil in a large skillet on medium-high until a crumb sizzles. Add the cutlets and fry until deep gold underneath.
    activeSeconds: 150
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Sauce
    text: Stir together the ketchup, Worcestershire and mustard and spread it on every slice of bread.
    activeSeconds: 150
    equipment: [small bowl]
    uses: [ketchup, Worcestershire sauce, Dijon mustard, white bread]
  - label: Second side
    text: Flip the cutlets and fry on medium until crisp and 145°F in the center.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Rest
    text: Rest the cutlets on paper towels so the juices settle.
    activeSeconds: 20
    timerSeconds: 180
    dependsOn: [Second side]
  - label: Stack
    text: Sandwich each cutlet with a handful of slaw, press gently and halve on the plate. Serve with the remaining slaw and lemon wedges.
    activeSeconds: 120
    dependsOn: [Rest]
dishSaverNote: The cutlets are baked in toasted crumbs instead of fried, so the crust is lighter.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Cabbage
    text: Shred the cabbage finely and scrunch it on the board with 1/4 tsp salt. Pile it on dinner plates and squeeze the lemon over.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [green cabbage, 1/4 tsp salt, lemon]
  - label: Pound
    text: Pound the chops to 1/2-inch thick. Season with 3/4 tsp salt, smear with 4 tbsp mayonnaise and wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [boneless pork chops, 3/4 tsp salt, 4 tbsp mayonnaise]
  - label: Toast panko
    text: Rub the panko with 4 tbsp oil on a foil-lined sheet pan and bake until light gold.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [sheet pan]
    uses: [panko, 4 tbsp vegetable oil]
    dependsOn: [Heat oven]
  - label: Bake
    text: Use tongs to press both sides of each chop into the hot crumbs, and heap the loose ones on top so they don't burn. Drizzle with 2 tbsp oil and bake until crisp and 145°F.
    activeSeconds: 150
    timerSeconds: 540
    equipment: [sheet pan]
    uses: [boneless pork chops, 2 tbsp vegetable oil]
  - label: Spread
    text: Spread half the bread with the ketchup and the other half with the mustard and 2 tbsp mayonnaise. Pile some cabbage on the ketchup.
    activeSeconds: 225
    uses: [white bread, ketchup, Dijon mustard, 2 tbsp mayonnaise]
  - label: Rest
    text: Take out the cutlets and let them rest so the juices settle.
    activeSeconds: 10
    timerSeconds: 170
    equipment: [sheet pan]
  - label: Stack
    text: Sprinkle the cutlets with the Worcestershire and close each in a sandwich. Press gently and halve on the plate.
    activeSeconds: 75
    uses: [Worcestershire sauce]
    dependsOn: [Rest]
