title: Egg Bhurji with Buttered Rolls
description: Mumbai's late-night scramble, loud with onion, tomato and garam masala, scooped up with soft rolls toasted in butter.
cuisine: Indian
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 10 eggs
  - 1 red onion
  - 8 oz tomatoes
  - 1 serrano chile, at the table
  - 1/4 bunch cilantro
  - 1 lime
  - 4 tbsp butter
  - 1 1/2 tsp garam masala
  - 1/2 tsp ground turmeric
  - 3/4 tsp salt
  - 8 dinner rolls
quickest:
  - label: Dice
    text: Melt 2 tbsp butter in a large nonstick skillet on medium while you finely dice the onion.
    activeSeconds: 130
    equipment: [cutting board, large skillet]
    uses: [2 tbsp butter, red onion]
  - label: Onion
    text: Add the onion and fry on medium-high until it softens.
    activeSeconds: 10
    timerSeconds: 210
    equipment: [large skillet]
    uses: [red onion]
  - label: Chop
    text: Chop the tomatoes and cilantro and quarter the lime. Mince the serrano and keep it apart.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [tomatoes, serrano chile, cilantro, lime]
  - label: Masala
    text: Stir in the tomatoes, garam masala and turmeric and cook until pulpy.
    activeSeconds: 35
    timerSeconds: 180
    equipment: [large skillet]
    uses: [tomatoes, garam masala, ground turmeric]
  - label: Beat
    text: Beat the eggs with the salt.
    activeSeconds: 110
    equipment: [medium bowl]
    uses: [eggs, salt]
  - label: Rolls
    text: Melt 2 tbsp butter in a second skillet on medium. Pull the rolls open and toast them face down until golden.
    activeSeconds: 90
    timerSeconds: 150
    equipment: [second skillet]
    batchServings: 4
    uses: [2 tbsp butter, dinner rolls]
  - label: Scramble
    text: Pour the eggs into the masala and stir briskly until set in small, moist curds. Taste for salt.
    activeSeconds: 165
    equipment: [large skillet]
  - label: Serve
    text: Scatter with the cilantro and serve with the rolls and lime. Pass the serrano at the table.
    activeSeconds: 50
    uses: [cilantro, lime, serrano chile]
    dependsOn: [Rolls]
dishSaver:
  - label: Chop
    text: Finely chop the onion, tomatoes and cilantro and quarter the lime. Mince the serrano and keep it apart.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [red onion, tomatoes, serrano chile, cilantro, lime]
  - label: Rolls
    text: Melt 2 tbsp butter in a large nonstick skillet on medium. Pull the rolls open and toast them face down until golden.
    activeSeconds: 90
    timerSeconds: 150
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp butter, dinner rolls]
  - label: Masala
    text: Close the rolls and wrap them in foil. Add 2 tbsp butter, the onion, tomatoes, garam masala, turmeric and salt to the skillet. Cook on medium-high until thick and soft.
    activeSeconds: 70
    timerSeconds: 390
    equipment: [large skillet]
    uses: [2 tbsp butter, red onion, tomatoes, garam masala, ground turmeric, salt]
  - label: Scramble
    text: On medium heat, crack the eggs straight into the skillet. Stir briskly until set in small, moist curds. Taste for salt.
    activeSeconds: 255
    equipment: [large skillet]
    uses: [eggs]
  - label: Serve
    text: Scatter with the cilantro and serve with the rolls and lime. Pass the serrano at the table.
    activeSeconds: 45
    uses: [cilantro, lime, serrano chile]
