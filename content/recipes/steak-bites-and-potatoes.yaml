title: Garlic Butter Steak Bites and Potatoes
description: Crusty cubes of sirloin, crisp potatoes and green beans, all tossed in foaming garlic butter.
cuisine: American
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb sirloin steak
  - 1 1/2 lb baby potatoes
  - 12 oz green beans, bought trimmed
  - 4 cloves garlic
  - 3 tbsp butter
  - 1/4 bunch parsley
  - 3 tbsp vegetable oil
  - 1 1/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Quarter
    text: Quarter the potatoes.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [baby potatoes]
  - label: Steam
    text: Put the potatoes in a large bowl with 2 tbsp water and lay the green beans on top. Cover and microwave until nearly tender.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [microwave, large bowl]
    uses: [baby potatoes, green beans]
  - label: Cut
    text: Chop the garlic and parsley and move them off the board. Cut the steak into 1-inch cubes, pat dry and season with 3/4 tsp salt and the pepper. Wash your hands.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [garlic, parsley, sirloin steak, 3/4 tsp salt, black pepper]
  - label: Crisp
    text: Drain the vegetables well. Fry them in a wide skillet on medium-high with 2 tbsp oil and 1/2 tsp salt, turning now and then, until golden and tender.
    activeSeconds: 90
    timerSeconds: 450
    equipment: [second skillet, large bowl]
    batchServings: 4
    uses: [2 tbsp vegetable oil, 1/2 tsp salt]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on high until it shimmers. Sear the steak in one layer, turning once, until crusty outside and pink inside.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, sirloin steak]
  - label: Baste
    text: Turn off the heat. Add the butter and garlic and toss the steak in the foam until fragrant.
    activeSeconds: 70
    equipment: [large skillet]
    uses: [butter, garlic]
  - label: Serve
    text: Scrape the steak and its butter over the vegetables. Toss with the parsley and taste for salt.
    activeSeconds: 60
    equipment: [large skillet, second skillet]
    uses: [parsley]
dishSaver:
  - label: Quarter
    text: Quarter the potatoes.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [baby potatoes]
  - label: Potatoes
    text: Put the potatoes in a large skillet on medium with 2 tbsp oil and 1/2 tsp salt. Cover and fry, turning once, until golden.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil, baby potatoes, 1/2 tsp salt]
  - label: Cut
    text: Chop the garlic and parsley and move them off the board. Cut the steak into 1-inch cubes, pat dry and season with 3/4 tsp salt and the pepper. Wash your hands.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [garlic, parsley, sirloin steak, 3/4 tsp salt, black pepper]
  - label: Beans
    text: Add the green beans and 1/4 cup water. Cover and cook until both are tender, then let the pan boil dry.
    activeSeconds: 30
    timerSeconds: 450
    equipment: [large skillet]
    continuesBatch: true
    uses: [green beans]
  - label: Sear
    text: Tip the vegetables onto a dinner plate. Heat 1 tbsp oil on high and sear the steak in one layer, turning once, until crusty outside and pink inside.
    activeSeconds: 130
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, sirloin steak]
  - label: Toss
    text: On low, stir in the butter and garlic until fragrant. Return the vegetables and toss until hot. Add the parsley and taste for salt.
    activeSeconds: 140
    equipment: [large skillet]
    uses: [butter, garlic, parsley]
