title: Miso-Glazed Black Cod
description: Buttery fish that falls into petals under a blistered, bittersweet miso lacquer, with bok choy, rice and pickled ginger.
cuisine: Japanese
form: fish
mainProtein: fish
servings: 4
signature:
  technique: Salt-curing and double glazing
  whyItWorks: Restaurants marinate this fish for days. A short salting draws out surface water and firms the flesh instead, and two thin coats of glaze each caramelize where one thick coat would steam. Black cod has so much fat that it stays silky under fierce heat.
  flavorTags: [Buttery, Caramelized, Savory]
  flavorProfile: { savory: 5, rich: 4, bright: 1, sweet: 4, spicy: 0, herbal: 0 }
ingredients:
  - 1 1/2 lb black cod, one fillet per person
  - 4 tbsp white miso
  - 3 tbsp mirin
  - 3 tbsp sake
  - 2 tbsp sugar
  - 1 lb baby bok choy
  - 2 tbsp vegetable oil
  - 3/4 tsp salt
  - 3 tbsp pickled ginger
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Salt fish
    text: Lay the cod on paper towels and sprinkle with 1/2 tsp salt. Wash your hands and leave it until beads of moisture appear.
    activeSeconds: 75
    timerSeconds: 480
    uses: [black cod, 1/2 tsp salt]
  - label: Glaze
    text: Boil the sake and mirin in a saucepan until the sharp smell fades. On low, whisk in the miso and sugar until as thick as honey. Take it off the heat.
    activeSeconds: 270
    equipment: [saucepan]
    uses: [sake, mirin, white miso, sugar]
  - label: Heat broiler
    text: Set a rack 6 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Halve
    text: Halve the bok choy lengthwise and rinse it.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [baby bok choy]
  - label: First coat
    text: Line a sheet pan with foil and rub it with 1 tbsp oil. Wipe the cod dry, lay it on and wash your hands. Drop on half the glaze from a clean spoon and spread it thinly.
    activeSeconds: 150
    equipment: [sheet pan]
    batchServings: 8
    uses: [1 tbsp vegetable oil, black cod]
    dependsOn: [Salt fish]
  - label: Broil
    text: Broil until the glaze is dry and freckled with brown.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Second coat
    text: Spoon on the other half. Broil, watching closely, until blackened at the edges and the fish flakes when pressed.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [sheet pan]
    continuesBatch: true
  - label: Bok choy
    text: Toss the wet bok choy with 1 tbsp oil and 1/4 tsp salt in a large skillet on high until the stems are just tender.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [baby bok choy, 1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Serve
    text: Pull out the pin bones, which now stand proud. Lift the fish onto plates with the rice, bok choy and pickled ginger.
    activeSeconds: 120
    equipment: [sheet pan]
    uses: [pickled ginger]
    dependsOn: [Rice]
dishSaverNote: The bok choy chars beside the fish under the broiler.
dishSaver:
  - label: Salt fish
    text: Lay the cod on paper towels and sprinkle with 1/2 tsp salt. Wash your hands and leave it until beads of moisture appear.
    activeSeconds: 75
    timerSeconds: 480
    uses: [black cod, 1/2 tsp salt]
  - label: Glaze
    text: Microwave the sake and mirin in a bowl, uncovered, until they boil and the sharp smell fades. Stir in the miso and sugar until smooth.
    activeSeconds: 210
    equipment: [microwave, medium bowl]
    uses: [sake, mirin, white miso, sugar]
  - label: Heat broiler
    text: Set a rack 6 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Leaves
    text: Pull the bok choy apart into leaves and rinse them.
    activeSeconds: 165
    equipment: [sink]
    uses: [baby bok choy]
  - label: First coat
    text: Line a sheet pan with foil and rub it with 1 tbsp oil. Wipe the cod dry, lay it on and wash your hands. Drop on half the glaze from a clean spoon and spread it thinly.
    activeSeconds: 150
    equipment: [sheet pan]
    batchServings: 4
    uses: [1 tbsp vegetable oil, black cod]
    dependsOn: [Salt fish]
  - label: Broil
    text: Broil until the glaze is dry and freckled with brown.
    activeSeconds: 15
    timerSeconds: 270
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Second coat
    text: Spoon on the other half. Spread the wet bok choy around, with 1 tbsp oil and 1/4 tsp salt. Broil until it wilts and the fish is blackened at the edges and flakes.
    activeSeconds: 105
    timerSeconds: 270
    equipment: [sheet pan]
    continuesBatch: true
    uses: [baby bok choy, 1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Pull out the pin bones, which now stand proud. Lift the fish onto plates with the rice, bok choy and pickled ginger.
    activeSeconds: 120
    equipment: [sheet pan]
    uses: [pickled ginger]
    dependsOn: [Rice]
