title: Ful Medames with Tomato Salad
description: Egypt's everyday fava beans, crushed warm with cumin, garlic and lemon, under tahini and a juicy chopped salad.
cuisine: Middle Eastern
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans fava beans, drained
  - 2 tsp ground cumin
  - 5 tbsp olive oil
  - 3/4 tsp salt
  - 3 cloves garlic
  - 2 lemons
  - 3 tomatoes
  - 1 jalapeño, at the table
  - 1/2 bunch parsley
  - 4 tbsp tahini
  - 4 pitas
quickest:
  - label: Simmer
    text: Put the beans, cumin, 2 tbsp oil, 1/2 tsp salt and 1 cup water in a large skillet on medium-high. Simmer until very soft.
    activeSeconds: 140
    timerSeconds: 510
    equipment: [large skillet]
    uses: [fava beans, ground cumin, 2 tbsp olive oil, 1/2 tsp salt]
  - label: Lemon garlic
    text: Mince the garlic and steep it in a small bowl with the juice of the lemons. Thinly slice the jalapeño.
    activeSeconds: 200
    equipment: [cutting board, small bowl]
    uses: [garlic, jalapeño, lemons]
  - label: Pitas
    text: Toast the pitas until they puff.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Salad
    text: Dice the tomatoes and chop the parsley. Toss with 1 tbsp oil, 1/4 tsp salt and a spoonful of the lemon garlic.
    activeSeconds: 240
    equipment: [cutting board, medium bowl]
    uses: [tomatoes, parsley, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Mash
    text: Off the heat, mash about half the beans and stir in the remaining lemon garlic.
    activeSeconds: 80
    equipment: [large skillet]
  - label: Serve
    text: Taste for salt. Spread in shallow bowls. Drizzle with the tahini and 2 tbsp oil, heap on the salad and scoop with pita. Pass the jalapeño at the table.
    activeSeconds: 80
    uses: [tahini, 2 tbsp olive oil, jalapeño]
    dependsOn: [Pitas]
dishSaverNote: Half the tomatoes are stewed with the beans and the sauce is mashed in, so they are creamier and less sharp.
dishSaver:
  - label: Chop
    text: Slice the garlic and dice the tomatoes. Slice the jalapeño and keep it apart.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [garlic, jalapeño, tomatoes]
  - label: Fry
    text: Sizzle the garlic and cumin in 3 tbsp oil in a saucepan on medium. Add half the tomatoes and cook until they collapse.
    activeSeconds: 130
    timerSeconds: 180
    equipment: [saucepan]
    uses: [ground cumin, 3 tbsp olive oil]
  - label: Stew
    text: Add the beans, 1/2 tsp salt and 3/4 cup water. Cover and simmer until the skins split.
    activeSeconds: 110
    timerSeconds: 600
    equipment: [saucepan]
    uses: [fava beans, 1/2 tsp salt]
  - label: Salad
    text: Chop the parsley through the remaining tomatoes with 1/4 tsp salt. Halve the lemons.
    activeSeconds: 110
    equipment: [cutting board]
    uses: [parsley, 1/4 tsp salt, lemons]
  - label: Pitas
    text: Toast the pitas until they puff.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Mash
    text: Mash the tahini and lemon juice into the beans and taste for salt. Top each bowl with salad and the remaining oil, and scoop with pita. Pass the jalapeño at the table.
    activeSeconds: 170
    equipment: [saucepan]
    uses: [tahini, 2 tbsp olive oil, jalapeño]
    dependsOn: [Pitas]
