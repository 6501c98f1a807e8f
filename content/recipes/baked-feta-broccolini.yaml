title: Honeyed Feta with Broccolini
description: Heat turns feta soft and honey burnishes its top. Scoop it up with pita, along with charred broccolini, chickpeas and olives.
cuisine: Greek
form: sheet-pan
mainProtein: cheese
servings: 4
ingredients:
  - 12 oz feta, in a block
  - 1 lb broccolini
  - 1 (15 oz) can chickpeas, drained
  - 1/3 cup pitted kalamata olives
  - 1 lemon
  - 4 pitas
  - 2 tbsp honey
  - 4 tbsp olive oil
  - 1 1/2 tsp dried oregano
  - 1/2 tsp red pepper flakes, at the table
  - 1/4 tsp salt
substitutions:
  - { replace: kalamata olives, with: [nothing] }
quickest:
  - label: Broiler
    text: Heat the broiler with a rack about 6 inches from the heat.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Cut
    text: Trim the broccolini and split any thick stems. Slice half the lemon very thinly and save the rest. Pat the feta dry and cut it into one slab per person.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [broccolini, lemon, feta]
  - label: Arrange
    text: Toss the broccolini and lemon slices with 3 tbsp oil and the salt on a foil-lined sheet pan. Nestle in the feta, turning it once in the oil.
    activeSeconds: 80
    equipment: [sheet pan]
    batchServings: 6
    uses: [3 tbsp olive oil, salt]
  - label: Broil
    text: Broil until the florets are frizzled and the stems are bright green.
    activeSeconds: 10
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Broiler]
  - label: Chickpeas
    text: Fry the chickpeas and olives in 1 tbsp oil in a large skillet over medium heat, with the oregano, until lightly golden. Turn off the heat.
    activeSeconds: 100
    timerSeconds: 330
    equipment: [large skillet]
    uses: [chickpeas, pitted kalamata olives, 1 tbsp olive oil, dried oregano]
  - label: Honey
    text: Turn the broccolini. Spoon the honey over the feta and broil until it bubbles and browns.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [sheet pan]
    continuesBatch: true
    uses: [honey]
  - label: Pitas
    text: Warm the pitas briefly in the toaster, tearing them in half to fit.
    activeSeconds: 160
    equipment: [toaster]
    uses: [pitas]
  - label: Serve
    text: Scatter the chickpeas and olives over the pan and squeeze on the remaining lemon. Pass the pepper flakes at the table.
    activeSeconds: 50
    equipment: [sheet pan]
    uses: [red pepper flakes]
    dependsOn: [Chickpeas]
dishSaverNote: Everything roasts on one pan, so the chickpeas are softer and there are no charred lemon slices.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 425°F with a rack about 6 inches below the broiler.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Arrange
    text: Snap the dry ends off the broccolini. Toss it on a foil-lined sheet pan with the chickpeas, olives, 3 tbsp oil, oregano and salt.
    activeSeconds: 200
    equipment: [sheet pan]
    uses: [broccolini, chickpeas, pitted kalamata olives, 3 tbsp olive oil, dried oregano, salt]
  - label: Feta
    text: Pat the feta dry, break it into one slab per person and nestle it in. Drizzle with 1 tbsp oil and grate the lemon zest over.
    activeSeconds: 150
    equipment: [sheet pan]
    uses: [feta, 1 tbsp olive oil, lemon]
  - label: Roast
    text: Roast until the broccolini is nearly tender and the feta gives under a spoon.
    activeSeconds: 15
    timerSeconds: 780
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Honey
    text: Turn the broccolini and spoon the honey over the feta. Switch to the broiler and broil until it bubbles and browns.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [sheet pan]
    batchServings: 6
    uses: [honey]
  - label: Pitas
    text: Warm the pitas briefly in the toaster, tearing them in half to fit.
    activeSeconds: 160
    equipment: [toaster]
    uses: [pitas]
  - label: Serve
    text: Squeeze the lemon over the pan and serve with the pitas. Pass the pepper flakes at the table.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [red pepper flakes]
