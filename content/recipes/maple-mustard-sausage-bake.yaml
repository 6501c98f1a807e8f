title: Maple-Mustard Sausages and Sprouts
description: Smoky kielbasa roasted with Brussels sprouts, sweet potato and apple, then tossed in a sharp maple glaze while the pan still sizzles.
cuisine: American
form: sheet-pan
mainProtein: pork
servings: 4
ingredients:
  - 14 oz kielbasa
  - 1 lb Brussels sprouts
  - 1 lb sweet potatoes
  - 2 apples
  - 3 tbsp olive oil
  - 1/2 tsp salt
  - 3 tbsp whole-grain mustard
  - 2 tbsp maple syrup
  - 1 tbsp apple cider vinegar
quickest:
  - label: Heat oven
    text: Put two sheet pans in the oven and heat it to 450°F.
    activeSeconds: 30
    timerSeconds: 600
    equipment: [oven]
  - label: Cut
    text: Halve the sprouts, cut the sweet potatoes into 1/2-inch cubes and the apples into thick wedges. Cut the kielbasa into short lengths.
    activeSeconds: 510
    equipment: [cutting board]
    uses: [Brussels sprouts, sweet potatoes, apples, kielbasa]
  - label: Toss
    text: Toss it all with the oil and salt in a large bowl.
    activeSeconds: 60
    equipment: [large bowl]
    uses: [olive oil, salt]
  - label: Roast
    text: Spread over both hot pans, sprouts cut side down. Roast until the sweet potato is tender and the sausage is browned and hot through.
    activeSeconds: 75
    timerSeconds: 930
    equipment: [sheet pan, second sheet pan]
    batchServings: 8
    dependsOn: [Heat oven]
  - label: Glaze
    text: Stir the mustard, maple syrup and vinegar together in the same bowl.
    activeSeconds: 60
    equipment: [large bowl]
    uses: [whole-grain mustard, maple syrup, apple cider vinegar]
  - label: Finish
    text: Scrape everything onto one pan, pour the glaze over and toss until it stops sizzling.
    activeSeconds: 60
    equipment: [sheet pan, second sheet pan]
dishSaverNote: One pan holds everything, so the vegetables brown less, and the glaze is baked onto the sausage.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F with a rack at the bottom.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Cut
    text: Halve the sprouts, quartering any large ones. Cut the sweet potatoes into 1/4-inch half-moons.
    activeSeconds: 380
    equipment: [cutting board]
    uses: [Brussels sprouts, sweet potatoes]
  - label: Vegetables
    text: Toss them with the oil and salt on a foil-lined sheet pan. Put it in, even if the oven is still heating, and roast until they start to brown.
    activeSeconds: 60
    timerSeconds: 630
    equipment: [sheet pan]
    uses: [Brussels sprouts, sweet potatoes, olive oil, salt]
  - label: Slash
    text: Cut the apples into thin wedges. Slash the whole kielbasa deeply all along its length and spoon the mustard and syrup into the cuts.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [apples, kielbasa, whole-grain mustard, maple syrup]
  - label: Sausage
    text: Stir in the apples and lay the kielbasa on top. Roast until it is sticky and hot through and the sweet potato is tender.
    activeSeconds: 45
    timerSeconds: 600
    equipment: [sheet pan]
    uses: [apples, kielbasa]
  - label: Finish
    text: Sprinkle the vinegar over and turn the vegetables through the drippings. Break the sausage into lengths at its cuts.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [apple cider vinegar]
