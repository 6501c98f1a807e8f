title: Tom Kha Coconut Chicken Soup
description: Chicken and mushrooms poached in coconut broth with lemongrass, ginger and lime. Fragrant and soothing, with no heat.
cuisine: Thai
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb boneless skinless chicken breasts
  - 2 (13.5 oz) cans coconut milk
  - 2 cups chicken broth, low-sodium
  - 8 oz cremini mushrooms
  - 5 oz cherry tomatoes
  - 2 stalks lemongrass
  - 1 1/2 oz ginger
  - 2 limes
  - 3 tbsp fish sauce
  - 2 tsp sugar
  - 1/4 bunch cilantro
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: cremini mushrooms, with: [zucchini] }
  - { replace: cilantro, with: [nothing] }
quickest:
  - label: Heat broth
    text: Warm the broth and coconut milk in a large pot on medium-high until steaming.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large pot]
    uses: [chicken broth, coconut milk]
  - label: Aromatics
    text: Bruise the lemongrass and cut it into 3-inch lengths. Slice the ginger into coins. Pare a few strips of zest from the limes, then squeeze them into a small bowl.
    activeSeconds: 240
    equipment: [cutting board, small bowl]
    uses: [lemongrass, ginger, limes]
  - label: Infuse
    text: Add the lemongrass, ginger and zest to the pot. When it bubbles, turn to medium-low and simmer gently until fragrant. A hard boil splits the coconut.
    activeSeconds: 15
    timerSeconds: 360
    equipment: [large pot]
    uses: [lemongrass, ginger]
  - label: Slice
    text: Slice the mushrooms and halve the tomatoes. Then slice the chicken thinly across the grain. Wash your hands.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [cremini mushrooms, cherry tomatoes, boneless skinless chicken breasts]
  - label: Poach
    text: Stir in the chicken, mushrooms and tomatoes. Simmer gently on medium until the chicken is white throughout (165°F).
    activeSeconds: 30
    timerSeconds: 330
    equipment: [large pot]
    uses: [boneless skinless chicken breasts, cremini mushrooms, cherry tomatoes]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Off the heat, fish out the aromatics. Stir in the fish sauce, sugar and lime juice and taste for salt and sourness. Serve with the rice. Scatter with the cilantro.
    activeSeconds: 120
    equipment: [large pot]
    uses: [fish sauce, sugar, cilantro]
    dependsOn: [Rice]
dishSaver:
  - label: Heat broth
    text: Warm the broth and coconut milk in a large pot on medium-high until steaming.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large pot]
    uses: [chicken broth, coconut milk]
  - label: Aromatics
    text: Bruise the lemongrass and cut it into 3-inch lengths. Slice the ginger into coins. Pare a few strips of zest from the limes, halve them and set them off the board.
    activeSeconds: 195
    equipment: [cutting board]
    uses: [lemongrass, ginger, limes]
  - label: Infuse
    text: Add the lemongrass, ginger and zest to the pot. When it bubbles, turn to medium-low and simmer gently until fragrant. A hard boil splits the coconut.
    activeSeconds: 15
    timerSeconds: 360
    equipment: [large pot]
    uses: [lemongrass, ginger]
  - label: Slice
    text: Slice the mushrooms and halve the tomatoes. Then slice the chicken thinly across the grain. Wash your hands.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [cremini mushrooms, cherry tomatoes, boneless skinless chicken breasts]
  - label: Poach
    text: Stir in the chicken, mushrooms, tomatoes, fish sauce and sugar. Simmer gently on medium until the chicken is white throughout (165°F).
    activeSeconds: 50
    timerSeconds: 330
    equipment: [large pot]
    uses: [boneless skinless chicken breasts, cremini mushrooms, cherry tomatoes, fish sauce, sugar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Off the heat, fish out the aromatics and squeeze in the limes. Taste for salt and sourness and serve with the rice. Scatter with the cilantro.
    activeSeconds: 150
    equipment: [large pot]
    uses: [limes, cilantro]
    dependsOn: [Rice]
