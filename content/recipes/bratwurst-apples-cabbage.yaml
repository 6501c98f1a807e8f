title: Bratwurst with Apples and Red Cabbage
description: Sausages with sweet-and-sour red cabbage, soft roasted apples and rye croutons that catch the drippings.
cuisine: Central European
form: sheet-pan
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 lb bratwurst
  - 1 1/4 lb red cabbage
  - 2 apples
  - 4 slices rye bread
  - 4 tbsp olive oil
  - 3 tbsp apple cider vinegar
  - 1 tbsp brown sugar
  - 1 tsp caraway seeds
  - 3 tbsp whole-grain mustard
  - 3/4 tsp salt
quickest:
  - label: Heat oven
    text: Heat the oven to 450°F with a sheet pan inside.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [oven]
  - label: Cut
    text: Core and finely shred the cabbage. Cut the apples into thick wedges and the bread into 1-inch cubes.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [red cabbage, apples, rye bread]
  - label: Brown
    text: Heat 1 tbsp oil in a large skillet over medium-high and brown the bratwurst on two sides.
    activeSeconds: 70
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 8
    uses: [1 tbsp olive oil, bratwurst]
  - label: Roast
    text: Turn the apples and bread in 2 tbsp oil on the hot pan. Add the sausages and roast until they reach 160°F and the bread is crisp.
    activeSeconds: 75
    timerSeconds: 630
    equipment: [sheet pan]
    uses: [apples, rye bread, bratwurst, 2 tbsp olive oil]
    dependsOn: [Heat oven, Brown]
  - label: Cabbage
    text: Add 1 tbsp oil to the skillet with the cabbage, caraway, vinegar, sugar, salt and 1/4 cup water. Cover and cook on medium until tender.
    activeSeconds: 90
    timerSeconds: 540
    equipment: [large skillet]
    uses: [1 tbsp olive oil, caraway seeds, apple cider vinegar, brown sugar, salt]
  - label: Serve
    text: Taste the cabbage, which should be both sweet and sour. Spoon it around the sausages and take the pan to the table with the mustard.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [whole-grain mustard]
    dependsOn: [Cabbage]
dishSaverNote: The cabbage is roasted instead of braised, so it is chewier, with browned tips.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Cut
    text: Core the cabbage and cut it into 1/4-inch ribbons. Cut the apples into thick wedges.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [red cabbage, apples]
  - label: Arrange
    text: Rub them with 3 tbsp oil, the sugar, caraway and salt on a foil-lined sheet pan. Lay the bratwurst on top and wash your hands.
    activeSeconds: 120
    equipment: [sheet pan]
    uses: [red cabbage, apples, 3 tbsp olive oil, brown sugar, caraway seeds, salt, bratwurst]
  - label: Roast
    text: Put the pan in, even if the oven is still heating. Roast until the cabbage has wilted and its tips are starting to brown.
    activeSeconds: 15
    timerSeconds: 780
    equipment: [sheet pan]
  - label: Cube bread
    text: Cut the bread into 1-inch cubes and drizzle them with 1 tbsp oil.
    activeSeconds: 75
    equipment: [cutting board]
    uses: [rye bread, 1 tbsp olive oil]
  - label: Add bread
    text: Stir the cabbage and turn the sausages. Scatter the bread over and roast until it is crisp and the sausages are 160°F.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [sheet pan]
  - label: Serve
    text: Splash the vinegar over the cabbage while the pan sizzles, toss and taste for salt. Serve with the mustard.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [apple cider vinegar, whole-grain mustard]
