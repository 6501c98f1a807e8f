title: Turkey Cheeseburgers
description: A spoonful of mayonnaise and a few crumbs keep these patties juicy. Blistered snap peas stand in for fries.
cuisine: American
form: sandwich
mainProtein: turkey
servings: 4
ingredients:
  - 1 1/4 lb ground turkey, 93% lean
  - 1/3 cup panko
  - 4 tbsp mayonnaise
  - 1 tbsp Worcestershire sauce
  - 1 tsp onion powder
  - 4 slices cheddar
  - 4 hamburger buns
  - 1 tomato
  - 4 leaves romaine
  - 12 oz snap peas, bought trimmed
  - 2 tbsp vegetable oil
  - 3/4 tsp salt
substitutions:
  - { replace: cheddar, with: [vegan cheese] }
quickest:
  - label: Shape
    text: Mix the turkey, panko, 2 tbsp mayonnaise, Worcestershire, onion powder and 1/2 tsp salt. With wet hands, shape a 1/2-inch patty per person. Wash your hands.
    activeSeconds: 240
    equipment: [large bowl]
    uses:
      [ground turkey, panko, 2 tbsp mayonnaise, Worcestershire sauce, onion powder, 1/2 tsp salt]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Sear the patties, without pressing, until well browned underneath.
    activeSeconds: 80
    timerSeconds: 270
    equipment: [large skillet, large bowl]
    batchServings: 4
    uses: [1 tbsp vegetable oil]
  - label: Slice
    text: Slice the tomato and tear the romaine to fit the buns.
    activeSeconds: 70
    equipment: [cutting board]
    uses: [tomato, romaine]
  - label: Flip
    text: Turn the patties and top with the cheddar. Cover and cook on medium-low until they are 165°F in the center.
    activeSeconds: 50
    timerSeconds: 300
    equipment: [large skillet]
    continuesBatch: true
    uses: [cheddar]
  - label: Snap peas
    text: Cook the snap peas in a second skillet on high with 1 tbsp oil and 1/4 tsp salt, tossing now and then, until blistered but crisp.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [second skillet]
    uses: [snap peas, 1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Toast
    text: Toast the buns lightly in the toaster.
    activeSeconds: 30
    timerSeconds: 140
    equipment: [toaster]
    uses: [hamburger buns]
  - label: Build
    text: Spread the buns with 2 tbsp mayonnaise and fill with the lettuce, patties and tomato. Serve with the snap peas.
    activeSeconds: 110
    equipment: [large skillet, second skillet]
    uses: [2 tbsp mayonnaise]
    dependsOn: [Toast]
dishSaver:
  - label: Shape
    text: Mix the turkey, panko, 2 tbsp mayonnaise, Worcestershire, onion powder and 1/2 tsp salt. With wet hands, shape a 1/2-inch patty per person. Wash your hands.
    activeSeconds: 240
    equipment: [large bowl]
    uses:
      [ground turkey, panko, 2 tbsp mayonnaise, Worcestershire sauce, onion powder, 1/2 tsp salt]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Sear the patties, without pressing, until well browned underneath.
    activeSeconds: 80
    timerSeconds: 270
    equipment: [large skillet, large bowl]
    batchServings: 4
    uses: [1 tbsp vegetable oil]
  - label: Flip
    text: Turn the patties and top with the cheddar. Cover and cook on medium-low until they are 165°F in the center.
    activeSeconds: 50
    timerSeconds: 300
    equipment: [large skillet]
    continuesBatch: true
    uses: [cheddar]
  - label: Toast
    text: Toast the buns lightly in the toaster.
    activeSeconds: 30
    timerSeconds: 140
    equipment: [toaster]
    uses: [hamburger buns]
  - label: Dress buns
    text: Spread the buns with 2 tbsp mayonnaise. Slice the tomato on a dinner plate and divide it and the romaine among them.
    activeSeconds: 130
    uses: [2 tbsp mayonnaise, tomato, romaine]
    dependsOn: [Toast]
  - label: Snap peas
    text: Put the patties in the buns and wipe out the pan. On high, toss the snap peas with 1 tbsp oil and 1/4 tsp salt until blistered, and serve at once.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [large skillet]
    uses: [snap peas, 1 tbsp vegetable oil, 1/4 tsp salt]
