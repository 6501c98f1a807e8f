title: Greek Lemon Chicken and Potatoes
description: Browned thighs, green beans and potatoes that drink up a pan of lemon, garlic and oregano.
cuisine: Greek
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 1/4 lb baby potatoes
  - 8 oz green beans, trimmed
  - 5 cloves garlic
  - 2 lemons
  - 2 tsp dried oregano
  - 1 cup chicken broth, low-sodium
  - 3 tbsp olive oil
  - 1 1/4 tsp salt
quickest:
  - label: Quarter
    text: Quarter the potatoes.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [baby potatoes]
  - label: Steam
    text: Put the potatoes in a large bowl with 2 tbsp water and lay the green beans on top. Cover and microwave until nearly tender.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [microwave, large bowl]
    uses: [green beans]
  - label: Sear
    text: Heat the oil in a large, deep skillet on medium-high. Season the chicken with 3/4 tsp salt, lay it in and wash your hands. Sear until deep gold.
    activeSeconds: 120
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Garlic
    text: Slice the garlic and quarter the lemons.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, lemons]
  - label: Combine
    text: Turn the chicken and stir the garlic and oregano into the fat. Add the broth, 1/2 tsp salt, half the lemon juice and the drained vegetables.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [dried oregano, chicken broth, 1/2 tsp salt]
    dependsOn: [Steam]
  - label: Simmer
    text: Lift the chicken on top. Simmer briskly until the potatoes are soft, the sauce is glossy and the chicken is 165°F.
    activeSeconds: 20
    timerSeconds: 390
    equipment: [large skillet]
  - label: Serve
    text: Taste the sauce for salt and spoon it over everything. Serve with the remaining lemon.
    activeSeconds: 60
    equipment: [large skillet]
dishSaver:
  - label: Sear
    text: Heat the oil in a large, deep skillet on medium-high. Season the chicken with 3/4 tsp salt, lay it in and wash your hands. Sear until deep gold.
    activeSeconds: 120
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Cut
    text: Quarter the potatoes and lemons and slice the garlic.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [baby potatoes, lemons, garlic]
  - label: Braise
    text: Push the chicken aside. Stir in the garlic and oregano, then the potatoes, broth and 1/2 tsp salt. Set the chicken on top, browned side up. Cover and simmer on medium.
    activeSeconds: 110
    timerSeconds: 480
    equipment: [large skillet]
    uses: [dried oregano, chicken broth, 1/2 tsp salt]
  - label: Beans
    text: Tuck in the green beans, cover again and cook until the potatoes are soft and the chicken is 165°F.
    activeSeconds: 30
    timerSeconds: 330
    equipment: [large skillet]
    uses: [green beans]
  - label: Reduce
    text: Add half the lemon juice and boil uncovered until the sauce is glossy.
    activeSeconds: 40
    timerSeconds: 150
    equipment: [large skillet]
  - label: Serve
    text: Taste the sauce for salt and spoon it over everything. Serve with the remaining lemon.
    activeSeconds: 60
    equipment: [large skillet]
