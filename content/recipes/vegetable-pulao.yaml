title: Vegetable and Chickpea Pulao
description: Fluffy basmati steamed with whole spices, mixed vegetables and chickpeas, under cashews and raisins fried in ghee.
cuisine: Indian
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 1 1/2 cups basmati rice
  - 3 cups frozen mixed vegetables
  - 1 (15 oz) can chickpeas, drained
  - 1 yellow onion
  - 4 tbsp ghee
  - 1 1/2 tsp cumin seeds
  - 1 cinnamon stick
  - 2 tsp garam masala
  - 1/2 cup cashews
  - 1/4 cup raisins
  - 1 1/2 tsp salt
substitutions:
  - { replace: cashews, with: [sunflower seeds] }
quickest:
  - label: Boil
    text: Bring the mixed vegetables, chickpeas, salt and 2 1/2 cups water to a boil in a covered saucepan.
    activeSeconds: 75
    timerSeconds: 420
    equipment: [saucepan]
    uses: [frozen mixed vegetables, chickpeas, salt]
  - label: Slice
    text: Halve the onion and slice it thinly.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Melt 3 tbsp ghee in a large pot on medium-high. Add the cumin, cinnamon and onion and fry, stirring now and then, until brown at the edges.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large pot]
    uses: [3 tbsp ghee, cumin seeds, cinnamon stick, yellow onion]
  - label: Rinse
    text: Rinse the rice in a fine sieve until the water runs clear.
    activeSeconds: 60
    equipment: [colander]
    uses: [basmati rice]
  - label: Steam
    text: Stir the rice and garam masala into the onion. Pour in everything from the saucepan, cover and cook on low until the water is absorbed.
    activeSeconds: 60
    timerSeconds: 780
    equipment: [large pot]
    uses: [basmati rice, garam masala]
    dependsOn: [Boil]
  - label: Rest
    text: Take the pot off the heat and leave it covered, so that the grains firm up.
    activeSeconds: 10
    timerSeconds: 240
    equipment: [large pot]
  - label: Topping
    text: Stir the cashews in 1 tbsp ghee in the dried saucepan on medium until gold. Add the raisins and stir until they puff.
    activeSeconds: 180
    equipment: [saucepan]
    uses: [cashews, 1 tbsp ghee, raisins]
  - label: Serve
    text: Fluff the rice, discard the cinnamon and taste for salt. Spoon the topping over it.
    activeSeconds: 60
    equipment: [large pot]
dishSaver:
  - label: Topping
    text: Stir the cashews in the ghee in a large pot on medium until gold. Add the raisins until they puff, then spoon both onto a paper towel. Turn off the heat.
    activeSeconds: 150
    equipment: [large pot]
    uses: [cashews, ghee, raisins]
  - label: Slice
    text: Halve the onion and slice it thinly.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Fry the cumin, cinnamon and onion in the pot on medium-high, stirring now and then, until brown at the edges.
    activeSeconds: 20
    timerSeconds: 210
    equipment: [large pot]
    uses: [cumin seeds, cinnamon stick, yellow onion]
  - label: Kettle
    text: Boil 2 2/3 cups water in the kettle.
    activeSeconds: 20
    timerSeconds: 220
    equipment: [kettle]
  - label: Boil
    text: Stir in the rice and garam masala until glossy. Add the mixed vegetables, chickpeas, salt and boiling water and return to a boil on high.
    activeSeconds: 75
    timerSeconds: 120
    equipment: [large pot]
    uses: [basmati rice, garam masala, frozen mixed vegetables, chickpeas, salt]
    dependsOn: [Kettle]
  - label: Steam
    text: Cover and cook on low until the water is absorbed.
    activeSeconds: 10
    timerSeconds: 780
    equipment: [large pot]
  - label: Rest
    text: Take the pot off the heat and leave it covered, so that the grains firm up.
    activeSeconds: 10
    timerSeconds: 240
    equipment: [large pot]
  - label: Serve
    text: Fluff the rice, discard the cinnamon and taste for salt. Scatter the topping over it.
    activeSeconds: 60
    equipment: [large pot]
