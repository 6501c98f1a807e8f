title: Tomato Soup with Grilled Cheese
description: Creamy tomato soup from a can of good tomatoes, and crisp, buttery cheddar sandwiches to dunk in it.
cuisine: American
form: soup
mainProtein: cheese
servings: 4
ingredients:
  - 1 (28 oz) can crushed tomatoes
  - 2 cups vegetable broth
  - 3 cloves garlic
  - 1/2 cup heavy cream
  - 1 tsp sugar
  - 8 slices sandwich bread
  - 8 oz cheddar, bought sliced
  - 4 tbsp butter, soft
  - 1/2 tsp salt
  - 1/4 tsp black pepper
substitutions:
  - { replace: butter, with: [] }
quickest:
  - label: Garlic
    text: Mince the garlic finely.
    activeSeconds: 70
    equipment: [cutting board]
    uses: [garlic]
  - label: Sizzle
    text: Melt 1 tbsp butter in a large pot on medium and stir in the garlic until fragrant but still pale.
    activeSeconds: 90
    equipment: [large pot]
    uses: [1 tbsp butter, garlic]
  - label: Simmer
    text: Add the tomatoes, broth, sugar and salt. Bring to a boil on high, then simmer on medium, partly covered, until the raw tomato taste has gone.
    activeSeconds: 60
    timerSeconds: 750
    equipment: [large pot]
    uses: [crushed tomatoes, vegetable broth, sugar, salt]
  - label: Assemble
    text: Sandwich the cheddar between the bread and spread 3 tbsp butter over the outsides, right to the crusts.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [sandwich bread, cheddar, 3 tbsp butter]
  - label: Griddle
    text: Divide the sandwiches between two skillets on medium-low. Cook, pressing lightly, until deep gold on both sides and molten inside.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [large skillet, second skillet]
    batchServings: 4
  - label: Finish
    text: Off the heat, whisk the cream and pepper into the soup and taste for salt. Cut the sandwiches into triangles for dunking.
    activeSeconds: 120
    equipment: [large pot, large skillet, second skillet]
    uses: [heavy cream, black pepper]
dishSaver:
  - label: Sizzle
    text: Peel the garlic and crack the cloves under a can. Sizzle them whole in 1 tbsp butter in a large pot on medium until pale gold.
    activeSeconds: 130
    equipment: [large pot]
    uses: [1 tbsp butter, garlic]
  - label: Simmer
    text: Add the tomatoes, broth, sugar and salt. Bring to a boil, then cover and simmer on low until mellow and sweet.
    activeSeconds: 60
    timerSeconds: 1020
    equipment: [large pot]
    uses: [crushed tomatoes, vegetable broth, sugar, salt]
  - label: Assemble
    text: On the dinner plates, sandwich the cheddar between the bread and spread 3 tbsp butter over the outsides.
    activeSeconds: 240
    uses: [sandwich bread, cheddar, 3 tbsp butter]
  - label: Griddle
    text: Cook the sandwiches in two batches in a large skillet on medium-low until deep gold on both sides and molten. Keep them hot on foil in a low oven.
    activeSeconds: 840
    equipment: [large skillet]
  - label: Finish
    text: Fish out the garlic. Off the heat, stir the cream and pepper into the soup and taste for salt. Serve with the sandwiches.
    activeSeconds: 120
    equipment: [large pot, large skillet]
    uses: [heavy cream, black pepper]
