title: Weeknight Chicken Pho
description: Charred onion and ginger, star anise and poached chicken make boxed broth taste as if it had simmered all afternoon.
cuisine: Vietnamese
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb boneless skinless chicken thighs
  - 8 cups low-sodium chicken broth
  - 10 oz rice noodles
  - 1 yellow onion
  - 2 oz ginger, in one piece
  - 3 star anise
  - 1 cinnamon stick
  - 3 tbsp fish sauce
  - 2 tsp sugar
  - 6 oz bean sprouts
  - 1/2 bunch cilantro
  - 1 jalapeño, at the table
  - 1 lime
substitutions:
  - { replace: cilantro, with: [Thai basil] }
quickest:
  - label: Heat broth
    text: Put the broth, star anise, cinnamon, fish sauce and sugar in a large pot. Cover and bring to a boil.
    activeSeconds: 75
    timerSeconds: 600
    equipment: [large pot]
    uses: [low-sodium chicken broth, star anise, cinnamon stick, fish sauce, sugar]
  - label: Slice
    text: Set a dry large skillet, not nonstick, over high heat. Cut the onion into thick rings and the unpeeled ginger into coins.
    activeSeconds: 120
    equipment: [cutting board, large skillet]
    uses: [yellow onion, ginger]
  - label: Char
    text: Lay the onion and ginger in the skillet and let them blacken in patches, turning once. Turn off the heat.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [large skillet]
  - label: Poach
    text: Use tongs to add the charred onion and ginger and the chicken to the broth, then wash the tongs. Simmer gently until the chicken reaches 165°F.
    activeSeconds: 60
    timerSeconds: 720
    equipment: [large pot]
    uses: [boneless skinless chicken thighs]
    dependsOn: [Char]
  - label: Boil water
    text: Fill your largest saucepan with water, cover and bring to a boil.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [saucepan]
  - label: Garnishes
    text: Slice the jalapeño, chop the cilantro and quarter the lime.
    activeSeconds: 135
    equipment: [cutting board]
    uses: [jalapeño, cilantro, lime]
  - label: Noodles
    text: Boil the noodles, stirring, until just tender, adding the bean sprouts near the end. Drain and divide among deep bowls.
    activeSeconds: 330
    equipment: [saucepan, colander]
    uses: [rice noodles, bean sprouts]
  - label: Serve
    text: Slice the chicken and lay it on the noodles. Taste the boiling broth for salt and ladle it in, leaving the aromatics behind, and add the cilantro and lime. Pass the jalapeño at the table.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [jalapeño]
    dependsOn: [Poach]
dishSaverNote: The chicken is sliced before it is poached and the noodles cook in the broth, which turns cloudy.
dishSaver:
  - label: Slice
    text: Set a dry large pot, not nonstick or enameled, over medium-high heat. Cut the onion into thick rings and the unpeeled ginger into coins.
    activeSeconds: 90
    equipment: [cutting board, large pot]
    uses: [yellow onion, ginger]
  - label: Char
    text: Lay the onion and ginger in the pot and let them blacken in patches, turning once.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [large pot]
  - label: Kettle
    text: Boil 2 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [kettle]
  - label: Heat broth
    text: Add the broth, standing back, and scrape the bottom. Add the boiling water, star anise, cinnamon, fish sauce and sugar. Cover and bring to a boil on high.
    activeSeconds: 75
    timerSeconds: 540
    equipment: [large pot]
    uses: [low-sodium chicken broth, star anise, cinnamon stick, fish sauce, sugar]
    dependsOn: [Kettle]
  - label: Garnishes
    text: Slice the jalapeño, chop the cilantro and quarter the lime. Move them off the board.
    activeSeconds: 135
    equipment: [cutting board]
    uses: [jalapeño, cilantro, lime]
  - label: Cut chicken
    text: Slice the chicken into thin strips. Wash your hands.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [boneless skinless chicken thighs]
  - label: Poach
    text: Slide the chicken into the broth and simmer gently until it is firm and 165°F.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large pot]
  - label: Noodles
    text: Pick out the onion, ginger and spices with tongs. Rinse the dry noodles under the tap, then simmer them in the broth until just tender.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large pot]
    uses: [rice noodles]
  - label: Serve
    text: Stir in the bean sprouts, return to a boil and taste for salt. Divide among deep bowls right away and add the cilantro and lime. Pass the jalapeño at the table.
    activeSeconds: 100
    equipment: [large pot]
    uses: [bean sprouts, jalapeño]
