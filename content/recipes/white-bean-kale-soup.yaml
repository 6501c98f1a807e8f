title: Tuscan White Bean and Kale Soup
description: Crushed cannellini make the broth creamy, while fennel seed and sun-dried tomatoes give it the depth of a much longer simmer.
cuisine: Italian
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans cannellini beans, drained
  - 8 oz lacinato kale
  - 4 cups vegetable broth
  - 1/2 cup sun-dried tomatoes
  - 5 cloves garlic
  - 1 sprig rosemary
  - 1 tsp fennel seeds
  - 1/4 tsp red pepper flakes, at the table
  - 5 tbsp olive oil
  - 1 tbsp red wine vinegar
  - 1/4 tsp salt
quickest:
  - label: Beans
    text: Put the broth, beans, rosemary and salt in a large pot. Cover and bring to a boil over high heat.
    activeSeconds: 150
    timerSeconds: 450
    equipment: [large pot]
    uses: [vegetable broth, cannellini beans, rosemary, salt]
  - label: Slice
    text: Strip the kale from its stems and cut it into thin ribbons. Slice the garlic and sun-dried tomatoes.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [lacinato kale, garlic, sun-dried tomatoes]
  - label: Kale
    text: Crush about a third of the beans with a potato masher. Add the kale and simmer briskly until tender.
    activeSeconds: 75
    timerSeconds: 420
    equipment: [large pot]
    uses: [lacinato kale]
  - label: Garlic oil
    text: Warm the oil, garlic and fennel seeds in a skillet over medium heat until pale gold. Add the tomatoes and turn off the heat.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [olive oil, garlic, fennel seeds, sun-dried tomatoes]
  - label: Finish
    text: Discard the rosemary. Stir the vinegar and most of the garlic mixture into the soup, and spoon the rest over each bowl. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 90
    equipment: [large pot]
    uses: [red wine vinegar, red pepper flakes]
dishSaverNote: The garlic and tomatoes simmer in the soup instead of being fried and spooned on top.
dishSaver:
  - label: Aromatics
    text: Smash and peel the garlic. Fry it in 4 tbsp oil in a large pot over medium heat with the fennel seeds and rosemary until gold.
    activeSeconds: 270
    equipment: [large pot]
    uses: [garlic, 4 tbsp olive oil, fennel seeds, rosemary]
  - label: Fry beans
    text: Snip in the tomatoes with scissors. Add a third of the beans and mash them into the oil along with the garlic.
    activeSeconds: 210
    equipment: [large pot]
    uses: [sun-dried tomatoes, 1 can cannellini beans]
  - label: Boil
    text: Stir in the broth, salt and remaining beans. Cover and bring to a boil.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [large pot]
    uses: [vegetable broth, salt, 2 cans cannellini beans]
  - label: Stew kale
    text: Tear the kale leaves off their stems into the pot. Simmer, half covered, until dark and silky.
    activeSeconds: 150
    timerSeconds: 600
    equipment: [large pot]
    uses: [lacinato kale]
  - label: Serve
    text: Take out the rosemary, sharpen the soup with the vinegar and serve with 1 tbsp oil on top. Taste for salt. Pass the pepper flakes at the table.
    activeSeconds: 60
    equipment: [large pot]
    uses: [red wine vinegar, 1 tbsp olive oil, red pepper flakes]
