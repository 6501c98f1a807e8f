title: Trini Curried Channa
description: The soft, garlicky chickpeas from inside Trinidad's doubles, served over rice with spinach and a cold cucumber relish.
cuisine: Caribbean
form: curry
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans chickpeas, drained
  - 5 cloves garlic
  - 4 scallions
  - 1/2 bunch cilantro
  - 1/2 habanero
  - 2 tbsp curry powder
  - 1 tsp ground cumin
  - 3 tbsp vegetable oil
  - 1 tsp salt
  - 5 oz baby spinach
  - 1 English cucumber
  - 1 lime
  - 3 cups cooked rice, from microwave pouches
quickest:
  - label: Seasoning
    text: Seed the habanero, wearing gloves, and peel the garlic. Blend both with the trimmed scallions, cilantro and 1/2 cup water.
    activeSeconds: 270
    equipment: [blender, cutting board]
    uses: [habanero, garlic, scallions, cilantro]
  - label: Fry curry
    text: Stir the curry powder and cumin in the oil in a large pot on medium until a shade darker. Add the green purée, which will spatter, and fry until pasty.
    activeSeconds: 270
    equipment: [large pot]
    uses: [curry powder, ground cumin, vegetable oil]
  - label: Simmer
    text: Add the chickpeas, 3/4 tsp salt and 1 1/2 cups water. Cover and boil until the chickpeas crush easily.
    activeSeconds: 100
    timerSeconds: 510
    equipment: [large pot]
    uses: [chickpeas, 3/4 tsp salt]
  - label: Relish
    text: Coarsely grate the cucumber, squeeze out its water and toss with the juice of the lime and 1/4 tsp salt.
    activeSeconds: 180
    equipment: [small bowl]
    uses: [English cucumber, lime, 1/4 tsp salt]
  - label: Rice
    text: Microwave the rice in its pouches until steaming.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [microwave]
    uses: [cooked rice]
  - label: Finish
    text: Mash a third of the chickpeas and wilt in the spinach. Taste for salt. Spoon over the rice and top with relish.
    activeSeconds: 130
    equipment: [large pot]
    uses: [baby spinach]
    dependsOn: [Rice]
dishSaverNote: The seasoning is chopped instead of blended, so the sauce is less smooth and the heat is gentler.
dishSaver:
  - label: Chop
    text: Mince the garlic, scallions and cilantro together until they are almost a paste.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [garlic, scallions, cilantro]
  - label: Fry curry
    text: Sizzle the herb paste in the oil in a large pot on medium. Add the curry powder, cumin and 1/4 cup water, and stir until the oil separates.
    activeSeconds: 270
    equipment: [large pot]
    uses: [vegetable oil, curry powder, ground cumin]
  - label: Simmer
    text: Add the chickpeas, 3/4 tsp salt and 2 cups water. Seed the habanero, wearing gloves, and float it on top in one piece. Simmer until thick.
    activeSeconds: 100
    timerSeconds: 900
    equipment: [large pot]
    uses: [chickpeas, 3/4 tsp salt, habanero]
  - label: Relish
    text: Finely dice the cucumber. Season it on the board with the juice of the lime and 1/4 tsp salt.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [English cucumber, lime, 1/4 tsp salt]
  - label: Rice
    text: Microwave the rice in its pouches until steaming.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [microwave]
    uses: [cooked rice]
  - label: Finish
    text: Remove the habanero, mash a third of the chickpeas and wilt in the spinach. Taste for salt. Spoon over the rice and top with cucumber.
    activeSeconds: 130
    equipment: [large pot]
    uses: [baby spinach]
    dependsOn: [Rice]
