title: Tuna Mayo Rice Bowls
description: Japan's favorite rice ball filling in a bowl. Creamy soy tuna over hot rice, with edamame, sweet corn and crisp nori.
cuisine: Japanese
form: bowl
mainProtein: fish
servings: 4
ingredients:
  - 3 (5 oz) cans tuna, drained
  - 6 tbsp mayonnaise
  - 2 tbsp soy sauce
  - 1 tbsp rice vinegar
  - 8 oz frozen shelled edamame
  - 1 1/2 cups frozen corn
  - 2 sheets nori
  - 4 cups cooked rice, from microwave pouches
  - 1/4 tsp salt
quickest:
  - label: Vegetables
    text: Put the edamame, corn, salt and 1/2 cup water in a saucepan on high. Cover and boil until hot and tender.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [saucepan]
    uses: [frozen shelled edamame, frozen corn, salt]
  - label: Tuna
    text: Mash the tuna with the mayonnaise, vinegar and 1 tbsp soy sauce until creamy. Taste for salt.
    activeSeconds: 195
    equipment: [medium bowl]
    uses: [tuna, mayonnaise, rice vinegar, 1 tbsp soy sauce]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Drain
    text: Drain the vegetables against the lid and toss them with 1 tbsp soy sauce.
    activeSeconds: 40
    equipment: [saucepan]
    uses: [1 tbsp soy sauce]
  - label: Serve
    text: Top bowls of rice with the vegetables and a scoop of tuna. Tear the nori over them at the last moment, so that it stays crisp.
    activeSeconds: 90
    uses: [nori]
    dependsOn: [Rice]
dishSaver:
  - label: Vegetables
    text: Put the edamame, corn, salt and 1/2 cup water in a saucepan on high. Cover and boil until hot and tender.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [saucepan]
    uses: [frozen shelled edamame, frozen corn, salt]
  - label: Tuna
    text: In one of the dinner bowls, mash the tuna with the mayonnaise, vinegar and 1 tbsp soy sauce until creamy. Taste for salt and divide it among the bowls.
    activeSeconds: 225
    uses: [tuna, mayonnaise, rice vinegar, 1 tbsp soy sauce]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Drain the vegetables against the lid and toss with 1 tbsp soy sauce. Spoon them and the rice in beside the tuna, and tear the nori on top.
    activeSeconds: 135
    equipment: [saucepan]
    uses: [1 tbsp soy sauce, nori]
    dependsOn: [Rice]
