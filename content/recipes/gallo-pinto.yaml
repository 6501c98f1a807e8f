title: Gallo Pinto with Charred Corn
description: Costa Rica's speckled rice and beans, stained with the bean liquid and seasoned with tangy Worcestershire, all from the cupboard and freezer.
cuisine: Central American
form: skillet
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans black beans
  - 4 cups cooked rice, from microwave pouches
  - 1 yellow onion
  - 3 cloves garlic
  - 1 cup roasted red peppers
  - 3 tbsp Worcestershire sauce
  - 1 1/2 tsp ground cumin
  - 2 cups frozen corn
  - 4 tbsp vegetable oil
  - 3/4 tsp salt
quickest:
  - label: Dice
    text: Dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Cook the onion in 3 tbsp oil with 1/2 tsp salt in a large skillet on medium-high until golden at the edges.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large skillet]
    uses: [3 tbsp vegetable oil, 1/2 tsp salt]
  - label: Chop
    text: Mince the garlic and dice the roasted peppers.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, roasted red peppers]
  - label: Beans
    text: Stir in the garlic, peppers and cumin until fragrant. Add the Worcestershire sauce and the beans with half their liquid. Simmer until syrupy.
    activeSeconds: 110
    timerSeconds: 210
    equipment: [large skillet]
    uses: [ground cumin, Worcestershire sauce, black beans]
  - label: Corn
    text: Heat 1 tbsp oil in a second skillet on medium-high. Cook the corn with 1/4 tsp salt, stirring only twice, until spotted brown.
    activeSeconds: 50
    timerSeconds: 360
    equipment: [second skillet]
    uses: [1 tbsp vegetable oil, frozen corn, 1/4 tsp salt]
  - label: Fry rice
    text: Crumble the rice into the beans. Fold and fry until it is hot and every grain is stained.
    activeSeconds: 220
    equipment: [large skillet]
    uses: [cooked rice]
  - label: Serve
    text: Taste for salt, mound on plates and spoon the corn alongside.
    activeSeconds: 50
    dependsOn: [Corn]
dishSaverNote: The corn is folded through the rice and beans instead of served beside them.
dishSaver:
  - label: Corn
    text: Heat the oil in a large, deep skillet on medium-high. Cook the corn, stirring only twice, until it starts to brown.
    activeSeconds: 50
    timerSeconds: 300
    equipment: [large skillet]
    uses: [vegetable oil, frozen corn]
  - label: Chop
    text: Dice the onion and roasted peppers and mince the garlic.
    activeSeconds: 250
    equipment: [cutting board]
    uses: [yellow onion, roasted red peppers, garlic]
  - label: Onion
    text: Add the onion and salt to the corn and cook until the onion softens.
    activeSeconds: 25
    timerSeconds: 210
    equipment: [large skillet]
    uses: [salt]
  - label: Beans
    text: Stir in the garlic, peppers and cumin until fragrant. Add the Worcestershire sauce and the beans with half their liquid. Simmer until syrupy.
    activeSeconds: 110
    timerSeconds: 210
    equipment: [large skillet]
    uses: [ground cumin, Worcestershire sauce, black beans]
  - label: Fry rice
    text: Crumble in the rice. Fold and fry until it is hot and every grain is stained, then taste for salt.
    activeSeconds: 250
    equipment: [large skillet]
    uses: [cooked rice]
