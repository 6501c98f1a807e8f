title: Red Curry Mussels
description: Mussels open in minutes and lend their brine to a coconut and lemongrass broth that you will want to mop up with the whole baguette.
cuisine: Thai
form: curry
mainProtein: shellfish
servings: 4
ingredients:
  - 4 lb mussels
  - 1 (13.5 oz) can coconut milk
  - 3 tbsp red curry paste
  - 2 stalks lemongrass
  - 10 oz cherry tomatoes
  - 2 tbsp vegetable oil
  - 2 tsp brown sugar
  - 1 tsp fish sauce
  - 1 lime
  - 1/2 bunch Thai basil
  - 1 baguette
quickest:
  - label: Cut
    text: Cut the lemongrass into short lengths and bruise it with the back of the knife. Halve the lime and slice the baguette thickly.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [lemongrass, lime, baguette]
  - label: Broth
    text: Fry the curry paste and lemongrass in 1 tbsp oil in a large pot on medium until fragrant. Add the coconut milk, tomatoes and brown sugar and simmer on low.
    activeSeconds: 150
    timerSeconds: 420
    equipment: [large pot]
    uses:
      [
        red curry paste,
        lemongrass,
        1 tbsp vegetable oil,
        coconut milk,
        cherry tomatoes,
        brown sugar,
      ]
  - label: Heat broiler
    text: Turn the broiler to high.
    activeSeconds: 10
    timerSeconds: 240
    equipment: [broiler]
  - label: Rinse
    text: Rinse the mussels and pull off any beards. Discard any that are cracked or stay open when tapped. Wash your hands.
    activeSeconds: 420
    prepSeconds: 380
    equipment: [colander]
    uses: [mussels]
  - label: Mussels
    text: Add the mussels to the pot, cover and cook on high, shaking once, until the shells open. Discard any that stay shut.
    activeSeconds: 25
    timerSeconds: 390
    equipment: [large pot]
    batchServings: 6
    uses: [mussels]
  - label: Toast
    text: Drizzle the bread with 1 tbsp oil on a sheet pan and broil, watching closely, until golden.
    activeSeconds: 180
    equipment: [sheet pan]
    batchServings: 12
    uses: [baguette, 1 tbsp vegetable oil]
    dependsOn: [Heat broiler]
  - label: Serve
    text: Add the basil leaves, then the fish sauce and lime juice to taste, and stir from the bottom. Ladle into wide bowls and serve with the toast.
    activeSeconds: 120
    equipment: [large pot]
    uses: [lime, fish sauce, Thai basil]
dishSaverNote: The bread is served plain instead of toasted.
dishSaver:
  - label: Bruise
    text: Trim the lemongrass with scissors. Bend and twist it until it cracks and smells of lemon, then snip it into short lengths.
    activeSeconds: 150
    uses: [lemongrass]
  - label: Broth
    text: Fry the curry paste and lemongrass in the oil in a large pot on medium until fragrant. Add the coconut milk, tomatoes and brown sugar and simmer on low.
    activeSeconds: 150
    timerSeconds: 420
    equipment: [large pot]
    uses: [red curry paste, lemongrass, vegetable oil, coconut milk, cherry tomatoes, brown sugar]
  - label: Rinse
    text: Rinse the mussels and pull off any beards. Discard any that are cracked or stay open when tapped. Wash your hands.
    activeSeconds: 420
    prepSeconds: 380
    equipment: [colander]
    uses: [mussels]
  - label: Mussels
    text: Add the mussels to the pot, cover and cook on high, shaking once, until the shells open. Discard any that stay shut.
    activeSeconds: 25
    timerSeconds: 390
    equipment: [large pot]
    batchServings: 6
    uses: [mussels]
  - label: Serve
    text: Add the basil leaves, then the fish sauce and lime juice to taste, and stir from the bottom. Ladle into wide bowls and tear the baguette at the table.
    activeSeconds: 150
    equipment: [large pot]
    uses: [Thai basil, fish sauce, lime, baguette]
