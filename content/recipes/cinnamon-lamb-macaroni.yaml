title: Cinnamon Lamb Macaroni
description: The warmly spiced meat sauce from a Greek pastitsio, without the hour in the oven. Feta and mint cut through the lamb.
cuisine: Greek
form: pasta
mainProtein: lamb
servings: 4
ingredients:
  - 12 oz elbow macaroni
  - 1 lb ground lamb
  - 1 red onion
  - 3 cloves garlic
  - 1 (15 oz) can crushed tomatoes
  - 2 tbsp tomato paste
  - 3/4 tsp ground cinnamon
  - 1/4 tsp ground allspice
  - 2 tsp dried oregano
  - 4 oz feta
  - 1/2 bunch mint
  - 1 tsp salt
quickest:
  - label: Boil water
    text: Put a large covered pot of salted water on to boil.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Sear lamb
    text: Press the lamb flat in a dry large skillet over medium-high, sprinkle with the salt and leave it to form a dark crust. Wash your hands.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 8
    uses: [ground lamb, salt]
  - label: Chop
    text: Finely dice the onion, chop the garlic and shred the mint leaves.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [red onion, garlic, mint]
  - label: Onion
    text: Break up the lamb and spoon off most of the fat. Add the onion and garlic and cook until soft and the lamb reaches 160°F.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [large skillet]
    uses: [red onion, garlic]
  - label: Sauce
    text: Stir in the tomato paste, cinnamon, allspice and oregano for a minute. Add the tomatoes and simmer on medium-low until thick.
    activeSeconds: 100
    timerSeconds: 480
    equipment: [large skillet]
    uses: [tomato paste, ground cinnamon, ground allspice, dried oregano, crushed tomatoes]
  - label: Macaroni
    text: Boil the macaroni until just tender.
    activeSeconds: 15
    timerSeconds: 450
    equipment: [large pot]
    uses: [elbow macaroni]
  - label: Combine
    text: Thin the sauce with 1/2 cup pasta water and taste for salt. Drain the macaroni, stir it in, and top with crumbled feta and the mint.
    activeSeconds: 130
    equipment: [large skillet, colander]
    uses: [feta, mint]
    dependsOn: [Macaroni]
dishSaverNote: The pasta cooks in the meat sauce, so the dish is thicker and creamier.
dishSaver:
  - label: Onion
    text: Peel the onion and garlic and coarsely grate them into a large pot.
    activeSeconds: 180
    equipment: [large pot]
    uses: [red onion, garlic]
  - label: Brown
    text: Add the lamb and salt. Cook on medium-high, breaking it up, until the juices dry and the meat browns and reaches 160°F.
    activeSeconds: 90
    timerSeconds: 480
    equipment: [large pot]
    uses: [ground lamb, salt]
  - label: Kettle
    text: Boil 3 1/4 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [kettle]
  - label: Toast
    text: Spoon off most of the fat. Stir in the dry macaroni, tomato paste, cinnamon, allspice and oregano until fragrant.
    activeSeconds: 130
    equipment: [large pot]
    uses: [elbow macaroni, tomato paste, ground cinnamon, ground allspice, dried oregano]
  - label: Braise
    text: Add the tomatoes and the boiling water. Cover and simmer on medium, stirring now and then, until the macaroni is tender.
    activeSeconds: 60
    timerSeconds: 720
    equipment: [large pot]
    uses: [crushed tomatoes]
    dependsOn: [Kettle]
  - label: Finish
    text: Crumble in half the feta and stir until it melts into the sauce. Taste for salt. Top with the rest and torn mint leaves.
    activeSeconds: 100
    equipment: [large pot]
    uses: [feta, mint]
