title: Greek Salad with Oregano Chicken
description: The village salad of chunky tomatoes, cucumber and feta, with hot seared chicken on top and pita for the juices.
cuisine: Greek
form: salad
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb chicken tenders
  - 4 tomatoes, ripe
  - 1 English cucumber
  - 1/2 red onion
  - 1/2 cup pitted kalamata olives
  - 6 oz feta, in a block
  - 3 tsp dried oregano
  - 2 tbsp red wine vinegar
  - 4 pitas
  - 5 tbsp olive oil
  - 1 tsp salt
substitutions:
  - { replace: kalamata olives, with: [nothing] }
quickest:
  - label: Cut
    text: Cut the tomatoes into wedges and the cucumber into thick half-moons. Slice the onion very thinly.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [tomatoes, English cucumber, red onion]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Season the chicken with 2 tsp oregano and 3/4 tsp salt, lay it in and wash your hands. Sear until golden.
    activeSeconds: 130
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, chicken tenders, 2 tsp dried oregano, 3/4 tsp salt]
  - label: Toss
    text: In a large bowl, toss the tomatoes, cucumber, onion and olives with the vinegar, 4 tbsp oil and 1/4 tsp salt. Taste the juices.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [pitted kalamata olives, red wine vinegar, 4 tbsp olive oil, 1/4 tsp salt]
  - label: Flip
    text: Turn the chicken and cook on medium until firm and 165°F inside.
    activeSeconds: 35
    timerSeconds: 200
    equipment: [large skillet]
    continuesBatch: true
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [toaster]
    uses: [pitas]
  - label: Serve
    text: Spoon the salad and its juices onto plates. Top with the chicken, big pieces of feta and 1 tsp oregano. Serve with the pitas.
    activeSeconds: 100
    uses: [feta, 1 tsp dried oregano]
    dependsOn: [Flip, Pitas]
dishSaverNote: The dressing is made from the chicken's pan juices and goes on warm.
dishSaver:
  - label: Cut
    text: Cut the tomatoes into wedges and the cucumber into thick half-moons. Slice the onion very thinly. Divide among plates and sprinkle with 1/4 tsp salt.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [tomatoes, English cucumber, red onion, 1/4 tsp salt]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Season the chicken with 2 tsp oregano and 3/4 tsp salt, lay it in and wash your hands. Sear until golden.
    activeSeconds: 130
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, chicken tenders, 2 tsp dried oregano, 3/4 tsp salt]
  - label: Flip
    text: Turn the chicken and cook on medium until firm and 165°F inside.
    activeSeconds: 35
    timerSeconds: 200
    equipment: [large skillet]
    continuesBatch: true
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [toaster]
    uses: [pitas]
  - label: Top
    text: Turn off the heat. Top the salads with the chicken, olives and big pieces of feta.
    activeSeconds: 70
    equipment: [large skillet]
    uses: [pitted kalamata olives, feta]
  - label: Dress
    text: Stir the vinegar, 2 tbsp water, 4 tbsp oil and 1 tsp oregano into the skillet, scraping it clean. Taste, spoon over the salads and serve with the pitas.
    activeSeconds: 80
    equipment: [large skillet]
    uses: [red wine vinegar, 4 tbsp olive oil, 1 tsp dried oregano]
    dependsOn: [Pitas]
