title: Margherita Flatbread Pizzas
description: A crisp little pizza for each person, with pools of fresh mozzarella, torn basil and a tomato and arugula salad.
cuisine: Italian
form: sheet-pan
mainProtein: cheese
servings: 4
ingredients:
  - 4 naan
  - 3/4 cup pizza sauce
  - 8 oz fresh mozzarella
  - 1/2 bunch basil
  - 10 oz cherry tomatoes
  - 3 oz arugula
  - 2 tsp balsamic vinegar
  - 3 tbsp olive oil
  - 1/4 tsp salt
substitutions:
  - { replace: naan, with: [pitas, gluten-free pitas] }
quickest:
  - label: Heat oven
    text: Put two sheet pans in the oven and heat it to 475°F.
    activeSeconds: 30
    timerSeconds: 600
    equipment: [oven]
  - label: Slice
    text: Slice the mozzarella thinly and press it dry between paper towels, so that the crust stays crisp. Halve the tomatoes.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [fresh mozzarella, cherry tomatoes]
  - label: Top
    text: Rub the naan with 1 tbsp oil. Spread the pizza sauce almost to the edges, then add the mozzarella and a few tomato halves.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [naan, 1 tbsp olive oil, pizza sauce, fresh mozzarella]
  - label: Bake
    text: Slide the pizzas onto the hot pans. Bake, swapping racks halfway, until the cheese bubbles and the edges are deep gold.
    activeSeconds: 50
    timerSeconds: 420
    equipment: [sheet pan, second sheet pan]
    batchServings: 4
    dependsOn: [Heat oven]
  - label: Salad
    text: Toss the arugula and the other tomato halves with the vinegar, 2 tbsp oil and the salt.
    activeSeconds: 80
    equipment: [large bowl]
    uses: [arugula, balsamic vinegar, 2 tbsp olive oil, salt]
  - label: Serve
    text: Tear the basil over the pizzas, cut them into wedges and serve with the salad.
    activeSeconds: 70
    equipment: [sheet pan, second sheet pan, large bowl]
    uses: [basil]
dishSaverNote: The pizzas bake on foil instead of hot pans, so they are a little softer underneath.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 475°F with racks in the middle and at the bottom.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [oven]
  - label: Slice
    text: Slice the mozzarella thinly and press it dry between paper towels, so that the crust stays crisp. Halve the tomatoes.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [fresh mozzarella, cherry tomatoes]
  - label: Top
    text: Lay the naan on sheets of foil and rub them with 1 tbsp oil. Spread the pizza sauce almost to the edges, then add the mozzarella and a few tomato halves.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [naan, 1 tbsp olive oil, pizza sauce, fresh mozzarella]
  - label: Bake
    text: Use the board to slide the pizzas, on their foil, straight onto the racks. Bake, swapping racks halfway, until the cheese bubbles and the edges are deep gold.
    activeSeconds: 50
    timerSeconds: 540
    equipment: [oven]
    batchServings: 6
  - label: Salad
    text: Heap the arugula and the other tomato halves on the dinner plates. Sprinkle with the vinegar, 2 tbsp oil and the salt.
    activeSeconds: 90
    uses: [arugula, balsamic vinegar, 2 tbsp olive oil, salt]
  - label: Serve
    text: Tear the basil over the pizzas, cut them into wedges and set them beside the salad.
    activeSeconds: 80
    equipment: [cutting board]
    uses: [basil]
    dependsOn: [Bake]
