title: Chicken and Corn Egg Drop Soup
description: Creamed corn gives this Cantonese soup its velvety body. Ginger, white pepper and wisps of egg do the rest.
cuisine: Chinese
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 4 cups chicken broth, low-sodium
  - 2 (15 oz) cans creamed corn
  - 1 lb rotisserie chicken, weighed without bones
  - 4 eggs
  - 1 tbsp ginger
  - 3 scallions
  - 1 tbsp cornstarch
  - 1 tbsp tamari
  - 1/4 tsp white pepper
  - 2 tsp toasted sesame oil
quickest:
  - label: Boil
    text: Put the broth, creamed corn, tamari and white pepper in a large pot. Cover and bring to a boil on medium-high, stirring twice so that the corn does not stick.
    activeSeconds: 90
    timerSeconds: 510
    equipment: [large pot]
    uses: [chicken broth, creamed corn, tamari, white pepper]
  - label: Chop
    text: Mince the ginger and drop it in the pot. Slice the scallions, then shred the chicken.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [ginger, scallions, rotisserie chicken]
  - label: Beat
    text: Stir the cornstarch with 2 tbsp water in a small bowl. In another bowl, beat the eggs.
    activeSeconds: 100
    equipment: [medium bowl, small bowl]
    uses: [cornstarch, eggs]
  - label: Thicken
    text: Stir in the chicken and the cornstarch mixture. Simmer until the soup is glossy and the chicken is hot through, 165°F.
    activeSeconds: 20
    timerSeconds: 120
    equipment: [large pot]
    uses: [rotisserie chicken]
  - label: Egg ribbons
    text: On low heat, pour in the eggs in a thin circle. Let them set, then stir once and taste for salt. Serve with the scallions and sesame oil.
    activeSeconds: 150
    equipment: [large pot]
    uses: [scallions, toasted sesame oil]
dishSaver:
  - label: Cold start
    text: Whisk the cornstarch into the cold broth in a large pot. Grate in the ginger and add the creamed corn, tamari and white pepper.
    activeSeconds: 180
    equipment: [large pot]
    uses: [cornstarch, chicken broth, ginger, creamed corn, tamari, white pepper]
  - label: Simmer
    text: Set over medium-high and tear in the chicken. Stir now and then until the soup bubbles and the chicken reaches 165°F.
    activeSeconds: 180
    timerSeconds: 480
    equipment: [large pot]
    uses: [rotisserie chicken]
  - label: Beat
    text: Beat the eggs in a bowl until no streaks remain.
    activeSeconds: 75
    equipment: [medium bowl]
    uses: [eggs]
  - label: Egg ribbons
    text: On low heat, pour in the eggs in a thin circle. Let them set into wisps, then stir once.
    activeSeconds: 90
    equipment: [large pot]
  - label: Serve
    text: Taste for salt and ladle out the soup. Snip the scallions over with scissors and dot with the sesame oil.
    activeSeconds: 120
    uses: [scallions, toasted sesame oil]
