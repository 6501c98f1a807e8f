title: Soba Salad with Carrot-Ginger Dressing
description: The bright orange dressing from the sushi counter, made by the cupful for cold buckwheat noodles, edamame and crisp romaine.
cuisine: Japanese
form: salad
mainProtein: legume
servings: 4
ingredients:
  - 10 oz soba noodles
  - 12 oz frozen shelled edamame
  - 3 carrots
  - 2 tbsp ginger
  - 3 tbsp white miso
  - 5 tbsp rice vinegar
  - 5 tbsp vegetable oil
  - 2 tbsp soy sauce
  - 2 tsp sugar
  - 1 head romaine lettuce
  - 6 radishes
  - 1 tbsp sesame seeds
substitutions:
  - { replace: sesame seeds, with: [nothing] }
quickest:
  - label: Boil water
    text: Put a large covered pot of unsalted water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Chop
    text: Peel and roughly chop the carrots and ginger.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [carrots, ginger]
  - label: Blend
    text: Blend the carrots and ginger with the miso, vinegar, oil, soy sauce, sugar and 1/4 cup water until nearly smooth. Taste for salt.
    activeSeconds: 210
    equipment: [blender]
    uses: [white miso, rice vinegar, vegetable oil, soy sauce, sugar]
  - label: Soba
    text: Boil the soba and edamame together until the noodles are tender with no hard core.
    activeSeconds: 25
    timerSeconds: 300
    equipment: [large pot]
    uses: [soba noodles, frozen shelled edamame]
  - label: Slice
    text: Cut the romaine into wide ribbons and the radishes into thin coins.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [romaine lettuce, radishes]
  - label: Rinse
    text: Drain the soba and edamame. Rub under cold running water until the noodles feel slick, then shake dry.
    activeSeconds: 75
    equipment: [colander, large pot]
  - label: Toss
    text: Toss the noodles, edamame, romaine and radishes with half the dressing. Spoon the rest on top. Scatter with the sesame seeds.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [sesame seeds]
dishSaverNote: The carrots are grated and softened instead of blended, so the dressing is chunky and mellow.
dishSaver:
  - label: Boil water
    text: Put a large covered pot of unsalted water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Grate
    text: Peel the carrots and ginger and grate them finely onto a board. Slice the radishes and tear the romaine into dinner bowls.
    activeSeconds: 450
    equipment: [cutting board]
    uses: [carrots, ginger, radishes, romaine lettuce]
  - label: Soba
    text: Boil the soba and edamame together until the noodles are tender with no hard core.
    activeSeconds: 25
    timerSeconds: 300
    equipment: [large pot]
    uses: [soba noodles, frozen shelled edamame]
  - label: Chill
    text: Pour off the hot water against the lid, then run in cold until it is clear. Lift out the noodles and edamame by the handful, shake dry and pile on the romaine.
    activeSeconds: 150
    equipment: [large pot]
  - label: Soften carrot
    text: Dry the pot. Stir the carrots and ginger in the oil over medium heat until soft and the oil turns orange.
    activeSeconds: 210
    equipment: [large pot]
    uses: [vegetable oil, carrots, ginger]
  - label: Dress
    text: Off the heat, stir in the miso, vinegar, soy sauce, sugar and 1/4 cup cold water. Taste for salt. Spoon over the noodles and add the radishes and sesame seeds.
    activeSeconds: 150
    equipment: [large pot]
    uses: [white miso, rice vinegar, soy sauce, sugar, sesame seeds]
