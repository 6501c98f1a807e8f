title: Turkey Larb Lettuce Cups
description: A warm salad that is sour, salty and as hot as you like, with fistfuls of mint and the nutty crunch of toasted rice.
cuisine: Thai
form: salad
mainProtein: turkey
servings: 4
ingredients:
  - 1 1/2 lb ground turkey
  - 1 1/2 cups jasmine rice
  - 2 shallots
  - 3 limes
  - 3 tbsp fish sauce
  - 2 tsp brown sugar
  - 1 tsp red pepper flakes, at the table
  - 1 tbsp vegetable oil
  - 1 bunch mint
  - 1/2 bunch cilantro
  - 2 heads butter lettuce
  - 1 English cucumber
substitutions:
  - { replace: cilantro, with: [Thai basil] }
quickest:
  - label: Boil rice
    text: Set 2 tbsp rice aside for toasting. Rinse the rest in a saucepan and drain. Add 2 cups water and bring to a boil on medium-high.
    activeSeconds: 90
    timerSeconds: 270
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Slice
    text: Thinly slice the shallots and cucumber, roughly chop the cilantro and halve the limes.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [shallots, English cucumber, cilantro, limes]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Turkey
    text: Heat the oil in a large skillet on medium-high. Crumble in the turkey and let it brown underneath. Wash your hands.
    activeSeconds: 120
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil, ground turkey]
  - label: Toast rice
    text: Toast the reserved raw rice in a small dry skillet on medium, shaking it now and then, until deep gold. Take it off the heat.
    activeSeconds: 20
    timerSeconds: 420
    equipment: [second skillet]
  - label: Leaves
    text: Separate, rinse and dry the lettuce leaves. Pick the mint.
    activeSeconds: 210
    uses: [butter lettuce, mint]
  - label: Break up
    text: Add 1/4 cup water, break the turkey up finely and simmer until it reaches 165°F but is still juicy.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
  - label: Dressing
    text: Juice the limes into a large bowl. Stir in the fish sauce, brown sugar and shallots.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [limes, fish sauce, brown sugar]
  - label: Grind
    text: Pulse the toasted rice in a blender until it looks like coarse sand.
    activeSeconds: 60
    equipment: [blender]
    dependsOn: [Toast rice]
  - label: Toss
    text: Toss the turkey and its juices with the dressing, rice powder, cilantro and mint. It should taste boldly sour and salty.
    activeSeconds: 75
    equipment: [large bowl]
    uses: [cilantro, mint]
    dependsOn: [Break up]
  - label: Serve
    text: Spoon the larb into the lettuce leaves and serve with the rice and cucumber. Pass the pepper flakes at the table.
    activeSeconds: 60
    uses: [red pepper flakes]
    dependsOn: [Steam rice]
dishSaverNote: The turkey is simmered instead of browned, so it is paler and juicier.
dishSaver:
  - label: Boil rice
    text: Set 2 tbsp rice aside for toasting. Rinse the rest in a saucepan and drain. Add 2 cups water and bring to a boil on medium-high.
    activeSeconds: 90
    timerSeconds: 270
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Toast rice
    text: Toast the reserved raw rice in a dry large skillet on medium-low, shaking it now and then, until deep gold.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [large skillet]
  - label: Slice
    text: Thinly slice the shallots and cucumber, roughly chop the cilantro and halve the limes.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [shallots, English cucumber, cilantro, limes]
  - label: Steam rice
    text: Cover the saucepan and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Leaves
    text: Separate, rinse and dry the lettuce leaves and set them on the dinner plates with the cucumber.
    activeSeconds: 180
    uses: [butter lettuce]
  - label: Poach
    text: Tip the toasted rice onto a dry corner of the board. Add the turkey, oil and 1/2 cup water to the skillet, mash it apart with a spoon and simmer until it reaches 165°F.
    activeSeconds: 135
    timerSeconds: 390
    equipment: [large skillet]
    uses: [ground turkey, vegetable oil]
  - label: Crush rice
    text: Grind the rice on the board under the base of a heavy mug until it looks like coarse sand.
    activeSeconds: 180
    equipment: [cutting board]
  - label: Season
    text: Off the heat, stir in the fish sauce, brown sugar, shallots and lime juice. Fold in the rice powder, cilantro and mint leaves. It should taste boldly sour and salty.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [fish sauce, brown sugar, limes, mint]
  - label: Serve
    text: Spoon the larb into the lettuce leaves and serve with the rice. Pass the pepper flakes at the table.
    activeSeconds: 60
    uses: [red pepper flakes]
    dependsOn: [Steam rice]
