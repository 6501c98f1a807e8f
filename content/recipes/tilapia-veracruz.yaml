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
    text: Add the tomatoes, olives, capers and oregano. Boil until a spoon leaves a trail, then taste for salt.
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
dishSaverNote: The onion is grated, so it melts into the sauce.
dishSaver:
  - label: Boil rice
    text: Bring the rice, 2 cups water and 1/4 tsp salt to a boil in a covered saucepan.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [saucepan]
    uses: [long-grain white rice, 1/4 tsp salt]
  - label: Grate
    text: Peel the onion and garlic and coarsely grate them into a large skillet.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [white onion, garlic]
  - label: Rice
    text: Turn the rice to low and cook until the water is absorbed, then leave it covered off the heat.
    activeSeconds: 10
    timerSeconds: 960
    equipment: [saucepan]
  - label: Onion
    text: Add the oil to the skillet and cook on medium-high until the onion is dry and soft.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large skillet]
    uses: [olive oil]
  - label: Sauce
    text: Add the tomatoes, capers and oregano and crush in the olives by hand. Boil until a spoon leaves a trail, then taste for salt.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [diced tomatoes, capers, dried oregano, pitted green olives]
  - label: Poach
    text: Season the fish with 1/4 tsp salt, sink it into the sauce and wash your hands. Cover and cook on medium-low until it is opaque and flakes.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large skillet]
    uses: [tilapia fillets, 1/4 tsp salt]
  - label: Serve
    text: Lift the fish onto the rice, spoon the sauce over and squeeze on the lime. Pass the jalapeños at the table.
    activeSeconds: 60
    uses: [lime, pickled jalapeños]
    dependsOn: [Rice, Poach]
