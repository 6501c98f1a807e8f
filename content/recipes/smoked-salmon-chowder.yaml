title: Smoked Salmon Chowder
description: A Finnish-style soup of leek, potato and carrot in a light, allspice-scented cream, with big flakes of hot-smoked salmon and a fistful of dill.
cuisine: Nordic
form: soup
mainProtein: fish
servings: 4
ingredients:
  - 8 oz hot-smoked salmon
  - 1 1/2 lb Yukon Gold potatoes
  - 1 leek
  - 2 carrots
  - 3 cups vegetable broth
  - 250 ml milk
  - 1/2 cup heavy cream
  - 2 tbsp butter
  - 1/2 bunch dill
  - 1/2 lemon
  - 1/4 tsp ground allspice
  - 1/2 tsp salt
quickest:
  - label: Heat broth
    text: Bring the broth and salt to a boil in a large covered pot.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large pot]
    uses: [vegetable broth, salt]
  - label: Dice
    text: Cut the unpeeled potatoes into 1/2-inch cubes and the carrots into thin coins.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, carrots]
  - label: Potatoes
    text: Add the potatoes and carrots to the broth. Cover and boil gently until a cube crushes easily.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [large pot]
  - label: Slice
    text: Halve the leek lengthwise, rinse out the grit and thinly slice the pale part. Chop the dill.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [leek, dill]
  - label: Leek
    text: Melt the butter in a large skillet over medium heat. Cook the leek with the allspice until silky but not browned.
    activeSeconds: 75
    timerSeconds: 360
    equipment: [large skillet]
    uses: [butter, leek, ground allspice]
  - label: Thicken
    text: Crush about a quarter of the potatoes in the pot. Add the leek, milk and cream and heat until steaming, without boiling.
    activeSeconds: 75
    timerSeconds: 120
    equipment: [large pot]
    uses: [milk, heavy cream]
    dependsOn: [Leek]
  - label: Salmon
    text: Off the heat, flake in the salmon, leaving the skin. Stir gently until heated through, then add the dill and a squeeze of lemon.
    activeSeconds: 120
    equipment: [large pot]
    uses: [hot-smoked salmon, dill, lemon]
dishSaver:
  - label: Chop
    text: Split, rinse and slice the pale part of the leek. Slice the carrots and cut the potatoes into 3/4-inch chunks.
    activeSeconds: 480
    equipment: [cutting board]
    uses: [leek, carrots, Yukon Gold potatoes]
  - label: Sweat
    text: Melt the butter in a large pot over medium heat. Add all the vegetables, the allspice and salt, cover and let them soften in their own steam.
    activeSeconds: 90
    timerSeconds: 360
    equipment: [large pot]
    uses: [butter, ground allspice, salt]
  - label: Simmer
    text: Add the broth and the dill stems, saving the fronds. Cover and simmer until the potatoes fray at the edges.
    activeSeconds: 60
    timerSeconds: 840
    equipment: [large pot]
    uses: [vegetable broth, dill]
  - label: Cream
    text: Remove the stems and stir hard to thicken the broth. Add the milk and cream and heat until steaming.
    activeSeconds: 60
    timerSeconds: 120
    equipment: [large pot]
    uses: [milk, heavy cream]
  - label: Steep
    text: Turn off the heat. Break in the salmon, without its skin, and add the dill fronds and a squeeze of lemon. Cover until heated through.
    activeSeconds: 90
    timerSeconds: 120
    equipment: [large pot]
    uses: [hot-smoked salmon, lemon]
