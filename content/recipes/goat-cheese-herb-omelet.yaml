title: Goat Cheese and Herb Omelet
description: Soft, buttery eggs flecked with chives and tarragon, folded over melting goat cheese. With salad and bread, it is how France eats on a tired night.
cuisine: French
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 10 eggs
  - 4 oz goat cheese
  - 1/2 bunch chives
  - 1/4 bunch tarragon
  - 3 tbsp butter
  - 5 oz mixed greens
  - 1/2 baguette
  - 2 tbsp olive oil
  - 2 tsp red wine vinegar
  - 1 tsp Dijon mustard
  - 1 tsp salt
quickest:
  - label: Herbs
    text: Finely chop the chives and the tarragon leaves. Slice the baguette.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [chives, tarragon, baguette]
  - label: Vinaigrette
    text: Whisk the mustard, vinegar, oil and 1/4 tsp salt in a large bowl. Set the greens on top.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [Dijon mustard, red wine vinegar, olive oil, 1/4 tsp salt, mixed greens]
  - label: Beat
    text: Beat the eggs with the chopped herbs and 3/4 tsp salt until completely smooth.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [eggs, 3/4 tsp salt]
  - label: Stir
    text: Foam the butter in two nonstick skillets over medium heat. Divide the eggs between them and stir each in turn until they form small, wet curds.
    activeSeconds: 220
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [butter]
  - label: Set
    text: Spread the eggs flat and crumble the goat cheese down the middle. Leave on low until just set, with no browning.
    activeSeconds: 50
    timerSeconds: 60
    equipment: [large skillet, second skillet]
    continuesBatch: true
    uses: [goat cheese]
  - label: Fold
    text: Fold each omelet in thirds, roll it out of the pan and cut it in half. Toss the salad and serve with the bread.
    activeSeconds: 120
    equipment: [large skillet, second skillet]
    continuesBatch: true
dishSaverNote: The omelets cook one after the other, so serve the first as soon as it is folded.
dishSaver:
  - label: Salad
    text: Whisk the mustard, vinegar, oil and 1/4 tsp salt in a bowl. Heap the greens on the dinner plates and drizzle with it. Wipe out the bowl.
    activeSeconds: 120
    equipment: [medium bowl]
    uses: [Dijon mustard, red wine vinegar, olive oil, 1/4 tsp salt, mixed greens]
  - label: Beat
    text: Snip the chives and tarragon leaves finely into the bowl. Add the eggs and 3/4 tsp salt and beat until completely smooth.
    activeSeconds: 240
    equipment: [medium bowl]
    uses: [chives, tarragon, eggs, 3/4 tsp salt]
  - label: Stir
    text: Foam half the butter in a large nonstick skillet over medium heat. Pour in half the mixture and stir until it forms small, wet curds.
    activeSeconds: 170
    equipment: [large skillet]
    batchServings: 4
    uses: [1 1/2 tbsp butter]
  - label: Set
    text: Spread the eggs flat and crumble half the goat cheese down the middle. Leave on low until just set, with no browning.
    activeSeconds: 30
    timerSeconds: 60
    equipment: [large skillet]
    continuesBatch: true
    uses: [2 oz goat cheese]
  - label: Fold
    text: Fold the omelet in thirds, divide it with the spatula and roll it onto the plates.
    activeSeconds: 60
    equipment: [large skillet]
    continuesBatch: true
  - label: Second omelet
    text: Cook and fold a second omelet with the remaining butter and the remaining goat cheese. Tear the baguette at the table.
    activeSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
    uses: [1 1/2 tbsp butter, 2 oz goat cheese, baguette]
