title: Sticky Tofu and Broccoli
description: A dusting of cornstarch gives tofu a crackly crust that grabs every drop of a garlicky maple-soy glaze.
cuisine: Chinese
form: stir-fry
mainProtein: tofu
servings: 4
ingredients:
  - 1 lb extra-firm tofu
  - 12 oz broccoli florets
  - 3 tbsp cornstarch
  - 1/2 tsp salt
  - 3 tbsp vegetable oil
  - 4 tbsp soy sauce
  - 4 tbsp maple syrup
  - 2 tbsp rice vinegar
  - 2 tsp sriracha, at the table
  - 3 cloves garlic
  - 4 cups cooked rice, from microwave pouches
  - 1 tbsp sesame seeds
substitutions:
  - { replace: sesame seeds, with: [nothing] }
quickest:
  - label: Cube
    text: Press the tofu firmly between towels, then cut it into 1-inch cubes.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [extra-firm tofu]
  - label: Coat
    text: Heat the oil in a large nonstick skillet over medium-high. Meanwhile, toss the tofu with the cornstarch and salt.
    activeSeconds: 90
    equipment: [medium bowl, large skillet]
    uses: [vegetable oil, cornstarch, salt]
  - label: Fry tofu
    text: Spread the tofu in the skillet and leave it until deep gold underneath.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
  - label: Broccoli
    text: Microwave the broccoli with 3 tbsp water in a covered large bowl until bright green and barely tender.
    activeSeconds: 40
    timerSeconds: 210
    equipment: [microwave, large bowl]
    uses: [broccoli florets]
  - label: Sauce
    text: Grate the garlic into the starchy tofu bowl. Stir in the soy sauce, maple syrup, vinegar and 1/4 cup water.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [garlic, soy sauce, maple syrup, rice vinegar]
  - label: Turn tofu
    text: Turn the cubes and fry until crisp on the second side.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Take out the broccoli and microwave the vented rice pouches until hot.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Lift the broccoli into the skillet, add the sauce and toss until thick and shiny. Serve on the rice. Scatter with the sesame seeds. Pass the sriracha at the table.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [sesame seeds, sriracha]
    dependsOn: [Broccoli, Rice]
dishSaver:
  - label: Broccoli
    text: Put the broccoli and 1/3 cup water in a large nonstick skillet. Cover and steam on medium-high until bright green and barely tender.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [large skillet]
    uses: [broccoli florets]
  - label: Tear tofu
    text: Squeeze the tofu dry in a towel and tear it into craggy bites over a bowl. Toss with the cornstarch and salt.
    activeSeconds: 240
    equipment: [medium bowl]
    uses: [extra-firm tofu, cornstarch, salt]
  - label: Fry tofu
    text: Tip the broccoli onto a dinner plate. Dry the skillet and heat the oil in it on medium-high. Spread in the tofu and leave it until deep gold underneath.
    activeSeconds: 105
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Sauce
    text: Grate the garlic into the starchy tofu bowl. Stir in the soy sauce, maple syrup, vinegar and 1/4 cup water.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [garlic, soy sauce, maple syrup, rice vinegar]
  - label: Turn tofu
    text: Turn the cubes and fry until crisp on the second side.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Return the broccoli, add the sauce and toss until hot, thick and shiny. Serve on the rice. Scatter with the sesame seeds. Pass the sriracha at the table.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [sesame seeds, sriracha]
    dependsOn: [Rice]
