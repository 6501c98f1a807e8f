title: Sheet-Pan Tandoori Cauliflower
description: Spiced yogurt bakes into a tangy, charred crust on cauliflower, with roasted chickpeas and red onion to fold into warm naan.
cuisine: Indian
form: sheet-pan
mainProtein: vegetable
servings: 4
ingredients:
  - 1 1/2 lb cauliflower florets
  - 1 (15 oz) can chickpeas, drained
  - 1 red onion
  - 1 1/2 cups Greek yogurt
  - 3 cloves garlic
  - 1 tbsp garam masala
  - 1 tbsp smoked paprika
  - 1/2 tsp ground turmeric
  - 1 1/4 tsp salt
  - 4 tbsp vegetable oil
  - 1/2 bunch mint
  - 1 lemon
  - 4 naan
quickest:
  - label: Steam
    text: Break any large florets in half. Microwave with 2 tbsp water in a covered large bowl until barely tender.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [microwave, large bowl]
    uses: [cauliflower florets]
  - label: Heat broiler
    text: Set a rack 6 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Marinade
    text: Grate the garlic into 1/2 cup yogurt. Stir in the oil, garam masala, paprika, turmeric and 1 tsp salt.
    activeSeconds: 165
    equipment: [medium bowl]
    uses:
      [
        garlic,
        1/2 cup Greek yogurt,
        vegetable oil,
        garam masala,
        smoked paprika,
        ground turmeric,
        1 tsp salt,
      ]
  - label: Slice
    text: Cut the onion into thin wedges and quarter the lemon.
    activeSeconds: 105
    equipment: [cutting board]
    uses: [red onion, lemon]
  - label: Coat
    text: Pour the water off the cauliflower. Toss it with the chickpeas, onion and marinade and spread on a foil-lined sheet pan.
    activeSeconds: 105
    equipment: [large bowl, sheet pan]
    batchServings: 6
    uses: [chickpeas, red onion]
  - label: Broil
    text: Broil, stirring once, until the coating is dry and blackened in spots.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Mint yogurt
    text: Chop the mint leaves and stir into 1 cup yogurt with 1/4 tsp salt, a squeeze of lemon and 2 tbsp water.
    activeSeconds: 150
    equipment: [small bowl, cutting board]
    uses: [mint, 1 cup Greek yogurt, 1/4 tsp salt]
  - label: Serve
    text: Turn off the broiler and warm the naan on the rack. Serve with the vegetables, mint yogurt and remaining lemon.
    activeSeconds: 135
    uses: [naan]
    dependsOn: [Broil]
dishSaverNote: The cauliflower is broiled from raw, so it keeps more bite, and the sauce is left plain.
dishSaver:
  - label: Heat broiler
    text: Set a rack in the middle of the oven and turn the broiler to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Cut
    text: Cut the florets into 1-inch pieces with flat sides. Cut the onion into thick wedges, mince the garlic and quarter the lemon.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [cauliflower florets, red onion, garlic, lemon]
  - label: Rub
    text: On a foil-lined sheet pan, mix 1/2 cup yogurt with the garlic, oil, spices and 1 tsp salt. Rub it into the raw cauliflower, chickpeas and onion.
    activeSeconds: 255
    equipment: [sheet pan]
    batchServings: 6
    uses:
      [
        1/2 cup Greek yogurt,
        vegetable oil,
        garam masala,
        smoked paprika,
        ground turmeric,
        1 tsp salt,
        cauliflower florets,
        chickpeas,
      ]
  - label: Broil
    text: Broil, stirring twice, until the florets are tender and blackened in spots.
    activeSeconds: 15
    timerSeconds: 960
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Fold
    text: Warm the naan in the switched-off oven. Spread with 1 cup yogurt and sprinkle with 1/4 tsp salt. Pile on the vegetables and mint leaves, add lemon juice to taste and fold.
    activeSeconds: 210
    uses: [naan, 1 cup Greek yogurt, 1/4 tsp salt, mint, lemon]
    dependsOn: [Broil]
