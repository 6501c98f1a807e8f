title: Tuna, White Bean and Celery Salad
description: Creamy beans and oil-packed tuna against crunchy celery, bitter radicchio and quickly pickled onion. The stove stays off.
cuisine: Italian
form: salad
mainProtein: fish
servings: 4
ingredients:
  - 3 (5 oz) cans tuna, oil-packed, drained
  - 2 (15 oz) cans cannellini beans, drained
  - 4 stalks celery
  - 6 oz radicchio
  - 1/2 red onion
  - 1/2 bunch parsley
  - 2 tbsp capers
  - 1 lemon
  - 2 tbsp red wine vinegar
  - 5 tbsp olive oil
  - 1/2 tsp salt
  - 1/2 tsp black pepper
quickest:
  - label: Pickle onion
    text: Slice the onion paper thin. Scrunch it with the vinegar and 1/4 tsp salt in a small bowl and leave until pink.
    activeSeconds: 100
    timerSeconds: 420
    equipment: [small bowl]
    uses: [red onion, red wine vinegar, 1/4 tsp salt]
  - label: Slice
    text: Slice the celery thinly on a slant. Shred the radicchio, roughly chop the parsley and halve the lemon.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [celery, radicchio, parsley, lemon]
  - label: Dress beans
    text: Rinse the beans and shake them dry. Toss in a large bowl with the oil, lemon juice, capers, pepper and 1/4 tsp salt.
    activeSeconds: 180
    equipment: [large bowl, colander]
    uses: [cannellini beans, olive oil, lemon, capers, black pepper, 1/4 tsp salt]
  - label: Toss
    text: Fold in the sliced vegetables, parsley and the onion with its vinegar. Taste for salt. Break the tuna over the top in large pieces.
    activeSeconds: 210
    equipment: [large bowl]
    uses: [tuna]
    dependsOn: [Pickle onion]
dishSaverNote: Some of the tuna is mashed into the dressing, so the salad is creamier, and it is served in radicchio leaves.
dishSaver:
  - label: Dice
    text: Finely dice the onion and celery, so that the marinade can soften them. Halve the lemon.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [red onion, celery, lemon]
  - label: Marinate
    text: Stir them in the serving bowl with the vinegar, lemon juice, capers, salt and pepper. Drain the beans against their lids, add them and let stand.
    activeSeconds: 180
    timerSeconds: 600
    equipment: [large bowl]
    uses: [red wine vinegar, lemon, capers, salt, black pepper, cannellini beans]
  - label: Dressing
    text: Push the beans aside. Mash a third of the tuna with the oil into the pooled juices to make a creamy dressing, then stir it through.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [1 can tuna, olive oil]
  - label: Fill leaves
    text: Fold in the remaining tuna and torn parsley. Taste for salt. Pull the radicchio into whole leaves and spoon the salad into them.
    activeSeconds: 180
    equipment: [large bowl]
    uses: [parsley, radicchio, 2 cans tuna]
