title: Chicken Under a Brick
description: Tuscan pressed chicken with edge-to-edge mahogany skin. Grapes burst in the drippings to make a sweet-and-sour sauce for bitter escarole.
cuisine: Italian
form: skillet
mainProtein: chicken
servings: 4
signature:
  technique: Weighted searing
  whyItWorks: Chicken skin shrinks and lifts off the pan as it heats, leaving pale, flabby patches. A weight holds all of it against the metal, so the fat renders evenly and fries the skin crisp. The flattened meat also cooks faster and stays juicier.
  flavorTags: [Crackling, Sweet-sour, Rosemary]
  flavorProfile: { savory: 5, rich: 3, bright: 3, sweet: 3, spicy: 1, herbal: 3 }
ingredients:
  - 2 lb bone-in chicken thighs, skin on
  - 12 oz red grapes, seedless
  - 1 lb escarole
  - 3 cloves garlic
  - 2 sprigs rosemary
  - 8 oz ciabatta
  - 2 tbsp red wine vinegar
  - 3 tbsp olive oil
  - 1/4 tsp red pepper flakes, at the table
  - 1 1/2 tsp salt
quickest:
  - label: Flatten
    text: Heat 1 tbsp oil in a large skillet on medium. Snip along each side of the bones so that the thighs lie flat. Dry them well and season with 1 1/4 tsp salt.
    activeSeconds: 200
    equipment: [large skillet]
    uses: [1 tbsp olive oil, bone-in chicken thighs, 1 1/4 tsp salt]
  - label: Press
    text: Lay them in skin down and wash the scissors and your hands. Top with foil and a brick or your heaviest pot. Cook until the skin is mahogany.
    activeSeconds: 75
    timerSeconds: 780
    equipment: [large skillet]
    batchServings: 4
  - label: Chop
    text: Wash the escarole and cut it into wide ribbons. Slice the garlic and the ciabatta.
    activeSeconds: 280
    equipment: [cutting board]
    uses: [escarole, garlic, ciabatta]
  - label: Escarole
    text: In a second skillet, sizzle the garlic in 2 tbsp oil. Add the escarole and 1/4 tsp salt and cook on medium until silky, then turn off the heat.
    activeSeconds: 150
    timerSeconds: 300
    equipment: [second skillet]
    uses: [2 tbsp olive oil, 1/4 tsp salt]
  - label: Grapes
    text: Remove the weight, flip the chicken and spoon off most of the fat. Add the grapes and rosemary and cook until the meat is at least 165°F at the bone.
    activeSeconds: 80
    timerSeconds: 360
    equipment: [large skillet]
    continuesBatch: true
    uses: [red grapes, rosemary]
  - label: Sauce
    text: Set the chicken on the escarole. Crush a few grapes into the pan with the vinegar and 2 tbsp water. Spoon around the crisp skin and serve with the bread. Pass the pepper flakes at the table.
    activeSeconds: 130
    equipment: [large skillet]
    uses: [red wine vinegar, red pepper flakes]
    dependsOn: [Escarole]
dishSaverNote: The escarole wilts briefly in the drippings, so it keeps more bite.
dishSaver:
  - label: Flatten
    text: Heat 1 tbsp oil in a large skillet on medium. Snip along each side of the bones so that the thighs lie flat. Dry them well and season with 1 1/4 tsp salt.
    activeSeconds: 200
    equipment: [large skillet]
    uses: [1 tbsp olive oil, bone-in chicken thighs, 1 1/4 tsp salt]
  - label: Press
    text: Lay them in skin down and wash the scissors and your hands. Top with foil and a brick or your heaviest pot. Cook until the skin is mahogany.
    activeSeconds: 75
    timerSeconds: 780
    equipment: [large skillet]
    batchServings: 4
  - label: Tear
    text: Wash the escarole and tear it into small pieces on a clean towel. Smash and peel the garlic.
    activeSeconds: 270
    uses: [escarole, garlic]
  - label: Flip
    text: Remove the weight, turn the chicken and spoon off most of the fat. Add the garlic, grapes and rosemary and cook until the meat is at least 165°F at the bone.
    activeSeconds: 80
    timerSeconds: 360
    equipment: [large skillet]
    continuesBatch: true
    uses: [red grapes, rosemary]
  - label: Escarole
    text: Rest the chicken, skin up, on the plates. On high, add 2 tbsp oil, 1/4 tsp salt and the escarole by the handful and toss until wilted.
    activeSeconds: 220
    equipment: [large skillet]
    uses: [2 tbsp olive oil, 1/4 tsp salt, escarole]
  - label: Serve
    text: Crush a few grapes, stir in the vinegar and taste for salt. Spoon around the chicken and serve with the torn ciabatta. Pass the pepper flakes at the table.
    activeSeconds: 70
    equipment: [large skillet]
    uses: [red wine vinegar, ciabatta, red pepper flakes]
