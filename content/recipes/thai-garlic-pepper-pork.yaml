title: Thai Garlic Pepper Pork
description: Thin pork seared with oyster sauce and a little pepper, under a drift of crisp golden garlic, with cucumber to cool it.
cuisine: Thai
form: stir-fry
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 lb boneless pork chops
  - 10 cloves garlic
  - 2 tbsp oyster sauce
  - 1 tbsp fish sauce
  - 2 tsp sugar
  - 3/4 tsp black pepper
  - 4 tbsp vegetable oil
  - 1 English cucumber
  - 2 tomatoes
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Chop
    text: Slice the cucumber and tomatoes and move them to the plates. Chop the garlic evenly.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [English cucumber, tomatoes, garlic]
  - label: Garlic
    text: Put the garlic and 3 tbsp oil in a cold saucepan on medium-low. Let it fizz, stirring once or twice, until straw colored.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [saucepan]
    uses: [garlic, 3 tbsp vegetable oil]
  - label: Season pork
    text: Slice the pork thinly across the grain. Toss it in a bowl with the oyster sauce, fish sauce, sugar and pepper. Wash your hands.
    activeSeconds: 270
    equipment: [cutting board, medium bowl]
    uses: [boneless pork chops, oyster sauce, fish sauce, sugar, black pepper]
  - label: Drain garlic
    text: Spoon the garlic onto a paper towel, where it will darken and crisp. Keep its oil.
    activeSeconds: 45
    equipment: [saucepan]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Sear
    text: Heat 1 tbsp oil in a wok on high. Spread in the pork and sear until browned, then toss until glazed and cooked through (145°F).
    activeSeconds: 330
    equipment: [wok]
    batchServings: 4
    uses: [1 tbsp vegetable oil, boneless pork chops]
  - label: Serve
    text: Taste for salt. Add the rice and pork to the plates, drizzle with a little of the garlicky oil and heap the crisp garlic on top.
    activeSeconds: 60
    dependsOn: [Rice]
dishSaver:
  - label: Chop
    text: Slice the cucumber and tomatoes and move them to the plates. Chop the garlic evenly.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [English cucumber, tomatoes, garlic]
  - label: Garlic
    text: Put the garlic and oil in a cold wok on medium-low. Let it fizz, stirring once or twice, until straw colored.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [wok]
    uses: [garlic, vegetable oil]
  - label: Season pork
    text: Slice the pork thinly across the grain and rub it on the board with the fish sauce and pepper. Wash your hands.
    activeSeconds: 255
    equipment: [cutting board]
    uses: [boneless pork chops, fish sauce, black pepper]
  - label: Sear
    text: Spoon the garlic onto a paper towel, leaving the oil. Turn the heat to high and sear the pork until browned underneath.
    activeSeconds: 105
    timerSeconds: 180
    equipment: [wok]
    batchServings: 4
    uses: [boneless pork chops]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Add the oyster sauce, sugar and 2 tbsp water. Toss until the pork is glazed and cooked through (145°F).
    activeSeconds: 150
    equipment: [wok]
    continuesBatch: true
    uses: [oyster sauce, sugar]
  - label: Serve
    text: Taste for salt. Add the rice and pork to the plates and heap the crisp garlic on top.
    activeSeconds: 60
    dependsOn: [Rice]
