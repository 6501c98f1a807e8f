title: Moroccan Chicken with Apricots
description: A quick tagine of thighs, carrots and plump apricots in a golden ginger and cinnamon sauce, scattered with toasted almonds.
cuisine: North African
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1 yellow onion
  - 3 carrots
  - 3/4 cup dried apricots
  - 1 1/2 tsp ground ginger
  - 1/2 tsp ground cinnamon
  - 1/2 tsp ground turmeric
  - 1 1/2 cups chicken broth, low-sodium
  - 1/2 lemon
  - 1/4 cup sliced almonds
  - 4 cups cooked rice, from microwave pouches
  - 3 tbsp olive oil
  - 1 1/4 tsp salt
substitutions:
  - { replace: sliced almonds, with: [pumpkin seeds] }
quickest:
  - label: Sear
    text: Heat 1 tbsp oil in a large skillet on medium-high. Season the chicken with 3/4 tsp salt, lay it in and wash your hands. Sear until deep gold.
    activeSeconds: 120
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp olive oil, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Slice
    text: Thinly slice the onion and carrots and halve the apricots.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [yellow onion, carrots, dried apricots]
  - label: Soften
    text: Cook the onion and carrots in 2 tbsp oil with 1/2 tsp salt in a wide pot on medium-high until the onion is limp.
    activeSeconds: 50
    timerSeconds: 210
    equipment: [large pot]
    uses: [2 tbsp olive oil, 1/2 tsp salt]
  - label: Flip
    text: Turn the chicken and brown it lightly.
    activeSeconds: 25
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Simmer
    text: Stir the ginger, cinnamon and turmeric into the pot. Add the broth, apricots and chicken with its juices. Simmer briskly until the carrots are tender and the chicken is 165°F.
    activeSeconds: 100
    timerSeconds: 480
    equipment: [large pot]
    uses: [ground ginger, ground cinnamon, ground turmeric, chicken broth]
    dependsOn: [Flip]
  - label: Almonds
    text: Wipe out the skillet, or its drippings will burn. Stir the almonds in it on medium until golden, then tip them onto a paper towel.
    activeSeconds: 100
    equipment: [large skillet]
    uses: [sliced almonds]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Squeeze in the lemon and taste for salt. Spoon over the rice and scatter with the almonds.
    activeSeconds: 80
    equipment: [large pot]
    uses: [lemon]
    dependsOn: [Rice]
dishSaver:
  - label: Almonds
    text: Stir the almonds in a large, deep skillet on medium until golden, then tip them onto a paper towel.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [sliced almonds]
  - label: Sear
    text: Add the oil and turn the heat to medium-high. Season the chicken with 3/4 tsp salt, lay it in and wash your hands. Sear until deep gold.
    activeSeconds: 100
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Slice
    text: Thinly slice the onion and carrots and halve the apricots.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [yellow onion, carrots, dried apricots]
  - label: Soften
    text: Turn the chicken and stack it at the edge of the pan. Cook the onion and carrots in the fat with 1/2 tsp salt until the onion is limp.
    activeSeconds: 50
    timerSeconds: 180
    equipment: [large skillet]
    uses: [1/2 tsp salt]
  - label: Simmer
    text: Stir in the ginger, cinnamon and turmeric, then the broth and apricots. Spread out the chicken, cover and simmer on medium until it is 165°F.
    activeSeconds: 70
    timerSeconds: 450
    equipment: [large skillet]
    uses: [ground ginger, ground cinnamon, ground turmeric, chicken broth]
  - label: Reduce
    text: Uncover and boil until the carrots are tender and the sauce is syrupy.
    activeSeconds: 10
    timerSeconds: 240
    equipment: [large skillet]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Squeeze in the lemon and taste for salt. Spoon over the rice and scatter with the almonds.
    activeSeconds: 80
    equipment: [large skillet]
    uses: [lemon]
    dependsOn: [Rice]
