title: Minted Pea Soup with Cheddar Toasts
description: Frozen peas, barely cooked, make the greenest soup there is. Mustardy cheese on toast comes alongside for dunking.
cuisine: British
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 6 cups frozen peas
  - 4 cups vegetable broth
  - 6 scallions
  - 1/2 bunch mint
  - 1/2 lemon
  - 3 tbsp butter
  - 4 slices sourdough bread
  - 6 oz sharp cheddar, shredded
  - 1 tbsp Dijon mustard
  - 1/2 tsp salt
quickest:
  - label: Heat broth
    text: Bring the broth to a boil in a covered saucepan over high heat.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [saucepan]
    uses: [vegetable broth]
  - label: Broiler
    text: Heat the broiler with a rack in the upper third of the oven.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Scallions
    text: Melt the butter in a large pot over medium heat. Snip in the scallions with scissors and stir until limp.
    activeSeconds: 180
    equipment: [large pot]
    uses: [butter, scallions]
  - label: Thaw peas
    text: Add the peas and salt, cover and turn the heat to medium-high until the frost has gone.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [large pot]
    uses: [frozen peas, salt]
  - label: Simmer
    text: Pour in the boiling broth and cook uncovered on high just until the peas are tender and still bright.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [large pot]
    dependsOn: [Heat broth]
  - label: Toasts
    text: Broil the bread on a sheet pan for a minute. Flip, spread with the mustard, cover with the cheddar and broil until blistered.
    activeSeconds: 150
    timerSeconds: 120
    equipment: [sheet pan]
    batchServings: 8
    uses: [sourdough bread, Dijon mustard, sharp cheddar]
    dependsOn: [Broiler]
  - label: Blend
    text: Take out the toasts. Blend the soup with the mint leaves in half-full batches, lid vented under a towel, pouring each into the saucepan. Add lemon juice to taste.
    activeSeconds: 390
    equipment: [blender, large pot, saucepan]
    uses: [mint, lemon]
    dependsOn: [Toasts]
dishSaverNote: The soup is mashed instead of blended, so it is chunky.
dishSaver:
  - label: Scallions
    text: Melt the butter in a large pot over medium heat. Snip in the scallions finely and stir until soft.
    activeSeconds: 210
    equipment: [large pot]
    uses: [butter, scallions]
  - label: Peas
    text: Add the broth, peas and salt. Cover, bring to a boil on high and cook until the peas squash easily.
    activeSeconds: 45
    timerSeconds: 900
    equipment: [large pot]
    uses: [vegetable broth, frozen peas, salt]
  - label: Broiler
    text: Heat the broiler with a rack in the upper third of the oven.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Top toasts
    text: Broil the bread on a foil-lined sheet pan for a minute. Take it out, flip, spread with the mustard and cover with the cheddar.
    activeSeconds: 180
    equipment: [sheet pan]
    batchServings: 8
    uses: [sourdough bread, Dijon mustard, sharp cheddar]
    dependsOn: [Broiler]
  - label: Crush
    text: On low heat, work the soup with a potato masher until thick and nubbly. Snip in the mint leaves and add lemon juice and salt to taste.
    activeSeconds: 240
    equipment: [large pot]
    uses: [mint, lemon]
  - label: Melt
    text: Broil the toasts until blistered.
    activeSeconds: 10
    timerSeconds: 120
    equipment: [sheet pan]
    continuesBatch: true
  - label: Serve
    text: Ladle the soup into bowls and serve with the toasts.
    activeSeconds: 45
    dependsOn: [Melt]
