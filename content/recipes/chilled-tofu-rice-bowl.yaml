title: Chilled Tofu and Tomato Rice Bowl
description: Hiyayakko turned into dinner for a hot night. Cold, custardy tofu meets hot rice, with gingery tomatoes whose juices become the dressing.
cuisine: Japanese
form: bowl
mainProtein: tofu
servings: 4
ingredients:
  - 2 lb silken tofu, chilled
  - 12 oz cherry tomatoes
  - 2 avocados
  - 3 scallions
  - 1 tbsp ginger
  - 4 tbsp tamari
  - 3 tbsp rice vinegar
  - 2 tbsp toasted sesame oil
  - 2 tsp sugar
  - 2 sheets nori
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Drain tofu
    text: Turn the tofu out onto a folded towel to drain.
    activeSeconds: 60
    uses: [silken tofu]
  - label: Dressing
    text: Grate the ginger into a bowl and stir in the tamari, vinegar, sesame oil and sugar.
    activeSeconds: 135
    equipment: [medium bowl]
    uses: [ginger, tamari, rice vinegar, toasted sesame oil, sugar]
  - label: Rice
    text: Microwave the vented rice pouches until very hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Cut
    text: Halve the tomatoes, thinly slice the scallions and stir both into the dressing. Slice the avocados.
    activeSeconds: 330
    equipment: [cutting board, medium bowl]
    uses: [cherry tomatoes, scallions, avocados]
  - label: Serve
    text: Set a slab of tofu and some avocado on each bowl of rice. Spoon on the tomatoes with all their dressing and crumble the nori over.
    activeSeconds: 135
    uses: [nori]
    dependsOn: [Rice]
dishSaverNote: The tomatoes are cooked into a warm sauce instead of served raw.
dishSaver:
  - label: Burst
    text: Put the whole tomatoes, tamari, sugar and 2 tbsp water in a saucepan and grate in the ginger. Cover and cook on medium until the skins split.
    activeSeconds: 135
    timerSeconds: 390
    equipment: [saucepan]
    uses: [cherry tomatoes, tamari, sugar, ginger]
  - label: Rice
    text: Microwave the vented rice pouches until very hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Scoop
    text: Divide the rice among dinner bowls. Drain the tofu, split the avocados with a table knife and scoop both on top in big spoonfuls.
    activeSeconds: 240
    uses: [silken tofu, avocados]
    dependsOn: [Rice]
  - label: Warm sauce
    text: Off the heat, crush the tomatoes and stir in the vinegar and sesame oil. Spoon over the cold tofu, then snip on the scallions and nori.
    activeSeconds: 180
    equipment: [saucepan]
    uses: [rice vinegar, toasted sesame oil, scallions, nori]
