title: Philly Cheesesteaks
description: Shaved beef, browned onions and sweet peppers, bound with melted provolone and packed into warm rolls.
cuisine: American
form: sandwich
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb shaved beef
  - 1 yellow onion
  - 2 green bell peppers
  - 6 oz provolone, bought sliced
  - 4 hoagie rolls
  - 2 tbsp mayonnaise
  - 2 tsp Worcestershire sauce
  - 4 pickles
  - 2 tbsp vegetable oil
  - 1 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Slice
    text: Slice the onion and bell peppers thinly. Split the rolls, leaving a hinge.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [yellow onion, green bell peppers, hoagie rolls]
  - label: Vegetables
    text: Cook the onion and bell peppers with 1 tbsp oil and 1/4 tsp salt in a large skillet on medium-high, stirring now and then, until soft and browned.
    activeSeconds: 50
    timerSeconds: 480
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, yellow onion, green bell peppers, 1/4 tsp salt]
  - label: Toast
    text: Spread the mayonnaise inside the rolls. Press them open in a second skillet on medium until golden, then set them on the plates.
    activeSeconds: 180
    equipment: [second skillet]
    uses: [mayonnaise, hoagie rolls]
  - label: Sear
    text: Heat 1 tbsp oil in that pan on high. Sear the beef with 3/4 tsp salt and the black pepper, then pull it apart with two spatulas until no longer red.
    activeSeconds: 300
    equipment: [second skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, shaved beef, 3/4 tsp salt, black pepper]
  - label: Melt
    text: Toss the beef and Worcestershire with the vegetables and taste for salt. Lay the provolone on top, cover and melt it off the heat.
    activeSeconds: 60
    timerSeconds: 75
    equipment: [large skillet, second skillet]
    uses: [Worcestershire sauce, provolone]
  - label: Fill
    text: Scoop the filling into the rolls and serve with the pickles.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [pickles]
dishSaverNote: The rolls steam soft on top of the beef instead of being toasted.
dishSaver:
  - label: Slice
    text: Slice the onion and bell peppers thinly. Split the rolls, leaving a hinge.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [yellow onion, green bell peppers, hoagie rolls]
  - label: Vegetables
    text: Cook the onion and bell peppers with 1 tbsp oil and 1/4 tsp salt in a large skillet on medium-high, stirring now and then, until soft and browned.
    activeSeconds: 50
    timerSeconds: 480
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, yellow onion, green bell peppers, 1/4 tsp salt]
  - label: Rolls
    text: Spread the mayonnaise inside the rolls.
    activeSeconds: 80
    uses: [mayonnaise, hoagie rolls]
  - label: Sear
    text: Tip the vegetables onto a dinner plate. On high, sear the beef in 1 tbsp oil with 3/4 tsp salt and the black pepper, pulling it apart until no longer red.
    activeSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, shaved beef, 3/4 tsp salt, black pepper]
  - label: Melt
    text: Stir in the vegetables and Worcestershire and taste for salt. On low, lay the provolone on top, then the open rolls face down, until the cheese melts.
    activeSeconds: 70
    timerSeconds: 90
    equipment: [large skillet]
    uses: [Worcestershire sauce, provolone]
  - label: Fill
    text: Slide a spatula under each roll and turn it over with its filling. Serve with the pickles.
    activeSeconds: 100
    equipment: [large skillet]
    uses: [pickles]
