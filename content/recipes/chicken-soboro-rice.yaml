title: Three-Color Chicken Soboro Rice
description: Stripes of sweet ginger chicken, fluffy egg and green peas over rice. A Japanese lunchbox favorite that needs only a spoon.
cuisine: Japanese
form: bowl
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb ground chicken
  - 4 eggs
  - 2 cups frozen peas
  - 1 tbsp ginger
  - 3 tbsp soy sauce
  - 3 tbsp mirin
  - 5 tsp sugar
  - 4 cups cooked rice, from microwave pouches
  - 2 tsp vegetable oil
  - 1/4 tsp salt
quickest:
  - label: Mix chicken
    text: Grate the ginger into a cold large skillet. Add the chicken, soy sauce, mirin and 1 tbsp sugar and stir to a loose paste, which makes the finest crumbs.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [ginger, ground chicken, soy sauce, mirin, 1 tbsp sugar]
  - label: Chicken
    text: Stir on medium-high until it breaks into crumbs, then simmer on medium until almost dry and cooked through (165°F). Cover it and turn off the heat.
    activeSeconds: 150
    timerSeconds: 330
    equipment: [large skillet]
    uses: [ground chicken]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Eggs
    text: Beat the eggs with the salt and 2 tsp sugar. Warm the oil in a saucepan on medium-low and stir the eggs in it briskly until set in tiny curds. Cover, off the heat.
    activeSeconds: 255
    equipment: [saucepan, medium bowl]
    uses: [eggs, salt, 2 tsp sugar, vegetable oil]
  - label: Peas
    text: Microwave the peas with 1 tbsp water in a covered bowl until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave, small bowl]
    uses: [frozen peas]
  - label: Serve
    text: Level the rice in bowls. Taste the chicken for salt, then spoon it on in a stripe, next to stripes of peas and egg.
    activeSeconds: 120
    dependsOn: [Chicken, Rice, Peas]
dishSaver:
  - label: Eggs
    text: Crack the eggs into a cold large nonstick skillet. Add the oil, salt and 2 tsp sugar, blend with a spatula and stir on medium until set in tiny curds. Cover in a dinner bowl.
    activeSeconds: 285
    equipment: [large skillet]
    uses: [eggs, vegetable oil, salt, 2 tsp sugar]
  - label: Mix chicken
    text: Off the heat, grate the ginger into the skillet. Add the soy sauce, mirin, 1 tbsp sugar and the chicken and stir to a loose paste.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [ginger, soy sauce, mirin, 1 tbsp sugar, ground chicken]
  - label: Chicken
    text: Stir on medium-high until it breaks into crumbs, then simmer until only a little liquid is left.
    activeSeconds: 120
    timerSeconds: 150
    equipment: [large skillet]
    uses: [ground chicken]
  - label: Peas
    text: Push the chicken over and add the peas beside it. Cover and cook on medium until they are hot and the chicken is cooked through (165°F).
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the chicken for salt. Warm the egg for a moment at the edge of the skillet, then spoon all three over the rice in stripes.
    activeSeconds: 150
    equipment: [large skillet]
    dependsOn: [Rice]
