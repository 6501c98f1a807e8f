title: Lemongrass Pork Chops
description: Thin chops with sticky, charred edges and the scent of lemongrass, served Saigon style with rice, cucumber and a lime dressing.
cuisine: Vietnamese
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 1 1/2 lb boneless pork chops, about 1/2 inch thick
  - 2 stalks lemongrass
  - 3 cloves garlic
  - 4 tbsp fish sauce
  - 4 tbsp brown sugar
  - 2 limes
  - 1 English cucumber
  - 2 tbsp vegetable oil
  - 1/4 tsp black pepper
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Marinade
    text: Peel the lemongrass to its pale core. Finely grate it and the garlic into a large bowl. Stir in the pepper, 2 tbsp fish sauce and 2 tbsp brown sugar.
    activeSeconds: 225
    equipment: [large bowl]
    uses: [lemongrass, garlic, black pepper, 2 tbsp fish sauce, 2 tbsp brown sugar]
  - label: Marinate
    text: Put the chops in the bowl, prick them all over with a fork and turn to coat. Wash your hands and let them soak.
    activeSeconds: 90
    timerSeconds: 240
    equipment: [large bowl]
    uses: [boneless pork chops]
  - label: Dressing
    text: Slice the cucumber. Squeeze the limes into a small bowl and stir in 2 tbsp fish sauce, 2 tbsp brown sugar and 1/3 cup water. Taste for a balance of sweet and sour.
    activeSeconds: 240
    equipment: [cutting board, small bowl]
    uses: [English cucumber, limes, 2 tbsp fish sauce, 2 tbsp brown sugar]
  - label: Sear
    text: Heat the oil in a large nonstick skillet on medium-high. Shake the drips off the chops with tongs and sear until deeply browned underneath.
    activeSeconds: 105
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless pork chops]
    dependsOn: [Marinate]
  - label: Flip
    text: Turn the chops and cook on medium until they reach 145°F.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Rest
    text: Move the chops to the plates and let their juices settle.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [large skillet]
  - label: Serve
    text: Add the rice and cucumber and spoon the dressing over everything.
    activeSeconds: 60
    uses: [English cucumber]
    dependsOn: [Rest, Rice]
dishSaverNote: The lime dressing is made in the skillet, so it is warm and darker.
dishSaver:
  - label: Cut
    text: Slice the cucumber and halve the limes, and move both to the plates. Peel the lemongrass to its pale core and mince it very finely with the garlic.
    activeSeconds: 345
    equipment: [cutting board]
    uses: [English cucumber, limes, lemongrass, garlic]
  - label: Rub
    text: Prick the chops with a fork on the board. Rub in the lemongrass, garlic, pepper, 1 tbsp fish sauce and 1 tbsp brown sugar. Wash your hands and let them stand.
    activeSeconds: 135
    timerSeconds: 240
    equipment: [cutting board]
    uses:
      [boneless pork chops, lemongrass, garlic, black pepper, 1 tbsp fish sauce, 1 tbsp brown sugar]
  - label: Sear
    text: Heat the oil in a large nonstick skillet on medium-high. Sear the chops until deeply browned underneath.
    activeSeconds: 105
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless pork chops]
    dependsOn: [Rub]
  - label: Flip
    text: Turn the chops and cook on medium until they reach 145°F.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Dressing
    text: Rest the chops on the plates. Add 3 tbsp fish sauce, 3 tbsp brown sugar and 1/2 cup water to the skillet and stir until it boils. Off the heat, squeeze in the limes.
    activeSeconds: 165
    equipment: [large skillet]
    uses: [3 tbsp fish sauce, 3 tbsp brown sugar, limes]
  - label: Serve
    text: Taste for a balance of sweet and sour. Add the rice to the plates and spoon the dressing over everything.
    activeSeconds: 60
    dependsOn: [Rice]
