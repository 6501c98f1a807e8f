title: Chicken Satay with Peanut Sauce
description: Golden coconut-marinated skewers charred under the broiler, with a warm peanut sauce for dipping and cool cucumber.
cuisine: Thai
form: sheet-pan
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb chicken tenders
  - 1 (13.5 oz) can coconut milk
  - 1/2 cup peanut butter
  - 1 tbsp curry powder, mild
  - 4 tbsp soy sauce
  - 3 tbsp brown sugar
  - 1 lime
  - 1 English cucumber
  - 1/2 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Heat broiler
    text: Set a rack 4 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Marinade
    text: In a large bowl, stir a quarter of the coconut milk, 2 tbsp soy sauce, 1 tbsp brown sugar, 1/4 tsp salt and the curry powder. Turn the chicken in it.
    activeSeconds: 135
    equipment: [large bowl]
    uses:
      [
        1/4 can coconut milk,
        2 tbsp soy sauce,
        1 tbsp brown sugar,
        1/4 tsp salt,
        curry powder,
        chicken tenders,
      ]
  - label: Thread
    text: Thread each tender lengthwise on a skewer and lay them on a foil-lined sheet pan. Fold foil over any bare wood. Wash your hands.
    activeSeconds: 270
    equipment: [sheet pan]
    batchServings: 6
    uses: [chicken tenders]
  - label: Broil
    text: Broil until charred at the edges.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Peanut sauce
    text: Whisk the peanut butter, remaining coconut milk, 2 tbsp soy sauce and 2 tbsp brown sugar in a saucepan on medium until smooth and barely bubbling. Turn off the heat.
    activeSeconds: 240
    equipment: [saucepan]
    uses: [peanut butter, 3/4 can coconut milk, 2 tbsp soy sauce, 2 tbsp brown sugar]
  - label: Turn
    text: Turn the skewers and broil until the chicken reaches 165°F.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [sheet pan]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Cucumber
    text: Slice the cucumber and sprinkle it with 1/4 tsp salt. Halve the lime.
    activeSeconds: 105
    equipment: [cutting board]
    uses: [English cucumber, 1/4 tsp salt, lime]
  - label: Serve
    text: Squeeze the lime into the sauce and taste for salt. Serve the skewers with the rice, cucumber and plenty of sauce.
    activeSeconds: 90
    equipment: [saucepan]
    uses: [lime]
    dependsOn: [Turn, Rice]
dishSaverNote: The tenders are seared in a skillet without skewers, so they are browned rather than charred.
dishSaver:
  - label: Cucumber
    text: Slice the cucumber, sprinkle it with 1/4 tsp salt and divide it among the plates. Halve the lime.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [English cucumber, 1/4 tsp salt, lime]
  - label: Marinade
    text: In a cold large nonstick skillet, stir a quarter of the coconut milk, taken from the thick top, with the curry powder, 1 tbsp soy sauce and 1/4 tsp salt. Turn the chicken in it with tongs.
    activeSeconds: 135
    equipment: [large skillet]
    uses: [1/4 can coconut milk, curry powder, 1 tbsp soy sauce, 1/4 tsp salt, chicken tenders]
  - label: Sear
    text: Spread the chicken in one layer and set on medium-high. Cook until the marinade boils down to oil and the chicken browns in it.
    activeSeconds: 30
    timerSeconds: 450
    equipment: [large skillet]
    batchServings: 4
  - label: Turn
    text: Turn the tenders and cook until well browned and 165°F inside.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Peanut sauce
    text: Plate the chicken. On medium-low, stir the peanut butter, brown sugar, remaining coconut milk and 3 tbsp soy sauce in the skillet until smooth and hot.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [peanut butter, brown sugar, 3/4 can coconut milk, 3 tbsp soy sauce]
  - label: Serve
    text: Squeeze in the lime and taste for salt. Add the rice to the plates and spoon the hot sauce over the chicken.
    activeSeconds: 60
    equipment: [large skillet]
    uses: [lime]
    dependsOn: [Rice]
