title: Croque Monsieur with Green Salad
description: The café ham and Gruyère sandwich, with nutmeg-spiked crème fraîche in place of béchamel and a sharp salad to keep it in line.
cuisine: French
form: sandwich
mainProtein: pork
servings: 4
ingredients:
  - 8 slices white bread
  - 8 oz deli ham
  - 8 oz Gruyère, shredded
  - 1/2 cup crème fraîche
  - 2 tbsp butter, soft
  - 2 tbsp Dijon mustard
  - 1/8 tsp ground nutmeg
  - 1 head butter lettuce
  - 1/4 cup cornichons
  - 1 tbsp white wine vinegar
  - 2 tbsp olive oil
  - 1/4 tsp salt
quickest:
  - label: Broiler
    text: Heat the broiler with a rack about 6 inches below it.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Cheese cream
    text: Stir the crème fraîche with the nutmeg and half the Gruyère.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [crème fraîche, ground nutmeg, 4 oz Gruyère]
  - label: Butter
    text: Butter one side of the bread and lay it buttered side up on a foil-lined sheet pan.
    activeSeconds: 120
    equipment: [sheet pan]
    batchServings: 6
    uses: [butter, white bread]
  - label: Toast
    text: Broil until golden, watching closely. Flip, spread with the mustard and divide the ham and the plain Gruyère over all the slices.
    activeSeconds: 270
    equipment: [sheet pan]
    continuesBatch: true
    uses: [Dijon mustard, deli ham, 4 oz Gruyère]
    dependsOn: [Broiler]
  - label: Melt
    text: Broil the open slices until the ham is hot and the cheese has melted.
    activeSeconds: 10
    timerSeconds: 80
    equipment: [sheet pan]
    continuesBatch: true
  - label: Gratinate
    text: Close the slices in pairs. Spread the cheese cream over the tops, right to the crusts, and broil until bubbling and spotted brown.
    activeSeconds: 100
    timerSeconds: 170
    equipment: [sheet pan]
    continuesBatch: true
  - label: Salad
    text: Whisk the vinegar, oil and salt in a large bowl. Tear in the lettuce and toss.
    activeSeconds: 140
    equipment: [large bowl]
    uses: [white wine vinegar, olive oil, salt, butter lettuce]
  - label: Serve
    text: Serve the sandwiches hot, with the salad and cornichons and a knife and fork.
    activeSeconds: 50
    uses: [cornichons]
    dependsOn: [Gratinate]
dishSaverNote: The sandwiches are baked whole, so they are softer in the middle.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F with a rack in the middle.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Stack
    text: Butter half the bread and lay it buttered side down on a foil-lined sheet pan. Layer with the mustard, ham, half the Gruyère and the remaining bread.
    activeSeconds: 240
    prepSeconds: 200
    equipment: [sheet pan]
    uses: [butter, white bread, Dijon mustard, deli ham, 4 oz Gruyère]
  - label: Top
    text: Spread the crème fraîche on top, straight from the tub. Dust with the nutmeg and press on the remaining Gruyère.
    activeSeconds: 120
    prepSeconds: 90
    equipment: [sheet pan]
    uses: [crème fraîche, ground nutmeg, 4 oz Gruyère]
  - label: Bake
    text: Bake without turning until the bottoms are crisp and the tops are browned.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Serve
    text: Stack whole lettuce leaves on the plates and sprinkle with the oil, vinegar and salt. Add the sandwiches and cornichons.
    activeSeconds: 130
    uses: [butter lettuce, olive oil, white wine vinegar, salt, cornichons]
    dependsOn: [Bake]
