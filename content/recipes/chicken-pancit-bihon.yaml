title: Chicken Pancit Bihon
description: The Filipino birthday noodle. Fine rice noodles drink up a garlicky soy broth, with chicken, crisp vegetables and lemon.
cuisine: Filipino
form: noodles
mainProtein: chicken
servings: 4
ingredients:
  - 8 oz rice vermicelli
  - 1 lb boneless skinless chicken thighs
  - 7 oz coleslaw mix
  - 4 oz snow peas
  - 1 yellow onion
  - 4 cloves garlic
  - 2 cups chicken broth, low-sodium
  - 3 tbsp soy sauce
  - 1 tbsp fish sauce
  - 3 tbsp vegetable oil
  - 1/2 tsp black pepper
  - 1 lemon
quickest:
  - label: Cut
    text: Cut the lemon into wedges and move them to the plates. Slice the onion and mince the garlic. Then cut the chicken into thin strips. Wash your hands.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [lemon, yellow onion, garlic, boneless skinless chicken thighs]
  - label: Chicken
    text: Heat 2 tbsp oil in a wok on high. Cook the chicken, onion and garlic, stirring now and then, until golden and cooked through (165°F).
    activeSeconds: 75
    timerSeconds: 300
    equipment: [wok]
    uses: [2 tbsp vegetable oil, boneless skinless chicken thighs, yellow onion, garlic]
  - label: Soak
    text: Cover the vermicelli with warm tap water in a large bowl until it bends.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large bowl]
    uses: [rice vermicelli]
  - label: Broth
    text: Add the broth, soy sauce and pepper to the wok and bring to a boil.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [wok]
    uses: [chicken broth, soy sauce, black pepper]
  - label: Vegetables
    text: Toss the coleslaw mix and snow peas with the fish sauce and 1 tbsp oil in a large skillet on high until bright and barely wilted. Turn off the heat.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [coleslaw mix, snow peas, fish sauce, 1 tbsp vegetable oil]
  - label: Noodles
    text: Lift the vermicelli into the wok and toss until it is tender and has absorbed the broth.
    activeSeconds: 165
    equipment: [wok, large bowl]
  - label: Serve
    text: Toss in the vegetables, taste for salt and serve with the lemon to squeeze over.
    activeSeconds: 60
    equipment: [wok, large skillet]
    uses: [lemon]
dishSaver:
  - label: Cut
    text: Cut the lemon into wedges and move them to the plates. Slice the onion and mince the garlic. Then cut the chicken into thin strips. Wash your hands.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [lemon, yellow onion, garlic, boneless skinless chicken thighs]
  - label: Chicken
    text: Heat the oil in a wok on high. Cook the chicken, onion and garlic, stirring now and then, until golden and cooked through (165°F).
    activeSeconds: 75
    timerSeconds: 300
    equipment: [wok]
    uses: [vegetable oil, boneless skinless chicken thighs, yellow onion, garlic]
  - label: Broth
    text: Add the broth, soy sauce, fish sauce, pepper and 3/4 cup water and bring to a boil.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [wok]
    uses: [chicken broth, soy sauce, fish sauce, black pepper]
  - label: Noodles
    text: Press in the dry vermicelli. Turn it with tongs until it loosens and only a little broth is left.
    activeSeconds: 210
    equipment: [wok]
    uses: [rice vermicelli]
  - label: Vegetables
    text: Add the coleslaw mix and snow peas. Toss until they are crisp-tender and the wok is dry.
    activeSeconds: 180
    equipment: [wok]
    uses: [coleslaw mix, snow peas]
  - label: Serve
    text: Taste for salt and serve with the lemon to squeeze over.
    activeSeconds: 45
    equipment: [wok]
    uses: [lemon]
