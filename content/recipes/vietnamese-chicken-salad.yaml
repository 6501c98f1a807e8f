title: Vietnamese Chicken and Cabbage Salad
description: Goi ga is all crunch and zing, with shredded chicken, lime-pickled onion, mint and peanuts. The stove stays off.
cuisine: Vietnamese
form: salad
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb rotisserie chicken, weighed without bones
  - 14 oz coleslaw mix
  - 1/2 red onion
  - 1 Fresno chile, at the table
  - 1 clove garlic
  - 3 limes
  - 2 tbsp fish sauce
  - 2 tbsp sugar
  - 2 tbsp vegetable oil
  - 1 bunch mint
  - 2/3 cup roasted peanuts
substitutions:
  - { replace: roasted peanuts, with: [roasted cashews, pumpkin seeds] }
quickest:
  - label: Slice
    text: Slice the onion paper-thin, mince the garlic, halve the limes and roughly chop the peanuts. Slice the chile and keep it apart.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [red onion, Fresno chile, garlic, limes, roasted peanuts]
  - label: Pickle
    text: Juice the limes into a small bowl. Stir in the fish sauce, sugar, garlic and onion and leave until the onion turns pink.
    activeSeconds: 135
    timerSeconds: 240
    equipment: [small bowl]
    uses: [limes, fish sauce, sugar]
  - label: Shred
    text: Pull the cooked chicken into long shreds in a large bowl. Add the coleslaw mix and tear in the mint leaves.
    activeSeconds: 300
    prepSeconds: 240
    equipment: [large bowl]
    uses: [rotisserie chicken, coleslaw mix, mint]
  - label: Toss
    text: Add the onion with all its dressing and the oil. Toss with your hands, squeezing lightly, and top with the peanuts. Taste for salt and lime. Pass the chile at the table.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [vegetable oil, roasted peanuts, Fresno chile]
    dependsOn: [Pickle]
dishSaverNote: The cabbage is lightly pickled in the dressing, so it is softer.
dishSaver:
  - label: Marinade
    text: Grate the garlic and onion into the serving bowl. Halve the limes and add their juice, the fish sauce and sugar. Slice the chile and keep it apart.
    activeSeconds: 300
    equipment: [large bowl, cutting board]
    uses: [garlic, red onion, Fresno chile, limes, fish sauce, sugar]
  - label: Wilt cabbage
    text: Massage the coleslaw mix into the marinade and leave it until lightly pickled.
    activeSeconds: 75
    timerSeconds: 360
    equipment: [large bowl]
    uses: [coleslaw mix]
  - label: Shred
    text: Roughly chop the peanuts and push them aside. Cut the cooked chicken across the grain into thin slices.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [roasted peanuts, rotisserie chicken]
  - label: Toss
    text: Toss the chicken, oil and torn mint leaves through the cabbage and shower with the peanuts. Taste for salt and lime. Pass the chile at the table.
    activeSeconds: 180
    equipment: [large bowl]
    uses: [vegetable oil, mint, Fresno chile]
