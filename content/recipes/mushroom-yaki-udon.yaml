title: Mushroom Yaki Udon
description: Fat, chewy udon fried with deeply browned shiitakes and sweet cabbage, with pickled ginger to cut through the peppery soy glaze.
cuisine: Japanese
form: noodles
mainProtein: vegetable
servings: 4
ingredients:
  - 28 oz udon noodles, the precooked kind
  - 10 oz shiitake mushrooms
  - 14 oz coleslaw mix
  - 4 scallions
  - 3 tbsp vegetable oil
  - 4 tbsp soy sauce
  - 3 tbsp mirin
  - 1 tbsp toasted sesame oil
  - 1/2 tsp black pepper
  - 2 tbsp pickled ginger
  - 1 sheet nori
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Kettle
    text: Put a full kettle on to boil.
    activeSeconds: 25
    timerSeconds: 240
    equipment: [kettle]
  - label: Slice
    text: Stem the shiitakes and slice them thickly. Cut the scallions into 2-inch lengths.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [shiitake mushrooms, scallions]
  - label: Mushrooms
    text: Heat the vegetable oil in a wok on high. Add the shiitakes and let them brown, stirring only once.
    activeSeconds: 75
    timerSeconds: 210
    equipment: [wok]
    batchServings: 6
    uses: [vegetable oil, shiitake mushrooms]
  - label: Loosen udon
    text: Cover the udon with boiling water in a large bowl, tease the strands apart and drain.
    activeSeconds: 150
    equipment: [large bowl, colander]
    uses: [udon noodles]
    dependsOn: [Kettle]
  - label: Cabbage
    text: Add the coleslaw mix and scallions to the wok and toss until wilted but still crunchy.
    activeSeconds: 150
    equipment: [wok]
    continuesBatch: true
    uses: [coleslaw mix, scallions]
  - label: Fry udon
    text: Add the udon, soy sauce, mirin and pepper. Toss until the wok is dry and the noodles begin to catch.
    activeSeconds: 180
    equipment: [wok]
    continuesBatch: true
    uses: [soy sauce, mirin, black pepper]
  - label: Serve
    text: Drizzle with the sesame oil and top with the pickled ginger and torn nori.
    activeSeconds: 75
    uses: [toasted sesame oil, pickled ginger, nori]
dishSaver:
  - label: Mushrooms
    text: Stem the shiitakes and tear the caps into a wok. Add the vegetable oil and cook on medium-high until well browned.
    activeSeconds: 240
    timerSeconds: 330
    equipment: [wok]
    batchServings: 6
    uses: [shiitake mushrooms, vegetable oil]
  - label: Steam udon
    text: Layer on the coleslaw mix, then the blocks of udon. Add the mirin and 1/3 cup water, cover and steam until the noodles fall apart.
    activeSeconds: 75
    timerSeconds: 240
    equipment: [wok]
    continuesBatch: true
    uses: [coleslaw mix, udon noodles, mirin]
  - label: Fry dry
    text: Uncover and snip in the scallions. Add the soy sauce and pepper and toss on high until the liquid is gone and the noodles sizzle.
    activeSeconds: 300
    equipment: [wok]
    continuesBatch: true
    uses: [scallions, soy sauce, black pepper]
  - label: Serve
    text: Drizzle with the sesame oil and top with the pickled ginger and torn nori.
    activeSeconds: 75
    uses: [toasted sesame oil, pickled ginger, nori]
