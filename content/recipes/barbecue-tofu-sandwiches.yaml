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
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Tear tofu
    text: Squeeze the tofu in a towel and tear it into craggy scraps over a lined sheet pan. Toss with 3 tbsp oil, the soy sauce and paprika.
    activeSeconds: 240
    equipment: [sheet pan]
    uses: [extra-firm tofu, 3 tbsp vegetable oil, soy sauce, smoked paprika]
  - label: Slaw
    text: Stir the vinegar, mustard, sugar, salt and 1 tbsp oil in a large bowl. Toss in the coleslaw mix and leave it to soften.
    activeSeconds: 120
    equipment: [large bowl]
    uses:
      [apple cider vinegar, yellow mustard, brown sugar, salt, 1 tbsp vegetable oil, coleslaw mix]
  - label: Roast
    text: Roast the tofu until brown and firm at the edges.
    activeSeconds: 15
    timerSeconds: 1080
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Burnt ends
    text: Toss with the barbecue sauce, push to one side and add the split buns. Roast until the sauce is tacky and the buns are toasted.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [sheet pan]
    uses: [barbecue sauce, hamburger buns]
  - label: Stack
    text: Heap the tofu on the buns with pickles and some slaw. Serve the rest of the slaw alongside.
    activeSeconds: 75
    uses: [dill pickle chips]
    dependsOn: [Burnt ends]
