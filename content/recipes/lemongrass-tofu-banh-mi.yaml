title: Lemongrass Tofu Banh Mi
description: Slabs of tofu glazed with lemongrass and soy, packed into a crackly baguette with pickled carrot, cucumber and whole sprigs of cilantro.
cuisine: Vietnamese
form: sandwich
mainProtein: tofu
servings: 4
ingredients:
  - 1 lb extra-firm tofu
  - 1 baguette
  - 2 stalks lemongrass
  - 2 carrots
  - 1/2 English cucumber
  - 1 jalapeño, at the table
  - 1/2 bunch cilantro
  - 2 tbsp soy sauce
  - 3 tbsp rice vinegar
  - 2 tbsp sugar
  - 1/2 tsp salt
  - 3 tbsp vegetable oil
  - 5 tbsp mayonnaise
substitutions:
  - { replace: cilantro, with: [mint] }
quickest:
  - label: Pickle
    text: Coarsely grate the carrots into a bowl and scrunch with the vinegar, 1 tbsp sugar and 1/4 tsp salt.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [carrots, rice vinegar, 1 tbsp sugar, 1/4 tsp salt]
  - label: Slice tofu
    text: Heat the oil in a large nonstick skillet on medium-high. Cut the tofu into 1/2-inch slabs, press dry and season with 1/4 tsp salt.
    activeSeconds: 135
    equipment: [cutting board, large skillet]
    uses: [vegetable oil, extra-firm tofu, 1/4 tsp salt]
  - label: First side
    text: Fry the tofu without moving it until golden underneath.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
  - label: Cut
    text: Peel the lemongrass to its tender core and mince it finely. Thinly slice the cucumber and jalapeño.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [lemongrass, English cucumber, jalapeño]
  - label: Second side
    text: Flip the tofu and brown the other side.
    activeSeconds: 35
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Bread
    text: Cut the baguette into one length per person, split each and spread with the mayonnaise.
    activeSeconds: 135
    equipment: [cutting board]
    uses: [baguette, mayonnaise]
  - label: Glaze
    text: Sizzle the lemongrass between the slabs until fragrant. Add the soy sauce, 1 tbsp sugar and 2 tbsp water and turn the tofu until sticky.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [lemongrass, soy sauce, 1 tbsp sugar]
  - label: Fill
    text: Fill the bread with the tofu and its lemongrass bits, the drained carrots, cucumber and cilantro sprigs. Pass the jalapeño at the table.
    activeSeconds: 135
    uses: [cilantro, jalapeño]
dishSaverNote: The tofu is broiled instead of fried, so it is chewier and less sticky.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Coat
    text: Mince the lemongrass core. Mix on a foil-lined sheet pan with the soy sauce, oil and 1 tbsp sugar. Cut the tofu into 1/2-inch slabs, press dry and coat them.
    activeSeconds: 360
    equipment: [sheet pan, cutting board]
    uses: [lemongrass, soy sauce, vegetable oil, 1 tbsp sugar, extra-firm tofu]
  - label: Broil
    text: Set the slabs close together over the marinade and broil until browned at the edges.
    activeSeconds: 15
    timerSeconds: 360
    equipment: [sheet pan]
    batchServings: 8
    dependsOn: [Heat broiler]
  - label: Ribbons
    text: Slice the jalapeño and set it aside. Shave the carrots and cucumber into ribbons. Rub them on the board with the salt and 1 tbsp sugar and let them wilt.
    activeSeconds: 270
    timerSeconds: 480
    equipment: [cutting board]
    uses: [carrots, English cucumber, jalapeño, salt, 1 tbsp sugar]
  - label: Flip
    text: Turn the tofu and scrape the lemongrass on top. Broil, watching that it does not blacken, until the marinade dries to a glaze.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [sheet pan]
    continuesBatch: true
  - label: Crisp bread
    text: Take out the tofu and switch off the broiler. Put the baguette on a low rack until it crackles.
    activeSeconds: 20
    timerSeconds: 150
    equipment: [broiler]
    uses: [baguette]
    dependsOn: [Flip]
  - label: Fill
    text: Squeeze the ribbons dry and sprinkle with the vinegar. Split the loaf, fill with the mayonnaise, tofu, ribbons and cilantro and cut into portions. Pass the jalapeño at the table.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [rice vinegar, mayonnaise, cilantro, jalapeño]
    dependsOn: [Crisp bread]
