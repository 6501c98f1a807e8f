title: Kimchi Fried Rice
description: Sour kimchi caramelizes in bacon fat and stains the rice red. A frilly fried egg on top supplies the sauce.
cuisine: Korean
form: stir-fry
mainProtein: egg
servings: 4
ingredients:
  - 4 cups cooked rice, from microwave pouches
  - 2 cups kimchi, with its juice
  - 6 oz bacon
  - 4 eggs
  - 3 scallions
  - 1 tbsp gochujang
  - 1 tbsp soy sauce
  - 1 tbsp toasted sesame oil
  - 1 tbsp vegetable oil
  - 1 sheet nori
quickest:
  - label: Bacon
    text: Set a wok over medium-high and snip in the bacon with scissors. Let it fry until the edges crisp. Wash the scissors and your hands.
    activeSeconds: 90
    timerSeconds: 270
    equipment: [wok]
    uses: [bacon]
  - label: Chop
    text: Slice the scallions. Roughly chop the kimchi, saving its juice.
    activeSeconds: 135
    equipment: [cutting board]
    uses: [scallions, kimchi]
  - label: Kimchi
    text: Stir the kimchi and gochujang into the bacon and fry until darkened at the edges.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [wok]
    uses: [kimchi, gochujang]
  - label: Eggs
    text: Heat the vegetable oil in a large nonstick skillet on medium. Crack in the eggs and fry until the whites are set and lacy.
    activeSeconds: 135
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, eggs]
  - label: Fry rice
    text: Crumble the unheated rice into the wok. Add the soy sauce and kimchi juice and toss on high until hot and evenly red.
    activeSeconds: 225
    equipment: [wok]
    batchServings: 6
    uses: [cooked rice, soy sauce]
  - label: Serve
    text: Stir in the sesame oil. Top each bowl with an egg, scallions and torn nori.
    activeSeconds: 75
    uses: [toasted sesame oil, scallions, nori]
    dependsOn: [Eggs]
dishSaverNote: The eggs steam in the rice instead of being fried, and the rice gets a crust underneath.
dishSaver:
  - label: Bacon
    text: Snip the bacon into a large nonstick skillet, add the vegetable oil and fry on medium-high until crisp. Wash the scissors and your hands.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [bacon, vegetable oil]
  - label: Kimchi
    text: Snip the kimchi into the skillet. Add its juice, the gochujang and soy sauce and stir until nearly dry.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [kimchi, gochujang, soy sauce]
  - label: Press rice
    text: Mix in the unheated rice and sesame oil, press it flat and make one hollow per egg.
    activeSeconds: 135
    equipment: [large skillet]
    uses: [cooked rice, toasted sesame oil]
  - label: Eggs
    text: Crack the eggs into the hollows. Cover and cook on medium until the whites are set and the rice has a crust.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [large skillet]
    uses: [eggs]
  - label: Serve
    text: Snip the scallions and nori over the skillet and scoop from the bottom so everyone gets some crust.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [scallions, nori]
