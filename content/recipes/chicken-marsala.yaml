title: Chicken Marsala with Orzo
description: Golden cutlets and browned mushrooms in a glossy, faintly sweet wine sauce, with spinach orzo to catch it.
cuisine: Italian
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken cutlets, bought thin
  - 8 oz cremini mushrooms, bought sliced
  - 3 tbsp all-purpose flour
  - 3/4 cup Marsala, dry
  - 3/4 cup chicken broth, low-sodium
  - 4 tbsp butter
  - 8 oz orzo
  - 5 oz baby spinach
  - 2 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Boil water
    text: Start a large covered pot of salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Mushrooms
    text: Cook the mushrooms with 2 tbsp butter and 1/4 tsp salt in a skillet on medium-high until their liquid has gone and they brown.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [second skillet]
    uses: [2 tbsp butter, cremini mushrooms, 1/4 tsp salt]
  - label: Dredge
    text: Pat the chicken dry, season with 3/4 tsp salt and turn it in the flour, shaking off the excess. Wash your hands.
    activeSeconds: 160
    equipment: [medium bowl]
    uses: [chicken cutlets, 3/4 tsp salt, all-purpose flour]
  - label: Orzo
    text: Boil the orzo until just tender.
    activeSeconds: 20
    timerSeconds: 510
    equipment: [large pot]
    uses: [orzo]
  - label: Reduce
    text: Off the heat, add the Marsala and broth to the mushrooms. Simmer on medium until reduced by half.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [second skillet]
    uses: [Marsala, chicken broth]
  - label: Fry
    text: Heat the oil in a large skillet on medium-high. Fry the cutlets until golden on both sides.
    activeSeconds: 100
    timerSeconds: 330
    equipment: [large skillet, medium bowl]
    batchServings: 4
    uses: [olive oil]
  - label: Glaze
    text: Pour the sauce over the chicken and swirl in 2 tbsp butter. Simmer on low, turning the cutlets, until they are glossy and 165°F.
    activeSeconds: 50
    timerSeconds: 120
    equipment: [large skillet, second skillet]
    uses: [2 tbsp butter]
  - label: Serve
    text: Stir the spinach into the orzo and drain both well. Taste the sauce for salt and spoon it over the chicken and orzo.
    activeSeconds: 140
    equipment: [colander, large pot, large skillet]
    uses: [baby spinach]
dishSaver:
  - label: Dust
    text: Pat the chicken dry in its tray. Sprinkle it all over with 1/2 tsp salt and the flour, shaking off the excess. Wash your hands.
    activeSeconds: 140
    uses: [chicken cutlets, 1/2 tsp salt, all-purpose flour]
  - label: Fry
    text: Heat the oil in a large skillet on medium-high. Fry the cutlets until golden on both sides and 165°F.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Boil water
    text: Bring 2 1/2 cups water and 1/4 tsp salt to a boil in a covered saucepan.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [saucepan]
    uses: [1/4 tsp salt]
  - label: Mushrooms
    text: Move the chicken to a dinner plate and cover it. Cook the mushrooms in the skillet with 2 tbsp butter and 1/4 tsp salt until browned.
    activeSeconds: 50
    timerSeconds: 390
    equipment: [large skillet]
    uses: [2 tbsp butter, cremini mushrooms, 1/4 tsp salt]
  - label: Orzo
    text: Stir the orzo into the water. Cover and simmer on low, stirring a few times, until tender and nearly dry.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [saucepan]
    uses: [orzo]
  - label: Reduce
    text: Off the heat, add the Marsala and broth to the mushrooms and scrape the pan. Boil on high until reduced by half.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large skillet]
    uses: [Marsala, chicken broth]
  - label: Glaze
    text: Swirl in 2 tbsp butter and return the chicken with its juices. Simmer on low, turning it, until hot and glossy.
    activeSeconds: 45
    timerSeconds: 150
    equipment: [large skillet]
    uses: [2 tbsp butter]
  - label: Spinach
    text: Stir the spinach into the orzo by the handful until wilted.
    activeSeconds: 100
    equipment: [saucepan]
    uses: [baby spinach]
  - label: Serve
    text: Taste the sauce for salt and spoon it over the chicken and orzo.
    activeSeconds: 60
    equipment: [large skillet, saucepan]
