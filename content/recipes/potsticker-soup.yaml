title: Potsticker Soup
description: A bag of frozen dumplings becomes dinner in a garlic and sesame broth, with broccoli and sweet corn.
cuisine: Chinese
form: soup
mainProtein: pork
servings: 4
ingredients:
  - 20 potstickers, from the freezer
  - 8 cups chicken broth, low-sodium
  - 12 oz frozen broccoli
  - 1 cup frozen corn
  - 4 cloves garlic
  - 2 tbsp soy sauce
  - 1 tbsp rice vinegar
  - 1 tbsp toasted sesame oil
substitutions:
  - { replace: toasted sesame oil, with: [vegetable oil] }
quickest:
  - label: Boil broth
    text: Bring the broth and soy sauce to a boil in a large covered pot on high.
    activeSeconds: 45
    timerSeconds: 540
    equipment: [large pot]
    uses: [chicken broth, soy sauce]
  - label: Slice
    text: Slice the garlic thinly.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [garlic]
  - label: Garlic oil
    text: Stir the garlic in the sesame oil in a small saucepan on medium-low until pale gold. Take it off the heat.
    activeSeconds: 180
    equipment: [saucepan]
    uses: [garlic, toasted sesame oil]
  - label: Dumplings
    text: Add the frozen potstickers to the broth and stir once. Simmer until they float and are cooked through, as long as the package says.
    activeSeconds: 30
    timerSeconds: 390
    equipment: [large pot]
    uses: [potstickers]
  - label: Vegetables
    text: Microwave the broccoli and corn in a covered bowl until hot.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [microwave, large bowl]
    uses: [frozen broccoli, frozen corn]
  - label: Serve
    text: Stir in the vegetables and vinegar and taste for salt. Ladle into bowls and spoon the garlic and its oil on top.
    activeSeconds: 90
    equipment: [large pot]
    uses: [rice vinegar]
    dependsOn: [Vegetables]
dishSaverNote: The garlic simmers in the broth instead of being spooned on top.
dishSaver:
  - label: Garlic
    text: Grate the garlic into a large pot. Add the sesame oil and stir on medium until fragrant.
    activeSeconds: 150
    equipment: [large pot]
    uses: [garlic, toasted sesame oil]
  - label: Boil broth
    text: Add the broth, soy sauce and corn, cover and bring to a boil on high.
    activeSeconds: 45
    timerSeconds: 570
    equipment: [large pot]
    uses: [chicken broth, soy sauce, frozen corn]
  - label: Dumplings
    text: Add the frozen potstickers and stir once. Cook until the broth bubbles again.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large pot]
    uses: [potstickers]
  - label: Broccoli
    text: Add the broccoli. Simmer until it is tender and the potstickers float and are cooked through, as the package says.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [large pot]
    uses: [frozen broccoli]
  - label: Serve
    text: Stir in the vinegar, taste for salt and ladle into bowls.
    activeSeconds: 60
    equipment: [large pot]
    uses: [rice vinegar]
