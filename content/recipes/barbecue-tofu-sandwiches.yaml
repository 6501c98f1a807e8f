title: Barbecue Tofu Sandwiches
description: Ragged shreds of tofu browned until chewy, lacquered with barbecue sauce and stacked with a Carolina-style mustard slaw.
cuisine: American
form: sandwich
mainProtein: tofu
servings: 4
ingredients:
  - 21 oz extra-firm tofu
  - 4 tbsp vegetable oil
  - 1 tbsp soy sauce
  - 2 tsp smoked paprika
  - 3/4 cup barbecue sauce
  - 10 oz coleslaw mix
  - 2 tbsp apple cider vinegar
  - 1 tbsp yellow mustard
  - 2 tsp brown sugar
  - 1/2 tsp salt
  - 4 hamburger buns
  - 1/2 cup dill pickle chips
quickest:
  - label: Shred tofu
    text: Squeeze the tofu hard in a clean towel, then shred it on the large holes of a grater.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [extra-firm tofu]
  - label: Brown
    text: Heat 3 tbsp oil in a large nonstick skillet on medium-high. Press in the tofu and leave until golden underneath.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [3 tbsp vegetable oil]
  - label: Slaw
    text: Whisk the vinegar, mustard, sugar, salt and 1 tbsp oil. Add the coleslaw mix and scrunch until it softens.
    activeSeconds: 150
    equipment: [large bowl]
    uses:
      [apple cider vinegar, yellow mustard, brown sugar, salt, 1 tbsp vegetable oil, coleslaw mix]
  - label: Turn
    text: Turn the tofu in sections, sprinkle with the soy sauce and paprika, and cook until chewy with crisp tips.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
    uses: [soy sauce, smoked paprika]
  - label: Toast buns
    text: Toast the buns cut side down in a second skillet on medium until golden.
    activeSeconds: 200
    prepSeconds: 160
    equipment: [second skillet]
    uses: [hamburger buns]
  - label: Sauce
    text: Add the barbecue sauce and 3 tbsp water to the tofu. Toss until dark and sticky.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [barbecue sauce]
  - label: Stack
    text: Heap the tofu on the buns with pickles and some slaw. Serve the rest of the slaw alongside.
    activeSeconds: 75
    uses: [dill pickle chips]
dishSaverNote: The tofu is torn instead of shredded, so the filling is chunkier.
dishSaver:
  - label: Tear tofu
    text: Squeeze the tofu hard in a clean towel, then tear it into small, ragged scraps on the towel.
    activeSeconds: 240
    uses: [extra-firm tofu]
  - label: Brown
    text: Heat 3 tbsp oil in a large nonstick skillet on medium-high. Press in the tofu and leave until golden underneath.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [3 tbsp vegetable oil]
  - label: Slaw
    text: Whisk the vinegar, mustard, sugar, salt and 1 tbsp oil. Add the coleslaw mix and scrunch until it softens.
    activeSeconds: 150
    equipment: [large bowl]
    uses:
      [apple cider vinegar, yellow mustard, brown sugar, salt, 1 tbsp vegetable oil, coleslaw mix]
  - label: Turn
    text: Turn the tofu in sections, sprinkle with the soy sauce and paprika, and cook until chewy with crisp tips.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
    uses: [soy sauce, smoked paprika]
  - label: Toast buns
    text: Split the buns and toast them lightly.
    activeSeconds: 200
    prepSeconds: 160
    equipment: [toaster]
    uses: [hamburger buns]
  - label: Sauce
    text: Add the barbecue sauce and 3 tbsp water to the tofu. Toss until dark and sticky.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [barbecue sauce]
  - label: Stack
    text: Heap the tofu on the buns with pickles and some slaw. Serve the rest of the slaw alongside.
    activeSeconds: 75
    uses: [dill pickle chips]
