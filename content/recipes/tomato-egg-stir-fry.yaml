title: Tomato and Egg Stir-Fry
description: Big, soft curds of egg folded through sweet-tart tomatoes, with enough juice to soak a bowl of rice.
cuisine: Chinese
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 1 1/2 lb tomatoes
  - 4 scallions
  - 3 tbsp vegetable oil
  - 2 tsp toasted sesame oil
  - 2 tbsp ketchup
  - 1 tsp sugar
  - 1 tsp salt
  - 1/4 tsp white pepper
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Cut
    text: Core the tomatoes and cut them into thin wedges. Slice the scallions.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [tomatoes, scallions]
  - label: Beat
    text: Beat the eggs with the sesame oil, white pepper and 1/2 tsp salt. Set a wok over high heat and wash your hands.
    activeSeconds: 150
    equipment: [medium bowl, wok]
    uses: [eggs, toasted sesame oil, white pepper, 1/2 tsp salt]
  - label: Scramble
    text: Add 2 tbsp oil, then the eggs. Fold into large, still-glossy curds and slide them into a clean bowl.
    activeSeconds: 120
    equipment: [wok, large bowl]
    batchServings: 6
    uses: [2 tbsp vegetable oil]
  - label: Tomatoes
    text: Add 1 tbsp oil, the tomatoes, half the scallions, the ketchup, sugar and 1/2 tsp salt. Cook until slumped and saucy.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [wok]
    uses: [1 tbsp vegetable oil, tomatoes, ketchup, sugar, 1/2 tsp salt]
  - label: Rice
    text: Microwave the rice in its vented pouches until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Fold
    text: Fold the eggs through the tomatoes until just set. Taste for salt and sugar. Spoon over the rice and top with the remaining scallions.
    activeSeconds: 90
    equipment: [wok]
    dependsOn: [Rice]
dishSaverNote: The eggs are scrambled right in the pan, so the curds are marbled white and gold.
dishSaver:
  - label: Cut
    text: Core the tomatoes and cut them into thin wedges. Slice the scallions.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [tomatoes, scallions]
  - label: Scramble
    text: Heat 2 tbsp vegetable oil in a nonstick skillet on medium. Crack in the eggs, add the sesame oil, white pepper and 1/2 tsp salt and fold until just set. Slide onto a dinner plate.
    activeSeconds: 270
    equipment: [large skillet]
    batchServings: 6
    uses: [2 tbsp vegetable oil, eggs, toasted sesame oil, white pepper, 1/2 tsp salt]
  - label: Tomatoes
    text: Wash your hands. On high, add 1 tbsp oil, the tomatoes, half the scallions, the ketchup, sugar and 1/2 tsp salt. Cook until slumped and saucy.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, tomatoes, ketchup, sugar, 1/2 tsp salt]
  - label: Rice
    text: Microwave the rice in its vented pouches until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Fold
    text: Fold the eggs through the tomatoes until hot. Taste for salt and sugar. Spoon over the rice and top with the remaining scallions.
    activeSeconds: 90
    equipment: [large skillet]
    dependsOn: [Rice]
