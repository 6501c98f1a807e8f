title: Crisp-Skinned Salmon with Beurre Blanc
description: Salmon with skin like a cracker, on a pool of tangy white wine butter with snap peas and new potatoes.
cuisine: French
form: fish
mainProtein: fish
servings: 4
signature:
  technique: Mounting a butter sauce
  whyItWorks: Butter is already an emulsion, and it stays creamy if it melts slowly enough. Whisking it cold, a piece at a time, into a sharp reduction keeps the fat in tiny droplets. Boiling would split it, so the sauce never gets more than warm.
  flavorTags: [Buttery, Tangy, Crisp]
  flavorProfile: { savory: 3, rich: 5, bright: 4, sweet: 1, spicy: 0, herbal: 2 }
ingredients:
  - 1 1/2 lb salmon fillets, skin on, one per person
  - 1 lb baby potatoes
  - 8 oz sugar snap peas
  - 1 shallot
  - 1/2 bunch chives
  - 1/2 cup dry white wine
  - 2 tbsp white wine vinegar
  - 8 tbsp butter, very cold
  - 1 tbsp vegetable oil
  - 1 1/4 tsp salt
quickest:
  - label: Boil water
    text: Bring 4 cups well-salted water to a boil in a large covered pot.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [large pot]
  - label: Cut
    text: Slice the potatoes 1/2 inch thick. Finely mince the shallot and chives. Cube the butter and put it back in the refrigerator.
    activeSeconds: 340
    equipment: [cutting board]
    uses: [baby potatoes, shallot, chives, butter]
  - label: Potatoes
    text: Simmer the potatoes until almost tender.
    activeSeconds: 15
    timerSeconds: 540
    equipment: [large pot]
  - label: Reduce
    text: Simmer the shallot, wine and vinegar in a saucepan over medium heat until about 2 tbsp liquid remains.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [saucepan]
    uses: [dry white wine, white wine vinegar]
  - label: Crisp skin
    text: Dry the salmon well and season with 1 tsp salt. Heat the oil in a skillet on medium. Press the fish in, skin down, until it lies flat, then leave it. Wash your hands.
    activeSeconds: 190
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [salmon fillets, 1 tsp salt, vegetable oil]
  - label: Mount
    text: On the lowest heat, whisk the butter into the reduction two cubes at a time, adding more as they vanish. Add 1/4 tsp salt and take it off the heat.
    activeSeconds: 200
    equipment: [saucepan]
    uses: [butter, 1/4 tsp salt]
  - label: Snap peas
    text: Add the snap peas to the potatoes and cook until bright green.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large pot]
    uses: [sugar snap peas]
  - label: Flip
    text: Turn the salmon, switch off the heat and leave until it just flakes.
    activeSeconds: 30
    timerSeconds: 90
    equipment: [large skillet]
    continuesBatch: true
  - label: Plate
    text: Drain the vegetables. Stir the chives into the sauce and taste for salt. Pool it on the plates and add the vegetables and the salmon, skin up.
    activeSeconds: 130
    equipment: [colander, large pot]
    dependsOn: [Flip]
dishSaver:
  - label: Boil water
    text: Bring a 1/2-inch depth of salted water to a boil in a large covered nonstick skillet.
    activeSeconds: 40
    timerSeconds: 210
    equipment: [large skillet]
  - label: Heat oven
    text: Heat the oven to 200°F, to keep the vegetables warm later.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Slice
    text: Slice the potatoes 1/4 inch thick.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [baby potatoes]
  - label: Potatoes
    text: Spread the potatoes in the skillet, cover and simmer until almost tender.
    activeSeconds: 15
    timerSeconds: 330
    equipment: [large skillet]
  - label: Mince
    text: Finely mince the shallot and chives.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [shallot, chives]
  - label: Season
    text: Dry the salmon well on its wrapping and season it with 1 tsp salt. Wash your hands.
    activeSeconds: 100
    uses: [salmon fillets, 1 tsp salt]
  - label: Snap peas
    text: Scatter in the snap peas, cover and steam until bright.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large skillet]
    uses: [sugar snap peas]
  - label: Keep warm
    text: Lift the vegetables onto ovenproof dinner plates and put them in the oven. Dry the skillet.
    activeSeconds: 75
    equipment: [large skillet]
    dependsOn: [Heat oven]
  - label: Crisp skin
    text: Heat the oil on medium. Add the salmon, skin down, and press it with a spatula until it lies flat, then leave it.
    activeSeconds: 100
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Flip
    text: When the skin is crisp, turn the fish and cook until it just flakes. Take out the plates with mitts, add the fish, skin up, and wipe out the pan.
    activeSeconds: 130
    equipment: [large skillet]
    continuesBatch: true
  - label: Reduce
    text: Off the heat, add the shallot, wine and vinegar. Boil down to about 2 tbsp, which is fast in a wide pan.
    activeSeconds: 40
    timerSeconds: 110
    equipment: [large skillet]
    uses: [dry white wine, white wine vinegar]
  - label: Mount
    text: Off the heat, spear the whole piece of cold butter on a fork and swirl it around the pan until it melts into a sauce. Add 1/4 tsp salt and the chives, taste and spoon around the fish.
    activeSeconds: 190
    equipment: [large skillet]
    uses: [butter, 1/4 tsp salt]
