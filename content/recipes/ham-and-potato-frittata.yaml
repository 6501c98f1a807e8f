title: Ham and Potato Frittata
description: Golden potatoes, ham and cheddar set in softly puffed eggs, cut into wedges and served with dressed greens.
cuisine: Italian
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 1 lb Yukon Gold potatoes
  - 6 oz ham, in one thick slice
  - 4 scallions
  - 4 oz shredded cheddar
  - 1/4 cup milk
  - 5 oz salad greens
  - 1 tbsp red wine vinegar
  - 4 tbsp olive oil
  - 3/4 tsp salt
quickest:
  - label: Dice
    text: Cut the potatoes, skins on, into 1/2-inch cubes.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [Yukon Gold potatoes]
  - label: Steam
    text: Microwave the potatoes with 1/4 tsp salt and a splash of water in a covered bowl until just tender.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [microwave, medium bowl]
    uses: [Yukon Gold potatoes, 1/4 tsp salt]
  - label: Chop
    text: Dice the ham and slice the scallions.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [ham, scallions]
  - label: Beat
    text: Beat the eggs with the milk and 1/4 tsp salt, then stir in half the cheddar.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [eggs, milk, 1/4 tsp salt, 2 oz shredded cheddar]
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [broiler]
  - label: Brown
    text: Heat 2 tbsp oil in a large broiler-safe skillet on medium-high. Drain the potatoes and fry them with the ham and scallions until golden at the edges.
    activeSeconds: 70
    timerSeconds: 240
    equipment: [large skillet, medium bowl]
    uses: [2 tbsp olive oil, ham, scallions]
  - label: Set
    text: Turn the heat to medium-low and pour in the eggs. Stir until big curds form, then smooth the top and cook until the edge sets.
    activeSeconds: 70
    timerSeconds: 150
    equipment: [large skillet, large bowl]
    batchServings: 6
  - label: Broil
    text: Add the remaining cheddar. Broil until puffed and golden, with no liquid egg when you cut into the center.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
    uses: [2 oz shredded cheddar]
    dependsOn: [Broiler]
  - label: Salad
    text: Whisk the vinegar, 2 tbsp oil and 1/4 tsp salt. Put the greens on the plates and spoon it over them.
    activeSeconds: 80
    equipment: [small bowl]
    uses: [red wine vinegar, 2 tbsp olive oil, 1/4 tsp salt, salad greens]
  - label: Serve
    text: Minding the hot handle, loosen the frittata and cut it into wedges.
    activeSeconds: 70
    equipment: [large skillet]
dishSaver:
  - label: Dice
    text: Cut the potatoes, skins on, into 1/2-inch cubes.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [Yukon Gold potatoes]
  - label: Fry
    text: Heat 2 tbsp oil in a large broiler-safe skillet on medium. Add the potatoes and 1/4 tsp salt. Cover and cook, stirring now and then, until golden and tender.
    activeSeconds: 60
    timerSeconds: 600
    equipment: [large skillet]
    uses: [2 tbsp olive oil, Yukon Gold potatoes, 1/4 tsp salt]
  - label: Chop
    text: Dice the ham and slice the scallions.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [ham, scallions]
  - label: Beat
    text: Beat the eggs with the milk and 1/4 tsp salt, then stir in half the cheddar.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [eggs, milk, 1/4 tsp salt, 2 oz shredded cheddar]
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [broiler]
  - label: Ham
    text: Stir in the ham and scallions and cook uncovered until they sizzle.
    activeSeconds: 20
    timerSeconds: 100
    equipment: [large skillet]
    uses: [ham, scallions]
  - label: Set
    text: Turn the heat to medium-low and pour in the eggs. Stir until big curds form, then smooth the top and cook until the edge sets.
    activeSeconds: 70
    timerSeconds: 150
    equipment: [large skillet, large bowl]
    batchServings: 6
  - label: Broil
    text: Add the remaining cheddar. Broil until puffed and golden, with no liquid egg when you cut into the center.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
    uses: [2 oz shredded cheddar]
    dependsOn: [Broiler]
  - label: Salad
    text: Shake the greens in their bag or tub with the vinegar, 2 tbsp oil and 1/4 tsp salt.
    activeSeconds: 70
    uses: [red wine vinegar, 2 tbsp olive oil, 1/4 tsp salt, salad greens]
  - label: Serve
    text: Minding the hot handle, loosen the frittata and cut it into wedges.
    activeSeconds: 70
    equipment: [large skillet]
