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
    text: Spread the beans thickly on the toast and spoon the mushrooms and their red oil over.
    activeSeconds: 90
    dependsOn: [Toast]
dishSaver:
  - label: Fry bread
    text: Fry the bread in 2 tbsp oil in a large skillet over medium heat until golden on both sides. Move it to the dinner plates.
    activeSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [sourdough bread, 2 tbsp olive oil]
  - label: Mushrooms
    text: Add 4 tbsp oil and the mushrooms. Cook on high, stirring now and then, until well browned.
    activeSeconds: 30
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 6
    uses: [4 tbsp olive oil, cremini mushrooms]
  - label: Stew
    text: Lower the heat, grate in the garlic and stir in the paprika. Add the beans, salt and 1 cup water and simmer, crushing some beans, until saucy.
    activeSeconds: 200
    timerSeconds: 300
    equipment: [large skillet]
    uses: [garlic, smoked paprika, cannellini beans, salt]
  - label: Ladle
    text: Stir in the vinegar, snip in the parsley and ladle the stew over the fried bread.
    activeSeconds: 100
    equipment: [large skillet]
    uses: [sherry vinegar, parsley]
