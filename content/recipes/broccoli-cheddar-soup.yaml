title: Broccoli Cheddar Soup
description: Thick, golden and full of tender broccoli, with sharp cheddar melted in off the heat and bread for dipping.
cuisine: American
form: soup
mainProtein: cheese
servings: 4
ingredients:
  - 1 lb broccoli florets
  - 1 yellow onion
  - 4 tbsp butter
  - 1/4 cup all-purpose flour
  - 3 cups vegetable broth, low-sodium
  - 2 cups milk
  - 8 oz sharp cheddar, in a block
  - 8 oz crusty bread
  - 3/4 tsp salt
  - 1/4 tsp black pepper
substitutions:
  - { replace: butter, with: [] }
quickest:
  - label: Heat broth
    text: Bring the broth and salt to a boil in a large covered saucepan.
    activeSeconds: 35
    timerSeconds: 270
    equipment: [saucepan]
    uses: [vegetable broth, salt]
  - label: Chop
    text: Dice the onion finely. Chop the broccoli small enough to fit on a soup spoon.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, broccoli florets]
  - label: Broccoli
    text: Add the broccoli to the broth. Cover and simmer until soft.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [saucepan]
    uses: [broccoli florets]
  - label: Onion
    text: Melt the butter in a large pot on medium and cook the onion until soft.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large pot]
    uses: [butter, yellow onion]
  - label: Grate
    text: Coarsely grate the cheddar.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [sharp cheddar]
  - label: Thicken
    text: Stir the flour into the onion until it foams. Gradually whisk in the milk and keep stirring until it bubbles and thickens.
    activeSeconds: 300
    equipment: [large pot]
    uses: [all-purpose flour, milk]
  - label: Combine
    text: Pour in the broccoli and its broth. Crush some of it with a potato masher and let the soup bubble once.
    activeSeconds: 70
    timerSeconds: 60
    equipment: [large pot, saucepan]
  - label: Cheese
    text: Off the heat, stir in the cheddar a handful at a time. Add the pepper, taste for salt and serve with the bread.
    activeSeconds: 120
    equipment: [large pot]
    uses: [sharp cheddar, black pepper, crusty bread]
dishSaver:
  - label: Chop
    text: Dice the onion finely. Chop the broccoli small enough to fit on a soup spoon.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, broccoli florets]
  - label: Onion
    text: Melt the butter in a large pot on medium and cook the onion until soft.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large pot]
    uses: [butter, yellow onion]
  - label: Broth
    text: Stir the flour into the onion until it foams. Gradually whisk in the broth and add the salt.
    activeSeconds: 130
    equipment: [large pot]
    uses: [all-purpose flour, vegetable broth, salt]
  - label: Broccoli
    text: Add the broccoli and bring to a boil. Cover and simmer on medium-low, stirring now and then, until soft.
    activeSeconds: 20
    timerSeconds: 660
    equipment: [large pot]
    uses: [broccoli florets]
  - label: Grate
    text: Coarsely grate the cheddar.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [sharp cheddar]
  - label: Milk
    text: Crush some broccoli against the pot. Stir in the milk and heat on medium until steaming, without letting it boil.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large pot]
    uses: [milk]
  - label: Cheese
    text: Off the heat, stir in the cheddar a handful at a time. Add the pepper, taste for salt and serve with the bread.
    activeSeconds: 120
    equipment: [large pot]
    uses: [sharp cheddar, black pepper, crusty bread]
