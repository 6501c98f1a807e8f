title: Mushroom Tacos al Pastor
description: Hard-seared mushrooms in a tangy ancho glaze, with charred pineapple, pinto beans and a shower of onion and cilantro.
cuisine: Mexican
form: tacos
mainProtein: vegetable
servings: 4
ingredients:
  - 1 1/2 lb sliced mushrooms
  - 1 (8 oz) can pineapple chunks
  - 1 (15 oz) can pinto beans, drained
  - 4 tbsp vegetable oil
  - 1 1/2 tbsp ancho chile powder
  - 1 tsp dried oregano
  - 1 tsp garlic powder
  - 1 tsp salt
  - 2 tbsp apple cider vinegar
  - 1/2 white onion
  - 1/2 bunch cilantro
  - 12 corn tortillas
quickest:
  - label: Sear
    text: Divide the oil between two skillets on high. When it shimmers, spread half the mushrooms in each and leave to brown.
    activeSeconds: 120
    timerSeconds: 330
    equipment: [large skillet, second skillet]
    batchServings: 6
    uses: [vegetable oil, sliced mushrooms]
  - label: Adobo
    text: Drain the pineapple juice into a bowl. Stir in the ancho, oregano, garlic powder, salt and vinegar.
    activeSeconds: 120
    equipment: [small bowl]
    uses:
      [
        pineapple chunks,
        ancho chile powder,
        dried oregano,
        garlic powder,
        salt,
        apple cider vinegar,
      ]
  - label: Chop
    text: Finely chop the onion and cilantro together.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [white onion, cilantro]
  - label: Char
    text: Stir half the pineapple into each skillet. Cook until the pans are dry and the fruit is browned in spots.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Tortillas
    text: Wrap the tortillas in a damp towel and microwave until steaming.
    activeSeconds: 30
    timerSeconds: 75
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Glaze
    text: Scrape everything into one skillet on medium. Add the beans and the chile mixture, and toss until it clings.
    activeSeconds: 180
    equipment: [large skillet, second skillet]
    uses: [pinto beans]
  - label: Fill
    text: Taste for salt. Spoon into the tortillas and scatter with the onion and cilantro.
    activeSeconds: 90
    dependsOn: [Tortillas]
dishSaverNote: The mushrooms are broiled instead of seared, so they are chewier.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 4 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Toss
    text: Toss the mushrooms and pineapple chunks with the oil and salt on a foil-lined sheet pan. Leave the juice in the can.
    activeSeconds: 120
    equipment: [sheet pan]
    batchServings: 6
    uses: [sliced mushrooms, pineapple chunks, vegetable oil, salt]
  - label: Broil
    text: Broil until the mushrooms shrink and most of their liquid has cooked away.
    activeSeconds: 15
    timerSeconds: 480
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Chop
    text: Finely chop the onion and cilantro together.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [white onion, cilantro]
  - label: Char
    text: Stir, spread out again and broil until the mushrooms are chewy at the edges and the pineapple is charred in spots.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [sheet pan]
    continuesBatch: true
  - label: Toast spices
    text: Take out the pan and toss the ancho, oregano and garlic powder through the sizzling mushrooms until fragrant.
    activeSeconds: 75
    equipment: [sheet pan]
    uses: [ancho chile powder, dried oregano, garlic powder]
  - label: Glaze
    text: Stir in the beans, vinegar and pineapple juice, scraping the pan. Broil until sticky.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [sheet pan]
    batchServings: 12
    uses: [pinto beans, apple cider vinegar]
  - label: Tortillas
    text: Wrap the tortillas in a damp towel and microwave until steaming.
    activeSeconds: 30
    timerSeconds: 75
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Fill
    text: Taste for salt. Spoon into the tortillas and scatter with the onion and cilantro.
    activeSeconds: 90
    dependsOn: [Glaze, Tortillas]
