title: Pad See Ew
description: Wide rice noodles left to scorch in sweet soy, with chicken, egg and broccolini. A splash of vinegar at the table wakes it all up.
cuisine: Thai
form: noodles
mainProtein: chicken
servings: 4
ingredients:
  - 12 oz wide rice noodles
  - 1 lb boneless skinless chicken breasts
  - 12 oz broccolini
  - 3 eggs
  - 4 cloves garlic
  - 3 tbsp oyster sauce
  - 3 tbsp soy sauce
  - 2 tbsp brown sugar
  - 4 tbsp vegetable oil
  - 1/4 tsp white pepper
  - 2 tbsp rice vinegar
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Sauce
    text: Stir together the oyster sauce, brown sugar and 2 tbsp soy sauce.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [oyster sauce, brown sugar, 2 tbsp soy sauce]
  - label: Slice
    text: Chop the garlic and cut the broccolini into thin diagonal pieces. Then slice the chicken thinly and rub it with 1 tbsp soy sauce. Wash your hands.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [garlic, broccolini, boneless skinless chicken breasts, 1 tbsp soy sauce]
  - label: Noodles
    text: Boil the noodles, stirring to separate them, until pliable but still firm.
    activeSeconds: 25
    timerSeconds: 330
    equipment: [large pot]
    uses: [wide rice noodles]
  - label: Chicken
    text: Heat 2 tbsp oil in a wok on high. Sear the chicken, then toss until it reaches 165°F. Lift it into a bowl.
    activeSeconds: 330
    equipment: [wok, medium bowl]
    batchServings: 6
    uses: [2 tbsp vegetable oil, boneless skinless chicken breasts]
  - label: Drain
    text: Drain the noodles, rinse briefly and shake them very dry.
    activeSeconds: 50
    equipment: [colander, large pot]
  - label: Broccolini
    text: Toss the broccolini and garlic in the wok with 2 tbsp water until crisp-tender. Add them to the chicken.
    activeSeconds: 180
    equipment: [wok, medium bowl]
    uses: [broccolini, garlic]
  - label: Char
    text: Scramble the eggs in 2 tbsp oil in the wok. Toss in the noodles and sauce, then let them sit until they scorch. Flip and scorch again.
    activeSeconds: 270
    equipment: [wok]
    batchServings: 4
    uses: [eggs, 2 tbsp vegetable oil]
  - label: Serve
    text: Toss the chicken and broccolini back in. Dust with the white pepper and sprinkle each plate with vinegar.
    activeSeconds: 90
    equipment: [wok]
    uses: [white pepper, rice vinegar]
dishSaverNote: The noodles cook in the sauce, so they are softer and less charred.
dishSaver:
  - label: Slice
    text: Chop the garlic and cut the broccolini into 2-inch lengths. Then slice the chicken thinly and rub it with 1 tbsp soy sauce. Wash your hands.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [garlic, broccolini, boneless skinless chicken breasts, 1 tbsp soy sauce]
  - label: Chicken
    text: Sear the chicken in 2 tbsp oil in a wok on high until it reaches 165°F. Add the garlic, scramble in the eggs and tip it all into a bowl.
    activeSeconds: 450
    equipment: [wok, medium bowl]
    batchServings: 6
    uses: [2 tbsp vegetable oil, garlic, eggs]
  - label: Boil sauce
    text: Bring 3 cups water, the oyster sauce, brown sugar and 2 tbsp soy sauce to a boil in the wok.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [wok]
    batchServings: 6
    uses: [oyster sauce, brown sugar, 2 tbsp soy sauce]
  - label: Noodles
    text: Add the dry noodles and turn them until they bend. Add the broccolini and simmer, stirring now and then, until the liquid is absorbed.
    activeSeconds: 120
    timerSeconds: 330
    equipment: [wok]
    continuesBatch: true
    uses: [wide rice noodles, broccolini]
  - label: Char
    text: Pour 2 tbsp oil around the edge and let the noodles brown underneath. Toss with the chicken, eggs, white pepper and vinegar.
    activeSeconds: 210
    equipment: [wok]
    continuesBatch: true
    uses: [2 tbsp vegetable oil, white pepper, rice vinegar]
