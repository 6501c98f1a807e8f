title: Linguine with White Clam Sauce
description: Canned clams bring their own briny broth. Boiled down with garlic and wine, it soaks into every strand.
cuisine: Italian
form: pasta
mainProtein: shellfish
servings: 4
ingredients:
  - 12 oz linguine
  - 3 (6.5 oz) cans clams, chopped
  - 6 cloves garlic
  - 1/2 cup white wine
  - 1/2 tsp dried oregano
  - 1 1/2 cups frozen peas
  - 6 tbsp olive oil
  - 1/4 tsp salt
  - 1/2 tsp red pepper flakes, optional, at the table
quickest:
  - label: Boil water
    text: Start a large covered pot of lightly salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Slice
    text: Slice the garlic thinly.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [garlic]
  - label: Garlic
    text: Cook the garlic and oregano in 4 tbsp oil in a large, deep skillet on medium-low until barely gold.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet]
    uses: [4 tbsp olive oil, garlic, dried oregano]
  - label: Reduce
    text: Add the wine, the salt and the juice from the cans, holding back the clams with the lids. Boil on medium-high until reduced by half.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [large skillet]
    uses: [white wine, clams, salt]
  - label: Linguine
    text: Boil the linguine until just short of al dente.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [large pot]
    uses: [linguine]
  - label: Peas
    text: Add the peas to the sauce and simmer on low until bright.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Toss
    text: Lift in the linguine and toss on high until coated. Off the heat, stir in the clams and 2 tbsp oil. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 150
    equipment: [large skillet, large pot]
    uses: [clams, 2 tbsp olive oil, red pepper flakes]
dishSaverNote: The linguine cooks in the clam juice, which makes a thicker sauce.
dishSaver:
  - label: Slice
    text: Slice the garlic thinly.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [garlic]
  - label: Garlic
    text: Cook the garlic and oregano in 4 tbsp oil in a wide pot on medium-low until barely gold.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large pot]
    uses: [4 tbsp olive oil, garlic, dried oregano]
  - label: Broth
    text: Add the wine, salt, 2 cups water and the juice from the cans, holding back the clams with the lids. Cover and bring to a boil on high.
    activeSeconds: 110
    timerSeconds: 300
    equipment: [large pot]
    uses: [white wine, clams, salt]
  - label: Linguine
    text: Push in the linguine as it bends. Boil uncovered, stirring often, until almost al dente. Add a splash of water if the pot gets dry.
    activeSeconds: 45
    timerSeconds: 570
    equipment: [large pot]
    uses: [linguine]
  - label: Peas
    text: Stir in the peas and cook until bright.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large pot]
    uses: [frozen peas]
  - label: Toss
    text: Off the heat, toss with the clams and 2 tbsp oil until they are hot. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 80
    equipment: [large pot]
    uses: [clams, 2 tbsp olive oil, red pepper flakes]
