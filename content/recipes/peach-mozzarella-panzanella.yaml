title: Peach and Mozzarella Panzanella
description: Salted tomatoes and peaches give up enough juice to dress the whole salad, and craggy toasted bread drinks it up.
cuisine: Italian
form: salad
mainProtein: cheese
servings: 4
ingredients:
  - 10 oz ciabatta
  - 1 1/2 lb tomatoes
  - 2 peaches
  - 8 oz fresh mozzarella
  - 1 shallot
  - 1/2 bunch basil
  - 6 tbsp olive oil
  - 2 tbsp red wine vinegar
  - 1 tsp salt
  - 1/4 tsp black pepper
substitutions:
  - { replace: ciabatta, with: [] }
quickest:
  - label: Fry bread
    text: Tear the ciabatta into a large skillet. Toss with 3 tbsp oil and 1/4 tsp salt and toast over medium heat, turning now and then, until golden.
    activeSeconds: 130
    timerSeconds: 540
    equipment: [large skillet]
    batchServings: 4
    uses: [ciabatta, 3 tbsp olive oil, 1/4 tsp salt]
  - label: Cut
    text: Cut the tomatoes and pitted peaches into wedges. Slice the shallot very thinly.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [tomatoes, peaches, shallot]
  - label: Draw juices
    text: Toss them in a large bowl with the vinegar and 3/4 tsp salt, squeezing a few tomato wedges. Leave until the juices pool.
    activeSeconds: 50
    timerSeconds: 180
    equipment: [large bowl]
    uses: [red wine vinegar, 3/4 tsp salt]
  - label: Soak
    text: Add the hot bread and 3 tbsp oil. Turn everything with your hands until the bread is stained pink at the edges.
    activeSeconds: 60
    equipment: [large bowl]
    uses: [3 tbsp olive oil]
    dependsOn: [Fry bread]
  - label: Finish
    text: Tear the mozzarella and basil over the salad and add the pepper. Taste for salt and vinegar.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [fresh mozzarella, basil, black pepper]
dishSaverNote: The bread is toasted dry instead of fried, so it is lighter and softens sooner.
dishSaver:
  - label: Toast
    text: Split the ciabatta into pieces that fit the toaster and toast until deep gold, in batches if needed.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [toaster]
    uses: [ciabatta]
  - label: Cut
    text: Cut the tomatoes and pitted peaches into wedges. Slice the shallot very thinly.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [tomatoes, peaches, shallot]
  - label: Draw juices
    text: Toss them in a large bowl with the vinegar and salt, squeezing a few tomato wedges. Leave until the juices pool.
    activeSeconds: 50
    timerSeconds: 180
    equipment: [large bowl]
    uses: [red wine vinegar, salt]
  - label: Soak
    text: Tear in the toast and add the oil. Turn everything with your hands until the bread is stained pink at the edges.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [olive oil]
    dependsOn: [Toast]
  - label: Finish
    text: Tear the mozzarella and basil over the salad and add the pepper. Taste for salt and vinegar.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [fresh mozzarella, basil, black pepper]
