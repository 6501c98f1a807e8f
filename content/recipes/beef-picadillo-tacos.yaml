title: Beef Picadillo Tacos
description: Home-style ground beef simmered with potatoes, peas and tomato, with just enough cinnamon to make people ask.
cuisine: Mexican
form: tacos
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 12 oz Yukon Gold potatoes
  - 1 yellow onion
  - 3 cloves garlic
  - 1 tbsp vegetable oil
  - 2 tsp ground cumin
  - 1/4 tsp ground cinnamon
  - 1 tsp salt
  - 1 (8 oz) can tomato sauce
  - 1 cup frozen peas
  - 1 romaine heart
  - 1/4 cup pickled jalapeños, at the table
  - 12 corn tortillas
quickest:
  - label: Dice potatoes
    text: Cut the potatoes into 1/2-inch dice, skins and all.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [Yukon Gold potatoes]
  - label: Steam
    text: Microwave the potatoes with 2 tbsp water in a covered bowl until a knife slides in.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [microwave, medium bowl]
  - label: Brown beef
    text: Heat the oil in a large skillet on medium-high. Press in the beef, sprinkle with the salt and leave it to form a crust.
    activeSeconds: 90
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 8
    uses: [vegetable oil, ground beef, salt]
  - label: Chop
    text: Dice the onion and mince the garlic.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Onion
    text: Break up the beef with the onion, garlic, cumin and cinnamon. Cook until the onion softens.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    uses: [ground cumin, ground cinnamon]
  - label: Shred
    text: Slice the romaine into fine shreds.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [romaine heart]
  - label: Simmer
    text: Add the potatoes, tomato sauce, peas and 1/3 cup water. Simmer until thick and the beef is 160°F.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    uses: [tomato sauce, frozen peas]
    dependsOn: [Steam]
  - label: Tortillas
    text: Toast the tortillas in a second, dry skillet on high until pliable and freckled.
    activeSeconds: 240
    prepSeconds: 200
    equipment: [second skillet]
    uses: [corn tortillas]
  - label: Fill
    text: Stir 1 tbsp jalapeño brine into the beef and taste for salt. Spoon into the tortillas and top with romaine. Pass the jalapeños at the table.
    activeSeconds: 100
    uses: [pickled jalapeños]
    dependsOn: [Simmer]
dishSaverNote: The tortillas are steamed soft instead of toasted.
dishSaver:
  - label: Chop
    text: Dice the onion and mince the garlic.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Brown
    text: Heat the oil in a large skillet on medium-high. Crumble in the beef with the onion and salt, and cook until browned.
    activeSeconds: 120
    timerSeconds: 300
    equipment: [large skillet]
    uses: [vegetable oil, ground beef, salt]
  - label: Potatoes
    text: Wash your hands. Shred the romaine and push it aside, then cut the potatoes into 1/2-inch dice.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [romaine heart, Yukon Gold potatoes]
  - label: Braise
    text: Stir in the garlic and spices, then the potatoes, tomato sauce and 1 cup water. Cover and simmer on medium-low until the potatoes are tender.
    activeSeconds: 90
    timerSeconds: 840
    equipment: [large skillet]
    uses: [ground cumin, ground cinnamon, tomato sauce]
  - label: Reduce
    text: Add the peas and boil uncovered until the sauce is thick and the beef is 160°F.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 75
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Fill
    text: Stir 1 tbsp jalapeño brine into the beef and taste for salt. Spoon into the tortillas and top with romaine. Pass the jalapeños at the table.
    activeSeconds: 100
    uses: [pickled jalapeños]
    dependsOn: [Reduce, Tortillas]
