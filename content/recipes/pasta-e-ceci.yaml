title: Pasta e Ceci
description: The Roman pantry supper that sits between soup and pasta, with chickpeas, rosemary and tomato paste fried until brick red.
cuisine: Italian
form: pasta
mainProtein: legume
servings: 4
ingredients:
  - 200 g ditalini
  - 2 (15 oz) cans chickpeas, drained
  - 4 cloves garlic
  - 2 sprigs rosemary
  - 4 tbsp tomato paste
  - 5 tbsp olive oil
  - 1/4 tsp red pepper flakes, at the table
  - 1 1/4 tsp salt
  - 2 tsp red wine vinegar
quickest:
  - label: Kettle
    text: Bring 4 1/2 cups water to a boil in the kettle.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [kettle]
  - label: Chop
    text: Finely chop the garlic and the rosemary leaves together.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [garlic, rosemary]
  - label: Fry paste
    text: Sizzle them in 4 tbsp oil in a large pot over medium heat. Add the tomato paste and stir until brick red.
    activeSeconds: 180
    equipment: [large pot]
    uses: [4 tbsp olive oil, tomato paste]
  - label: Simmer
    text: Add the boiling water, ditalini, salt and half the chickpeas. Simmer briskly, scraping the bottom now and then, until almost tender.
    activeSeconds: 90
    timerSeconds: 540
    equipment: [large pot]
    uses: [ditalini, salt, 1 can chickpeas]
    dependsOn: [Kettle]
  - label: Mash
    text: Mash the remaining chickpeas with a ladle of broth from the pot until they make a rough paste.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [1 can chickpeas]
  - label: Thicken
    text: Stir the paste into the pot and bubble until creamy but spoonable. Add the vinegar, taste for salt and serve with 1 tbsp oil drizzled over. Pass the pepper flakes at the table.
    activeSeconds: 150
    equipment: [large pot]
    uses: [red wine vinegar, 1 tbsp olive oil, red pepper flakes]
dishSaver:
  - label: Kettle
    text: Bring 4 1/2 cups water to a boil in the kettle.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [kettle]
  - label: Infuse
    text: Smash and peel the garlic. Warm it with the whole rosemary sprigs and 4 tbsp oil in a large pot over medium heat until gold.
    activeSeconds: 240
    equipment: [large pot]
    uses: [garlic, rosemary, 4 tbsp olive oil]
  - label: Stew
    text: Fry the tomato paste for a minute. Add the chickpeas, salt and the boiling water. Cover and boil until the chickpeas are very soft.
    activeSeconds: 150
    timerSeconds: 360
    equipment: [large pot]
    uses: [tomato paste, chickpeas, salt]
    dependsOn: [Kettle]
  - label: Crush
    text: Pull out the rosemary. Crush the garlic and about a third of the chickpeas against the side of the pot.
    activeSeconds: 90
    equipment: [large pot]
  - label: Ditalini
    text: Add the ditalini and simmer uncovered, stirring often, until tender. Add a splash of water if it starts to stick.
    activeSeconds: 20
    timerSeconds: 660
    equipment: [large pot]
    uses: [ditalini]
  - label: Serve
    text: Stir in the vinegar and taste for salt. Ladle into bowls and drizzle with 1 tbsp oil. Pass the pepper flakes at the table.
    activeSeconds: 60
    equipment: [large pot]
    uses: [red wine vinegar, 1 tbsp olive oil, red pepper flakes]
