title: Turkish Eggs with Aleppo Brown Butter
description: Çılbır is soft poached eggs on garlicky yogurt, flooded with nutty red butter. Asparagus, dill and toast make it dinner.
cuisine: Turkish
form: eggs
mainProtein: egg
servings: 4
signature:
  technique: Poaching eggs for a crowd
  whyItWorks: The wisps in a poaching pan come from the thin outer white, so draining it off leaves a neat oval with no need for a whirlpool. Water held just below a simmer keeps still enough to poach the whole batch side by side.
  flavorTags: [Nutty, Tangy, Silky]
  flavorProfile: { savory: 3, rich: 4, bright: 3, sweet: 1, spicy: 2, herbal: 3 }
ingredients:
  - 8 eggs
  - 2 cups Greek yogurt, whole milk
  - 1 clove garlic
  - 1 lb asparagus
  - 5 tbsp butter
  - 1 tbsp Aleppo pepper
  - 1 tbsp white wine vinegar
  - 1 tsp salt
  - 1/4 bunch dill
  - 4 slices sourdough bread
quickest:
  - label: Boil water
    text: Bring 2 inches of water to a boil in a wide, covered pot.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Yogurt
    text: Grate the garlic into the yogurt and whisk with 1/2 tsp salt and 3 tbsp hot water until silky. Spread in shallow bowls to lose its chill.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [garlic, Greek yogurt, 1/2 tsp salt]
  - label: Brown butter
    text: Swirl the butter in a saucepan on medium until it smells nutty and the specks turn brown. Off the heat, add the Aleppo pepper.
    activeSeconds: 250
    equipment: [saucepan]
    uses: [butter, Aleppo pepper]
  - label: Strain eggs
    text: Crack each egg into a fine sieve, let the watery white drip away and slip it into one shared bowl. Wash your hands.
    activeSeconds: 270
    prepSeconds: 230
    equipment: [colander, small bowl]
    uses: [eggs]
  - label: Asparagus
    text: Snap the woody ends off the asparagus and boil the spears until bright and crisp-tender.
    activeSeconds: 70
    timerSeconds: 150
    equipment: [large pot]
    uses: [asparagus]
  - label: Poach
    text: Lift the asparagus onto the yogurt. Add the vinegar and lower the heat until the water only shivers. Slip in the eggs one by one and poach until the whites are set.
    activeSeconds: 80
    timerSeconds: 210
    equipment: [large pot]
    batchServings: 4
    uses: [white wine vinegar]
  - label: Toast
    text: Toast the bread until well browned.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [toaster]
    uses: [sourdough bread]
  - label: Plate
    text: Blot the eggs and set them on the yogurt. Sprinkle with 1/2 tsp salt, spoon on the rewarmed butter and tear the dill over.
    activeSeconds: 170
    uses: [1/2 tsp salt, dill]
    dependsOn: [Poach, Toast]
dishSaverNote: The asparagus is seared instead of boiled.
dishSaver:
  - label: Yogurt
    text: Grate the garlic into a bowl and beat in the yogurt, 1/2 tsp salt and 3 tbsp hot water. Spread in shallow bowls, making a hollow in each.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [garlic, Greek yogurt, 1/2 tsp salt]
  - label: Asparagus
    text: Snap the ends off the asparagus. Sear it in 1 tbsp butter with 1/4 tsp salt in a deep skillet on medium until browned and tender.
    activeSeconds: 120
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 6
    uses: [asparagus, 1 tbsp butter, 1/4 tsp salt]
  - label: Kettle
    text: Boil a full kettle.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [kettle]
  - label: Toast
    text: Toast the bread until well browned.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [toaster]
    uses: [sourdough bread]
  - label: Poach
    text: Plate the asparagus. Fill the skillet with boiling water and the vinegar, on low. Drain each egg in a slotted spoon, slip it in and poach until the white is set.
    activeSeconds: 300
    timerSeconds: 120
    equipment: [large skillet]
    batchServings: 4
    uses: [white wine vinegar, eggs]
    dependsOn: [Kettle]
  - label: Lift eggs
    text: Wash your hands. Lift the eggs out in the order they went in, blot them and set them on the yogurt. Empty the skillet and dry it.
    activeSeconds: 160
    equipment: [large skillet]
  - label: Brown butter
    text: Brown 4 tbsp butter in the skillet on medium. Off the heat, add the Aleppo pepper and 1/4 tsp salt. Pour it over the eggs and tear on the dill.
    activeSeconds: 190
    equipment: [large skillet]
    uses: [4 tbsp butter, Aleppo pepper, 1/4 tsp salt, dill]
    dependsOn: [Toast]
