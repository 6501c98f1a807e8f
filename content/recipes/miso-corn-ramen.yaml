title: Miso Ramen with Corn and Egg
description: A Sapporo-style bowl with a cloudy miso and pork broth, sweet corn, bean sprouts and a jammy egg.
cuisine: Japanese
form: soup
mainProtein: pork
servings: 4
ingredients:
  - 12 oz ramen noodles, without seasoning packets
  - 8 oz ground pork
  - 4 eggs
  - 1 1/2 cups frozen corn
  - 8 oz bean sprouts
  - 3 scallions
  - 3 cloves garlic
  - 1 tbsp ginger
  - 4 cups chicken broth, low-sodium
  - 6 tbsp white miso
  - 1 tbsp soy sauce
  - 1 tbsp toasted sesame oil
substitutions:
  - { replace: toasted sesame oil, with: [vegetable oil] }
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Chop
    text: Mince the garlic and ginger and slice the scallions.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [garlic, ginger, scallions]
  - label: Pork
    text: Heat the sesame oil in a large saucepan on medium-high. Break up the pork in it with the garlic and ginger until browned, with no pink left (160°F).
    activeSeconds: 270
    equipment: [saucepan]
    uses: [toasted sesame oil, ground pork, garlic, ginger]
  - label: Broth
    text: Add the broth, soy sauce, corn and 2 cups water. Cover and bring to a simmer, then keep it on low.
    activeSeconds: 45
    timerSeconds: 420
    equipment: [saucepan]
    uses: [chicken broth, soy sauce, frozen corn]
  - label: Eggs
    text: Lower the eggs into the pot and boil gently, for set whites and jammy yolks.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large pot]
    uses: [eggs]
  - label: Noodles
    text: Move the eggs to a bowl of cold water. Boil the noodles and sprouts in the pot until the noodles are loose but springy.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [large pot, medium bowl]
    uses: [ramen noodles, bean sprouts]
  - label: Peel
    text: Peel the eggs and halve them.
    activeSeconds: 135
    equipment: [cutting board]
  - label: Drain
    text: Drain the noodles and sprouts and divide them among deep bowls.
    activeSeconds: 60
    equipment: [colander, large pot]
  - label: Miso
    text: Take the broth off the heat and whisk in the miso a spoonful at a time. Taste for salt, ladle over the noodles and top with the eggs and scallions.
    activeSeconds: 135
    equipment: [saucepan]
    uses: [white miso, scallions]
dishSaverNote: The noodles cook in the broth, which turns a little thicker.
dishSaver:
  - label: Boil water
    text: Bring 1 inch of water to a boil in a large covered pot.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large pot]
  - label: Eggs
    text: Lower in the eggs, cover and steam on medium-high, for set whites and jammy yolks.
    activeSeconds: 20
    timerSeconds: 390
    equipment: [large pot]
    uses: [eggs]
  - label: Chop
    text: Mince the garlic and ginger and slice the scallions.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [garlic, ginger, scallions]
  - label: Pork
    text: Move the eggs to a soup bowl of cold water and dry the pot. Brown the pork in it with the sesame oil, garlic and ginger on medium-high until no pink is left (160°F).
    activeSeconds: 300
    equipment: [large pot]
    uses: [ground pork, toasted sesame oil, garlic, ginger]
  - label: Broth
    text: Add the broth, soy sauce, corn and 4 cups hot water. Cover and bring to a boil on high.
    activeSeconds: 45
    timerSeconds: 450
    equipment: [large pot]
    uses: [chicken broth, soy sauce, frozen corn]
  - label: Peel
    text: Peel the eggs and halve them. Dry the soup bowl.
    activeSeconds: 150
    equipment: [cutting board]
  - label: Noodles
    text: Add the noodles and sprouts and simmer until the noodles are loose but still firm.
    activeSeconds: 30
    timerSeconds: 135
    equipment: [large pot]
    uses: [ramen noodles, bean sprouts]
  - label: Miso
    text: Off the heat, mash the miso with a little broth in a ladle and stir it in. Taste for salt. Divide among bowls and top with the eggs and scallions.
    activeSeconds: 165
    equipment: [large pot]
    uses: [white miso, scallions]
