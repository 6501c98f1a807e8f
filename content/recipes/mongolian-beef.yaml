title: Mongolian Beef
description: Thin steak fried until its edges crisp, then lacquered in brown sugar and soy with a whole bunch of scallions and green beans.
cuisine: Chinese
form: stir-fry
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb flank steak
  - 12 oz green beans, bought trimmed
  - 7 scallions
  - 4 cloves garlic
  - 5 tbsp soy sauce
  - 4 tbsp brown sugar
  - 3 tbsp cornstarch
  - 4 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Sauce
    text: Grate the garlic into a small bowl. Stir in the soy sauce, brown sugar and 1/2 cup water.
    activeSeconds: 120
    equipment: [small bowl]
    uses: [garlic, soy sauce, brown sugar]
  - label: Slice
    text: Cut the scallions into 2-inch lengths and push them aside. Slice the steak thinly across the grain and toss it with the cornstarch. Wash your hands.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [scallions, flank steak, cornstarch]
  - label: Green beans
    text: Microwave the green beans with 2 tbsp water in a covered bowl until crisp-tender.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [microwave, large bowl]
    uses: [green beans]
  - label: Sear
    text: Heat the oil in a wok on high until it shimmers. Lay in the steak and sear until crusty, then turn it and cook until browned at the edges. Spoon off the oil.
    activeSeconds: 330
    equipment: [wok]
    batchServings: 4
    uses: [vegetable oil, flank steak]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Pour in the sauce and boil until it clings. Lift in the green beans, add the scallions and toss until they wilt. Taste, and add a splash of water if too salty.
    activeSeconds: 165
    equipment: [wok, large bowl]
    uses: [scallions]
    dependsOn: [Green beans]
  - label: Serve
    text: Pile the beef and beans over the rice.
    activeSeconds: 45
    dependsOn: [Rice]
dishSaverNote: The green beans blister in the wok instead of steaming.
dishSaver:
  - label: Green beans
    text: Put the green beans in a wok with 1 tbsp oil and 1/3 cup water. Cover and cook on medium-high until the water is gone and they start to blister.
    activeSeconds: 45
    timerSeconds: 420
    equipment: [wok]
    uses: [green beans, 1 tbsp vegetable oil]
  - label: Slice
    text: Cut the scallions into 2-inch lengths and mince the garlic. Then slice the steak thinly across the grain and toss it with the cornstarch. Wash your hands.
    activeSeconds: 420
    equipment: [cutting board]
    uses: [scallions, garlic, flank steak, cornstarch]
  - label: Sear
    text: Tip the beans onto a dinner plate. Heat 3 tbsp oil on high and sear the steak, turning once, until browned and crusty. Spoon off the oil.
    activeSeconds: 330
    equipment: [wok]
    batchServings: 4
    uses: [3 tbsp vegetable oil, flank steak]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Sizzle the garlic with the beef. Add the soy sauce, brown sugar and 1/2 cup water and boil until it clings. Toss in the beans and scallions until hot.
    activeSeconds: 225
    equipment: [wok]
    uses: [garlic, soy sauce, brown sugar, scallions]
  - label: Serve
    text: Taste, add a splash of water if it is too salty, and pile over the rice.
    activeSeconds: 60
    dependsOn: [Rice]
