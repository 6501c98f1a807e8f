title: Crisp Sea Bass with Romesco
description: Crackling-skinned bass on Catalonia's almond and red pepper sauce, with charred scallions and golden potatoes to drag through it.
cuisine: Spanish
form: fish
mainProtein: fish
servings: 4
signature:
  technique: Thickening a sauce with fried nuts
  whyItWorks: Frying almonds and garlic flavors both them and the oil. Ground with sweet peppers, the nuts hold that oil in a thick sauce that needs no cream or cooking. Sherry vinegar cuts the richness, and the sauce goes under the fish so that the skin stays crisp.
  flavorTags: [Smoky, Nutty, Crisp]
  flavorProfile: { savory: 4, rich: 3, bright: 4, sweet: 2, spicy: 0, herbal: 1 }
ingredients:
  - 1 1/2 lb sea bass fillets, one per person, with their skin
  - 1 cup roasted red peppers
  - 1/2 cup slivered almonds
  - 2 cloves garlic
  - 1 tbsp tomato paste
  - 1 tsp smoked paprika
  - 1 tbsp sherry vinegar
  - 1 1/4 lb baby potatoes
  - 8 scallions
  - 7 tbsp olive oil
  - 1 1/2 tsp salt
quickest:
  - label: Cut
    text: Halve the potatoes, trim the scallions and thickly slice the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [baby potatoes, scallions, garlic]
  - label: Steam
    text: Microwave the potatoes with 2 tbsp water in a covered bowl until a knife slides in.
    activeSeconds: 30
    timerSeconds: 390
    equipment: [microwave, medium bowl]
  - label: Fry almonds
    text: Stir the almonds and garlic in 4 tbsp oil in a large nonstick skillet on medium until golden. Off the heat, stir in the tomato paste and paprika.
    activeSeconds: 230
    equipment: [large skillet]
    uses: [slivered almonds, 4 tbsp olive oil, tomato paste, smoked paprika]
  - label: Blend
    text: Scrape it all into a blender and wipe the skillet clean. Pulse with the roasted peppers, vinegar and 1/4 tsp salt until thick and nubbly. Taste for salt and vinegar.
    activeSeconds: 160
    equipment: [blender, large skillet]
    uses: [roasted red peppers, sherry vinegar, 1/4 tsp salt]
  - label: Potatoes
    text: Heat 2 tbsp oil in a second skillet on medium-high. Fry the drained potatoes and the scallions with 1/2 tsp salt, turning twice, until golden and charred.
    activeSeconds: 80
    timerSeconds: 450
    equipment: [second skillet]
    uses: [2 tbsp olive oil, 1/2 tsp salt]
    dependsOn: [Steam]
  - label: Crisp skin
    text: Heat 1 tbsp oil in the nonstick skillet on medium-high. Dry the bass well, add 3/4 tsp salt and press it in skin side down until flat. Wash your hands. Cook until crisp.
    activeSeconds: 170
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, sea bass fillets, 3/4 tsp salt]
  - label: Flip
    text: Turn the fish and cook just until opaque at the thickest part.
    activeSeconds: 30
    timerSeconds: 60
    equipment: [large skillet]
    continuesBatch: true
  - label: Plate
    text: Spread the romesco on plates and set the bass on it skin side up. Add the potatoes and scallions.
    activeSeconds: 90
    dependsOn: [Potatoes, Flip]
dishSaverNote: The romesco is chopped by hand, so it is a chunky relish rather than a smooth sauce.
dishSaver:
  - label: Cut
    text: Quarter the potatoes, trim the scallions and thickly slice the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [baby potatoes, scallions, garlic]
  - label: Fry almonds
    text: Stir the almonds and garlic in 3 tbsp oil in a large nonstick skillet on medium until golden. Spoon them onto the board, leaving the oil.
    activeSeconds: 200
    equipment: [large skillet]
    uses: [slivered almonds, 3 tbsp olive oil]
  - label: Steam
    text: Add the potatoes and 1/2 tsp salt to the skillet, then 1/2 cup water, minding the spatter. Cover and cook on medium-high until tender.
    activeSeconds: 45
    timerSeconds: 540
    equipment: [large skillet]
    uses: [1/2 tsp salt]
  - label: Romesco
    text: Chop the almonds, garlic and roasted peppers together very finely. Mash in the tomato paste, paprika, vinegar, 3 tbsp oil and 1/4 tsp salt. Taste, then spoon onto plates.
    activeSeconds: 330
    equipment: [cutting board]
    uses:
      [
        roasted red peppers,
        tomato paste,
        smoked paprika,
        sherry vinegar,
        3 tbsp olive oil,
        1/4 tsp salt,
      ]
  - label: Char
    text: Uncover, add the scallions and fry until they char and the potatoes are golden.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large skillet]
  - label: Crisp skin
    text: Wrap the vegetables in foil. Add 1 tbsp oil to the pan. Dry the bass well, add 3/4 tsp salt and press it in skin side down until flat. Wash your hands. Cook until crisp.
    activeSeconds: 160
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, sea bass fillets, 3/4 tsp salt]
  - label: Flip
    text: Turn the fish and cook just until opaque at the thickest part.
    activeSeconds: 30
    timerSeconds: 60
    equipment: [large skillet]
    continuesBatch: true
  - label: Plate
    text: Set the bass on the romesco skin side up. Add the potatoes and scallions.
    activeSeconds: 60
    dependsOn: [Flip]
