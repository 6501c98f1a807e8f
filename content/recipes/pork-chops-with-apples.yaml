title: Pork Chops with Apples
description: Seared chops and buttery apple wedges in a cider and mustard glaze, with mashed sweet potatoes.
cuisine: American
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 1 1/2 lb boneless pork chops, one per person, 3/4 inch thick
  - 2 apples
  - 2 lb sweet potatoes, one per person
  - 3/4 cup apple cider
  - 1 tbsp Dijon mustard
  - 4 sprigs thyme
  - 3 tbsp butter
  - 1 tbsp olive oil
  - 1 1/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Kettle
    text: Fill the kettle and switch it on.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [kettle]
  - label: Cut
    text: Peel the sweet potatoes and cut them into 3/4-inch pieces. Core the apples and cut them into 1/2-inch wedges.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [sweet potatoes, apples]
  - label: Boil
    text: Cover the sweet potatoes with boiling water in a large saucepan. Boil until very soft.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [saucepan]
    uses: [sweet potatoes]
    dependsOn: [Kettle]
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Dry the pork, season with 3/4 tsp salt and the pepper and wash your hands. Sear, turning once, until golden and 145°F.
    activeSeconds: 140
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, boneless pork chops, 3/4 tsp salt, black pepper]
  - label: Apples
    text: In a second skillet on medium, fry the apples and thyme in 1 tbsp butter, turning once, until golden and just tender.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [second skillet]
    uses: [1 tbsp butter, apples, thyme]
  - label: Glaze
    text: Rest the chops on the plates. Scrape the cider and mustard into their pan, add the apples and boil until syrupy.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet, second skillet]
    uses: [apple cider, Dijon mustard]
  - label: Mash
    text: Drain the sweet potatoes and mash them with 2 tbsp butter and 1/2 tsp salt.
    activeSeconds: 110
    equipment: [colander, saucepan]
    uses: [2 tbsp butter, 1/2 tsp salt]
  - label: Serve
    text: Taste the glaze for salt and discard the thyme. Spoon it over the chops with the apples, and add the mash.
    activeSeconds: 70
    equipment: [large skillet, saucepan]
dishSaverNote: The sweet potatoes are microwaved whole and mashed in their skins.
dishSaver:
  - label: Microwave
    text: Scrub the sweet potatoes and prick them all over. Microwave on a dinner plate, turning once, until soft right through.
    activeSeconds: 90
    timerSeconds: 900
    equipment: [microwave]
    uses: [sweet potatoes]
  - label: Cut
    text: Core the apples and cut them into 1/2-inch wedges.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [apples]
  - label: Apples
    text: Fry the apples and thyme in 1 tbsp butter in a large skillet on medium, turning once, until golden. Tip them onto a dinner plate.
    activeSeconds: 50
    timerSeconds: 300
    equipment: [large skillet]
    uses: [1 tbsp butter, apples, thyme]
  - label: Sear
    text: Wipe the pan and heat the oil on medium-high. Dry the pork, season with 3/4 tsp salt and the pepper and wash your hands. Sear, turning once, until golden and 145°F.
    activeSeconds: 130
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, boneless pork chops, 3/4 tsp salt, black pepper]
  - label: Glaze
    text: Rest the chops on the plates. Scrape the cider and mustard into the pan, return the apples and boil until syrupy.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet]
    uses: [apple cider, Dijon mustard]
  - label: Mash
    text: Split the sweet potatoes on the plates and fork 2 tbsp butter and 1/2 tsp salt into their flesh.
    activeSeconds: 110
    uses: [2 tbsp butter, 1/2 tsp salt]
    dependsOn: [Microwave]
  - label: Serve
    text: Taste the glaze for salt and discard the thyme. Spoon it over the chops with the apples.
    activeSeconds: 60
    equipment: [large skillet]
