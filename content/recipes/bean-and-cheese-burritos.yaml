title: Bean and Cheese Burritos
description: Garlicky pinto beans, mashed until creamy and rolled up with rice, avocado and melting cheddar.
cuisine: Mexican
form: tacos
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans pinto beans
  - 3 cloves garlic
  - 1 1/2 tsp ground cumin
  - 2 cups cooked rice, from microwave pouches
  - 4 large flour tortillas, burrito size
  - 6 oz shredded cheddar
  - 1 avocado
  - 3 tbsp vegetable oil
  - 1/4 tsp salt
  - 1 cup salsa, at the table
substitutions:
  - { replace: salsa, with: [nothing] }
quickest:
  - label: Cut
    text: Mince the garlic and slice the avocado.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [garlic, avocado]
  - label: Beans
    text: Sizzle the garlic and cumin in 2 tbsp oil in a saucepan on medium-high. Add the beans with about half their liquid and the salt, and simmer.
    activeSeconds: 130
    timerSeconds: 180
    equipment: [saucepan]
    uses: [2 tbsp vegetable oil, ground cumin, pinto beans, salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 90
    equipment: [microwave]
    uses: [cooked rice]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until floppy.
    activeSeconds: 20
    timerSeconds: 40
    equipment: [microwave]
    uses: [flour tortillas]
  - label: Mash
    text: Mash the beans over the heat until thick enough to mound on a spoon. Taste for salt and turn off the heat.
    activeSeconds: 120
    equipment: [saucepan]
  - label: Roll
    text: Pile the cheddar, beans, rice and avocado across the middle of each tortilla. Fold in the sides and roll up tightly.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [shredded cheddar]
    dependsOn: [Rice, Tortillas]
  - label: Toast
    text: Toast the burritos in 1 tbsp oil in a large skillet on medium-high, seam down first, until golden on both sides. Pass the salsa at the table.
    activeSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, salsa]
dishSaverNote: The burritos are soft and steamy, taqueria style, rather than toasted.
dishSaver:
  - label: Cut
    text: Mince the garlic and slice the avocado.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [garlic, avocado]
  - label: Beans
    text: Sizzle the garlic and cumin in the oil in a saucepan on medium. Add the beans with about half their liquid and the salt, and simmer.
    activeSeconds: 140
    timerSeconds: 390
    equipment: [saucepan]
    uses: [vegetable oil, ground cumin, pinto beans, salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 90
    equipment: [microwave]
    uses: [cooked rice]
  - label: Mash
    text: Mash the beans over the heat until thick enough to mound on a spoon. Off the heat, fold in the cheddar and taste for salt.
    activeSeconds: 120
    equipment: [saucepan]
    uses: [shredded cheddar]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until floppy.
    activeSeconds: 20
    timerSeconds: 40
    equipment: [microwave]
    uses: [flour tortillas]
  - label: Roll
    text: Pile the beans, rice and avocado across the middle of each tortilla. Fold in the sides and roll up tightly. Pass the salsa at the table.
    activeSeconds: 220
    equipment: [cutting board]
    uses: [salsa]
    dependsOn: [Rice, Tortillas]
