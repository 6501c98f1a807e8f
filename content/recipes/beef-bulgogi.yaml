title: Beef Bulgogi Lettuce Wraps
description: Shaved beef caramelized with grated pear, garlic and sesame, to bundle with rice in cool lettuce leaves.
cuisine: Korean
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb shaved beef
  - 1/2 pear
  - 4 cloves garlic
  - 4 scallions
  - 4 tbsp soy sauce
  - 2 tbsp brown sugar
  - 1 tbsp toasted sesame oil
  - 1/4 tsp black pepper
  - 2 tbsp vegetable oil
  - 1 head butter lettuce
  - 4 cups cooked rice, from microwave pouches
  - 2 tbsp gochujang, at the table
substitutions:
  - { replace: soy sauce, with: [tamari] }
  - { replace: gochujang, with: [gluten-free gochujang, nothing] }
quickest:
  - label: Marinade
    text: Grate the pear and garlic into a large bowl. Stir in the soy sauce, brown sugar, sesame oil and pepper.
    activeSeconds: 210
    equipment: [large bowl]
    uses: [pear, garlic, soy sauce, brown sugar, toasted sesame oil, black pepper]
  - label: Marinate
    text: Pull the beef apart into the bowl and squeeze the marinade through it. Wash your hands and let it soak.
    activeSeconds: 90
    timerSeconds: 180
    equipment: [large bowl]
    uses: [shaved beef]
  - label: Greens
    text: Cut the scallions into 1-inch lengths. Separate, rinse and dry the lettuce leaves.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [scallions, butter lettuce]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Sear
    text: Heat the vegetable oil in a large nonstick skillet on medium-high. Sear the beef and scallions in two batches, stirring only once, until dry and browned at the edges.
    activeSeconds: 480
    equipment: [large skillet]
    uses: [vegetable oil, shaved beef, scallions]
    dependsOn: [Marinate]
  - label: Serve
    text: Toss all the beef together in the hot skillet. Wrap it in the lettuce with spoonfuls of rice. Pass the gochujang at the table.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [butter lettuce, gochujang]
    dependsOn: [Rice]
dishSaverNote: The beef marinates and cooks in one skillet, so it is juicier and less charred.
dishSaver:
  - label: Marinade
    text: Grate the pear and garlic into a cold large nonstick skillet. Stir in the soy sauce, brown sugar, sesame oil, vegetable oil and pepper.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [pear, garlic, soy sauce, brown sugar, toasted sesame oil, vegetable oil, black pepper]
  - label: Marinate
    text: Pull the beef apart into the skillet and turn it with tongs until coated. Wash your hands and let it soak.
    activeSeconds: 105
    timerSeconds: 180
    equipment: [large skillet]
    uses: [shaved beef]
  - label: Lettuce
    text: Separate, rinse and dry the lettuce leaves and divide them among the plates.
    activeSeconds: 120
    uses: [butter lettuce]
  - label: Beef
    text: Set the skillet on medium-high and cook, stirring now and then, until the juices have boiled away and the beef sizzles.
    activeSeconds: 30
    timerSeconds: 540
    equipment: [large skillet]
    batchServings: 4
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Caramelize
    text: Snip in the scallions and toss until the beef is browned and sticky at the edges.
    activeSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
    uses: [scallions]
  - label: Serve
    text: Wrap the beef in the lettuce with spoonfuls of rice. Pass the gochujang at the table.
    activeSeconds: 60
    uses: [gochujang]
    dependsOn: [Rice]
