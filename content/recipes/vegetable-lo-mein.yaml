title: Vegetable Lo Mein
description: Slippery noodles tangled with cabbage, sweet pepper and edamame in a savory sesame and hoisin sauce.
cuisine: Chinese
form: noodles
mainProtein: vegetable
servings: 4
ingredients:
  - 10 oz lo mein noodles
  - 7 oz coleslaw mix
  - 1 red bell pepper
  - 8 oz frozen shelled edamame
  - 4 scallions
  - 3 cloves garlic
  - 4 tbsp soy sauce
  - 2 tbsp hoisin sauce
  - 1 tbsp toasted sesame oil
  - 2 tbsp vegetable oil
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Slice
    text: Cut the bell pepper into thin strips and the scallions into 2-inch lengths. Mince the garlic.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [red bell pepper, scallions, garlic]
  - label: Sauce
    text: Stir together the soy sauce, hoisin sauce, sesame oil and 3 tbsp water.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [soy sauce, hoisin sauce, toasted sesame oil]
  - label: Noodles
    text: Boil the noodles with the edamame, stirring to separate them, until barely tender. Check the package, since thin ones need less time.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large pot]
    uses: [lo mein noodles, frozen shelled edamame]
  - label: Vegetables
    text: Heat the vegetable oil in a wok on high. Toss the bell pepper, coleslaw mix, scallions and garlic until wilted but still crunchy.
    activeSeconds: 240
    equipment: [wok]
    uses: [vegetable oil, red bell pepper, coleslaw mix, scallions, garlic]
  - label: Drain
    text: Drain the noodles and edamame and shake them dry.
    activeSeconds: 40
    equipment: [colander, large pot]
  - label: Toss
    text: Tip them into the wok with the sauce. Lift and turn with tongs on high until every strand is brown and glossy. Taste for salt and serve.
    activeSeconds: 135
    equipment: [wok]
dishSaverNote: The noodles cook in the sauce, so they are a little softer and silkier.
dishSaver:
  - label: Slice
    text: Cut the bell pepper into thin strips and the scallions into 2-inch lengths. Mince the garlic.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [red bell pepper, scallions, garlic]
  - label: Pepper
    text: Heat the vegetable oil in a wok on high. Toss the bell pepper until blistered, add the garlic for a few seconds, then scoop both back onto the board.
    activeSeconds: 180
    equipment: [wok, cutting board]
    uses: [vegetable oil, red bell pepper, garlic]
  - label: Boil sauce
    text: Add the edamame, soy sauce, hoisin sauce and 2 1/2 cups water to the wok, cover and bring to a boil.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [wok]
    uses: [frozen shelled edamame, soy sauce, hoisin sauce]
  - label: Noodles
    text: Add the noodles and boil, turning them with tongs now and then, until barely tender and almost dry. Add a splash of water if they stick.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [wok]
    uses: [lo mein noodles]
  - label: Toss
    text: Add the coleslaw mix, scallions, bell pepper and sesame oil and toss on high until the cabbage wilts. Taste for salt and serve.
    activeSeconds: 180
    equipment: [wok]
    uses: [coleslaw mix, scallions, red bell pepper, toasted sesame oil]
