title: Chickpea Fattoush
description: Lebanon's bread salad, tart with sumac and lemon, with shards of fried pita and enough chickpeas to call it dinner.
cuisine: Middle Eastern
form: salad
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans chickpeas, drained
  - 3 pitas
  - 1 romaine heart
  - 1 English cucumber
  - 3 tomatoes
  - 5 radishes
  - 1/2 bunch mint
  - 2 lemons
  - 1 clove garlic
  - 1 tbsp sumac
  - 2 tsp maple syrup
  - 7 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Dressing
    text: Grate the garlic into a large bowl. Halve the lemons and whisk in their juice, the syrup, 2 tsp sumac, 4 tbsp oil and 3/4 tsp salt.
    activeSeconds: 170
    equipment: [large bowl, cutting board]
    uses: [garlic, lemons, maple syrup, 2 tsp sumac, 4 tbsp olive oil, 3/4 tsp salt]
  - label: Chickpeas
    text: Rinse the chickpeas and stir them into the dressing, bruising some so that they drink it up.
    activeSeconds: 110
    equipment: [colander, large bowl]
    uses: [chickpeas]
  - label: Fry pita
    text: Tear the pitas into a large skillet with 3 tbsp oil and 1/4 tsp salt. Fry on medium-low, tossing now and then, until golden and brittle. Turn off the heat.
    activeSeconds: 90
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 8
    uses: [pitas, 3 tbsp olive oil, 1/4 tsp salt]
  - label: Chop
    text: Cut the romaine, cucumber and tomatoes into bite-size pieces. Slice the radishes and pick the mint leaves.
    activeSeconds: 480
    equipment: [cutting board]
    uses: [romaine heart, English cucumber, tomatoes, radishes, mint]
  - label: Toss
    text: Toss the vegetables and mint with the chickpeas and taste for salt. Fold in the pita at the last moment and dust with 1 tsp sumac.
    activeSeconds: 80
    equipment: [large bowl]
    uses: [1 tsp sumac]
    dependsOn: [Fry pita]
dishSaverNote: The chickpeas are roasted with the bread instead of marinated, so the salad is toasty and slightly warm.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 425°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Spread out
    text: Blot the chickpeas dry on a sheet pan and tear the pitas over them. Grate on the garlic and toss with 4 tbsp oil and 1/2 tsp salt.
    activeSeconds: 240
    equipment: [sheet pan]
    uses: [chickpeas, pitas, garlic, 4 tbsp olive oil, 1/2 tsp salt]
  - label: Roast
    text: Roast until the pita snaps and the chickpeas are toasty.
    activeSeconds: 15
    timerSeconds: 720
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Chop
    text: Chop the romaine, cucumber and tomatoes. Slice the radishes, pick the mint and halve the lemons.
    activeSeconds: 430
    equipment: [cutting board]
    uses: [romaine heart, English cucumber, tomatoes, radishes, mint, lemons]
  - label: Cool
    text: Toss the hot chickpeas and pita with the syrup and sumac. Leave until the pan is just warm.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [sheet pan]
    uses: [maple syrup, sumac]
  - label: Toss
    text: Pile the vegetables and mint on the pan. Dress with the lemon juice, 3 tbsp oil and 1/2 tsp salt, toss with your hands and taste.
    activeSeconds: 110
    equipment: [sheet pan]
    uses: [3 tbsp olive oil, 1/2 tsp salt]
