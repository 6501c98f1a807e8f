title: Italian Wedding Soup
description: Tiny parmesan meatballs, spinach and orzo in chicken broth, all small enough to share one spoon.
cuisine: Italian
form: soup
mainProtein: pork
servings: 4
ingredients:
  - 1 lb ground pork
  - 1/2 cup panko
  - 1 egg
  - 2 oz parmesan, bought grated
  - 1 tsp garlic powder
  - 1 tsp Italian seasoning
  - 8 cups chicken broth, low-sodium
  - 2 carrots
  - 5 oz orzo
  - 5 oz baby spinach
  - 1 tsp salt
quickest:
  - label: Broth
    text: Bring the broth and 1/2 tsp salt to a boil in a large covered pot.
    activeSeconds: 45
    timerSeconds: 600
    equipment: [large pot]
    uses: [chicken broth, 1/2 tsp salt]
  - label: Carrots
    text: Cut the carrots into small dice and drop them into the heating broth.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [carrots]
  - label: Broiler
    text: Heat the broiler on high with a rack 5 inches below it.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [broiler]
  - label: Mix
    text: Stir the panko, egg, half the parmesan, garlic powder, Italian seasoning, 1/2 tsp salt and 2 tbsp water to a paste. Mix in the pork.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [panko, egg, 1 oz parmesan, garlic powder, Italian seasoning, 1/2 tsp salt, ground pork]
  - label: Roll
    text: With wet hands, roll 1-inch meatballs and set them on a foil-lined sheet pan. Wash your hands.
    activeSeconds: 390
    prepSeconds: 360
    equipment: [large bowl, sheet pan]
  - label: Broil
    text: Broil the meatballs until browned on top and 160°F inside.
    activeSeconds: 15
    timerSeconds: 450
    equipment: [sheet pan]
    batchServings: 8
    dependsOn: [Broiler]
  - label: Orzo
    text: Stir the orzo into the broth and simmer until almost tender.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [large pot]
    uses: [orzo]
  - label: Finish
    text: Add the meatballs and spinach and stir until the leaves wilt. Taste for salt and serve with the remaining parmesan.
    activeSeconds: 130
    equipment: [large pot, sheet pan]
    uses: [baby spinach, 1 oz parmesan]
dishSaverNote: The meatballs are poached in the broth instead of browned, so they are paler and softer.
dishSaver:
  - label: Broth
    text: Bring the broth and 1/2 tsp salt to a boil in a large covered pot.
    activeSeconds: 45
    timerSeconds: 600
    equipment: [large pot]
    uses: [chicken broth, 1/2 tsp salt]
  - label: Carrots
    text: Cut the carrots into small dice and drop them into the heating broth.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [carrots]
  - label: Mix
    text: Stir the panko, egg, half the parmesan, garlic powder, Italian seasoning, 1/2 tsp salt and 2 tbsp water to a paste. Mix in the pork.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [panko, egg, 1 oz parmesan, garlic powder, Italian seasoning, 1/2 tsp salt, ground pork]
  - label: Roll
    text: With wet hands, roll 1-inch meatballs, setting them back in the bowl.
    activeSeconds: 390
    prepSeconds: 360
    equipment: [large bowl]
  - label: Poach
    text: Lower the heat to a simmer, slip in the meatballs and wash your hands. Cook without stirring until they firm up, then skim the foam.
    activeSeconds: 80
    timerSeconds: 150
    equipment: [large pot, large bowl]
  - label: Orzo
    text: Stir in the orzo. Simmer until it is tender and the meatballs are 160°F.
    activeSeconds: 20
    timerSeconds: 510
    equipment: [large pot]
    uses: [orzo]
  - label: Finish
    text: Stir in the spinach until it wilts. Taste for salt and serve with the remaining parmesan.
    activeSeconds: 100
    equipment: [large pot]
    uses: [baby spinach, 1 oz parmesan]
