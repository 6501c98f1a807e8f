title: Khichdi with Sizzled Garlic
description: Rice and red lentils simmered together until soft and golden, with peas and a spoonful of cumin and garlic ghee.
cuisine: Indian
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 1 cup basmati rice
  - 1 cup red lentils
  - 2 cups frozen peas and carrots
  - 5 cloves garlic
  - 4 tbsp ghee
  - 2 tsp cumin seeds
  - 1 tsp ground turmeric
  - 1 tsp garam masala
  - 1 3/4 tsp salt
quickest:
  - label: Kettle
    text: Boil 6 cups water in the kettle.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Rinse
    text: Rinse the rice and lentils in a fine sieve until the water runs nearly clear.
    activeSeconds: 75
    equipment: [colander]
    uses: [basmati rice, red lentils]
  - label: Toast
    text: Melt 1 tbsp ghee in a large pot on medium. Stir in the rice, lentils, turmeric, garam masala and salt until fragrant.
    activeSeconds: 135
    equipment: [large pot]
    uses: [1 tbsp ghee, basmati rice, red lentils, ground turmeric, garam masala, salt]
  - label: Simmer
    text: Add the boiling water. Cover, leaving a gap, and simmer on medium-low, stirring now and then, until the lentils fall apart.
    activeSeconds: 30
    timerSeconds: 840
    equipment: [large pot]
    dependsOn: [Kettle]
  - label: Slice
    text: Slice the garlic thinly.
    activeSeconds: 105
    equipment: [cutting board]
    uses: [garlic]
  - label: Vegetables
    text: Stir in the peas and carrots. Cover and cook until they are tender and the rice is very soft.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large pot]
    uses: [frozen peas and carrots]
  - label: Sizzle
    text: Melt 3 tbsp ghee in a saucepan on medium. Stir in the cumin and garlic until the garlic is pale gold, then take it off the heat.
    activeSeconds: 180
    equipment: [saucepan]
    uses: [3 tbsp ghee, cumin seeds, garlic]
  - label: Serve
    text: Beat in hot water until it flows like porridge, and taste for salt. Ladle into bowls and spoon the sizzling garlic on top.
    activeSeconds: 75
    equipment: [large pot]
dishSaverNote: The garlic is fried first and simmered in, so it is mellow rather than crisp.
dishSaver:
  - label: Kettle
    text: Boil 6 cups water in the kettle.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Sizzle
    text: Grate the garlic into a large pot. Add 2 tbsp ghee and the cumin and stir on medium until pale gold.
    activeSeconds: 240
    equipment: [large pot]
    uses: [garlic, 2 tbsp ghee, cumin seeds]
  - label: Toast
    text: Stir in the rice, lentils, turmeric, garam masala and salt until fragrant.
    activeSeconds: 90
    equipment: [large pot]
    uses: [basmati rice, red lentils, ground turmeric, garam masala, salt]
  - label: Simmer
    text: Add the boiling water and skim off the foam. Cover, leaving a gap, and simmer on medium-low, stirring now and then, until the lentils fall apart.
    activeSeconds: 60
    timerSeconds: 840
    equipment: [large pot]
    dependsOn: [Kettle]
  - label: Vegetables
    text: Stir in the peas and carrots. Cover and cook until they are tender and the rice is very soft.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large pot]
    uses: [frozen peas and carrots]
  - label: Serve
    text: Beat in hot water until it flows like porridge, and taste for salt. Ladle into bowls and let 2 tbsp ghee melt over them.
    activeSeconds: 75
    equipment: [large pot]
    uses: [2 tbsp ghee]
