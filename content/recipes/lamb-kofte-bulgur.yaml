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
    text: Fluff the bulgur with a spoonful of drippings. Top with the köfte, cucumber, yogurt and remaining parsley.
    activeSeconds: 90
    uses: [Greek yogurt]
    dependsOn: [Bulgur, Flip]
dishSaver:
  - label: Chop
    text: Slice the cucumber and finely chop the parsley. Grate the onion and squeeze out its juice.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [English cucumber, parsley, yellow onion]
  - label: Shape
    text: Put the onion, panko, spices, 1 tsp salt and half the parsley in a large cold skillet. Knead in the lamb, shape plump ovals and space them in the pan. Wash your hands.
    activeSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [ground lamb, panko, ground cumin, Aleppo pepper, 1 tsp salt]
  - label: Brown
    text: Set over medium-high heat and cook until the fat runs and the undersides are well browned.
    activeSeconds: 10
    timerSeconds: 390
    equipment: [large skillet]
    continuesBatch: true
  - label: Toast bulgur
    text: Flip the köfte, push them aside and spoon off most of the fat. Stir the butter, tomato paste and bulgur in the gap until toasty.
    activeSeconds: 170
    equipment: [large skillet]
    uses: [butter, tomato paste, bulgur]
  - label: Steam
    text: Add 2 1/4 cups water and 1/2 tsp salt. Bring to a boil, cover and cook on low until the bulgur is tender and the lamb is 160°F.
    activeSeconds: 40
    timerSeconds: 870
    equipment: [large skillet]
    uses: [1/2 tsp salt]
  - label: Serve
    text: Scatter with the remaining parsley and serve with the cucumber and yogurt.
    activeSeconds: 60
    uses: [Greek yogurt]
    dependsOn: [Steam]
