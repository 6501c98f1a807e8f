title: Tuna Noodle Skillet
description: The creamy casserole, made on the stove from cans and frozen peas, with crushed potato chips for its crunchy top.
cuisine: American
form: pasta
mainProtein: fish
servings: 4
ingredients:
  - 8 oz egg noodles
  - 3 (5 oz) cans tuna
  - 1 (12 oz) can evaporated milk
  - 2 cups frozen peas
  - 1 yellow onion
  - 2 tbsp all-purpose flour
  - 1 tbsp Dijon mustard
  - 2 oz potato chips
  - 3 tbsp olive oil
  - 3/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Boil water
    text: Start a large covered pot of water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Dice
    text: Dice the onion finely.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion with the oil and salt in a large, deep skillet on medium until soft.
    activeSeconds: 40
    timerSeconds: 270
    equipment: [large skillet]
    uses: [olive oil, yellow onion, salt]
  - label: Sauce
    text: Stir in the flour, then gradually the evaporated milk, 1 cup water, the mustard and pepper. Simmer gently, stirring often, until it coats a spoon.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large skillet]
    uses: [all-purpose flour, evaporated milk, Dijon mustard, black pepper]
  - label: Noodles
    text: Boil the noodles until almost tender.
    activeSeconds: 20
    timerSeconds: 330
    equipment: [large pot]
    uses: [egg noodles]
  - label: Tuna
    text: Drain the tuna and fold it into the sauce in large flakes. Turn the heat to its lowest.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [tuna]
  - label: Peas
    text: Add the peas to the noodles and boil until hot.
    activeSeconds: 15
    timerSeconds: 100
    equipment: [large pot]
    uses: [frozen peas]
  - label: Combine
    text: Drain the noodles and peas and fold them into the sauce. Taste for salt and crush the chips over the top.
    activeSeconds: 110
    equipment: [colander, large pot, large skillet]
    uses: [potato chips]
dishSaver:
  - label: Dice
    text: Dice the onion finely.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion with the oil and salt in a large, deep skillet on medium until soft.
    activeSeconds: 40
    timerSeconds: 270
    equipment: [large skillet]
    uses: [olive oil, yellow onion, salt]
  - label: Liquid
    text: Stir in the flour, then gradually 2 3/4 cups water, the evaporated milk, mustard and pepper. Bring to a simmer on medium-high, stirring.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large skillet]
    uses: [all-purpose flour, evaporated milk, Dijon mustard, black pepper]
  - label: Noodles
    text: Press in the noodles. Simmer on medium-low, partly covered and stirring often, until almost tender.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [large skillet]
    uses: [egg noodles]
  - label: Tuna
    text: Drain the tuna and fold it in with the peas. Cook until hot, adding a splash of water if the sauce is stiff.
    activeSeconds: 80
    timerSeconds: 180
    equipment: [large skillet]
    uses: [tuna, frozen peas]
  - label: Serve
    text: Taste for salt and crush the chips over the top.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [potato chips]
