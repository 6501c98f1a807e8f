title: Cashew Chicken
description: Silky bites of chicken breast, toasted cashews and snow peas in a gentle, slightly sweet hoisin sauce.
cuisine: Chinese
form: stir-fry
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb boneless skinless chicken breasts
  - 3/4 cup cashews, unsalted
  - 8 oz snow peas
  - 3 cloves garlic
  - 4 tbsp hoisin sauce
  - 2 tbsp soy sauce
  - 1 tbsp rice vinegar
  - 1 tbsp cornstarch
  - 2 tbsp vegetable oil
  - 1/4 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Sauce
    text: Grate the garlic into a small bowl. Stir in the hoisin sauce, soy sauce, vinegar and 1/3 cup water.
    activeSeconds: 120
    equipment: [small bowl]
    uses: [garlic, hoisin sauce, soy sauce, rice vinegar]
  - label: Cashews
    text: Toast the cashews in a dry skillet on medium-low, shaking it once or twice, until freckled with gold. Take it off the heat.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [large skillet]
    uses: [cashews]
  - label: Cube chicken
    text: Cut the chicken into 3/4-inch cubes and toss on the board with the cornstarch and salt. Wash your hands.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [boneless skinless chicken breasts, cornstarch, salt]
  - label: Sear
    text: Heat the oil in a wok on high. Spread in the chicken and sear without stirring until gold underneath.
    activeSeconds: 90
    timerSeconds: 150
    equipment: [wok]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken breasts]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Snow peas
    text: Add the snow peas and toss until they are bright green and the chicken is cooked through (165°F).
    activeSeconds: 180
    equipment: [wok]
    continuesBatch: true
    uses: [snow peas]
  - label: Glaze
    text: Pour in the sauce and toss until it boils and clings. Fold in the cashews, taste for salt and serve over the rice.
    activeSeconds: 135
    equipment: [wok]
    uses: [cashews]
    dependsOn: [Rice, Cashews]
dishSaver:
  - label: Cut
    text: Mince the garlic and push it aside. Cut the chicken into 3/4-inch cubes and toss on the board with the cornstarch and salt. Wash your hands.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [garlic, boneless skinless chicken breasts, cornstarch, salt]
  - label: Cashews
    text: Stir the cashews in a dry wok on medium until freckled with gold. Tip them onto a paper towel.
    activeSeconds: 210
    equipment: [wok]
    uses: [cashews]
  - label: Sear
    text: Heat the oil in the wok on high. Spread in the chicken and sear without stirring until gold underneath.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [wok]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken breasts]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Snow peas
    text: Add the snow peas and garlic and toss until the pods are bright green and the chicken is cooked through (165°F).
    activeSeconds: 180
    equipment: [wok]
    continuesBatch: true
    uses: [snow peas, garlic]
  - label: Glaze
    text: Add the hoisin sauce, soy sauce, vinegar and 1/3 cup water and toss until it clings. Fold in the cashews, taste for salt and serve over the rice.
    activeSeconds: 180
    equipment: [wok]
    uses: [hoisin sauce, soy sauce, rice vinegar, cashews]
    dependsOn: [Rice]
