title: Thai Basil Chicken
description: Bangkok's favorite fast lunch. Ground chicken is seared with a reckless amount of garlic and chile, then buried in basil.
cuisine: Thai
form: stir-fry
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb ground chicken
  - 8 oz green beans, bought trimmed
  - 6 cloves garlic
  - 2 Fresno chiles
  - 1 bunch Thai basil
  - 2 tbsp vegetable oil
  - 2 tbsp oyster sauce
  - 1 tbsp fish sauce
  - 1 tbsp soy sauce
  - 2 tsp brown sugar
  - 1 lime
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Sear
    text: Heat the oil in a wok on medium-high. Press the chicken over the surface and leave it to brown. Wash your hands.
    activeSeconds: 105
    timerSeconds: 300
    equipment: [wok]
    batchServings: 6
    uses: [vegetable oil, ground chicken]
  - label: Chop
    text: Chop the garlic and chiles together. Cut the beans, a handful at a time, into 1/2-inch pieces. Quarter the lime.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [garlic, Fresno chiles, green beans, lime]
  - label: Stir-fry
    text: Break up the chicken and stir in the garlic, chiles and beans. Fry on high until the beans are bright and the chicken reaches 165°F.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [wok]
    uses: [garlic, Fresno chiles, green beans]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Sauce
    text: Stir the oyster sauce, fish sauce, soy sauce and brown sugar with 1/4 cup water. Strip the basil leaves from their stems.
    activeSeconds: 150
    equipment: [small bowl]
    uses: [oyster sauce, fish sauce, soy sauce, brown sugar]
  - label: Basil
    text: Toss the sauce with the chicken until glossy. Off the heat, fold in the basil and taste for salt. Serve with the rice and lime.
    activeSeconds: 150
    equipment: [wok]
    uses: [Thai basil]
    dependsOn: [Rice]
dishSaver:
  - label: Sear
    text: Heat the oil in a wok on medium-high. Press the chicken over the surface and leave it to brown. Wash your hands.
    activeSeconds: 105
    timerSeconds: 300
    equipment: [wok]
    batchServings: 6
    uses: [vegetable oil, ground chicken]
  - label: Chop
    text: Chop the garlic and chiles together. Cut the beans, a handful at a time, into 1/2-inch pieces. Quarter the lime.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [garlic, Fresno chiles, green beans, lime]
  - label: Stir-fry
    text: Break up the chicken and stir in the garlic, chiles and beans. Fry on high until the beans are bright and the chicken reaches 165°F.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [wok]
    uses: [garlic, Fresno chiles, green beans]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Pick basil
    text: Strip the basil leaves from their stems.
    activeSeconds: 90
    uses: [Thai basil]
  - label: Sauce
    text: Add the oyster sauce, fish sauce, soy sauce, brown sugar and 1/4 cup water to the wok and toss until glossy.
    activeSeconds: 120
    equipment: [wok]
    uses: [oyster sauce, fish sauce, soy sauce, brown sugar]
  - label: Basil
    text: Off the heat, fold in the basil and taste for salt. Serve with the rice and lime.
    activeSeconds: 90
    equipment: [wok]
    uses: [Thai basil, lime]
    dependsOn: [Rice]
