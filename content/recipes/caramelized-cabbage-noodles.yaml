title: Caramelized Cabbage and Noodles
description: Cabbage and onion cook down in butter until amber and sweet, then tangle with egg noodles, caraway and a lot of black pepper.
cuisine: Central European
form: noodles
mainProtein: vegetable
servings: 4
ingredients:
  - 12 oz egg noodles
  - 1 1/2 lb green cabbage
  - 1 yellow onion
  - 5 tbsp butter
  - 1 tsp caraway seeds
  - 1 tbsp apple cider vinegar
  - 1/2 cup sour cream
  - 1/2 bunch dill
  - 1 1/4 tsp salt
  - 1 tsp black pepper
quickest:
  - label: Shred
    text: Core the cabbage and cut it into thin ribbons. Thinly slice the onion.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [green cabbage, yellow onion]
  - label: Wilt
    text: Melt 4 tbsp butter in a large skillet over medium-high. Pack in the cabbage, onion and salt, cover and cook until collapsed.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    uses: [4 tbsp butter, salt]
  - label: Boil water
    text: Bring a large covered pot of salted water to a boil.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Caramelize
    text: Uncover the cabbage and add the caraway. Cook until amber, stirring every few minutes and adding a spoonful of water if the pan darkens.
    activeSeconds: 30
    timerSeconds: 720
    equipment: [large skillet]
    uses: [caraway seeds]
  - label: Noodles
    text: Boil the noodles until tender.
    activeSeconds: 20
    timerSeconds: 420
    equipment: [large pot]
    uses: [egg noodles]
  - label: Dill
    text: Chop the dill, tender stems included.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [dill]
  - label: Drain
    text: Drain the noodles and return them, still wet, to the pot with 1 tbsp butter.
    activeSeconds: 45
    equipment: [colander, large pot]
    uses: [1 tbsp butter]
  - label: Combine
    text: Stir the vinegar and pepper into the cabbage and fold it through the noodles. Taste for salt. Serve with the sour cream and dill on top.
    activeSeconds: 90
    equipment: [large pot]
    uses: [apple cider vinegar, black pepper, sour cream, dill]
    dependsOn: [Caramelize]
dishSaverNote: The noodles cook in with the cabbage, so the dish is softer and saucier.
dishSaver:
  - label: Shred
    text: Core the cabbage and cut it into thin ribbons. Thinly slice the onion.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [green cabbage, yellow onion]
  - label: Wilt
    text: Melt the butter in a large pot over medium-high. Add the cabbage, onion and salt, cover and cook until collapsed.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large pot]
    uses: [butter, green cabbage, yellow onion, salt]
  - label: Caramelize
    text: Uncover the cabbage and add the caraway. Cook until amber, stirring every few minutes and adding a spoonful of water if the pan darkens.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [large pot]
    uses: [caraway seeds]
  - label: Kettle
    text: Boil 3 1/2 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [kettle]
  - label: Noodles
    text: Add the boiling water, scrape up the glaze and press in the dry noodles. Cover and cook on medium, stirring twice, until they are tender.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [large pot]
    uses: [egg noodles]
    dependsOn: [Kettle]
  - label: Enrich
    text: Off the heat, stir in the vinegar, pepper and sour cream to make a light sauce, and taste for salt. Tear the dill over.
    activeSeconds: 90
    equipment: [large pot]
    uses: [apple cider vinegar, black pepper, sour cream, dill]
