title: Swedish Meatballs with Potatoes
description: Tender allspice meatballs in cream gravy, with everything that belongs beside them, from buttery potatoes to lingonberries and sharp cucumber.
cuisine: Nordic
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 1/2 lb baby potatoes
  - 1/2 yellow onion
  - 1/2 cup panko
  - 3/4 cup heavy cream
  - 1 1/2 cups beef broth
  - 3 tbsp butter
  - 2 tbsp all-purpose flour
  - 1/2 tsp ground allspice
  - 1/2 English cucumber
  - 1 tbsp white wine vinegar
  - 1/3 cup lingonberry jam
  - 1 tsp salt
quickest:
  - label: Potatoes
    text: Barely cover the potatoes with salted water in a saucepan. Cover, bring to a boil and cook until soft to the center.
    activeSeconds: 60
    timerSeconds: 1380
    equipment: [saucepan]
    uses: [baby potatoes]
  - label: Mix
    text: Grate the onion into a large bowl. Stir in the panko, allspice, 1/4 cup cream and 3/4 tsp salt, then knead in the beef.
    activeSeconds: 270
    equipment: [large bowl]
    uses: [yellow onion, panko, ground allspice, 1/4 cup heavy cream, 3/4 tsp salt, ground beef]
  - label: Roll
    text: With wet hands, roll the mixture into walnut-size balls. Wash your hands well.
    activeSeconds: 330
    prepSeconds: 300
    equipment: [large bowl]
  - label: Brown
    text: Foam 2 tbsp butter in a large skillet over medium-high. Fry the meatballs, shaking the pan now and then, until browned all over.
    activeSeconds: 100
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp butter]
  - label: Cucumber
    text: Slice the cucumber very thinly and toss it with the vinegar and 1/4 tsp salt.
    activeSeconds: 130
    equipment: [cutting board, small bowl]
    uses: [English cucumber, white wine vinegar, 1/4 tsp salt]
  - label: Gravy
    text: Stir the flour into the fat around the meatballs. Gradually add the broth and 1/2 cup cream. Simmer until thick and the meatballs are 160°F.
    activeSeconds: 130
    timerSeconds: 300
    equipment: [large skillet]
    uses: [all-purpose flour, beef broth, 1/2 cup heavy cream]
  - label: Crush
    text: Drain the potatoes against the lid and crush them roughly with 1 tbsp butter.
    activeSeconds: 80
    equipment: [saucepan]
    uses: [1 tbsp butter]
  - label: Serve
    text: Taste the gravy for salt. Spoon the meatballs and gravy over the potatoes, with the cucumber and jam on the side.
    activeSeconds: 80
    uses: [lingonberry jam]
    dependsOn: [Gravy]
dishSaver:
  - label: Potatoes
    text: Barely cover the potatoes with salted water in a saucepan. Cover, bring to a boil and cook until soft to the center.
    activeSeconds: 60
    timerSeconds: 1380
    equipment: [saucepan]
    uses: [baby potatoes]
  - label: Mix
    text: Grate the onion into a large bowl. Stir in the panko, allspice, 1/4 cup cream and 3/4 tsp salt, then knead in the beef.
    activeSeconds: 270
    equipment: [large bowl]
    uses: [yellow onion, panko, ground allspice, 1/4 cup heavy cream, 3/4 tsp salt, ground beef]
  - label: Roll
    text: With wet hands, roll the mixture into walnut-size balls. Wash your hands well.
    activeSeconds: 330
    prepSeconds: 300
    equipment: [large bowl]
  - label: Brown
    text: Foam 2 tbsp butter in a large skillet over medium-high. Fry the meatballs, shaking the pan now and then, until browned all over.
    activeSeconds: 100
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp butter]
  - label: Cucumber
    text: With a peeler, shave the cucumber onto the dinner plates. Sprinkle with the vinegar and 1/4 tsp salt.
    activeSeconds: 130
    uses: [English cucumber, white wine vinegar, 1/4 tsp salt]
  - label: Gravy
    text: Stir the flour into the fat around the meatballs. Gradually add the broth and 1/2 cup cream. Simmer until thick and the meatballs are 160°F.
    activeSeconds: 130
    timerSeconds: 300
    equipment: [large skillet]
    uses: [all-purpose flour, beef broth, 1/2 cup heavy cream]
  - label: Crush
    text: Drain the potatoes against the lid and crush them roughly with 1 tbsp butter.
    activeSeconds: 80
    equipment: [saucepan]
    uses: [1 tbsp butter]
  - label: Serve
    text: Taste the gravy for salt. Spoon the meatballs and gravy over the potatoes, with the cucumber and jam on the side.
    activeSeconds: 80
    uses: [lingonberry jam]
    dependsOn: [Gravy]
