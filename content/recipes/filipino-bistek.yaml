title: Bistek with Sweet Onion Rings
description: Thin steak in a dark, tangy gravy of soy and lemon, under thick rings of barely softened onion, with green beans and rice.
cuisine: Filipino
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb sirloin steak
  - 2 yellow onions
  - 2 lemons
  - 4 cloves garlic
  - 5 tbsp soy sauce
  - 2 tsp sugar
  - 12 oz green beans, bought trimmed
  - 1/2 tsp black pepper
  - 3 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Cut
    text: Slice the onions into thick rings and mince the garlic. Squeeze the lemons into a large bowl and add the garlic, soy sauce, sugar and pepper.
    activeSeconds: 300
    equipment: [cutting board, large bowl]
    uses: [yellow onions, garlic, lemons, soy sauce, sugar, black pepper]
  - label: Onions
    text: Cook the onions in 1 tbsp oil in a wok on medium-low, turning now and then, until glossy and sweet but still in rings. Turn off the heat.
    activeSeconds: 40
    timerSeconds: 600
    equipment: [wok]
    uses: [yellow onions, 1 tbsp vegetable oil]
  - label: Marinate
    text: Slice the steak 1/4 inch thick across the grain and turn it in the bowl. Wash your hands.
    activeSeconds: 225
    timerSeconds: 120
    equipment: [cutting board, large bowl]
    uses: [sirloin steak]
  - label: Green beans
    text: Microwave the green beans with 2 tbsp water in a covered bowl until crisp-tender. Leave them covered.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [microwave, medium bowl]
    uses: [green beans]
  - label: Sear
    text: Heat 2 tbsp oil in a large skillet on high. Lift the steak from the marinade with tongs, letting it drip, and sear until browned on both sides.
    activeSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil, sirloin steak]
    dependsOn: [Marinate]
  - label: Gravy
    text: Lift the steak onto the onions, since boiling would toughen it. Pour the marinade and 1/2 cup water into the skillet. Let it boil hard until reduced by a third.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large skillet, wok]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the gravy, adding water if it is too sharp. Turn the steak and onions in it and serve with the rice and green beans.
    activeSeconds: 75
    equipment: [large skillet, wok]
    dependsOn: [Rice]
dishSaverNote: The green beans simmer in the gravy and take on its color.
dishSaver:
  - label: Cut
    text: Halve the lemons and set them aside. Slice the onions into thick rings and mince the garlic.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [lemons, yellow onions, garlic]
  - label: Slice steak
    text: Slice the steak 1/4 inch thick across the grain and rub it with the pepper and 1 tbsp soy sauce. Wash your hands.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [sirloin steak, black pepper, 1 tbsp soy sauce]
  - label: Sear
    text: Heat 2 tbsp oil in a large skillet on high. Sear the steak until browned on both sides, then lift it onto a dinner plate.
    activeSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil, sirloin steak]
  - label: Green beans
    text: On medium, sizzle the garlic in 1 tbsp oil. Add the green beans, sugar, 4 tbsp soy sauce and 3/4 cup water. Top with the onions, cover and simmer until crisp-tender.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large skillet]
    uses: [garlic, 1 tbsp vegetable oil, green beans, sugar, 4 tbsp soy sauce, yellow onions]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Gravy
    text: Return the steak with its juices and turn it in the gravy until hot. Squeeze in the lemons, tasting as you go, and serve with the rice.
    activeSeconds: 165
    equipment: [large skillet]
    uses: [lemons]
    dependsOn: [Rice]
