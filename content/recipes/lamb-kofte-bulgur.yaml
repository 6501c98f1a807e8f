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
quickest:
  - label: Fry paste
    text: Melt the butter in a saucepan on medium-high. Stir the tomato paste in it until the butter turns orange.
    activeSeconds: 130
    equipment: [saucepan]
    uses: [butter, tomato paste]
  - label: Bulgur
    text: Add the bulgur, 1/2 tsp salt and 2 1/4 cups water. Bring to a boil, cover and cook on low until tender and dry.
    activeSeconds: 45
    timerSeconds: 960
    equipment: [saucepan]
    uses: [bulgur, 1/2 tsp salt]
  - label: Chop
    text: Finely chop the parsley. Grate the onion and squeeze out its juice.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [parsley, yellow onion]
  - label: Shape
    text: Knead the lamb, onion, panko, cumin, Aleppo pepper, 1 tsp salt and half the parsley until tacky. Shape three flat ovals per person.
    activeSeconds: 300
    equipment: [large bowl]
    uses: [ground lamb, panko, ground cumin, Aleppo pepper, 1 tsp salt]
  - label: Sear
    text: Heat a large dry skillet on medium-high. Sear the köfte until deeply browned underneath. Wash your hands.
    activeSeconds: 110
    timerSeconds: 210
    equipment: [large skillet]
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
    text: In a large cold skillet, knead the lamb, onion, panko, spices, 1 tsp salt and half the parsley. Shape plump ovals and space them in the pan.
    activeSeconds: 330
    equipment: [large skillet]
    uses: [ground lamb, panko, ground cumin, Aleppo pepper, 1 tsp salt]
  - label: Brown
    text: Set over medium-high heat and cook until the fat runs and the undersides are well browned.
    activeSeconds: 10
    timerSeconds: 390
    equipment: [large skillet]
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
