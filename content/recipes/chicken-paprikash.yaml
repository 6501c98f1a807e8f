title: Chicken Paprikash
description: Chicken thighs and peppers in a velvety sour cream sauce over egg noodles. Paprika is the main flavor, so open a fresh tin.
cuisine: Central European
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 8 oz egg noodles
  - 1 yellow onion
  - 1 red bell pepper
  - 3 tbsp sweet paprika
  - 1 tbsp tomato paste
  - 1 1/2 cups chicken broth
  - 3/4 cup sour cream
  - 3 tbsp butter
  - 1/4 bunch parsley
  - 1 tsp salt
quickest:
  - label: Boil water
    text: Set a large covered pot of salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Brown
    text: Foam 2 tbsp butter in a large skillet on medium-high. Snip in the chicken in large bites, add the salt and brown it. Wash the scissors and your hands.
    activeSeconds: 210
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp butter, boneless skinless chicken thighs, salt]
  - label: Slice
    text: Finely dice the onion, cut the pepper into thin strips and chop the parsley.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper, parsley]
  - label: Soften
    text: Stir the onion and pepper into the chicken and cook until limp.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large skillet]
  - label: Simmer
    text: Off the heat, stir in the paprika and tomato paste. Add the broth and simmer briskly until reduced by half and the chicken is 165°F.
    activeSeconds: 75
    timerSeconds: 510
    equipment: [large skillet]
    uses: [sweet paprika, tomato paste, chicken broth]
  - label: Noodles
    text: Boil the noodles until just tender.
    activeSeconds: 20
    timerSeconds: 420
    equipment: [large pot]
    uses: [egg noodles]
  - label: Drain
    text: Drain the noodles and toss them in the pot with 1 tbsp butter.
    activeSeconds: 60
    equipment: [colander, large pot]
    uses: [1 tbsp butter]
  - label: Sour cream
    text: Whisk a ladle of sauce into the sour cream, then stir it into the skillet off the heat. Taste for salt. Spoon over the noodles and add the parsley.
    activeSeconds: 130
    equipment: [large skillet, small bowl]
    uses: [sour cream, parsley]
dishSaverNote: The noodles cook in the sauce instead of under it, so the dish is thicker.
dishSaver:
  - label: Brown
    text: Foam the butter in a wide pot on medium-high. Snip in the chicken in large bites, add the salt and brown it. Wash the scissors and your hands.
    activeSeconds: 210
    timerSeconds: 270
    equipment: [large pot]
    batchServings: 4
    uses: [butter, boneless skinless chicken thighs, salt]
  - label: Slice
    text: Finely dice the onion, cut the pepper into thin strips and chop the parsley.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper, parsley]
  - label: Soften
    text: Stir the onion and pepper into the chicken and cook until limp.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large pot]
  - label: Simmer
    text: Off the heat, stir in the paprika and tomato paste. Add the broth and 1 1/2 cups hot water, cover and bring to a boil on high.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [large pot]
    uses: [sweet paprika, tomato paste, chicken broth]
  - label: Noodles
    text: Push the dry noodles under. Cover and simmer on medium-low, stirring twice, until they are tender and the chicken is past 165°F.
    activeSeconds: 40
    timerSeconds: 600
    equipment: [large pot]
    uses: [egg noodles]
  - label: Finish
    text: Take the pot off the heat. When the bubbling stops, fold in the sour cream and parsley and taste for salt.
    activeSeconds: 120
    equipment: [large pot]
    uses: [sour cream, parsley]
