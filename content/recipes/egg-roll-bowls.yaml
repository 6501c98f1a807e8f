title: Egg Roll Bowls
description: Everything inside an egg roll, with nothing to wrap or deep-fry. Gingery pork and sweet cabbage over rice.
cuisine: Chinese
form: bowl
mainProtein: pork
servings: 4
ingredients:
  - 1 lb ground pork
  - 14 oz coleslaw mix
  - 4 scallions
  - 3 cloves garlic
  - 1 tbsp ginger
  - 3 tbsp soy sauce
  - 2 tsp toasted sesame oil
  - 4 cups cooked rice, from microwave pouches
  - 1/4 tsp salt
  - 1/4 tsp black pepper
substitutions:
  - { replace: toasted sesame oil, with: [nothing] }
quickest:
  - label: Brown
    text: Press the pork into a large nonstick skillet on medium-high and wash your hands. Season with the salt and pepper. Leave it until a brown crust forms.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 6
    uses: [ground pork, salt, black pepper]
  - label: Chop
    text: Mince the garlic and ginger and slice the scallions.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [garlic, ginger, scallions]
  - label: Crumble
    text: Add the garlic and ginger and break up the pork, stirring until no pink remains (160°F).
    activeSeconds: 120
    equipment: [large skillet]
    uses: [garlic, ginger]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Cabbage
    text: Add the coleslaw mix, sesame oil and soy sauce. Toss until wilted but still a little crunchy.
    activeSeconds: 195
    equipment: [large skillet]
    uses: [coleslaw mix, toasted sesame oil, soy sauce]
  - label: Serve
    text: Taste for salt, spoon over the rice and top with the scallions.
    activeSeconds: 60
    uses: [scallions]
    dependsOn: [Rice]
dishSaver:
  - label: Brown
    text: Press the pork into a large nonstick skillet on medium-high and wash your hands. Season with the salt and pepper. Leave it until a brown crust forms.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 6
    uses: [ground pork, salt, black pepper]
  - label: Crumble
    text: Turn the heat to medium and grate in the garlic and ginger. Break up the pork, stirring until no pink remains (160°F).
    activeSeconds: 210
    equipment: [large skillet]
    uses: [garlic, ginger]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Cabbage
    text: Add the coleslaw mix, sesame oil and soy sauce. Toss on medium-high until wilted but still a little crunchy.
    activeSeconds: 195
    equipment: [large skillet]
    uses: [coleslaw mix, toasted sesame oil, soy sauce]
  - label: Serve
    text: Taste for salt, spoon over the rice and snip the scallions on top.
    activeSeconds: 105
    uses: [scallions]
    dependsOn: [Rice]
