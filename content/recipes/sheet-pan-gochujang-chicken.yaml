title: Sheet-Pan Gochujang Chicken
description: The flavors of dakgalbi from a very hot oven, with sticky red chicken, caramelized sweet potatoes and quick-pickled radishes.
cuisine: Korean
form: sheet-pan
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 1/2 lb sweet potatoes
  - 6 scallions
  - 8 radishes
  - 4 tbsp gochujang
  - 2 tbsp soy sauce
  - 1 tbsp honey
  - 1 tbsp ginger
  - 3 tbsp vegetable oil
  - 2 tbsp rice vinegar
  - 1/2 tsp salt
  - 1 tbsp sesame seeds
substitutions:
  - { replace: sesame seeds, with: [nothing] }
quickest:
  - label: Heat oven
    text: Heat the oven to 475°F with racks at the top and bottom.
    activeSeconds: 20
    timerSeconds: 660
    equipment: [oven]
  - label: Radishes
    text: Thinly slice the radishes and toss them with the vinegar and 1/4 tsp salt.
    activeSeconds: 135
    equipment: [cutting board, small bowl]
    uses: [radishes, rice vinegar, 1/4 tsp salt]
  - label: Potatoes
    text: Cut the unpeeled sweet potatoes into 1/4-inch half-moons and the scallions into thirds. Toss on a sheet pan with 2 tbsp oil and 1/4 tsp salt.
    activeSeconds: 300
    equipment: [cutting board, sheet pan]
    uses: [sweet potatoes, scallions, 2 tbsp vegetable oil, 1/4 tsp salt]
  - label: Chicken
    text: On a second, foil-lined pan, grate the ginger and mix with the gochujang, soy sauce, honey and 1 tbsp oil. Quarter the thighs and coat them in it. Wash your hands.
    activeSeconds: 300
    equipment: [second sheet pan, cutting board]
    uses:
      [ginger, gochujang, soy sauce, honey, 1 tbsp vegetable oil, boneless skinless chicken thighs]
  - label: Roast
    text: Roast the chicken on top and the potatoes below until the potatoes are tender and the chicken is charred in spots and 165°F.
    activeSeconds: 30
    timerSeconds: 930
    equipment: [sheet pan, second sheet pan]
    dependsOn: [Heat oven]
  - label: Serve
    text: Tumble the potatoes through the chicken and its juices. Top with the pickled radishes and sesame seeds.
    activeSeconds: 75
    uses: [sesame seeds]
    dependsOn: [Roast]
dishSaverNote: The thighs stay whole, and the radishes are roasted instead of pickled.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 475°F.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [oven]
  - label: Cut
    text: Cut the sweet potatoes into 1/4-inch half-moons and quarter the radishes. Toss on a foil-lined sheet pan with the oil and salt. Mince the ginger.
    activeSeconds: 450
    equipment: [cutting board, sheet pan]
    uses: [sweet potatoes, radishes, vegetable oil, salt, ginger]
  - label: Coat
    text: Clear the middle of the pan and mix the gochujang, soy sauce, honey, ginger and 2 tbsp water there. Turn the whole thighs in it and lay them flat. Wash your hands.
    activeSeconds: 200
    equipment: [sheet pan]
    uses: [gochujang, soy sauce, honey, ginger, boneless skinless chicken thighs]
  - label: Roast
    text: Roast until the potatoes are tender and the chicken is sticky and at least 165°F.
    activeSeconds: 15
    timerSeconds: 1080
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Scallions
    text: Thinly slice the scallions.
    activeSeconds: 75
    equipment: [cutting board]
    uses: [scallions]
  - label: Deglaze
    text: Splash the vinegar on the hot pan and turn everything in the loosened glaze. Add the scallions and sesame seeds.
    activeSeconds: 75
    equipment: [sheet pan]
    uses: [rice vinegar, scallions, sesame seeds]
