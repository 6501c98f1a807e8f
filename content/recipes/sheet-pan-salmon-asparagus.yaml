title: Sheet Pan Lemon Salmon and Asparagus
description: Salmon and asparagus cooked side by side in lemon and garlic butter, with rice to catch the juices.
cuisine: American
form: sheet-pan
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb salmon fillets, one per person
  - 1 lb asparagus
  - 1 lemon
  - 2 cloves garlic
  - 3 tbsp butter
  - 1/4 bunch parsley
  - 4 cups cooked rice, from microwave pouches
  - 1 tbsp olive oil
  - 1 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Arrange
    text: Snap the woody ends off the asparagus and roll it in the oil on a sheet pan. Lay the salmon beside it, season it all with the salt and pepper, and wash your hands.
    activeSeconds: 220
    equipment: [sheet pan]
    uses: [asparagus, olive oil, salmon fillets, salt, black pepper]
  - label: Broil
    text: Broil until the asparagus is tender and the salmon is browned and flakes at its thickest part.
    activeSeconds: 15
    timerSeconds: 480
    equipment: [sheet pan, broiler]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Chop
    text: Mince the garlic, chop the parsley and halve the lemon.
    activeSeconds: 160
    equipment: [cutting board]
    uses: [garlic, parsley, lemon]
  - label: Butter
    text: Microwave the butter with the garlic in a small covered bowl until bubbling.
    activeSeconds: 25
    timerSeconds: 60
    equipment: [microwave, small bowl]
    uses: [butter]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Stir the parsley into the butter with lemon juice to taste. Spoon it over the salmon and asparagus and serve with the rice.
    activeSeconds: 90
    equipment: [small bowl]
    dependsOn: [Broil, Rice]
dishSaverNote: The salmon roasts under lemon slices, so it is silkier and less browned.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 425°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Slice
    text: Thinly slice the garlic and butter. Cut one thin slice of lemon per person and save the rest. Chop the parsley.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [garlic, butter, lemon, parsley]
  - label: Arrange
    text: Line a sheet pan with foil. Snap the ends off the asparagus and roll it in the oil there. Add the salmon, season it all with the salt and pepper, and wash your hands.
    activeSeconds: 220
    equipment: [sheet pan]
    uses: [asparagus, olive oil, salmon fillets, salt, black pepper]
  - label: Roast
    text: Top the salmon with the garlic, butter and lemon slices, and roast.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [sheet pan, oven]
    dependsOn: [Heat oven]
  - label: Baste
    text: Spoon the melted butter over everything. Roast until the asparagus is tender and the salmon flakes at its thickest part.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [sheet pan, oven]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Squeeze on the remaining lemon and scatter with the parsley. Serve over the rice with the pan juices.
    activeSeconds: 70
    equipment: [sheet pan]
    dependsOn: [Rice]
