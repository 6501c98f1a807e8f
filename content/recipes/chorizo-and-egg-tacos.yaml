title: Chorizo and Egg Tacos
description: Eggs scrambled softly in brick-red chorizo drippings, with fresh tomato salsa and salty cotija.
cuisine: Mexican
form: eggs
mainProtein: egg
servings: 4
ingredients:
  - 9 oz Mexican chorizo
  - 8 eggs
  - 1/4 tsp salt
  - 3 plum tomatoes
  - 3 scallions
  - 1 jalapeño, at the table
  - 1 lime
  - 8 small flour tortillas
  - 2 oz cotija
substitutions:
  - { replace: flour tortillas, with: [corn tortillas] }
quickest:
  - label: Chorizo
    text: Squeeze the chorizo from its casing into a nonstick skillet on medium and wash your hands. Break it up and fry until crisp at the edges and 160°F.
    activeSeconds: 120
    timerSeconds: 390
    equipment: [large skillet]
    uses: [Mexican chorizo]
  - label: Salsa
    text: Dice the tomatoes and slice the scallions. Toss with the juice of the lime and the salt. Thinly slice the jalapeño and keep it apart.
    activeSeconds: 300
    equipment: [cutting board, small bowl]
    uses: [plum tomatoes, scallions, jalapeño, lime, salt]
  - label: Beat eggs
    text: Beat the eggs until no streaks remain.
    activeSeconds: 100
    equipment: [medium bowl]
    uses: [eggs]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until hot and soft.
    activeSeconds: 20
    timerSeconds: 45
    equipment: [microwave]
    uses: [flour tortillas]
  - label: Scramble
    text: Turn the heat to medium-low and pour the eggs over the chorizo. Fold slowly into big curds until just set.
    activeSeconds: 150
    equipment: [large skillet]
  - label: Fill
    text: Pile into the tortillas, spoon on the salsa and crumble the cotija over. Pass the jalapeño at the table.
    activeSeconds: 90
    uses: [cotija, jalapeño]
    dependsOn: [Tortillas]
dishSaverNote: The salsa is cooked into the filling instead of spooned on fresh.
dishSaver:
  - label: Chorizo
    text: Squeeze the chorizo from its casing into a nonstick skillet on medium-high and wash your hands. Crumble and fry until browned and 160°F.
    activeSeconds: 120
    timerSeconds: 360
    equipment: [large skillet]
    uses: [Mexican chorizo]
  - label: Chop
    text: Dice the tomatoes, slice the scallions and quarter the lime. Slice the jalapeño and keep it apart.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [plum tomatoes, scallions, jalapeño, lime]
  - label: Cook salsa
    text: Add the tomatoes, scallions and salt to the chorizo. Cook until jammy and nearly dry.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet]
    uses: [salt]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until hot. Leave them wrapped.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [flour tortillas]
  - label: Eggs
    text: On medium-low, crack the eggs straight into the skillet. Let the whites cloud, then break the yolks and fold until marbled and set.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [eggs]
  - label: Fill
    text: Pile into the tortillas, crumble the cotija over and finish with a squeeze of lime. Pass the jalapeño at the table.
    activeSeconds: 90
    uses: [cotija, jalapeño]
    dependsOn: [Tortillas]
