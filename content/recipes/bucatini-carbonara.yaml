title: Bucatini Carbonara
description: Eggs, pecorino and the fat from crisp pancetta become a golden sauce with no cream at all. Be generous with the pepper.
cuisine: Italian
form: pasta
mainProtein: pork
servings: 4
ingredients:
  - 12 oz bucatini
  - 6 oz pancetta, bought diced
  - 4 eggs
  - 3 oz pecorino romano, finely grated
  - 1 tbsp olive oil
  - 1 1/2 tsp black pepper
quickest:
  - label: Boil water
    text: Set a large covered pot of lightly salted water over high heat. The pork and cheese bring plenty more salt.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Beat eggs
    text: Beat the eggs with three quarters of the pecorino until no streaks of white remain.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [eggs, 2 1/4 oz pecorino romano]
  - label: Bucatini
    text: Drop the bucatini into the boiling water, stir well and cook until al dente.
    activeSeconds: 20
    timerSeconds: 540
    equipment: [large pot]
    uses: [bucatini]
  - label: Pancetta
    text: Start the pancetta and oil in a cold large skillet. Cook over medium heat until the edges crisp and the fat runs clear.
    activeSeconds: 30
    timerSeconds: 510
    equipment: [large skillet]
    uses: [pancetta, olive oil]
  - label: Coat
    text: Add the pepper to the skillet, lift in the bucatini and toss. Take it off the heat and wait for the sizzle to stop.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [black pepper]
    dependsOn: [Bucatini]
  - label: Sauce
    text: Whisk 1/2 cup hot pasta water into the eggs. Pour over the pasta and toss on the lowest heat until the sauce clings like custard. Taste for salt and top with the remaining pecorino.
    activeSeconds: 150
    equipment: [large skillet, medium bowl]
    uses: [3/4 oz pecorino romano]
dishSaver:
  - label: Render
    text: Cook the pancetta in the oil in a wide pot over medium heat until crisp.
    activeSeconds: 30
    timerSeconds: 450
    equipment: [large pot]
    uses: [pancetta, olive oil]
  - label: Kettle
    text: Boil 4 1/2 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [kettle]
  - label: Beat eggs
    text: Beat the eggs with three quarters of the pecorino until no streaks of white remain.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [eggs, 2 1/4 oz pecorino romano]
  - label: Pepper broth
    text: Spoon the pancetta onto a dinner plate and toast the pepper in the fat. Off the heat, add the boiling water, standing back. Set on high until it bubbles.
    activeSeconds: 90
    timerSeconds: 45
    equipment: [large pot]
    uses: [black pepper]
    dependsOn: [Kettle]
  - label: Bucatini
    text: Bend the bucatini into the pot. Boil uncovered, turning often, until al dente with about 1/2 cup starchy liquid left.
    activeSeconds: 60
    timerSeconds: 630
    equipment: [large pot]
    uses: [bucatini]
  - label: Cool
    text: Take the pot off the heat, toss once and let it stand so that the eggs will not scramble.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large pot]
  - label: Sauce
    text: Pour in the eggs and toss hard on the lowest heat until the sauce clings like custard. Add the pancetta, taste for salt and top with the remaining pecorino.
    activeSeconds: 180
    equipment: [large pot, medium bowl]
    uses: [3/4 oz pecorino romano]
