title: Green Curry with Tofu and Eggplant
description: Eggplant turns to silk in a fragrant green coconut curry, joined by golden tofu, sweet pepper and a heap of Thai basil.
cuisine: Thai
form: curry
mainProtein: tofu
servings: 4
ingredients:
  - 14 oz extra-firm tofu
  - 12 oz Japanese eggplant
  - 1 red bell pepper
  - 4 tbsp green curry paste
  - 1 (13.5 oz) can coconut milk
  - 3 tbsp vegetable oil
  - 1 1/2 tbsp fish sauce
  - 1 tbsp brown sugar
  - 1/4 tsp salt
  - 1/2 bunch Thai basil
  - 1 lime
  - 1 1/2 cups jasmine rice
quickest:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil on medium-high.
    activeSeconds: 75
    timerSeconds: 300
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Cut
    text: Cut the eggplant into 1/2-inch half-moons and the pepper into strips. Halve the lime. Pat the tofu dry and cube it.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [Japanese eggplant, red bell pepper, lime, extra-firm tofu]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Fry paste
    text: Fry the curry paste in 1 tbsp oil in a large pot on medium-high, adding a quarter of the coconut milk, until very fragrant.
    activeSeconds: 150
    equipment: [large pot]
    uses: [green curry paste, 1 tbsp vegetable oil, 1/4 can coconut milk]
  - label: Simmer
    text: Add the rest of the coconut milk, 1 cup water, the fish sauce, brown sugar, eggplant and pepper. Cover and simmer until the eggplant is soft.
    activeSeconds: 75
    timerSeconds: 630
    equipment: [large pot]
    uses: [3/4 can coconut milk, fish sauce, brown sugar, Japanese eggplant, red bell pepper]
  - label: Tofu
    text: Fry the tofu with the salt in 2 tbsp oil in a large nonstick skillet on medium-high, turning it, until golden.
    activeSeconds: 480
    equipment: [large skillet]
    batchServings: 6
    uses: [extra-firm tofu, salt, 2 tbsp vegetable oil]
  - label: Finish
    text: Stir the tofu and basil leaves into the curry and add lime juice to taste. Serve over the rice.
    activeSeconds: 135
    equipment: [large pot]
    uses: [Thai basil, lime]
    dependsOn: [Steam rice]
dishSaverNote: The tofu simmers in the curry instead of being fried, so it is soft instead of golden.
dishSaver:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil on medium-high.
    activeSeconds: 75
    timerSeconds: 300
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Cut
    text: Cut the eggplant into 1/2-inch half-moons and the pepper into strips. Halve the lime. Pat the tofu dry and cube it.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [Japanese eggplant, red bell pepper, lime, extra-firm tofu]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Fry paste
    text: Fry the curry paste in the oil in a large pot on medium-high, adding a quarter of the coconut milk, until very fragrant.
    activeSeconds: 150
    equipment: [large pot]
    uses: [green curry paste, vegetable oil, 1/4 can coconut milk]
  - label: Simmer
    text: Add the rest of the coconut milk, 1 cup water, the fish sauce, brown sugar, eggplant and pepper. Cover and simmer until the eggplant starts to soften.
    activeSeconds: 75
    timerSeconds: 330
    equipment: [large pot]
    uses: [3/4 can coconut milk, fish sauce, brown sugar, Japanese eggplant, red bell pepper]
  - label: Tofu
    text: Slide in the tofu and add the salt. Cover and simmer until the eggplant is silky.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large pot]
    uses: [extra-firm tofu, salt]
  - label: Finish
    text: Stir the basil leaves into the curry and add lime juice to taste. Serve over the rice.
    activeSeconds: 135
    equipment: [large pot]
    uses: [Thai basil, lime]
    dependsOn: [Steam rice]
