title: Cuban Black Beans with Plantains
description: Glossy beans built on a green pepper sofrito, with white rice and sweet fried plantains. Buy the blackest plantains you can find.
cuisine: Caribbean
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans black beans
  - 1 1/4 cups long-grain white rice
  - 2 plantains, very ripe
  - 1 yellow onion
  - 1 green bell pepper
  - 5 cloves garlic
  - 1 1/2 tsp ground cumin
  - 1 tsp dried oregano
  - 6 tbsp olive oil
  - 1 tsp salt
  - 1 tbsp red wine vinegar
  - 1 lime
quickest:
  - label: Boil rice
    text: Put the rice, 2 cups water and 1/2 tsp salt in a saucepan and bring to a boil on medium-high.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [saucepan]
    uses: [long-grain white rice, 1/2 tsp salt]
  - label: Chop
    text: Finely dice the onion and bell pepper and mince the garlic.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, green bell pepper, garlic]
  - label: Rice
    text: Cover the rice and cook on low until tender, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 960
    equipment: [saucepan]
  - label: Sofrito
    text: Cook the onion, pepper and garlic with 3 tbsp oil and 1/2 tsp salt in a large pot on medium-high until soft and sweet.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large pot]
    uses: [3 tbsp olive oil, 1/2 tsp salt]
  - label: Slice
    text: Peel the plantains and cut them on a slant into 1/2-inch slices. Quarter the lime.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [plantains, lime]
  - label: Beans
    text: Stir the cumin and oregano into the pot, then the beans with their liquid. Crush a few and simmer on medium until creamy.
    activeSeconds: 90
    timerSeconds: 510
    equipment: [large pot]
    uses: [ground cumin, dried oregano, black beans]
  - label: Plantains
    text: Fry the plantains in 3 tbsp oil in a nonstick skillet on medium, turning once, until caramel brown.
    activeSeconds: 420
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp olive oil]
  - label: Serve
    text: Stir the vinegar into the beans and taste for salt. Ladle them beside the rice and add the plantains and lime.
    activeSeconds: 75
    uses: [red wine vinegar]
    dependsOn: [Rice, Beans]
dishSaverNote: The plantains are fried first and rewarmed on the beans, so their edges are softer.
dishSaver:
  - label: Boil rice
    text: Put the rice, 2 cups water and 1/2 tsp salt in a saucepan and bring to a boil on medium-high.
    activeSeconds: 60
    timerSeconds: 345
    equipment: [saucepan]
    uses: [long-grain white rice, 1/2 tsp salt]
  - label: Slice
    text: Set the oil over medium heat in a large nonstick skillet while you peel the plantains and cut them into 1/2-inch slices.
    activeSeconds: 130
    equipment: [cutting board, large skillet]
    uses: [olive oil, plantains]
  - label: Plantains
    text: Fry the plantains until caramel brown underneath.
    activeSeconds: 40
    timerSeconds: 190
    equipment: [large skillet]
    batchServings: 4
  - label: Dice onion
    text: Dice the onion and mince the garlic.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Rice
    text: Cover the rice and cook on low until tender, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 960
    equipment: [saucepan]
  - label: Flip
    text: Turn the plantains and brown the other side.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Dice pepper
    text: Dice the bell pepper and quarter the lime.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [green bell pepper, lime]
  - label: Sofrito
    text: Lift the plantains onto a dinner plate. In the same oil, cook the onion, bell pepper and garlic with 1/2 tsp salt on medium-high until soft.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large skillet]
    uses: [yellow onion, green bell pepper, garlic, 1/2 tsp salt]
  - label: Beans
    text: Stir in the cumin and oregano, then the beans with their liquid. Crush a few and simmer on medium until creamy.
    activeSeconds: 90
    timerSeconds: 420
    equipment: [large skillet]
    uses: [ground cumin, dried oregano, black beans]
  - label: Rewarm
    text: Stir in the vinegar and taste for salt. Lay the plantains on top and cover until they are hot again.
    activeSeconds: 45
    timerSeconds: 90
    equipment: [large skillet]
    uses: [red wine vinegar]
  - label: Serve
    text: Spoon the plantains and beans beside the rice and add the lime.
    activeSeconds: 60
    uses: [lime]
    dependsOn: [Rice, Rewarm]
