title: Chicken Fettuccine Alfredo
description: Golden chicken and sweet peas in ribbons of pasta, with a sauce of little more than cream, garlic and parmesan.
cuisine: Italian
form: pasta
mainProtein: chicken
servings: 4
ingredients:
  - 12 oz fettuccine
  - 1 lb chicken breasts
  - 3 cloves garlic
  - 2 tbsp butter
  - 1 cup heavy cream
  - 3 oz parmesan, bought finely grated
  - 1 1/2 cups frozen peas
  - 1 tbsp olive oil
  - 1 tsp salt
  - 1/4 tsp black pepper
substitutions:
  - { replace: butter, with: [] }
quickest:
  - label: Boil water
    text: Start a large covered pot of salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Cut
    text: Mince the garlic and set it aside. Cut the chicken into 1/2-inch strips and season with 3/4 tsp salt and the pepper. Wash your hands.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [garlic, chicken breasts, 3/4 tsp salt, black pepper]
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Sear the chicken, turning once, until golden.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil, chicken breasts]
  - label: Fettuccine
    text: Boil the fettuccine, stirring to part the ribbons, until almost al dente.
    activeSeconds: 20
    timerSeconds: 540
    equipment: [large pot]
    uses: [fettuccine]
  - label: Cream
    text: Turn the skillet to low. Stir the butter and garlic into the chicken until fragrant. Add the cream and 1/4 tsp salt and barely simmer until the chicken is 165°F, then turn off the heat.
    activeSeconds: 100
    timerSeconds: 180
    equipment: [large skillet]
    uses: [butter, garlic, heavy cream, 1/4 tsp salt]
  - label: Peas
    text: Add the peas to the pasta and boil until they are hot and bright.
    activeSeconds: 15
    timerSeconds: 90
    equipment: [large pot]
    uses: [frozen peas]
  - label: Toss
    text: Save a mug of pasta water and drain. Off the heat, toss everything in the pot with the parmesan, adding the water until silky. Taste for salt.
    activeSeconds: 150
    equipment: [colander, large pot, large skillet]
    uses: [parmesan]
dishSaverNote: The fettuccine cooks in its own sauce, which comes out thicker and light gold from the chicken.
dishSaver:
  - label: Cut
    text: Mince the garlic and set it aside. Cut the chicken into 1/2-inch strips and season with 1/2 tsp salt and the pepper. Wash your hands.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [garlic, chicken breasts, 1/2 tsp salt, black pepper]
  - label: Sear
    text: Heat the oil in a wide pot on medium-high. Sear the chicken, turning once, until golden and 165°F.
    activeSeconds: 100
    timerSeconds: 360
    equipment: [large pot]
    batchServings: 4
    uses: [olive oil, chicken breasts]
  - label: Kettle
    text: Fill the kettle and switch it on.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [kettle]
  - label: Garlic
    text: Move the chicken to a dinner plate and cover it. On medium heat, stir the butter and garlic in the pot until fragrant.
    activeSeconds: 80
    equipment: [large pot]
    uses: [butter, garlic]
  - label: Fettuccine
    text: Add 4 cups boiling water, 1/2 tsp salt and the fettuccine. Boil uncovered, parting the ribbons often with tongs, until almost al dente.
    activeSeconds: 60
    timerSeconds: 630
    equipment: [large pot]
    uses: [fettuccine, 1/2 tsp salt]
    dependsOn: [Kettle]
  - label: Cream
    text: Add the cream, peas and the chicken with its juices. Simmer until all is hot and the sauce coats the pasta.
    activeSeconds: 40
    timerSeconds: 150
    equipment: [large pot]
    uses: [heavy cream, frozen peas]
  - label: Cheese
    text: Off the heat, toss in the parmesan, with a splash of hot water if the sauce is stiff. Taste for salt.
    activeSeconds: 70
    equipment: [large pot]
    uses: [parmesan]
