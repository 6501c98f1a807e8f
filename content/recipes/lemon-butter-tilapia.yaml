title: Lemon Butter Tilapia
description: Mild, golden fillets with a spoonful of lemon butter, next to baby potatoes and broccoli.
cuisine: American
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb tilapia, thawed if frozen
  - 1 lb baby potatoes
  - 12 oz broccoli florets
  - 3 tbsp all-purpose flour
  - 1 tsp sweet paprika
  - 4 tbsp butter
  - 2 cloves garlic
  - 1 lemon
  - 2 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Cut
    text: Quarter the potatoes, mince the garlic and halve the lemon.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [baby potatoes, garlic, lemon]
  - label: Potatoes
    text: Microwave the potatoes with 1/4 cup water and 1/2 tsp salt in a large covered bowl until nearly tender.
    activeSeconds: 30
    timerSeconds: 360
    equipment: [microwave, large bowl]
    uses: [baby potatoes, 1/2 tsp salt]
  - label: Dredge
    text: Mix the flour, paprika and 1/2 tsp salt in a wide bowl. Pat the tilapia dry and coat it lightly. Wash your hands.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [all-purpose flour, sweet paprika, 1/2 tsp salt, tilapia]
  - label: Fry
    text: Heat the oil in two skillets on medium-high. Fry the fish until golden on both sides and it flakes easily.
    activeSeconds: 120
    timerSeconds: 360
    equipment: [large skillet, second skillet, medium bowl]
    batchServings: 4
    uses: [olive oil]
  - label: Broccoli
    text: Add the broccoli to the potatoes, cover again and microwave until both are tender.
    activeSeconds: 25
    timerSeconds: 270
    equipment: [microwave, large bowl]
    uses: [broccoli florets]
  - label: Sauce
    text: Plate the fish and wipe out one pan. Foam the butter and garlic in it on medium, then add 2 tbsp lemon juice off the heat. Taste for salt.
    activeSeconds: 120
    equipment: [large skillet, second skillet]
    uses: [butter, garlic, lemon]
  - label: Serve
    text: Drain the vegetables, set them beside the fish and spoon the sauce over everything.
    activeSeconds: 60
    equipment: [large bowl, large skillet]
dishSaver:
  - label: Cut
    text: Quarter the potatoes, mince the garlic and halve the lemon.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [baby potatoes, garlic, lemon]
  - label: Dust
    text: Pat the tilapia dry on its wrapper. Sprinkle it all over with 1/2 tsp salt, the paprika and the flour, shaking off the excess. Wash your hands.
    activeSeconds: 180
    uses: [all-purpose flour, sweet paprika, 1/2 tsp salt, tilapia]
  - label: Heat pan
    text: Set the oven to its lowest heat. Heat the oil in a large nonstick skillet on medium-high.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [large skillet]
    uses: [olive oil]
  - label: Vegetables
    text: Put the potatoes in a large bowl with 1/4 cup water and 1/2 tsp salt, and the broccoli on top. Cover and microwave until both are tender.
    activeSeconds: 45
    timerSeconds: 570
    equipment: [microwave, large bowl]
    uses: [baby potatoes, broccoli florets, 1/2 tsp salt]
  - label: Fry
    text: Fry the fish in two batches until golden on both sides and it flakes easily. Keep it hot on the dinner plates in the oven.
    activeSeconds: 660
    equipment: [large skillet]
  - label: Sauce
    text: Wipe out the pan. Foam the butter and garlic in it on medium, then add 2 tbsp lemon juice off the heat. Taste for salt.
    activeSeconds: 110
    equipment: [large skillet]
    uses: [butter, garlic, lemon]
  - label: Serve
    text: Drain the vegetables, set them beside the fish and spoon the sauce over everything.
    activeSeconds: 60
    equipment: [large bowl, large skillet]
