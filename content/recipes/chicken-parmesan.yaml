title: Chicken Parmesan with Green Beans
description: Crunchy cutlets under marinara and blistered mozzarella, with the edges left bare so that they stay crisp.
cuisine: Italian
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken cutlets, one thin cutlet per person
  - 1 egg
  - 1 1/4 cups panko
  - 2 oz parmesan, bought grated
  - 1 1/2 cups marinara sauce
  - 4 oz shredded mozzarella
  - 1 lb green beans, bought trimmed
  - 8 oz ciabatta
  - 6 tbsp olive oil
  - 3/4 tsp salt
quickest:
  - label: Coat
    text: Beat the egg with 1/2 tsp salt in one bowl. Mix the panko and parmesan in another. Dip the chicken in the egg, then press it into the crumbs. Wash your hands.
    activeSeconds: 330
    prepSeconds: 240
    equipment: [medium bowl, large bowl]
    uses: [egg, 1/2 tsp salt, panko, parmesan, chicken cutlets]
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Heat oil
    text: Heat 5 tbsp oil in your widest skillet on medium-high until a crumb sizzles at once.
    activeSeconds: 20
    timerSeconds: 120
    equipment: [large skillet]
    uses: [5 tbsp olive oil]
  - label: Fry
    text: Lower the heat to medium. Fry the cutlets in one layer, turning once, until deep gold and 165°F.
    activeSeconds: 45
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
  - label: Beans
    text: Put the green beans, 3/4 cup water, 1/4 tsp salt and 1 tbsp oil in a saucepan. Cover and cook on medium-high until tender.
    activeSeconds: 50
    timerSeconds: 510
    equipment: [saucepan]
    uses: [green beans, 1/4 tsp salt, 1 tbsp olive oil]
  - label: Warm sauce
    text: Microwave the marinara in a small covered bowl until hot.
    activeSeconds: 30
    timerSeconds: 90
    equipment: [microwave, small bowl]
    uses: [marinara sauce]
  - label: Broil
    text: Move the cutlets to a sheet pan. Spoon a stripe of sauce down each, cover it with the mozzarella and broil until blistered.
    activeSeconds: 90
    timerSeconds: 150
    equipment: [sheet pan, large skillet, small bowl]
    batchServings: 6
    uses: [shredded mozzarella]
    dependsOn: [Broiler]
  - label: Serve
    text: Drain the beans against the lid. Serve with the chicken, torn ciabatta and the spare sauce for dipping.
    activeSeconds: 80
    equipment: [sheet pan, saucepan]
    uses: [ciabatta]
dishSaverNote: The cutlets are baked instead of fried, so the crust is paler and lighter, and the beans are roasted.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F with a rack in the upper third.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [oven]
  - label: Crumbs
    text: Line a large sheet pan with foil. On it, rub the panko, parmesan and 5 tbsp oil together until every crumb is damp and the foil is greased.
    activeSeconds: 110
    equipment: [sheet pan]
    uses: [panko, parmesan, 5 tbsp olive oil]
  - label: Coat
    text: Beat the egg with 1/2 tsp salt and turn the chicken in it. Press it into the crumbs and lay it at one end, with the spare crumbs on top. Wash your hands.
    activeSeconds: 300
    prepSeconds: 220
    equipment: [medium bowl, sheet pan]
    uses: [egg, 1/2 tsp salt, chicken cutlets]
  - label: Beans
    text: Heap the green beans at the other end and toss them with 1 tbsp oil and 1/4 tsp salt.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [green beans, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Bake
    text: Bake until the crumbs are golden and the chicken is 165°F.
    activeSeconds: 15
    timerSeconds: 750
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Melt
    text: Stir the beans. Spoon half the marinara down the middle of the cutlets, add the mozzarella and bake until it bubbles.
    activeSeconds: 70
    timerSeconds: 240
    equipment: [sheet pan]
    uses: [3/4 cup marinara sauce, shredded mozzarella]
  - label: Warm sauce
    text: Microwave the remaining marinara in a mug until hot.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [3/4 cup marinara sauce]
  - label: Serve
    text: Serve the chicken and beans with torn ciabatta and the warm marinara for dipping.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [ciabatta]
    dependsOn: [Warm sauce]
