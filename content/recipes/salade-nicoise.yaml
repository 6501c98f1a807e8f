title: Salade Niçoise
description: Warm potatoes, snappy green beans, jammy eggs and good tuna, laid out in piles under a mustard vinaigrette.
cuisine: French
form: salad
mainProtein: fish
servings: 4
ingredients:
  - 2 (5 oz) cans oil-packed tuna, drained
  - 1 lb baby potatoes
  - 8 oz green beans, trimmed
  - 4 eggs
  - 10 oz cherry tomatoes
  - 1/2 cup pitted kalamata olives
  - 1 tbsp Dijon mustard
  - 2 tbsp red wine vinegar
  - 6 tbsp olive oil
  - 2 tsp salt
substitutions:
  - { replace: kalamata olives, with: [nothing] }
quickest:
  - label: Boil water
    text: Bring 2 inches of water to a boil in a large covered saucepan with 1 1/2 tsp salt.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [saucepan]
    uses: [1 1/2 tsp salt]
  - label: Halve
    text: Halve the potatoes and the tomatoes.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [baby potatoes, cherry tomatoes]
  - label: Potatoes
    text: Microwave the potatoes with 2 tbsp water in a covered bowl until a knife slides in.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [microwave, medium bowl]
  - label: Eggs
    text: Lower the eggs into the saucepan and keep it at a gentle boil.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [saucepan]
    uses: [eggs]
  - label: Dressing
    text: Whisk the mustard, vinegar and 1/2 tsp salt in a small bowl, then whisk in the oil. Taste for sharpness and salt.
    activeSeconds: 100
    equipment: [small bowl]
    uses: [Dijon mustard, red wine vinegar, 1/2 tsp salt, olive oil]
  - label: Beans
    text: Add the green beans to the eggs and boil until just tender.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [saucepan]
    uses: [green beans]
  - label: Peel
    text: Drain, and cool the beans and eggs under cold water. Peel and halve the eggs.
    activeSeconds: 190
    equipment: [colander, saucepan]
  - label: Arrange
    text: Drain the potatoes and toss with a third of the dressing. Arrange on plates with the beans, eggs, tomatoes, olives and tuna, and spoon on the rest.
    activeSeconds: 140
    equipment: [medium bowl]
    uses: [pitted kalamata olives, oil-packed tuna]
    dependsOn: [Potatoes]
dishSaverNote: The vegetables are tossed together in the dressing rather than laid out in piles.
dishSaver:
  - label: Boil water
    text: Bring 2 inches of water to a boil in a covered pot with 1 1/2 tsp salt.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [large pot]
    uses: [1 1/2 tsp salt]
  - label: Halve
    text: Halve the potatoes and the tomatoes.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [baby potatoes, cherry tomatoes]
  - label: Potatoes
    text: Add the potatoes, cover and boil.
    activeSeconds: 15
    timerSeconds: 330
    equipment: [large pot]
  - label: Eggs
    text: Lower in the eggs and keep the pot at a gentle boil.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [large pot]
    uses: [eggs]
  - label: Beans
    text: Add the green beans and boil until they and the potatoes are just tender.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [large pot]
    uses: [green beans]
  - label: Peel
    text: Drain against the lid, fill the pot with cold water and drain again. Tip everything onto the board, then peel and halve the eggs.
    activeSeconds: 220
    equipment: [large pot]
  - label: Dress
    text: Whisk the mustard, vinegar, 1/2 tsp salt and the oil in the empty pot. Toss in the potatoes, beans and tomatoes, and taste.
    activeSeconds: 130
    equipment: [large pot]
    uses: [Dijon mustard, red wine vinegar, 1/2 tsp salt, olive oil]
  - label: Serve
    text: Spoon onto plates, top with the eggs, olives and tuna, and scrape the last of the dressing over them.
    activeSeconds: 90
    uses: [pitted kalamata olives, oil-packed tuna]
