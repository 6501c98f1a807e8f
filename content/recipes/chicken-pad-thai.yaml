title: Chicken Pad Thai
description: Chewy rice noodles in sweet and sour tamarind with chicken, egg and bean sprouts, finished with lime and crushed peanuts.
cuisine: Thai
form: noodles
mainProtein: chicken
servings: 4
ingredients:
  - 8 oz rice noodles, flat, about 1/4 inch wide
  - 1 lb boneless skinless chicken breasts
  - 3 eggs
  - 8 oz bean sprouts
  - 4 scallions
  - 3 cloves garlic
  - 3 tbsp tamarind paste, the pourable kind
  - 4 tbsp fish sauce
  - 4 tbsp brown sugar
  - 4 tbsp vegetable oil
  - 1/3 cup roasted peanuts
  - 1 lime
substitutions:
  - { replace: roasted peanuts, with: [cashews, sunflower seeds] }
quickest:
  - label: Kettle
    text: Fill the kettle and bring it to a boil.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Cut
    text: Chop the peanuts and quarter the lime, and move both to the plates. Mince the garlic and cut the scallions into 1-inch lengths.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [roasted peanuts, lime, garlic, scallions]
  - label: Sauce
    text: Stir together the tamarind paste, brown sugar, 3 tbsp fish sauce and 1/4 cup water.
    activeSeconds: 75
    equipment: [small bowl]
    uses: [tamarind paste, brown sugar, 3 tbsp fish sauce]
  - label: Soak
    text: Cover the noodles with boiling water in a large bowl and stir. Soak until bendy but still too firm to eat.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [large bowl]
    uses: [rice noodles]
    dependsOn: [Kettle]
  - label: Slice chicken
    text: Slice the chicken thinly and rub it with 1 tbsp fish sauce. Wash your hands.
    activeSeconds: 195
    equipment: [cutting board]
    uses: [boneless skinless chicken breasts, 1 tbsp fish sauce]
  - label: Sear
    text: Heat 2 tbsp oil in a wok on high. Sear the chicken, stirring once or twice, until golden and cooked through (165°F).
    activeSeconds: 75
    timerSeconds: 180
    equipment: [wok]
    batchServings: 4
    uses: [2 tbsp vegetable oil, boneless skinless chicken breasts]
  - label: Drain
    text: Drain the noodles, rinse them cold so that they do not clump, and shake them dry.
    activeSeconds: 50
    equipment: [colander, large bowl]
  - label: Noodles
    text: Push the chicken aside. Add 2 tbsp oil and the garlic and scramble in the eggs. Add the noodles and sauce and toss until the wok is dry and the noodles are tender.
    activeSeconds: 270
    equipment: [wok]
    continuesBatch: true
    uses: [2 tbsp vegetable oil, garlic, eggs]
  - label: Finish
    text: Toss in the sprouts and scallions until steaming hot. Taste for salt, and serve with the peanuts and lime.
    activeSeconds: 135
    equipment: [wok]
    continuesBatch: true
    uses: [bean sprouts, scallions, roasted peanuts, lime]
dishSaverNote: The noodles soften in the sauce instead of soaking, so they are a little stickier.
dishSaver:
  - label: Cut
    text: Chop the peanuts and quarter the lime, and move both to the plates. Mince the garlic and cut the scallions into 1-inch lengths.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [roasted peanuts, lime, garlic, scallions]
  - label: Slice chicken
    text: Slice the chicken thinly and rub it with 1 tbsp fish sauce. Wash your hands.
    activeSeconds: 195
    equipment: [cutting board]
    uses: [boneless skinless chicken breasts, 1 tbsp fish sauce]
  - label: Sear
    text: Sear the chicken in 3 tbsp oil in a wok on high until cooked through (165°F). Add the garlic, scramble in the eggs and tip it all onto a dinner plate.
    activeSeconds: 360
    equipment: [wok]
    batchServings: 4
    uses: [boneless skinless chicken breasts, 3 tbsp vegetable oil, garlic, eggs]
  - label: Boil sauce
    text: Bring 2 cups water, the tamarind paste, brown sugar, 3 tbsp fish sauce and 1 tbsp oil to a boil in the wok.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [wok]
    uses: [tamarind paste, brown sugar, 3 tbsp fish sauce, 1 tbsp vegetable oil]
  - label: Noodles
    text: Add the dry noodles and turn them with tongs on medium-high until tender and sizzling. Add a splash of water if the wok dries while they are firm.
    activeSeconds: 390
    equipment: [wok]
    uses: [rice noodles]
  - label: Finish
    text: Toss in the chicken, eggs, sprouts and scallions until steaming hot. Taste for salt, and serve with the peanuts and lime.
    activeSeconds: 150
    equipment: [wok]
    uses: [bean sprouts, scallions, roasted peanuts, lime]
