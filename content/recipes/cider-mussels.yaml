title: Mussels with Cider and Cream
description: Normandy steams its mussels in dry cider, then stirs crème fraîche and mustard into the broth. Half the pleasure is the bread.
cuisine: French
form: fish
mainProtein: shellfish
servings: 4
ingredients:
  - 4 lb mussels
  - 2 leeks
  - 1 1/2 cups hard cider, dry
  - 1/2 cup crème fraîche
  - 1 tbsp whole-grain mustard
  - 3 tbsp butter
  - 4 sprigs thyme
  - 1/2 bunch parsley
  - 1 baguette
  - 1/4 tsp salt
  - 1/2 tsp black pepper
substitutions:
  - { replace: crème fraîche, with: [] }
quickest:
  - label: Slice
    text: Split and rinse the leeks, then thinly slice the pale parts. Chop the parsley.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [leeks, parsley]
  - label: Leeks
    text: Put the leeks, butter and salt in a saucepan over medium-low heat. Cover and cook until meltingly soft.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [saucepan]
    uses: [leeks, butter, salt]
  - label: Cider
    text: Put the cider and thyme in your largest pot, then set it over medium-low heat and bring to a simmer.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large pot]
    uses: [hard cider, thyme]
  - label: Clean
    text: Rinse the mussels and pull off any beards. Discard those that are cracked or stay open when tapped.
    activeSeconds: 420
    prepSeconds: 380
    equipment: [colander]
    uses: [mussels]
  - label: Steam
    text: Tip the mussels into the pot, cover and steam on high, shaking once, until the shells open. Discard any that stay shut.
    activeSeconds: 20
    timerSeconds: 390
    equipment: [large pot]
    batchServings: 6
    uses: [mussels]
  - label: Leek cream
    text: Stir the crème fraîche, mustard and pepper into the leeks until hot.
    activeSeconds: 75
    equipment: [saucepan]
    uses: [crème fraîche, whole-grain mustard, black pepper]
  - label: Serve
    text: Pour the leek cream over the mussels, add the parsley and turn with a big spoon. Taste the broth before adding any salt. Ladle into bowls and pass the baguette.
    activeSeconds: 110
    equipment: [large pot]
    uses: [parsley, baguette]
dishSaver:
  - label: Clean
    text: Rinse the mussels in a colander and pull off any beards. Discard those that are cracked or stay open when tapped. Wash your hands.
    activeSeconds: 420
    prepSeconds: 380
    equipment: [colander]
    uses: [mussels]
  - label: Braise leeks
    text: Slit and rinse the leeks and snip the pale parts into a large pot. Add the butter, thyme, salt and cider. Cover and simmer until tender.
    activeSeconds: 240
    timerSeconds: 540
    equipment: [large pot]
    uses: [leeks, butter, thyme, salt, hard cider]
  - label: Steam
    text: Stir in the crème fraîche, mustard and pepper. Add the mussels, cover and cook on high until the shells open. Discard any that stay shut.
    activeSeconds: 90
    timerSeconds: 390
    equipment: [large pot]
    batchServings: 6
    uses: [crème fraîche, whole-grain mustard, black pepper, mussels]
  - label: Serve
    text: Tear in the parsley, stir from the bottom and taste the broth before adding any salt. Bring the pot to the table with the baguette.
    activeSeconds: 80
    equipment: [large pot]
    uses: [parsley, baguette]
