title: Warm Coconut Peanut Noodles
description: Rice noodles, broccoli and edamame in a hot, creamy satay-style sauce, all from the cupboard and the freezer.
cuisine: Thai
form: noodles
mainProtein: legume
servings: 4
ingredients:
  - 10 oz rice noodles
  - 12 oz frozen broccoli
  - 8 oz frozen shelled edamame
  - 1 (13.5 oz) can coconut milk
  - 1/2 cup peanut butter
  - 4 tbsp soy sauce
  - 2 tbsp rice vinegar
  - 2 tbsp brown sugar
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Sauce
    text: Whisk the coconut milk, peanut butter, soy sauce, vinegar and brown sugar in a saucepan on medium until smooth and steaming. Cover and turn off the heat.
    activeSeconds: 300
    equipment: [saucepan]
    uses: [coconut milk, peanut butter, soy sauce, rice vinegar, brown sugar]
  - label: Vegetables
    text: Microwave the broccoli and edamame with 2 tbsp water in a covered bowl, stirring once, until steaming hot.
    activeSeconds: 40
    timerSeconds: 450
    equipment: [microwave, large bowl]
    uses: [frozen broccoli, frozen shelled edamame]
  - label: Noodles
    text: Boil the noodles, stirring to separate them, until just tender.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large pot]
    uses: [rice noodles]
  - label: Drain
    text: Scoop out a mug of the water. Drain the noodles, rinse briefly and return them to the pot.
    activeSeconds: 60
    equipment: [colander, large pot]
  - label: Toss
    text: Add the sauce and lift in the vegetables. Toss on low, loosening with the saved water, until creamy and hot. Taste for salt and serve at once.
    activeSeconds: 105
    equipment: [large pot, saucepan, large bowl]
dishSaverNote: The noodles cook in the sauce, so it is thicker and clings more.
dishSaver:
  - label: Boil
    text: Bring the coconut milk, soy sauce, brown sugar, edamame and 2 1/2 cups water to a boil in a large pot on high.
    activeSeconds: 90
    timerSeconds: 420
    equipment: [large pot]
    uses: [coconut milk, soy sauce, brown sugar, frozen shelled edamame]
  - label: Broccoli
    text: Add the broccoli, cover and return to a boil.
    activeSeconds: 20
    timerSeconds: 150
    equipment: [large pot]
    uses: [frozen broccoli]
  - label: Noodles
    text: Push in the dry noodles. Turn them with tongs on medium until just tender, with a little liquid left.
    activeSeconds: 390
    equipment: [large pot]
    uses: [rice noodles]
  - label: Toss
    text: Off the heat, stir in the peanut butter and vinegar until creamy, adding hot water if it is stiff. Taste for salt and serve at once.
    activeSeconds: 120
    equipment: [large pot]
    uses: [peanut butter, rice vinegar]
