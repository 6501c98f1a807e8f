title: Garlic Mushroom and White Bean Toasts
description: Tapas-bar mushrooms, sizzled with garlic, smoked paprika and sherry vinegar, spill over toast spread thick with warm white beans.
cuisine: Spanish
form: sandwich
mainProtein: legume
servings: 4
ingredients:
  - 1 lb cremini mushrooms, bought sliced
  - 2 (15 oz) cans cannellini beans, drained
  - 4 slices sourdough bread, large and thick
  - 5 cloves garlic
  - 1/2 bunch parsley
  - 6 tbsp olive oil
  - 4 tsp sherry vinegar
  - 1 tsp smoked paprika
  - 3/4 tsp salt
quickest:
  - label: Mushrooms
    text: Heat 3 tbsp oil in a large skillet on high. Add the mushrooms and cook, stirring now and then, until their liquid is gone and they brown.
    activeSeconds: 90
    timerSeconds: 510
    equipment: [large skillet]
    batchServings: 6
    uses: [3 tbsp olive oil, cremini mushrooms]
  - label: Beans
    text: Put the beans in a saucepan with 2 tbsp oil, 1/4 tsp salt and 1/3 cup water. Cover and simmer over medium heat until soft and hot.
    activeSeconds: 120
    timerSeconds: 270
    equipment: [saucepan]
    uses: [cannellini beans, 2 tbsp olive oil, 1/4 tsp salt]
  - label: Toast
    text: Toast the bread until well browned, in batches if needed.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [toaster]
    uses: [sourdough bread]
  - label: Chop
    text: Thinly slice the garlic and chop the parsley.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [garlic, parsley]
  - label: Mash
    text: Off the heat, mash the beans with 1 tsp vinegar until spreadable.
    activeSeconds: 80
    equipment: [saucepan]
    uses: [1 tsp sherry vinegar]
  - label: Garlic
    text: Turn the mushrooms to medium. Add 1 tbsp oil and the garlic and stir until gold, then add the paprika, parsley, 1 tbsp vinegar and 1/2 tsp salt.
    activeSeconds: 130
    equipment: [large skillet]
    uses: [1 tbsp olive oil, garlic, smoked paprika, parsley, 3 tsp sherry vinegar, 1/2 tsp salt]
  - label: Serve
    text: Taste the beans for salt. Spread them thickly on the toast and spoon the mushrooms and their red oil over.
    activeSeconds: 90
    dependsOn: [Toast]
dishSaver:
  - label: Mushrooms
    text: Heat 3 tbsp oil in a large skillet on high. Add the mushrooms and cook, stirring now and then, until their liquid is gone and they brown.
    activeSeconds: 90
    timerSeconds: 510
    equipment: [large skillet]
    batchServings: 6
    uses: [3 tbsp olive oil, cremini mushrooms]
  - label: Toast
    text: Toast the bread until well browned, in batches if needed.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [toaster]
    uses: [sourdough bread]
  - label: Garlic
    text: On medium, add 1 tbsp oil, grate in the garlic and stir until fragrant. Snip in the parsley and add the paprika, 1 tbsp vinegar and 1/2 tsp salt.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [1 tbsp olive oil, garlic, parsley, smoked paprika, 1 tbsp sherry vinegar, 1/2 tsp salt]
  - label: Beans
    text: Tip the mushrooms onto a dinner plate and cover. Mash the beans in the skillet with 2 tbsp oil, 1 tsp vinegar, 1/4 tsp salt and 1/3 cup water until hot.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [cannellini beans, 2 tbsp olive oil, 1 tsp sherry vinegar, 1/4 tsp salt]
  - label: Serve
    text: Taste the beans for salt. Spread them thickly on the toast and spoon the mushrooms and their red oil over.
    activeSeconds: 90
    dependsOn: [Toast]
