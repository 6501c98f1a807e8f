title: Beef and Broccoli
description: Tender slices of steak and crisp broccoli in a glossy garlic and oyster sauce gravy that soaks into the rice.
cuisine: Chinese
form: stir-fry
mainProtein: beef
servings: 4
ingredients:
  - 1 lb flank steak
  - 1 lb broccoli florets
  - 3 cloves garlic
  - 2 tsp ginger
  - 4 tbsp oyster sauce
  - 2 tbsp soy sauce
  - 1 tbsp brown sugar
  - 2 tbsp cornstarch
  - 1 tsp toasted sesame oil
  - 3 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: toasted sesame oil, with: [nothing] }
quickest:
  - label: Sauce
    text: Grate the garlic and ginger into a small bowl. Stir in the oyster sauce, brown sugar, sesame oil, 1 tbsp soy sauce, 1 tbsp cornstarch and 3/4 cup water.
    activeSeconds: 180
    equipment: [small bowl]
    uses:
      [
        garlic,
        ginger,
        oyster sauce,
        brown sugar,
        toasted sesame oil,
        1 tbsp soy sauce,
        1 tbsp cornstarch,
      ]
  - label: Slice
    text: Slice the steak thinly across the grain. On the board, rub it with 1 tbsp soy sauce, 1 tbsp cornstarch and 1 tbsp vegetable oil. Wash your hands.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [flank steak, 1 tbsp soy sauce, 1 tbsp cornstarch, 1 tbsp vegetable oil]
  - label: Broccoli
    text: Microwave the broccoli with 2 tbsp water in a covered bowl until bright green but still crisp.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [microwave, large bowl]
    uses: [broccoli florets]
  - label: Sear
    text: Heat 2 tbsp vegetable oil in a wok on high until it shimmers. Spread in the steak and sear without stirring until browned, then toss until barely pink.
    activeSeconds: 270
    equipment: [wok]
    batchServings: 4
    uses: [2 tbsp vegetable oil, flank steak]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Toss
    text: Stir the sauce, pour it in and boil until thick and clear. Lift in the broccoli and toss to coat. Taste, and add a splash of water if it is too salty.
    activeSeconds: 150
    equipment: [wok, large bowl]
    dependsOn: [Broccoli]
  - label: Serve
    text: Spoon the beef, broccoli and gravy over the rice.
    activeSeconds: 45
    dependsOn: [Rice]
dishSaver:
  - label: Slice
    text: Mince the garlic and ginger and push them aside. Slice the steak thinly across the grain and rub it with the soy sauce and cornstarch. Wash your hands.
    activeSeconds: 420
    equipment: [cutting board]
    uses: [garlic, ginger, flank steak, soy sauce, cornstarch]
  - label: Sear
    text: Heat the vegetable oil in a wok on high until it shimmers. Spread in the steak and sear until browned but pink inside. Lift it onto a dinner plate.
    activeSeconds: 270
    equipment: [wok]
    batchServings: 4
    uses: [vegetable oil, flank steak]
  - label: Broccoli
    text: Sizzle the garlic and ginger in the wok. Add the broccoli, oyster sauce, sesame oil, brown sugar and 1 cup water. Cover and boil until bright green and crisp-tender.
    activeSeconds: 90
    timerSeconds: 240
    equipment: [wok]
    uses: [garlic, ginger, broccoli florets, oyster sauce, toasted sesame oil, brown sugar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Toss
    text: Return the steak with its juices and toss until it is cooked through and its coating thickens the sauce. Taste, and add a splash of water if it is too salty.
    activeSeconds: 120
    equipment: [wok]
  - label: Serve
    text: Spoon the beef, broccoli and gravy over the rice.
    activeSeconds: 45
    dependsOn: [Rice]
