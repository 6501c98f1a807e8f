title: Harissa White Beans with Kale
description: Creamy beans in a brick-red Tunisian sauce of fried harissa and garlic, with silky kale, green olives and lemon.
cuisine: North African
form: skillet
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans cannellini beans
  - 8 oz chopped kale
  - 2 tbsp harissa
  - 3 tbsp tomato paste
  - 5 cloves garlic
  - 1 tsp ground coriander
  - 6 tbsp olive oil
  - 1/4 tsp salt
  - 1/2 cup pitted green olives
  - 1 lemon
substitutions:
  - { replace: green olives, with: [nothing] }
quickest:
  - label: Steam kale
    text: Microwave the kale with the salt and 1/4 cup water in a large covered bowl until dark and tender.
    activeSeconds: 50
    timerSeconds: 270
    equipment: [microwave, large bowl]
    uses: [chopped kale, salt]
  - label: Slice
    text: Slice the garlic and quarter the lemon. Open the beans and drain off about two-thirds of their liquid.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [garlic, lemon]
  - label: Fry harissa
    text: Sizzle the garlic in 4 tbsp oil in a large skillet on medium. Stir in the harissa, tomato paste and coriander until they darken.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [4 tbsp olive oil, harissa, tomato paste, ground coriander]
  - label: Simmer
    text: Add the beans, the kale and 1/2 cup water. Crush a few spoonfuls of beans and let it bubble until creamy.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large skillet]
    uses: [cannellini beans]
    dependsOn: [Steam kale]
  - label: Finish
    text: Taste for salt. Drizzle with 2 tbsp oil. Scatter the olives over. Serve with the lemon to squeeze.
    activeSeconds: 75
    equipment: [large skillet]
    uses: [pitted green olives, 2 tbsp olive oil]
dishSaver:
  - label: Golden garlic
    text: Crush and peel the garlic. Cook the whole cloves in 4 tbsp oil in a deep skillet on medium-low until golden and soft.
    activeSeconds: 110
    timerSeconds: 330
    equipment: [large skillet]
    uses: [garlic, 4 tbsp olive oil]
  - label: Fry harissa
    text: Mash the garlic with your spoon. On medium, stir in the harissa, tomato paste and coriander until they darken.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [harissa, tomato paste, ground coriander]
  - label: Braise kale
    text: Add the kale by the handful with the salt and 1 cup water. Cover and braise until it collapses.
    activeSeconds: 75
    timerSeconds: 330
    equipment: [large skillet]
    uses: [chopped kale, salt]
  - label: Simmer
    text: Add the olives and the beans with a third of their liquid. Simmer uncovered until the sauce coats them.
    activeSeconds: 110
    timerSeconds: 420
    equipment: [large skillet]
    uses: [pitted green olives, cannellini beans]
  - label: Finish
    text: Finish the beans with lemon juice to taste and drizzle with 2 tbsp oil.
    activeSeconds: 60
    equipment: [large skillet]
    uses: [lemon, 2 tbsp olive oil]
