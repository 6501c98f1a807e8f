title: Lentil and Tomato Soup
description: Red lentils collapse into tomatoes and sweet roasted peppers to make a thick, filling soup, with pumpkin seeds for crunch.
cuisine: British
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 1 1/2 cups red lentils
  - 1 (14.5 oz) can diced tomatoes
  - 4 cups vegetable broth, low-sodium
  - 1 yellow onion
  - 3 cloves garlic
  - 1 tsp dried thyme
  - 1 (12 oz) jar roasted red peppers
  - 1/3 cup pumpkin seeds
  - 4 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Lentils
    text: Rinse the lentils. Bring them to a boil with the broth and 2 cups water in a large pot on high, then simmer, partly covered, until they fall apart.
    activeSeconds: 90
    timerSeconds: 1170
    equipment: [large pot, colander]
    uses: [red lentils, vegetable broth]
  - label: Chop
    text: Chop the onion and garlic. Drain and chop the peppers.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [yellow onion, garlic, roasted red peppers]
  - label: Seeds
    text: Shake the pumpkin seeds in a large dry skillet on medium until they pop. Tip them onto a paper towel.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [pumpkin seeds]
  - label: Soften
    text: Cook the onion, garlic, thyme and salt in 3 tbsp oil in the skillet until soft.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet]
    uses: [3 tbsp olive oil, yellow onion, garlic, dried thyme, salt]
  - label: Tomatoes
    text: Add the tomatoes and peppers and cook on medium, stirring now and then, until jammy.
    activeSeconds: 30
    timerSeconds: 480
    equipment: [large skillet]
    uses: [diced tomatoes, roasted red peppers]
  - label: Blend
    text: Scrape the skillet into the pot. Blend half the soup in half-full batches, lid vented under a towel, and stir it back in.
    activeSeconds: 270
    equipment: [blender, large pot, large skillet]
  - label: Serve
    text: Thin with hot water if you like, and taste for salt. Top the bowls with the seeds and 1 tbsp oil.
    activeSeconds: 70
    equipment: [large pot]
    uses: [1 tbsp olive oil]
dishSaverNote: The soup is whisked instead of blended, so it keeps small pieces of tomato and pepper.
dishSaver:
  - label: Kettle
    text: Fill the kettle halfway and switch it on.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [kettle]
  - label: Chop
    text: Finely chop the onion and garlic. Drain the peppers and chop them finely too.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [yellow onion, garlic, roasted red peppers]
  - label: Soften
    text: Cook the onion, garlic, thyme and salt in 3 tbsp oil in a large pot on medium-high until translucent.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large pot]
    uses: [3 tbsp olive oil, yellow onion, garlic, dried thyme, salt]
  - label: Lentils
    text: Add the lentils, broth and 2 cups boiling water. Bring to a boil on high, skim the foam and simmer briskly, partly covered, until they are soft.
    activeSeconds: 45
    timerSeconds: 840
    equipment: [large pot]
    uses: [red lentils, vegetable broth]
    dependsOn: [Kettle]
  - label: Tomatoes
    text: Add the tomatoes and peppers and simmer until the lentils fall apart.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large pot]
    uses: [diced tomatoes, roasted red peppers]
  - label: Whisk
    text: Whisk hard until the soup turns creamy, and taste for salt. Top the bowls with the pumpkin seeds and 1 tbsp oil.
    activeSeconds: 100
    equipment: [large pot]
    uses: [pumpkin seeds, 1 tbsp olive oil]
