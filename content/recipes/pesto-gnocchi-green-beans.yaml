title: Pesto Gnocchi with Green Beans
description: Liguria serves its pesto with potatoes and green beans. Here gnocchi are the potatoes, and the basil is blended while the water heats.
cuisine: Italian
form: pasta
mainProtein: vegetable
servings: 4
ingredients:
  - 1 1/2 lb potato gnocchi
  - 8 oz green beans
  - 2 bunches basil
  - 1 clove garlic
  - 1/4 cup pine nuts
  - 2 oz parmesan, finely grated
  - 6 tbsp olive oil
  - 1/2 lemon
  - 1/4 tsp salt
quickest:
  - label: Boil water
    text: Fill the kettle and boil it. Meanwhile heat 2 cups well-salted water in a large covered pot on high.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [kettle, large pot]
  - label: Trim
    text: Trim the green beans and cut them into 1-inch lengths. Peel the garlic and pick the basil leaves.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [green beans, garlic]
  - label: Beans
    text: Empty the kettle into the pot, add the beans and boil until bright green and starting to soften.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large pot]
    uses: [green beans]
  - label: Pesto
    text: Blend the basil leaves, garlic, parmesan, oil, salt, half the pine nuts and 3 tbsp cold water until nearly smooth.
    activeSeconds: 210
    equipment: [blender]
    uses: [basil, garlic, parmesan, olive oil, salt, 2 tbsp pine nuts]
  - label: Gnocchi
    text: Add the gnocchi to the beans and cook until they all float.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [large pot]
    uses: [potato gnocchi]
  - label: Dress
    text: Drain, leaving 1/4 cup water in the pot. Off the heat, fold everything with the pesto and lemon juice to taste. Scatter with the remaining pine nuts.
    activeSeconds: 110
    equipment: [large pot, colander]
    uses: [lemon, 2 tbsp pine nuts]
dishSaver:
  - label: Boil water
    text: Fill the kettle and boil it. Meanwhile heat 2 cups well-salted water in a large covered pot on high.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [kettle, large pot]
  - label: Trim
    text: Snap the stems off the green beans and break them into short lengths. Peel the garlic and pick the basil leaves.
    activeSeconds: 300
    uses: [green beans, garlic]
  - label: Beans
    text: Empty the kettle into the pot, add the beans and boil until bright green and starting to soften.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large pot]
    uses: [green beans]
  - label: Pesto
    text: Blend the basil leaves, garlic, parmesan, oil, salt, half the pine nuts and 3 tbsp cold water until nearly smooth.
    activeSeconds: 210
    equipment: [blender]
    uses: [basil, garlic, parmesan, olive oil, salt, 2 tbsp pine nuts]
  - label: Gnocchi
    text: Add the gnocchi to the beans and cook until they all float.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [large pot]
    uses: [potato gnocchi]
  - label: Dress
    text: Drain against the lid, leaving 1/4 cup water in the pot. Off the heat, fold everything with the pesto and lemon juice to taste. Scatter with the remaining pine nuts.
    activeSeconds: 130
    equipment: [large pot]
    uses: [lemon, 2 tbsp pine nuts]
