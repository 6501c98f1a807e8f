title: Sausage and Pepper Subs
description: 'The street fair sandwich: browned Italian sausage, a pile of soft, sweet peppers and onions, and melted provolone.'
cuisine: American
form: sandwich
mainProtein: pork
servings: 4
ingredients:
  - 1 lb sweet Italian sausage, one link per person
  - 2 red bell peppers
  - 1 green bell pepper
  - 1 yellow onion
  - 1 tsp dried oregano
  - 1 tbsp red wine vinegar
  - 4 hoagie rolls
  - 4 slices provolone
  - 2 tbsp olive oil
  - 1/2 tsp salt
quickest:
  - label: Sausages
    text: Lay the sausages in 1 tbsp oil in a skillet on medium and wash your hands. Cook, partly covered and turning often, until browned and 160°F.
    activeSeconds: 70
    timerSeconds: 840
    equipment: [second skillet]
    batchServings: 8
    uses: [1 tbsp olive oil, sweet Italian sausage]
  - label: Slice
    text: Cut the peppers and onion into thin strips. Split the rolls, leaving a hinge.
    activeSeconds: 280
    equipment: [cutting board]
    uses: [red bell peppers, green bell pepper, yellow onion, hoagie rolls]
  - label: Peppers
    text: Cook the peppers and onion with 1 tbsp oil, the oregano and salt in a large skillet on medium-high, stirring now and then, until soft and browned.
    activeSeconds: 50
    timerSeconds: 540
    equipment: [large skillet]
    uses: [1 tbsp olive oil, dried oregano, salt]
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [broiler]
  - label: Fill
    text: Stir the vinegar into the peppers and taste for salt. On a sheet pan, fill the rolls with the sausages and peppers and top with the provolone.
    activeSeconds: 130
    equipment: [sheet pan, large skillet, second skillet]
    uses: [red wine vinegar, hoagie rolls, provolone]
  - label: Melt
    text: Broil, watching closely, until the cheese melts and the edges toast.
    activeSeconds: 15
    timerSeconds: 75
    equipment: [sheet pan]
    batchServings: 8
    dependsOn: [Broiler]
dishSaverNote: The cheese melts over the sausages in the pan, and the rolls stay soft.
dishSaver:
  - label: Sausages
    text: Lay the sausages in the oil in a large skillet on medium-high and wash your hands. Fry, turning now and then, until browned.
    activeSeconds: 70
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil, sweet Italian sausage]
  - label: Slice
    text: Cut the peppers and onion into thin strips. Split the rolls, leaving a hinge.
    activeSeconds: 280
    equipment: [cutting board]
    uses: [red bell peppers, green bell pepper, yellow onion, hoagie rolls]
  - label: Peppers
    text: Add the peppers, onion, oregano and salt. Cover and cook on medium, stirring twice, until the vegetables slump and the sausages are 160°F.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large skillet]
    uses: [dried oregano, salt]
  - label: Brown
    text: Take off the lid, add the vinegar and cook on medium-high until the juices have gone and the onion browns. Taste for salt.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large skillet]
    uses: [red wine vinegar]
  - label: Melt
    text: Lay the provolone over the sausages. Cover and melt it off the heat.
    activeSeconds: 30
    timerSeconds: 60
    equipment: [large skillet]
    uses: [provolone]
  - label: Fill
    text: Tuck a sausage into each roll and pile in the peppers.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [hoagie rolls]
