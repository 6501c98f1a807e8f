title: Sausage, Potato and Kale Soup
description: Crumbled sweet sausage seasons the whole pot, and thin potato slices thicken the creamy broth as they soften.
cuisine: Italian
form: soup
mainProtein: pork
servings: 4
ingredients:
  - 1 lb sweet Italian sausage, without casings
  - 1 1/4 lb Yukon Gold potatoes
  - 1 yellow onion
  - 3 cloves garlic
  - 6 oz kale
  - 5 cups chicken broth, low-sodium
  - 1/2 cup heavy cream
  - 1 tbsp olive oil
  - 1/2 tsp salt
quickest:
  - label: Heat broth
    text: Heat the broth and salt in a large covered pot on high.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [large pot]
    uses: [chicken broth, salt]
  - label: Cut
    text: Quarter the potatoes lengthwise and cut them into 1/4-inch slices. Chop the onion and garlic.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, yellow onion, garlic]
  - label: Potatoes
    text: Add the potatoes to the broth. Cover and simmer briskly until nearly tender.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [large pot]
    uses: [Yukon Gold potatoes]
  - label: Brown
    text: Heat the oil in a large skillet on medium-high. Crumble in the sausage and wash your hands. Add the onion and garlic and cook until browned and 160°F.
    activeSeconds: 100
    timerSeconds: 480
    equipment: [large skillet]
    uses: [olive oil, sweet Italian sausage, yellow onion, garlic]
  - label: Kale
    text: Strip the kale from its stems and cut the leaves into thin ribbons.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [kale]
  - label: Simmer
    text: Spoon the sausage mixture into the pot, leaving its fat behind. Add the kale and simmer until tender.
    activeSeconds: 50
    timerSeconds: 240
    equipment: [large pot, large skillet]
    uses: [kale]
  - label: Cream
    text: Stir in the cream and crush a few potato slices to thicken the soup. Taste for salt.
    activeSeconds: 80
    equipment: [large pot]
    uses: [heavy cream]
dishSaver:
  - label: Brown
    text: Heat the oil in a large pot on medium-high. Crumble in the sausage and wash your hands. Cook, stirring once or twice, until browned.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large pot]
    uses: [olive oil, sweet Italian sausage]
  - label: Cut
    text: Quarter the potatoes lengthwise and cut them into 1/4-inch slices. Chop the onion and garlic.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, yellow onion, garlic]
  - label: Onion
    text: Spoon off most of the fat. Add the onion and garlic and cook until translucent.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large pot]
    uses: [yellow onion, garlic]
  - label: Potatoes
    text: Add the potatoes, broth and salt. Cover, bring to a boil on high and cook until they are nearly tender and the sausage is at least 160°F.
    activeSeconds: 45
    timerSeconds: 780
    equipment: [large pot]
    uses: [Yukon Gold potatoes, chicken broth, salt]
  - label: Kale
    text: Strip the kale from its stems and cut the leaves into thin ribbons.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [kale]
  - label: Simmer
    text: Stir in the kale and simmer until tender.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large pot]
    uses: [kale]
  - label: Cream
    text: Stir in the cream and crush a few potato slices to thicken the soup. Taste for salt.
    activeSeconds: 80
    equipment: [large pot]
    uses: [heavy cream]
