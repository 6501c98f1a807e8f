title: Shaking Beef with Watercress
description: Crusty, rosy cubes of steak tossed in garlic butter and tipped over peppery watercress, with a lime, salt and pepper dip.
cuisine: Vietnamese
form: stir-fry
mainProtein: beef
servings: 4
signature:
  technique: Sear, then shake
  whyItWorks: Dry, well-spaced cubes left alone on very hot metal build a crust before their centers overcook. The sweet sauce goes in only for the last few shakes, so it caramelizes on the meat instead of steaming it.
  flavorTags: [Peppery, Caramelized, Limey]
  flavorProfile: { savory: 5, rich: 4, bright: 4, sweet: 2, spicy: 1, herbal: 2 }
ingredients:
  - 1 1/2 lb sirloin steak
  - 5 oz watercress
  - 8 oz tomatoes
  - 1/2 red onion
  - 5 cloves garlic
  - 3 limes
  - 2 tbsp oyster sauce
  - 1 tbsp fish sauce
  - 1 tbsp sugar
  - 2 tbsp vegetable oil
  - 2 tbsp butter
  - 3/4 tsp salt
  - 1 1/2 tsp black pepper
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Salad
    text: Slice the onion into thin rings and the tomatoes into wedges and arrange them on plates over the watercress. Mince the garlic and halve the limes.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [red onion, tomatoes, watercress, garlic, limes]
  - label: Lime dip
    text: Juice the limes and stir in 1/2 tsp salt and 1 tsp pepper. Sprinkle a third of it over the salad.
    activeSeconds: 120
    equipment: [small bowl]
    uses: [limes, 1/2 tsp salt, 1 tsp black pepper]
  - label: Sauce
    text: Stir the garlic with the oyster sauce, fish sauce and sugar.
    activeSeconds: 50
    equipment: [medium bowl]
    uses: [garlic, oyster sauce, fish sauce, sugar]
  - label: Cube beef
    text: Cut the steak into 1-inch cubes, blot them very dry and season with 1/4 tsp salt and 1/2 tsp pepper. Wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [sirloin steak, 1/4 tsp salt, 1/2 tsp black pepper]
  - label: First batch
    text: Heat 1 tbsp oil in a wok until it smokes. Add half the beef and leave it until crusted, then shake to brown the other sides. Tip into a large bowl.
    activeSeconds: 270
    equipment: [wok, large bowl]
    batchServings: 4
    uses: [1 tbsp vegetable oil]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Second batch
    text: Let the wok smoke again, add 1 tbsp oil and sear the rest of the beef the same way.
    activeSeconds: 210
    equipment: [wok]
    continuesBatch: true
    uses: [1 tbsp vegetable oil]
  - label: Shake
    text: Return all the beef with the sauce and butter. Shake until lacquered and springy, 130°F for medium-rare or 145°F for medium.
    activeSeconds: 75
    equipment: [wok]
    uses: [butter]
  - label: Serve
    text: Tip the beef and its juices over the salad. Serve with the rice and the lime dip.
    activeSeconds: 60
    dependsOn: [Rice]
dishSaverNote: The steak is seared whole and then cubed, so it has less crust, and the onion is cooked.
dishSaver:
  - label: Cut
    text: Cut the onion, tomatoes and limes into wedges and mince the garlic. Spread the watercress and tomatoes on dinner plates.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [red onion, tomatoes, limes, garlic, watercress]
  - label: Sear whole
    text: Heat the oil in a large skillet until it smokes. Blot the whole steak dry, add 1/4 tsp salt and lay it in. Wash your hands. Sear until darkly crusted.
    activeSeconds: 150
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil, sirloin steak, 1/4 tsp salt]
  - label: Second side
    text: Flip the steak and scatter the onion around it. Sear until crusted but still rare, about 120°F.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
    uses: [red onion]
  - label: Rest
    text: Turn off the heat and rest the steak on the board, away from the limes.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [cutting board]
    dependsOn: [Second side]
  - label: Rice
    text: Microwave the vented rice pouches. Divide 1/2 tsp salt and 1 tsp pepper among the plate rims and squeeze lime on each pile and over the salad.
    activeSeconds: 120
    timerSeconds: 90
    equipment: [microwave]
    uses: [cooked rice, 1/2 tsp salt, 1 tsp black pepper, limes]
  - label: Cube
    text: Cut the steak into 1-inch cubes while the skillet reheats on high.
    activeSeconds: 90
    equipment: [cutting board, large skillet]
  - label: Shake
    text: Foam the butter with the garlic. Add the beef, oyster sauce, fish sauce, sugar and 1/2 tsp pepper. Shake to 130°F for medium-rare or 145°F for medium.
    activeSeconds: 135
    equipment: [large skillet]
    uses: [butter, garlic, oyster sauce, fish sauce, sugar, 1/2 tsp black pepper]
  - label: Serve
    text: Tip the beef and onion over the salad and serve with the rice.
    activeSeconds: 60
    dependsOn: [Rice]
