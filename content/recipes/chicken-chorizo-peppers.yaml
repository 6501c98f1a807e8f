title: Smoky Chicken with Chorizo and Peppers
description: Chorizo bastes chicken thighs and sweet peppers in its red oil. Green olives, sherry vinegar and garlic mayonnaise do the rest.
cuisine: Spanish
form: sheet-pan
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 4 oz Spanish chorizo
  - 3 bell peppers, red and yellow
  - 1 red onion
  - 1/2 cup pitted green olives
  - 1 clove garlic
  - 1/3 cup mayonnaise
  - 1/2 baguette
  - 3 tbsp olive oil
  - 1 tbsp sherry vinegar
  - 2 tsp smoked paprika
  - 3/4 tsp salt
substitutions:
  - { replace: green olives, with: [nothing] }
quickest:
  - label: Broiler
    text: Heat the broiler with a rack about 5 inches below it.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Slice
    text: Cut the peppers and onion into thin strips and the chorizo into coins.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [bell peppers, red onion, Spanish chorizo]
  - label: Peppers
    text: Toss the peppers and onion with 2 tbsp oil and 1/4 tsp salt on a sheet pan. Broil until softened and charred in spots.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [sheet pan]
    batchServings: 6
    uses: [2 tbsp olive oil, 1/4 tsp salt]
    dependsOn: [Broiler]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet over medium-high. Season the chicken with the paprika and 1/2 tsp salt and brown it well on one side. Wash your hands.
    activeSeconds: 130
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, boneless skinless chicken thighs, smoked paprika, 1/2 tsp salt]
  - label: Broil
    text: Stir the chorizo and olives into the peppers. Lay the chicken on top, pale side up, and broil until browned and 165°F inside.
    activeSeconds: 70
    timerSeconds: 360
    equipment: [sheet pan]
    continuesBatch: true
    uses: [pitted green olives]
    dependsOn: [Sear]
  - label: Alioli
    text: Grate the garlic into the mayonnaise and loosen it with 2 tsp water.
    activeSeconds: 80
    equipment: [small bowl]
    uses: [garlic, mayonnaise]
  - label: Serve
    text: Sprinkle the pan with the vinegar and spoon the red juices over the chicken. Serve with the alioli and torn baguette.
    activeSeconds: 70
    equipment: [sheet pan]
    uses: [sherry vinegar, baguette]
dishSaverNote: The chicken is only broiled, so it has less of a crust.
dishSaver:
  - label: Broiler
    text: Heat the broiler with a rack about 5 inches below it.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Slice
    text: Cut the peppers and onion into thin strips and the chorizo into coins.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [bell peppers, red onion, Spanish chorizo]
  - label: Peppers
    text: Toss the peppers and onion with 2 tbsp oil and 1/4 tsp salt on a foil-lined sheet pan. Broil until they start to soften.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [sheet pan]
    batchServings: 6
    uses: [2 tbsp olive oil, 1/4 tsp salt]
    dependsOn: [Broiler]
  - label: Chicken
    text: Stir the peppers and lay the chicken flat on top. Wash your hands. Spoon on 1 tbsp oil, the paprika and 1/2 tsp salt and broil until browned.
    activeSeconds: 130
    timerSeconds: 390
    equipment: [sheet pan]
    continuesBatch: true
    uses: [boneless skinless chicken thighs, 1 tbsp olive oil, smoked paprika, 1/2 tsp salt]
  - label: Broil
    text: Turn the chicken. Stir the chorizo and olives into the peppers. Broil until browned and 165°F inside.
    activeSeconds: 70
    timerSeconds: 360
    equipment: [sheet pan]
    continuesBatch: true
    uses: [pitted green olives]
  - label: Alioli
    text: Grate the garlic into the mayonnaise and loosen it with 2 tsp water.
    activeSeconds: 80
    equipment: [small bowl]
    uses: [garlic, mayonnaise]
  - label: Serve
    text: Sprinkle the pan with the vinegar and spoon the red juices over the chicken. Serve with the alioli and torn baguette.
    activeSeconds: 70
    equipment: [sheet pan]
    uses: [sherry vinegar, baguette]
