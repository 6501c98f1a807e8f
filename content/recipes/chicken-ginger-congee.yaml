title: Chicken and Ginger Congee
description: Cooked rice melts into a creamy porridge in minutes, with slivers of poached chicken, spinach and ginger.
cuisine: Chinese
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb boneless skinless chicken breasts
  - 4 cups cooked rice, from microwave pouches
  - 4 cups chicken broth, low-sodium
  - 5 oz baby spinach
  - 2 tbsp ginger
  - 3 scallions
  - 2 tbsp soy sauce
  - 2 tsp toasted sesame oil
  - 3/4 tsp salt
substitutions:
  - { replace: toasted sesame oil, with: [nothing] }
quickest:
  - label: Heat broth
    text: Bring the broth to a boil in a large covered pot on high.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large pot]
    uses: [chicken broth]
  - label: Blend
    text: Pulse the unheated rice with 3 cups water in a blender until the grains are broken but not smooth.
    activeSeconds: 105
    equipment: [blender]
    uses: [cooked rice]
  - label: Cut
    text: Cut the ginger into fine threads. Slice the scallions and move them off the board.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [ginger, scallions]
  - label: Porridge
    text: Stir the rice and ginger into the broth, still on high. When it bubbles, simmer on medium, scraping the bottom now and then, until creamy.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
    uses: [ginger]
  - label: Slice chicken
    text: Slice the chicken as thinly as you can and season it with the salt. Wash your hands.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [boneless skinless chicken breasts, salt]
  - label: Poach
    text: Stir in the chicken, separating the slices. Simmer until white throughout (165°F).
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large pot]
    uses: [boneless skinless chicken breasts]
  - label: Serve
    text: Stir in the spinach until it wilts. Thin with water if stiff and taste for salt. Top each bowl with the scallions, sesame oil and soy sauce.
    activeSeconds: 105
    equipment: [large pot]
    uses: [baby spinach, scallions, toasted sesame oil, soy sauce]
dishSaverNote: The rice breaks down by simmering and whisking, so the porridge keeps more texture.
dishSaver:
  - label: Boil
    text: Crumble the unheated rice into a large pot. Add the broth and 3 cups water, cover and bring to a boil on high.
    activeSeconds: 75
    timerSeconds: 540
    equipment: [large pot]
    uses: [cooked rice, chicken broth]
  - label: Cut
    text: Cut the ginger into fine threads. Slice the scallions and move them off the board.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [ginger, scallions]
  - label: Porridge
    text: Add the ginger and simmer on medium, scraping the bottom now and then, until the grains burst.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [large pot]
    uses: [ginger]
  - label: Slice chicken
    text: Slice the chicken as thinly as you can and season it with the salt. Wash your hands.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [boneless skinless chicken breasts, salt]
  - label: Poach
    text: Whisk the porridge hard until creamy. Stir in the chicken, separating the slices, and simmer until white throughout (165°F).
    activeSeconds: 135
    timerSeconds: 240
    equipment: [large pot]
    uses: [boneless skinless chicken breasts]
  - label: Serve
    text: Stir in the spinach until it wilts. Thin with water if stiff and taste for salt. Top each bowl with the scallions, sesame oil and soy sauce.
    activeSeconds: 105
    equipment: [large pot]
    uses: [baby spinach, scallions, toasted sesame oil, soy sauce]
