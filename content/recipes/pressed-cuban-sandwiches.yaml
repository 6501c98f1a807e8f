title: Pressed Cuban Sandwiches
description: Ham, Swiss and pickles flattened until the crust crackles. A garlicky orange mojo seasons the meat and dresses the watercress.
cuisine: Caribbean
form: sandwich
mainProtein: pork
servings: 4
ingredients:
  - 4 hoagie rolls
  - 12 oz deli ham
  - 6 oz sliced Swiss cheese
  - 3/4 cup dill pickle chips
  - 3 tbsp yellow mustard
  - 3 tbsp butter
  - 3 oranges
  - 1 lime
  - 1 clove garlic
  - 1/2 tsp ground cumin
  - 2 tbsp olive oil
  - 1/4 tsp salt
  - 4 oz watercress
quickest:
  - label: Mojo
    text: Mince the garlic. Whisk it in a large bowl with 1/4 cup juice from the oranges, the lime juice, oil, cumin and salt.
    activeSeconds: 220
    equipment: [cutting board, large bowl]
    uses: [garlic, 1 orange, lime, olive oil, ground cumin, salt]
  - label: Build
    text: Split the rolls and spread with mustard. Layer in the cheese, pickles and ham, and spoon a little mojo over the ham.
    activeSeconds: 240
    prepSeconds: 200
    equipment: [cutting board]
    uses: [hoagie rolls, yellow mustard, sliced Swiss cheese, dill pickle chips, deli ham]
  - label: Press
    text: Melt half the butter in two skillets on medium. Add the sandwiches, cover with foil and weigh down with heavy pots until golden.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [1 1/2 tbsp butter]
  - label: Oranges
    text: Cut the peel off the remaining oranges and slice them into half-moons.
    activeSeconds: 160
    equipment: [cutting board]
    uses: [2 oranges]
  - label: Flip
    text: Add the remaining butter, flip the sandwiches and press again until the cheese runs and the ham is hot through.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet, second skillet]
    continuesBatch: true
    uses: [1 1/2 tbsp butter]
  - label: Salad
    text: Toss the watercress and oranges in the remaining mojo.
    activeSeconds: 60
    equipment: [large bowl]
    uses: [watercress]
  - label: Serve
    text: Cut the sandwiches on a long diagonal and serve with the salad.
    activeSeconds: 45
    dependsOn: [Flip]
dishSaverNote: The sandwiches are pressed in the oven, with the garlic and orange on the crust instead of the ham.
dishSaver:
  - label: Heat oven
    text: Put a heavy ovenproof pan in the oven to use as a press, and heat to 450°F.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [oven]
  - label: Garlic butter
    text: Mince the garlic and mash it on the board with the butter, cumin and a little grated orange zest.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [garlic, butter, ground cumin]
  - label: Build
    text: Split the rolls and fill with the mustard, cheese, pickles and ham. Smear the outsides with garlic butter and line them up on a foil-lined sheet pan.
    activeSeconds: 330
    prepSeconds: 270
    equipment: [cutting board, sheet pan]
    uses: [hoagie rolls, yellow mustard, sliced Swiss cheese, dill pickle chips, deli ham]
  - label: Bake
    text: Flatten the sandwiches and lay foil over them. Wearing mitts, set the hot pan on top. Bake until crisp and hot through.
    activeSeconds: 60
    timerSeconds: 660
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Salad
    text: Peel and slice the oranges. Lay them on the plates with the watercress and dress with the lime juice, oil and salt.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [oranges, watercress, lime, olive oil, salt]
  - label: Serve
    text: Lift off the hot press with mitts. Cut the sandwiches on a long diagonal.
    activeSeconds: 60
    dependsOn: [Bake]
