title: Saag Paneer
description: Golden cubes of paneer in spinach that stays vivid green, warmed with ginger and garam masala and softened with cream.
cuisine: Indian
form: curry
mainProtein: cheese
servings: 4
ingredients:
  - 14 oz paneer
  - 1 lb baby spinach
  - 1 yellow onion
  - 4 cloves garlic
  - 1 tbsp ginger
  - 1 serrano chile
  - 3 tbsp ghee
  - 1 tsp cumin seeds
  - 2 tsp garam masala
  - 1 1/4 tsp salt
  - 1/3 cup heavy cream
  - 4 naan
substitutions:
  - { replace: serrano chile, with: [nothing] }
quickest:
  - label: Chop
    text: Roughly chop the onion, garlic, ginger and serrano.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onion, garlic, ginger, serrano chile]
  - label: Aromatics
    text: Sizzle the cumin in 2 tbsp ghee in a large pot on medium-high. Add everything you chopped and cook, stirring twice, until golden.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large pot]
    uses: [cumin seeds, 2 tbsp ghee]
  - label: Paneer
    text: Cube the paneer. Fry it with 1/4 tsp salt in 1 tbsp ghee in a nonstick skillet on medium-high until golden on two sides.
    activeSeconds: 345
    equipment: [large skillet, cutting board]
    batchServings: 6
    uses: [paneer, 1/4 tsp salt, 1 tbsp ghee]
  - label: Wilt
    text: Stir the garam masala, 1 tsp salt and 1/2 cup water into the onion. Add the spinach by the handful and turn it until just wilted.
    activeSeconds: 195
    equipment: [large pot]
    uses: [garam masala, 1 tsp salt, baby spinach]
  - label: Blend
    text: Pulse the spinach to a coarse puree, with the blender lid vented and covered by a towel.
    activeSeconds: 150
    equipment: [blender]
  - label: Simmer
    text: Return the puree to the pot with the paneer and most of the cream. Simmer on low until the paneer softens.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large pot]
    uses: [1/4 cup heavy cream]
  - label: Naan
    text: Tear the naan in half and warm the pieces in the toaster.
    activeSeconds: 180
    equipment: [toaster]
    uses: [naan]
  - label: Serve
    text: Taste for salt. Swirl in the last of the cream and serve with the naan.
    activeSeconds: 45
    uses: [4 tsp heavy cream]
    dependsOn: [Simmer]
dishSaverNote: The cubes are simmered instead of fried golden, and the spinach is shredded instead of puréed.
dishSaver:
  - label: Chop
    text: Finely dice the onion and mince the garlic, ginger and serrano.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [yellow onion, garlic, ginger, serrano chile]
  - label: Aromatics
    text: Sizzle the cumin in the ghee in a large pot on medium. Add the onion, garlic, ginger and serrano and cook, stirring now and then, until deep gold.
    activeSeconds: 90
    timerSeconds: 450
    equipment: [large pot]
    uses: [cumin seeds, ghee]
  - label: Shred
    text: Cube the paneer. Gather the spinach into tight handfuls and slice it into fine shreds.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [paneer, baby spinach]
  - label: Braise
    text: Stir in the garam masala, salt, spinach and 1/4 cup water. Cover and cook until completely soft.
    activeSeconds: 105
    timerSeconds: 330
    equipment: [large pot]
    uses: [garam masala, salt]
  - label: Poach paneer
    text: Mash the greens with the spoon. Fold in the cream and paneer and simmer on low until the cubes are soft and hot.
    activeSeconds: 90
    timerSeconds: 270
    equipment: [large pot]
    uses: [heavy cream, paneer]
  - label: Naan
    text: Tear the naan in half and warm the pieces in the toaster.
    activeSeconds: 180
    equipment: [toaster]
    uses: [naan]
  - label: Serve
    text: Taste for salt. Spoon the saag into bowls and serve with the naan.
    activeSeconds: 45
    dependsOn: [Poach paneer]
