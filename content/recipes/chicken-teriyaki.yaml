title: Chicken Teriyaki
description: Golden thighs turned in soy, mirin and ginger until they shine, with broccoli and rice to catch the extra glaze.
cuisine: Japanese
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 12 oz broccoli florets
  - 4 tbsp soy sauce
  - 4 tbsp mirin
  - 2 tbsp sugar
  - 2 tsp ginger
  - 2 tsp sesame seeds
  - 4 cups cooked rice, from microwave pouches
  - 1 tbsp vegetable oil
  - 1/4 tsp salt
substitutions:
  - { replace: soy sauce, with: [tamari] }
  - { replace: sesame seeds, with: [nothing] }
quickest:
  - label: Sear
    text: Heat the oil in a large nonstick skillet on medium-high. Pat the chicken dry, lay it in smooth side down and wash your hands. Sear until deep gold.
    activeSeconds: 150
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken thighs]
  - label: Sauce
    text: Grate the ginger into a small bowl. Stir in the soy sauce, mirin and sugar.
    activeSeconds: 120
    equipment: [small bowl]
    uses: [ginger, soy sauce, mirin, sugar]
  - label: Flip
    text: Turn the chicken and cook on medium until it reaches 165°F.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Broccoli
    text: Microwave the broccoli with the salt and 2 tbsp water in a covered bowl until bright green and just tender.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [microwave, large bowl]
    uses: [broccoli florets, salt]
  - label: Glaze
    text: Spoon off the fat and pour in the sauce. Boil on medium-high, turning the chicken often, until the bubbles are large and the glaze coats it.
    activeSeconds: 180
    equipment: [large skillet]
  - label: Serve
    text: Slice the chicken and lay it over the rice with the broccoli. Taste the glaze, thin it with water if it is too salty and spoon it on. Scatter with the sesame seeds.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [sesame seeds]
    dependsOn: [Rice, Broccoli]
dishSaverNote: The broccoli steams on top of the chicken, and the thighs are served whole.
dishSaver:
  - label: Sear
    text: Heat the oil in a large nonstick skillet on medium-high. Pat the chicken dry, lay it in smooth side down and wash your hands. Sear until deep gold.
    activeSeconds: 150
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken thighs]
  - label: Steam
    text: Turn the chicken. Pile the broccoli on top with the salt and 3 tbsp water. Cover and cook on medium until it is just tender and the chicken reaches 165°F.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large skillet]
    continuesBatch: true
    uses: [broccoli florets, salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Lift the broccoli into a dinner bowl and put a plate on top. Grate the ginger into the skillet, add the soy sauce, mirin and sugar and boil on high, turning the chicken, until syrupy.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [ginger, soy sauce, mirin, sugar]
  - label: Serve
    text: Divide the rice, broccoli and chicken among bowls. Taste the glaze, thin it with water if it is too salty and spoon it on. Scatter with the sesame seeds.
    activeSeconds: 60
    uses: [sesame seeds]
    dependsOn: [Rice]
