title: Chile-Lime Fish Tacos
description: Big flakes of chile-rubbed cod against a cold, creamy slaw sharpened with lime and pickled jalapeños.
cuisine: Mexican
form: tacos
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb cod fillets
  - 1 tbsp chili powder
  - 1 tsp ground coriander
  - 1 tsp salt
  - 2 tbsp olive oil
  - 10 oz coleslaw mix
  - 1/3 cup mayonnaise
  - 1/4 cup pickled jalapeños
  - 2 limes
  - 4 radishes
  - 12 corn tortillas
quickest:
  - label: Heat broiler
    text: Heat the broiler to high with a rack 4 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Slice
    text: Thinly slice the radishes and quarter the limes.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [radishes, limes]
  - label: Rub fish
    text: Pat the cod dry. On a sheet pan, rub it with the oil, chili powder, coriander and 3/4 tsp salt. Wash your hands.
    activeSeconds: 150
    equipment: [sheet pan]
    batchServings: 6
    uses: [cod fillets, olive oil, chili powder, ground coriander, 3/4 tsp salt]
  - label: Broil
    text: Broil without turning until the cod is dark at the edges, opaque inside and flakes easily.
    activeSeconds: 15
    timerSeconds: 420
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Slaw
    text: Toss the coleslaw mix with the mayonnaise, jalapeños, 1/4 tsp salt and the juice of half the lime wedges.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [coleslaw mix, mayonnaise, pickled jalapeños, 1/4 tsp salt]
  - label: Tortillas
    text: Blister the tortillas a few at a time in a dry skillet on high. Keep them warm in a towel.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [corn tortillas]
  - label: Fill
    text: Break the fish into the tortillas. Top with slaw and radishes, and serve with the remaining lime.
    activeSeconds: 120
    dependsOn: [Broil]
dishSaverNote: The fish is pan-seared instead of broiled, so it has more crust and breaks into smaller flakes.
dishSaver:
  - label: Slice
    text: Thinly slice the radishes and quarter the limes.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [radishes, limes]
  - label: Slaw
    text: In a serving bowl, toss the coleslaw mix with the mayonnaise, jalapeños, 1/4 tsp salt and the juice of half the lime wedges.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [coleslaw mix, mayonnaise, pickled jalapeños, 1/4 tsp salt]
  - label: Tortillas
    text: Warm the tortillas a few at a time in a large nonstick skillet on medium. Wrap them in a towel.
    activeSeconds: 300
    equipment: [large skillet]
    uses: [corn tortillas]
  - label: Sear
    text: Add the oil and turn to medium-high. Dry the cod, dust with the spices and 3/4 tsp salt, and sear until crusty underneath. Wash your hands.
    activeSeconds: 150
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, cod fillets, chili powder, ground coriander, 3/4 tsp salt]
  - label: Flip
    text: Turn the cod and cook until it is opaque and flakes easily.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Fill
    text: Flake the fish into the tortillas. Top with slaw and radishes, and serve with the remaining lime.
    activeSeconds: 120
    dependsOn: [Flip]
