title: Sweet and Sour Pork
description: Crusty cubes of pork with pineapple and peppers in the bright red, tangy sauce that children ask for by color.
cuisine: Chinese
form: stir-fry
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 lb boneless pork chops
  - 1 red bell pepper
  - 1 green bell pepper
  - 1 (8 oz) can pineapple chunks, in juice
  - 5 tbsp ketchup
  - 3 tbsp rice vinegar
  - 3 tbsp brown sugar
  - 2 tbsp soy sauce
  - 5 tbsp cornstarch
  - 5 tbsp vegetable oil
  - 1/2 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Cut
    text: Cut the red and green bell peppers into 1-inch squares, then the pork into 3/4-inch cubes.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [red bell pepper, green bell pepper, boneless pork chops]
  - label: Coat
    text: Toss the pork in a bowl with the salt and 1 tbsp soy sauce, then with the cornstarch, squeezing it on. Wash your hands.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [boneless pork chops, salt, 1 tbsp soy sauce, cornstarch]
  - label: Fry
    text: Heat 4 tbsp oil in a large nonstick skillet on medium-high. Add the pork in one layer and fry until crusty and gold underneath.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [4 tbsp vegetable oil, boneless pork chops]
  - label: Peppers
    text: Toss the red and green bell peppers in 1 tbsp oil in a wok on high until blistered but crisp. Turn the heat to low.
    activeSeconds: 200
    equipment: [wok]
    uses: [1 tbsp vegetable oil, red bell pepper, green bell pepper]
  - label: Flip
    text: Turn the pork and fry until crisp all over and 145°F inside.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Sauce
    text: Add the pineapple with its juice to the wok, with the ketchup, vinegar, brown sugar and 1 tbsp soy sauce. Boil on high until syrupy.
    activeSeconds: 90
    timerSeconds: 150
    equipment: [wok]
    uses: [pineapple chunks, ketchup, rice vinegar, brown sugar, 1 tbsp soy sauce]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Toss
    text: Taste the sauce, which should be as sharp as it is sweet. Lift in the pork and toss just until coated.
    activeSeconds: 75
    equipment: [wok, large skillet]
  - label: Serve
    text: Serve with the rice while the crust is still crisp.
    activeSeconds: 45
    dependsOn: [Rice]
dishSaverNote: The sauce thickens around the pork, so its crust is softer.
dishSaver:
  - label: Cut
    text: Cut the red and green bell peppers into 1-inch squares and push them aside. Cut the pork into 3/4-inch cubes.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [red bell pepper, green bell pepper, boneless pork chops]
  - label: Coat
    text: On the board, rub the pork with the salt and 1 tbsp soy sauce, then toss it with the cornstarch. Wash your hands.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [boneless pork chops, salt, 1 tbsp soy sauce, cornstarch]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium-high. Add the pork in one layer and fry until crusty and gold underneath.
    activeSeconds: 120
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless pork chops]
  - label: Flip
    text: Turn the pork, scatter in the red and green bell peppers and fry until they blister and the pork is 145°F inside.
    activeSeconds: 75
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
    uses: [red bell pepper, green bell pepper]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Sauce
    text: Spoon off the oil. Add the pineapple with its juice, the ketchup, vinegar, brown sugar and 1 tbsp soy sauce. Toss on high until the sauce clings.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [pineapple chunks, ketchup, rice vinegar, brown sugar, 1 tbsp soy sauce]
  - label: Serve
    text: Taste the sauce, which should be as sharp as it is sweet, and serve with the rice.
    activeSeconds: 60
    dependsOn: [Rice]
