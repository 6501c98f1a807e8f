title: Za'atar Cauliflower with Tahini
description: Deeply browned cauliflower and chickpeas tossed with za'atar, under lemony tahini, mint and pomegranate seeds.
cuisine: Middle Eastern
form: sheet-pan
mainProtein: vegetable
servings: 4
ingredients:
  - 2 lb cauliflower florets
  - 2 (15 oz) cans chickpeas, drained
  - 5 tbsp olive oil
  - 1 tsp salt
  - 2 tbsp za'atar
  - 1/2 cup tahini
  - 2 lemons
  - 1 clove garlic
  - 1/2 cup pomegranate seeds
  - 1/2 bunch mint
quickest:
  - label: Heat oven
    text: Put two sheet pans in the oven and heat it to 475°F.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [oven]
  - label: Cut
    text: Halve the florets so that each has a flat side. Halve the lemons.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [cauliflower florets, lemons]
  - label: Head start
    text: Toss the cauliflower with 3 tbsp oil and 1/2 tsp salt in a large bowl. Microwave uncovered until it begins to soften.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [microwave, large bowl]
    uses: [3 tbsp olive oil, 1/2 tsp salt]
  - label: Dry chickpeas
    text: Roll the chickpeas in a towel until they are completely dry.
    activeSeconds: 120
    uses: [chickpeas]
  - label: Roast
    text: Wearing mitts, spread the cauliflower on one hot pan, and the chickpeas with 2 tbsp oil and 1/4 tsp salt on the other. Roast until well browned.
    activeSeconds: 80
    timerSeconds: 780
    equipment: [sheet pan, second sheet pan]
    batchServings: 8
    uses: [2 tbsp olive oil, 1/4 tsp salt]
    dependsOn: [Heat oven, Head start]
  - label: Tahini
    text: Grate the garlic into the empty bowl. Whisk with the lemon juice, tahini, 1/4 tsp salt and 1/3 cup water until pale and pourable. It should taste sharp.
    activeSeconds: 200
    equipment: [large bowl]
    uses: [garlic, tahini, 1/4 tsp salt]
  - label: Finish
    text: Tip everything onto one pan and toss with the za'atar. Drizzle with tahini and scatter with pomegranate and torn mint.
    activeSeconds: 100
    equipment: [sheet pan, second sheet pan]
    uses: [za'atar, pomegranate seeds, mint]
dishSaverNote: One pan holds everything, so the chickpeas are less crisp.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 475°F with a rack at the bottom.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [oven]
  - label: Toss
    text: Snap the florets into 1-inch pieces. Toss on your largest sheet pan with the well-dried chickpeas, oil and 3/4 tsp salt.
    activeSeconds: 360
    equipment: [sheet pan]
    uses: [cauliflower florets, chickpeas, olive oil, 3/4 tsp salt]
  - label: Roast
    text: Put the pan in, even if the oven is still heating. Roast without stirring until the cauliflower is tender and dark underneath.
    activeSeconds: 15
    timerSeconds: 1320
    equipment: [sheet pan]
  - label: Tahini
    text: Grate the garlic into a small bowl. Stir in the juice of the lemons, the tahini, 1/4 tsp salt and 1/3 cup water until pale and pourable. It should taste sharp.
    activeSeconds: 210
    equipment: [small bowl]
    uses: [garlic, lemons, tahini, 1/4 tsp salt]
  - label: Finish
    text: Toss the vegetables with the za'atar. Drizzle with tahini and scatter with pomegranate and torn mint.
    activeSeconds: 75
    equipment: [sheet pan]
    uses: [za'atar, pomegranate seeds, mint]
