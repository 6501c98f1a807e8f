title: Bacon and Corn Chowder
description: Sweet corn toasted in bacon fat and simmered with gold potatoes and thyme. It gets its thickness from the vegetables, with no flour.
cuisine: American
form: soup
mainProtein: pork
servings: 4
ingredients:
  - 6 oz bacon
  - 5 cups frozen corn
  - 1 lb Yukon Gold potatoes
  - 1 yellow onion
  - 4 cups chicken broth
  - 3/4 cup heavy cream
  - 4 sprigs thyme
  - 1/4 tsp salt
  - 1/2 tsp smoked paprika
  - 2 tsp apple cider vinegar
  - 1/2 bunch chives
quickest:
  - label: Heat broth
    text: Put the broth, thyme and salt in a large covered pot over high heat.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [large pot]
    uses: [chicken broth, thyme, salt]
  - label: Dice
    text: Cut the potatoes into 1/2-inch cubes and dice the onion. Last, cut the bacon into strips. Wash your hands.
    activeSeconds: 420
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, yellow onion, bacon]
  - label: Potatoes
    text: Add the potatoes and half the corn to the broth. Cover, return to a boil and simmer until the potatoes are tender.
    activeSeconds: 30
    timerSeconds: 720
    equipment: [large pot]
    uses: [2 1/2 cups frozen corn]
  - label: Bacon
    text: Fry the bacon in a large skillet on medium-high until browned and crisp.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 8
  - label: Toast corn
    text: Lift the bacon onto paper towels. Fry the onion, paprika and remaining corn in its fat until golden.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large skillet]
    uses: [smoked paprika, 2 1/2 cups frozen corn]
  - label: Blend
    text: Discard the thyme. Blend 2 cups of the soup with the cream, with the lid vented under a towel, until silky.
    activeSeconds: 120
    equipment: [blender]
    uses: [heavy cream]
    dependsOn: [Potatoes]
  - label: Finish
    text: Stir the purée, toasted corn and vinegar into the pot. Taste for salt. Ladle out, top with the bacon and snip the chives over.
    activeSeconds: 120
    equipment: [large pot]
    uses: [apple cider vinegar, chives]
    dependsOn: [Toast corn]
dishSaverNote: The soup is mashed instead of blended, so it is chunkier, and the corn is less toasty.
dishSaver:
  - label: Bacon
    text: Snip the bacon into a large pot and cook on medium until browned and crisp. Wash the scissors and your hands.
    activeSeconds: 90
    timerSeconds: 450
    equipment: [large pot]
    uses: [bacon]
  - label: Potatoes
    text: Prick the potatoes all over and microwave them right on the turntable until a knife slides in.
    activeSeconds: 45
    timerSeconds: 420
    equipment: [microwave]
    uses: [Yukon Gold potatoes]
  - label: Dice
    text: Slice the chives and dice the onion.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [chives, yellow onion]
  - label: Sweat
    text: Lift the bacon onto paper towels. Cook the onion, corn and paprika in its fat on medium-high until the onion is soft.
    activeSeconds: 60
    timerSeconds: 390
    equipment: [large pot]
    uses: [frozen corn, smoked paprika]
  - label: Cube
    text: Hold the hot potatoes with a fork and cut them into 1/2-inch cubes.
    activeSeconds: 160
    equipment: [cutting board]
    dependsOn: [Potatoes]
  - label: Simmer
    text: Add the potatoes, broth, thyme and salt. Cover and bring to a boil on high, then simmer uncovered until the potatoes crumble at the corners.
    activeSeconds: 45
    timerSeconds: 600
    equipment: [large pot]
    uses: [chicken broth, thyme, salt]
  - label: Mash
    text: Discard the thyme and mash right in the pot until thick. Stir in the cream, then the vinegar. Taste for salt. Top with the bacon and chives.
    activeSeconds: 150
    equipment: [large pot]
    uses: [heavy cream, apple cider vinegar]
