title: Sausage and Broccoli Orecchiette
description: Broccoli cooked until it falls apart makes a green sauce that fills every little ear of pasta, along with crisp crumbs of fennel sausage.
cuisine: Italian
form: pasta
mainProtein: pork
servings: 4
ingredients:
  - 12 oz orecchiette
  - 12 oz Italian sausage
  - 1 lb broccoli florets
  - 4 cloves garlic
  - 1 lemon
  - 2 oz pecorino romano, finely grated
  - 3 tbsp olive oil
  - 1/2 tsp red pepper flakes, at the table
  - 1/4 tsp salt
quickest:
  - label: Boil water
    text: Bring a large covered pot of well-salted water to a boil.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Chop
    text: Chop the broccoli into pieces no bigger than the pasta. Slice the garlic and halve the lemon.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [broccoli florets, garlic, lemon]
  - label: Pasta
    text: Boil the orecchiette and broccoli together until the pasta is al dente. The broccoli should be very soft.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [large pot]
    uses: [orecchiette, broccoli florets]
  - label: Sausage
    text: Heat the oil in a large skillet over medium-high. Pinch in the sausage, without its casings, and wash your hands. Fry until crusty and 160°F.
    activeSeconds: 210
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 8
    uses: [olive oil, Italian sausage]
  - label: Garlic
    text: Turn the heat to low and stir in the garlic and salt until the garlic softens.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [garlic, salt]
  - label: Drain
    text: Ladle 1 cup pasta water into the skillet, then drain the pasta and broccoli.
    activeSeconds: 45
    equipment: [colander, large pot]
  - label: Toss
    text: Return them to the pot with everything from the skillet. Stir hard on high until the broccoli becomes a sauce. Off the heat, add the pecorino and lemon to taste. Pass the pepper flakes at the table.
    activeSeconds: 150
    equipment: [large pot, large skillet]
    uses: [pecorino romano, lemon, red pepper flakes]
dishSaverNote: The sausage simmers with the pasta, so it is tender instead of crisp, and the broccoli stays in pieces.
dishSaver:
  - label: Sausage
    text: Squeeze the sausage out of its casings into a large pot with 2 tbsp oil and wash your hands. Break it up and brown it over medium-high heat to 160°F.
    activeSeconds: 150
    timerSeconds: 360
    equipment: [large pot]
    uses: [Italian sausage, 2 tbsp olive oil]
  - label: Kettle
    text: Boil 4 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [kettle]
  - label: Deglaze
    text: Grate in the garlic. Pour in the boiling water, standing back. Add the salt and scrape up the browned bits until it bubbles.
    activeSeconds: 130
    timerSeconds: 45
    equipment: [large pot]
    uses: [garlic, salt]
    dependsOn: [Kettle]
  - label: Pasta
    text: Add the orecchiette and simmer uncovered, stirring so that the pieces do not nest, until half cooked.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large pot]
    uses: [orecchiette]
  - label: Steam
    text: Snap the broccoli into small pieces over the pasta. Cover and cook on medium until both are tender.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large pot]
    uses: [broccoli florets]
  - label: Finish
    text: Uncover and stir until the liquid clings. Off the heat, add the pecorino, 1 tbsp oil and a squeeze of lemon, and taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 120
    equipment: [large pot]
    uses: [pecorino romano, 1 tbsp olive oil, lemon, red pepper flakes]
