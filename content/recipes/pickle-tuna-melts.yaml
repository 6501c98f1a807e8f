title: Dill Pickle Tuna Melts
description: Tuna salad with plenty of pickle and celery crunch, griddled on rye under sharp cheddar, with peppered tomatoes on the side.
cuisine: American
form: sandwich
mainProtein: fish
servings: 4
ingredients:
  - 3 (5 oz) cans tuna, drained
  - 4 dill pickles
  - 2 stalks celery
  - 8 tbsp mayonnaise
  - 1 tbsp Dijon mustard
  - 8 slices rye bread
  - 6 oz sliced cheddar
  - 3 tomatoes
  - 1/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Chop
    text: Finely chop the celery and half the pickles.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [celery, 2 dill pickles]
  - label: Mix
    text: Press the tuna dry in its cans. Mash with the chopped vegetables, mustard, 5 tbsp mayonnaise and 1 tbsp pickle brine.
    activeSeconds: 210
    equipment: [medium bowl]
    uses: [tuna, Dijon mustard, 5 tbsp mayonnaise]
  - label: Build
    text: Set two skillets over medium heat. Sandwich the tuna and cheddar in the bread, and spread 3 tbsp mayonnaise over the outsides.
    activeSeconds: 160
    equipment: [large skillet, second skillet]
    uses: [rye bread, sliced cheddar, 3 tbsp mayonnaise]
  - label: Griddle
    text: Lay the sandwiches cheese side down in the skillets and cook until deep gold.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [large skillet, second skillet]
    batchServings: 4
  - label: Tomatoes
    text: Cut the tomatoes into wedges and sprinkle with the salt and pepper. Cut the remaining pickles into spears.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [tomatoes, salt, black pepper, 2 dill pickles]
  - label: Flip
    text: Flip, press gently and cook until the cheddar oozes and the tuna is hot through.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Serve
    text: Halve on the diagonal and serve with the tomatoes and pickle spears.
    activeSeconds: 45
    dependsOn: [Flip]
dishSaverNote: The sandwiches are baked open and then closed, so they are less crisp than griddled ones.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F with a rack at the bottom.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Sides
    text: Cut the tomatoes into wedges and half the pickles into spears. Put them on the plates, and salt and pepper the tomatoes.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [tomatoes, 2 dill pickles, salt, black pepper]
  - label: Deli chop
    text: Chop the celery and remaining pickles. Pile on the tuna, mustard and 5 tbsp mayonnaise, then chop and fold it all together on the board.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [celery, 2 dill pickles, tuna, Dijon mustard, 5 tbsp mayonnaise]
  - label: Lay out
    text: Spread the bread with 3 tbsp mayonnaise and lay it spread side down on a foil-lined sheet pan. Top half with tuna and half with cheddar.
    activeSeconds: 160
    equipment: [sheet pan]
    batchServings: 4
    uses: [rye bread, 3 tbsp mayonnaise, sliced cheddar]
  - label: Bake
    text: Bake until the cheese bubbles, the tuna is hot through and the undersides are golden.
    activeSeconds: 15
    timerSeconds: 450
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat oven]
  - label: Close
    text: Flip the cheese halves onto the tuna halves, press and serve.
    activeSeconds: 45
    dependsOn: [Bake]
