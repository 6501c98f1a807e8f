title: Spaghetti Aglio e Olio with Broccoli
description: Slowly gilded garlic and good oil make the sauce. Frozen broccoli melts into it, and the chile waits on the table.
cuisine: Italian
form: pasta
mainProtein: vegetable
servings: 4
ingredients:
  - 1 lb spaghetti
  - 8 cloves garlic
  - 1 lb frozen broccoli
  - 1/3 cup sliced almonds
  - 1/2 cup olive oil
  - 1 1/4 tsp salt
  - 1/2 tsp red pepper flakes, optional, at the table
substitutions:
  - { replace: sliced almonds, with: [sunflower seeds] }
quickest:
  - label: Boil water
    text: Start a large covered pot of water, half full, with 1/2 tsp salt over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
    uses: [1/2 tsp salt]
  - label: Slice
    text: Slice the garlic thinly and evenly.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [garlic]
  - label: Almonds
    text: Stir the almonds in a large dry skillet on medium until golden. Tip them onto a dinner plate.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [sliced almonds]
  - label: Garlic
    text: Turn the heat to low. Cook the garlic in the oil until pale gold at the edges. Any darker and it turns bitter.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [large skillet]
    uses: [olive oil, garlic]
  - label: Spaghetti
    text: Boil the spaghetti until just short of al dente.
    activeSeconds: 20
    timerSeconds: 510
    equipment: [large pot]
    uses: [spaghetti]
  - label: Broccoli
    text: Shake any ice off the broccoli and add it to the garlic with 3/4 tsp salt and 1/4 cup water. Cover at once, as it spits, and cook on medium until soft enough to crush.
    activeSeconds: 25
    timerSeconds: 390
    equipment: [large skillet]
    uses: [frozen broccoli, 3/4 tsp salt]
  - label: Toss
    text: Save 1 cup pasta water and drain. Toss the spaghetti, broccoli and water in the pot until glossy. Taste for salt and add the almonds. Pass the pepper flakes at the table.
    activeSeconds: 130
    equipment: [large pot, colander, large skillet]
    uses: [red pepper flakes]
dishSaverNote: The spaghetti is not drained, so the sauce is creamier and the garlic milder.
dishSaver:
  - label: Kettle
    text: Fill the kettle and switch it on.
    activeSeconds: 20
    timerSeconds: 330
    equipment: [kettle]
  - label: Slice
    text: Slice the garlic thinly and evenly.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [garlic]
  - label: Almonds
    text: Stir the almonds in a wide, dry pot on medium until golden. Tip them onto a dinner plate.
    activeSeconds: 180
    equipment: [large pot]
    uses: [sliced almonds]
  - label: Garlic
    text: Turn the heat to low. Cook the garlic in half the oil until pale gold at the edges. Take the pot off the heat.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [large pot]
    uses: [1/4 cup olive oil, garlic]
  - label: Spaghetti
    text: Add the spaghetti, salt and, standing back, 5 cups boiling water. Boil uncovered on high, stirring often, until the strands are supple.
    activeSeconds: 70
    timerSeconds: 330
    equipment: [large pot]
    uses: [spaghetti, salt]
    dependsOn: [Kettle]
  - label: Broccoli
    text: Add the broccoli and cover until it boils again. Uncover and stir often until the pasta is al dente and only a little thick liquid is left.
    activeSeconds: 20
    timerSeconds: 450
    equipment: [large pot]
    uses: [frozen broccoli]
  - label: Toss
    text: Off the heat, toss with the remaining oil until glossy. Taste for salt and add the almonds. Pass the pepper flakes at the table.
    activeSeconds: 80
    equipment: [large pot]
    uses: [1/4 cup olive oil, red pepper flakes]
