title: Chicken Burrito Bowls
description: Smoky seared thighs over cilantro-lime rice, with black beans, corn and avocado in separate piles so that everyone builds their own.
cuisine: Mexican
form: bowl
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb boneless skinless chicken thighs
  - 2 tsp ground cumin
  - 2 tsp smoked paprika
  - 1 tsp garlic powder
  - 4 cups cooked rice, from microwave pouches
  - 1 (15 oz) can black beans, drained
  - 1 1/2 cups frozen corn
  - 10 oz cherry tomatoes
  - 1 avocado
  - 1 lime
  - 1/2 bunch cilantro
  - 1/2 cup sour cream
  - 2 tbsp vegetable oil
  - 1 1/4 tsp salt
quickest:
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Rub the chicken with the cumin, paprika, garlic powder and 3/4 tsp salt. Lay it in, wash your hands and sear until browned.
    activeSeconds: 150
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses:
      [
        vegetable oil,
        boneless skinless chicken thighs,
        ground cumin,
        smoked paprika,
        garlic powder,
        3/4 tsp salt,
      ]
  - label: Cut
    text: Halve the tomatoes and lime, dice the avocado and chop the cilantro.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [cherry tomatoes, lime, avocado, cilantro]
  - label: Flip
    text: Turn the chicken and cook on medium until 165°F inside.
    activeSeconds: 25
    timerSeconds: 300
    equipment: [large skillet]
    continuesBatch: true
  - label: Beans
    text: Warm the beans and corn with 1/4 cup water and 1/4 tsp salt in a covered saucepan on medium until steaming.
    activeSeconds: 70
    timerSeconds: 300
    equipment: [saucepan]
    uses: [black beans, frozen corn, 1/4 tsp salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Lime rice
    text: Toss the rice in a large bowl with the cilantro, lime juice and 1/4 tsp salt. Taste the rice and beans for salt.
    activeSeconds: 60
    equipment: [large bowl]
    uses: [1/4 tsp salt]
    dependsOn: [Rice]
  - label: Build
    text: Chop the chicken. Top bowls of rice with piles of chicken, beans, tomatoes and avocado, then the pan juices and sour cream.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [sour cream]
    dependsOn: [Flip, Beans]
dishSaver:
  - label: Sear
    text: Heat the oil in a large skillet on medium-high. Rub the chicken with the cumin, paprika, garlic powder and 3/4 tsp salt. Lay it in, wash your hands and sear until browned.
    activeSeconds: 150
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses:
      [
        vegetable oil,
        boneless skinless chicken thighs,
        ground cumin,
        smoked paprika,
        garlic powder,
        3/4 tsp salt,
      ]
  - label: Cut
    text: Halve the tomatoes and lime, dice the avocado and chop the cilantro.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [cherry tomatoes, lime, avocado, cilantro]
  - label: Flip
    text: Turn the chicken and cook on medium until 165°F inside.
    activeSeconds: 25
    timerSeconds: 300
    equipment: [large skillet]
    continuesBatch: true
  - label: Beans
    text: Rest the chicken on the board. Add the beans, corn, 1/4 cup water and 1/4 tsp salt to the skillet and simmer, scraping up the browned bits.
    activeSeconds: 80
    timerSeconds: 240
    equipment: [large skillet]
    uses: [black beans, frozen corn, 1/4 tsp salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Lime rice
    text: Divide the rice among the serving bowls and fork through the cilantro, lime juice and 1/4 tsp salt. Taste the rice and beans for salt.
    activeSeconds: 75
    uses: [1/4 tsp salt]
    dependsOn: [Rice]
  - label: Build
    text: Chop the chicken. Top the rice with piles of chicken, beans, tomatoes and avocado, then the sour cream.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [sour cream]
    dependsOn: [Beans]
