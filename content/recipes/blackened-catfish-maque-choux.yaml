title: Blackened Catfish with Maque Choux
description: A dark, peppery crust on sweet catfish, cooled by Louisiana's creamy smothered corn and peppers.
cuisine: Cajun
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb catfish fillets
  - 1 1/2 tbsp paprika
  - 1 tsp dried thyme
  - 1 tsp garlic powder
  - 1/2 tsp cayenne
  - 1 1/4 tsp salt
  - 2 tbsp vegetable oil
  - 2 tbsp butter
  - 4 cups frozen corn
  - 1 red bell pepper
  - 4 scallions
  - 1/2 cup heavy cream
  - 1 lemon
quickest:
  - label: Chop
    text: Dice the bell pepper, slice the scallions and quarter the lemon.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [red bell pepper, scallions, lemon]
  - label: Corn
    text: Melt the butter in a saucepan on medium-high. Cook the corn, bell pepper, scallion whites and 1/2 tsp salt until the pepper softens.
    activeSeconds: 75
    timerSeconds: 330
    equipment: [saucepan]
    uses: [butter, frozen corn, 1/2 tsp salt]
  - label: Season
    text: Mix the paprika, thyme, garlic powder, cayenne and 3/4 tsp salt in a wide bowl. Dry the catfish and press both sides into it. Wash your hands.
    activeSeconds: 200
    equipment: [large bowl]
    uses: [paprika, dried thyme, garlic powder, cayenne, 3/4 tsp salt, catfish fillets]
  - label: Heat skillet
    text: Turn on the fan. Heat the oil in your largest heavy skillet on medium-high until it just smokes.
    activeSeconds: 20
    timerSeconds: 120
    equipment: [large skillet]
    uses: [vegetable oil]
  - label: Blacken
    text: Lay in the catfish and leave it until the crust is the color of dark coffee.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
  - label: Cream
    text: Pour the cream into the corn and simmer on medium-low until it coats the kernels.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [saucepan]
    uses: [heavy cream]
  - label: Flip
    text: Turn the fish and cook until it is opaque and flakes at the thickest part.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Taste the corn for salt. Set the fish on the corn. Scatter with scallion greens and serve with the lemon.
    activeSeconds: 60
    dependsOn: [Cream, Flip]
dishSaverNote: The fish is broiled on top of the corn, so it is crusted on one side only.
dishSaver:
  - label: Chop
    text: Dice the bell pepper, slice the scallions and quarter the lemon.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [red bell pepper, scallions, lemon]
  - label: Corn
    text: Melt the butter in a large cast-iron or steel skillet on medium-high. Cook the corn, bell pepper, scallion whites and 1/2 tsp salt until tender.
    activeSeconds: 75
    timerSeconds: 420
    equipment: [large skillet]
    uses: [butter, frozen corn, 1/2 tsp salt]
  - label: Heat broiler
    text: Heat the broiler to high with a rack 5 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Season
    text: Off the heat, stir in the cream and taste. Dry the catfish, lay it on top and wash your hands. Dust it with the paprika, thyme, garlic powder, cayenne and 3/4 tsp salt, then the oil.
    activeSeconds: 200
    equipment: [large skillet]
    uses:
      [
        heavy cream,
        catfish fillets,
        paprika,
        dried thyme,
        garlic powder,
        cayenne,
        3/4 tsp salt,
        vegetable oil,
      ]
  - label: Broil
    text: Broil until the crust is dark and the fish is opaque and flakes.
    activeSeconds: 15
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Serve
    text: Scatter with scallion greens and serve from the skillet with the lemon. Mind the hot handle.
    activeSeconds: 45
    dependsOn: [Broil]
