title: Gyudon Beef and Onion Bowl
description: Ruffles of shaved beef and soft onion simmered in sweet soy, ladled over rice with plenty of the broth.
cuisine: Japanese
form: bowl
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb shaved beef
  - 2 yellow onions
  - 6 oz snow peas
  - 2 scallions
  - 1 cup chicken broth, low-sodium
  - 4 tbsp soy sauce
  - 4 tbsp mirin
  - 1 tbsp sugar
  - 3 tbsp pickled ginger
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Broth
    text: Bring the broth, soy sauce, mirin and sugar to a simmer in a large skillet on medium.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [large skillet]
    uses: [chicken broth, soy sauce, mirin, sugar]
  - label: Slice
    text: Halve and thinly slice the onions. Slice the scallions.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onions, scallions]
  - label: Onions
    text: Add the onions to the broth, cover and simmer on medium until limp and translucent.
    activeSeconds: 15
    timerSeconds: 330
    equipment: [large skillet]
    uses: [yellow onions]
  - label: Snow peas
    text: Microwave the snow peas with 1 tbsp water in a covered bowl until bright green.
    activeSeconds: 30
    timerSeconds: 90
    equipment: [microwave, medium bowl]
    uses: [snow peas]
  - label: Rice
    text: Microwave the vented rice pouches until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Beef
    text: Peel the beef slices apart into the skillet and wash your hands. Simmer gently, turning them, just until no longer pink.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [shaved beef]
  - label: Serve
    text: Taste the broth and add a splash of water if it is too salty. Ladle the beef, onions and broth over the rice. Add the snow peas, scallions and pickled ginger.
    activeSeconds: 90
    uses: [scallions, pickled ginger]
    dependsOn: [Rice]
dishSaver:
  - label: Broth
    text: Bring the broth, soy sauce, mirin and sugar to a simmer in a large skillet on medium.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [large skillet]
    uses: [chicken broth, soy sauce, mirin, sugar]
  - label: Slice
    text: Halve and thinly slice the onions. Slice the scallions.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onions, scallions]
  - label: Onions
    text: Add the onions to the broth, cover and simmer on medium until limp and translucent.
    activeSeconds: 15
    timerSeconds: 330
    equipment: [large skillet]
    uses: [yellow onions]
  - label: Rice
    text: Microwave the vented rice pouches until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Snow peas
    text: Lay the snow peas on the onions, cover and steam until bright green.
    activeSeconds: 20
    timerSeconds: 90
    equipment: [large skillet]
    uses: [snow peas]
  - label: Beef
    text: Lift the snow peas into the dinner bowls. Peel the beef slices apart into the skillet and wash your hands. Simmer gently, turning them, just until no longer pink.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [shaved beef]
  - label: Serve
    text: Taste the broth and add a splash of water if it is too salty. Add the rice to the bowls and ladle on the beef, onions and broth. Top with the scallions and pickled ginger.
    activeSeconds: 90
    uses: [scallions, pickled ginger]
    dependsOn: [Rice]
