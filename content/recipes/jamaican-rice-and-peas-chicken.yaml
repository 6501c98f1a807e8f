title: Jamaican Rice and Peas with Chicken
description: Sunday's coconut rice and kidney beans, with thighs rubbed in allspice and thyme and a sharp lime slaw.
cuisine: Caribbean
form: bowl
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 1/4 cups long-grain white rice
  - 1 (13.5 oz) can coconut milk
  - 1 (15 oz) can kidney beans, drained
  - 4 scallions
  - 1 1/2 tsp dried thyme
  - 1 1/2 tsp ground allspice
  - 1 tsp garlic powder
  - 8 oz coleslaw mix
  - 1 lime
  - 2 tbsp vegetable oil
  - 1 3/4 tsp salt
quickest:
  - label: Boil
    text: Put the rice, coconut milk, beans, 1 cup water, 1/2 tsp thyme, 1/2 tsp allspice and 3/4 tsp salt in a saucepan. Bring to a boil on medium-high.
    activeSeconds: 120
    timerSeconds: 210
    equipment: [saucepan]
    uses:
      [
        long-grain white rice,
        coconut milk,
        kidney beans,
        1/2 tsp dried thyme,
        1/2 tsp ground allspice,
        3/4 tsp salt,
      ]
  - label: Slice
    text: Slice the scallions and halve the lime.
    activeSeconds: 80
    equipment: [cutting board]
    uses: [scallions, lime]
  - label: Rice
    text: Stir in half the scallions, scraping the bottom. Cover and cook on low until the rice is tender.
    activeSeconds: 20
    timerSeconds: 1080
    equipment: [saucepan]
  - label: Rub
    text: In its tray, rub the chicken with the garlic powder, 1 tsp thyme, 1 tsp allspice and 3/4 tsp salt. Wash your hands.
    activeSeconds: 120
    uses:
      [
        boneless skinless chicken thighs,
        garlic powder,
        1 tsp dried thyme,
        1 tsp ground allspice,
        3/4 tsp salt,
      ]
  - label: Slaw
    text: Scrunch the coleslaw mix in a bowl with the lime juice, remaining scallions, 1 tbsp oil and 1/4 tsp salt.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [coleslaw mix, 1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Sear the chicken until dark brown underneath.
    activeSeconds: 80
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil]
  - label: Flip
    text: Turn the chicken and cook on medium until 165°F inside, then turn off the heat.
    activeSeconds: 25
    timerSeconds: 330
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Fluff the rice and taste for salt. Top with the chicken and its pan juices, with the slaw alongside.
    activeSeconds: 80
    dependsOn: [Rice, Flip]
dishSaverNote: The chicken finishes on top of the rice, so it is softer and the rice takes its juices.
dishSaver:
  - label: Sear
    text: Heat 1 tbsp oil in a wide pot on medium-high. Rub the chicken with the garlic powder, thyme, allspice and 3/4 tsp salt. Lay it in, wash your hands and sear until brown.
    activeSeconds: 150
    timerSeconds: 210
    equipment: [large pot]
    batchServings: 4
    uses:
      [
        1 tbsp vegetable oil,
        boneless skinless chicken thighs,
        garlic powder,
        dried thyme,
        ground allspice,
        3/4 tsp salt,
      ]
  - label: Boil
    text: Push the chicken aside. Stir in the rice, coconut milk, beans, 1 cup water and 3/4 tsp salt. Set the chicken on top, browned side up, and bring to a boil.
    activeSeconds: 110
    timerSeconds: 110
    equipment: [large pot]
    uses: [long-grain white rice, coconut milk, kidney beans, 3/4 tsp salt]
  - label: Rice
    text: Cover and cook on low until the rice is tender and the chicken is 165°F.
    activeSeconds: 10
    timerSeconds: 1110
    equipment: [large pot]
  - label: Slaw
    text: Slice the scallions and halve the lime. Heap the coleslaw mix on the board and scrunch it with half the scallions, the lime juice, 1 tbsp oil and 1/4 tsp salt.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [scallions, lime, coleslaw mix, 1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Serve
    text: Lift the chicken onto plates. Fluff the rice with the remaining scallions, taste for salt and serve with the slaw.
    activeSeconds: 70
    equipment: [large pot]
