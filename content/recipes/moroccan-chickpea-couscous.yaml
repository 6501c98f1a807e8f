title: Moroccan Chickpea Couscous
description: Chickpeas, carrots and raisins in a warmly spiced tomato broth over fluffy couscous, with nothing fresh to buy but an onion.
cuisine: North African
form: bowl
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans chickpeas, drained
  - 1 1/4 cups couscous
  - 1 (14.5 oz) can diced tomatoes
  - 2 cups frozen peas and carrots
  - 1 yellow onion
  - 1 tbsp ras el hanout
  - 1/3 cup golden raisins
  - 1/4 cup sliced almonds
  - 4 tbsp olive oil
  - 1 1/4 tsp salt
substitutions:
  - { replace: sliced almonds, with: [pumpkin seeds, nothing] }
  - { replace: golden raisins, with: [nothing] }
quickest:
  - label: Dice
    text: Dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion in 3 tbsp oil in a wide pot on medium-high until golden at the edges.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large pot]
    uses: [3 tbsp olive oil]
  - label: Kettle
    text: Put a kettle of water on to boil.
    activeSeconds: 25
    timerSeconds: 240
    equipment: [kettle]
  - label: Stew
    text: Stir in the ras el hanout, then the tomatoes, chickpeas, raisins, peas and carrots, 3/4 tsp salt and 1 cup water. Cover and simmer until the carrots are tender.
    activeSeconds: 110
    timerSeconds: 480
    equipment: [large pot]
    uses:
      [
        ras el hanout,
        diced tomatoes,
        chickpeas,
        golden raisins,
        frozen peas and carrots,
        3/4 tsp salt,
      ]
  - label: Couscous
    text: Stir the couscous in a bowl with 1 tbsp oil and 1/2 tsp salt. Pour on 1 1/2 cups boiling water, cover with a plate and let it swell.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [medium bowl]
    uses: [couscous, 1 tbsp olive oil, 1/2 tsp salt]
    dependsOn: [Kettle]
  - label: Serve
    text: Fluff the couscous with a fork. Taste the stew for salt and ladle it over. Scatter with the almonds.
    activeSeconds: 90
    uses: [sliced almonds]
    dependsOn: [Stew, Couscous]
dishSaverNote: The couscous swells in the stew, so it comes out as a moist, red pilaf.
dishSaver:
  - label: Dice
    text: Dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion in the oil in a wide pot on medium-high until golden at the edges.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large pot]
    uses: [olive oil]
  - label: Stew
    text: Stir in the ras el hanout, then the tomatoes, chickpeas, raisins, peas and carrots, salt and 1 1/4 cups water. Cover and simmer until the carrots are tender.
    activeSeconds: 110
    timerSeconds: 420
    equipment: [large pot]
    uses: [ras el hanout, diced tomatoes, chickpeas, golden raisins, frozen peas and carrots, salt]
  - label: Couscous
    text: Stir in the couscous, cover and let it swell off the heat.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large pot]
    uses: [couscous]
  - label: Serve
    text: Fluff with a fork and taste for salt. Scatter with the almonds.
    activeSeconds: 60
    equipment: [large pot]
    uses: [sliced almonds]
