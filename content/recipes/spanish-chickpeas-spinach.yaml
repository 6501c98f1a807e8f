title: Seville Chickpeas and Spinach
description: Fried bread and garlic, ground with cumin and sherry vinegar, make a thick, smoky sauce for chickpeas and a whole heap of spinach.
cuisine: Spanish
form: skillet
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans chickpeas, drained
  - 10 oz baby spinach
  - 5 slices sourdough bread
  - 4 cloves garlic
  - 2 tbsp tomato paste
  - 2 tsp smoked paprika
  - 1 1/2 tsp ground cumin
  - 4 tsp sherry vinegar
  - 6 tbsp olive oil
  - 3/4 tsp salt
quickest:
  - label: Chickpeas
    text: Put the chickpeas, tomato paste, salt and 3/4 cup water in a large pot. Cover and bring to a simmer over medium heat.
    activeSeconds: 100
    timerSeconds: 480
    equipment: [large pot]
    uses: [chickpeas, tomato paste, salt]
  - label: Fry bread
    text: Heat 5 tbsp oil in a large skillet on medium while you smash and peel the garlic. Fry the bread in batches, turning once, until golden. Add the garlic with the last batch.
    activeSeconds: 480
    equipment: [large skillet]
    uses: [5 tbsp olive oil, garlic, sourdough bread]
  - label: Spinach
    text: Pack the spinach into the pot, cover again and let it collapse.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [large pot]
    uses: [baby spinach]
  - label: Blend
    text: Keep one slice of bread per person. Blend the rest with the garlic, paprika, cumin, vinegar and 3/4 cup water to a smooth paste.
    activeSeconds: 120
    equipment: [blender]
    uses: [smoked paprika, ground cumin, sherry vinegar]
  - label: Thicken
    text: Stir the paste into the pot and bubble until it coats the chickpeas. Taste for salt. Drizzle with 1 tbsp oil and serve with the fried bread.
    activeSeconds: 180
    equipment: [large pot]
    uses: [1 tbsp olive oil]
dishSaverNote: The bread is fried as crumbs, which thicken the sauce and go on top instead of alongside.
dishSaver:
  - label: Migas
    text: Tear the bread into small, rough crumbs. Fry in 4 tbsp oil in a large skillet over medium heat until crunchy, then tip into a bowl.
    activeSeconds: 510
    equipment: [large skillet, medium bowl]
    batchServings: 6
    uses: [sourdough bread, 4 tbsp olive oil]
  - label: Spices
    text: Add 2 tbsp oil and grate in the garlic. Stir in the tomato paste, paprika and cumin until the oil turns red.
    activeSeconds: 170
    equipment: [large skillet]
    uses: [2 tbsp olive oil, garlic, tomato paste, smoked paprika, ground cumin]
  - label: Simmer
    text: Add the chickpeas, salt, 1 1/2 cups water and a handful of the crumbs. Simmer until the crumbs dissolve into the sauce.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large skillet]
    uses: [chickpeas, salt]
  - label: Wilt
    text: Fold in the spinach a handful at a time. Add the vinegar, taste for salt and cover the top with the remaining crumbs.
    activeSeconds: 200
    equipment: [large skillet]
    uses: [baby spinach, sherry vinegar]
