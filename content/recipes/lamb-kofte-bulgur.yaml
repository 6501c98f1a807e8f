title: Lamb Köfte with Tomato Bulgur
description: Juicy little lamb patties seasoned with grated onion and red pepper, on buttery tomato pilaf with cucumber and cold yogurt.
cuisine: Turkish
form: bowl
mainProtein: lamb
servings: 4
ingredients:
  - 1 1/4 lb ground lamb
  - 1 1/4 cups bulgur
  - 2 tbsp butter
  - 3 tbsp tomato paste
  - 1/2 yellow onion
  - 1/2 bunch parsley
  - 1/3 cup panko
  - 2 tsp ground cumin
  - 2 tsp Aleppo pepper
  - 1 1/2 tsp salt
  - 1 English cucumber
  - 1 cup Greek yogurt
substitutions:
  - { replace: Aleppo pepper, with: [sweet paprika] }
quickest:
  - label: Fry paste
    text: Melt the butter in a saucepan on medium-high. Stir the tomato paste in it until the butter turns orange.
    activeSeconds: 130
    equipment: [saucepan]
    uses: [butter, tomato paste]
  - label: Boil
    text: Add the bulgur, 1/2 tsp salt and 2 1/4 cups water and bring to a boil on high.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [saucepan]
    uses: [bulgur, 1/2 tsp salt]
  - label: Chop
    text: Finely chop the parsley and leave half on the board for serving. Grate the onion, squeeze it dry and put it in a large bowl with the other half.
    activeSeconds: 210
    equipment: [cutting board, large bowl]
    uses: [parsley, yellow onion]
  - label: Bulgur
    text: Cover the bulgur and cook on low until tender and dry, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 780
    equipment: [saucepan]
  - label: Shape
    text: Add the panko, cumin, Aleppo pepper, 1 tsp salt and lamb to the bowl and knead until tacky. Shape three flat ovals per person. Wash your hands.
    activeSeconds: 300
    prepSeconds: 210
    equipment: [large bowl]
    uses: [ground lamb, panko, ground cumin, Aleppo pepper, 1 tsp salt]
  - label: Sear
    text: Heat a large dry skillet on medium-high. Lift in the köfte with a spatula and sear until deeply browned underneath.
    activeSeconds: 110
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
  - label: Cucumber
    text: Slice the cucumber on a slant.
    activeSeconds: 75
    equipment: [cutting board]
    uses: [English cucumber]
  - label: Flip
    text: Turn the köfte and cook until springy and 160°F inside.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Fluff the bulgur with a spoonful of drippings and taste for salt. Top with the köfte, cucumber, yogurt and remaining parsley.
    activeSeconds: 90
    uses: [Greek yogurt]
    dependsOn: [Bulgur, Flip]
dishSaver:
  - label: Fry paste
    text: Melt the butter in a saucepan on medium-high. Stir the tomato paste in it until the butter turns orange.
    activeSeconds: 130
    equipment: [saucepan]
    uses: [butter, tomato paste]
  - label: Boil
    text: Add the bulgur, 1/2 tsp salt and 2 1/4 cups water and bring to a boil on high.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [saucepan]
    uses: [bulgur, 1/2 tsp salt]
  - label: Grate
    text: Grate the onion into a large bowl, squeeze it and pour off the juice. Snip in the parsley finely, saving a few sprigs.
    activeSeconds: 210
    equipment: [large bowl]
    uses: [yellow onion, parsley]
  - label: Bulgur
    text: Cover the bulgur and cook on low until tender and dry, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 780
    equipment: [saucepan]
  - label: Shape
    text: Add the panko, cumin, Aleppo pepper, 1 tsp salt and lamb to the bowl and knead until tacky. Shape three flat ovals per person. Wash your hands.
    activeSeconds: 300
    prepSeconds: 210
    equipment: [large bowl]
    uses: [ground lamb, panko, ground cumin, Aleppo pepper, 1 tsp salt]
  - label: Sear
    text: Heat a large dry skillet on medium-high. Lift in the köfte with a spatula and sear until deeply browned underneath.
    activeSeconds: 110
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
  - label: Cucumber
    text: With a peeler, shave the cucumber into ribbons over the dinner plates.
    activeSeconds: 120
    uses: [English cucumber]
  - label: Flip
    text: Turn the köfte and cook until springy and 160°F inside.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Fluff the bulgur with a spoonful of drippings and taste for salt. Top with the köfte, cucumber, yogurt and remaining parsley.
    activeSeconds: 90
    uses: [Greek yogurt]
    dependsOn: [Bulgur, Flip]
