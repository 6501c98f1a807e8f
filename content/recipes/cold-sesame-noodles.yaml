title: Cold Sesame Noodles
description: Springy noodles in a sweet, sharp sesame and peanut sauce, piled with cold cucumber and as much chili crisp as you like.
cuisine: Chinese
form: noodles
mainProtein: legume
servings: 4
ingredients:
  - 12 oz ramen noodles, without seasoning packets
  - 8 oz frozen shelled edamame
  - 4 tbsp tahini
  - 2 tbsp peanut butter
  - 4 tbsp soy sauce
  - 3 tbsp rice vinegar
  - 2 tbsp toasted sesame oil
  - 4 tsp sugar
  - 1 clove garlic
  - 1 English cucumber
  - 1 tbsp chili crisp, at the table
  - 1 tbsp sesame seeds
substitutions:
  - { replace: peanut butter, with: [sunflower seed butter] }
  - { replace: chili crisp, with: [nothing] }
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Sauce
    text: Grate the garlic into a large bowl. Whisk in the tahini, peanut butter, soy sauce, vinegar, sesame oil, sugar and 1/4 cup water.
    activeSeconds: 240
    equipment: [large bowl]
    uses: [garlic, tahini, peanut butter, soy sauce, rice vinegar, toasted sesame oil, sugar]
  - label: Cucumber
    text: Slice the cucumber on a long diagonal, stack the slices and cut them into matchsticks.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [English cucumber]
  - label: Noodles
    text: Add the edamame and let the water return to a boil. Add the noodles and cook until loose and springy.
    activeSeconds: 110
    timerSeconds: 180
    equipment: [large pot]
    uses: [frozen shelled edamame, ramen noodles]
  - label: Rinse
    text: Drain, rinse until completely cold and shake dry.
    activeSeconds: 60
    equipment: [colander, large pot]
  - label: Toss
    text: Toss the noodles and edamame with the sauce and taste for salt. Top with the cucumber and sesame seeds. Pass the chili crisp at the table.
    activeSeconds: 75
    equipment: [large bowl]
    uses: [sesame seeds, chili crisp]
dishSaverNote: The cucumber is smashed into chunks instead of cut into matchsticks.
dishSaver:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Smash
    text: Wrap the cucumber in a clean towel and lean on it with a heavy can until it splits. Break it into chunks.
    activeSeconds: 120
    uses: [English cucumber]
  - label: Noodles
    text: Add the edamame and let the water return to a boil. Add the noodles and cook until loose and springy.
    activeSeconds: 110
    timerSeconds: 180
    equipment: [large pot]
    uses: [frozen shelled edamame, ramen noodles]
  - label: Chill
    text: Drain against the lid. Fill the pot with cold water and drain again, twice, then toss with the sesame oil.
    activeSeconds: 150
    equipment: [large pot]
    uses: [toasted sesame oil]
  - label: Sauce
    text: Push the noodles aside and tilt the pot. Grate in the garlic and stir it with the tahini, peanut butter, soy sauce, vinegar, sugar and 3 tbsp water.
    activeSeconds: 210
    equipment: [large pot]
    uses: [garlic, tahini, peanut butter, soy sauce, rice vinegar, sugar]
  - label: Toss
    text: Taste the sauce for salt. Toss everything with the cucumber and sesame seeds. Pass the chili crisp at the table.
    activeSeconds: 60
    equipment: [large pot]
    uses: [sesame seeds, chili crisp]
