title: Lemon Garlic Shrimp Linguine
description: Sweet seared shrimp and plenty of garlic in a white wine butter sauce, sharpened at the last second with lemon.
cuisine: Italian
form: pasta
mainProtein: shellfish
servings: 4
ingredients:
  - 12 oz linguine
  - 1 lb large shrimp, bought peeled and deveined
  - 5 cloves garlic
  - 1 lemon
  - 1/2 bunch parsley
  - 1/2 cup dry white wine
  - 3 tbsp butter
  - 2 tbsp olive oil
  - 1/2 tsp red pepper flakes, at the table
  - 3/4 tsp salt
quickest:
  - label: Boil water
    text: Put a large covered pot of salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Chop
    text: Thinly slice the garlic and chop the parsley. Grate the zest from the lemon, then halve it.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [garlic, parsley, lemon]
  - label: Season
    text: Put the lemon zest and 1/2 tsp salt in a bowl. Pat the shrimp dry, toss them in it and wash your hands.
    activeSeconds: 120
    equipment: [medium bowl]
    uses: [large shrimp, 1/2 tsp salt]
  - label: Linguine
    text: Stir the linguine into the boiling water and cook until it still has a firm center.
    activeSeconds: 20
    timerSeconds: 540
    equipment: [large pot]
    uses: [linguine]
  - label: Shrimp
    text: Heat the oil in a large skillet over medium-high. Sear the shrimp until pink and opaque, about 90 seconds a side. Lift onto a dinner plate.
    activeSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Sauce
    text: On medium-low, stir the garlic in 1 tbsp butter until fragrant. Off the heat, add the wine and 1/4 tsp salt, then simmer until reduced by half and it no longer tastes sharp.
    activeSeconds: 75
    timerSeconds: 195
    equipment: [large skillet]
    uses: [garlic, 1 tbsp butter, dry white wine, 1/4 tsp salt]
  - label: Toss
    text: Lift the linguine into the skillet. Toss with 2 tbsp butter and 1/2 cup pasta water until glossy, then add the shrimp, parsley and lemon juice. Pass the pepper flakes at the table.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [2 tbsp butter, parsley, lemon, red pepper flakes]
    dependsOn: [Linguine]
dishSaverNote: The shrimp are poached in the pasta instead of seared, and the sauce is creamier.
dishSaver:
  - label: Garlic
    text: Peel the garlic and grate it into a wide pot. Add the oil and stir over medium heat until fragrant.
    activeSeconds: 210
    equipment: [large pot]
    uses: [garlic, olive oil]
  - label: Boil
    text: Add the wine, salt and 4 cups water. Cover and bring to a boil over high heat.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [large pot]
    uses: [dry white wine, salt]
  - label: Linguine
    text: Ease the linguine under the liquid. Boil uncovered, turning it often, until nearly tender with a shallow pool of broth left.
    activeSeconds: 60
    timerSeconds: 540
    equipment: [large pot]
    uses: [linguine]
  - label: Poach
    text: Bury the shrimp in the pasta, cover and cook on medium-low until pink and opaque throughout.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large pot]
    uses: [large shrimp]
  - label: Finish
    text: Off the heat, grate in the lemon zest, squeeze in the juice and toss with the butter. Snip the parsley over and taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 150
    equipment: [large pot]
    uses: [lemon, butter, parsley, red pepper flakes]
