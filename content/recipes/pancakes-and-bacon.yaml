title: Buttermilk Pancakes and Bacon
description: 'Breakfast for dinner: tall, tender pancakes with crisp bacon, maple syrup and a heap of blueberries.'
cuisine: American
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 2 cups all-purpose flour
  - 2 tsp baking powder
  - 1/2 tsp baking soda
  - 2 cups buttermilk
  - 2 eggs
  - 3 tbsp butter
  - 8 slices bacon
  - 10 tbsp maple syrup
  - 2 cups blueberries
  - 1 tbsp vegetable oil
  - 1/2 tsp salt
quickest:
  - label: Bacon
    text: Lay the bacon on a foil-lined sheet pan, wash your hands and put the pan in the cold oven. Set it to 400°F and bake until crisp.
    activeSeconds: 80
    timerSeconds: 1140
    equipment: [sheet pan, oven]
    uses: [bacon]
  - label: Melt
    text: Melt the butter in a medium bowl in the microwave.
    activeSeconds: 20
    timerSeconds: 40
    equipment: [microwave, medium bowl]
    uses: [butter]
  - label: Dry mix
    text: Whisk the flour, baking powder, baking soda and salt in a large bowl.
    activeSeconds: 80
    equipment: [large bowl]
    uses: [all-purpose flour, baking powder, baking soda, salt]
  - label: Batter
    text: Whisk the buttermilk, eggs and 2 tbsp maple syrup into the butter. Fold this into the dry mix, leaving it lumpy, and let it stand to thicken.
    activeSeconds: 130
    timerSeconds: 180
    equipment: [large bowl, medium bowl]
    uses: [buttermilk, eggs, 2 tbsp maple syrup]
  - label: Heat pans
    text: Heat two skillets on medium and wipe them with the oil.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet, second skillet]
    uses: [vegetable oil]
  - label: Pancakes
    text: Cook small ladlefuls in both pans, in two batches, three pancakes per person. Flip when the bubbles stay open, and cook until springy. Stack under a towel.
    activeSeconds: 600
    equipment: [large skillet, second skillet, large bowl]
  - label: Serve
    text: Blot the bacon. Serve it with the pancakes, blueberries and the remaining maple syrup.
    activeSeconds: 80
    equipment: [sheet pan]
    uses: [blueberries, 8 tbsp maple syrup]
dishSaver:
  - label: Bacon
    text: Set the oven to its lowest heat. Lay the bacon in your widest skillet and wash your hands. Fry on medium, turning once, until crisp. Keep it hot on foil in the oven.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 4
    uses: [bacon]
  - label: Melt
    text: Melt the butter in a large bowl in the microwave.
    activeSeconds: 20
    timerSeconds: 40
    equipment: [microwave, large bowl]
    uses: [butter]
  - label: Batter
    text: Whisk in the buttermilk, eggs, 2 tbsp maple syrup and salt, then the baking powder and baking soda. Fold in the flour, leaving the batter lumpy.
    activeSeconds: 190
    equipment: [large bowl]
    uses:
      [buttermilk, eggs, 2 tbsp maple syrup, salt, baking powder, baking soda, all-purpose flour]
  - label: Wipe
    text: Pour the fat into a can, wipe the skillet clean and film it with the oil.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [vegetable oil]
  - label: Pancakes
    text: Cook small ladlefuls on medium in four batches, three pancakes per person. Flip when the bubbles stay open, and cook until springy. Keep them hot in the oven.
    activeSeconds: 1080
    equipment: [large skillet, large bowl]
  - label: Serve
    text: Serve the pancakes and bacon with the blueberries and the remaining maple syrup.
    activeSeconds: 70
    uses: [blueberries, 8 tbsp maple syrup]
