title: Peruvian Tallarines Verdes
description: Lima's answer to pesto is a bright green, creamy sauce of spinach, basil and fresh cheese that children eat without asking what is in it.
cuisine: South American
form: pasta
mainProtein: cheese
servings: 4
ingredients:
  - 12 oz spaghetti
  - 8 oz baby spinach
  - 1 bunch basil
  - 1 (5 oz) can evaporated milk
  - 8 oz queso fresco
  - 1/2 red onion
  - 2 cloves garlic
  - 1/4 cup walnuts
  - 3 tbsp olive oil
  - 2 1/2 tsp salt
substitutions:
  - { replace: walnuts, with: [sunflower seeds, nothing] }
quickest:
  - label: Boil water
    text: Bring a large covered pot of water to a boil with 2 tsp salt.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
    uses: [2 tsp salt]
  - label: Chop
    text: Roughly chop the onion and garlic.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [red onion, garlic]
  - label: Soften
    text: Cook the onion, garlic and walnuts in the oil in a large skillet on medium-low until the onion is soft and golden.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [large skillet]
    uses: [walnuts, olive oil]
  - label: Pasta
    text: Stir the spaghetti into the pot and boil until just tender.
    activeSeconds: 30
    timerSeconds: 570
    equipment: [large pot]
    uses: [spaghetti]
  - label: Wilt
    text: Add the spinach and the basil leaves to the skillet by handfuls and turn until just wilted.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [baby spinach, basil]
  - label: Blend
    text: Blend the greens, lid vented, with the evaporated milk, three quarters of the queso fresco and 1/2 tsp salt until very smooth.
    activeSeconds: 170
    equipment: [blender]
    uses: [evaporated milk, 6 oz queso fresco, 1/2 tsp salt]
  - label: Toss
    text: Save a mug of pasta water and drain. Toss the spaghetti and sauce in the pot on low, loosening with the water, until creamy and hot. Boiling would dull the green.
    activeSeconds: 120
    equipment: [large pot, colander]
  - label: Serve
    text: Taste for salt, and crumble the remaining queso fresco over each plate.
    activeSeconds: 50
    uses: [2 oz queso fresco]
dishSaver:
  - label: Chop
    text: Roughly chop the onion and garlic.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [red onion, garlic]
  - label: Soften
    text: Cook the onion, garlic and walnuts in the oil in a wide pot on medium until the onion is soft and golden.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large pot]
    uses: [walnuts, olive oil]
  - label: Kettle
    text: Boil a full kettle.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [kettle]
  - label: Wilt
    text: Add the spinach and the basil leaves by handfuls and turn until just wilted. Scrape it all into the blender.
    activeSeconds: 150
    equipment: [large pot, blender]
    uses: [baby spinach, basil]
  - label: Pasta
    text: Pour the kettle into the pot, add 2 tsp salt and the spaghetti, and boil, stirring often, until just tender.
    activeSeconds: 70
    timerSeconds: 630
    equipment: [large pot]
    uses: [2 tsp salt, spaghetti]
    dependsOn: [Kettle]
  - label: Blend
    text: Blend the greens, lid vented, with the evaporated milk, three quarters of the queso fresco and 1/2 tsp salt until very smooth.
    activeSeconds: 170
    equipment: [blender]
    uses: [evaporated milk, 6 oz queso fresco, 1/2 tsp salt]
  - label: Toss
    text: Drain the spaghetti against the lid, leaving a few spoonfuls of water behind. Toss with the sauce on low until creamy and hot. Boiling would dull the green.
    activeSeconds: 110
    equipment: [large pot]
  - label: Serve
    text: Taste for salt, and crumble the remaining queso fresco over each plate.
    activeSeconds: 50
    uses: [2 oz queso fresco]
