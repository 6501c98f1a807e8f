title: Sichuan Eggplant in Garlic Sauce
description: Custardy eggplant in the hot, sour and sweet sauce that Sichuan cooks call fish-fragrant, though there is no fish in it.
cuisine: Chinese
form: stir-fry
mainProtein: vegetable
servings: 4
signature:
  technique: Steaming before searing
  whyItWorks: Raw eggplant is full of air pockets that soak up oil. Steam collapses them first, so a dusting of starch and a few spoonfuls of oil give the browned skin and molten center that restaurants get from a deep fryer.
  flavorTags: [Garlicky, Sweet-sour, Fiery]
  flavorProfile: { savory: 5, rich: 3, bright: 3, sweet: 3, spicy: 3, herbal: 0 }
ingredients:
  - 1 3/4 lb Japanese eggplant
  - 8 oz frozen shelled edamame
  - 6 cloves garlic
  - 2 tbsp ginger
  - 4 scallions
  - 2 tbsp doubanjiang
  - 2 tbsp Chinese black vinegar
  - 1 tbsp soy sauce
  - 2 tbsp sugar
  - 3 tbsp cornstarch
  - 1/2 tsp salt
  - 5 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Batons
    text: Cut the eggplant into thumb-thick batons, each with some skin to hold it together.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [Japanese eggplant]
  - label: Steam
    text: Toss the eggplant with the salt and 2 tbsp water in a large bowl. Cover and microwave until it bends without breaking.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [microwave, large bowl]
    uses: [salt]
  - label: Mince
    text: Mince the garlic and ginger and slice the scallions.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [garlic, ginger, scallions]
  - label: Sauce
    text: Stir the vinegar, soy sauce and sugar with 3/4 cup water.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [Chinese black vinegar, soy sauce, sugar]
  - label: Dust
    text: Heat 4 tbsp oil in a large skillet on medium-high. Drain the eggplant, blot it dry and toss gently with the cornstarch.
    activeSeconds: 120
    equipment: [large bowl, large skillet]
    uses: [4 tbsp vegetable oil, cornstarch]
  - label: Sear
    text: Sear the eggplant in two batches, turning once, until golden and crusty. Move it to a clean bowl.
    activeSeconds: 540
    equipment: [large skillet, medium bowl]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Red oil
    text: On medium, fry the doubanjiang, garlic and ginger in 1 tbsp oil until the oil is red. Add the sauce and edamame and simmer until the beans are hot.
    activeSeconds: 105
    timerSeconds: 180
    equipment: [large skillet]
    uses: [doubanjiang, garlic, ginger, 1 tbsp vegetable oil, frozen shelled edamame]
  - label: Fold
    text: Fold in the eggplant and scallions until the sauce thickens and shines. It should taste hot, sour and sweet. Serve at once with the rice.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [scallions]
    dependsOn: [Rice]
dishSaverNote: The eggplant braises in the sauce, so it is softer and loses its crust.
dishSaver:
  - label: Batons
    text: Cut the eggplant into thumb-thick batons, each with some skin to hold it together.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [Japanese eggplant]
  - label: Pan steam
    text: Put the eggplant, salt and 1/2 cup water in a large nonstick skillet. Cover and cook on medium-high until it slumps and the water is gone.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large skillet]
    uses: [salt]
  - label: Mince
    text: Mince the garlic and ginger and slice the scallions.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [garlic, ginger, scallions]
  - label: Crust
    text: Uncover and let the skillet dry. Sprinkle in the cornstarch, tossing, then add 4 tbsp oil. Fry, turning seldom, until crusty.
    activeSeconds: 510
    equipment: [large skillet]
    batchServings: 4
    uses: [cornstarch, 4 tbsp vegetable oil]
  - label: Red oil
    text: Clear the center and fry the doubanjiang, garlic and ginger there in 1 tbsp oil until the oil is red.
    activeSeconds: 105
    equipment: [large skillet]
    uses: [doubanjiang, garlic, ginger, 1 tbsp vegetable oil]
  - label: Braise
    text: Add the edamame, soy sauce, sugar and 1 cup water. Simmer on medium until the eggplant has drunk most of the sauce.
    activeSeconds: 50
    timerSeconds: 270
    equipment: [large skillet]
    uses: [frozen shelled edamame, soy sauce, sugar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Finish
    text: Off the heat, fold in the vinegar and scallions. It should taste hot, sour and sweet. Serve with the rice.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [Chinese black vinegar, scallions]
    dependsOn: [Rice]
