title: Burnt Eggplant with Chermoula
description: A whole smoky, custardy eggplant each, fanned over tahini with crisp chickpeas and Morocco's lemony cilantro sauce.
cuisine: North African
form: bowl
mainProtein: vegetable
servings: 4
signature:
  technique: Charring whole in the skin
  whyItWorks: The skin burns and perfumes the flesh, which steams inside it to a custard without soaking up a drop of oil. The usual mistake is stopping early, so keep going until the eggplant is black and has collapsed. Draining it afterward concentrates the smoke and sweetness.
  flavorTags: [Smoky, Silky, Herbal]
  flavorProfile: { savory: 3, rich: 3, bright: 4, sweet: 2, spicy: 1, herbal: 5 }
ingredients:
  - 4 eggplants, about 10 oz each
  - 2 (15 oz) cans chickpeas, drained
  - 1 bunch cilantro
  - 2 cloves garlic
  - 2 lemons
  - 1 1/2 tsp ground cumin
  - 2 tsp paprika
  - 7 tbsp olive oil
  - 1/3 cup tahini
  - 1 1/4 tsp salt
  - 4 pitas
quickest:
  - label: Heat broiler
    text: Heat the broiler to high with a rack near the top. Turn on the fan.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Soften
    text: Prick each eggplant several times so that it cannot burst. Microwave them until they give when pressed.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [microwave]
    uses: [eggplants]
  - label: Chermoula
    text: Finely chop the cilantro and garlic. Stir with the cumin, 4 tbsp oil, 1/4 tsp salt and the juice of half the lemons. It should taste sharp and salty.
    activeSeconds: 330
    equipment: [cutting board, small bowl]
    uses: [cilantro, garlic, ground cumin, 4 tbsp olive oil, 1/4 tsp salt, 1 lemon]
  - label: Burn
    text: Broil the eggplants on a foil-lined sheet pan, turning them halfway, until the skins are black and brittle and the flesh has collapsed.
    activeSeconds: 30
    timerSeconds: 840
    equipment: [sheet pan]
    batchServings: 6
    dependsOn: [Heat broiler, Soften]
  - label: Chickpeas
    text: Dry the chickpeas well. Fry in 3 tbsp oil on medium-high, shaking now and then, until crisp. Toss with the paprika and 1/4 tsp salt off the heat.
    activeSeconds: 170
    timerSeconds: 540
    equipment: [large skillet]
    batchServings: 6
    uses: [chickpeas, 3 tbsp olive oil, paprika, 1/4 tsp salt]
  - label: Tahini
    text: Whisk the tahini with the remaining lemon juice, 1/4 tsp salt and 1/4 cup water. Spread it on the plates.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [tahini, 1 lemon, 1/4 tsp salt]
  - label: Pitas
    text: Toast the pitas and wrap them in a towel.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Peel
    text: Slit the eggplants, minding the steam, and lift off the skins with tongs. Keep the stems on and tilt the pan to drain the juice.
    activeSeconds: 270
    prepSeconds: 220
    equipment: [sheet pan]
  - label: Plate
    text: Fan the eggplants over the tahini with a fork and season with 1/2 tsp salt. Spoon on the chermoula and chickpeas, and serve with pita.
    activeSeconds: 120
    uses: [1/2 tsp salt]
    dependsOn: [Chickpeas, Pitas]
dishSaverNote: The eggplant is mashed on the plate with its sauce instead of fanned over it.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third. Turn on the fan.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Soften
    text: Prick each eggplant several times so that it cannot burst. Microwave them right on the turntable until they give when pressed.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [microwave]
    uses: [eggplants]
  - label: Chermoula
    text: Snip the cilantro finely into a bowl and grate in the garlic. Stir in the cumin, lemon juice, 4 tbsp oil and 1/2 tsp salt. It should taste sharp and salty.
    activeSeconds: 360
    equipment: [small bowl]
    uses: [cilantro, garlic, ground cumin, lemons, 4 tbsp olive oil, 1/2 tsp salt]
  - label: Burn
    text: Set the eggplants at one end of a foil-lined sheet pan and broil until black on top.
    activeSeconds: 30
    timerSeconds: 540
    equipment: [sheet pan]
    batchServings: 4
    dependsOn: [Heat broiler, Soften]
  - label: Dry chickpeas
    text: Roll the chickpeas in a towel until they are completely dry.
    activeSeconds: 120
    uses: [chickpeas]
  - label: Chickpeas
    text: Turn the eggplants. Toss the chickpeas beside them with 3 tbsp oil and 1/4 tsp salt. Broil, stirring once, until they are crisp and the eggplants collapse. A few may pop.
    activeSeconds: 90
    timerSeconds: 480
    equipment: [sheet pan]
    continuesBatch: true
    uses: [3 tbsp olive oil, 1/4 tsp salt]
  - label: Peel
    text: Stir the paprika into the chickpeas. Warm the pitas in the switched-off oven. Lift the eggplants onto the plates, slit them, minding the steam, and pull off the skins.
    activeSeconds: 300
    equipment: [sheet pan]
    uses: [paprika, pitas]
  - label: Plate
    text: Tip the juice off each plate. Work the tahini and 1/2 tsp salt into the eggplants with a fork. Spoon on the chermoula and chickpeas.
    activeSeconds: 150
    uses: [tahini, 1/2 tsp salt]
