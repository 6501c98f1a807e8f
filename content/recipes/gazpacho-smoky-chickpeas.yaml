title: Gazpacho with Smoky Chickpeas
description: Cold, sharp tomato soup, rich with olive oil, becomes dinner under a hot heap of paprika-fried chickpeas. Use the ripest tomatoes you can find.
cuisine: Spanish
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 2 lb tomatoes
  - 1 English cucumber
  - 1 red bell pepper
  - 1 clove garlic
  - 2 (15 oz) cans chickpeas, drained
  - 8 tbsp olive oil
  - 2 tbsp sherry vinegar
  - 1 1/2 tsp smoked paprika
  - 1/2 tsp ground cumin
  - 1 1/2 tsp salt
quickest:
  - label: Chickpeas
    text: Heat 3 tbsp oil in a large skillet over medium heat. Pat the chickpeas dry and fry them, shaking now and then, until blistered and golden.
    activeSeconds: 160
    timerSeconds: 570
    equipment: [large skillet]
    batchServings: 6
    uses: [3 tbsp olive oil, chickpeas]
  - label: Chop
    text: Finely dice a third of the cucumber for the top. Cut the rest into chunks, along with the cored tomatoes and pepper. Peel the garlic.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [English cucumber, tomatoes, red bell pepper, garlic]
  - label: Blend
    text: Blend the chunks, garlic, vinegar, 5 tbsp oil and 1 1/4 tsp salt until very smooth, in batches if needed. Blend in 1 1/2 cups ice to chill it.
    activeSeconds: 270
    equipment: [blender]
    uses: [sherry vinegar, 5 tbsp olive oil, 1 1/4 tsp salt]
  - label: Spice
    text: Off the heat, toss the chickpeas with the paprika, cumin and 1/4 tsp salt.
    activeSeconds: 40
    equipment: [large skillet]
    uses: [smoked paprika, ground cumin, 1/4 tsp salt]
  - label: Serve
    text: Taste the soup for salt and vinegar, as cold dulls both. Pour it into shallow bowls and pile the hot chickpeas and diced cucumber in the middle.
    activeSeconds: 75
    dependsOn: [Spice]
dishSaverNote: There is no diced cucumber on top, as all of it goes into the soup.
dishSaver:
  - label: Chickpeas
    text: Heat 3 tbsp oil in a large skillet over medium heat. Pat the chickpeas dry and fry them, shaking now and then, until blistered and golden.
    activeSeconds: 160
    timerSeconds: 570
    equipment: [large skillet]
    batchServings: 6
    uses: [3 tbsp olive oil, chickpeas]
  - label: Tear
    text: Over the blender, pull the tomatoes and pepper into chunks, leaving out the cores and the pepper's seeds. Snap in the cucumber and add the peeled garlic. Pulse to make room whenever it fills.
    activeSeconds: 270
    equipment: [blender]
    uses: [tomatoes, red bell pepper, English cucumber, garlic]
  - label: Blend
    text: Add the vinegar, 5 tbsp oil and 1 1/4 tsp salt and blend until very smooth. Blend in 1 1/2 cups ice to chill it.
    activeSeconds: 270
    equipment: [blender]
    uses: [sherry vinegar, 5 tbsp olive oil, 1 1/4 tsp salt]
  - label: Spice
    text: Off the heat, toss the chickpeas with the paprika, cumin and 1/4 tsp salt.
    activeSeconds: 40
    equipment: [large skillet]
    uses: [smoked paprika, ground cumin, 1/4 tsp salt]
  - label: Serve
    text: Taste the soup for salt and vinegar, as cold dulls both. Pour it into shallow bowls and pile the hot chickpeas in the middle.
    activeSeconds: 75
    dependsOn: [Spice]
