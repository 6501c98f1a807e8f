title: Chicken with Mustard Cream
description: Bistro cutlets in a mellow Dijon and tarragon sauce, with green beans and a baguette for the last of it.
cuisine: French
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken cutlets, bought thin
  - 1 shallot
  - 2/3 cup heavy cream
  - 1/2 cup chicken broth, low-sodium
  - 2 tbsp Dijon mustard
  - 1 tsp dried tarragon
  - 12 oz green beans, trimmed
  - 1 baguette
  - 2 tbsp olive oil
  - 3/4 tsp salt
quickest:
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Dry the chicken, season with 1/2 tsp salt, lay it in and wash your hands. Sear until golden.
    activeSeconds: 130
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, chicken cutlets, 1/2 tsp salt]
  - label: Mince
    text: Slice the baguette and mince the shallot.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [baguette, shallot]
  - label: Flip
    text: Turn the cutlets and cook until firm and 165°F inside.
    activeSeconds: 25
    timerSeconds: 120
    equipment: [large skillet]
    continuesBatch: true
  - label: Beans
    text: Put the green beans in a saucepan with 1/2 cup water and 1/4 tsp salt. Cover and steam on medium-high until just tender.
    activeSeconds: 50
    timerSeconds: 420
    equipment: [saucepan]
    uses: [green beans, 1/4 tsp salt]
  - label: Sauce
    text: Cover the chicken on a dinner plate. Stir the shallot in the skillet on medium until soft. Add the broth, cream and tarragon and simmer until it coats a spoon.
    activeSeconds: 120
    timerSeconds: 180
    equipment: [large skillet]
    uses: [chicken broth, heavy cream, dried tarragon]
  - label: Finish
    text: On low, stir in the mustard. Turn the chicken and its juices in the sauce until hot, and taste for salt.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [Dijon mustard]
  - label: Serve
    text: Drain the beans and serve with the chicken, sauce and baguette.
    activeSeconds: 60
    dependsOn: [Beans]
dishSaverNote: The green beans cook in the sauce and come out coated in it.
dishSaver:
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Dry the chicken, season with 1/2 tsp salt, lay it in and wash your hands. Sear until golden.
    activeSeconds: 130
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, chicken cutlets, 1/2 tsp salt]
  - label: Mince
    text: Slice the baguette, halve the green beans and mince the shallot.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [baguette, green beans, shallot]
  - label: Flip
    text: Turn the cutlets and cook until firm and 165°F inside.
    activeSeconds: 25
    timerSeconds: 120
    equipment: [large skillet]
    continuesBatch: true
  - label: Beans
    text: Cover the chicken on a dinner plate. Soften the shallot in the skillet on medium. Add the beans, broth and 1/4 tsp salt, cover and cook until nearly tender.
    activeSeconds: 110
    timerSeconds: 270
    equipment: [large skillet]
    uses: [chicken broth, 1/4 tsp salt]
  - label: Sauce
    text: Add the cream and tarragon and simmer uncovered until the sauce coats a spoon.
    activeSeconds: 25
    timerSeconds: 150
    equipment: [large skillet]
    uses: [heavy cream, dried tarragon]
  - label: Finish
    text: On low, stir in the mustard. Turn the chicken and its juices in the sauce until hot. Taste for salt and serve with the baguette.
    activeSeconds: 140
    equipment: [large skillet]
    uses: [Dijon mustard]
