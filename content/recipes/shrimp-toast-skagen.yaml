title: Swedish Shrimp Toasts
description: Toast Skagen is cold, sweet shrimp in dill and horseradish cream, piled high on hot bread fried in butter.
cuisine: Nordic
form: sandwich
mainProtein: shellfish
servings: 4
ingredients:
  - 1 lb cooked shrimp, small, bought peeled
  - 8 slices white bread
  - 3 tbsp butter, soft
  - 1/4 cup mayonnaise
  - 1/3 cup sour cream
  - 1 tbsp prepared horseradish
  - 1/2 bunch dill
  - 1 lemon
  - 6 radishes
  - 1/2 English cucumber
  - 1/2 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Slice
    text: Thinly slice the radishes and cucumber and sprinkle with 1/4 tsp salt. Chop the dill. Zest the lemon and cut it into wedges.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [radishes, English cucumber, 1/4 tsp salt, dill, lemon]
  - label: Fry bread
    text: Melt the butter in two skillets over medium heat. Turn the bread in it to coat both sides, then fry until golden underneath.
    activeSeconds: 110
    timerSeconds: 130
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [butter, white bread]
  - label: Dill cream
    text: Stir together the mayonnaise, sour cream, horseradish, lemon zest, pepper, 1/4 tsp salt and most of the dill.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [mayonnaise, sour cream, prepared horseradish, black pepper, 1/4 tsp salt]
  - label: Flip
    text: Flip the bread and brown the other side.
    activeSeconds: 30
    timerSeconds: 110
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Shrimp
    text: Press the cooked shrimp very dry in paper towels and fold them into the cream with lemon juice to taste.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [cooked shrimp]
  - label: Pile
    text: Shingle the cucumber and radishes on the toasts and heap the shrimp on top. Finish with the remaining dill and lemon wedges.
    activeSeconds: 150
    dependsOn: [Flip]
dishSaverNote: The bread is toasted instead of fried, and the vegetables are grated into the salad.
dishSaver:
  - label: Grate
    text: Coarsely grate the cucumber and radishes into a large bowl. Toss with the salt and leave until they weep.
    activeSeconds: 170
    timerSeconds: 300
    equipment: [large bowl]
    uses: [English cucumber, radishes, salt]
  - label: Toast
    text: Toast the bread in batches until deep gold, buttering each slice to the edges while it is hot.
    activeSeconds: 480
    equipment: [toaster]
    uses: [white bread, butter]
  - label: Slaw
    text: Squeeze the vegetables hard and pour off the liquid. Stir in the mayonnaise, sour cream, horseradish and pepper. Grate in the lemon zest.
    activeSeconds: 170
    equipment: [large bowl]
    uses: [mayonnaise, sour cream, prepared horseradish, black pepper, lemon]
  - label: Pile
    text: Dry the cooked shrimp well and fold them in with the torn dill and lemon juice to taste. Heap onto the toasts.
    activeSeconds: 200
    equipment: [large bowl]
    uses: [cooked shrimp, dill]
