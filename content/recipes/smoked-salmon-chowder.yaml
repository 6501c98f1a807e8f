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
    text: Off the heat, flake in the salmon, leaving the skin. Stir gently until heated through, then add the dill, and lemon juice and salt to taste.
    activeSeconds: 120
    equipment: [large pot]
    uses: [hot-smoked salmon, dill, lemon]
dishSaver:
  - label: Slice
    text: Halve the leek lengthwise, rinse out the grit and thinly slice the pale part.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [leek]
  - label: Leek
    text: Melt the butter in a large pot over medium-low heat. Cook the leek with the allspice until silky but not browned.
    activeSeconds: 60
    timerSeconds: 390
    equipment: [large pot]
    uses: [butter, leek, ground allspice]
  - label: Cut
    text: Quarter the unpeeled potatoes and slice them 1/4 inch thick. Cut the carrots into thin coins.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, carrots]
  - label: Simmer
    text: Add the potatoes, carrots, broth and salt. Cover, bring to a boil on high and boil gently until a slice crushes easily.
    activeSeconds: 45
    timerSeconds: 840
    equipment: [large pot]
    uses: [Yukon Gold potatoes, carrots, vegetable broth, salt]
  - label: Dill
    text: Chop the dill.
    activeSeconds: 50
    equipment: [cutting board]
    uses: [dill]
  - label: Thicken
    text: Crush about a quarter of the potatoes in the pot. Add the milk and cream and heat until steaming, without boiling.
    activeSeconds: 75
    timerSeconds: 120
    equipment: [large pot]
    uses: [milk, heavy cream]
  - label: Salmon
    text: Off the heat, flake in the salmon, leaving the skin. Stir gently until heated through, then add the dill, and lemon juice and salt to taste.
    activeSeconds: 120
    equipment: [large pot]
    uses: [hot-smoked salmon, dill, lemon]
