title: Mapo Tofu
description: Trembling tofu and crisp bits of pork in a brick-red chile bean sauce that tingles with Sichuan pepper.
cuisine: Chinese
form: stir-fry
mainProtein: tofu
servings: 4
ingredients:
  - 1 1/2 lb silken tofu
  - 8 oz ground pork
  - 3 tbsp doubanjiang
  - 1 1/2 tsp Sichuan peppercorns
  - 3 cloves garlic
  - 1 tbsp ginger
  - 6 scallions
  - 3 tbsp vegetable oil
  - 1 1/4 cups chicken broth, low-sodium
  - 1 tbsp soy sauce
  - 1 tbsp cornstarch
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Pork
    text: Heat the oil in a wok over medium heat. Press the pork into a thin layer and leave it to brown. Wash your hands.
    activeSeconds: 100
    timerSeconds: 360
    equipment: [wok]
    uses: [vegetable oil, ground pork]
  - label: Chop
    text: Crush the peppercorns finely under a mug. Mince the garlic and ginger, slice the scallions and cut the tofu into 1-inch cubes.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [Sichuan peppercorns, garlic, ginger, scallions, silken tofu]
  - label: Red oil
    text: On medium-high, break up the pork and fry until crisp and 160°F. Stir in the doubanjiang, garlic and ginger until the oil runs red.
    activeSeconds: 120
    equipment: [wok]
    uses: [doubanjiang, garlic, ginger]
  - label: Simmer
    text: Add the broth, soy sauce and half the peppercorns. Slide in the tofu and simmer without stirring until hot through.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [wok]
    uses: [chicken broth, soy sauce, silken tofu]
  - label: Rice
    text: Start the vented rice pouches in the microwave. Stir the cornstarch with 3 tbsp cold water in a small bowl.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [microwave, small bowl]
    uses: [cooked rice, cornstarch]
  - label: Thicken
    text: Nudge in the cornstarch mixture and scallions and bubble until the sauce clings. Taste for salt. Serve on the rice with the remaining peppercorns.
    activeSeconds: 135
    equipment: [wok]
    uses: [scallions]
    dependsOn: [Rice]
dishSaverNote: The peppercorns only flavor the oil, so the tingle is gentler.
dishSaver:
  - label: Infuse oil
    text: Warm the whole peppercorns in the oil over medium heat until dark and fragrant, then spoon them out and discard them.
    activeSeconds: 240
    equipment: [wok]
    uses: [Sichuan peppercorns, vegetable oil]
  - label: Pork
    text: Raise the heat to medium-high. Fry the pork in the tingly oil, breaking it up, until crisp and 160°F.
    activeSeconds: 270
    equipment: [wok]
    uses: [ground pork]
  - label: Red oil
    text: On low heat, grate in the garlic and ginger. Stir in the doubanjiang until the oil is red, then the cornstarch until it vanishes.
    activeSeconds: 180
    equipment: [wok]
    uses: [garlic, ginger, doubanjiang, cornstarch]
  - label: Braise
    text: Stir in the broth and soy sauce. Scoop in the tofu by the spoonful and simmer on medium, shaking the wok now and then, until thick.
    activeSeconds: 90
    timerSeconds: 420
    equipment: [wok]
    uses: [chicken broth, soy sauce, silken tofu]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Snip the scallions into the wok with scissors, fold once, taste for salt and ladle over the rice.
    activeSeconds: 100
    equipment: [wok]
    uses: [scallions]
    dependsOn: [Rice]
