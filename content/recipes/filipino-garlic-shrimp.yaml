title: Filipino Garlic Butter Shrimp
description: Lemon-lime soda is the Filipino home cook's secret here. It boils down with butter and ten cloves of garlic into a glossy, barely sweet sauce.
cuisine: Filipino
form: skillet
mainProtein: shellfish
servings: 4
ingredients:
  - 1 1/2 lb shrimp, bought peeled and deveined
  - 10 cloves garlic
  - 5 tbsp butter
  - 3/4 cup lemon-lime soda, not diet
  - 1 tbsp fish sauce
  - 1/4 tsp salt
  - 1/2 tsp black pepper
  - 8 oz snow peas
  - 2 scallions
  - 1 lime
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Chop
    text: Melt the butter in a large skillet on low. Smash, peel and roughly chop the garlic. Slice the scallions and quarter the lime.
    activeSeconds: 330
    equipment: [cutting board, large skillet]
    uses: [butter, garlic, scallions, lime]
  - label: Garlic
    text: Raise the heat to medium-high and stir the garlic in the butter until pale gold.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [garlic]
  - label: Reduce
    text: Pour in the soda and fish sauce and boil hard until reduced by half.
    activeSeconds: 20
    timerSeconds: 150
    equipment: [large skillet]
    uses: [lemon-lime soda, fish sauce]
  - label: Season
    text: Pat the shrimp dry and toss them with the salt and pepper. Wash your hands.
    activeSeconds: 90
    equipment: [medium bowl]
    uses: [shrimp, salt, black pepper]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Shrimp
    text: Add the shrimp and snow peas to the skillet and toss on high until the shrimp are pink and opaque.
    activeSeconds: 255
    equipment: [large skillet]
    batchServings: 6
    uses: [shrimp, snow peas]
  - label: Serve
    text: Spoon over the rice with every drop of sauce. Add the scallions and a squeeze of lime.
    activeSeconds: 60
    uses: [scallions, lime]
    dependsOn: [Rice]
dishSaverNote: The rice is fried with half the garlic instead of served plain.
dishSaver:
  - label: Garlic butter
    text: Peel the garlic and squeeze it through a press into a large nonstick skillet. Add the butter and stir on medium until golden.
    activeSeconds: 330
    equipment: [large skillet]
    uses: [garlic, butter]
  - label: Garlic rice
    text: Spoon half the garlic butter into a small bowl. Fry the unheated rice and salt in the rest until hot, then divide among bowls and cover.
    activeSeconds: 270
    equipment: [large skillet, small bowl]
    uses: [cooked rice, salt]
  - label: Steam shrimp
    text: Bring the soda and fish sauce to a boil. Add the shrimp and snow peas, cover and steam until the shrimp are pink and opaque.
    activeSeconds: 90
    timerSeconds: 210
    equipment: [large skillet]
    uses: [lemon-lime soda, fish sauce, shrimp, snow peas]
  - label: Sauce
    text: Lift the shrimp and peas onto the rice. Boil the juices to a syrup, swirl in the saved garlic butter and the pepper and pour over.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [black pepper]
  - label: Serve
    text: Snip the scallions on top and finish with a squeeze of lime.
    activeSeconds: 60
    uses: [scallions, lime]
