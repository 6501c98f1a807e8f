title: Cobb Salad
description: Chicken, bacon, egg, avocado and blue cheese in rows over romaine, so that everyone can take the parts they like.
cuisine: American
form: salad
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb chicken cutlets, bought thin
  - 6 slices bacon
  - 4 eggs
  - 1 head romaine
  - 1 avocado
  - 10 oz cherry tomatoes
  - 3 oz blue cheese
  - 2 tbsp red wine vinegar
  - 2 tsp Dijon mustard
  - 5 tbsp olive oil
  - 3/4 tsp salt
substitutions:
  - { replace: blue cheese, with: [feta, nothing] }
quickest:
  - label: Eggs
    text: Put the eggs in a saucepan with 1/2 inch of water. Cover, bring to a boil and steam on medium until hard-cooked.
    activeSeconds: 45
    timerSeconds: 780
    equipment: [saucepan]
    uses: [eggs]
  - label: Bacon
    text: Fry the bacon in a skillet on medium, turning once, until crisp. Drain it on paper towels.
    activeSeconds: 45
    timerSeconds: 510
    equipment: [second skillet]
    batchServings: 6
    uses: [bacon]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Season the chicken with 1/2 tsp salt and wash your hands. Sear, turning once, until golden and 165°F.
    activeSeconds: 130
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 6
    uses: [1 tbsp olive oil, chicken cutlets, 1/2 tsp salt]
  - label: Chop
    text: Chop the romaine, halve the tomatoes and dice the avocado.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [romaine, cherry tomatoes, avocado]
  - label: Dress
    text: Whisk the vinegar, mustard, 4 tbsp oil and 1/4 tsp salt in a wide serving bowl and taste it. Pile the romaine on top without tossing.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [red wine vinegar, Dijon mustard, 4 tbsp olive oil, 1/4 tsp salt, romaine]
  - label: Dice
    text: Dice the chicken and crumble the bacon.
    activeSeconds: 120
    equipment: [cutting board, large skillet, second skillet]
  - label: Peel
    text: Chill the eggs under cold running water, then peel and quarter them.
    activeSeconds: 190
    equipment: [cutting board, saucepan]
  - label: Arrange
    text: Toss the lettuce. Top it with rows of chicken, bacon, eggs, tomatoes, blue cheese and avocado.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [blue cheese]
dishSaver:
  - label: Eggs
    text: Put the eggs in a large, deep skillet with 1/2 inch of water. Cover tightly, bring to a boil and steam on medium-low until just hard-cooked.
    activeSeconds: 45
    timerSeconds: 720
    equipment: [large skillet]
    uses: [eggs]
  - label: Chop
    text: Chop the romaine, halve the tomatoes and dice the avocado.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [romaine, cherry tomatoes, avocado]
  - label: Dressing
    text: Whisk the vinegar, mustard, oil and 1/4 tsp salt in a wide serving bowl and taste it. Pile the romaine on top without tossing.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [red wine vinegar, Dijon mustard, olive oil, 1/4 tsp salt, romaine]
  - label: Bacon
    text: Cool the eggs under the tap and set them aside. Dry the skillet and fry the bacon on medium-high, turning once, until crisp. Drain it on paper towels.
    activeSeconds: 70
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [bacon]
  - label: Sear
    text: Pour off all but a film of fat. Season the chicken with 1/2 tsp salt and wash your hands. Sear, turning once, until golden and 165°F.
    activeSeconds: 70
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 6
    uses: [chicken cutlets, 1/2 tsp salt]
  - label: Peel
    text: Peel and quarter the eggs.
    activeSeconds: 160
    equipment: [cutting board]
  - label: Arrange
    text: Dice the chicken and toss the lettuce. Top it with rows of chicken, crumbled bacon, eggs, tomatoes, blue cheese and avocado.
    activeSeconds: 180
    equipment: [cutting board, large bowl, large skillet]
    uses: [blue cheese]
