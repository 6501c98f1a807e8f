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
dishSaver:
  - label: Broiler
    text: Heat the broiler with a rack in the middle of the oven.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Beat
    text: Barely melt the butter in a large, well-seasoned cast-iron skillet. Off the heat, crack in the eggs and beat with the mustard and 3/4 tsp salt. Snip in the herbs.
    activeSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [butter, eggs, Dijon mustard, 3/4 tsp salt, chives, tarragon]
  - label: Cook base
    text: Set over medium-low heat and stir slowly until curds form. Smooth the top, dot with the goat cheese and cook until the edge is firm.
    activeSeconds: 210
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
    uses: [goat cheese]
  - label: Puff
    text: Broil until the omelet is puffed and set in the center. Use a mitt on the hot handle.
    activeSeconds: 15
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
    dependsOn: [Broiler]
  - label: Serve
    text: Serve in wedges, each under a heap of greens sprinkled with the oil, vinegar and 1/4 tsp salt. Tear the baguette at the table.
    activeSeconds: 140
    uses: [mixed greens, olive oil, red wine vinegar, 1/4 tsp salt, baguette]
    dependsOn: [Puff]
