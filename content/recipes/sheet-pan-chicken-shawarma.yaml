title: Sheet Pan Chicken Shawarma
description: Turmeric-gold thighs with the charred edges of the spit, tucked into pita with roasted onion, tomatoes and garlic yogurt.
cuisine: Middle Eastern
form: sheet-pan
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 red onion
  - 10 oz cherry tomatoes
  - 4 cloves garlic
  - 1 lemon
  - 2 tsp ground cumin
  - 2 tsp ground coriander
  - 3/4 tsp ground turmeric
  - 1/2 tsp ground allspice
  - 3 tbsp olive oil
  - 1 1/4 tsp salt
  - 1 cup Greek yogurt
  - 1/4 bunch parsley
  - 4 pitas
quickest:
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Cut
    text: Halve the lemon and mince the garlic. Put the lemon and a quarter of the garlic in a small bowl. Cut the onion into thin wedges.
    activeSeconds: 240
    equipment: [cutting board, small bowl]
    uses: [lemon, garlic, red onion]
  - label: Slice chicken
    text: Move the onion and remaining garlic to a sheet pan. Cut the chicken into 1/2-inch strips and add it.
    activeSeconds: 210
    equipment: [cutting board, sheet pan]
    batchServings: 6
    uses: [boneless skinless chicken thighs]
  - label: Broil
    text: Toss it all with the tomatoes, spices, oil and 1 tsp salt, spread out and wash your hands. Broil until charred on top.
    activeSeconds: 140
    timerSeconds: 420
    equipment: [sheet pan]
    continuesBatch: true
    uses:
      [
        cherry tomatoes,
        ground cumin,
        ground coriander,
        ground turmeric,
        ground allspice,
        olive oil,
        1 tsp salt,
      ]
    dependsOn: [Heat broiler]
  - label: Sauce
    text: Squeeze half the lemon over the garlic in the small bowl. Stir in the yogurt, 1/4 tsp salt and 2 tbsp water.
    activeSeconds: 100
    equipment: [small bowl]
    uses: [Greek yogurt, 1/4 tsp salt]
  - label: Crisp
    text: Stir, spread out again and broil until the edges are crisp and the chicken is 165°F.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Serve
    text: Squeeze the remaining lemon over the pan, drizzle with yogurt and tear on the parsley. Pile into the pitas.
    activeSeconds: 75
    uses: [parsley]
    dependsOn: [Crisp, Pitas]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Cut
    text: Cut the onion into thick wedges, halve the lemon and chop the parsley.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [red onion, lemon, parsley]
  - label: Rub
    text: On a sheet pan, rub the whole thighs, onion, tomatoes and unpeeled garlic with the spices, oil and 1 tsp salt. Wash your hands.
    activeSeconds: 210
    equipment: [sheet pan]
    uses:
      [
        boneless skinless chicken thighs,
        cherry tomatoes,
        garlic,
        ground cumin,
        ground coriander,
        ground turmeric,
        ground allspice,
        olive oil,
        1 tsp salt,
      ]
  - label: Roast
    text: Roast until the chicken is well browned and at least 165°F.
    activeSeconds: 15
    timerSeconds: 1320
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Garlic
    text: Lay the pitas on the chicken to warm. Squeeze the roasted garlic onto the board and mash it with 1/4 tsp salt. Spread each pita with garlic, then yogurt.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [pitas, garlic, Greek yogurt, 1/4 tsp salt]
    dependsOn: [Roast]
  - label: Shave
    text: Slice the cooked chicken thinly and toss it in the pan with the vegetables, parsley and lemon juice. Pile into the pitas.
    activeSeconds: 170
    equipment: [cutting board, sheet pan]
