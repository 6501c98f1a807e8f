title: Japanese Chicken Curry
description: Chicken, potatoes and carrots in a thick, gentle brown curry, sweetened with grated apple and made without the boxed roux.
cuisine: Japanese
form: curry
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb boneless skinless chicken thighs
  - 12 oz Yukon Gold potatoes
  - 2 carrots
  - 1 yellow onion
  - 1 apple
  - 3 tbsp butter
  - 3 tbsp all-purpose flour
  - 2 tbsp curry powder, mild
  - 3 cups chicken broth, low-sodium
  - 2 tbsp soy sauce
  - 2 tbsp ketchup
  - 1/2 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Dice
    text: Cut the potatoes, unpeeled, into 3/4-inch cubes. Peel the carrots and slice them into coins.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, carrots]
  - label: Vegetables
    text: Put the potatoes, carrots and broth in a saucepan on medium-high. Cover and boil until a knife slides in easily.
    activeSeconds: 40
    timerSeconds: 780
    equipment: [saucepan]
    uses: [Yukon Gold potatoes, carrots, chicken broth]
  - label: Slice
    text: Thinly slice the onion and grate the apple. Then cut the chicken into bite-size pieces and season it with the salt. Wash your hands.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [yellow onion, apple, boneless skinless chicken thighs, salt]
  - label: Brown
    text: Melt the butter in a large pot on medium-high. Cook the chicken and onion, stirring now and then, until golden in places.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large pot]
    uses: [butter, boneless skinless chicken thighs, yellow onion]
  - label: Roux
    text: Stir in the flour and curry powder until fragrant. Gradually stir in the broth from the saucepan, then add its vegetables.
    activeSeconds: 135
    equipment: [large pot, saucepan]
    uses: [all-purpose flour, curry powder]
    dependsOn: [Vegetables]
  - label: Simmer
    text: Add the apple, soy sauce and ketchup. Simmer on medium-low, stirring now and then, until thick as gravy and the chicken reaches 165°F.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large pot]
    uses: [apple, soy sauce, ketchup]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste for salt. Mound the rice on one side of each plate and ladle the curry on the other.
    activeSeconds: 60
    dependsOn: [Simmer, Rice]
dishSaver:
  - label: Slice
    text: Thinly slice the onion. Then cut the chicken into bite-size pieces and season it with the salt. Wash your hands.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onion, boneless skinless chicken thighs, salt]
  - label: Brown
    text: Melt the butter in a large pot on medium-high. Cook the chicken and onion, stirring now and then, until golden in places.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large pot]
    uses: [butter, boneless skinless chicken thighs, yellow onion]
  - label: Dice
    text: Wash the cutting board and knife. Cut the potatoes, unpeeled, into 1/2-inch cubes. Peel and thinly slice the carrots. Grate the apple.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, carrots, apple]
  - label: Roux
    text: Stir the flour and curry powder into the pot until fragrant. Gradually stir in the broth, then the soy sauce and ketchup, and keep stirring on high until it bubbles.
    activeSeconds: 240
    equipment: [large pot]
    uses: [all-purpose flour, curry powder, chicken broth, soy sauce, ketchup]
  - label: Simmer
    text: Add the potatoes, carrots and apple. Cover and simmer on medium, scraping the bottom now and then, until the potatoes are tender and the chicken reaches 165°F.
    activeSeconds: 30
    timerSeconds: 780
    equipment: [large pot]
    uses: [Yukon Gold potatoes, carrots, apple]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste for salt. Mound the rice on one side of each plate and ladle the curry on the other.
    activeSeconds: 60
    dependsOn: [Simmer, Rice]
