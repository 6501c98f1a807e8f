title: Okonomiyaki Cabbage Pancakes
description: Thick Osaka pancakes, mostly cabbage, with a crust of bacon and zigzags of tangy brown sauce and mayonnaise.
cuisine: Japanese
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 14 oz coleslaw mix
  - 6 eggs
  - 6 oz bacon
  - 4 scallions
  - 3/4 cup all-purpose flour
  - 1/2 tsp salt
  - 2 tbsp vegetable oil
  - 3 tbsp ketchup
  - 1 tbsp Worcestershire sauce
  - 3 tbsp mayonnaise
  - 1 sheet nori
substitutions:
  - { replace: all-purpose flour, with: [gluten-free flour] }
quickest:
  - label: Batter
    text: Whisk the eggs, flour, salt and 1/4 cup water in a large bowl. Snip in the scallions and fold in the coleslaw mix. It should look like barely coated cabbage.
    activeSeconds: 240
    equipment: [large bowl]
    uses: [eggs, all-purpose flour, salt, scallions, coleslaw mix]
  - label: First side
    text: Heat the oil in two nonstick skillets on medium. Pat a 3/4-inch round of batter into each, top with the bacon and wash your hands. Cover and cook until brown underneath.
    activeSeconds: 180
    timerSeconds: 360
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [vegetable oil, bacon]
  - label: Sauce
    text: Stir together the ketchup and Worcestershire sauce and taste for tang.
    activeSeconds: 45
    equipment: [small bowl]
    uses: [ketchup, Worcestershire sauce]
  - label: Second side
    text: Flip each pancake with two spatulas. Cook uncovered until the bacon is crisp and a knife in the center shows no wet batter.
    activeSeconds: 75
    timerSeconds: 390
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Serve
    text: Turn them out bacon side up. Spread with the sauce, zigzag with the mayonnaise and crumble on the nori. Cut into wedges.
    activeSeconds: 135
    equipment: [large skillet, second skillet]
    uses: [mayonnaise, nori]
dishSaverNote: One wide pancake finishes under the broiler, so it needs no flipping.
dishSaver:
  - label: Batter
    text: Whisk the eggs, flour, salt and 1/4 cup water in a large bowl. Snip in the scallions and fold in the coleslaw mix. It should look like barely coated cabbage.
    activeSeconds: 240
    equipment: [large bowl]
    uses: [eggs, all-purpose flour, salt, scallions, coleslaw mix]
  - label: Underside
    text: Heat the oil in a 12-inch cast-iron skillet on medium. Pat in the batter, top with the bacon and wash your hands. Cover and cook on medium-low until nearly set.
    activeSeconds: 210
    timerSeconds: 660
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, bacon]
  - label: Heat broiler
    text: Set a rack 8 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Broil
    text: Uncover and broil until the bacon is crisp and a knife in the center shows no wet batter.
    activeSeconds: 20
    timerSeconds: 360
    equipment: [large skillet]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Serve
    text: Spoon the ketchup and Worcestershire sauce on top and swirl them together. Zigzag with the mayonnaise, crumble on the nori and cut into wedges. Mind the hot handle.
    activeSeconds: 135
    equipment: [large skillet]
    uses: [ketchup, Worcestershire sauce, mayonnaise, nori]
