title: German Cheese Spaetzle
description: The Alps' macaroni and cheese is chewy little egg noodles in long strings of Swiss cheese, with browned onions and a sharp salad.
cuisine: Central European
form: pasta
mainProtein: cheese
servings: 4
ingredients:
  - 12 oz spaetzle, from the pasta aisle
  - 8 oz Swiss cheese, bought shredded
  - 2 yellow onions
  - 3 tbsp butter
  - 1/2 cup heavy cream
  - 1/2 bunch chives
  - 1 head butter lettuce
  - 1 tbsp apple cider vinegar
  - 2 tbsp olive oil
  - 1 1/4 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Boil water
    text: Bring a half-full, covered pot of water to a boil with 3/4 tsp salt.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
    uses: [3/4 tsp salt]
  - label: Slice
    text: Thinly slice the onions and finely chop the chives.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [yellow onions, chives]
  - label: Onions
    text: Melt the butter in a large skillet on medium. Cook the onions with 1/4 tsp salt, stirring every few minutes, until deep brown. Add a splash of water if they catch.
    activeSeconds: 60
    timerSeconds: 1110
    equipment: [large skillet]
    uses: [butter, 1/4 tsp salt]
  - label: Spaetzle
    text: Boil the spaetzle until plump and tender.
    activeSeconds: 25
    timerSeconds: 720
    equipment: [large pot]
    uses: [spaetzle]
  - label: Salad
    text: Whisk the vinegar, oil and 1/4 tsp salt in a large bowl. Tear the lettuce on top without tossing.
    activeSeconds: 140
    equipment: [large bowl]
    uses: [apple cider vinegar, olive oil, 1/4 tsp salt, butter lettuce]
  - label: Melt
    text: Save a mug of the water and drain. Fold the spaetzle, cream, cheese and pepper in the pot on low until stringy, loosening with the water. Taste for salt.
    activeSeconds: 160
    equipment: [large pot, colander]
    uses: [heavy cream, Swiss cheese, black pepper]
  - label: Serve
    text: Heap the onions and chives on the spaetzle. Toss the salad and serve it alongside.
    activeSeconds: 60
    dependsOn: [Onions]
dishSaverNote: The onions simmer with the spaetzle, so they melt into a creamier sauce instead of sitting on top.
dishSaver:
  - label: Slice
    text: Thinly slice the onions.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [yellow onions]
  - label: Onions
    text: Melt the butter in a large, deep nonstick skillet on medium-high. Cook the onions with 1 tsp salt, stirring often, until well browned.
    activeSeconds: 50
    timerSeconds: 510
    equipment: [large skillet]
    uses: [butter, 1 tsp salt]
  - label: Kettle
    text: Boil 4 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [kettle]
  - label: Spaetzle
    text: Add the spaetzle and boiling water. Simmer on medium, partly covered and stirring now and then, until tender and nearly dry. Add a splash more if it sticks.
    activeSeconds: 40
    timerSeconds: 810
    equipment: [large skillet]
    uses: [spaetzle]
    dependsOn: [Kettle]
  - label: Salad
    text: Finely chop the chives. Cut the lettuce into one wedge per person, set on plates and sprinkle with the vinegar, oil and 1/4 tsp salt.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [chives, butter lettuce, apple cider vinegar, olive oil, 1/4 tsp salt]
  - label: Melt
    text: On low, fold in the cream, cheese and pepper until stringy. Taste for salt, scatter with the chives and serve beside the salad.
    activeSeconds: 140
    equipment: [large skillet]
    uses: [heavy cream, Swiss cheese, black pepper]
