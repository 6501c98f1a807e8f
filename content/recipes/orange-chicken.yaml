title: Orange Chicken
description: Crisp-edged nuggets in a sticky glaze of fresh orange juice and zest, fried in a few spoonfuls of oil, with snap peas alongside.
cuisine: Chinese
form: stir-fry
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken breasts
  - 2 oranges
  - 8 oz snap peas
  - 2 cloves garlic
  - 3 tbsp soy sauce
  - 2 tbsp rice vinegar
  - 4 tbsp brown sugar
  - 7 tbsp cornstarch
  - 5 tbsp vegetable oil
  - 1/2 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Mix sauce
    text: Grate the garlic and the zest of the oranges into a saucepan. Squeeze in their juice. Whisk in the vinegar, brown sugar, 2 tbsp soy sauce, 1 tbsp cornstarch and 1/4 cup water.
    activeSeconds: 270
    equipment: [saucepan]
    uses: [garlic, oranges, rice vinegar, brown sugar, 2 tbsp soy sauce, 1 tbsp cornstarch]
  - label: Coat
    text: Cut the chicken into 1-inch pieces. Toss in a bowl with the salt and 1 tbsp soy sauce, then with 6 tbsp cornstarch until dusty. Wash your hands.
    activeSeconds: 300
    equipment: [cutting board, large bowl]
    uses: [boneless skinless chicken breasts, salt, 1 tbsp soy sauce, 6 tbsp cornstarch]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium-high. Add the chicken in one layer and fry until crisp and gold underneath.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken breasts]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Thicken
    text: Stir the sauce on medium-high until it boils and turns clear and thick. Taste it for a balance of sweet and sour, and turn off the heat.
    activeSeconds: 180
    equipment: [saucepan]
  - label: Flip
    text: Turn the chicken and fry until crisp all over and 165°F inside.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Snap peas
    text: Microwave the snap peas with 1 tbsp water in a covered bowl until bright green.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [microwave, medium bowl]
    uses: [snap peas]
  - label: Glaze
    text: Lift the chicken out of its oil into the sauce and fold to coat. Serve at once with the rice and snap peas.
    activeSeconds: 90
    equipment: [saucepan, large skillet]
    dependsOn: [Rice, Snap peas]
dishSaverNote: The glaze boils down around the chicken, so the coating is sticky rather than crisp.
dishSaver:
  - label: Zest
    text: Grate the garlic and the zest of the oranges onto a dinner plate. Halve the fruit and set it there too.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [garlic, oranges]
  - label: Coat
    text: Cut the chicken into 1-inch pieces. On the board, toss it with the salt and 1 tbsp soy sauce, then the cornstarch. Wash your hands.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [boneless skinless chicken breasts, salt, 1 tbsp soy sauce, cornstarch]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium-high. Shake the loose starch off the chicken, add it in one layer and fry until gold underneath.
    activeSeconds: 135
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken breasts]
  - label: Flip
    text: Turn the chicken and fry until crisp all over and 165°F inside.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Sauce
    text: Off the heat, blot up the oil with paper towels. Scrape in the garlic and zest and squeeze in the oranges. Add the vinegar, brown sugar and 2 tbsp soy sauce.
    activeSeconds: 130
    equipment: [large skillet]
    uses: [garlic, oranges, rice vinegar, brown sugar, 2 tbsp soy sauce]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Add the snap peas and toss on high until they are bright green and the sauce clings. Taste for a balance of sweet and sour.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [snap peas]
  - label: Serve
    text: Spoon the chicken and snap peas over the rice.
    activeSeconds: 45
    dependsOn: [Rice]
