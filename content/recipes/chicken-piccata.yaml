title: Chicken Piccata with Spinach
description: Thin golden cutlets in a bracing lemon and caper butter, with garlicky spinach and bread for the last of the sauce.
cuisine: Italian
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken cutlets, bought thin
  - 10 oz baby spinach
  - 2 lemons
  - 3 cloves garlic
  - 3 tbsp capers
  - 1 cup chicken broth, low-sodium
  - 3 tbsp all-purpose flour
  - 4 tbsp butter, cold
  - 3 tbsp olive oil
  - 8 oz ciabatta
  - 1 tsp salt
quickest:
  - label: Slice
    text: Slice the garlic. Cut a few thin rounds of lemon and halve the rest for juice.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [garlic, lemons]
  - label: Dredge
    text: Pat the chicken dry, season with 3/4 tsp salt and turn it in the flour, shaking off the excess. Wash your hands.
    activeSeconds: 160
    equipment: [medium bowl]
    uses: [chicken cutlets, 3/4 tsp salt, all-purpose flour]
  - label: Fry
    text: Heat the oil in two skillets over medium-high. Fry all the cutlets at once, turning halfway, until golden and 165°F.
    activeSeconds: 100
    timerSeconds: 330
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Reduce
    text: Stack the chicken in one skillet, off the heat, and cover it. In the other, boil the broth, capers, lemon rounds and 3 tbsp lemon juice until reduced by half.
    activeSeconds: 80
    timerSeconds: 200
    equipment: [large skillet, second skillet]
    uses: [chicken broth, capers]
  - label: Butter
    text: On the lowest heat, swirl the cold butter into the sauce until creamy, and taste for salt. Turn the cutlets in it and leave them there, off the heat.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [butter]
  - label: Spinach
    text: Sizzle the garlic in the empty pan on medium-high. Add the spinach by the handful with 1/4 tsp salt and toss until just wilted.
    activeSeconds: 180
    equipment: [second skillet]
    uses: [baby spinach, 1/4 tsp salt]
  - label: Serve
    text: Serve the chicken and its sauce with the spinach and ciabatta.
    activeSeconds: 45
    uses: [ciabatta]
dishSaverNote: The spinach wilts in the lemon sauce, and the cutlets are golden on one side only.
dishSaver:
  - label: Flour
    text: Pat the cutlets dry and turn them in a bowl with the flour and 3/4 tsp salt. Wash your hands.
    activeSeconds: 160
    equipment: [medium bowl]
    uses: [chicken cutlets, 3/4 tsp salt, all-purpose flour]
  - label: Brown
    text: Heat the oil in a large skillet over medium-high. Brown the cutlets well on one side only, in two batches, stacking them at the edge of the pan.
    activeSeconds: 480
    equipment: [large skillet]
    uses: [olive oil]
  - label: Simmer
    text: Grate in the garlic and add the broth and capers. Spread out the chicken, browned side up, and simmer until the sauce thickens and it is 165°F.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [large skillet]
    uses: [garlic, chicken broth, capers]
  - label: Wilt
    text: Stack the chicken at one side of the pan, where it stays hot. Wilt the spinach in the sauce by the handful with 1/4 tsp salt.
    activeSeconds: 200
    equipment: [large skillet]
    uses: [baby spinach, 1/4 tsp salt]
  - label: Butter
    text: Off the heat, stir in the butter, a little grated lemon zest and 3 tbsp juice, and taste for salt. Spoon the spinach over the chicken and serve with the ciabatta.
    activeSeconds: 160
    equipment: [large skillet]
    uses: [butter, lemons, ciabatta]
