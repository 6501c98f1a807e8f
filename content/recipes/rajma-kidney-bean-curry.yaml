title: Rajma Kidney Bean Curry
description: Punjab's Sunday comfort food from cans. Red beans simmer in a thick gravy of browned onion, tomato and warm spices.
cuisine: Indian
form: curry
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans kidney beans, drained
  - 1 (15 oz) can crushed tomatoes
  - 1 yellow onion
  - 4 cloves garlic
  - 3 tbsp ghee
  - 1 tsp cumin seeds
  - 2 tsp ground coriander
  - 1 tsp ground ginger
  - 2 tsp garam masala
  - 1 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Dice
    text: Finely dice the onion.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Melt the ghee in a large, deep skillet on medium-high. Add the cumin, onion and salt and fry, stirring now and then, until well browned.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [large skillet]
    uses: [ghee, cumin seeds, yellow onion, salt]
  - label: Beans
    text: Put the beans and 1 1/2 cups water in a saucepan on medium-high. Cover and simmer until very soft.
    activeSeconds: 105
    timerSeconds: 480
    equipment: [saucepan]
    uses: [kidney beans]
  - label: Mince
    text: Mince the garlic.
    activeSeconds: 75
    equipment: [cutting board]
    uses: [garlic]
  - label: Masala
    text: Stir the garlic, coriander, ginger and garam masala into the onion until fragrant. Add the tomatoes and cook on medium until thick and darker.
    activeSeconds: 75
    timerSeconds: 210
    equipment: [large skillet]
    uses: [garlic, ground coriander, ground ginger, garam masala, crushed tomatoes]
  - label: Simmer
    text: Tip in the beans with their water and crush a few spoonfuls against the pan. Simmer until the gravy is creamy.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet, saucepan]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste for salt and ladle over the rice.
    activeSeconds: 45
    equipment: [large skillet]
    dependsOn: [Rice]
dishSaver:
  - label: Dice
    text: Finely dice the onion.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Melt the ghee in a large pot on medium-high. Add the cumin, onion and salt and fry, stirring now and then, until well browned.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [large pot]
    uses: [ghee, cumin seeds, yellow onion, salt]
  - label: Mince
    text: Mince the garlic. Open the beans and drain them against their lids.
    activeSeconds: 165
    equipment: [cutting board]
    uses: [garlic, kidney beans]
  - label: Masala
    text: Stir the garlic, coriander, ginger and garam masala into the onion until fragrant. Add the tomatoes and cook on medium until thick and darker.
    activeSeconds: 75
    timerSeconds: 210
    equipment: [large pot]
    uses: [garlic, ground coriander, ground ginger, garam masala, crushed tomatoes]
  - label: Simmer
    text: Add the beans and 1 1/2 cups water and crush a few spoonfuls against the pot. Simmer, stirring now and then, until the gravy is creamy.
    activeSeconds: 60
    timerSeconds: 630
    equipment: [large pot]
    uses: [kidney beans]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste for salt and ladle over the rice.
    activeSeconds: 45
    equipment: [large pot]
    dependsOn: [Rice]
