title: Crunchy Ground Beef Tacos
description: Taco night as everyone remembers it, with crackly shells, saucy cumin beef, cold lettuce and plenty of cheddar.
cuisine: Mexican
form: tacos
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 12 taco shells
  - 2 tsp ground cumin
  - 2 tsp smoked paprika
  - 1 cup salsa, mild
  - 1 romaine heart
  - 2 plum tomatoes
  - 4 oz shredded cheddar
  - 1/2 tsp salt
quickest:
  - label: Heat oven
    text: Heat the oven to 350°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Brown
    text: Heat a large skillet on medium-high. Crumble in the beef and wash your hands. Add the salt and cook, stirring once or twice, until browned with no pink left (160°F).
    activeSeconds: 100
    timerSeconds: 300
    equipment: [large skillet]
    uses: [ground beef, salt]
  - label: Toppings
    text: Finely shred the romaine and dice the tomatoes.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [romaine heart, plum tomatoes]
  - label: Simmer
    text: Spoon off most of the fat. Stir in the cumin and paprika, then the salsa and 1/4 cup water. Simmer on medium-low until thick, and taste for salt.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    uses: [ground cumin, smoked paprika, salsa]
  - label: Shells
    text: Overlap the taco shells on a sheet pan and bake until hot and crisp.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [sheet pan, oven]
    batchServings: 12
    uses: [taco shells]
    dependsOn: [Heat oven]
  - label: Fill
    text: Spoon the beef into the shells. Add the cheddar first so that it melts, then the romaine and tomatoes.
    activeSeconds: 120
    uses: [shredded cheddar]
    dependsOn: [Simmer, Shells]
dishSaverNote: The shells warm directly on the oven rack.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 350°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Toppings
    text: Finely shred the romaine and dice the tomatoes.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [romaine heart, plum tomatoes]
  - label: Brown
    text: Heat a large skillet on medium-high. Crumble in the beef and wash your hands. Add the salt and cook, stirring once or twice, until browned with no pink left (160°F).
    activeSeconds: 100
    timerSeconds: 300
    equipment: [large skillet]
    uses: [ground beef, salt]
  - label: Simmer
    text: Spoon off most of the fat. Stir in the cumin and paprika, then the salsa and 1/4 cup water. Simmer on medium-low until thick, and taste for salt.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    uses: [ground cumin, smoked paprika, salsa]
  - label: Shells
    text: With tongs, lay the taco shells across the bars of the oven rack. Bake until hot and crisp.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [oven]
    uses: [taco shells]
  - label: Fill
    text: Spoon the beef into the shells. Add the cheddar first so that it melts, then the romaine and tomatoes.
    activeSeconds: 140
    uses: [shredded cheddar]
    dependsOn: [Simmer, Shells]
