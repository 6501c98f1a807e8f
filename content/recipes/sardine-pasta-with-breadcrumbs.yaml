title: Sicilian Sardine Pasta
description: Canned sardines, sweet onion, fennel seed and raisins, tossed with spaghetti and showered with crisp crumbs.
cuisine: Italian
form: pasta
mainProtein: fish
servings: 4
ingredients:
  - 12 oz spaghetti
  - 3 (3.75 oz) cans sardines, packed in oil
  - 1 yellow onion
  - 1 tsp fennel seeds
  - 1 (14.5 oz) can diced tomatoes
  - 1/4 cup golden raisins
  - 2 tbsp capers
  - 2/3 cup panko
  - 5 tbsp olive oil
  - 1/2 tsp salt
quickest:
  - label: Boil water
    text: Start a large covered pot of salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Slice
    text: Quarter the onion and slice it thinly.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Crumbs
    text: Stir the panko with 2 tbsp oil in a large skillet on medium until deep gold. Scrape it into a small bowl.
    activeSeconds: 180
    equipment: [large skillet, small bowl]
    uses: [panko, 2 tbsp olive oil]
  - label: Onion
    text: Cook the onion, fennel seeds and salt in 3 tbsp oil in the same skillet until soft and golden.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large skillet]
    uses: [3 tbsp olive oil, yellow onion, fennel seeds, salt]
  - label: Spaghetti
    text: Boil the spaghetti until just al dente.
    activeSeconds: 20
    timerSeconds: 510
    equipment: [large pot]
    uses: [spaghetti]
  - label: Sauce
    text: Add the tomatoes, raisins and capers to the onion. Simmer until jammy.
    activeSeconds: 50
    timerSeconds: 330
    equipment: [large skillet]
    uses: [diced tomatoes, golden raisins, capers]
  - label: Sardines
    text: Drain the sardines and break them into the sauce in large pieces.
    activeSeconds: 45
    equipment: [large skillet]
    uses: [sardines]
  - label: Toss
    text: Lift in the spaghetti and toss gently with 1/2 cup pasta water. Taste for salt and cover each serving with crumbs.
    activeSeconds: 120
    equipment: [large skillet, large pot, small bowl]
dishSaverNote: The spaghetti cooks in the sauce, which turns out thicker and clings more.
dishSaver:
  - label: Slice
    text: Quarter the onion and slice it thinly.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Crumbs
    text: Stir the panko with 2 tbsp oil in a wide pot on medium until deep gold. Scrape it onto a dinner plate.
    activeSeconds: 190
    equipment: [large pot]
    uses: [panko, 2 tbsp olive oil]
  - label: Onion
    text: Cook the onion, fennel seeds and salt in 3 tbsp oil in the same pot until soft and golden.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large pot]
    uses: [3 tbsp olive oil, yellow onion, fennel seeds, salt]
  - label: Broth
    text: Add the tomatoes, raisins, capers and 3 1/2 cups water. Cover and bring to a boil on high.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large pot]
    uses: [diced tomatoes, golden raisins, capers]
  - label: Spaghetti
    text: Push in the spaghetti as it bends. Boil uncovered, stirring often, until al dente and coated in sauce.
    activeSeconds: 40
    timerSeconds: 660
    equipment: [large pot]
    uses: [spaghetti]
  - label: Sardines
    text: Drain the sardines and fold them in, in large pieces, until hot. Taste for salt and cover each serving with crumbs.
    activeSeconds: 100
    equipment: [large pot]
    uses: [sardines]
