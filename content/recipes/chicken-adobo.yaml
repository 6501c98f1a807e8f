title: Chicken Adobo with Green Beans
description: Thighs braised in vinegar, soy, garlic and bay until the sharpness mellows into a dark, peppery sauce made for rice.
cuisine: Filipino
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 3/4 lb boneless skinless chicken thighs
  - 12 oz green beans, bought trimmed
  - 8 cloves garlic
  - 1/2 cup apple cider vinegar
  - 5 tbsp soy sauce
  - 1 tbsp brown sugar
  - 4 bay leaves
  - 1 tsp black pepper, coarsely ground
  - 2 tbsp vegetable oil
  - 1 1/2 cups jasmine rice
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil.
    activeSeconds: 75
    timerSeconds: 240
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Brown
    text: Heat the oil in a large skillet on medium-high. Pat the chicken dry and brown it well on one side. Wash your hands.
    activeSeconds: 120
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken thighs]
  - label: Garlic
    text: Smash the garlic with the side of a knife and slip off the skins.
    activeSeconds: 120
    prepSeconds: 100
    equipment: [cutting board]
    uses: [garlic]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Braise
    text: Flip the chicken and sizzle the garlic beside it. Add the vinegar, soy sauce, brown sugar, bay, pepper and 1/2 cup water. Cover and simmer on medium.
    activeSeconds: 135
    timerSeconds: 360
    equipment: [large skillet]
    uses: [garlic, apple cider vinegar, soy sauce, brown sugar, bay leaves, black pepper]
  - label: Reduce
    text: Tuck the beans under the chicken, down in the sauce. Boil uncovered, turning everything once, until the beans are tender, the sauce is glossy and the chicken is past 165°F.
    activeSeconds: 45
    timerSeconds: 510
    equipment: [large skillet]
    uses: [green beans]
  - label: Serve
    text: Taste the sauce and add a splash of water if it is too sharp or salty. Pick out the bay leaves and spoon the chicken, beans and sauce over the rice.
    activeSeconds: 60
    dependsOn: [Reduce, Steam rice]
dishSaver:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil.
    activeSeconds: 75
    timerSeconds: 240
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Brown
    text: Heat the oil in a large skillet on medium-high. Pat the chicken dry and brown it well on one side. Wash your hands.
    activeSeconds: 120
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless skinless chicken thighs]
  - label: Garlic
    text: Crack the garlic cloves under the heel of your hand and peel them.
    activeSeconds: 120
    uses: [garlic]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Braise
    text: Flip the chicken and sizzle the garlic beside it. Add the vinegar, soy sauce, brown sugar, bay, pepper and 1/2 cup water. Cover and simmer on medium.
    activeSeconds: 135
    timerSeconds: 360
    equipment: [large skillet]
    uses: [garlic, apple cider vinegar, soy sauce, brown sugar, bay leaves, black pepper]
  - label: Reduce
    text: Tuck the beans under the chicken, down in the sauce. Boil uncovered, turning everything once, until the beans are tender, the sauce is glossy and the chicken is past 165°F.
    activeSeconds: 45
    timerSeconds: 510
    equipment: [large skillet]
    uses: [green beans]
  - label: Serve
    text: Taste the sauce and add a splash of water if it is too sharp or salty. Pick out the bay leaves and spoon the chicken, beans and sauce over the rice.
    activeSeconds: 60
    dependsOn: [Reduce, Steam rice]
