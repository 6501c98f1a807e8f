title: Chicken Fajitas
description: Sizzling strips of smoky chicken with sweet charred peppers and onion. All the flavor comes from cumin, paprika and lime, so there is no heat.
cuisine: Mexican
form: tacos
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb boneless skinless chicken breasts
  - 2 red bell peppers
  - 1 yellow onion
  - 1 lime
  - 2 tsp ground cumin
  - 2 tsp smoked paprika
  - 1 tsp garlic powder
  - 3 tbsp vegetable oil
  - 1 tsp salt
  - 8 flour tortillas, fajita size
  - 1/2 cup sour cream
quickest:
  - label: Slice
    text: Halve the lime and set it aside, off the board. Slice the bell peppers and onion into thin strips.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [lime, red bell peppers, yellow onion]
  - label: Peppers
    text: Heat 1 tbsp oil in a skillet on medium-high. Cook the peppers and onion with 1/4 tsp salt, tossing now and then, until soft and charred in spots. Turn the heat to low.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [second skillet]
    uses: [1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Season
    text: Cut the chicken across the grain into 1/2-inch strips. Toss on the board with the cumin, paprika, garlic powder and 3/4 tsp salt. Wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses:
      [boneless skinless chicken breasts, ground cumin, smoked paprika, garlic powder, 3/4 tsp salt]
  - label: Sear
    text: Heat 2 tbsp oil in a large skillet on medium-high. Spread out the chicken with tongs and sear until well browned underneath.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil]
  - label: Turn
    text: Turn the strips and cook until white right through, 165°F.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until soft and steaming.
    activeSeconds: 20
    timerSeconds: 50
    equipment: [microwave]
    uses: [flour tortillas]
  - label: Serve
    text: Tip the peppers in with the chicken, squeeze in the lime and toss, scraping up the browned bits. Serve with the tortillas and sour cream.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [sour cream]
    dependsOn: [Peppers, Tortillas]
dishSaver:
  - label: Slice
    text: Halve the lime and set it aside, off the board. Slice the bell peppers and onion into thin strips.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [lime, red bell peppers, yellow onion]
  - label: Peppers
    text: Heat 1 tbsp oil in a large skillet on medium-high. Cook the peppers and onion with 1/4 tsp salt, tossing now and then, until charred in spots.
    activeSeconds: 60
    timerSeconds: 390
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Season
    text: Cut the chicken across the grain into 1/2-inch strips. Toss on the board with the cumin, paprika, garlic powder and 3/4 tsp salt. Wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses:
      [boneless skinless chicken breasts, ground cumin, smoked paprika, garlic powder, 3/4 tsp salt]
  - label: Sear
    text: Slide the vegetables onto a dinner plate. Add 2 tbsp oil to the skillet, spread out the chicken and sear until well browned underneath.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil]
  - label: Turn
    text: Turn the strips and cook until white right through, 165°F.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until soft and steaming.
    activeSeconds: 20
    timerSeconds: 50
    equipment: [microwave]
    uses: [flour tortillas]
  - label: Serve
    text: Return the vegetables, squeeze in the lime and toss until sizzling again. Serve with the tortillas and sour cream.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [sour cream]
    dependsOn: [Tortillas]
