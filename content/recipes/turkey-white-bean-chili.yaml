title: Turkey and White Bean Chili
description: A mellow green chili of turkey, poblanos and cumin, made creamy by crushing half the beans into the broth.
cuisine: American
form: soup
mainProtein: turkey
servings: 4
ingredients:
  - 1 lb ground turkey
  - 2 (15 oz) cans cannellini beans, drained
  - 2 poblano peppers
  - 6 scallions
  - 4 cloves garlic
  - 1 (4 oz) can diced green chiles
  - 3 cups chicken broth
  - 2 tbsp olive oil
  - 1 tbsp ground cumin
  - 1 tsp dried oregano
  - 1/2 tsp salt
  - 1 lime
  - 1/2 cup sour cream
  - 4 oz tortilla chips
quickest:
  - label: Brown turkey
    text: Heat the oil in a large pot on medium-high. Press in the turkey and wash your hands. Sprinkle with the salt and leave it to brown on one side.
    activeSeconds: 130
    timerSeconds: 360
    equipment: [large pot]
    batchServings: 8
    uses: [olive oil, ground turkey, salt]
  - label: Chop
    text: Seed and dice the poblanos, slice the scallions, chop the garlic and halve the lime.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [poblano peppers, scallions, garlic, lime]
  - label: Soften
    text: Break up the turkey with the poblanos, garlic, cumin, oregano and scallion whites. Cook until the peppers soften.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large pot]
    uses: [ground cumin, dried oregano]
  - label: Blend
    text: Blend half the beans with the green chiles and broth until smooth.
    activeSeconds: 150
    equipment: [blender]
    uses: [1 can cannellini beans, diced green chiles, chicken broth]
  - label: Simmer
    text: Add the purée and the whole beans. Bring to a boil and simmer briskly, stirring now and then, until creamy and the turkey is 165°F.
    activeSeconds: 30
    timerSeconds: 600
    equipment: [large pot]
    uses: [1 can cannellini beans]
  - label: Serve
    text: Squeeze in the lime and taste for salt. Top each bowl with sour cream, scallion greens and broken chips.
    activeSeconds: 90
    uses: [sour cream, tortilla chips]
    dependsOn: [Simmer]
dishSaverNote: The beans are mashed instead of blended, so the broth is less smooth.
dishSaver:
  - label: Brown turkey
    text: Heat the oil in a large pot on medium-high. Press in the turkey and wash your hands. Sprinkle with the salt and leave it to brown on one side.
    activeSeconds: 130
    timerSeconds: 360
    equipment: [large pot]
    batchServings: 8
    uses: [olive oil, ground turkey, salt]
  - label: Chop
    text: Seed and dice the poblanos, slice the scallions, chop the garlic and halve the lime.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [poblano peppers, scallions, garlic, lime]
  - label: Soften
    text: Break up the turkey with the poblanos, garlic, cumin, oregano and scallion whites. Cook until the peppers soften.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large pot]
    uses: [ground cumin, dried oregano]
  - label: Mash
    text: Push everything aside, add half the beans and crush them to a rough paste with a potato masher.
    activeSeconds: 150
    equipment: [large pot]
    uses: [1 can cannellini beans]
  - label: Simmer
    text: Stir in the broth, green chiles and the remaining beans. Bring to a boil and simmer briskly, stirring now and then, until creamy and the turkey is 165°F.
    activeSeconds: 60
    timerSeconds: 630
    equipment: [large pot]
    uses: [chicken broth, diced green chiles, 1 can cannellini beans]
  - label: Serve
    text: Squeeze in the lime and taste for salt. Top each bowl with sour cream, scallion greens and broken chips.
    activeSeconds: 90
    uses: [sour cream, tortilla chips]
    dependsOn: [Simmer]
