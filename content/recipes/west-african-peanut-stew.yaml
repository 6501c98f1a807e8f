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
    text: Squeeze in the lime, ladle into bowls and scatter with the peanuts.
    activeSeconds: 60
    uses: [roasted peanuts]
    dependsOn: [Simmer]
dishSaver:
  - label: Cube
    text: Scrub the sweet potatoes and cut them into 1-inch chunks.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [sweet potatoes]
  - label: Brown
    text: Heat the oil in a large pot on medium-high. Add the sweet potatoes and salt and leave them to brown underneath.
    activeSeconds: 70
    timerSeconds: 200
    equipment: [large pot]
    batchServings: 12
    uses: [vegetable oil, salt]
  - label: Chop
    text: Dice the onion and mince the ginger.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [yellow onion, ginger]
  - label: Onion
    text: Stir in the onion and cook until it turns gold.
    activeSeconds: 20
    timerSeconds: 220
    equipment: [large pot]
  - label: Collards
    text: Strip the collards from their stems, roll them up and cut into thin ribbons. Halve the lime.
    activeSeconds: 190
    equipment: [cutting board]
    uses: [collard greens, lime]
  - label: Braise
    text: Fry the ginger, tomato paste and cayenne in the pot. Add the broth and collards, cover and simmer until the sweet potatoes are tender.
    activeSeconds: 120
    timerSeconds: 840
    equipment: [large pot]
    uses: [tomato paste, cayenne, vegetable broth]
  - label: Thicken
    text: Melt in the peanut butter by the spoonful and add the beans. Simmer uncovered on low until oil beads on top.
    activeSeconds: 100
    timerSeconds: 360
    equipment: [large pot]
    uses: [peanut butter, kidney beans]
  - label: Serve
    text: Squeeze in the lime, ladle into bowls and scatter with the peanuts.
    activeSeconds: 60
    uses: [roasted peanuts]
    dependsOn: [Thicken]
