title: Crispy Black Bean Tacos
description: Cumin-spiced smashed beans and pepper jack, folded into tortillas and fried until the runaway cheese turns to lace.
cuisine: Mexican
form: tacos
mainProtein: legume
servings: 4
ingredients:
  - 2 (15 oz) cans black beans, drained
  - 1 cup salsa verde
  - 1 1/2 tsp ground cumin
  - 1 tsp garlic powder
  - 1/4 tsp salt
  - 12 corn tortillas
  - 8 oz shredded pepper jack
  - 4 tbsp vegetable oil
  - 1/2 cup sour cream
  - 1 romaine heart
quickest:
  - label: Smash beans
    text: Mash the beans with 1/4 cup salsa, the cumin, garlic powder and salt until they hold together but are still chunky. Taste for seasoning.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [black beans, 1/4 cup salsa verde, ground cumin, garlic powder, salt]
  - label: Soften
    text: Wrap the tortillas in a damp towel and microwave until they fold without cracking.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Fill
    text: Spread half of each tortilla with beans, top with cheese and fold.
    activeSeconds: 270
    prepSeconds: 240
    equipment: [medium bowl]
    uses: [shredded pepper jack]
    dependsOn: [Soften]
  - label: First batch
    text: Heat the oil in two skillets on medium-high. Fry half the tacos, turning once, until golden with crisp cheese at the edges.
    activeSeconds: 360
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Second batch
    text: Fry the rest the same way. The pans are hotter now, so lower the heat if the cheese darkens fast.
    activeSeconds: 240
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Serve
    text: Tear the romaine small and tuck it into the tacos. Serve with the sour cream and remaining salsa.
    activeSeconds: 90
    uses: [romaine heart, sour cream, 3/4 cup salsa verde]
dishSaverNote: The tacos are baked instead of fried, so they are crunchier and less rich.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Smash beans
    text: Coarsely mash the beans in a bowl with 1/4 cup salsa, the cumin, garlic powder and salt. Taste for seasoning.
    activeSeconds: 180
    equipment: [medium bowl]
    uses: [black beans, 1/4 cup salsa verde, ground cumin, garlic powder, salt]
  - label: Soften
    text: Microwave the tortillas in a damp towel until floppy.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Fill
    text: Pour the oil onto a foil-lined sheet pan and swipe each tortilla through it. Fill with beans and cheese, fold and lay in snug rows.
    activeSeconds: 330
    prepSeconds: 280
    equipment: [sheet pan]
    uses: [corn tortillas, black beans, vegetable oil, shredded pepper jack]
    dependsOn: [Soften]
  - label: Bake
    text: Bake until the cheese runs out and the undersides are golden.
    activeSeconds: 15
    timerSeconds: 540
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Flip
    text: Flip the tacos, lifting the cheese with them, and bake until crisp.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [sheet pan]
  - label: Serve
    text: Tuck torn romaine into the tacos. Serve with the sour cream and remaining salsa.
    activeSeconds: 90
    uses: [romaine heart, sour cream, 3/4 cup salsa verde]
    dependsOn: [Flip]
