title: Cowboy Caviar Salad
description: The Texas party dip promoted to dinner. Warm cumin dressing soaks into the beans in minutes, and tortilla chips stand in for forks.
cuisine: American
form: salad
mainProtein: legume
servings: 4
ingredients:
  - 1 (15 oz) can black-eyed peas
  - 1 (15 oz) can black beans
  - 1 1/2 cups frozen corn
  - 1 red bell pepper
  - 1 jalapeño, at the table
  - 4 scallions
  - 2 avocados
  - 1/2 bunch cilantro
  - 4 tbsp olive oil
  - 4 tbsp red wine vinegar
  - 1 1/2 tsp ground cumin
  - 2 tsp sugar
  - 3/4 tsp salt
  - 8 oz tortilla chips
quickest:
  - label: Sizzle corn
    text: Put the oil, cumin and frozen corn in a skillet on medium-high. Cook, stirring once, until the corn is hot through and sizzling.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large skillet]
    uses: [olive oil, ground cumin, frozen corn]
  - label: Rinse beans
    text: Rinse the black-eyed peas and black beans and shake dry. Toss in a large bowl with the vinegar, sugar and salt.
    activeSeconds: 170
    equipment: [colander, large bowl]
    uses: [black-eyed peas, black beans, red wine vinegar, sugar, salt]
  - label: Marinate
    text: Scrape the hot corn and all its oil over the beans. Stir and leave to soak.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large bowl]
    dependsOn: [Sizzle corn]
  - label: Dice
    text: Dice the bell pepper and avocados to the size of the beans. Finely chop the scallions and cilantro. Mince the jalapeño and keep it apart.
    activeSeconds: 450
    equipment: [cutting board]
    uses: [red bell pepper, avocados, jalapeño, scallions, cilantro]
  - label: Fold
    text: Fold the vegetables into the beans and taste for salt. Spoon into bowls and ring with chips for scooping. Pass the jalapeño at the table.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [tortilla chips, jalapeño]
dishSaverNote: The pepper and corn are lightly pickled, so the salad is softer and tangier.
dishSaver:
  - label: Chop
    text: Finely dice the bell pepper and slice the scallions. Mince the jalapeño and keep it apart.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [red bell pepper, jalapeño, scallions]
  - label: Quick pickle
    text: Stir the bell pepper and scallions in a microwave-safe serving bowl with the corn, vinegar, cumin, sugar and salt. Microwave until steaming.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [microwave, large bowl]
    uses: [frozen corn, red wine vinegar, ground cumin, sugar, salt]
  - label: Rinse beans
    text: Rinse the black-eyed peas and black beans and shake them dry.
    activeSeconds: 150
    equipment: [colander]
    uses: [black-eyed peas, black beans]
  - label: Marinate
    text: Stir the beans and oil into the warm pickle and leave until barely warm.
    activeSeconds: 30
    timerSeconds: 360
    equipment: [large bowl]
    uses: [olive oil]
  - label: Avocados
    text: Dice the avocados and chop the cilantro.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [avocados, cilantro]
  - label: Fold
    text: Fold in the avocado and cilantro. Taste for salt and serve with the chips for scooping. Pass the jalapeño at the table.
    activeSeconds: 60
    equipment: [large bowl]
    uses: [tortilla chips, jalapeño]
