title: Polenta with Tomato and White Beans
description: Soft olive oil polenta under a garlicky stew of beans, tomatoes and spinach, all from the cupboard and freezer.
cuisine: Italian
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 1 cup instant polenta
  - 4 cups vegetable broth, low-sodium
  - 2 (15 oz) cans cannellini beans
  - 1 (14.5 oz) can diced tomatoes
  - 6 oz frozen spinach, loose in a bag
  - 4 cloves garlic
  - 1/2 tsp dried sage
  - 2 tsp balsamic vinegar
  - 5 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Heat broth
    text: Bring the broth, 1/2 cup water and 1/2 tsp salt to a boil in a covered saucepan.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [saucepan]
    uses: [vegetable broth, 1/2 tsp salt]
  - label: Slice
    text: Slice the garlic thinly.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [garlic]
  - label: Garlic
    text: Sizzle the garlic and sage in 3 tbsp oil in a large skillet on medium until pale gold.
    activeSeconds: 30
    timerSeconds: 90
    equipment: [large skillet]
    uses: [3 tbsp olive oil, garlic, dried sage]
  - label: Drain
    text: Drain and rinse the beans.
    activeSeconds: 60
    equipment: [colander]
    uses: [cannellini beans]
  - label: Stew
    text: Add the tomatoes, spinach, beans, 1/2 cup water and 1/2 tsp salt. Simmer briskly, stirring now and then, until thick.
    activeSeconds: 50
    timerSeconds: 540
    equipment: [large skillet, colander]
    uses: [diced tomatoes, frozen spinach, cannellini beans, 1/2 tsp salt]
  - label: Polenta
    text: Whisk the polenta into the broth in a thin stream. Stir on low until thick and soft, then beat in 2 tbsp oil and cover.
    activeSeconds: 300
    equipment: [saucepan]
    uses: [instant polenta, 2 tbsp olive oil]
  - label: Serve
    text: Stir the vinegar into the beans and taste for salt. Loosen the polenta with hot water if needed and spoon the beans over it.
    activeSeconds: 80
    equipment: [large skillet, saucepan]
    uses: [balsamic vinegar]
dishSaver:
  - label: Slice
    text: Slice the garlic thinly.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [garlic]
  - label: Garlic
    text: Sizzle the garlic and sage in 3 tbsp oil in a large skillet on medium until pale gold.
    activeSeconds: 30
    timerSeconds: 90
    equipment: [large skillet]
    uses: [3 tbsp olive oil, garlic, dried sage]
  - label: Stew
    text: Add the tomatoes, spinach, 1/2 cup water and 1/2 tsp salt. Drain the beans against their lids and stir them in. Simmer on medium-low until thick.
    activeSeconds: 110
    timerSeconds: 600
    equipment: [large skillet]
    uses: [diced tomatoes, frozen spinach, cannellini beans, 1/2 tsp salt]
  - label: Heat broth
    text: Bring the broth, 1/2 cup water and 1/2 tsp salt to a boil in a covered saucepan.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [saucepan]
    uses: [vegetable broth, 1/2 tsp salt]
  - label: Polenta
    text: Whisk the polenta into the broth in a thin stream. Stir on low until thick and soft, then beat in 2 tbsp oil and cover.
    activeSeconds: 300
    equipment: [saucepan]
    uses: [instant polenta, 2 tbsp olive oil]
  - label: Serve
    text: Stir the vinegar into the beans and taste for salt. Loosen the polenta with hot water if needed and spoon the beans over it.
    activeSeconds: 80
    equipment: [large skillet, saucepan]
    uses: [balsamic vinegar]
