title: Pan-Fried Falafel Pitas
description: Herby chickpea patties with a crunchy crust and no deep frying, tucked into pita with cucumber, tomato and lemony tahini.
cuisine: Middle Eastern
form: sandwich
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans chickpeas, drained
  - 1 bunch parsley
  - 3 scallions
  - 3 cloves garlic
  - 2 tsp ground cumin
  - 2 tsp ground coriander
  - 1/4 cup all-purpose flour
  - 1/3 cup tahini
  - 1 lemon
  - 1/2 English cucumber
  - 2 plum tomatoes
  - 4 pitas
  - 1/3 cup olive oil
  - 1 tsp salt
quickest:
  - label: Chop
    text: Finely chop the parsley, scallions and garlic.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [parsley, scallions, garlic]
  - label: Mash
    text: Blot the chickpeas dry in a large bowl and mash until none is whole. Work in the chopped herbs, cumin, coriander, flour and 3/4 tsp salt.
    activeSeconds: 210
    equipment: [large bowl]
    uses: [chickpeas, ground cumin, ground coriander, all-purpose flour, 3/4 tsp salt]
  - label: Shape
    text: Squeeze and shape into three firm patties per person, about 3/4 inch thick. Add a spoonful of water if they crumble.
    activeSeconds: 190
    equipment: [large bowl]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium-high until it shimmers. Fry the patties, without moving them, until deep brown underneath.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Slice
    text: Slice the cucumber and tomatoes and halve the lemon.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [English cucumber, plum tomatoes, lemon]
  - label: Sauce
    text: Stir the tahini with the lemon juice, 1/4 tsp salt and 1/4 cup water until smooth and pourable. Taste for salt.
    activeSeconds: 100
    equipment: [small bowl]
    uses: [tahini, 1/4 tsp salt]
  - label: Flip
    text: Turn the patties gently and fry on medium until crisp and hot through.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [toaster]
    uses: [pitas]
  - label: Fill
    text: Fill each pita with falafel, cucumber and tomatoes, and spoon in plenty of sauce.
    activeSeconds: 110
    dependsOn: [Flip, Pitas]
dishSaverNote: The tahini is spread inside the pitas and the lemon goes on the vegetables, in place of a sauce.
dishSaver:
  - label: Chop
    text: Finely chop the parsley, scallions and garlic.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [parsley, scallions, garlic]
  - label: Mash
    text: Blot the chickpeas dry in a large bowl and mash until none is whole. Work in the chopped herbs, cumin, coriander, flour and 3/4 tsp salt.
    activeSeconds: 210
    equipment: [large bowl]
    uses: [chickpeas, ground cumin, ground coriander, all-purpose flour, 3/4 tsp salt]
  - label: Shape
    text: Squeeze and shape into three firm patties per person, about 3/4 inch thick. Add a spoonful of water if they crumble.
    activeSeconds: 190
    equipment: [large bowl]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium-high until it shimmers. Fry the patties, without moving them, until deep brown underneath.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Salad
    text: Dice the cucumber and tomatoes. Halve the lemon, squeeze it over them and sprinkle with 1/4 tsp salt.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [English cucumber, plum tomatoes, lemon, 1/4 tsp salt]
  - label: Flip
    text: Turn the patties gently and fry on medium until crisp and hot through.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [toaster]
    uses: [pitas]
  - label: Fill
    text: Spread each pita with tahini. Fill with the falafel and the salad with all its juices.
    activeSeconds: 150
    uses: [tahini]
    dependsOn: [Flip, Pitas]
