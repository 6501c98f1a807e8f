title: Salmon Sinigang
description: The great sour soup of the Philippines. Tamarind and tomato make a mouthwatering broth for rich salmon, daikon and greens.
cuisine: Filipino
form: soup
mainProtein: fish
servings: 4
ingredients:
  - 1 1/4 lb salmon fillets, skinless
  - 4 tbsp tamarind paste, the pourable kind
  - 12 oz tomatoes
  - 1 yellow onion
  - 8 oz daikon
  - 6 oz green beans, bought trimmed
  - 1 jalapeño, at the table
  - 5 oz baby spinach
  - 3 tbsp fish sauce
  - 1/2 tsp salt
  - 1 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Kettle
    text: Put 6 cups water on to boil in a kettle.
    activeSeconds: 25
    timerSeconds: 330
    equipment: [kettle]
  - label: Wedges
    text: Cut the onion and tomatoes into thin wedges.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, tomatoes]
  - label: Soften
    text: Fry the onion and tomatoes in the oil in a large pot on medium-high until the tomatoes break down.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large pot]
    uses: [vegetable oil, yellow onion, tomatoes]
  - label: Slice
    text: Peel the daikon and cut it into thin coins. Halve the beans. Thinly slice the jalapeño and set it aside, off the board.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [daikon, green beans, jalapeño]
  - label: Simmer
    text: Add the boiling water, tamarind, fish sauce, daikon and beans. Simmer until the daikon is translucent.
    activeSeconds: 60
    timerSeconds: 390
    equipment: [large pot]
    uses: [tamarind paste, fish sauce]
    dependsOn: [Kettle]
  - label: Salt salmon
    text: Cut the salmon into 2-inch chunks and toss with the salt. Wash your hands.
    activeSeconds: 120
    equipment: [cutting board, medium bowl]
    uses: [salmon fillets, salt]
  - label: Poach
    text: Slip the salmon into the soup and pile the spinach on top. Cover and cook on low until the fish is opaque and flakes.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large pot]
    uses: [baby spinach]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the broth, which should be boldly sour. Ladle into bowls and serve with the rice. Pass the jalapeño at the table.
    activeSeconds: 75
    uses: [jalapeño]
    dependsOn: [Poach, Rice]
dishSaverNote: The fish is poached whole and broken up, so it comes out in flakes instead of chunks.
dishSaver:
  - label: Kettle
    text: Put 6 cups water on to boil in a kettle.
    activeSeconds: 25
    timerSeconds: 330
    equipment: [kettle]
  - label: Wedges
    text: Cut the onion and tomatoes into thin wedges.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, tomatoes]
  - label: Soften
    text: Fry the onion and tomatoes in the oil in a large pot on medium-high until the tomatoes break down.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large pot]
    uses: [vegetable oil, yellow onion, tomatoes]
  - label: Slice
    text: Peel the daikon and cut it into thin coins. Halve the beans. Thinly slice the jalapeño and keep it apart.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [daikon, green beans, jalapeño]
  - label: Simmer
    text: Add the boiling water, tamarind, fish sauce, daikon and beans. Simmer until the daikon is translucent.
    activeSeconds: 60
    timerSeconds: 390
    equipment: [large pot]
    uses: [tamarind paste, fish sauce]
    dependsOn: [Kettle]
  - label: Poach
    text: Add the salt, submerge the whole fillets and wash your hands. Pile the spinach on top. Cover and cook on low until the fish is opaque and flakes.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large pot]
    uses: [salt, salmon fillets, baby spinach]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the broth, which should be boldly sour. Break the salmon into big flakes, ladle into bowls and serve with the rice. Pass the jalapeño at the table.
    activeSeconds: 75
    uses: [jalapeño]
    dependsOn: [Poach, Rice]
