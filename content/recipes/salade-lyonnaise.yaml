title: Bistro Salad with Bacon and Eggs
description: The great salad of Lyon. Frilly bitter greens take a hot bacon vinaigrette, fried croutons and eggs with yolks that finish the dressing.
cuisine: French
form: salad
mainProtein: egg
servings: 4
ingredients:
  - 8 eggs
  - 8 oz thick-cut bacon
  - 12 oz frisée
  - 3 slices sourdough bread
  - 1 shallot
  - 1/2 bunch chives
  - 3 tbsp red wine vinegar
  - 1 tbsp Dijon mustard
  - 2 tbsp olive oil
  - 1/4 tsp salt
  - 1/2 tsp black pepper
quickest:
  - label: Boil water
    text: Bring a 1-inch depth of water to a boil in a covered saucepan.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [saucepan]
  - label: Bacon
    text: Snip the bacon into short strips over a large skillet, then wash the scissors and your hands. Fry on medium-high until browned but still a little chewy.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 6
    uses: [thick-cut bacon]
  - label: Cut
    text: Mince the shallot and chives, and cut the bread into 3/4-inch cubes.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [shallot, chives, sourdough bread]
  - label: Eggs
    text: Lower the eggs into the saucepan. Cover and keep at a steady boil for set whites and soft yolks.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [saucepan]
    uses: [eggs]
  - label: Greens
    text: Tear the frisée into a large bowl, leaving out the core and any tough dark tips.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [frisée]
  - label: Croutons
    text: Spoon the bacon onto the greens. Toss the bread in the fat until golden and add it to the bowl too.
    activeSeconds: 170
    equipment: [large skillet]
    batchServings: 6
  - label: Dressing
    text: Off the heat, stir the shallot and oil in the hot skillet until it softens. Add the vinegar, which will spit, and the mustard.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [shallot, olive oil, red wine vinegar, Dijon mustard]
  - label: Peel
    text: Run cold water into the saucepan until you can hold the eggs, then peel them under the water.
    activeSeconds: 330
    prepSeconds: 270
    equipment: [saucepan]
  - label: Serve
    text: Toss the salad with the warm dressing. Split the eggs over each plate and season them with the salt, pepper and chives.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [salt, black pepper, chives]
dishSaver:
  - label: Boil water
    text: Bring a 1/2-inch depth of water to a boil in a large, deep covered skillet.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large skillet]
  - label: Greens
    text: Tear the frisée into a large bowl, leaving out the core and any tough dark tips.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [frisée]
  - label: Eggs
    text: Lower the eggs into the skillet. Cover and keep at a steady boil for set whites and soft yolks.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large skillet]
    uses: [eggs]
  - label: Cool
    text: Run cold water into the skillet until you can hold the eggs, then lift them out. Dry the skillet.
    activeSeconds: 90
    equipment: [large skillet]
  - label: Bacon
    text: Snip the bacon into the skillet in short strips, then wash the scissors and your hands. Fry on medium-high until browned but still a little chewy.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 6
    uses: [thick-cut bacon]
  - label: Peel
    text: Peel the eggs under a trickle of cold water.
    activeSeconds: 270
  - label: Croutons
    text: Spoon the bacon onto the greens. Tear the bread into the fat, toss until golden and add it to the bowl too.
    activeSeconds: 230
    equipment: [large skillet]
    batchServings: 6
    uses: [sourdough bread]
  - label: Dressing
    text: Off the heat, grate the shallot into the hot skillet and stir it with the oil until it softens. Add the vinegar, which will spit, and the mustard.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [shallot, olive oil, red wine vinegar, Dijon mustard]
  - label: Serve
    text: Toss the salad with the warm dressing. Split the eggs over each plate, season them with the salt and pepper and snip the chives over.
    activeSeconds: 140
    equipment: [large bowl]
    uses: [salt, black pepper, chives]
