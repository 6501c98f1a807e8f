title: Lemony Chicken Avgolemono
description: Greek chicken and rice soup, thickened with nothing but eggs and lemon until it is as smooth as cream.
cuisine: Greek
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb boneless skinless chicken thighs
  - 6 cups chicken broth, low-sodium
  - 2/3 cup long-grain white rice
  - 3 eggs
  - 2 lemons
  - 4 scallions
  - 1/2 bunch dill
  - 1 tbsp olive oil
  - 3/4 tsp salt
  - 1/2 tsp black pepper
quickest:
  - label: Boil
    text: Put the broth, rice and 1/4 tsp salt in a large pot. Cover and bring to a boil on high.
    activeSeconds: 45
    timerSeconds: 450
    equipment: [large pot]
    uses: [chicken broth, long-grain white rice, 1/4 tsp salt]
  - label: Slice
    text: Thinly slice the scallions, chop the dill and halve the lemons.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [scallions, dill, lemons]
  - label: Chicken
    text: Heat the oil in a large skillet over medium-high. Season the chicken with 1/2 tsp salt and lay it in. Wash your hands. Cook, turning halfway, until golden and 165°F.
    activeSeconds: 150
    timerSeconds: 660
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil, boneless skinless chicken thighs, 1/2 tsp salt]
  - label: Rice
    text: Add the scallions to the pot, turn the heat to low and simmer, covered, until the rice is soft.
    activeSeconds: 20
    timerSeconds: 900
    equipment: [large pot]
    uses: [scallions]
  - label: Shred
    text: Off the heat, add a splash of water to the skillet and shred the chicken in its juices with two forks.
    activeSeconds: 150
    equipment: [large skillet]
  - label: Whisk
    text: Whisk the eggs until pale and foamy, then whisk in 1/3 cup lemon juice.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [eggs, lemons]
  - label: Temper
    text: Slowly whisk 2 cups hot broth into the eggs. Pour it all back into the pot and stir on low until it coats the spoon. Do not let it boil.
    activeSeconds: 180
    equipment: [large pot, medium bowl]
  - label: Serve
    text: Stir in the chicken with its juices, the dill and the pepper. Taste for salt and lemon.
    activeSeconds: 45
    equipment: [large pot]
    uses: [dill, black pepper]
dishSaverNote: The chicken is poached in the soup instead of browned, so it tastes milder.
dishSaver:
  - label: Boil
    text: Put the broth, rice and salt in a large pot and snip in the scallions. Add the whole thighs and wash your hands. Cover and bring to a boil.
    activeSeconds: 120
    timerSeconds: 450
    equipment: [large pot]
    uses: [chicken broth, long-grain white rice, salt, scallions, boneless skinless chicken thighs]
  - label: Poach
    text: Skim the foam. Cover and simmer on low until the rice is nearly soft and the chicken is at least 165°F.
    activeSeconds: 30
    timerSeconds: 795
    equipment: [large pot]
  - label: Beat
    text: Squeeze 1/3 cup lemon juice into a bowl, add the eggs and beat until frothy.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [lemons, eggs]
  - label: Pull
    text: While the rice finishes on low, pull the chicken into shreds right in the pot with tongs and a fork. Turn off the heat when the rice is soft.
    activeSeconds: 150
    equipment: [large pot]
  - label: Thicken
    text: Beat 2 cups broth into the eggs in a thin stream. Return it to the pot and stir over low heat until velvety, without boiling.
    activeSeconds: 180
    equipment: [large pot, medium bowl]
  - label: Serve
    text: Taste for salt and lemon. Ladle into bowls and finish with torn dill, the pepper and a thread of the oil.
    activeSeconds: 75
    uses: [dill, black pepper, olive oil]
