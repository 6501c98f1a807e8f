title: Hungarian Goulash Soup
description: A brick-red broth of sweet paprika and caraway, full of potatoes, carrots and peppers. Ground beef gets it to the table in half an hour.
cuisine: Central European
form: soup
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 lb Yukon Gold potatoes
  - 2 carrots
  - 1 yellow onion
  - 1 red bell pepper
  - 3 tbsp sweet paprika
  - 1 tsp caraway seeds
  - 2 tbsp tomato paste
  - 5 cups beef broth, low-sodium
  - 1/2 cup sour cream
  - 1 tbsp vegetable oil
  - 1 1/4 tsp salt
quickest:
  - label: Heat broth
    text: Set the broth over high heat in a large covered saucepan.
    activeSeconds: 40
    timerSeconds: 210
    equipment: [saucepan]
    uses: [beef broth]
  - label: Dice
    text: Cut the potatoes into 1/2-inch dice and thinly slice the carrots.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, carrots]
  - label: Vegetables
    text: Add them to the broth with 1/2 tsp salt. Once it boils, simmer on medium, partly covered, until tender.
    activeSeconds: 25
    timerSeconds: 690
    equipment: [saucepan]
    uses: [1/2 tsp salt]
  - label: Chop
    text: Dice the onion and bell pepper.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper]
  - label: Brown
    text: Heat the oil in a large pot on medium-high. Cook the beef in rough chunks with the onion, bell pepper and 3/4 tsp salt until no pink is left (160°F).
    activeSeconds: 90
    timerSeconds: 360
    equipment: [large pot]
    uses: [vegetable oil, ground beef, 3/4 tsp salt]
  - label: Paprika
    text: Turn the heat to low, since paprika scorches. Stir in the paprika, caraway and tomato paste until the fat is red.
    activeSeconds: 60
    equipment: [large pot]
    uses: [sweet paprika, caraway seeds, tomato paste]
  - label: Simmer
    text: Pour in the broth and vegetables and simmer on medium until the flavors come together.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large pot]
    dependsOn: [Vegetables]
  - label: Serve
    text: Taste for salt. Ladle into bowls and top with the sour cream.
    activeSeconds: 70
    equipment: [large pot]
    uses: [sour cream]
dishSaver:
  - label: Chop
    text: Dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Brown
    text: Heat the oil in a large pot on medium-high. Cook the beef in rough chunks with the onion and salt until no pink is left (160°F).
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large pot]
    uses: [vegetable oil, ground beef, salt]
  - label: Dice
    text: Cut the potatoes and bell pepper into 1/2-inch dice and thinly slice the carrots.
    activeSeconds: 290
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, red bell pepper, carrots]
  - label: Paprika
    text: Turn the heat to low, since paprika scorches. Stir in the paprika, caraway and tomato paste until the fat is red.
    activeSeconds: 60
    equipment: [large pot]
    uses: [sweet paprika, caraway seeds, tomato paste]
  - label: Boil
    text: Add the broth and vegetables, cover and bring to a boil on high.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [large pot]
    uses: [beef broth]
  - label: Simmer
    text: Simmer on medium, partly covered, until the potatoes and carrots are tender.
    activeSeconds: 10
    timerSeconds: 630
    equipment: [large pot]
  - label: Serve
    text: Taste for salt. Ladle into bowls and top with the sour cream.
    activeSeconds: 70
    equipment: [large pot]
    uses: [sour cream]
