title: Barbecue Chicken with Corn and Slaw
description: The broiler gives boneless thighs a sticky, charred glaze in any weather. Corn on the cob and creamy slaw complete the cookout.
cuisine: American
form: sheet-pan
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless chicken thighs
  - 2/3 cup barbecue sauce
  - 1 tsp smoked paprika
  - 4 ears corn, bought husked
  - 7 oz coleslaw mix
  - 3 tbsp mayonnaise
  - 1 tbsp apple cider vinegar
  - 2 tbsp butter
  - 1 tbsp vegetable oil
  - 1 tsp salt
quickest:
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Boil water
    text: Start a large covered pot of water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Season
    text: On a foil-lined sheet pan, rub the chicken with the oil, paprika and 1/2 tsp salt and open it out flat. Wash your hands.
    activeSeconds: 170
    equipment: [sheet pan]
    uses: [boneless chicken thighs, vegetable oil, smoked paprika, 1/2 tsp salt]
  - label: Broil
    text: Broil the chicken, turning it once, until browned at the edges.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [sheet pan]
    batchServings: 6
    dependsOn: [Broiler]
  - label: Slaw
    text: Stir the mayonnaise, vinegar and 1/4 tsp salt in a large bowl. Toss in the coleslaw mix and taste it.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [mayonnaise, apple cider vinegar, 1/4 tsp salt, coleslaw mix]
  - label: Corn
    text: Boil the corn until tender, then leave it in the water off the heat.
    activeSeconds: 30
    timerSeconds: 360
    equipment: [large pot]
    uses: [corn]
  - label: Glaze
    text: Spoon the barbecue sauce over the chicken. Broil, watching closely, until it bubbles and chars in spots and the meat is at least 165°F.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [sheet pan]
    continuesBatch: true
    uses: [barbecue sauce]
  - label: Serve
    text: Lift out the corn and rub it with the butter and 1/4 tsp salt. Serve with the chicken and slaw.
    activeSeconds: 100
    equipment: [large pot, sheet pan, large bowl]
    uses: [butter, 1/4 tsp salt]
dishSaverNote: The corn is broiled beside the chicken, so it is chewier and lightly charred.
dishSaver:
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Season
    text: On a large foil-lined sheet pan, rub the corn and then the chicken with the oil. Open the thighs flat and season with the paprika and 1/2 tsp salt. Wash your hands.
    activeSeconds: 210
    equipment: [sheet pan]
    uses: [corn, boneless chicken thighs, vegetable oil, smoked paprika, 1/2 tsp salt]
  - label: Broil
    text: Broil, turning the chicken once and the corn three times, until both are browned in spots.
    activeSeconds: 15
    timerSeconds: 750
    equipment: [sheet pan]
    batchServings: 4
    dependsOn: [Broiler]
  - label: Slaw
    text: Stir the mayonnaise, vinegar and 1/4 tsp salt in a large bowl. Toss in the coleslaw mix and taste it.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [mayonnaise, apple cider vinegar, 1/4 tsp salt, coleslaw mix]
  - label: Glaze
    text: Spoon the barbecue sauce over the chicken. Broil, watching closely, until it bubbles and chars in spots and the meat is at least 165°F.
    activeSeconds: 60
    timerSeconds: 210
    equipment: [sheet pan]
    continuesBatch: true
    uses: [barbecue sauce]
  - label: Serve
    text: Rub the corn with the butter and 1/4 tsp salt. Serve with the chicken and slaw.
    activeSeconds: 90
    equipment: [sheet pan, large bowl]
    uses: [butter, 1/4 tsp salt]
