title: Red Lentil Tadka Dal
description: Gentle, creamy lentils jolted awake by a spoonful of sizzling oil full of cumin seeds and golden garlic.
cuisine: Indian
form: curry
mainProtein: legume
servings: 4
ingredients:
  - 1 1/2 cups red lentils
  - 1 1/2 cups basmati rice
  - 8 oz tomatoes
  - 1 tbsp ginger
  - 6 cloves garlic
  - 1 tsp ground turmeric
  - 2 tsp salt
  - 4 tbsp coconut oil
  - 2 tsp cumin seeds
  - 3/4 tsp red pepper flakes, at the table
  - 1 lemon
  - 1/2 bunch cilantro
quickest:
  - label: Boil lentils
    text: Rinse the lentils in a large pot and drain. Add 5 cups water, the turmeric and 1 1/2 tsp salt and bring to a boil on high.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large pot]
    uses: [red lentils, ground turmeric, 1 1/2 tsp salt]
  - label: Boil rice
    text: Rinse the rice in a saucepan and drain. Add 2 1/2 cups water and 1/2 tsp salt and bring to a boil.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [saucepan]
    uses: [basmati rice, 1/2 tsp salt]
  - label: Chop
    text: Chop the tomatoes and mince the ginger.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [tomatoes, ginger]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Simmer dal
    text: Skim the lentils and add the tomatoes and ginger. Simmer on medium, partly covered, until the lentils fall apart.
    activeSeconds: 45
    timerSeconds: 810
    equipment: [large pot]
    uses: [tomatoes, ginger]
  - label: Slice
    text: Thinly slice the garlic, chop the cilantro and halve the lemon.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [garlic, cilantro, lemon]
  - label: Tadka
    text: Heat the coconut oil in a skillet on medium. Fry the cumin and garlic until the garlic is golden, then turn off the heat.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [coconut oil, cumin seeds, garlic]
    dependsOn: [Simmer dal]
  - label: Finish
    text: Whisk the dal until creamy and add lemon juice to taste. Pour on the hot tadka, which will spit. Add the cilantro and serve with the rice. Pass the pepper flakes at the table.
    activeSeconds: 120
    equipment: [large pot]
    uses: [lemon, cilantro, red pepper flakes]
    dependsOn: [Steam rice]
dishSaver:
  - label: Boil lentils
    text: Rinse the lentils in a large pot and drain. Add 5 cups water, the turmeric and 1 1/2 tsp salt and bring to a boil on high.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large pot]
    uses: [red lentils, ground turmeric, 1 1/2 tsp salt]
  - label: Boil rice
    text: Rinse the rice in a saucepan and drain. Add 2 1/2 cups water and 1/2 tsp salt and bring to a boil.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [saucepan]
    uses: [basmati rice, 1/2 tsp salt]
  - label: Chop
    text: Chop the tomatoes and mince the ginger.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [tomatoes, ginger]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Simmer dal
    text: Skim the lentils and add the tomatoes and ginger. Simmer on medium, partly covered, until the lentils fall apart.
    activeSeconds: 45
    timerSeconds: 810
    equipment: [large pot]
    uses: [tomatoes, ginger]
  - label: Slice
    text: Thinly slice the garlic, chop the cilantro and halve the lemon.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [garlic, cilantro, lemon]
  - label: Whisk
    text: Whisk the dal until creamy and add lemon juice and salt to taste. Keep it on low.
    activeSeconds: 60
    equipment: [large pot]
    uses: [lemon]
  - label: Tadka
    text: Spoon the rice into dinner bowls. Rinse the saucepan and dry it well. Heat the coconut oil in it on medium and fry the cumin and garlic until golden.
    activeSeconds: 270
    equipment: [saucepan]
    uses: [coconut oil, cumin seeds, garlic]
  - label: Finish
    text: Pour the hot tadka, which will spit, onto the dal. Add the cilantro and ladle over the rice. Pass the pepper flakes at the table.
    activeSeconds: 60
    equipment: [large pot]
    uses: [cilantro, red pepper flakes]
