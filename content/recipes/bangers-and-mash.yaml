title: Bangers and Mash
description: Well-browned sausages on buttery mashed potatoes, with plenty of onion gravy and a spoonful of peas.
cuisine: British
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 1 1/2 lb pork sausages
  - 2 lb Yukon Gold potatoes
  - 1 yellow onion
  - 2 tbsp all-purpose flour
  - 2 cups beef broth, low-sodium
  - 1/2 cup milk
  - 4 tbsp butter
  - 2 cups frozen peas
  - 1 tbsp vegetable oil
  - 3/4 tsp salt
substitutions:
  - { replace: pork sausages, with: [gluten-free pork sausages] }
quickest:
  - label: Kettle
    text: Fill the kettle and switch it on.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Cut
    text: Peel the potatoes and cut them into 3/4-inch pieces. Slice the onion thinly.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, yellow onion]
  - label: Potatoes
    text: Cover the potatoes with boiling water from the kettle in a large pot. Boil until they fall off a fork.
    activeSeconds: 40
    timerSeconds: 780
    equipment: [large pot]
    uses: [Yukon Gold potatoes]
    dependsOn: [Kettle]
  - label: Sausages
    text: Lay the sausages in the oil in a large skillet on medium and wash your hands. Fry, turning often, until browned all over and 160°F.
    activeSeconds: 70
    timerSeconds: 840
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil, pork sausages]
  - label: Onion
    text: In a second skillet on medium-high, fry the onion in 1 tbsp butter, stirring often, until soft and well browned.
    activeSeconds: 30
    timerSeconds: 390
    equipment: [second skillet]
    uses: [1 tbsp butter, yellow onion]
  - label: Gravy
    text: Stir the flour into the onion, then gradually add the broth. Simmer until it coats a spoon.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [second skillet]
    uses: [all-purpose flour, beef broth]
  - label: Peas
    text: Microwave the peas with a splash of water in a covered bowl until hot.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [microwave, medium bowl]
    uses: [frozen peas]
  - label: Mash
    text: Drain the potatoes well and mash them in the pot with the milk, 3 tbsp butter and the salt.
    activeSeconds: 140
    equipment: [colander, large pot]
    uses: [milk, 3 tbsp butter, salt]
  - label: Serve
    text: Taste the gravy for salt. Pour it over the sausages and mash, with the drained peas beside them.
    activeSeconds: 90
    equipment: [large pot, large skillet, second skillet, medium bowl]
dishSaverNote: The peas cook in the gravy instead of being served beside it.
dishSaver:
  - label: Kettle
    text: Fill the kettle and switch it on.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Sausages
    text: Lay the sausages in the oil in a large skillet on medium and wash your hands. Fry, turning now and then, until browned.
    activeSeconds: 70
    timerSeconds: 480
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil, pork sausages]
  - label: Cut
    text: Peel the potatoes and cut them into 3/4-inch pieces. Slice the onion thinly.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, yellow onion]
  - label: Potatoes
    text: Cover the potatoes with boiling water from the kettle in a large pot. Boil until they fall off a fork.
    activeSeconds: 40
    timerSeconds: 780
    equipment: [large pot]
    uses: [Yukon Gold potatoes]
    dependsOn: [Kettle]
  - label: Onion
    text: Push the sausages to one side. Fry the onion beside them in 1 tbsp butter, stirring often, until soft and well browned.
    activeSeconds: 30
    timerSeconds: 390
    equipment: [large skillet]
    uses: [1 tbsp butter, yellow onion]
  - label: Gravy
    text: Stir the flour into the onion, then gradually add the broth. Simmer until it coats a spoon and the sausages are 160°F.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    uses: [all-purpose flour, beef broth]
  - label: Mash
    text: Drain the potatoes against the lid and mash them with the milk, 3 tbsp butter and the salt. Cover the pot.
    activeSeconds: 140
    equipment: [large pot]
    uses: [milk, 3 tbsp butter, salt]
  - label: Peas
    text: Stir the peas into the gravy and simmer until hot.
    activeSeconds: 15
    timerSeconds: 180
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Serve
    text: Taste the gravy for salt and spoon it over the sausages and mash.
    activeSeconds: 70
    equipment: [large skillet, large pot]
