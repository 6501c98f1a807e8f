title: Persian Herb Kuku
description: More herbs than egg, this Persian omelet is dark outside and vivid green within. Eat it in wedges with warm bread and cold yogurt.
cuisine: Middle Eastern
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 1 bunch parsley
  - 1 bunch dill
  - 6 scallions
  - 3/4 tsp ground turmeric
  - 1 cup Greek yogurt
  - 3 Persian cucumbers
  - 4 pitas
  - 4 tbsp olive oil
  - 1 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Chop
    text: Dry the parsley and dill well and chop them finely, tender stems and all. Thinly slice the scallions.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [parsley, dill, scallions]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Beat
    text: Beat the eggs in a large bowl with the turmeric, pepper and 3/4 tsp salt. Stir in the herbs and scallions.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [eggs, ground turmeric, black pepper, 3/4 tsp salt]
  - label: Set
    text: Heat the oil in a 10-inch broiler-safe skillet on medium until it shimmers. Pour in the eggs, level them, cover and cook until only the center is wet.
    activeSeconds: 75
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil]
  - label: Yogurt
    text: Dice the cucumbers and stir them into the yogurt in a small bowl with 1/4 tsp salt.
    activeSeconds: 170
    equipment: [cutting board, small bowl]
    uses: [Persian cucumbers, Greek yogurt, 1/4 tsp salt]
  - label: Broil
    text: Uncover and broil until the center is firm to the touch.
    activeSeconds: 15
    timerSeconds: 130
    equipment: [large skillet, broiler]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 25
    timerSeconds: 100
    equipment: [toaster]
    uses: [pitas]
  - label: Serve
    text: Take out the skillet with mitts. Cut the kuku into wedges and serve with the yogurt and pitas.
    activeSeconds: 70
    equipment: [large skillet]
    dependsOn: [Pitas]
dishSaverNote: Snipped herbs make a coarser kuku, and the cucumbers are served whole, Persian style, to dip in the yogurt.
dishSaver:
  - label: Snip
    text: Dry the parsley and dill well. Bunch them tightly with the scallions and snip it all finely into a large bowl.
    activeSeconds: 390
    equipment: [large bowl]
    uses: [parsley, dill, scallions]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Beat
    text: Crack in the eggs, add the turmeric, pepper and 3/4 tsp salt, and beat until no streaks of white remain.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [eggs, ground turmeric, black pepper, 3/4 tsp salt]
  - label: Set
    text: Heat the oil in a 10-inch broiler-safe skillet on medium until it shimmers. Pour in the eggs, level them, cover and cook until only the center is wet.
    activeSeconds: 75
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil]
  - label: Broil
    text: Uncover and broil until the center is firm to the touch.
    activeSeconds: 15
    timerSeconds: 130
    equipment: [large skillet, broiler]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Pitas
    text: Warm the pitas in the toaster.
    activeSeconds: 25
    timerSeconds: 100
    equipment: [toaster]
    uses: [pitas]
  - label: Serve
    text: Take out the skillet with mitts and cut the kuku into wedges. Serve with the pitas, cucumbers and yogurt, sprinkled with 1/4 tsp salt.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [Persian cucumbers, Greek yogurt, 1/4 tsp salt]
    dependsOn: [Pitas]
