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
    text: Spoon into the tortillas and scatter with the onion and cilantro.
    activeSeconds: 90
    dependsOn: [Tortillas]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 475°F.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [oven]
  - label: Toss
    text: Toss the mushrooms and pineapple chunks with the oil and salt on a sheet pan. Save the pineapple juice.
    activeSeconds: 120
    equipment: [sheet pan]
    uses: [sliced mushrooms, pineapple chunks, vegetable oil, salt]
  - label: Roast
    text: Roast until the liquid has cooked away and the mushrooms are brown and chewy at the edges.
    activeSeconds: 15
    timerSeconds: 1140
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Chop
    text: Finely chop the onion and cilantro together.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [white onion, cilantro]
  - label: Toast spices
    text: Toss the ancho, oregano and garlic powder through the hot mushrooms and roast until fragrant.
    activeSeconds: 60
    timerSeconds: 90
    equipment: [sheet pan]
    uses: [ancho chile powder, dried oregano, garlic powder]
  - label: Glaze
    text: Stir in the beans, vinegar and pineapple juice, scraping the pan. Roast until sticky, with the foil-wrapped tortillas alongside.
    activeSeconds: 120
    timerSeconds: 300
    equipment: [sheet pan]
    uses: [pinto beans, apple cider vinegar, corn tortillas]
  - label: Fill
    text: Spoon into the tortillas and scatter with the onion and cilantro.
    activeSeconds: 90
    dependsOn: [Glaze]
