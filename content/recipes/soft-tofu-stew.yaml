title: Korean Soft Tofu Stew with Shrimp
description: Sundubu jjigae comes to the table still bubbling, with clouds of tofu, shrimp and a poached egg each in a fiery kimchi broth.
cuisine: Korean
form: soup
mainProtein: shellfish
servings: 4
ingredients:
  - 1 1/2 lb silken tofu
  - 12 oz shrimp, bought peeled and deveined
  - 1 cup kimchi
  - 1 zucchini
  - 4 scallions
  - 4 cloves garlic
  - 2 tbsp gochugaru
  - 2 tbsp toasted sesame oil
  - 3 cups vegetable broth
  - 4 tsp fish sauce
  - 4 eggs
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Heat broth
    text: Bring the broth, kimchi and fish sauce to a boil in a covered saucepan.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [saucepan]
    uses: [vegetable broth, kimchi, fish sauce]
  - label: Chop
    text: Cut the zucchini into thin half-moons, slice the scallions and mince the garlic.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [zucchini, scallions, garlic]
  - label: Chile oil
    text: Stir the sesame oil, gochugaru, garlic and half the scallions in a large pot on medium until the oil is red. Do not let it scorch.
    activeSeconds: 135
    equipment: [large pot]
    uses: [toasted sesame oil, gochugaru, garlic]
  - label: Boil
    text: Pour in the hot broth and kimchi. Add the zucchini and big spoonfuls of tofu and boil on high until the zucchini softens.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [large pot]
    uses: [zucchini, silken tofu]
    dependsOn: [Heat broth]
  - label: Poach
    text: Push in the shrimp, crack the eggs on top and wash your hands. Cover and simmer on medium until the shrimp are pink and opaque and the whites are set.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large pot]
    uses: [shrimp, eggs]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the broth for salt. Ladle into bowls, top with the remaining scallions and serve the rice alongside.
    activeSeconds: 75
    dependsOn: [Poach, Rice]
dishSaver:
  - label: Chop
    text: Dice the zucchini, slice the scallions and garlic and chop the kimchi.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [zucchini, scallions, garlic, kimchi]
  - label: Fry kimchi
    text: Fry the kimchi and zucchini in the sesame oil in a large pot on medium until glossy and soft. Stir in the garlic and gochugaru.
    activeSeconds: 270
    equipment: [large pot]
    uses: [kimchi, zucchini, toasted sesame oil, garlic, gochugaru]
  - label: Simmer
    text: Add the broth and fish sauce. Scoop in the tofu, cover and bring to a rolling boil.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large pot]
    uses: [vegetable broth, fish sauce, silken tofu]
  - label: Poach
    text: Push in the shrimp, crack the eggs on top and wash your hands. Cover and simmer on medium until the shrimp are pink and opaque and the whites are set.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large pot]
    uses: [shrimp, eggs]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the broth for salt. Ladle into bowls, top with the scallions and serve the rice alongside.
    activeSeconds: 75
    uses: [scallions]
    dependsOn: [Poach, Rice]
