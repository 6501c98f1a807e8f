title: Egyptian Koshari
description: Cairo's great cupboard dinner of macaroni, rice, lentils and chickpeas, with a garlicky, vinegary tomato sauce and crunchy onions.
cuisine: North African
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 6 oz macaroni
  - 2 cups cooked rice, from microwave pouches
  - 1 (15 oz) can lentils, drained
  - 1 (15 oz) can chickpeas, drained
  - 1 (28 oz) can crushed tomatoes
  - 5 cloves garlic
  - 2 tsp ground cumin
  - 1 tsp ground coriander
  - 2 tbsp red wine vinegar
  - 1 cup crispy fried onions
  - 4 tbsp olive oil
  - 1 1/2 tsp salt
quickest:
  - label: Boil water
    text: Bring a half-full, covered pot of water to a boil with 1 tsp salt.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
    uses: [1 tsp salt]
  - label: Mince
    text: Mince the garlic.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [garlic]
  - label: Sauce
    text: Sizzle the garlic, coriander and 1 tsp cumin in 2 tbsp oil in a saucepan on medium. Add the tomatoes and 1/2 tsp salt and simmer on low, partly covered.
    activeSeconds: 140
    timerSeconds: 780
    equipment: [saucepan]
    uses: [ground coriander, 1 tsp ground cumin, 2 tbsp olive oil, crushed tomatoes, 1/2 tsp salt]
  - label: Macaroni
    text: Boil the macaroni until almost tender.
    activeSeconds: 20
    timerSeconds: 330
    equipment: [large pot]
    uses: [macaroni]
  - label: Legumes
    text: Add the lentils and chickpeas to the pot and cook until they are hot and the macaroni is done.
    activeSeconds: 40
    timerSeconds: 100
    equipment: [large pot]
    uses: [lentils, chickpeas]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 15
    timerSeconds: 80
    equipment: [microwave]
    uses: [cooked rice]
  - label: Toss
    text: Drain, return it all to the pot and fold in the rice, 2 tbsp oil and 1 tsp cumin.
    activeSeconds: 80
    equipment: [large pot, colander]
    uses: [2 tbsp olive oil, 1 tsp ground cumin]
    dependsOn: [Rice]
  - label: Serve
    text: Stir the vinegar into the sauce and taste both pans for salt. Fill bowls, ladle on the sauce and heap with the fried onions.
    activeSeconds: 80
    equipment: [saucepan]
    uses: [red wine vinegar, crispy fried onions]
dishSaver:
  - label: Boil water
    text: Bring 2 1/2 cups water and 3/4 tsp salt to a boil in a covered pot.
    activeSeconds: 40
    timerSeconds: 270
    equipment: [large pot]
    uses: [3/4 tsp salt]
  - label: Garlic
    text: Peel the garlic and grate it into 2 tbsp oil in a saucepan. Add the coriander and 1 tsp cumin and stir on medium until fragrant.
    activeSeconds: 170
    equipment: [saucepan]
    uses: [garlic, 2 tbsp olive oil, ground coriander, 1 tsp ground cumin]
  - label: Sauce
    text: Add the tomatoes and 3/4 tsp salt and simmer on medium-low, partly covered.
    activeSeconds: 50
    timerSeconds: 720
    equipment: [saucepan]
    uses: [crushed tomatoes, 3/4 tsp salt]
  - label: Macaroni
    text: Simmer the macaroni uncovered on medium, stirring often, until almost tender with a little water left.
    activeSeconds: 20
    timerSeconds: 420
    equipment: [large pot]
    uses: [macaroni]
  - label: Steam
    text: Fold in the lentils, chickpeas, 2 tbsp oil and 1 tsp cumin. Crumble the rice on top, cover and steam on medium-low until hot.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large pot]
    uses: [lentils, chickpeas, 2 tbsp olive oil, 1 tsp ground cumin, cooked rice]
  - label: Serve
    text: Stir the vinegar into the sauce and taste both pans for salt. Fill bowls, ladle on the sauce and heap with the fried onions.
    activeSeconds: 90
    equipment: [saucepan]
    uses: [red wine vinegar, crispy fried onions]
    dependsOn: [Steam]
