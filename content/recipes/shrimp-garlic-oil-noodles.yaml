title: Garlic Oil Noodles with Shrimp
description: Springy noodles slicked with golden garlic oil and oyster sauce, with shrimp and peas straight from the freezer.
cuisine: Chinese
form: noodles
mainProtein: shellfish
servings: 4
ingredients:
  - 12 oz ramen noodles, without seasoning packets
  - 1 lb frozen shrimp, bought peeled and deveined
  - 2 cups frozen peas
  - 10 cloves garlic
  - 3 tbsp oyster sauce
  - 2 tbsp soy sauce
  - 2 tsp sugar
  - 1 tbsp rice vinegar
  - 5 tbsp vegetable oil
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Thaw
    text: Cover the shrimp with cool water in a large bowl until they bend.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large bowl]
    uses: [frozen shrimp]
  - label: Chop
    text: Chop the garlic evenly. Stir the oyster sauce, soy sauce, sugar, vinegar and 1/4 cup water in a small bowl.
    activeSeconds: 255
    equipment: [cutting board, small bowl]
    uses: [garlic, oyster sauce, soy sauce, sugar, rice vinegar]
  - label: Garlic oil
    text: Stir the garlic in the oil in a large skillet on medium until straw colored. Spoon it onto a paper towel, leaving the oil.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [garlic, vegetable oil]
  - label: Shrimp
    text: Pat the shrimp dry, lay them in the skillet and wash your hands. Cook on medium, turning once, until pink and opaque.
    activeSeconds: 75
    timerSeconds: 240
    equipment: [large skillet, large bowl]
    batchServings: 6
    uses: [frozen shrimp]
  - label: Noodles
    text: Boil the peas and noodles until the noodles are loose and springy.
    activeSeconds: 30
    timerSeconds: 195
    equipment: [large pot]
    uses: [frozen peas, ramen noodles]
  - label: Toss
    text: Drain them and return them to the pot with the sauce, the shrimp and their oil. Toss on medium until glossy, taste for salt and top with the crisp garlic.
    activeSeconds: 135
    equipment: [large pot, colander, large skillet]
dishSaverNote: The noodles cook in the sauce and the shrimp steam on top, so both are softer.
dishSaver:
  - label: Thaw
    text: Lay the shrimp in their sealed bag in a sink of cool water until they separate and bend.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [sink]
    uses: [frozen shrimp]
  - label: Chop
    text: Chop the garlic evenly.
    activeSeconds: 195
    equipment: [cutting board]
    uses: [garlic]
  - label: Garlic oil
    text: Stir the garlic in the oil in a large pot on medium until straw colored. Spoon it onto a paper towel, leaving the oil, and turn off the heat.
    activeSeconds: 255
    equipment: [large pot]
    uses: [garlic, vegetable oil]
  - label: Boil sauce
    text: Standing back, add 3 cups water all at once, then the oyster sauce, soy sauce and sugar. Cover and bring to a boil on high.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [large pot]
    uses: [oyster sauce, soy sauce, sugar]
  - label: Noodles
    text: Push in the noodles, tip the drained shrimp on top and wash your hands. Cover and cook on medium-high until the noodles loosen.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [large pot]
    uses: [ramen noodles, frozen shrimp]
    dependsOn: [Thaw]
  - label: Toss
    text: Add the peas and toss uncovered until they are hot, the shrimp are pink and opaque and the sauce clings. Add the vinegar, taste for salt and top with the crisp garlic.
    activeSeconds: 210
    equipment: [large pot]
    uses: [frozen peas, rice vinegar]
