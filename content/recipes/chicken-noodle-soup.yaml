title: Chicken Noodle Soup
description: Juicy thigh meat, carrot coins and wide noodles in a clear golden broth scented with thyme.
cuisine: American
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb boneless chicken thighs
  - 8 cups chicken broth, low-sodium
  - 6 oz egg noodles
  - 3 carrots
  - 3 ribs celery
  - 1 yellow onion
  - 1/2 tsp dried thyme
  - 1/4 bunch parsley
  - 2 tbsp olive oil
  - 1 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Poach
    text: Put the chicken, half the broth and 1/2 tsp salt in a saucepan and wash your hands. Cover, bring to a boil, then simmer on low until the meat is 165°F.
    activeSeconds: 80
    timerSeconds: 960
    equipment: [saucepan]
    uses: [boneless chicken thighs, 4 cups chicken broth, 1/2 tsp salt]
  - label: Chop
    text: Dice the onion, slice the carrots and celery thinly and chop the parsley.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, carrots, celery, parsley]
  - label: Soften
    text: Cook the onion, carrots and celery in the oil in a large pot on medium-high with the thyme and 1/2 tsp salt until glossy.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large pot]
    uses: [olive oil, dried thyme, 1/2 tsp salt]
  - label: Broth
    text: Add the remaining broth to the vegetables, cover and bring to a boil on high.
    activeSeconds: 25
    timerSeconds: 300
    equipment: [large pot]
    uses: [4 cups chicken broth]
  - label: Noodles
    text: Stir in the noodles and simmer on medium until they and the carrots are tender.
    activeSeconds: 20
    timerSeconds: 420
    equipment: [large pot]
    uses: [egg noodles]
  - label: Shred
    text: Lift the chicken into a bowl and shred it with two forks. Skim any foam from its cooking liquid.
    activeSeconds: 160
    equipment: [medium bowl, saucepan]
  - label: Finish
    text: Add the chicken and its hot liquid to the pot with the parsley and pepper. Taste for salt.
    activeSeconds: 80
    equipment: [large pot, saucepan, medium bowl]
    uses: [parsley, black pepper]
dishSaverNote: The chicken is diced before it is cooked, instead of shredded afterward.
dishSaver:
  - label: Broth
    text: Put the broth, thyme and salt in a large pot. Cover and bring to a boil on high.
    activeSeconds: 50
    timerSeconds: 600
    equipment: [large pot]
    uses: [chicken broth, dried thyme, salt]
  - label: Chop
    text: Dice the onion finely and slice the carrots and celery thinly, dropping them into the heating pot. Chop the parsley and move it off the board.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, carrots, celery, parsley]
  - label: Dice
    text: Trim the chicken and cut it into 3/4-inch pieces. Wash your hands.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [boneless chicken thighs]
  - label: Poach
    text: Slide in the chicken. Simmer gently on medium, skimming off any foam, until it is white all over.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large pot]
    uses: [boneless chicken thighs]
  - label: Noodles
    text: Add the noodles and simmer until they are tender and the chicken is 165°F.
    activeSeconds: 20
    timerSeconds: 450
    equipment: [large pot]
    uses: [egg noodles]
  - label: Finish
    text: Stir in the oil, parsley and pepper. Taste for salt.
    activeSeconds: 60
    equipment: [large pot]
    uses: [olive oil, parsley, black pepper]
