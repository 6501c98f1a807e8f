title: Pinto Bean Tortilla Soup
description: A handful of tortilla chips melts into the ancho-tomato broth and gives it body. The rest go on top with avocado and lime.
cuisine: Mexican
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans pinto beans, drained
  - 1 (14.5 oz) can fire-roasted tomatoes
  - 4 cups vegetable broth
  - 1 cup frozen corn
  - 1/2 white onion
  - 3 cloves garlic
  - 1 tbsp ancho chile powder
  - 1 tsp ground cumin
  - 1/4 tsp salt
  - 3 tbsp vegetable oil
  - 5 oz tortilla chips
  - 1 avocado
  - 1 lime
  - 1/4 bunch cilantro
substitutions:
  - { replace: ancho chile powder, with: [sweet paprika] }
quickest:
  - label: Heat broth
    text: Bring the broth, beans and corn to a simmer in a covered saucepan over high heat.
    activeSeconds: 120
    timerSeconds: 480
    equipment: [saucepan]
    uses: [vegetable broth, pinto beans, frozen corn]
  - label: Blend
    text: Peel and roughly chop the onion and garlic. Blend with the tomatoes, ancho chile powder, cumin, salt and a handful of chips until smooth.
    activeSeconds: 200
    equipment: [blender, cutting board]
    uses:
      [
        white onion,
        garlic,
        fire-roasted tomatoes,
        ancho chile powder,
        ground cumin,
        salt,
        1 oz tortilla chips,
      ]
  - label: Fry purée
    text: Heat the oil in a large pot on medium-high. Stand back and pour in the purée, which spatters. Fry partly covered, stirring now and then, until dark and thick.
    activeSeconds: 75
    timerSeconds: 330
    equipment: [large pot]
    uses: [vegetable oil]
  - label: Toppings
    text: Dice the avocado, quarter the lime and chop the cilantro.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [avocado, lime, cilantro]
  - label: Simmer
    text: Pour in the hot broth and beans, scrape the bottom of the pot and simmer until red oil beads on top.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large pot]
    dependsOn: [Heat broth]
  - label: Serve
    text: Taste for salt and ladle into bowls. Break the remaining chips over and add the avocado, cilantro and a good squeeze of lime.
    activeSeconds: 75
    uses: [4 oz tortilla chips]
    dependsOn: [Simmer]
dishSaverNote: Nothing is blended, so the broth is thinner, with pieces of tomato and onion.
dishSaver:
  - label: Chop
    text: Finely dice the onion and mince the garlic.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [white onion, garlic]
  - label: Soften
    text: Cook the onion and garlic in the oil in a large pot over medium heat until golden.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large pot]
    uses: [vegetable oil]
  - label: Tomatoes
    text: Stir in the ancho chile powder, cumin and salt, then the tomatoes. Mash with your spoon and cook down to a rough paste.
    activeSeconds: 90
    timerSeconds: 240
    equipment: [large pot]
    uses: [ancho chile powder, ground cumin, salt, fire-roasted tomatoes]
  - label: Simmer
    text: Add the broth, beans and corn, and finely crush in a handful of chips. Bring to a boil, then simmer until the crumbs dissolve.
    activeSeconds: 120
    timerSeconds: 780
    equipment: [large pot]
    uses: [vegetable broth, pinto beans, frozen corn, 1 oz tortilla chips]
  - label: Toppings
    text: Dice the avocado, quarter the lime and chop the cilantro.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [avocado, lime, cilantro]
  - label: Serve
    text: Taste for salt and ladle into bowls. Break the remaining chips over and add the avocado, cilantro and a good squeeze of lime.
    activeSeconds: 75
    uses: [4 oz tortilla chips]
    dependsOn: [Simmer]
