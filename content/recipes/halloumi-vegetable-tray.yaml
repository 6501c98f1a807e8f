title: Halloumi and Summer Vegetable Tray
description: Golden slabs of squeaky Cypriot cheese over blistered potatoes, zucchini and peppers, finished with lemon and mint.
cuisine: Greek
form: sheet-pan
mainProtein: cheese
servings: 4
ingredients:
  - 1 lb halloumi
  - 1 lb Yukon Gold potatoes
  - 2 zucchini
  - 1 red bell pepper
  - 1 red onion
  - 2 tsp dried oregano
  - 1 lemon
  - 4 sprigs mint
  - 4 tbsp olive oil
  - 1/4 tsp salt
quickest:
  - label: Potatoes
    text: Cut the potatoes into 1-inch chunks. Microwave them with 2 tbsp water in a large covered bowl until barely tender.
    activeSeconds: 130
    timerSeconds: 330
    equipment: [microwave, large bowl]
    uses: [Yukon Gold potatoes]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Cut
    text: Cut the zucchini into thick half-moons, the bell pepper into wide strips and the onion into thin wedges.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [zucchini, red bell pepper, red onion]
  - label: Broil
    text: Drain the potatoes and toss all the vegetables in the bowl with 3 tbsp oil, the oregano and salt. Spread on a sheet pan and broil until blistered.
    activeSeconds: 90
    timerSeconds: 510
    equipment: [sheet pan, large bowl]
    batchServings: 4
    uses: [3 tbsp olive oil, dried oregano, salt]
    dependsOn: [Potatoes, Heat broiler]
  - label: Slice
    text: Cut the halloumi into 1/2-inch slabs and pat them dry. Halve the lemon.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [halloumi, lemon]
  - label: Halloumi
    text: Stir the vegetables, lay the halloumi on top and drizzle it with 1 tbsp oil. Broil until blotched with gold.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [sheet pan]
    continuesBatch: true
    uses: [1 tbsp olive oil]
  - label: Serve
    text: Squeeze on the lemon and tear the mint over it. Eat at once, while the cheese is soft.
    activeSeconds: 50
    equipment: [sheet pan]
    uses: [mint]
dishSaver:
  - label: Potatoes
    text: Prick the whole potatoes and microwave them on a paper towel until barely tender.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [microwave]
    uses: [Yukon Gold potatoes]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Cut
    text: Line a sheet pan with foil. Cut the zucchini into thick half-moons, the bell pepper into wide strips and the onion into thin wedges, and pile them on it.
    activeSeconds: 270
    equipment: [cutting board, sheet pan]
    uses: [zucchini, red bell pepper, red onion]
  - label: Chunk
    text: Steady the hot potatoes with a fork, cut them into 1-inch chunks and add them to the pan.
    activeSeconds: 90
    equipment: [cutting board]
    dependsOn: [Potatoes]
  - label: Broil
    text: Toss it all with 3 tbsp oil, the oregano and salt. Spread out and broil until blistered.
    activeSeconds: 80
    timerSeconds: 510
    equipment: [sheet pan]
    batchServings: 4
    uses: [3 tbsp olive oil, dried oregano, salt]
    dependsOn: [Heat broiler]
  - label: Slice
    text: Cut the halloumi into 1/2-inch slabs and pat them dry. Halve the lemon.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [halloumi, lemon]
  - label: Halloumi
    text: Stir the vegetables, lay the halloumi on top and drizzle it with 1 tbsp oil. Broil until blotched with gold.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [sheet pan]
    continuesBatch: true
    uses: [1 tbsp olive oil]
  - label: Serve
    text: Squeeze on the lemon and tear the mint over it. Eat at once, while the cheese is soft.
    activeSeconds: 50
    equipment: [sheet pan]
    uses: [mint]
