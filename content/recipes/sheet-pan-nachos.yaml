title: Sheet Pan Nachos
description: Two layers of chips, cumin black beans and cheese, so that no chip is bare, under a fresh heap of tomato and avocado.
cuisine: Mexican
form: sheet-pan
mainProtein: legume
servings: 4
ingredients:
  - 10 oz tortilla chips
  - 2 (15 oz) cans black beans, drained
  - 1 cup frozen corn
  - 1 1/2 tsp ground cumin
  - 8 oz shredded cheddar
  - 3 plum tomatoes
  - 1 avocado
  - 3 scallions
  - 1 lime
  - 1/2 cup sour cream
  - 1/2 tsp salt
  - 1/4 cup pickled jalapeños, at the table
substitutions:
  - { replace: pickled jalapeños, with: [nothing] }
quickest:
  - label: Heat oven
    text: Heat the oven to 425°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Beans
    text: Simmer the beans, corn, cumin, 1/4 tsp salt and 1/3 cup water in a saucepan on medium until hot and nearly dry.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [saucepan]
    uses: [black beans, frozen corn, ground cumin, 1/4 tsp salt]
  - label: Cut
    text: Dice the tomatoes and avocado, slice the scallions and halve the lime.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [plum tomatoes, avocado, scallions, lime]
  - label: Layer
    text: Crush the beans lightly so that they cling. On a sheet pan, build two layers of chips, beans and cheddar, right to the edges.
    activeSeconds: 180
    equipment: [sheet pan, saucepan]
    uses: [tortilla chips, shredded cheddar]
  - label: Bake
    text: Bake until the cheese bubbles and the outer chips begin to brown.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [sheet pan, oven]
    dependsOn: [Heat oven]
  - label: Salsa
    text: Toss the tomatoes, avocado and scallions in a bowl with the lime juice and 1/4 tsp salt.
    activeSeconds: 60
    equipment: [medium bowl]
    uses: [1/4 tsp salt]
  - label: Top
    text: Spoon the tomato mixture and sour cream over the nachos and eat at once. Pass the jalapeños at the table.
    activeSeconds: 75
    equipment: [sheet pan]
    uses: [sour cream, pickled jalapeños]
dishSaverNote: The beans go on whole and heat in the oven, so they are firmer and less creamy.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 400°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Dry beans
    text: Spread the beans and corn on a foil-lined sheet pan and sprinkle with the cumin and 1/4 tsp salt. Set in the heating oven until thawed and dry, so that the chips stay crisp.
    activeSeconds: 120
    timerSeconds: 480
    equipment: [sheet pan]
    uses: [black beans, frozen corn, ground cumin, 1/4 tsp salt]
  - label: Layer
    text: With mitts, slide the foil and its beans off the pan and line it again. Build two layers of chips, beans, corn and cheddar, right to the edges.
    activeSeconds: 200
    equipment: [sheet pan]
    uses: [tortilla chips, shredded cheddar]
  - label: Bake
    text: Bake until the cheese bubbles and the beans in the middle are hot.
    activeSeconds: 15
    timerSeconds: 390
    equipment: [sheet pan, oven]
    dependsOn: [Heat oven]
  - label: Cut
    text: Dice the tomatoes and avocado and slice the scallions. Halve the lime, squeeze it over them and sprinkle with 1/4 tsp salt.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [plum tomatoes, avocado, scallions, lime, 1/4 tsp salt]
  - label: Top
    text: Spoon the tomato mixture and sour cream over the nachos and eat at once. Pass the jalapeños at the table.
    activeSeconds: 75
    equipment: [sheet pan]
    uses: [sour cream, pickled jalapeños]
