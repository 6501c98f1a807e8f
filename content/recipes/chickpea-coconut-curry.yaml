title: Chickpea Coconut Curry
description: Chickpeas simmer in gingery golden coconut milk, a few of them crushed to thicken it. Spinach and plenty of lime go in at the end.
cuisine: Indian
form: curry
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans chickpeas, drained
  - 1 (13.5 oz) can coconut milk
  - 1 yellow onion
  - 3 cloves garlic
  - 1 tbsp ginger
  - 2 tbsp vegetable oil
  - 4 tsp curry powder
  - 1 tbsp tomato paste
  - 1 tsp salt
  - 5 oz baby spinach
  - 4 cups cooked rice, from microwave pouches
  - 2 limes
  - 1/4 bunch cilantro
quickest:
  - label: Dice
    text: Finely dice the onion while the oil heats in a large skillet over medium-high.
    activeSeconds: 135
    equipment: [cutting board, large skillet]
    uses: [yellow onion, vegetable oil]
  - label: Onion
    text: Add the onion and salt and cook, stirring once or twice, until golden at the edges.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [large skillet]
    uses: [yellow onion, salt]
  - label: Mince
    text: Mince the garlic and ginger, chop the cilantro and quarter the limes.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [garlic, ginger, cilantro, limes]
  - label: Spices
    text: Stir the garlic, ginger, curry powder and tomato paste into the onion until fragrant and a shade darker.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [garlic, ginger, curry powder, tomato paste]
  - label: Simmer
    text: Add the chickpeas, coconut milk and 1/2 cup water. Crush about a quarter of the chickpeas and simmer briskly until creamy.
    activeSeconds: 120
    timerSeconds: 360
    equipment: [large skillet]
    uses: [chickpeas, coconut milk]
  - label: Rice
    text: Vent the rice pouches and microwave until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Finish
    text: Fold in the spinach until wilted and squeeze in half the lime. Taste for salt. Ladle over the rice and add the cilantro and remaining wedges.
    activeSeconds: 135
    equipment: [large skillet]
    uses: [baby spinach, cilantro]
    dependsOn: [Rice]
dishSaver:
  - label: Grate
    text: Peel the onion, garlic and ginger and grate them straight into a large pot, using the coarse holes for the onion.
    activeSeconds: 270
    equipment: [large pot]
    uses: [yellow onion, garlic, ginger]
  - label: Fry paste
    text: Add the oil and salt. Cook over medium-high, stirring now and then, until the paste dries out and turns golden.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large pot]
    uses: [vegetable oil, salt]
  - label: Simmer
    text: Stir in the curry powder and tomato paste until fragrant. Add the chickpeas, coconut milk and 1/2 cup water and simmer until thick.
    activeSeconds: 150
    timerSeconds: 480
    equipment: [large pot]
    uses: [curry powder, tomato paste, chickpeas, coconut milk]
  - label: Rice
    text: Vent the rice pouches and microwave until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Finish
    text: Crush some chickpeas and wilt in the spinach. Halve the limes on a dinner plate and squeeze in to taste. Serve on the rice with torn cilantro.
    activeSeconds: 180
    equipment: [large pot]
    uses: [baby spinach, limes, cilantro]
    dependsOn: [Rice]
