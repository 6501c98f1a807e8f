title: Honey Garlic Shrimp
description: Seared shrimp and snap peas in a sticky glaze of honey, soy and plenty of garlic, sharpened with a spoonful of vinegar.
cuisine: Chinese
form: stir-fry
mainProtein: shellfish
servings: 4
ingredients:
  - 1 1/4 lb large shrimp, bought peeled and deveined
  - 12 oz snap peas
  - 5 cloves garlic
  - 4 tbsp honey
  - 3 tbsp soy sauce
  - 1 tbsp rice vinegar
  - 2 tsp cornstarch
  - 2 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Sauce
    text: Grate the garlic into a small bowl. Stir in the honey, soy sauce and vinegar.
    activeSeconds: 165
    equipment: [small bowl]
    uses: [garlic, honey, soy sauce, rice vinegar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Dust shrimp
    text: Pat the shrimp very dry on paper towels and dust them with the cornstarch. Wash your hands.
    activeSeconds: 90
    uses: [large shrimp, cornstarch]
  - label: Snap peas
    text: Microwave the snap peas with 1 tbsp water in a covered bowl until bright green.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [microwave, medium bowl]
    uses: [snap peas]
  - label: Sear
    text: Heat the oil in a large nonstick skillet on medium-high. Sear the shrimp in one layer until pink at the edges, then turn them.
    activeSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, large shrimp]
  - label: Glaze
    text: Pour in the sauce and toss until it is sticky and the shrimp are opaque. Lift in the snap peas and turn to coat.
    activeSeconds: 120
    equipment: [large skillet, medium bowl]
    dependsOn: [Snap peas]
  - label: Serve
    text: Taste the glaze for salt and spoon everything over the rice.
    activeSeconds: 45
    dependsOn: [Rice]
dishSaverNote: The snap peas blister in the skillet instead of steaming.
dishSaver:
  - label: Garlic
    text: Grate the garlic onto a dinner plate.
    activeSeconds: 110
    uses: [garlic]
  - label: Dust shrimp
    text: Pat the shrimp very dry on paper towels and dust them with the cornstarch. Wash your hands.
    activeSeconds: 90
    uses: [large shrimp, cornstarch]
  - label: Snap peas
    text: Heat 1 tbsp oil in a large nonstick skillet on medium-high. Toss the snap peas until blistered, then tip them onto the plate.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, snap peas]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Sear
    text: Add 1 tbsp oil and sear the shrimp in one layer until pink at the edges, then turn them.
    activeSeconds: 150
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, large shrimp]
  - label: Glaze
    text: Scrape in the garlic and snap peas and add the honey, soy sauce and vinegar. Toss everything on high until the glaze is sticky and the shrimp are opaque.
    activeSeconds: 170
    equipment: [large skillet]
    uses: [garlic, honey, soy sauce, rice vinegar]
  - label: Serve
    text: Taste the glaze for salt and spoon everything over the rice.
    activeSeconds: 45
    dependsOn: [Rice]
