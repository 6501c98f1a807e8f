title: Caramel-Braised Catfish
description: Ca kho to, the clay-pot classic of the Mekong Delta. The fish turns mahogany in a bittersweet, peppery glaze, with cold cucumber and plain rice for relief.
cuisine: Vietnamese
form: fish
mainProtein: fish
servings: 4
signature:
  technique: Savory caramel
  whyItWorks: Sugar cooked to the color of black tea loses most of its sweetness and gains a roasted bitterness. Dissolved with fish sauce and coconut water, it gives a short braise the depth and shine of one that took hours.
  flavorTags: [Bittersweet, Peppery, Briny]
  flavorProfile: { savory: 5, rich: 3, bright: 1, sweet: 3, spicy: 2, herbal: 1 }
ingredients:
  - 1 1/2 lb catfish fillets
  - 4 tbsp sugar
  - 3 1/2 tbsp fish sauce
  - 1 cup coconut water
  - 2 shallots
  - 2 tbsp ginger
  - 1 Fresno chile, at the table
  - 3 scallions
  - 1 English cucumber
  - 2 tbsp vegetable oil
  - 1 tsp black pepper
  - 1 1/2 cups jasmine rice
quickest:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil on medium-high.
    activeSeconds: 75
    timerSeconds: 300
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Slice
    text: Slice the cucumber and scallions and set them aside in a small bowl. Thinly slice the shallots and sliver the ginger. Slice the chile and keep it apart, off the board.
    activeSeconds: 315
    equipment: [cutting board, small bowl]
    uses: [English cucumber, scallions, shallots, Fresno chile, ginger]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Season fish
    text: Cut the catfish into 3-inch pieces and turn them in the fish sauce and pepper. Wash your hands.
    activeSeconds: 120
    equipment: [cutting board, medium bowl]
    uses: [catfish fillets, fish sauce, black pepper]
  - label: Caramel
    text: Melt the sugar in the oil in a large stainless skillet on medium-high. Swirl, never stirring, until it is the color of black tea and just smoking.
    activeSeconds: 255
    equipment: [large skillet]
    uses: [sugar, vegetable oil]
  - label: Stop caramel
    text: Off the heat, add the shallots and ginger, then the coconut water. Stand back, as it spits. Boil until the hard caramel dissolves.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [coconut water]
  - label: Braise
    text: Add the fish and its marinade. Simmer briskly, uncovered, turning once, until it is opaque and flakes.
    activeSeconds: 40
    timerSeconds: 510
    equipment: [large skillet]
  - label: Baste
    text: Raise the heat and spoon the sauce over the fish until syrupy. Top with the scallions and serve with the rice and cucumber. Pass the chile at the table.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [Fresno chile]
    dependsOn: [Steam rice]
dishSaver:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil on medium-high.
    activeSeconds: 75
    timerSeconds: 300
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Slice
    text: Slice the cucumber and scallions and push them to one side. Thinly slice the shallots and sliver the ginger. Slice the chile and keep it apart.
    activeSeconds: 315
    equipment: [cutting board]
    uses: [English cucumber, scallions, shallots, Fresno chile, ginger]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Caramel
    text: Melt the sugar in the oil in a large stainless skillet on medium-high. Swirl, never stirring, until it is the color of black tea and just smoking.
    activeSeconds: 255
    equipment: [large skillet]
    uses: [sugar, vegetable oil]
  - label: Stop caramel
    text: Off the heat, add the shallots and ginger, then the coconut water. Stand back, as it spits. Boil until the hard caramel dissolves.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [coconut water]
  - label: Braise
    text: Add the fish sauce and pepper. Snip in the catfish in 3-inch pieces, then wash the scissors and your hands. Simmer briskly, uncovered, turning once, until it is opaque and flakes.
    activeSeconds: 150
    timerSeconds: 510
    equipment: [large skillet]
    uses: [fish sauce, black pepper, catfish fillets]
  - label: Baste
    text: Raise the heat and spoon the sauce over the fish until syrupy. Top with the scallions and serve with the rice and cucumber. Pass the chile at the table.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [Fresno chile]
    dependsOn: [Steam rice]
