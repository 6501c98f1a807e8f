title: Smoked Salmon Kedgeree
description: Buttery, lightly curried rice with flakes of smoked fish, peas and soft-centered eggs, brightened with lemon.
cuisine: British
form: skillet
mainProtein: fish
servings: 4
ingredients:
  - 8 oz hot-smoked salmon
  - 4 eggs
  - 4 cups cooked rice, from microwave pouches
  - 1 yellow onion
  - 1 1/2 cups frozen peas
  - 4 tbsp butter
  - 1 tbsp curry powder, mild
  - 1 lemon
  - 1/2 tsp salt
quickest:
  - label: Boil water
    text: Bring 1 inch of water to a boil in a covered saucepan.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [saucepan]
  - label: Dice
    text: Finely dice the onion and cut the lemon into wedges.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, lemon]
  - label: Eggs
    text: Lower in the eggs, cover and steam on medium-high, for set whites and fudgy yolks.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [saucepan]
    uses: [eggs]
  - label: Onion
    text: Melt the butter in a large skillet on medium. Cook the onion with the salt until soft and gold.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [large skillet]
    uses: [butter, yellow onion, salt]
  - label: Rice
    text: Stir in the curry powder until fragrant. Crumble in the unheated rice, add the peas and 1/3 cup water and stir. Cover and cook until steaming.
    activeSeconds: 105
    timerSeconds: 240
    equipment: [large skillet]
    uses: [curry powder, cooked rice, frozen peas]
  - label: Peel
    text: Cool the eggs under the tap, then peel and halve them.
    activeSeconds: 180
    equipment: [cutting board, saucepan]
  - label: Serve
    text: Flake the salmon into the rice, discarding the skin, and fold until warm. Taste for salt, top with the eggs and serve with the lemon.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [hot-smoked salmon, lemon]
dishSaverNote: The eggs steam in hollows in the rice instead of being boiled and peeled.
dishSaver:
  - label: Dice
    text: Finely dice the onion and cut the lemon into wedges.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [yellow onion, lemon]
  - label: Onion
    text: Melt the butter in a large nonstick skillet on medium. Cook the onion with the salt until soft and gold.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [large skillet]
    uses: [butter, yellow onion, salt]
  - label: Rice
    text: Stir in the curry powder until fragrant. Crumble in the unheated rice, add the peas and 1/2 cup water and stir until steaming.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [curry powder, cooked rice, frozen peas]
  - label: Eggs
    text: Flake in the salmon, discarding the skin, and taste for salt. Make one hollow per egg and crack them in. Cover and cook on medium-low until the whites are set.
    activeSeconds: 135
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [hot-smoked salmon, eggs]
  - label: Serve
    text: Serve from the skillet with the lemon.
    activeSeconds: 40
    equipment: [large skillet]
    uses: [lemon]
