title: Kielbasa with Potatoes and Sauerkraut
description: Browned smoked sausage and crusty potatoes, with sauerkraut mellowed by sweet onion and carrot.
cuisine: Central European
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 14 oz kielbasa
  - 1 1/2 lb Yukon Gold potatoes
  - 2 cups sauerkraut, drained
  - 1 yellow onion
  - 2 carrots
  - 1/2 tsp caraway seeds
  - 2 tsp brown sugar
  - 2 tbsp whole-grain mustard
  - 3 tbsp vegetable oil
  - 1/2 tsp salt
quickest:
  - label: Cube
    text: Cut the potatoes into 3/4-inch cubes, skins and all.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [Yukon Gold potatoes]
  - label: Steam
    text: Microwave the potatoes with 2 tbsp water in a covered bowl until barely tender.
    activeSeconds: 30
    timerSeconds: 360
    equipment: [microwave, large bowl]
  - label: Slice
    text: Thinly slice the onion and carrots. Cut the kielbasa on a slant into thick slices.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [yellow onion, carrots, kielbasa]
  - label: Sausage
    text: Cook the kielbasa, onion and carrots in 1 tbsp oil in a skillet on medium-high, stirring twice, until browned.
    activeSeconds: 50
    timerSeconds: 330
    equipment: [second skillet]
    uses: [1 tbsp vegetable oil]
  - label: Potatoes
    text: Heat 2 tbsp oil in a large nonstick skillet on medium-high. Fry the drained potatoes with the salt, turning now and then, until crusty.
    activeSeconds: 70
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil, salt]
    dependsOn: [Steam]
  - label: Sauerkraut
    text: Stir the sauerkraut, caraway, sugar and 1/3 cup water into the sausage. Cover and simmer on medium until the carrots are tender.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [second skillet]
    uses: [sauerkraut, caraway seeds, brown sugar]
  - label: Serve
    text: Taste the sauerkraut and add a pinch more sugar if it is sharp. Spoon it over the potatoes and serve with the mustard.
    activeSeconds: 60
    uses: [whole-grain mustard]
    dependsOn: [Potatoes, Sauerkraut]
dishSaverNote: The potatoes finish in the sauerkraut, so they are tender and tangy rather than crusty.
dishSaver:
  - label: Cube
    text: Cut the potatoes into 3/4-inch cubes, skins and all.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [Yukon Gold potatoes]
  - label: Potatoes
    text: Heat the oil in a large, deep nonstick skillet on medium-high. Add the potatoes and salt, cover and cook, turning twice, until golden in places.
    activeSeconds: 70
    timerSeconds: 420
    equipment: [large skillet]
    uses: [vegetable oil, salt]
  - label: Slice
    text: Thinly slice the onion and carrots. Cut the kielbasa on a slant into thick slices.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [yellow onion, carrots, kielbasa]
  - label: Sausage
    text: Add the kielbasa, onion and carrots. Cook uncovered, turning now and then, until the sausage browns and the onion is soft.
    activeSeconds: 40
    timerSeconds: 420
    equipment: [large skillet]
  - label: Sauerkraut
    text: Fold in the sauerkraut, caraway, sugar and 1/3 cup water. Cover and simmer on medium until the potatoes and carrots are tender.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large skillet]
    uses: [sauerkraut, caraway seeds, brown sugar]
  - label: Serve
    text: Taste, and add a pinch more sugar if it is sharp. Serve with the mustard.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [whole-grain mustard]
