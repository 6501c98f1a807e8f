title: Peruvian Quinoa Solterito
description: Arequipa's chopped salad of buttery lima beans, corn, black olives and fresh cheese, made into dinner with warm quinoa.
cuisine: South American
form: salad
mainProtein: cheese
servings: 4
ingredients:
  - 1 cup quinoa, prerinsed
  - 2 cups frozen lima beans
  - 1 cup frozen corn
  - 8 oz queso fresco
  - 10 oz cherry tomatoes
  - 1/2 red onion
  - 1 jalapeño, at the table
  - 1/2 cup pitted Kalamata olives
  - 1/2 bunch mint
  - 3 tbsp red wine vinegar
  - 4 tbsp olive oil
  - 3/4 tsp salt
substitutions:
  - { replace: Kalamata olives, with: [nothing] }
quickest:
  - label: Quinoa
    text: Bring the quinoa, lima beans, 1/2 tsp salt and 4 cups water to a boil in a saucepan. Boil like pasta until the grains show their tails.
    activeSeconds: 75
    timerSeconds: 1200
    equipment: [saucepan]
    uses: [quinoa, frozen lima beans, 1/2 tsp salt]
  - label: Pickle
    text: Finely dice the onion and leave it in a large bowl with the vinegar and 1/4 tsp salt to lose its bite. Slice the jalapeño and keep it apart.
    activeSeconds: 190
    equipment: [cutting board, large bowl]
    uses: [red onion, jalapeño, red wine vinegar, 1/4 tsp salt]
  - label: Chop
    text: Halve the tomatoes and olives, cut the cheese into 1/2-inch cubes and chop the mint.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [cherry tomatoes, pitted Kalamata olives, queso fresco, mint]
  - label: Corn
    text: Stir the corn into the saucepan and boil until it is hot.
    activeSeconds: 15
    timerSeconds: 90
    equipment: [saucepan]
    uses: [frozen corn]
  - label: Drain
    text: Drain in a fine sieve, cool briefly under the tap and press out the water.
    activeSeconds: 75
    equipment: [colander]
    dependsOn: [Corn]
  - label: Toss
    text: Toss with the pickled onion and oil, then fold in the tomatoes, olives, cheese and mint. Taste for salt. Pass the jalapeño at the table.
    activeSeconds: 75
    equipment: [large bowl]
    uses: [olive oil, jalapeño]
dishSaverNote: The quinoa is not rinsed cool, so the salad is served warm.
dishSaver:
  - label: Simmer
    text: Put the quinoa, 1 3/4 cups water, the salt, lima beans and corn in a large pot. Bring to a boil, cover and cook on low until the water is gone.
    activeSeconds: 90
    timerSeconds: 1320
    equipment: [large pot]
    uses: [quinoa, salt, frozen lima beans, frozen corn]
  - label: Chop
    text: Finely dice the onion. Halve the tomatoes and olives, cube the cheese and chop the mint. Slice the jalapeño and keep it apart.
    activeSeconds: 510
    equipment: [cutting board]
    uses: [red onion, jalapeño, cherry tomatoes, pitted Kalamata olives, queso fresco, mint]
  - label: Cool
    text: Off the heat, fluff in the onion and vinegar. Spread the quinoa up the sides and stand the pot in a sink of cold water until it stops steaming.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [large pot]
    uses: [red wine vinegar]
  - label: Toss
    text: Fold in the tomatoes, olives, cheese, mint and oil. Taste for salt. Pass the jalapeño at the table.
    activeSeconds: 75
    equipment: [large pot]
    uses: [cherry tomatoes, pitted Kalamata olives, queso fresco, mint, olive oil, jalapeño]
