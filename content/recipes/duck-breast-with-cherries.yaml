title: Seared Duck Breast with Cherries
description: Rosy duck under crackling skin, with a sharp cherry sauce, potatoes fried in the rendered fat and a tuft of watercress.
cuisine: French
form: skillet
mainProtein: game
servings: 4
signature:
  technique: Cold-pan rendering
  whyItWorks: Duck skin lies on a thick layer of fat, which a hot pan would leave flabby under a burnt surface. Starting cold melts it out slowly through the scored skin, which then fries thin and crisp. The same fat insulates the meat and keeps it rosy.
  flavorTags: [Crisp, Fruity, Rich]
  flavorProfile: { savory: 4, rich: 5, bright: 3, sweet: 3, spicy: 0, herbal: 1 }
ingredients:
  - 1 1/2 lb duck breasts, small ones
  - 1 1/4 lb baby potatoes
  - 8 oz frozen cherries, pitted
  - 1 shallot
  - 1/2 cup red wine
  - 1 tbsp balsamic vinegar
  - 1 tbsp honey
  - 2 tbsp butter, cold
  - 3 oz watercress
  - 1 1/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Score
    text: Dry the duck and score its skin in a close crosshatch, without cutting the meat. Season with 3/4 tsp salt and the pepper.
    activeSeconds: 170
    equipment: [second cutting board]
    uses: [duck breasts, 3/4 tsp salt, black pepper]
  - label: Render
    text: Lay it skin down in a large cold skillet and wash your hands. Cook on medium-low, at a gentle sizzle, until the skin is thin, crisp and deep gold.
    activeSeconds: 45
    timerSeconds: 780
    equipment: [large skillet]
    batchServings: 6
    uses: [duck breasts]
  - label: Cut
    text: Halve the potatoes and mince the shallot.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [baby potatoes, shallot]
  - label: Steam
    text: Microwave the potatoes with 2 tbsp water in a large covered bowl until just tender.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [microwave, large bowl]
    uses: [baby potatoes]
  - label: Cherries
    text: Simmer the shallot, cherries, wine, vinegar and honey in a saucepan on medium until syrupy.
    activeSeconds: 70
    timerSeconds: 660
    equipment: [saucepan]
    uses: [shallot, frozen cherries, red wine, balsamic vinegar, honey]
  - label: Flip
    text: Spoon most of the fat into a second skillet. Turn the duck and cook on medium to 135°F for rosy meat, or 165°F for children and anyone at risk.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Potatoes
    text: Drain and dry the potatoes. Fry them in the duck fat on medium-high with 1/2 tsp salt, cut side down, until crisp.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [second skillet, large bowl]
    batchServings: 6
    uses: [1/2 tsp salt]
  - label: Rest
    text: Rest the duck on the vegetable board, skin up and uncovered.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [cutting board, large skillet]
  - label: Mount
    text: Off the heat, swirl the cold butter into the cherries. Taste for salt.
    activeSeconds: 60
    equipment: [saucepan]
    uses: [butter]
  - label: Carve
    text: Slice the duck and lay it on the sauce, so that the skin stays dry. Serve with the potatoes and watercress.
    activeSeconds: 130
    equipment: [cutting board, second skillet, saucepan]
    uses: [watercress]
dishSaver:
  - label: Score
    text: Dry the duck on its wrapper and score its skin in a close crosshatch, without cutting the meat. Season with 3/4 tsp salt and the pepper.
    activeSeconds: 160
    uses: [duck breasts, 3/4 tsp salt, black pepper]
  - label: Render
    text: Lay it skin down in your widest skillet, cold. Wash your hands and knife. Cook on medium-low until the fat runs freely.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [duck breasts]
  - label: Cut
    text: Cut the potatoes into 1/4-inch coins and mince the shallot.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [baby potatoes, shallot]
  - label: Potatoes
    text: Tuck the potatoes around the duck with 1/2 tsp salt. Cook on medium, turning them now and then, until the skin is thin, crisp and deep gold.
    activeSeconds: 40
    timerSeconds: 540
    equipment: [large skillet]
    continuesBatch: true
    uses: [baby potatoes, 1/2 tsp salt]
  - label: Cherries
    text: Simmer the shallot, cherries, wine, vinegar and honey in a saucepan on medium until syrupy.
    activeSeconds: 70
    timerSeconds: 660
    equipment: [saucepan]
    uses: [shallot, frozen cherries, red wine, balsamic vinegar, honey]
  - label: Flip
    text: Turn the duck and cook to 135°F for rosy meat, or 165°F for children and anyone at risk.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Rest
    text: Rest the duck on the board, skin up. Spoon off the spare fat, spread out the potatoes and fry on medium-high until crisp and tender.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [large skillet, cutting board]
    continuesBatch: true
  - label: Mount
    text: Off the heat, swirl the cold butter into the cherries. Taste for salt.
    activeSeconds: 60
    equipment: [saucepan]
    uses: [butter]
  - label: Carve
    text: Slice the duck and lay it on the sauce, so that the skin stays dry. Serve with the potatoes and watercress.
    activeSeconds: 130
    equipment: [cutting board, large skillet, saucepan]
    uses: [watercress]
