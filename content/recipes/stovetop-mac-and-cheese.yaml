title: Stovetop Mac and Cheese with Broccoli
description: Evaporated milk and sharp cheddar melt into a smooth sauce with no roux, and the broccoli cooks along with the macaroni.
cuisine: American
form: pasta
mainProtein: cheese
servings: 4
ingredients:
  - 12 oz macaroni
  - 12 oz broccoli florets
  - 1 (12 oz) can evaporated milk
  - 10 oz sharp cheddar, in a block
  - 2 tbsp butter
  - 2 tsp Dijon mustard
  - 1/2 tsp salt
substitutions:
  - { replace: butter, with: [] }
quickest:
  - label: Boil water
    text: Start a large covered pot of lightly salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Grate
    text: Coarsely grate the cheddar, which melts more smoothly than bagged shreds. Cut the broccoli into small bites.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [sharp cheddar, broccoli florets]
  - label: Macaroni
    text: Boil the macaroni, stirring once or twice, until it bends but is still hard in the middle.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large pot]
    uses: [macaroni]
  - label: Warm milk
    text: Warm the evaporated milk, butter, mustard and salt in a saucepan on medium until steaming. Do not let it boil.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [saucepan]
    uses: [evaporated milk, butter, Dijon mustard, salt]
  - label: Broccoli
    text: Add the broccoli to the macaroni and boil until both are just tender.
    activeSeconds: 15
    timerSeconds: 210
    equipment: [large pot]
    uses: [broccoli florets]
  - label: Melt
    text: Turn the saucepan to its lowest heat. Stir in the cheddar a handful at a time until smooth, then turn off the burner.
    activeSeconds: 120
    equipment: [saucepan]
    uses: [sharp cheddar]
  - label: Combine
    text: Drain the macaroni and broccoli, return them to the pot and stir in the sauce until it clings. Taste for salt and serve at once.
    activeSeconds: 90
    equipment: [colander, large pot, saucepan]
dishSaverNote: The macaroni is not drained, so the sauce is a little thicker and sets sooner.
dishSaver:
  - label: Boil water
    text: Bring 4 cups water and the salt to a boil in a large covered pot.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [large pot]
    uses: [salt]
  - label: Grate
    text: Coarsely grate the cheddar onto its opened wrapper. Snap the broccoli into small bites.
    activeSeconds: 240
    uses: [sharp cheddar, broccoli florets]
  - label: Macaroni
    text: Add the macaroni and simmer uncovered on medium, stirring often, until it bends but is still hard in the middle.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [large pot]
    uses: [macaroni]
  - label: Broccoli
    text: Lay the broccoli on top. Cover and cook until both are just tender and only a few spoonfuls of water are left.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large pot]
    uses: [broccoli florets]
  - label: Milk
    text: Stir in the evaporated milk, butter and mustard and heat until the edges bubble.
    activeSeconds: 45
    timerSeconds: 90
    equipment: [large pot]
    uses: [evaporated milk, butter, Dijon mustard]
  - label: Melt
    text: Off the heat, stir in the cheddar a handful at a time until smooth. Taste for salt and serve at once.
    activeSeconds: 130
    equipment: [large pot]
    uses: [sharp cheddar]
