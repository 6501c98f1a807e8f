title: Creamy Tuscan Chicken
description: Seared cutlets in a garlic cream sauce full of sun-dried tomatoes, spinach and white beans.
cuisine: Italian
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken cutlets, bought thin
  - 3 cloves garlic
  - 1/2 cup sun-dried tomatoes, packed in oil
  - 1 (15 oz) can cannellini beans
  - 3/4 cup heavy cream
  - 5 oz baby spinach
  - 1 oz parmesan, bought grated
  - 8 oz ciabatta
  - 2 tbsp olive oil
  - 3/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Chop
    text: Slice the ciabatta. Chop the garlic and cut the tomatoes into strips.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [garlic, sun-dried tomatoes, ciabatta]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Dry the chicken, season with the salt and pepper and wash your hands. Sear, turning once, until golden and 165°F, then turn off the heat.
    activeSeconds: 140
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, chicken cutlets, salt, black pepper]
  - label: Garlic
    text: In a second skillet on medium, stir the garlic and tomatoes in 1 tbsp oil until fragrant.
    activeSeconds: 90
    equipment: [second skillet]
    uses: [1 tbsp olive oil, garlic, sun-dried tomatoes]
  - label: Cream
    text: Drain the beans and add them with the cream and 1/2 cup water. Simmer until slightly thickened.
    activeSeconds: 70
    timerSeconds: 180
    equipment: [second skillet, colander]
    uses: [cannellini beans, heavy cream]
  - label: Spinach
    text: Stir in the spinach by the handful until wilted, then the parmesan.
    activeSeconds: 100
    equipment: [second skillet]
    uses: [baby spinach, parmesan]
  - label: Combine
    text: Pour the sauce around the chicken and scrape up the brown bits. Taste for salt and serve with the ciabatta.
    activeSeconds: 90
    equipment: [large skillet, second skillet]
    uses: [ciabatta]
dishSaver:
  - label: Chop
    text: Slice the ciabatta. Chop the garlic and cut the tomatoes into strips.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [garlic, sun-dried tomatoes, ciabatta]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Dry the chicken, season with the salt and pepper and wash your hands. Sear, turning once, until golden and 165°F.
    activeSeconds: 140
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, chicken cutlets, salt, black pepper]
  - label: Garlic
    text: Move the chicken to a dinner plate and cover it. On medium-low, stir the garlic and tomatoes in the skillet with 1 tbsp oil until fragrant.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [1 tbsp olive oil, garlic, sun-dried tomatoes]
  - label: Cream
    text: Drain the beans against the lid. Add them with the cream and 1/2 cup water, scrape up the brown bits and simmer on medium until slightly thickened.
    activeSeconds: 70
    timerSeconds: 150
    equipment: [large skillet]
    uses: [cannellini beans, heavy cream]
  - label: Spinach
    text: Stir in the spinach by the handful until wilted, then the parmesan.
    activeSeconds: 100
    equipment: [large skillet]
    uses: [baby spinach, parmesan]
  - label: Reheat
    text: Return the chicken and its juices and simmer until hot. Taste for salt and serve with the ciabatta.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [ciabatta]
