title: Ham and Cheese Buckwheat Crêpes
description: Brittany's galette complète is a lacy, nutty crêpe folded around ham, melted Gruyère and a runny egg, with a sharp green salad.
cuisine: French
form: eggs
mainProtein: pork
servings: 4
ingredients:
  - 1 cup buckwheat flour
  - 5 eggs
  - 6 oz deli ham, thinly sliced
  - 6 oz Gruyère, bought shredded
  - 2 tbsp butter
  - 5 oz baby arugula
  - 1 tbsp red wine vinegar
  - 2 tsp Dijon mustard
  - 2 tbsp olive oil
  - 1/2 tsp salt
quickest:
  - label: Batter
    text: Whisk the buckwheat flour, 1 egg, the salt and 1 1/3 cups water hard until bubbly and as thin as cream. Let it rest.
    activeSeconds: 130
    timerSeconds: 180
    equipment: [medium bowl]
    uses: [buckwheat flour, 1 egg, salt]
  - label: Dressing
    text: Whisk the mustard, vinegar and oil in a large bowl and taste it. Pile the arugula on top without tossing.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [Dijon mustard, red wine vinegar, olive oil, baby arugula]
  - label: Heat pans
    text: Heat two large nonstick skillets on medium-high.
    activeSeconds: 15
    timerSeconds: 75
    equipment: [large skillet, second skillet]
  - label: Crêpes
    text: Melt a little butter in each skillet, pour in a ladleful of batter and tilt to cover the base thinly. Cook until the top is dry and the edge lifts.
    activeSeconds: 110
    equipment: [large skillet, second skillet]
    uses: [butter]
    dependsOn: [Batter]
  - label: Fill
    text: Give each its share of Gruyère and ham, then crack an egg in the middle and spread its white. Cover and cook on medium until the white is set.
    activeSeconds: 60
    timerSeconds: 170
    equipment: [large skillet, second skillet]
    uses: [Gruyère, deli ham, 4 eggs]
  - label: Fold
    text: Fold in four edges to frame the yolk. Slide each onto a plate and send it to the table while crisp.
    activeSeconds: 45
    equipment: [large skillet, second skillet]
  - label: Salad
    text: Toss the salad and send it out too.
    activeSeconds: 30
    equipment: [large bowl]
  - label: Repeat
    text: Butter the skillets again. Cook, fill and fold any more crêpes in the same way, two at a time, to make one per person.
    activeSeconds: 370
    prepSeconds: 370
    equipment: [large skillet, second skillet]
dishSaverNote: The crêpes come from one pan, so serve each as it is ready, and the mustard goes inside them.
dishSaver:
  - label: Batter
    text: Whisk the buckwheat flour, 1 egg, the salt and 1 1/3 cups water hard until bubbly and as thin as cream. Let it rest.
    activeSeconds: 130
    timerSeconds: 180
    equipment: [medium bowl]
    uses: [buckwheat flour, 1 egg, salt]
  - label: Salad
    text: Divide the arugula among the plates. Leave it undressed for now, so that it stays crisp.
    activeSeconds: 50
    uses: [baby arugula]
  - label: Heat pan
    text: Heat a large nonstick skillet on medium-high.
    activeSeconds: 15
    timerSeconds: 75
    equipment: [large skillet]
  - label: Crêpe
    text: Melt a little butter in the skillet, pour in a ladleful of batter and tilt to cover the base thinly. Cook until the top is dry and the edge lifts.
    activeSeconds: 85
    equipment: [large skillet]
    uses: [butter]
    dependsOn: [Batter]
  - label: Fill
    text: Add one share of mustard, Gruyère and ham. Crack an egg in the middle and spread its white. Cover and cook on medium until the white is set.
    activeSeconds: 40
    timerSeconds: 170
    equipment: [large skillet]
    uses: [Dijon mustard, Gruyère, deli ham, 4 eggs]
  - label: Fold
    text: Fold in four edges to frame the yolk. Slide it onto a plate, sprinkle the salad with its share of the oil and vinegar, and serve while crisp.
    activeSeconds: 40
    equipment: [large skillet]
    uses: [olive oil, red wine vinegar]
  - label: Repeat
    text: Butter the skillet again. Cook, fill and fold any more crêpes in the same way, one at a time, to make one per person.
    activeSeconds: 900
    prepSeconds: 900
    equipment: [large skillet]
