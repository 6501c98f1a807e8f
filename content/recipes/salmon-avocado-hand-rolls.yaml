title: Salmon and Avocado Hand Rolls
description: Roll-your-own sushi with no mat and no raw fish. Vinegared rice, smoked salmon, avocado and cucumber go into crisp nori cones.
cuisine: Japanese
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 cups sushi rice
  - 8 oz smoked salmon
  - 2 avocados
  - 1 English cucumber
  - 8 sheets nori
  - 3 tbsp rice vinegar
  - 1 tbsp sugar
  - 3/4 tsp salt
  - 3 tbsp soy sauce
quickest:
  - label: Boil rice
    text: Rinse the rice in a saucepan until the water runs nearly clear, and drain. Add 1 3/4 cups water and bring to a boil.
    activeSeconds: 105
    timerSeconds: 210
    equipment: [saucepan]
    uses: [sushi rice]
  - label: Steam rice
    text: Cover and cook on low until the water is absorbed.
    activeSeconds: 10
    timerSeconds: 720
    equipment: [saucepan]
  - label: Seasoning
    text: Stir the vinegar, sugar and salt until dissolved.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [rice vinegar, sugar, salt]
  - label: Fillings
    text: Cut the cucumber into thin 4-inch sticks, the avocados into slices and the salmon into strips. Fold each nori sheet in half and tear along the crease.
    activeSeconds: 450
    equipment: [cutting board]
    uses: [English cucumber, avocados, smoked salmon, nori]
  - label: Rest rice
    text: Take the rice off the heat and leave it covered until tender to the center.
    activeSeconds: 10
    timerSeconds: 300
    equipment: [saucepan]
  - label: Season rice
    text: Spread the rice in a large bowl. Sprinkle on the seasoning and fold, fanning it, until glossy and just warm. Taste for salt.
    activeSeconds: 120
    equipment: [large bowl, saucepan]
  - label: Roll
    text: At the table, spread a spoonful of rice on one end of a piece of nori. Lay fillings across it, roll into a cone and dip in the soy sauce.
    activeSeconds: 60
    uses: [soy sauce]
dishSaver:
  - label: Boil rice
    text: Rinse the rice in a saucepan until the water runs nearly clear, and drain. Add 1 3/4 cups water, the sugar and salt and bring to a boil.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [saucepan]
    uses: [sushi rice, sugar, salt]
  - label: Steam rice
    text: Cover and cook on low until the water is absorbed.
    activeSeconds: 10
    timerSeconds: 720
    equipment: [saucepan]
  - label: Fillings
    text: Cut the cucumber into thin 4-inch sticks, the avocados into slices and the salmon into strips. Fold each nori sheet in half and tear along the crease.
    activeSeconds: 450
    equipment: [cutting board]
    uses: [English cucumber, avocados, smoked salmon, nori]
  - label: Rest rice
    text: Take the rice off the heat and leave it covered until tender to the center.
    activeSeconds: 10
    timerSeconds: 300
    equipment: [saucepan]
  - label: Season rice
    text: Stand the saucepan in a little cold water in the sink. Fold in the vinegar until the rice is glossy and just warm. Taste for salt.
    activeSeconds: 195
    equipment: [saucepan, sink]
    uses: [rice vinegar]
  - label: Roll
    text: Take the pan and board to the table. Spread a spoonful of rice on one end of a piece of nori, add fillings, roll into a cone and dip in the soy sauce.
    activeSeconds: 60
    uses: [soy sauce]
