title: Chicken Tikka with Cucumber Raita
description: Yogurt-coated chicken, peppers and onion charred under the broiler, to scoop up with warm naan and a cool, minty raita.
cuisine: Indian
form: sheet-pan
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 1/4 cups Greek yogurt
  - 1 red bell pepper
  - 1 red onion
  - 1/2 English cucumber
  - 1/4 bunch mint
  - 1 lemon
  - 3 cloves garlic
  - 1 tbsp ginger
  - 1 tbsp garam masala
  - 1 tbsp sweet paprika
  - 2 tbsp vegetable oil
  - 1 1/2 tsp salt
  - 4 naan
quickest:
  - label: Marinade
    text: Grate the garlic and ginger into a large bowl. Stir in the garam masala, paprika, oil, 1/4 cup yogurt and 1 1/4 tsp salt.
    activeSeconds: 180
    equipment: [large bowl]
    uses:
      [
        garlic,
        ginger,
        garam masala,
        sweet paprika,
        vegetable oil,
        1/4 cup Greek yogurt,
        1 1/4 tsp salt,
      ]
  - label: Heat broiler
    text: Set a rack 5 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Coat
    text: Cut the bell pepper and onion, then the chicken, into 1 1/2-inch pieces. Toss them in the marinade and spread on a foil-lined sheet pan. Wash your hands.
    activeSeconds: 420
    equipment: [cutting board, large bowl, sheet pan]
    uses: [red bell pepper, red onion, boneless skinless chicken thighs]
  - label: Broil
    text: Broil until the tops are charred in spots.
    activeSeconds: 15
    timerSeconds: 390
    equipment: [sheet pan]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Raita
    text: On a clean board, finely dice the cucumber, chop the mint and quarter the lemon. Stir the cucumber and mint with 1 cup yogurt, 1/4 tsp salt and 2 tbsp water, and taste.
    activeSeconds: 270
    equipment: [second cutting board, medium bowl]
    uses: [English cucumber, mint, lemon, 1 cup Greek yogurt, 1/4 tsp salt]
  - label: Turn
    text: Turn the pieces and broil until well charred at the edges and the chicken reaches 165°F.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
  - label: Bread
    text: Wrap the naan in foil and set on the bottom rack until warm and soft.
    activeSeconds: 30
    timerSeconds: 240
    uses: [naan]
  - label: Serve
    text: Squeeze the lemon over the chicken and serve with the raita and naan.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [lemon, naan]
    dependsOn: [Bread]
dishSaver:
  - label: Raita
    text: Finely dice the cucumber and chop the mint. Stir both with 1 cup yogurt, 1/4 tsp salt and 2 tbsp water in a serving bowl, and taste. Quarter the lemon and set it aside.
    activeSeconds: 255
    equipment: [cutting board, medium bowl]
    uses: [English cucumber, mint, 1 cup Greek yogurt, 1/4 tsp salt, lemon]
  - label: Heat broiler
    text: Set a rack 5 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Cut
    text: Mince the garlic and ginger. Cut the bell pepper and onion, then the chicken, into 1 1/2-inch pieces.
    activeSeconds: 420
    equipment: [cutting board]
    uses: [garlic, ginger, red bell pepper, red onion, boneless skinless chicken thighs]
  - label: Coat
    text: On a foil-lined sheet pan, toss everything from the board with the garam masala, paprika, oil, 1/4 cup yogurt and 1 1/4 tsp salt. Spread it out and wash your hands.
    activeSeconds: 165
    equipment: [sheet pan]
    uses: [garam masala, sweet paprika, vegetable oil, 1/4 cup Greek yogurt, 1 1/4 tsp salt]
  - label: Broil
    text: Broil until the tops are charred in spots.
    activeSeconds: 15
    timerSeconds: 390
    equipment: [sheet pan]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Turn
    text: Turn the pieces and broil until well charred at the edges and the chicken reaches 165°F.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
  - label: Bread
    text: Wrap the naan in foil and set on the bottom rack until warm and soft.
    activeSeconds: 30
    timerSeconds: 240
    uses: [naan]
  - label: Serve
    text: Squeeze the lemon over the chicken and serve with the raita and naan.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [lemon, naan]
    dependsOn: [Bread]
