title: Jerk Pork Chops with Mango Salad
description: Chops crusted with allspice, thyme and brown sugar, with a cold mango, cucumber and black bean salad to put out the fire.
cuisine: Caribbean
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 1 1/2 lb boneless pork chops, about 3/4 inch thick
  - 2 tsp ground allspice
  - 1 1/2 tsp dried thyme
  - 1 tsp garlic powder
  - 3/4 tsp cayenne
  - 1 tbsp brown sugar
  - 1 1/4 tsp salt
  - 2 tbsp vegetable oil
  - 2 mangoes
  - 1 English cucumber
  - 3 scallions
  - 1 (15 oz) can black beans, drained and rinsed
  - 2 limes
quickest:
  - label: Rub
    text: Mix the allspice, thyme, garlic powder, cayenne, sugar and 3/4 tsp salt in a bowl. Dry the chops and coat them all over. Wash your hands.
    activeSeconds: 210
    equipment: [medium bowl]
    uses:
      [
        ground allspice,
        dried thyme,
        garlic powder,
        cayenne,
        brown sugar,
        3/4 tsp salt,
        boneless pork chops,
      ]
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Lay in the chops with tongs and sear until dark and crusty underneath.
    activeSeconds: 100
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Mangoes
    text: Slice the cheeks off the mangoes, score them into cubes and cut the cubes from the skin.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [mangoes]
  - label: Flip
    text: Turn the chops, lower the heat to medium and cook to 145°F in the center.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
  - label: Chop
    text: Dice the cucumber, slice the scallions and quarter the limes.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [English cucumber, scallions, limes]
  - label: Rest
    text: Off the heat, add 3 tbsp water and turn the chops in the glaze that it makes. Rest them on the dinner plates.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Salad
    text: Toss the mango, cucumber, scallions and beans with 1/2 tsp salt and the juice of half the lime wedges.
    activeSeconds: 140
    equipment: [large bowl]
    uses: [black beans, 1/2 tsp salt]
  - label: Serve
    text: Pour the pan juices over the chops. Add the salad and remaining lime.
    activeSeconds: 45
    dependsOn: [Rest]
dishSaverNote: The chops are broiled instead of seared, so they have charred spots and no pan glaze.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Jerk paste
    text: On a foil-lined sheet pan, stir the oil, allspice, thyme, garlic powder, cayenne, sugar and 3/4 tsp salt to a paste. Smear the chops through it. Wash your hands.
    activeSeconds: 230
    equipment: [sheet pan]
    batchServings: 6
    uses:
      [
        vegetable oil,
        ground allspice,
        dried thyme,
        garlic powder,
        cayenne,
        brown sugar,
        3/4 tsp salt,
        boneless pork chops,
      ]
  - label: Broil
    text: Broil until the tops are sizzling and charred in spots.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Mangoes
    text: Slice the cheeks off the mangoes, score them into cubes and cut the cubes from the skin.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [mangoes]
  - label: Flip
    text: Flip the chops and broil until they are 145°F in the center.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [sheet pan]
    continuesBatch: true
  - label: Chop
    text: Dice the cucumber, slice the scallions and quarter the limes.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [English cucumber, scallions, limes]
  - label: Rest
    text: Take out the pan and let the chops rest on it.
    activeSeconds: 15
    timerSeconds: 180
    equipment: [sheet pan]
    continuesBatch: true
  - label: Salad
    text: Divide the mango, cucumber, scallions and beans among the dinner plates. Toss with 1/2 tsp salt and the juice of half the lime wedges.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [black beans, 1/2 tsp salt]
  - label: Serve
    text: Set the chops beside the salad and pour their juices over. Add the remaining lime.
    activeSeconds: 45
    dependsOn: [Rest]
