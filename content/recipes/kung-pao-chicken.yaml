title: Kung Pao Chicken
description: Juicy chicken, crunchy celery and peanuts in a sweet-and-sour glaze, smoky from chiles scorched in the oil.
cuisine: Chinese
form: stir-fry
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 3 stalks celery
  - 1 red bell pepper
  - 4 cloves garlic
  - 8 dried red chiles
  - 1 tsp Sichuan peppercorns
  - 1/2 cup roasted peanuts
  - 4 tbsp soy sauce
  - 3 tbsp rice vinegar
  - 2 tbsp brown sugar
  - 4 tsp cornstarch
  - 3 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Vegetables
    text: Dice the celery and bell pepper and slice the garlic. Lightly crush the peppercorns.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [celery, red bell pepper, garlic, Sichuan peppercorns]
  - label: Cube chicken
    text: Cut the chicken into 3/4-inch cubes and toss with 1 tbsp soy sauce and 3 tsp cornstarch. Wash your hands.
    activeSeconds: 330
    equipment: [cutting board, medium bowl]
    uses: [boneless skinless chicken thighs, 1 tbsp soy sauce, 3 tsp cornstarch]
  - label: Sear
    text: Turn on the fan and heat the oil in a wok on high. Spread in the chicken and leave it to brown.
    activeSeconds: 120
    timerSeconds: 180
    equipment: [wok]
    batchServings: 4
    uses: [vegetable oil]
  - label: Sauce
    text: Stir together the vinegar, brown sugar, 3 tbsp soy sauce, 1 tsp cornstarch and 3 tbsp water.
    activeSeconds: 90
    equipment: [small bowl]
    uses: [rice vinegar, brown sugar, 3 tbsp soy sauce, 1 tsp cornstarch]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Stir-fry
    text: Push the chicken aside and scorch the chiles and peppercorns in the oil. Add the celery, bell pepper and garlic. Toss until crisp-tender and the chicken reaches 165°F.
    activeSeconds: 300
    equipment: [wok]
    uses: [dried red chiles, Sichuan peppercorns, celery, red bell pepper, garlic]
  - label: Glaze
    text: Pour in the sauce and toss until it clings. Add the peanuts and serve with the rice. The chiles are for flavor, so eat around them.
    activeSeconds: 135
    equipment: [wok]
    uses: [roasted peanuts]
    dependsOn: [Rice]
dishSaver:
  - label: Vegetables
    text: Dice the celery and bell pepper and slice the garlic. Lightly crush the peppercorns. Push it all to one end of the board.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [celery, red bell pepper, garlic, Sichuan peppercorns]
  - label: Cube chicken
    text: At the other end, cut the chicken into 3/4-inch cubes. Rub with 1 tbsp soy sauce and the cornstarch. Wash your hands.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [boneless skinless chicken thighs, 1 tbsp soy sauce, cornstarch]
  - label: Sear
    text: Turn on the fan and heat the oil in a wok on high. Spread in the chicken and leave it to brown.
    activeSeconds: 120
    timerSeconds: 180
    equipment: [wok]
    batchServings: 4
    uses: [vegetable oil]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Stir-fry
    text: Push the chicken aside and scorch the chiles and peppercorns in the oil. Add the celery, bell pepper and garlic. Toss until crisp-tender and the chicken reaches 165°F.
    activeSeconds: 300
    equipment: [wok]
    uses: [dried red chiles, Sichuan peppercorns, celery, red bell pepper, garlic]
  - label: Glaze
    text: On medium, add the vinegar, brown sugar, 3 tbsp soy sauce and 3 tbsp water. Toss until the sauce clings.
    activeSeconds: 150
    equipment: [wok]
    uses: [rice vinegar, brown sugar, 3 tbsp soy sauce]
  - label: Serve
    text: Add the peanuts and serve with the rice. The chiles are for flavor, so eat around them.
    activeSeconds: 45
    equipment: [wok]
    uses: [roasted peanuts]
    dependsOn: [Rice]
