title: Chicken and Rice Skillet
description: Paprika-browned thighs and buttery rice cooked in broth, with peas and carrots and a squeeze of lemon.
cuisine: American
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless chicken thighs
  - 1 1/4 cups long-grain white rice
  - 2 1/4 cups chicken broth, low-sodium
  - 2 cups frozen peas and carrots
  - 2 tsp sweet paprika
  - 2 tsp garlic powder
  - 2 tbsp butter
  - 1 lemon
  - 1 tbsp olive oil
  - 1 1/4 tsp salt
quickest:
  - label: Toast rice
    text: Melt the butter in a saucepan on medium-high. Stir in the rice and 1 tsp garlic powder until it smells nutty.
    activeSeconds: 110
    equipment: [saucepan]
    uses: [butter, long-grain white rice, 1 tsp garlic powder]
  - label: Rice
    text: Add the broth and 1/2 tsp salt. Bring to a boil, then cover and cook on low until the rice is tender and the liquid has gone.
    activeSeconds: 40
    timerSeconds: 1080
    equipment: [saucepan]
    uses: [chicken broth, 1/2 tsp salt]
  - label: Season
    text: Pat the chicken dry and toss it in a bowl with the paprika, 1 tsp garlic powder and 3/4 tsp salt. Wash your hands.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [boneless chicken thighs, sweet paprika, 1 tsp garlic powder, 3/4 tsp salt]
  - label: Sear
    text: Heat the oil in a large skillet on medium. Sear the thighs, opened flat and turned once, until deeply browned and at least 165°F.
    activeSeconds: 90
    timerSeconds: 660
    equipment: [large skillet, medium bowl]
    batchServings: 4
    uses: [olive oil]
  - label: Vegetables
    text: Stack the chicken at the edge of the pan. Add the peas and carrots and 1/4 cup water, scrape up the brown bits, cover and cook until tender.
    activeSeconds: 40
    timerSeconds: 210
    equipment: [large skillet]
    uses: [frozen peas and carrots]
  - label: Combine
    text: Fold the rice through the vegetables and juices and set the chicken on top. Squeeze lemon over it and taste for salt.
    activeSeconds: 110
    equipment: [large skillet, saucepan]
    uses: [lemon]
dishSaverNote: The chicken finishes on top of the rice, so its crust is softer and the rice more savory.
dishSaver:
  - label: Season
    text: Pat the chicken dry in its tray and sprinkle it all over with the paprika, 1 tsp garlic powder and 3/4 tsp salt. Wash your hands.
    activeSeconds: 120
    uses: [boneless chicken thighs, sweet paprika, 1 tsp garlic powder, 3/4 tsp salt]
  - label: Sear
    text: Heat the oil in a large, deep skillet on medium-high. Sear the thighs on one side until well browned, then turn them over.
    activeSeconds: 70
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Broth
    text: Stir the butter, rice, 1 tsp garlic powder, broth and 1/2 tsp salt in around the chicken, with every grain under the liquid. Bring to a boil.
    activeSeconds: 70
    timerSeconds: 100
    equipment: [large skillet]
    uses: [butter, long-grain white rice, 1 tsp garlic powder, chicken broth, 1/2 tsp salt]
  - label: Simmer
    text: Cover tightly and cook on low until the rice has absorbed most of the liquid.
    activeSeconds: 10
    timerSeconds: 720
    equipment: [large skillet]
  - label: Vegetables
    text: Scatter the peas and carrots on top. Cover again and cook until they are hot, the rice is tender and the chicken is at least 165°F.
    activeSeconds: 20
    timerSeconds: 360
    equipment: [large skillet]
    uses: [frozen peas and carrots]
  - label: Fluff
    text: Fluff the rice around the chicken, squeeze lemon over it and taste for salt.
    activeSeconds: 60
    equipment: [large skillet]
    uses: [lemon]
