title: Hainanese-Style Chicken and Rice
description: Thighs steamed on top of rice that drinks up their juices, with sizzled ginger and scallion oil, cucumber and soy.
cuisine: Chinese
form: bowl
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 1/2 cups jasmine rice
  - 2 cups chicken broth, low-sodium
  - 3 tbsp ginger
  - 3 cloves garlic
  - 5 scallions
  - 1 English cucumber
  - 2 tbsp soy sauce
  - 5 tbsp vegetable oil
  - 1 1/4 tsp salt
quickest:
  - label: Heat broth
    text: Bring the broth to a boil in a covered saucepan.
    activeSeconds: 20
    timerSeconds: 210
    equipment: [saucepan]
    uses: [chicken broth]
  - label: Toast rice
    text: Grate the garlic and 1 tbsp ginger into a large pot. Stir with 1 tbsp oil on medium until fragrant, then stir in the rice until glossy.
    activeSeconds: 210
    equipment: [large pot]
    uses: [garlic, 1 tbsp ginger, 1 tbsp vegetable oil, jasmine rice]
  - label: Steam
    text: Pour in the hot broth. Rub the chicken with 3/4 tsp salt, lay it flat on top and wash your hands. When it boils, cover and cook on low until the chicken reaches 165°F.
    activeSeconds: 105
    timerSeconds: 1020
    equipment: [large pot]
    dependsOn: [Heat broth]
    uses: [boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Slice
    text: Slice the cucumber and move it to the plates. Finely slice the scallions and mince 2 tbsp ginger. Put both in a heatproof bowl with 1/2 tsp salt.
    activeSeconds: 330
    equipment: [cutting board, medium bowl]
    uses: [English cucumber, scallions, 2 tbsp ginger, 1/2 tsp salt]
  - label: Sizzle
    text: Dry the saucepan well and heat 4 tbsp oil in it until it shimmers. Pour it over the scallions, standing back, then stir and taste for salt.
    activeSeconds: 150
    equipment: [saucepan, medium bowl]
    uses: [4 tbsp vegetable oil]
  - label: Rest rice
    text: Take the pot off the heat. Lift the chicken onto the board and cover the rice again to finish steaming.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large pot]
  - label: Carve
    text: Slice the chicken across the grain into thick strips.
    activeSeconds: 120
    equipment: [cutting board]
  - label: Serve
    text: Fluff the rice and top it with the chicken. Spoon on the scallion sauce and sprinkle with the soy sauce.
    activeSeconds: 75
    equipment: [large pot]
    uses: [soy sauce]
dishSaver:
  - label: Mince
    text: Mince the garlic and ginger, keeping them apart.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [garlic, ginger]
  - label: Warm oil
    text: Warm the oil and ginger in a large pot on medium-high until it sizzles. Spoon about two thirds into a small bowl.
    activeSeconds: 105
    equipment: [large pot, small bowl]
    uses: [vegetable oil, ginger]
  - label: Boil
    text: Stir the garlic and rice into the pot, then the broth. Rub the chicken with 3/4 tsp salt, lay it flat on top and wash your hands. Bring to a boil on high.
    activeSeconds: 105
    timerSeconds: 120
    equipment: [large pot]
    uses: [garlic, jasmine rice, chicken broth, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Steam
    text: Cover and cook on low until the rice is tender and the chicken reaches 165°F.
    activeSeconds: 10
    timerSeconds: 1080
    equipment: [large pot]
  - label: Scallions
    text: Slice the cucumber and move it to the plates. Finely slice the scallions and stir them into the small bowl with 1/2 tsp salt. Taste it once they wilt.
    activeSeconds: 270
    equipment: [cutting board, small bowl]
    uses: [English cucumber, scallions, 1/2 tsp salt]
  - label: Serve
    text: Off the heat, lift out the chicken and slice it while the rice rests, covered. Serve it on the rice with the scallion sauce and soy sauce.
    activeSeconds: 195
    equipment: [cutting board, large pot]
    uses: [soy sauce]
