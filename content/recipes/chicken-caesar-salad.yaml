title: Chicken Caesar Salad
description: Cold romaine, hot chicken and freshly fried croutons in a lemony parmesan dressing that needs no raw egg.
cuisine: American
form: salad
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken cutlets, bought thin
  - 2 romaine hearts
  - 4 oz ciabatta
  - 2 oz parmesan, bought grated
  - 1/2 cup mayonnaise
  - 1 lemon
  - 1 clove garlic
  - 2 tsp Worcestershire sauce
  - 2 tsp Dijon mustard
  - 3 tbsp olive oil
  - 1/2 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Dry the chicken, season with the salt and pepper and wash your hands. Sear, turning once, until golden and 165°F.
    activeSeconds: 150
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
    uses: [chicken cutlets, salt, black pepper, 1 tbsp olive oil]
  - label: Croutons
    text: Tear the ciabatta into bites and fry in 2 tbsp oil in a second skillet on medium, tossing now and then, until crisp and gold.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [second skillet]
    uses: [ciabatta, 2 tbsp olive oil]
  - label: Chop
    text: Mince the garlic to a paste and halve the lemon. Chop the romaine and pat it dry.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [garlic, lemon, romaine hearts]
  - label: Dressing
    text: In a large bowl, whisk the mayonnaise, Worcestershire, mustard, garlic, half the parmesan and 2 tbsp lemon juice. Taste, and add more juice if you like.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [mayonnaise, Worcestershire sauce, Dijon mustard, 1 oz parmesan, garlic]
  - label: Toss
    text: Take both pans off the heat. Toss the romaine and croutons with the dressing and divide among the plates.
    activeSeconds: 90
    equipment: [large bowl, second skillet]
    uses: [romaine hearts]
    dependsOn: [Sear]
  - label: Slice
    text: Slice the chicken, lay it on the salad and sprinkle with the remaining parmesan.
    activeSeconds: 110
    equipment: [cutting board, large skillet]
    uses: [1 oz parmesan]
dishSaver:
  - label: Croutons
    text: Tear the ciabatta into bites and fry in 2 tbsp oil in a large skillet on medium, tossing now and then, until crisp. Tip them onto a dinner plate.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    uses: [ciabatta, 2 tbsp olive oil]
  - label: Chop
    text: Mince the garlic to a paste and halve the lemon. Chop the romaine and pat it dry.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [garlic, lemon, romaine hearts]
  - label: Sear
    text: Wipe the skillet and heat 1 tbsp oil on medium-high. Dry the chicken, season with the salt and pepper and wash your hands. Sear, turning once, until golden and 165°F.
    activeSeconds: 130
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
    uses: [chicken cutlets, salt, black pepper, 1 tbsp olive oil]
  - label: Dressing
    text: In a large bowl, whisk the mayonnaise, Worcestershire, mustard, garlic, half the parmesan and 2 tbsp lemon juice. Taste, and add more juice if you like.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [mayonnaise, Worcestershire sauce, Dijon mustard, 1 oz parmesan, garlic]
  - label: Toss
    text: Rest the chicken off the heat. Toss the romaine and croutons with the dressing and divide among the plates.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [romaine hearts]
    dependsOn: [Sear]
  - label: Slice
    text: Slice the chicken, lay it on the salad and sprinkle with the remaining parmesan.
    activeSeconds: 110
    equipment: [cutting board, large skillet]
    uses: [1 oz parmesan]
