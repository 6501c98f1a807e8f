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
  - label: Kettle
    text: Boil 6 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 450
    equipment: [kettle]
  - label: Chop
    text: Chop the tomatoes, mince the ginger and thinly slice the garlic.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [tomatoes, ginger, garlic]
  - label: Tadka
    text: Fry the cumin and garlic in the coconut oil in a large pot on medium until golden. Lift the garlic onto a corner of the board.
    activeSeconds: 210
    equipment: [large pot, cutting board]
    uses: [cumin seeds, garlic, coconut oil]
  - label: Masala
    text: Add the tomatoes, ginger, turmeric and salt and cook until the tomatoes collapse.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [large pot]
    uses: [tomatoes, ginger, ground turmeric, salt]
  - label: Boil
    text: Stir in the lentils, rice, the boiling water and 2 cups more from the tap. Bring back to a boil on high.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large pot]
    uses: [red lentils, basmati rice]
    dependsOn: [Kettle]
  - label: Khichdi
    text: Skim, cover and cook on low, stirring twice, until the rice and lentils melt together like a soft risotto.
    activeSeconds: 40
    timerSeconds: 1020
    equipment: [large pot]
  - label: Garnishes
    text: Chop the cilantro and cut the lemon into wedges.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [cilantro, lemon]
  - label: Serve
    text: Loosen with hot water if it is stiff. Top with the fried garlic and cilantro and serve with the lemon. Pass the pepper flakes at the table.
    activeSeconds: 75
    equipment: [large pot]
    uses: [cilantro, lemon, red pepper flakes]
