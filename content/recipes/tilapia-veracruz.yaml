title: Tilapia Veracruz
description: Mild fillets poached in a briny tomato sauce of green olives and capers, with rice to catch it all and pickled jalapeños on the side.
cuisine: Mexican
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb tilapia fillets
  - 1 1/4 cups long-grain white rice
  - 1 (28 oz) can diced tomatoes
  - 1 white onion
  - 4 cloves garlic
  - 1/2 cup pitted green olives
  - 2 tbsp capers
  - 1/4 cup pickled jalapeños, at the table
  - 1 tsp dried oregano
  - 4 tbsp olive oil
  - 1/2 tsp salt
  - 1 lime
quickest:
  - label: Boil rice
    text: Bring the rice, 2 cups water and 1/4 tsp salt to a boil in a covered saucepan.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [saucepan]
    uses: [long-grain white rice, 1/4 tsp salt]
  - label: Slice
    text: Thinly slice the onion and garlic, crush the olives under the knife and quarter the lime.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [white onion, garlic, pitted green olives, lime]
  - label: Rice
    text: Turn the rice to low and cook until the water is absorbed, then leave it covered off the heat.
    activeSeconds: 10
    timerSeconds: 960
    equipment: [saucepan]
  - label: Onion
    text: Heat the oil in a large skillet on medium-high. Cook the onion and garlic until soft.
    activeSeconds: 75
    timerSeconds: 180
    equipment: [large skillet]
    uses: [olive oil]
  - label: Sauce
    text: Add the tomatoes, olives, capers and oregano. Boil until a spoon leaves a trail.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large skillet]
    uses: [diced tomatoes, capers, dried oregano]
  - label: Poach
    text: Season the fish with 1/4 tsp salt, sink it into the sauce and wash your hands. Cover and cook on medium-low until it is opaque and flakes.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [tilapia fillets, 1/4 tsp salt]
  - label: Serve
    text: Lift the fish onto the rice, spoon the sauce over and squeeze on the lime. Pass the jalapeños at the table.
    activeSeconds: 60
    uses: [pickled jalapeños]
    dependsOn: [Rice, Poach]
dishSaver:
  - label: Chop
    text: Dice the onion, slice the garlic, crush the olives and quarter the lime.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [white onion, garlic, pitted green olives, lime]
  - label: Toast rice
    text: In a wide pot on medium-high, stir the onion, garlic and rice in the oil until the grains turn chalky white.
    activeSeconds: 270
    equipment: [large pot]
    uses: [olive oil, long-grain white rice]
  - label: Boil
    text: Stir in 1 1/4 cups water, the oregano and 1/4 tsp salt. Pour the tomatoes on top without stirring and bring to a boil.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [large pot]
    uses: [dried oregano, 1/4 tsp salt, diced tomatoes]
  - label: Simmer
    text: Cover and cook on low until the rice is nearly tender.
    activeSeconds: 10
    timerSeconds: 780
    equipment: [large pot]
  - label: Steam fish
    text: Lay the fish on top with 1/4 tsp salt, the olives and capers. Wash your hands. Cover and steam until it is opaque and flakes.
    activeSeconds: 100
    timerSeconds: 540
    equipment: [large pot]
    uses: [tilapia fillets, 1/4 tsp salt, capers]
  - label: Serve
    text: Scoop out the fish with the tomato rice beneath it and squeeze on the lime. Pass the jalapeños at the table.
    activeSeconds: 60
    uses: [pickled jalapeños]
    dependsOn: [Steam fish]
