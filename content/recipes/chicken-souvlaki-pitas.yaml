title: Chicken Souvlaki Pitas
description: Lemon and oregano chicken, charred at the edges and rolled in warm pita with garlicky tzatziki, tomato and raw onion.
cuisine: Greek
form: sandwich
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 4 pitas
  - 1 cup Greek yogurt
  - 1/2 English cucumber
  - 8 oz tomatoes
  - 1/2 red onion
  - 3 cloves garlic
  - 1 lemon
  - 1 tbsp dried oregano
  - 1 tsp sweet paprika
  - 3 tbsp olive oil
  - 1 1/4 tsp salt
quickest:
  - label: Broiler
    text: Heat the broiler with a rack about 4 inches below it.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Season
    text: Grate two thirds of the garlic onto a sheet pan. Add the oil, oregano, paprika and 1 tsp salt, rub it all over the chicken and lay the thighs flat. Wash your hands.
    activeSeconds: 240
    equipment: [sheet pan]
    batchServings: 6
    uses:
      [
        2 cloves garlic,
        olive oil,
        dried oregano,
        sweet paprika,
        1 tsp salt,
        boneless skinless chicken thighs,
      ]
  - label: Broil
    text: Broil the chicken, turning once, until charred at the edges and 165°F inside.
    activeSeconds: 15
    timerSeconds: 690
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Broiler]
  - label: Tzatziki
    text: Grate the cucumber and squeeze it dry. Stir into the yogurt with the remaining garlic, grated, and 1/4 tsp salt.
    activeSeconds: 220
    equipment: [medium bowl]
    uses: [English cucumber, Greek yogurt, 1 clove garlic, 1/4 tsp salt]
  - label: Slice
    text: Cut the tomatoes into thin wedges, sliver the onion and halve the lemon.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [tomatoes, red onion, lemon]
  - label: Pitas
    text: Warm the pitas in a dry skillet over medium-high heat until soft and freckled. Stack them in a towel.
    activeSeconds: 240
    prepSeconds: 200
    equipment: [large skillet]
    uses: [pitas]
  - label: Wrap
    text: Chop the cooked chicken and toss it in its pan juices with the lemon juice. Roll up in the pitas with the tzatziki, tomato and onion.
    activeSeconds: 220
    equipment: [cutting board, sheet pan]
dishSaverNote: The chicken is pan-seared with the onion, and the cucumber is sliced instead of grated into the sauce.
dishSaver:
  - label: Salad
    text: Slice the cucumber and tomatoes and divide among the dinner plates. In a small bowl, stir the yogurt with a third of the garlic, grated, and 1/4 tsp salt.
    activeSeconds: 240
    equipment: [cutting board, small bowl]
    uses: [English cucumber, tomatoes, 1 clove garlic, Greek yogurt, 1/4 tsp salt]
  - label: Cube
    text: Halve the lemon and set it aside. Thickly slice the onion and the remaining garlic. Last, cut the chicken into 1-inch pieces and season with 1 tsp salt. Wash your hands.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [lemon, red onion, 2 cloves garlic, boneless skinless chicken thighs, 1 tsp salt]
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Add the chicken and onion and cook, stirring only twice, until well browned.
    activeSeconds: 100
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Steam pitas
    text: Stir in the garlic, oregano, paprika and lemon juice. Lay the pitas on top, cover and cook on low until they are soft and the chicken is 165°F.
    activeSeconds: 75
    timerSeconds: 120
    equipment: [large skillet]
    uses: [dried oregano, sweet paprika, pitas]
  - label: Fill
    text: Spread each pita with garlic yogurt and fill it with the chicken, its juices and the sliced salad.
    activeSeconds: 130
    dependsOn: [Steam pitas]
