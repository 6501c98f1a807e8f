title: Chicken Fried Rice
description: Toasty, separate grains with browned chicken, soft curds of egg, peas and carrots. Quicker than the delivery driver.
cuisine: Chinese
form: stir-fry
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb boneless skinless chicken breasts
  - 4 cups cooked rice, from microwave pouches
  - 3 eggs
  - 2 cups frozen peas and carrots
  - 4 scallions
  - 3 cloves garlic
  - 3 tbsp soy sauce
  - 2 tsp toasted sesame oil
  - 3 tbsp vegetable oil
  - 1/2 tsp salt
substitutions:
  - { replace: toasted sesame oil, with: [nothing] }
quickest:
  - label: Cut
    text: Slice the scallions, mince the garlic and move both off the board. Cut the chicken into 1/2-inch pieces and season it with the salt. Wash your hands.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [scallions, garlic, boneless skinless chicken breasts, salt]
  - label: Chicken
    text: Heat 1 tbsp vegetable oil in a large skillet on medium-high. Sear the chicken, stirring once or twice, until golden and cooked through (165°F). Turn off the heat.
    activeSeconds: 75
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [1 tbsp vegetable oil, boneless skinless chicken breasts]
  - label: Eggs
    text: Heat 2 tbsp vegetable oil in a wok on high. Sizzle the garlic, crack in the eggs and scramble until barely set.
    activeSeconds: 135
    equipment: [wok]
    uses: [2 tbsp vegetable oil, garlic, eggs]
  - label: Fry rice
    text: Add the peas and carrots and crumble in the unheated rice. Toss, pressing out the lumps, until the vegetables are hot and the grains start to jump.
    activeSeconds: 300
    equipment: [wok]
    batchServings: 6
    uses: [frozen peas and carrots, cooked rice]
  - label: Season
    text: Add the chicken, scallions, sesame oil and soy sauce and toss until evenly brown. Taste for salt and serve.
    activeSeconds: 120
    equipment: [wok, large skillet]
    uses: [scallions, soy sauce, toasted sesame oil]
    dependsOn: [Chicken]
dishSaver:
  - label: Cut
    text: Slice the scallions, mince the garlic and move both off the board. Cut the chicken into 1/2-inch pieces and season it with the salt. Wash your hands.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [scallions, garlic, boneless skinless chicken breasts, salt]
  - label: Sear
    text: Heat 2 tbsp vegetable oil in a wok on high. Sear the chicken, stirring once or twice, until golden and cooked through (165°F).
    activeSeconds: 75
    timerSeconds: 270
    equipment: [wok]
    batchServings: 6
    uses: [2 tbsp vegetable oil, boneless skinless chicken breasts]
  - label: Eggs
    text: Push the chicken up the side. Add 1 tbsp vegetable oil and the garlic, crack in the eggs and scramble until barely set.
    activeSeconds: 110
    equipment: [wok]
    uses: [1 tbsp vegetable oil, garlic, eggs]
  - label: Fry rice
    text: Add the peas and carrots and crumble in the unheated rice. Toss everything, pressing out the lumps, until the vegetables are hot and the grains start to jump.
    activeSeconds: 330
    equipment: [wok]
    batchServings: 6
    uses: [frozen peas and carrots, cooked rice]
  - label: Season
    text: Add the scallions, sesame oil and soy sauce. Toss until evenly brown. Taste for salt and serve.
    activeSeconds: 105
    equipment: [wok]
    uses: [scallions, soy sauce, toasted sesame oil]
