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
dishSaverNote: The tortillas are steamed soft instead of toasted.
dishSaver:
  - label: Pickle onion
    text: Slice the onion paper-thin. Scrunch it on a dinner plate with the juice of the limes and 1/4 tsp salt.
    activeSeconds: 150
    equipment: [cutting board]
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
  - label: Glaze
    text: Stir the chipotles, paprika, cumin and 1/4 cup water into the chicken. Cook on medium until sticky and 165°F inside.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [large skillet]
    uses: [chipotles in adobo, smoked paprika, ground cumin]
  - label: Tortillas
    text: Wrap the tortillas in a damp towel and microwave until steaming.
    activeSeconds: 30
    timerSeconds: 75
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Fill
    text: Fill the tortillas with chicken, avocado and pickled onion. Tear the cilantro over.
    activeSeconds: 90
    uses: [cilantro]
    dependsOn: [Glaze, Tortillas]
