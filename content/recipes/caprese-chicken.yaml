title: Caprese Chicken
description: Cutlets under melting mozzarella, with blistered tomatoes, basil and a thread of balsamic glaze.
cuisine: Italian
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken cutlets, one thin cutlet per person
  - 8 oz fresh mozzarella
  - 1 lb cherry tomatoes
  - 2 cloves garlic
  - 1/2 bunch basil
  - 2 tbsp balsamic glaze
  - 8 oz ciabatta
  - 3 tbsp olive oil
  - 1 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Slice
    text: Slice the ciabatta and garlic. Cut the mozzarella into thin rounds and blot them dry.
    activeSeconds: 160
    equipment: [cutting board]
    uses: [ciabatta, fresh mozzarella, garlic]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Dry the chicken, season with 3/4 tsp salt and the pepper and wash your hands. Sear until golden on both sides.
    activeSeconds: 140
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, chicken cutlets, 3/4 tsp salt, black pepper]
  - label: Tomatoes
    text: In a second skillet on medium, cook the tomatoes and garlic with 2 tbsp oil and 1/4 tsp salt, covered, until they split and turn juicy.
    activeSeconds: 50
    timerSeconds: 360
    equipment: [second skillet]
    uses: [2 tbsp olive oil, cherry tomatoes, garlic, 1/4 tsp salt]
  - label: Melt
    text: Lay the mozzarella on the cutlets. Cover and cook on low until it melts and the chicken is 165°F.
    activeSeconds: 35
    timerSeconds: 120
    equipment: [large skillet]
    continuesBatch: true
    uses: [fresh mozzarella]
  - label: Serve
    text: Taste the tomatoes for salt and spoon them around the chicken. Add torn basil and the balsamic glaze, and serve with the ciabatta.
    activeSeconds: 100
    equipment: [large skillet, second skillet]
    uses: [basil, balsamic glaze, ciabatta]
dishSaver:
  - label: Slice
    text: Slice the ciabatta and garlic. Cut the mozzarella into thin rounds and blot them dry.
    activeSeconds: 160
    equipment: [cutting board]
    uses: [ciabatta, fresh mozzarella, garlic]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Dry the chicken, season with 3/4 tsp salt and the pepper and wash your hands. Sear until golden on both sides.
    activeSeconds: 140
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, chicken cutlets, 3/4 tsp salt, black pepper]
  - label: Tomatoes
    text: Add 2 tbsp oil, the tomatoes, garlic and 1/4 tsp salt, and lift the cutlets on top of them. Cook on medium-high, shaking the pan, until the skins split.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    uses: [2 tbsp olive oil, cherry tomatoes, garlic, 1/4 tsp salt]
  - label: Melt
    text: Lay the mozzarella on the cutlets. Cover and cook on low until it melts and the chicken is 165°F.
    activeSeconds: 35
    timerSeconds: 120
    equipment: [large skillet]
    uses: [fresh mozzarella]
  - label: Serve
    text: Taste the pan juices for salt. Add torn basil and the balsamic glaze, and serve with the ciabatta.
    activeSeconds: 80
    equipment: [large skillet]
    uses: [basil, balsamic glaze, ciabatta]
