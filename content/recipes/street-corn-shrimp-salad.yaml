title: Street Corn and Shrimp Salad
description: Everything good about esquites, from the charred kernels to the lime mayo and cotija, with chili shrimp and cold romaine.
cuisine: Mexican
form: salad
mainProtein: shellfish
servings: 4
ingredients:
  - 1 1/4 lb peeled shrimp
  - 4 cups frozen corn
  - 3 tbsp vegetable oil
  - 2 tsp chili powder
  - 1/2 tsp salt
  - 2 romaine hearts
  - 4 scallions
  - 2 limes
  - 1/4 cup mayonnaise
  - 1/4 cup sour cream
  - 3 oz cotija
substitutions:
  - { replace: chili powder, with: [smoked paprika] }
quickest:
  - label: Char corn
    text: Heat 2 tbsp oil in a large skillet on high. Add the frozen corn and cook, stirring only twice, until it browns and pops. Turn off the heat.
    activeSeconds: 90
    timerSeconds: 540
    equipment: [large skillet]
    batchServings: 6
    uses: [2 tbsp vegetable oil, frozen corn]
  - label: Chop
    text: Chop the romaine, slice the scallions and halve the limes.
    activeSeconds: 230
    equipment: [cutting board]
    uses: [romaine hearts, scallions, limes]
  - label: Dressing
    text: In a large bowl, whisk the mayonnaise and sour cream with the lime juice and 1/4 tsp salt.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [mayonnaise, sour cream, 1/4 tsp salt]
  - label: Shrimp
    text: Heat 1 tbsp oil in a second skillet on medium-high. Sear the shrimp with the chili powder and 1/4 tsp salt, turning once, until pink and opaque. Wash your hands.
    activeSeconds: 330
    equipment: [second skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, peeled shrimp, chili powder, 1/4 tsp salt]
  - label: Toss
    text: Stir the corn and scallions into the dressing, then fold in the romaine and taste for salt. Top with the shrimp and crumble the cotija over.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [cotija]
    dependsOn: [Char corn]
dishSaverNote: The corn and shrimp are broiled instead of seared, and are spooned warm over the lettuce.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the top position.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Broil corn
    text: Toss the frozen corn with 2 tbsp oil and 1/4 tsp salt on a foil-lined sheet pan. Broil, stirring once, until dry and speckled.
    activeSeconds: 60
    timerSeconds: 600
    equipment: [sheet pan]
    batchServings: 6
    uses: [frozen corn, 2 tbsp vegetable oil, 1/4 tsp salt]
    dependsOn: [Heat broiler]
  - label: Chop
    text: Chop the romaine and divide it among dinner bowls. Slice the scallions and halve the limes.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [romaine hearts, scallions, limes]
  - label: Broil shrimp
    text: Push the corn to one end. At the other, toss the shrimp with 1 tbsp oil, the chili powder and 1/4 tsp salt. Wash your hands. Broil until pink and opaque.
    activeSeconds: 105
    timerSeconds: 270
    equipment: [sheet pan]
    continuesBatch: true
    uses: [peeled shrimp, 1 tbsp vegetable oil, chili powder, 1/4 tsp salt]
  - label: Dress
    text: On the pan, stir the mayonnaise, sour cream, scallions and lime juice into the corn and taste for salt. Spoon over the romaine with the shrimp and cotija.
    activeSeconds: 150
    equipment: [sheet pan]
    uses: [mayonnaise, sour cream, cotija]
