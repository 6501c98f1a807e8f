title: Honey Mustard Pork with Carrots
description: Juicy tenderloin medallions in a sweet, grainy mustard glaze, with buttery carrots and little potatoes.
cuisine: French
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 lb pork tenderloin
  - 5 carrots
  - 1 lb baby potatoes
  - 3 tbsp whole-grain mustard
  - 2 tbsp honey
  - 1 tbsp apple cider vinegar
  - 2 tbsp butter
  - 1/2 tsp dried thyme
  - 1 tbsp olive oil
  - 1 1/4 tsp salt
quickest:
  - label: Cut
    text: Quarter the potatoes. Scrub the carrots and cut them on a slant into 1/2-inch slices.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [baby potatoes, carrots]
  - label: Vegetables
    text: Put them in a pot with 1 cup water, 1 tbsp butter and 1/2 tsp salt. Cover, bring to a boil and cook on medium until tender.
    activeSeconds: 50
    timerSeconds: 780
    equipment: [large pot]
    uses: [1 tbsp butter, 1/2 tsp salt]
  - label: Glaze
    text: Stir the mustard, honey and vinegar with 1/4 cup water in a small bowl.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [whole-grain mustard, honey, apple cider vinegar]
  - label: Slice pork
    text: Trim the silver skin from the pork and cut it into 1-inch medallions. Flatten them a little, season with the thyme and 3/4 tsp salt, and wash your hands.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [pork tenderloin, dried thyme, 3/4 tsp salt]
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Sear the pork until well browned underneath.
    activeSeconds: 80
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Flip
    text: Turn the medallions and brown the other side.
    activeSeconds: 35
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Coat
    text: On medium-low, add the glaze and 1 tbsp butter. Turn the pork in it until glossy and 145°F inside. Taste the sauce and take it off the heat.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [1 tbsp butter]
  - label: Serve
    text: Uncover the vegetables and boil until the water is gone and they shine. Serve with the pork and its sauce.
    activeSeconds: 140
    equipment: [large pot]
dishSaverNote: The vegetables cook in the pork's pan, so they take on the honey mustard glaze too.
dishSaver:
  - label: Cut
    text: Quarter the potatoes. Scrub the carrots and cut them on a slant into thin slices. Move both to a dinner plate.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [baby potatoes, carrots]
  - label: Slice pork
    text: Trim the silver skin from the pork and cut it into 1-inch medallions. Season with the thyme and 3/4 tsp salt, and wash your hands.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [pork tenderloin, dried thyme, 3/4 tsp salt]
  - label: Sear
    text: Heat the oil in a large, deep skillet on medium-high. Sear the pork, turning once, until browned but still soft in the middle.
    activeSeconds: 80
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil]
  - label: Vegetables
    text: Wrap the pork in foil. Add the vegetables, 1 cup water and 1/2 tsp salt to the skillet and scrape the bottom. Cover and simmer on medium until tender.
    activeSeconds: 80
    timerSeconds: 660
    equipment: [large skillet]
    uses: [1/2 tsp salt]
  - label: Glaze
    text: Stir in the mustard, honey, vinegar and butter. Nestle in the pork with its juices and simmer uncovered, turning it, until glossy and 145°F inside.
    activeSeconds: 80
    timerSeconds: 210
    equipment: [large skillet]
    uses: [whole-grain mustard, honey, apple cider vinegar, butter]
  - label: Serve
    text: Taste the sauce for salt and spoon it over the pork.
    activeSeconds: 40
    equipment: [large skillet]
