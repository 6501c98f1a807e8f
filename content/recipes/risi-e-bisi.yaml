title: Risi e Bisi
description: Venice's rice and peas, halfway between soup and risotto. It simmers by itself and is eaten with a spoon.
cuisine: Italian
form: bowl
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 cups arborio rice
  - 3 cups frozen peas
  - 4 oz pancetta, bought diced
  - 1 yellow onion
  - 5 cups chicken broth, low-sodium
  - 2 oz parmesan, finely grated
  - 2 tbsp butter
  - 1 tbsp olive oil
  - 1/2 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Heat broth
    text: Bring the broth to a boil in a covered saucepan.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [saucepan]
    uses: [chicken broth]
  - label: Dice
    text: Finely dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the pancetta and onion in the oil in a wide pot on medium-high until the fat runs and the onion is soft.
    activeSeconds: 40
    timerSeconds: 210
    equipment: [large pot]
    uses: [pancetta, olive oil]
  - label: Rice
    text: Stir in the rice until glossy, then the hot broth and the salt. Simmer on medium-low, partly covered, stirring two or three times.
    activeSeconds: 60
    timerSeconds: 690
    equipment: [large pot]
    uses: [arborio rice, salt]
    dependsOn: [Heat broth]
  - label: Peas
    text: Add the peas and simmer uncovered on medium until the rice is tender but not mushy.
    activeSeconds: 25
    timerSeconds: 270
    equipment: [large pot]
    uses: [frozen peas]
  - label: Beat
    text: Off the heat, beat in the butter, parmesan and pepper, crushing some peas. It should ripple like thick soup, so add water if needed. Taste for salt.
    activeSeconds: 100
    equipment: [large pot]
    uses: [butter, parmesan, black pepper]
dishSaver:
  - label: Dice
    text: Finely dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the pancetta and onion in the oil in a wide pot on medium-high until the fat runs and the onion is soft.
    activeSeconds: 40
    timerSeconds: 210
    equipment: [large pot]
    uses: [pancetta, olive oil]
  - label: Boil
    text: Stir in the rice until glossy. Add the broth and salt, cover and bring to a boil on high.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large pot]
    uses: [arborio rice, chicken broth, salt]
  - label: Rice
    text: Stir well. Simmer on medium-low, partly covered, stirring two or three times.
    activeSeconds: 15
    timerSeconds: 570
    equipment: [large pot]
  - label: Peas
    text: Add the peas and simmer uncovered on medium until the rice is tender but not mushy.
    activeSeconds: 25
    timerSeconds: 270
    equipment: [large pot]
    uses: [frozen peas]
  - label: Beat
    text: Off the heat, beat in the butter, parmesan and pepper, crushing some peas. It should ripple like thick soup, so add water if needed. Taste for salt.
    activeSeconds: 100
    equipment: [large pot]
    uses: [butter, parmesan, black pepper]
