title: Chicken Pot Pie with Puff Pastry
description: The pastry lids bake on their own while the creamy filling simmers, so they rise high and never go soggy.
cuisine: American
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 8 oz puff pastry, thawed overnight in the fridge
  - 1 1/4 lb chicken breasts
  - 1 yellow onion
  - 2 ribs celery
  - 2 cups frozen peas and carrots
  - 3 tbsp butter
  - 1/4 cup all-purpose flour
  - 2 cups chicken broth, low-sodium
  - 1/2 cup heavy cream
  - 1/2 tsp dried thyme
  - 1 tsp salt
quickest:
  - label: Heat oven
    text: Heat the oven to 425°F.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [oven]
  - label: Chop
    text: Dice the onion and slice the celery thinly.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [yellow onion, celery]
  - label: Soften
    text: Melt the butter in a large, deep skillet on medium. Cook the onion, celery and thyme until soft but not brown.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [large skillet]
    uses: [butter, yellow onion, celery, dried thyme]
  - label: Pastry
    text: Unfold the pastry on a parchment-lined sheet pan. Cut one square per person, space them apart, slash the tops and brush with 1 tbsp cream.
    activeSeconds: 130
    equipment: [sheet pan]
    batchServings: 8
    uses: [puff pastry, 1 tbsp heavy cream]
  - label: Dice
    text: Cut the chicken into 3/4-inch pieces. Wash your hands.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [chicken breasts]
  - label: Bake
    text: Bake the pastry until tall and deep gold.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat oven]
  - label: Chicken
    text: Add the chicken and salt to the skillet. Cook on medium-high, stirring now and then, until white outside.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large skillet]
    uses: [chicken breasts, salt]
  - label: Hot broth
    text: Heat the broth with the peas and carrots in a covered saucepan on high until steaming.
    activeSeconds: 40
    timerSeconds: 200
    equipment: [saucepan]
    uses: [chicken broth, frozen peas and carrots]
  - label: Simmer
    text: Stir the flour into the chicken, then gradually add the hot broth and vegetables and the remaining cream. Simmer on medium until thick and the chicken is 165°F.
    activeSeconds: 110
    timerSeconds: 390
    equipment: [large skillet, saucepan]
    uses: [all-purpose flour, 7 tbsp heavy cream]
  - label: Serve
    text: Taste the filling for salt, ladle it into bowls and set a pastry lid on each.
    activeSeconds: 70
    equipment: [large skillet, sheet pan]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 425°F.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [oven]
  - label: Chop
    text: Dice the onion and slice the celery thinly.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [yellow onion, celery]
  - label: Soften
    text: Melt the butter in a large, deep skillet on medium. Cook the onion, celery and thyme until soft but not brown.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [large skillet]
    uses: [butter, yellow onion, celery, dried thyme]
  - label: Pastry
    text: Unfold the pastry on a parchment-lined sheet pan. Cut one square per person, space them apart, slash the tops and brush with 1 tbsp cream.
    activeSeconds: 130
    equipment: [sheet pan]
    batchServings: 8
    uses: [puff pastry, 1 tbsp heavy cream]
  - label: Dice
    text: Cut the chicken into 3/4-inch pieces. Wash your hands.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [chicken breasts]
  - label: Bake
    text: Bake the pastry until tall and deep gold.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat oven]
  - label: Chicken
    text: Add the chicken and salt to the skillet. Cook on medium-high, stirring now and then, until white outside.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large skillet]
    uses: [chicken breasts, salt]
  - label: Simmer
    text: Stir in the flour, then gradually the broth and the remaining cream. Add the peas and carrots. Bring to a boil, then simmer until thick and the chicken is 165°F.
    activeSeconds: 120
    timerSeconds: 600
    equipment: [large skillet]
    uses: [all-purpose flour, chicken broth, 7 tbsp heavy cream, frozen peas and carrots]
  - label: Serve
    text: Taste the filling for salt, ladle it into bowls and set a pastry lid on each.
    activeSeconds: 70
    equipment: [large skillet, sheet pan]
