title: Chicken Yassa
description: Senegal's charred chicken, buried in a heap of amber onions sharpened with lemon, mustard and green olives.
cuisine: West African
form: skillet
mainProtein: chicken
servings: 4
signature:
  technique: Fast-caramelizing onions
  whyItWorks: Steaming collapses the onions in minutes and frees their sugar. High heat then browns that sugar onto the pot, and each splash of water washes it back over the onions before it can burn. A few rounds get close to the color of an hour on low.
  flavorTags: [Lemony, Jammy, Charred]
  flavorProfile: { savory: 4, rich: 3, bright: 5, sweet: 3, spicy: 2, herbal: 0 }
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 3 yellow onions
  - 4 cloves garlic
  - 2 lemons
  - 1 habanero, left whole
  - 3 tbsp Dijon mustard
  - 3/4 cup chicken broth
  - 1/2 cup pitted green olives
  - 4 tbsp vegetable oil
  - 1 1/4 tsp salt
  - 1 1/4 cups long-grain white rice
substitutions:
  - { replace: green olives, with: [nothing] }
quickest:
  - label: Slice
    text: Thinly slice the onions from root to tip.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [yellow onions]
  - label: Steam onions
    text: Put the onions, 3 tbsp oil, 1/4 tsp salt and 1/3 cup water in a wide pot. Cover and cook on high until collapsed and starting to sizzle.
    activeSeconds: 40
    timerSeconds: 450
    equipment: [large pot]
    uses: [3 tbsp vegetable oil, 1/4 tsp salt]
  - label: Boil rice
    text: Put the rice, 2 cups water and 1/4 tsp salt in a saucepan and bring to a boil on high.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [saucepan]
    uses: [long-grain white rice, 1/4 tsp salt]
  - label: Heat broiler
    text: Heat the broiler to high with a rack in the upper third.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Aromatics
    text: Chop the garlic, quarter the lemons and cut one small slit in the habanero.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, lemons, habanero]
  - label: Rice
    text: Cover the rice and cook on low until tender, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 1020
    equipment: [saucepan]
  - label: Char chicken
    text: On a foil-lined sheet pan, rub the thighs with 1 tbsp mustard, 1 tbsp oil and 3/4 tsp salt. Wash your hands. Broil without turning until charred and 165°F, then take it out.
    activeSeconds: 130
    timerSeconds: 720
    equipment: [sheet pan]
    batchServings: 6
    uses:
      [boneless skinless chicken thighs, 1 tbsp Dijon mustard, 1 tbsp vegetable oil, 3/4 tsp salt]
    dependsOn: [Heat broiler]
  - label: Caramelize
    text: Uncover the onions and turn to medium-high. Each time the pot browns, add 2 tbsp water and scrape it clean. Repeat until they are amber.
    activeSeconds: 600
    equipment: [large pot]
  - label: Sauce
    text: Add the garlic, habanero, broth, olives, 2 tbsp mustard and 1/4 cup lemon juice. Simmer on medium until jammy.
    activeSeconds: 90
    timerSeconds: 180
    equipment: [large pot]
    uses: [chicken broth, pitted green olives, 2 tbsp Dijon mustard]
  - label: Smother
    text: Discard the habanero and taste for salt. Turn the chicken and its juices through the onions. Serve on the rice with any remaining lemon.
    activeSeconds: 90
    equipment: [large pot]
    dependsOn: [Char chicken, Rice]
dishSaverNote: The chicken is seared and braised instead of charred, so it is more tender and less smoky.
dishSaver:
  - label: Sear chicken
    text: Heat 2 tbsp oil in a wide pot on medium-high. Season the thighs with 3/4 tsp salt and sear on one side until very dark. Wash your hands.
    activeSeconds: 130
    timerSeconds: 400
    equipment: [large pot]
    batchServings: 4
    uses: [2 tbsp vegetable oil, boneless skinless chicken thighs, 3/4 tsp salt]
  - label: Slice
    text: Thinly slice the onions from root to tip.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [yellow onions]
  - label: Smother
    text: Turn the chicken and bury it in the onions with 2 tbsp oil, 1/4 tsp salt and 1/3 cup water. Cover and cook until they collapse and the chicken is at least 165°F.
    activeSeconds: 70
    timerSeconds: 510
    equipment: [large pot]
    uses: [2 tbsp vegetable oil, 1/4 tsp salt]
  - label: Boil rice
    text: Put the rice, 2 cups water and 1/4 tsp salt in a saucepan and bring to a boil on high.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [saucepan]
    uses: [long-grain white rice, 1/4 tsp salt]
  - label: Aromatics
    text: Chop the garlic, quarter the lemons and cut one small slit in the habanero.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, lemons, habanero]
  - label: Rice
    text: Cover the rice and cook on low until tender, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 1020
    equipment: [saucepan]
  - label: Caramelize
    text: Lift the cooked chicken onto the board. Boil the onions dry. Each time the pot browns, add 2 tbsp water and scrape it clean. Repeat until they are amber.
    activeSeconds: 640
    equipment: [large pot, cutting board]
  - label: Braise
    text: Stir in the garlic, habanero, mustard, broth, olives and 1/4 cup lemon juice. Return the chicken, dark side up, and simmer on medium until jammy.
    activeSeconds: 110
    timerSeconds: 240
    equipment: [large pot]
    uses: [Dijon mustard, chicken broth, pitted green olives]
  - label: Serve
    text: Discard the habanero and taste for salt. Spoon the chicken and onions over the rice and serve with any remaining lemon.
    activeSeconds: 75
    equipment: [large pot]
    dependsOn: [Rice]
