title: Smoky Chicken Tacos
description: Chicken thighs charred with chipotle and smoked paprika, piled into warm tortillas with avocado and lime-pickled onion.
cuisine: Mexican
form: tacos
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 2 tbsp chipotles in adobo
  - 2 tsp smoked paprika
  - 1 tsp ground cumin
  - 1 1/4 tsp salt
  - 2 tbsp vegetable oil
  - 1 red onion
  - 2 limes
  - 2 avocados
  - 1/2 bunch cilantro
  - 12 corn tortillas
quickest:
  - label: Pickle onion
    text: Slice the onion paper-thin. Scrunch it in a bowl with the juice of the limes and 1/4 tsp salt.
    activeSeconds: 150
    equipment: [cutting board, small bowl]
    uses: [red onion, limes, 1/4 tsp salt]
  - label: Cut
    text: Slice the avocados onto the dinner plates. Mince the chipotles, then cut the chicken into 1/2-inch strips.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [avocados, chipotles in adobo, boneless skinless chicken thighs]
  - label: Sear
    text: Heat the oil in a large skillet on high. Spread the chicken in it and wash your hands. Sprinkle with 1 tsp salt and leave until deeply browned underneath.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken thighs, 1 tsp salt]
  - label: Tortillas
    text: Toast the tortillas a few at a time in a second, dry skillet on high until soft and spotted. Stack them in a towel.
    activeSeconds: 240
    equipment: [second skillet]
    uses: [corn tortillas]
  - label: Glaze
    text: Stir the chipotles, paprika, cumin and 1/4 cup water into the chicken. Cook on medium until sticky and 165°F inside.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [large skillet]
    uses: [chipotles in adobo, smoked paprika, ground cumin]
  - label: Fill
    text: Fill the tortillas with chicken, avocado and pickled onion. Tear the cilantro over.
    activeSeconds: 90
    uses: [cilantro]
    dependsOn: [Glaze]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 475°F with a rack near the top.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [oven]
  - label: Cut
    text: Cut the onion into thin wedges, quarter the limes and mince the chipotles.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [red onion, limes, chipotles in adobo]
  - label: Rub
    text: On a sheet pan, rub the whole thighs and the onion with the oil, chipotles, paprika, cumin and salt. Spread them out and wash your hands.
    activeSeconds: 150
    equipment: [sheet pan]
    uses: [boneless skinless chicken thighs, vegetable oil, smoked paprika, ground cumin, salt]
  - label: Roast
    text: Roast until the edges char and the chicken reaches 165°F. Warm the tortillas, wrapped in foil, on the rack below.
    activeSeconds: 45
    timerSeconds: 960
    equipment: [sheet pan]
    uses: [corn tortillas]
    dependsOn: [Heat oven]
  - label: Avocados
    text: Slice the avocados and roughly chop the cilantro.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [avocados, cilantro]
  - label: Shred
    text: Shred the chicken in its juices with two forks and squeeze the limes over. Pile into the tortillas with the onion, avocado and cilantro.
    activeSeconds: 180
    equipment: [sheet pan]
