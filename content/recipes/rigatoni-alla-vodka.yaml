title: Rigatoni alla Vodka
description: A whole can of tomato paste, cooked dark and mellowed with cream, gives a glossy coral sauce. Cool ricotta goes on top.
cuisine: Italian
form: pasta
mainProtein: cheese
servings: 4
ingredients:
  - 12 oz rigatoni
  - 2 shallots
  - 3 cloves garlic
  - 1 (6 oz) can tomato paste
  - 1/4 cup vodka
  - 3/4 cup heavy cream
  - 2 oz parmesan, finely grated
  - 4 oz ricotta
  - 1/2 bunch basil
  - 3 tbsp olive oil
  - 1/2 tsp red pepper flakes, at the table
  - 3/4 tsp salt
quickest:
  - label: Boil water
    text: Start a large covered pot of well-salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Mince
    text: Mince the shallots and garlic as finely as you can, so that they vanish into the sauce.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [shallots, garlic]
  - label: Soften
    text: Cook them with the oil and salt in a large skillet over medium heat until soft and translucent.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    uses: [olive oil, salt]
  - label: Rigatoni
    text: Boil the rigatoni until al dente, stirring once or twice.
    activeSeconds: 15
    timerSeconds: 690
    equipment: [large pot]
    uses: [rigatoni]
  - label: Darken paste
    text: Add the tomato paste to the skillet. Stir until the paste turns rust colored and starts to stick.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [tomato paste]
  - label: Vodka
    text: Off the heat, add the vodka and scrape the pan clean. Stir in the cream and simmer on low until the sharp smell fades.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [large skillet]
    uses: [vodka, heavy cream]
  - label: Toss
    text: Scoop in the rigatoni and toss with the parmesan and 1 cup pasta water until glossy. Top with spoonfuls of ricotta and torn basil. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 130
    equipment: [large skillet]
    uses: [parmesan, ricotta, basil, red pepper flakes]
    dependsOn: [Rigatoni]
dishSaverNote: The pasta cooks in the sauce, which makes it thicker and less glossy.
dishSaver:
  - label: Kettle
    text: Boil 4 1/2 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [kettle]
  - label: Grate
    text: Peel the shallots and garlic and grate them into a large pot. Add the oil and salt.
    activeSeconds: 210
    equipment: [large pot]
    uses: [shallots, garlic, olive oil, salt]
  - label: Fry paste
    text: Sizzle over medium heat for a minute, then stir in the tomato paste until the paste darkens.
    activeSeconds: 300
    equipment: [large pot]
    uses: [tomato paste]
  - label: Tomato broth
    text: Off the heat, add the vodka, then the boiling water. Stir smooth and set on high until it bubbles.
    activeSeconds: 60
    timerSeconds: 60
    equipment: [large pot]
    uses: [vodka]
    dependsOn: [Kettle]
  - label: Rigatoni
    text: Add the rigatoni and simmer uncovered, stirring often, until it is al dente and has drunk most of the broth.
    activeSeconds: 20
    timerSeconds: 870
    equipment: [large pot]
    uses: [rigatoni]
  - label: Cream
    text: Stir in the cream and bubble until it coats the pasta. Add the parmesan off the heat and top with the ricotta and torn basil. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 150
    equipment: [large pot]
    uses: [heavy cream, parmesan, ricotta, basil, red pepper flakes]
