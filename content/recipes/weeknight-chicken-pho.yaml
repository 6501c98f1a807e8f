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
  - 3 tbsp ginger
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
    text: Lay the onion and ginger in the skillet and let them blacken in patches, turning once.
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
    text: Slice the chicken and lay it on the noodles. Ladle in boiling broth, leaving the aromatics behind, and add the cilantro and lime. Pass the jalapeño at the table.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [jalapeño]
    dependsOn: [Poach]
dishSaver:
  - label: Char
    text: Halve the onion and split the ginger. Set them cut side down in a dry large pot on medium-high until blackened.
    activeSeconds: 90
    timerSeconds: 360
    equipment: [large pot, cutting board]
    uses: [yellow onion, ginger]
  - label: Kettle
    text: Boil 2 cups water in a kettle.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [kettle]
  - label: Heat broth
    text: Add the star anise, cinnamon, broth, boiling water, fish sauce, sugar and chicken. Wash your hands. Cover and bring to a simmer on high.
    activeSeconds: 100
    timerSeconds: 600
    equipment: [large pot]
    uses:
      [
        star anise,
        cinnamon stick,
        low-sodium chicken broth,
        fish sauce,
        sugar,
        boneless skinless chicken thighs,
      ]
    dependsOn: [Kettle]
  - label: Garnishes
    text: Slice the jalapeño, chop the cilantro and quarter the lime.
    activeSeconds: 135
    equipment: [cutting board]
    uses: [jalapeño, cilantro, lime]
  - label: Poach
    text: Skim, lower the heat and poach gently until the chicken is 165°F.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [large pot]
  - label: Noodles
    text: Lift out the chicken and discard the aromatics. Rinse the dry noodles under the tap, then simmer them in the broth until just tender.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large pot]
    uses: [rice noodles]
  - label: Shred
    text: Pull the chicken into shreds with two forks.
    activeSeconds: 150
    equipment: [cutting board]
  - label: Serve
    text: Stir in the bean sprouts and chicken and return to a boil. Divide among deep bowls right away and add the cilantro and lime. Pass the jalapeño at the table.
    activeSeconds: 150
    equipment: [large pot]
    uses: [bean sprouts, jalapeño]
