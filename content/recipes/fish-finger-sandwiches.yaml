title: Fish Finger Sandwiches
description: Crunchy homemade cod fingers, a caper-heavy tartar sauce and cold lettuce, in bread soft enough to hold a thumbprint.
cuisine: British
form: sandwich
mainProtein: fish
servings: 4
ingredients:
  - 1 1/4 lb cod fillets
  - 8 slices white bread
  - 1 1/2 cups panko
  - 8 tbsp mayonnaise
  - 1/4 cup cornichons
  - 2 tbsp capers
  - 1 lemon
  - 1 romaine heart
  - 5 tbsp vegetable oil
  - 1 tsp sweet paprika
  - 3/4 tsp salt
substitutions:
  - { replace: white bread, with: [gluten-free bread] }
quickest:
  - label: Tartar sauce
    text: Chop the cornichons and capers. Stir into 5 tbsp mayonnaise with the juice of half the lemon. Keep the other half off the board.
    activeSeconds: 160
    equipment: [cutting board, small bowl]
    uses: [cornichons, capers, 5 tbsp mayonnaise, lemon]
  - label: Bread
    text: Lay the bread on the dinner plates and spread it with the sauce. Shred the lettuce and pile it on half the slices.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [white bread, romaine heart]
  - label: Cut fish
    text: Pat the cod dry and cut it into 1-inch-wide fingers. Sprinkle with the salt and smear all over with 3 tbsp mayonnaise.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [cod fillets, salt, 3 tbsp mayonnaise]
  - label: Crumb
    text: Set the oil over medium-low heat in a large skillet. Mix the panko and paprika in a bowl and press the fish firmly into it. Wash your hands.
    activeSeconds: 240
    prepSeconds: 170
    equipment: [medium bowl, large skillet]
    uses: [vegetable oil, panko, sweet paprika]
  - label: Fry
    text: Raise the heat to medium-high. Fry the fingers, turning halfway, until deep gold and the fish is opaque and flakes easily.
    activeSeconds: 50
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
  - label: Close
    text: Blot the fingers on paper towels, line them up on the lettuce and squeeze the remaining lemon over. Close and press gently.
    activeSeconds: 90
    dependsOn: [Fry]
dishSaverNote: The fish is baked in toasted crumbs instead of fried, so the crust is lighter.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Layer
    text: On the dinner plates, spread the bread with 5 tbsp mayonnaise. Snip the cornichons over half the slices and add the capers and whole lettuce leaves.
    activeSeconds: 240
    uses: [white bread, 5 tbsp mayonnaise, cornichons, capers, romaine heart]
  - label: Cut fish
    text: Dry the cod and snip it into 1-inch-wide fingers over a bowl. Coat with the salt and 3 tbsp mayonnaise. Wash the scissors and your hands.
    activeSeconds: 210
    equipment: [medium bowl]
    uses: [cod fillets, salt, 3 tbsp mayonnaise]
  - label: Toast crumbs
    text: Rub the panko with the oil and paprika on a foil-lined sheet pan. Bake until light gold, checking early.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [sheet pan]
    uses: [panko, vegetable oil, sweet paprika]
    dependsOn: [Heat oven]
  - label: Coat
    text: With tongs, roll the fish fingers in the crumbs on the hot pan.
    activeSeconds: 180
    prepSeconds: 150
    equipment: [sheet pan]
    uses: [cod fillets]
  - label: Bake
    text: Space the fingers out, heap the loose crumbs on top and bake until the fish is opaque and flakes easily.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [sheet pan]
  - label: Close
    text: Lift the fingers onto the lettuce, squeeze the lemon over and close the sandwiches.
    activeSeconds: 80
    uses: [lemon]
    dependsOn: [Bake]
