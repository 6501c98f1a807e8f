title: Aloo Gobi
description: Browned cauliflower and potatoes in a clinging masala of tomato, ginger and cumin, with peas, yogurt and warm naan.
cuisine: Indian
form: curry
mainProtein: vegetable
servings: 4
ingredients:
  - 1 lb cauliflower florets
  - 1 lb Yukon Gold potatoes
  - 2 tomatoes
  - 1 cup frozen peas
  - 3 cloves garlic
  - 1 tbsp ginger
  - 1 1/2 tsp cumin seeds
  - 3/4 tsp ground turmeric
  - 2 tsp garam masala
  - 4 tbsp vegetable oil
  - 1 1/4 tsp salt
  - 1 cup plain yogurt
  - 1/4 bunch cilantro
  - 4 naan
quickest:
  - label: Cube
    text: Cut the potatoes, unpeeled, into 3/4-inch cubes. Halve any large cauliflower florets.
    activeSeconds: 225
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, cauliflower florets]
  - label: Potatoes
    text: Microwave the potatoes with 2 tbsp water and 1/2 tsp salt in a covered bowl until almost tender.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [microwave, large bowl]
    uses: [Yukon Gold potatoes, 1/2 tsp salt]
  - label: Cauliflower
    text: Heat the oil in a large nonstick skillet on medium-high. Fry the cauliflower, turning once or twice, until well browned in patches.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil, cauliflower florets]
  - label: Chop
    text: Dice the tomatoes, mince the garlic and ginger and chop the cilantro.
    activeSeconds: 255
    equipment: [cutting board]
    uses: [tomatoes, garlic, ginger, cilantro]
  - label: Spices
    text: Clear a space and sizzle the cumin, garlic and ginger in it. Lift in the potatoes, add the turmeric, garam masala and 3/4 tsp salt and toss until yellow.
    activeSeconds: 135
    equipment: [large skillet, large bowl]
    uses: [cumin seeds, garlic, ginger, ground turmeric, garam masala, 3/4 tsp salt]
  - label: Steam
    text: Stir in the tomatoes, peas and 2 tbsp water. Cover and cook on medium until the tomatoes melt and a knife slides through the cauliflower.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [large skillet]
    uses: [tomatoes, frozen peas]
  - label: Bread
    text: Warm the naan in the toaster, halved if need be, and wrap in a towel.
    activeSeconds: 320
    equipment: [toaster]
    uses: [naan]
  - label: Serve
    text: Toss uncovered until dry, and taste for salt. Top with the cilantro and serve with the yogurt and naan.
    activeSeconds: 105
    equipment: [large skillet]
    uses: [cilantro, plain yogurt]
dishSaver:
  - label: Cube
    text: Cut the potatoes, unpeeled, into 1/2-inch cubes. Halve any large cauliflower florets.
    activeSeconds: 255
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, cauliflower florets]
  - label: Brown
    text: Heat the oil in a large, deep nonstick skillet on medium-high. Fry the potatoes and cauliflower, turning now and then, until browned in patches.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, Yukon Gold potatoes, cauliflower florets]
  - label: Chop
    text: Dice the tomatoes, mince the garlic and ginger and chop the cilantro.
    activeSeconds: 255
    equipment: [cutting board]
    uses: [tomatoes, garlic, ginger, cilantro]
  - label: Spices
    text: Clear a space and sizzle the cumin, garlic and ginger in it. Add the turmeric, garam masala and salt and toss until yellow.
    activeSeconds: 105
    equipment: [large skillet]
    uses: [cumin seeds, garlic, ginger, ground turmeric, garam masala, salt]
  - label: Steam
    text: Stir in the tomatoes, peas and 1/4 cup water. Cover and cook on medium-low until the potatoes are tender.
    activeSeconds: 30
    timerSeconds: 570
    equipment: [large skillet]
    uses: [tomatoes, frozen peas]
  - label: Bread
    text: Warm the naan in the toaster, halved if need be, and wrap in a towel.
    activeSeconds: 320
    equipment: [toaster]
    uses: [naan]
  - label: Serve
    text: Toss uncovered until dry, and taste for salt. Top with the cilantro and serve with the yogurt and naan.
    activeSeconds: 105
    equipment: [large skillet]
    uses: [cilantro, plain yogurt]
