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
    text: Squeeze in the lime. Top each bowl with sour cream, scallion greens and broken chips.
    activeSeconds: 90
    uses: [sour cream, tortilla chips]
    dependsOn: [Simmer]
dishSaver:
  - label: Chop
    text: Seed and dice the poblanos, slice the scallions, chop the garlic and halve the lime.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [poblano peppers, scallions, garlic, lime]
  - label: Blister
    text: Heat the oil in a large pot on medium-high. Cook the poblanos and scallion whites until blistered.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [large pot]
    uses: [olive oil]
  - label: Fry beans
    text: Add the garlic, cumin, oregano and half the beans. Fry and crush them with your spoon to a rough paste.
    activeSeconds: 180
    equipment: [large pot]
    uses: [ground cumin, dried oregano, 1 can cannellini beans]
  - label: Boil
    text: Stir in the broth, green chiles, salt and remaining beans, and bring to a boil.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large pot]
    uses: [chicken broth, diced green chiles, salt, 1 can cannellini beans]
  - label: Poach turkey
    text: Pinch the turkey into the pot in small nuggets and wash your hands. Simmer gently until the chili is thick and the turkey is 165°F.
    activeSeconds: 180
    timerSeconds: 720
    equipment: [large pot]
    uses: [ground turkey]
  - label: Serve
    text: Squeeze in the lime. Top each bowl with sour cream, scallion greens and broken chips.
    activeSeconds: 90
    uses: [sour cream, tortilla chips]
    dependsOn: [Poach turkey]
