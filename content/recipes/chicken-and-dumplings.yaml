title: Chicken and Dumplings
description: Fluffy spoon-dropped dumplings steam on top of a thick chicken and vegetable stew.
cuisine: American
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb boneless chicken thighs
  - 1 yellow onion
  - 2 cups frozen peas and carrots
  - 4 cups chicken broth, low-sodium
  - 1 1/2 cups all-purpose flour
  - 2 tsp baking powder
  - 2/3 cup milk
  - 5 tbsp butter
  - 1/2 tsp dried thyme
  - 1 1/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Heat broth
    text: Heat the broth with the peas and carrots and the thyme in a covered saucepan on medium-high.
    activeSeconds: 50
    timerSeconds: 480
    equipment: [saucepan]
    uses: [chicken broth, frozen peas and carrots, dried thyme]
  - label: Cut
    text: Chop the onion, then cut the chicken into 3/4-inch pieces. Wash your hands.
    activeSeconds: 290
    equipment: [cutting board]
    uses: [yellow onion, boneless chicken thighs]
  - label: Chicken
    text: Melt 3 tbsp butter in a wide pot on medium-high. Cook the chicken and onion with 3/4 tsp salt and the pepper until the meat is white outside.
    activeSeconds: 50
    timerSeconds: 270
    equipment: [large pot]
    uses: [3 tbsp butter, yellow onion, boneless chicken thighs, 3/4 tsp salt, black pepper]
  - label: Melt
    text: Melt 2 tbsp butter in a medium bowl in the microwave.
    activeSeconds: 20
    timerSeconds: 30
    equipment: [microwave, medium bowl]
    uses: [2 tbsp butter]
  - label: Dough
    text: Add the milk, then 1 1/4 cups flour with the baking powder and 1/2 tsp salt scattered over it. Stir just to a sticky dough.
    activeSeconds: 140
    equipment: [medium bowl]
    uses: [milk, baking powder, 1/2 tsp salt, 1 1/4 cups all-purpose flour]
  - label: Stew
    text: Stir 1/4 cup flour into the chicken. Gradually add the hot broth and vegetables, scraping the bottom, and bring to a simmer.
    activeSeconds: 100
    timerSeconds: 60
    equipment: [large pot, saucepan]
    uses: [1/4 cup all-purpose flour]
  - label: Dumplings
    text: Drop in walnut-size spoonfuls of dough. Cover and simmer on low, without lifting the lid, until they are dry inside and the chicken is 165°F.
    activeSeconds: 90
    timerSeconds: 690
    equipment: [large pot, medium bowl]
  - label: Serve
    text: Taste the stew for salt and ladle it into bowls with the dumplings.
    activeSeconds: 50
    equipment: [large pot]
dishSaver:
  - label: Cut
    text: Chop the onion, then cut the chicken into 3/4-inch pieces. Wash your hands.
    activeSeconds: 290
    equipment: [cutting board]
    uses: [yellow onion, boneless chicken thighs]
  - label: Chicken
    text: Melt 3 tbsp butter in a wide pot on medium-high. Cook the chicken and onion with 3/4 tsp salt and the pepper until the meat is white outside.
    activeSeconds: 50
    timerSeconds: 180
    equipment: [large pot]
    uses: [3 tbsp butter, yellow onion, boneless chicken thighs, 3/4 tsp salt, black pepper]
  - label: Stew
    text: Stir in 1/4 cup flour, then gradually the broth. Add the peas and carrots and the thyme. Cover and bring to a boil on high, stirring twice.
    activeSeconds: 80
    timerSeconds: 390
    equipment: [large pot]
    uses: [1/4 cup all-purpose flour, chicken broth, frozen peas and carrots, dried thyme]
  - label: Melt
    text: Melt 2 tbsp butter in a medium bowl in the microwave.
    activeSeconds: 20
    timerSeconds: 30
    equipment: [microwave, medium bowl]
    uses: [2 tbsp butter]
  - label: Dough
    text: Add the milk, then 1 1/4 cups flour with the baking powder and 1/2 tsp salt scattered over it. Stir just to a sticky dough.
    activeSeconds: 140
    equipment: [medium bowl]
    uses: [milk, baking powder, 1/2 tsp salt, 1 1/4 cups all-purpose flour]
  - label: Dumplings
    text: Drop in walnut-size spoonfuls of dough. Cover and simmer on low, without lifting the lid, until they are dry inside and the chicken is 165°F.
    activeSeconds: 80
    timerSeconds: 690
    equipment: [large pot, medium bowl]
  - label: Serve
    text: Taste the stew for salt and ladle it into bowls with the dumplings.
    activeSeconds: 40
    equipment: [large pot]
