title: Arroz con Pollo
description: Golden rice cooked in a sweet pepper sofrito, with browned chicken thighs, peas and green olives.
cuisine: Caribbean
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 1/4 cups long-grain white rice
  - 1/2 yellow onion
  - 1 red bell pepper
  - 3 cloves garlic
  - 2 tbsp tomato paste
  - 1 1/2 tsp ground cumin
  - 1/2 tsp ground turmeric
  - 2 1/4 cups chicken broth, low-sodium
  - 1 cup frozen peas
  - 1/3 cup pitted green olives
  - 3 tbsp olive oil
  - 1 1/4 tsp salt
substitutions:
  - { replace: green olives, with: [nothing] }
quickest:
  - label: Chop
    text: Set 2 tbsp oil over medium heat in a wide pot while you chop the onion, bell pepper and garlic.
    activeSeconds: 200
    equipment: [cutting board, large pot]
    uses: [2 tbsp olive oil, yellow onion, red bell pepper, garlic]
  - label: Sofrito
    text: Stir the vegetables in the oil on medium-high until they begin to soften.
    activeSeconds: 150
    equipment: [large pot]
  - label: Boil
    text: Stir in the rice, tomato paste, cumin, turmeric and 1/2 tsp salt. Add the broth and bring to a boil on high.
    activeSeconds: 70
    timerSeconds: 130
    equipment: [large pot]
    uses:
      [
        long-grain white rice,
        tomato paste,
        ground cumin,
        ground turmeric,
        1/2 tsp salt,
        chicken broth,
      ]
  - label: Rice
    text: Cover and cook on low until the broth is absorbed.
    activeSeconds: 10
    timerSeconds: 780
    equipment: [large pot]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Season the chicken with 3/4 tsp salt, lay it in and wash your hands. Sear until deep gold.
    activeSeconds: 120
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Flip
    text: Turn the chicken and cook until 165°F inside.
    activeSeconds: 25
    timerSeconds: 270
    equipment: [large skillet]
    continuesBatch: true
  - label: Steam
    text: Quickly scatter the peas and olives over the rice. Add the chicken with its juices, cover again and cook until the rice is tender.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large pot]
    uses: [frozen peas, pitted green olives]
    dependsOn: [Flip]
  - label: Serve
    text: Fluff the rice around the chicken and taste for salt.
    activeSeconds: 40
    equipment: [large pot]
dishSaverNote: The chicken steams in the rice, so it is softer and browned only on top.
dishSaver:
  - label: Sear
    text: Heat the oil in a wide pot on medium-high. Season the chicken with 3/4 tsp salt, lay it in and wash your hands. Sear until golden.
    activeSeconds: 90
    timerSeconds: 220
    equipment: [large pot]
    batchServings: 4
    uses: [olive oil, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Chop
    text: Chop the onion, bell pepper and garlic.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper, garlic]
  - label: Sofrito
    text: Turn the chicken and stack it at the edge of the pot. Stir the vegetables in the fat until they begin to soften.
    activeSeconds: 130
    equipment: [large pot]
  - label: Boil
    text: Stir in the rice, tomato paste, cumin, turmeric and 1/2 tsp salt. Add the broth, spread the chicken on top and bring to a boil on high.
    activeSeconds: 70
    timerSeconds: 130
    equipment: [large pot]
    uses:
      [
        long-grain white rice,
        tomato paste,
        ground cumin,
        ground turmeric,
        1/2 tsp salt,
        chicken broth,
      ]
  - label: Rice
    text: Cover and cook on low until the broth is absorbed and the chicken is 165°F.
    activeSeconds: 10
    timerSeconds: 900
    equipment: [large pot]
  - label: Steam
    text: Quickly scatter in the peas and olives, cover again and cook until the rice is tender.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [large pot]
    uses: [frozen peas, pitted green olives]
  - label: Serve
    text: Fluff the rice around the chicken and taste for salt.
    activeSeconds: 40
    equipment: [large pot]
