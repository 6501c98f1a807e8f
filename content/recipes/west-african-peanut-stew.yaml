title: Sweet Potato Peanut Stew
description: A meatless take on Senegal's mafé, with sweet potato, red beans and collards in a gingery tomato and peanut gravy.
cuisine: West African
form: curry
mainProtein: legume
servings: 4
ingredients:
  - 1 1/2 lb sweet potatoes
  - 1 (15 oz) can kidney beans, drained
  - 8 oz collard greens
  - 1 yellow onion
  - 2 tbsp ginger
  - 4 tbsp tomato paste
  - 1/2 cup peanut butter
  - 4 cups vegetable broth
  - 1/2 tsp cayenne
  - 2 tbsp vegetable oil
  - 1/2 tsp salt
  - 1 lime
  - 1/4 cup roasted peanuts
substitutions:
  - { replace: cayenne, with: [nothing] }
quickest:
  - label: Cube
    text: Scrub the sweet potatoes and cut them into 3/4-inch cubes.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [sweet potatoes]
  - label: Steam
    text: Microwave them with 1/4 cup water in a covered bowl until nearly tender.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [microwave, large bowl]
  - label: Chop
    text: Dice the onion and mince the ginger.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [yellow onion, ginger]
  - label: Onion
    text: Heat the oil in a large pot on medium-high. Cook the onion and ginger with the salt until golden.
    activeSeconds: 60
    timerSeconds: 220
    equipment: [large pot]
    uses: [vegetable oil, salt]
  - label: Collards
    text: Strip the collards from their stems, roll them up and cut into very thin ribbons. Halve the lime.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [collard greens, lime]
  - label: Gravy
    text: Fry the tomato paste and cayenne in the pot until rusty. Stir in the peanut butter, then the broth a little at a time.
    activeSeconds: 160
    equipment: [large pot]
    uses: [tomato paste, cayenne, peanut butter, vegetable broth]
  - label: Simmer
    text: Add the sweet potatoes, collards and beans. Bring to a boil and simmer, stirring now and then, until the greens are tender.
    activeSeconds: 60
    timerSeconds: 600
    equipment: [large pot]
    uses: [kidney beans]
    dependsOn: [Steam]
  - label: Serve
    text: Squeeze in the lime and taste for salt. Ladle into bowls and scatter with the peanuts.
    activeSeconds: 60
    uses: [roasted peanuts]
    dependsOn: [Simmer]
dishSaver:
  - label: Chop
    text: Dice the onion and mince the ginger.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [yellow onion, ginger]
  - label: Onion
    text: Heat the oil in a large pot on medium. Cook the onion and ginger with the salt until golden.
    activeSeconds: 60
    timerSeconds: 360
    equipment: [large pot]
    uses: [vegetable oil, salt]
  - label: Cube
    text: Scrub the sweet potatoes and cut them into 1/2-inch cubes.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [sweet potatoes]
  - label: Boil
    text: Fry the tomato paste and cayenne in the pot until rusty. Add the broth and sweet potatoes, cover and bring to a boil on high.
    activeSeconds: 110
    timerSeconds: 360
    equipment: [large pot]
    uses: [tomato paste, cayenne, vegetable broth, sweet potatoes]
  - label: Collards
    text: Strip the collards from their stems, roll them up and cut into very thin ribbons. Halve the lime.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [collard greens, lime]
  - label: Simmer
    text: Add the collards and beans. Cover and boil gently until the sweet potatoes and greens are tender.
    activeSeconds: 60
    timerSeconds: 480
    equipment: [large pot]
    uses: [collard greens, kidney beans]
  - label: Gravy
    text: Turn the heat to low. Stir in the peanut butter a spoonful at a time, until the gravy is thick and smooth.
    activeSeconds: 120
    equipment: [large pot]
    uses: [peanut butter]
  - label: Serve
    text: Squeeze in the lime and taste for salt. Ladle into bowls and scatter with the peanuts.
    activeSeconds: 60
    uses: [roasted peanuts]
