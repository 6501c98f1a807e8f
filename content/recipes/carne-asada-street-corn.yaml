title: Carne Asada with Street Corn
description: Flank steak rubbed with cumin and lime, seared hard and sliced thin, beside charred corn in a creamy cotija dressing.
cuisine: Mexican
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb flank steak, in two pieces
  - 2 limes
  - 1 1/2 tsp ground cumin
  - 1 tsp garlic powder
  - 1 tsp dried oregano
  - 3 cups frozen corn
  - 3 tbsp mayonnaise
  - 2 oz cotija
  - 1/2 bunch cilantro
  - 8 corn tortillas
  - 3 tbsp vegetable oil
  - 1 1/4 tsp salt
quickest:
  - label: Cut
    text: Halve the limes and chop the cilantro.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [limes, cilantro]
  - label: Marinate
    text: Squeeze half the lime juice into a dish and stir in the cumin, garlic powder, oregano, 1 tsp salt and 1 tbsp oil. Rub the steak in it and wash your hands.
    activeSeconds: 110
    timerSeconds: 240
    equipment: [baking dish]
    batchServings: 12
    uses:
      [flank steak, ground cumin, garlic powder, dried oregano, 1 tsp salt, 1 tbsp vegetable oil]
  - label: Sear
    text: Heat 1 tbsp oil in a large heavy skillet on medium-high until it shimmers. Blot the steak dry, lay it in with tongs and sear until dark and crusty.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil]
    dependsOn: [Marinate]
  - label: Char corn
    text: Heat 1 tbsp oil in a second skillet on medium-high. Add the corn and 1/4 tsp salt and cook, stirring only twice, until spotted brown.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [second skillet]
    uses: [1 tbsp vegetable oil, frozen corn, 1/4 tsp salt]
  - label: Flip
    text: Turn the steak and cook to 130°F for medium-rare.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
  - label: Rest
    text: Move the steak to the board, beside the cilantro, and let it rest.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [cutting board]
    dependsOn: [Flip]
  - label: Dress corn
    text: Off the heat, stir the mayonnaise, cilantro and remaining lime juice into the corn. Crumble in the cotija and taste for salt.
    activeSeconds: 90
    equipment: [second skillet]
    uses: [mayonnaise, cotija]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Slice
    text: Slice the steak thinly across the grain. Spoon its juices over it and serve with the corn and tortillas.
    activeSeconds: 110
    equipment: [cutting board]
    dependsOn: [Tortillas]
dishSaverNote: The steak takes a dry rub and gets its lime after searing, and the corn browns in the drippings.
dishSaver:
  - label: Rub
    text: On its wrapping, rub the steak with the cumin, garlic powder, oregano, 1 tsp salt and 1 tbsp oil. Wash your hands and let it stand.
    activeSeconds: 100
    timerSeconds: 240
    uses:
      [flank steak, ground cumin, garlic powder, dried oregano, 1 tsp salt, 1 tbsp vegetable oil]
  - label: Cut
    text: Halve the limes and chop the cilantro.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [limes, cilantro]
  - label: Sear
    text: Heat 1 tbsp oil in a large heavy skillet on medium-high until it shimmers. Lay in the steak with tongs and sear until dark and crusty.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil]
    dependsOn: [Rub]
  - label: Flip
    text: Turn the steak and cook to 130°F for medium-rare.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
  - label: Char corn
    text: Rest the steak on the board under foil. Wipe out any burnt spice, add 1 tbsp oil, the corn and 1/4 tsp salt, and cook until spotted brown.
    activeSeconds: 70
    timerSeconds: 390
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, frozen corn, 1/4 tsp salt]
  - label: Dress corn
    text: Off the heat, stir in the mayonnaise, cilantro and half the lime juice. Crumble in the cotija and taste for salt.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [mayonnaise, cotija]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Slice
    text: Slice the steak thinly across the grain and squeeze the remaining lime over it. Serve with the corn and tortillas.
    activeSeconds: 120
    equipment: [cutting board]
