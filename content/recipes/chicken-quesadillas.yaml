title: Chicken Quesadillas
description: Crisp, golden tortillas packed with chicken, sweet corn and stretchy cheese, with limey mashed avocado for scooping.
cuisine: Mexican
form: tacos
mainProtein: chicken
servings: 4
ingredients:
  - 12 oz rotisserie chicken, weighed without bones
  - 8 oz shredded Monterey Jack
  - 4 large flour tortillas, burrito size
  - 1 cup frozen corn
  - 1 tsp ground cumin
  - 2 avocados
  - 1 lime
  - 2 tbsp vegetable oil
  - 1/2 tsp salt
  - 1 cup salsa, at the table
substitutions:
  - { replace: salsa, with: [nothing] }
quickest:
  - label: Filling
    text: Shred the chicken into a large bowl. Toss with the corn, cumin and 1/4 tsp salt, and microwave until warm.
    activeSeconds: 150
    timerSeconds: 90
    equipment: [microwave, large bowl]
    uses: [rotisserie chicken, frozen corn, ground cumin, 1/4 tsp salt]
  - label: Cheese
    text: Lay out the tortillas and scatter the cheese over one half of each, right to the edge.
    activeSeconds: 75
    equipment: [cutting board]
    uses: [flour tortillas, shredded Monterey Jack]
  - label: Fold
    text: Spoon the chicken over the cheese, leaving any liquid behind. Fold each tortilla and press it flat.
    activeSeconds: 90
    equipment: [cutting board]
    dependsOn: [Filling]
  - label: Toast
    text: Heat the oil in two large skillets on medium. Lay two quesadillas in each and cook until golden underneath.
    activeSeconds: 90
    timerSeconds: 180
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Avocado
    text: Halve the avocados and lime. Mash the avocado flesh in a small bowl with the lime juice and 1/4 tsp salt, and taste.
    activeSeconds: 150
    equipment: [small bowl, cutting board]
    uses: [avocados, lime, 1/4 tsp salt]
  - label: Flip
    text: Turn the quesadillas over their folded edge so nothing spills. Cook until crisp and the cheese runs.
    activeSeconds: 40
    timerSeconds: 150
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Cut
    text: Cut into wedges and serve with the avocado. Pass the salsa at the table.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [salsa]
    dependsOn: [Flip]
dishSaverNote: The quesadillas bake together on one pan, so they are a little crunchier and less blistered.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Oil
    text: Line a sheet pan with foil. Rub the oil over the backs of the tortillas and lay them on it oiled side down, overhanging the rim.
    activeSeconds: 90
    equipment: [sheet pan]
    uses: [vegetable oil, flour tortillas]
  - label: Fill
    text: Shred the chicken over one half of each. Top with the corn, cumin, 1/4 tsp salt and the cheese, then fold and press flat.
    activeSeconds: 270
    equipment: [sheet pan]
    uses: [rotisserie chicken, frozen corn, ground cumin, 1/4 tsp salt, shredded Monterey Jack]
  - label: Bake
    text: Bake until the cheese melts and the undersides are golden.
    activeSeconds: 15
    timerSeconds: 420
    equipment: [sheet pan, oven]
    dependsOn: [Heat oven]
  - label: Avocado
    text: Halve the avocados and lime. Mash the avocado flesh on the board with the lime juice and 1/4 tsp salt. Taste, then spoon onto plates.
    activeSeconds: 160
    equipment: [cutting board]
    uses: [avocados, lime, 1/4 tsp salt]
  - label: Flip
    text: Turn the quesadillas, press them down and bake until crisp and hot in the middle.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [sheet pan, oven]
  - label: Cut
    text: Cut into wedges and serve with the avocado. Pass the salsa at the table.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [salsa]
    dependsOn: [Flip]
