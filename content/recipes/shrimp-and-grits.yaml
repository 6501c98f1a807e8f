title: Shrimp and Grits
description: Shrimp cooked in bacon fat with garlic and tomatoes, spooned over creamy cheddar grits.
cuisine: American
form: bowl
mainProtein: shellfish
servings: 4
ingredients:
  - 1 1/4 lb shrimp, bought peeled, thawed if frozen
  - 1 cup quick grits
  - 2 cups milk
  - 4 oz shredded cheddar
  - 4 slices bacon
  - 10 oz cherry tomatoes
  - 4 scallions
  - 2 cloves garlic
  - 1/2 lemon
  - 3/4 tsp salt
  - 2 tsp hot sauce, optional, at the table
quickest:
  - label: Heat milk
    text: Bring the milk, 2 1/4 cups water and 1/2 tsp salt to a simmer in a large saucepan on medium-high. Watch that it does not foam over.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [saucepan]
    uses: [milk, 1/2 tsp salt]
  - label: Cut
    text: Slice the scallions and garlic, halve the tomatoes and move them off the board. Cut the bacon into thin strips and wash your hands.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [scallions, garlic, cherry tomatoes, bacon]
  - label: Bacon
    text: Fry the bacon in a large skillet on medium-high, stirring now and then, until crisp.
    activeSeconds: 25
    timerSeconds: 330
    equipment: [large skillet]
    uses: [bacon]
  - label: Grits
    text: Whisk the grits into the saucepan. Cover and cook on low, stirring a few times, until thick and soft.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [saucepan]
    uses: [quick grits]
  - label: Shrimp
    text: Spoon the bacon onto paper towels. Dry the shrimp, add them to the fat with the garlic and 1/4 tsp salt and wash your hands. Cook, turning once, until pink outside.
    activeSeconds: 120
    timerSeconds: 100
    equipment: [large skillet]
    batchServings: 4
    uses: [shrimp, garlic, 1/4 tsp salt]
  - label: Tomatoes
    text: Add the tomatoes, 1/4 cup water and a good squeeze of lemon. Scrape the pan and simmer until the shrimp are opaque.
    activeSeconds: 40
    timerSeconds: 100
    equipment: [large skillet]
    uses: [cherry tomatoes, lemon]
  - label: Cheese
    text: Off the heat, stir the cheddar into the grits, with a splash of water if they are stiff.
    activeSeconds: 60
    equipment: [saucepan]
    uses: [shredded cheddar]
  - label: Serve
    text: Taste both pans for salt. Spoon the shrimp and juices over the grits and top with the bacon and scallions. Pass the hot sauce at the table.
    activeSeconds: 80
    equipment: [saucepan, large skillet]
    uses: [scallions, hot sauce]
dishSaver:
  - label: Heat milk
    text: Bring the milk, 2 1/4 cups water and 1/2 tsp salt to a simmer in a large saucepan on medium-high. Watch that it does not foam over.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [saucepan]
    uses: [milk, 1/2 tsp salt]
  - label: Bacon
    text: Lay the whole bacon slices in a large skillet on medium and wash your hands. Fry, turning once, until crisp.
    activeSeconds: 40
    timerSeconds: 450
    equipment: [large skillet]
    batchServings: 8
    uses: [bacon]
  - label: Grits
    text: Whisk the grits into the saucepan. Cover and cook on low, stirring a few times, until thick and soft.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [saucepan]
    uses: [quick grits]
  - label: Tomatoes
    text: Drain the bacon on paper towels. Peel the garlic, crack it under a can and cook it in the fat with the whole tomatoes, covered, until they split.
    activeSeconds: 90
    timerSeconds: 240
    equipment: [large skillet]
    uses: [cherry tomatoes, garlic]
  - label: Shrimp
    text: Squash the tomatoes and discard the garlic. Add the shrimp, 1/4 tsp salt and a good squeeze of lemon. Cook on medium-high, turning once, until opaque.
    activeSeconds: 70
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [shrimp, 1/4 tsp salt, lemon]
  - label: Cheese
    text: Off the heat, stir the cheddar into the grits, with a splash of water if they are stiff.
    activeSeconds: 60
    equipment: [saucepan]
    uses: [shredded cheddar]
  - label: Serve
    text: Taste both pans for salt. Spoon the shrimp over the grits, crumble on the bacon and snip the scallions on top. Pass the hot sauce at the table.
    activeSeconds: 90
    equipment: [saucepan, large skillet]
    uses: [scallions, hot sauce]
