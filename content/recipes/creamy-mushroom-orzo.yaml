title: Creamy Mushroom Orzo
description: All the comfort of risotto with little of the stirring. Orzo turns silky in broth and milk under a heap of deeply browned mushrooms.
cuisine: Italian
form: pasta
mainProtein: vegetable
servings: 4
ingredients:
  - 12 oz orzo
  - 1 lb cremini mushrooms
  - 3 cloves garlic
  - 4 sprigs thyme
  - 3 cups vegetable broth, low-sodium
  - 1 cup milk
  - 5 oz baby spinach
  - 2 oz parmesan, finely grated
  - 2 tbsp butter
  - 2 tbsp olive oil
  - 2 tsp sherry vinegar
  - 3/4 tsp salt
  - 1/2 tsp black pepper
substitutions:
  - { replace: orzo, with: [] }
quickest:
  - label: Heat broth
    text: Bring the broth, 1/2 cup water and 1/4 tsp salt to a boil in a large covered saucepan.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [saucepan]
    uses: [vegetable broth, 1/4 tsp salt]
  - label: Slice
    text: Thickly slice the mushrooms, chop the garlic and strip the thyme leaves.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [cremini mushrooms, garlic, thyme]
  - label: Orzo
    text: Stir the orzo into the broth. Simmer uncovered on medium-low, scraping the bottom often, until most of the liquid is gone.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [saucepan]
    uses: [orzo]
  - label: Mushrooms
    text: Heat the oil in a large skillet over high heat. Add the mushrooms and cook, stirring only twice, until dry and deeply browned. Turn off the heat.
    activeSeconds: 80
    timerSeconds: 450
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil, cremini mushrooms]
  - label: Make creamy
    text: Add the milk to the orzo and stir until hot and tender. Wilt in the spinach by the handful, then beat in the parmesan and pepper off the heat. Taste for salt.
    activeSeconds: 180
    equipment: [saucepan]
    uses: [milk, baby spinach, parmesan, black pepper]
  - label: Glaze
    text: On medium, toss the mushrooms with the butter, garlic, thyme and 1/2 tsp salt until fragrant. Add the vinegar and spoon them over the orzo.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [butter, garlic, thyme, 1/2 tsp salt, sherry vinegar]
dishSaverNote: The mushrooms simmer with the pasta instead of going on top, so they are softer and the dish is darker.
dishSaver:
  - label: Brown
    text: Heat the oil in a wide pot over medium-high. Break in the mushrooms by hand, add the salt and cook on high until their juices dry up and they brown.
    activeSeconds: 210
    timerSeconds: 450
    equipment: [large pot]
    batchServings: 8
    uses: [olive oil, cremini mushrooms, salt]
  - label: Toast orzo
    text: Grate in the garlic. Add the butter, thyme sprigs and orzo and stir until it smells nutty.
    activeSeconds: 180
    equipment: [large pot]
    uses: [garlic, butter, thyme, orzo]
  - label: Simmer
    text: Add the broth, milk and 1/2 cup water and bring to a simmer. Cook gently, stirring every few minutes, until the orzo is tender.
    activeSeconds: 45
    timerSeconds: 780
    equipment: [large pot]
    uses: [vegetable broth, milk]
  - label: Finish
    text: Remove the thyme. Fold in the spinach until wilted, then the parmesan, pepper and vinegar. Loosen with water until it flows, and taste for salt.
    activeSeconds: 120
    equipment: [large pot]
    uses: [baby spinach, parmesan, black pepper, sherry vinegar]
