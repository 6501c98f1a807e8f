title: Crisp Pork Carnitas Tacos
description: Pork shoulder, cut small, simmers in orange juice and then fries in its own fat into crisp, juicy nuggets.
cuisine: Mexican
form: tacos
mainProtein: pork
servings: 4
ingredients:
  - 1 1/2 lb pork shoulder, weighed without bone
  - 1 orange
  - 1 lime
  - 1 1/2 tsp ground cumin
  - 1 tsp dried oregano
  - 1 tsp garlic powder
  - 1/2 white onion
  - 1/2 bunch cilantro
  - 2 avocados
  - 12 corn tortillas
  - 2 tbsp vegetable oil
  - 1 1/4 tsp salt
quickest:
  - label: Cut pork
    text: Halve the orange and squeeze it into a large nonstick skillet. Cut the pork into 1/2-inch pieces, keeping the fat. Add it and wash your hands.
    activeSeconds: 300
    equipment: [cutting board, large skillet]
    uses: [orange, pork shoulder]
  - label: Simmer
    text: Add the cumin, oregano, garlic powder, oil, 1 tsp salt and 1/2 cup water. Bring to a boil, cover and simmer on medium until the pork is cooked through (145°F or more).
    activeSeconds: 70
    timerSeconds: 660
    equipment: [large skillet]
    uses: [ground cumin, dried oregano, garlic powder, vegetable oil, 1 tsp salt]
  - label: Relish
    text: On a clean board, finely chop the onion and cilantro, dice the avocados and halve the lime. Toss in a bowl with the lime juice and 1/4 tsp salt.
    activeSeconds: 260
    equipment: [second cutting board, small bowl]
    uses: [white onion, cilantro, avocados, lime, 1/4 tsp salt]
  - label: Reduce
    text: Uncover and boil on high until the liquid is gone and the pork starts to sizzle.
    activeSeconds: 10
    timerSeconds: 210
    equipment: [large skillet]
  - label: Crisp
    text: Spread the pork in one layer and fry on medium-high, stirring twice, until deep brown and crisp at the edges.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 6
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 75
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Serve
    text: Taste the pork for salt. Serve it from the skillet with the tortillas and avocado relish.
    activeSeconds: 50
    dependsOn: [Crisp, Tortillas]
dishSaverNote: The toppings go straight onto the tacos instead of being tossed into a relish.
dishSaver:
  - label: Garnish
    text: Halve the orange, lime and avocados. Finely chop the onion and cilantro. Move it all to a serving plate, with the avocados face down so that they stay green.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [orange, lime, avocados, white onion, cilantro]
  - label: Cut pork
    text: Squeeze the orange into a large nonstick skillet. Cut the pork into 1/2-inch pieces, keeping the fat. Add it and wash your hands.
    activeSeconds: 300
    equipment: [cutting board, large skillet]
    uses: [pork shoulder]
  - label: Simmer
    text: Add the cumin, oregano, garlic powder, oil, 1 tsp salt and 1/2 cup water. Bring to a boil, cover and simmer on medium until the pork is cooked through (145°F or more).
    activeSeconds: 70
    timerSeconds: 660
    equipment: [large skillet]
    uses: [ground cumin, dried oregano, garlic powder, vegetable oil, 1 tsp salt]
  - label: Reduce
    text: Uncover and boil on high until the liquid is gone and the pork starts to sizzle.
    activeSeconds: 10
    timerSeconds: 210
    equipment: [large skillet]
  - label: Crisp
    text: Spread the pork in one layer and fry on medium-high, stirring twice, until deep brown and crisp at the edges.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 6
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 75
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Season
    text: Squeeze the lime over the onion, cilantro and avocados, and sprinkle with 1/4 tsp salt.
    activeSeconds: 40
    uses: [1/4 tsp salt]
  - label: Serve
    text: Taste the pork for salt. Pile it into the tortillas with spoonfuls of avocado and the onion garnish.
    activeSeconds: 60
    dependsOn: [Crisp, Tortillas]
