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
    text: Swirl the red oil over each bowl. Serve with the lemon and bread.
    activeSeconds: 60
    uses: [crusty bread]
dishSaver:
  - label: Mince
    text: Mince the onion. Cut this small, it melts without a blender.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Mint oil
    text: Warm 3 tbsp oil in a large pot on medium. Let the Aleppo pepper and mint fizz in it, then spoon it into the empty soup bowls.
    activeSeconds: 130
    equipment: [large pot]
    uses: [3 tbsp olive oil, Aleppo pepper, dried mint]
  - label: Soften
    text: Add 3 tbsp oil, the onion and salt to the pot. Cook until soft.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large pot]
    uses: [3 tbsp olive oil, salt]
  - label: Kettle
    text: Boil 2 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [kettle]
  - label: Grate
    text: Finely grate the carrots and quarter the lemon.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [carrots, lemon]
  - label: Boil
    text: Fry the carrots, tomato paste and cumin briefly with the onion. Add the lentils, broth and boiling water and bring to a boil on high.
    activeSeconds: 120
    timerSeconds: 330
    equipment: [large pot]
    uses: [tomato paste, ground cumin, red lentils, vegetable broth]
    dependsOn: [Kettle]
  - label: Simmer
    text: Turn to medium-low and simmer, partly covered, until the lentils dissolve.
    activeSeconds: 15
    timerSeconds: 1140
    equipment: [large pot]
  - label: Whisk
    text: Whisk hard until creamy. Ladle into the bowls, where the red oil will rise. Serve with the lemon and bread.
    activeSeconds: 130
    equipment: [large pot]
    uses: [crusty bread]
