title: Turkish Red Lentil Soup
description: Velvety lentils and carrot, woken up at the table with sizzled mint and red pepper oil and a hard squeeze of lemon.
cuisine: Turkish
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 1 1/2 cups red lentils
  - 4 cups vegetable broth
  - 1 yellow onion
  - 2 carrots
  - 2 tbsp tomato paste
  - 1 1/2 tsp ground cumin
  - 3/4 tsp salt
  - 6 tbsp olive oil
  - 2 tsp Aleppo pepper
  - 2 tsp dried mint
  - 1 lemon
  - 4 slices crusty bread
substitutions:
  - { replace: Aleppo pepper, with: [sweet paprika] }
quickest:
  - label: Lentils
    text: Bring the lentils, broth, salt and 2 cups water to a boil in a large pot. Simmer briskly, partly covered, until the lentils fall apart.
    activeSeconds: 75
    timerSeconds: 1200
    equipment: [large pot]
    uses: [red lentils, vegetable broth, salt]
  - label: Chop
    text: Dice the onion, coarsely grate the carrots and quarter the lemon.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onion, carrots, lemon]
  - label: Soften
    text: Cook the onion and carrots in 3 tbsp oil in a skillet on medium, stirring now and then, until completely soft.
    activeSeconds: 60
    timerSeconds: 510
    equipment: [large skillet]
    uses: [3 tbsp olive oil]
  - label: Tomato paste
    text: Stir in the tomato paste and cumin until brick red. Scrape it all into the simmering lentils.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [tomato paste, ground cumin]
  - label: Mint oil
    text: Wipe the skillet and warm 3 tbsp oil in it. Off the heat, stir in the Aleppo pepper and mint and let them fizz.
    activeSeconds: 100
    equipment: [large skillet]
    uses: [3 tbsp olive oil, Aleppo pepper, dried mint]
  - label: Blend
    text: Blend the soup in half-full batches, with the lid vented under a towel. Thin each with hot water until it pours like cream, and fill the bowls.
    activeSeconds: 330
    equipment: [blender]
    dependsOn: [Lentils]
  - label: Serve
    text: Taste for salt. Swirl the red oil over each bowl. Serve with the lemon and bread.
    activeSeconds: 60
    uses: [crusty bread]
dishSaverNote: The soup is whisked instead of blended, so it keeps a little texture.
dishSaver:
  - label: Kettle
    text: Boil 2 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [kettle]
  - label: Grate
    text: Peel the onion and coarsely grate it into a large pot.
    activeSeconds: 120
    equipment: [large pot]
    uses: [yellow onion]
  - label: Soften
    text: Add 3 tbsp oil, the tomato paste, cumin and salt. Fry on medium-high, stirring now and then, until brick red.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large pot]
    uses: [3 tbsp olive oil, tomato paste, ground cumin, salt]
  - label: Carrots
    text: Finely grate the carrots into one of the soup bowls.
    activeSeconds: 120
    uses: [carrots]
  - label: Boil
    text: Add the carrots, lentils, broth and boiling water. Cover and bring to a boil on high.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [large pot]
    uses: [red lentils, vegetable broth]
    dependsOn: [Kettle]
  - label: Simmer
    text: Simmer briskly on medium, partly covered, stirring now and then, until the lentils fall apart.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [large pot]
  - label: Mint oil
    text: Stir 3 tbsp oil with the Aleppo pepper and mint in a small bowl. Microwave just until fragrant.
    activeSeconds: 60
    timerSeconds: 30
    equipment: [microwave, small bowl]
    uses: [3 tbsp olive oil, Aleppo pepper, dried mint]
  - label: Whisk
    text: Whisk the soup hard until creamy and taste for salt. Ladle out, swirl the red oil over and serve with the bread and a squeeze of lemon.
    activeSeconds: 130
    equipment: [large pot]
    uses: [crusty bread, lemon]
    dependsOn: [Mint oil]
