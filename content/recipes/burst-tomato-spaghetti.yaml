title: Burst Tomato Spaghetti
description: Cherry tomatoes collapse into garlicky oil and make a glossy sauce in the time the pasta takes.
cuisine: Italian
form: pasta
mainProtein: vegetable
servings: 4
ingredients:
  - 12 oz spaghetti
  - 1 1/2 lb cherry tomatoes
  - 4 cloves garlic
  - 4 tbsp olive oil
  - 1/4 tsp red pepper flakes, at the table
  - 1 tsp salt
  - 1/2 bunch basil
  - 2 oz parmesan, finely grated
substitutions:
  - { replace: parmesan, with: [nothing] }
quickest:
  - label: Boil water
    text: Put a large covered pot of well-salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Slice
    text: Thinly slice the garlic and pick the basil leaves.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [garlic, basil]
  - label: Garlic
    text: Warm the olive oil in a large skillet over medium heat. Stir the garlic until pale gold.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [olive oil, garlic]
  - label: Tomatoes
    text: Add the tomatoes and salt. Cover and cook on medium-high until the skins split, then turn the heat to low.
    activeSeconds: 30
    timerSeconds: 480
    equipment: [large skillet]
    uses: [cherry tomatoes, salt]
  - label: Spaghetti
    text: Stir the spaghetti into the boiling water and cook until just short of tender.
    activeSeconds: 15
    timerSeconds: 540
    equipment: [large pot]
    uses: [spaghetti]
  - label: Toss
    text: Crush the tomatoes, lift the spaghetti in with tongs and toss with 1/2 cup pasta water. Finish with the basil and parmesan. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [basil, parmesan, red pepper flakes]
    dependsOn: [Spaghetti]
dishSaverNote: The pasta cooks in the sauce, which makes it thicker and a little less fresh-tasting.
dishSaver:
  - label: Garlic
    text: Smash and peel the garlic. Sizzle it with 3 tbsp olive oil in a large pot over medium heat until gold.
    activeSeconds: 210
    equipment: [large pot]
    uses: [garlic, 3 tbsp olive oil]
  - label: Blister
    text: Add the tomatoes and salt. Cover and cook on high until the first skins split.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large pot]
    uses: [cherry tomatoes, salt]
  - label: Boil
    text: Pour in 3 1/2 cups water, cover and bring to a boil.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large pot]
  - label: Spaghetti
    text: Push the spaghetti under as it softens. Boil uncovered, turning it often, until tender and the liquid has become a sauce.
    activeSeconds: 60
    timerSeconds: 600
    equipment: [large pot]
    uses: [spaghetti]
  - label: Finish
    text: Off the heat, crush any whole tomatoes and toss with 1 tbsp olive oil and the parmesan. Tear the basil over. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 90
    equipment: [large pot]
    uses: [parmesan, 1 tbsp olive oil, basil, red pepper flakes]
