title: Oyakodon Chicken and Egg Bowl
description: Chicken and onion simmered in sweet soy broth under a blanket of softly set egg, slid over hot rice.
cuisine: Japanese
form: bowl
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb boneless skinless chicken thighs
  - 6 eggs
  - 1 yellow onion
  - 5 oz baby spinach
  - 1 cup chicken broth, low-sodium
  - 4 tbsp soy sauce
  - 5 tbsp mirin
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Slice onion
    text: Halve the onion and slice it thinly.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Put the onion, broth, soy sauce and mirin in a large skillet on medium-high. Cover and simmer until the onion is limp.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    uses: [yellow onion, chicken broth, soy sauce, mirin]
  - label: Cut chicken
    text: Slice the chicken on a slant into thin, bite-size pieces. Wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [boneless skinless chicken thighs]
  - label: Chicken
    text: Add the chicken and simmer uncovered on medium, turning once, until cooked through (165°F).
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large skillet]
    uses: [boneless skinless chicken thighs]
  - label: Beat
    text: Beat the eggs with only a few strokes, so that streaks of white remain.
    activeSeconds: 75
    equipment: [medium bowl]
    uses: [eggs]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Eggs
    text: Stir in the spinach until it wilts and taste the broth for salt. Pour the eggs over in a spiral, cover and cook on medium-low until just set.
    activeSeconds: 90
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [baby spinach, eggs]
  - label: Serve
    text: Slide big spoonfuls onto bowls of rice and pour the broth around them.
    activeSeconds: 60
    equipment: [large skillet]
    dependsOn: [Rice]
dishSaverNote: The eggs are stirred in the skillet, so they set in bolder streaks of white and gold.
dishSaver:
  - label: Slice onion
    text: Halve the onion and slice it thinly.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Put the onion, broth, soy sauce and mirin in a large skillet on medium-high. Cover and simmer until the onion is limp.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    uses: [yellow onion, chicken broth, soy sauce, mirin]
  - label: Cut chicken
    text: Slice the chicken on a slant into thin, bite-size pieces. Wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [boneless skinless chicken thighs]
  - label: Chicken
    text: Add the chicken and simmer uncovered on medium, turning once, until cooked through (165°F).
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large skillet]
    uses: [boneless skinless chicken thighs]
  - label: Eggs
    text: Wilt in the spinach and taste the broth for salt. Crack in the eggs, break the yolks and swirl them over the top with a fork. Cover and cook on medium-low until just set.
    activeSeconds: 165
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [baby spinach, eggs]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Slide big spoonfuls onto bowls of rice and pour the broth around them.
    activeSeconds: 60
    equipment: [large skillet]
    dependsOn: [Rice]
