title: Dan Dan Noodles
description: A pool of chile and sesame sauce hides under hot noodles and pork fried until it crackles. Everyone stirs their own bowl.
cuisine: Chinese
form: noodles
mainProtein: pork
servings: 4
ingredients:
  - 12 oz lo mein noodles
  - 12 oz ground pork
  - 12 oz baby bok choy
  - 4 scallions
  - 2 cloves garlic
  - 1 tsp Sichuan peppercorns
  - 4 tbsp tahini
  - 4 tbsp soy sauce
  - 3 tbsp chili crisp
  - 2 tbsp rice vinegar
  - 2 tbsp hoisin sauce
  - 1 tbsp vegetable oil
quickest:
  - label: Boil water
    text: Put a large covered pot of unsalted water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Chop
    text: Quarter and rinse the bok choy, slice the scallions and mince the garlic. Crush the peppercorns to a powder under a mug.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [baby bok choy, scallions, garlic, Sichuan peppercorns]
  - label: Pork
    text: Heat the oil in a large skillet over medium-high. Crumble in the pork and fry, stirring twice, until crisp and 160°F. Wash your hands.
    activeSeconds: 120
    timerSeconds: 330
    equipment: [large skillet]
    uses: [vegetable oil, ground pork]
  - label: Sauce
    text: Whisk the tahini, chili crisp, vinegar, garlic, peppercorns and 3 tbsp soy sauce with 2/3 cup hot water. Divide among dinner bowls.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [tahini, chili crisp, rice vinegar, 3 tbsp soy sauce]
  - label: Noodles
    text: Boil the noodles until almost tender.
    activeSeconds: 20
    timerSeconds: 210
    equipment: [large pot]
    uses: [lo mein noodles]
  - label: Glaze pork
    text: Stir the hoisin and 1 tbsp soy sauce into the pork until dark and dry. Turn off the heat.
    activeSeconds: 60
    equipment: [large skillet]
    uses: [hoisin sauce, 1 tbsp soy sauce]
  - label: Greens
    text: Push the bok choy in with the noodles. When it turns bright green, drain both.
    activeSeconds: 120
    equipment: [large pot, colander]
    uses: [baby bok choy]
  - label: Serve
    text: Pile the noodles and greens on the sauce and top with the pork and scallions. Stir well at the table.
    activeSeconds: 75
dishSaver:
  - label: Kettle
    text: Boil a full kettle.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [kettle]
  - label: Bok choy
    text: Pull the bok choy into leaves and rinse them.
    activeSeconds: 120
    uses: [baby bok choy]
  - label: Pork
    text: Fry the pork in the oil in a large pot over medium-high, breaking it up small, until crisp and 160°F.
    activeSeconds: 420
    equipment: [large pot]
    uses: [vegetable oil, ground pork]
  - label: Season
    text: Crush the peppercorns between two spoons and add them. Grate in the garlic and stir in the hoisin. Spoon the pork into a small bowl and cover it.
    activeSeconds: 180
    equipment: [large pot, small bowl]
    uses: [Sichuan peppercorns, garlic, hoisin sauce]
  - label: Noodles
    text: Wipe out the pot and empty the kettle into it. Add the noodles and boil on high until almost tender.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large pot]
    uses: [lo mein noodles]
    dependsOn: [Kettle]
  - label: Sauce
    text: Divide the tahini, soy sauce, chili crisp and vinegar among the dinner bowls. Stir a small ladle of noodle water into each until smooth.
    activeSeconds: 180
    uses: [tahini, soy sauce, chili crisp, rice vinegar]
  - label: Greens
    text: Push the bok choy in with the noodles. When it turns bright green, drain against the lid.
    activeSeconds: 120
    equipment: [large pot]
    uses: [baby bok choy]
  - label: Serve
    text: Pile the noodles and greens on the sauce, add the pork and snip the scallions over. Stir well at the table.
    activeSeconds: 120
    uses: [scallions]
