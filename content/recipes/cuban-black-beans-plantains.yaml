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
    text: Stir the vinegar into the beans. Ladle them beside the rice and add the plantains and lime.
    activeSeconds: 75
    uses: [red wine vinegar]
    dependsOn: [Rice, Beans]
dishSaver:
  - label: Slice
    text: Set the oil over medium heat in a wide pot while you peel the plantains and cut them into 1/2-inch slices.
    activeSeconds: 130
    equipment: [cutting board, large pot]
    uses: [olive oil, plantains]
  - label: Plantains
    text: Fry the plantains until caramel brown underneath.
    activeSeconds: 40
    timerSeconds: 190
    equipment: [large pot]
    batchServings: 4
  - label: Dice onion
    text: Dice the onion and mince the garlic.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Flip
    text: Turn the plantains and brown the other side.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [large pot]
    continuesBatch: true
  - label: Dice pepper
    text: Dice the bell pepper and quarter the lime.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [green bell pepper, lime]
  - label: Sofrito
    text: Lift the plantains into a bowl. In the same oil, cook the onion, bell pepper and garlic with the cumin, oregano and salt on medium-high until soft.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large pot, medium bowl]
    uses: [ground cumin, dried oregano, salt]
  - label: Kettle
    text: Boil 2 1/4 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [kettle]
  - label: Boil rice
    text: Drain the beans against their lids. Stir them into the pot with the rice and boiling water and bring back to a boil.
    activeSeconds: 100
    timerSeconds: 60
    equipment: [large pot]
    uses: [black beans, long-grain white rice]
    dependsOn: [Kettle]
  - label: Simmer
    text: Cover and cook on low until the water is absorbed.
    activeSeconds: 10
    timerSeconds: 900
    equipment: [large pot]
  - label: Steam
    text: Quickly lay the plantains on top, cover again and cook until the rice is tender.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large pot]
  - label: Serve
    text: Off the heat, sprinkle with the vinegar, fluff and serve with the lime.
    activeSeconds: 60
    equipment: [large pot]
    uses: [red wine vinegar]
