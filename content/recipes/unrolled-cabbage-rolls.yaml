title: Unrolled Cabbage Rolls
description: Everything good about stuffed cabbage, with no stuffing to do. Beef, rice and soft cabbage simmer in a sweet and sour tomato sauce.
cuisine: Central European
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1/2 green cabbage
  - 1 yellow onion
  - 3 cloves garlic
  - 2 tsp sweet paprika
  - 1 (15 oz) can tomato sauce
  - 1 tbsp brown sugar
  - 1 tbsp apple cider vinegar
  - 2 cups cooked rice, from microwave pouches
  - 1/2 cup sour cream
  - 1/4 bunch dill
  - 2 tbsp vegetable oil
  - 1 tsp salt
quickest:
  - label: Cut cabbage
    text: Core the cabbage and cut it into 1-inch squares.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [green cabbage]
  - label: Cabbage
    text: Put it in a wide pot with the oil, 1/2 tsp salt and 3/4 cup water. Cover and cook on medium-high, stirring twice, until limp and nearly tender.
    activeSeconds: 50
    timerSeconds: 600
    equipment: [large pot]
    uses: [vegetable oil, 1/2 tsp salt]
  - label: Chop
    text: Dice the onion and mince the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Brown
    text: Crumble the beef into a large skillet on medium-high and wash your hands. Add the onion, garlic and 1/2 tsp salt and cook until browned, with no pink left (160°F).
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [ground beef, 1/2 tsp salt]
  - label: Simmer
    text: Spoon the beef into the cabbage, leaving the fat. Stir in the paprika, tomato sauce, sugar and vinegar. Cover and simmer on medium until the cabbage is soft.
    activeSeconds: 90
    timerSeconds: 270
    equipment: [large pot]
    uses: [sweet paprika, tomato sauce, brown sugar, apple cider vinegar]
    dependsOn: [Brown]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 90
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Fold in the rice and taste for salt, sugar and vinegar. Top each bowl with sour cream and torn dill.
    activeSeconds: 90
    equipment: [large pot]
    uses: [sour cream, dill]
    dependsOn: [Rice]
dishSaver:
  - label: Chop
    text: Dice the onion and mince the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Brown
    text: Heat the oil in a wide pot on medium-high. Add the onion, garlic and salt, crumble in the beef and wash your hands. Cook until browned, with no pink left (160°F).
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large pot]
    uses: [vegetable oil, ground beef, salt]
  - label: Cut cabbage
    text: Core the cabbage and cut it into 1-inch squares.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [green cabbage]
  - label: Simmer
    text: Spoon off most of the fat. Stir in the paprika, cabbage, tomato sauce, sugar and 3/4 cup water. Cover and simmer on medium, stirring twice, until the cabbage is soft.
    activeSeconds: 100
    timerSeconds: 810
    equipment: [large pot]
    uses: [sweet paprika, tomato sauce, brown sugar]
  - label: Rice
    text: Crumble in the rice, add the vinegar, cover and heat through.
    activeSeconds: 45
    timerSeconds: 120
    equipment: [large pot]
    uses: [cooked rice, apple cider vinegar]
  - label: Serve
    text: Taste for salt, sugar and vinegar. Top each bowl with sour cream and torn dill.
    activeSeconds: 70
    equipment: [large pot]
    uses: [sour cream, dill]
