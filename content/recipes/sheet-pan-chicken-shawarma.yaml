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
    text: Move the onion and remaining garlic to a foil-lined sheet pan. Cut the chicken into 1/2-inch strips and add it.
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
dishSaverNote: All the garlic goes on the chicken, so the sauce is plain and cool.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Cut
    text: Halve the lemon and set it aside, off the board. Mince the garlic and cut the onion into thin wedges.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [lemon, garlic, red onion]
  - label: Slice chicken
    text: Move the onion and garlic to a foil-lined sheet pan. Cut the chicken into 1/2-inch strips and add it.
    activeSeconds: 210
    equipment: [cutting board, sheet pan]
    batchServings: 6
    uses: [red onion, garlic, boneless skinless chicken thighs]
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
    text: Squeeze the lemon over the pan and tear on the parsley. Spread the pitas with the yogurt, sprinkle with 1/4 tsp salt and pile in the chicken.
    activeSeconds: 150
    uses: [lemon, parsley, Greek yogurt, 1/4 tsp salt]
    dependsOn: [Crisp, Pitas]
