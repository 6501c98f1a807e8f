title: Mustard-Dill Salmon with Potatoes
description: The sweet mustard sauce that Swedes serve with gravlax works twice here, as a glaze for the fish and a dressing for hot potatoes and asparagus.
cuisine: Nordic
form: sheet-pan
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb salmon fillets, one per person
  - 1 1/4 lb baby potatoes
  - 1 lb asparagus
  - 1/2 bunch dill
  - 4 tbsp Dijon mustard
  - 2 tbsp brown sugar
  - 1 tbsp white wine vinegar
  - 4 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Boil water
    text: Bring 3 cups salted water to a boil in a covered saucepan. Heat the broiler with a rack about 6 inches below it.
    activeSeconds: 50
    timerSeconds: 270
    equipment: [saucepan, broiler]
  - label: Slice
    text: Slice the potatoes into 1/4-inch coins. Trim the asparagus and finely chop the dill.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [baby potatoes, asparagus, dill]
  - label: Potatoes
    text: Boil the potatoes, covered, until a knife slides through.
    activeSeconds: 20
    timerSeconds: 540
    equipment: [saucepan]
    uses: [baby potatoes]
  - label: Sauce
    text: Whisk the mustard, sugar and vinegar, then slowly whisk in 3 tbsp oil. Stir in the dill.
    activeSeconds: 100
    equipment: [small bowl]
    uses: [Dijon mustard, brown sugar, white wine vinegar, 3 tbsp olive oil, dill]
  - label: Arrange
    text: Rub the asparagus, then the salmon, with 1 tbsp oil and the salt on a foil-lined sheet pan. Wash your hands. Pour a third of the sauce over the fish.
    activeSeconds: 130
    equipment: [sheet pan]
    batchServings: 6
    uses: [salmon fillets, 1 tbsp olive oil, salt]
  - label: Broil
    text: Broil until the glaze is spotted brown and the salmon flakes at its thickest part.
    activeSeconds: 10
    timerSeconds: 450
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Boil water]
  - label: Drain
    text: Drain the potatoes against the lid and turn them in half the remaining sauce.
    activeSeconds: 75
    equipment: [saucepan]
  - label: Serve
    text: Serve the salmon with the potatoes, asparagus and the last of the sauce.
    activeSeconds: 75
    dependsOn: [Broil]
dishSaverNote: The potatoes are broiled golden instead of boiled, and there is no extra sauce on the side.
dishSaver:
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Slice
    text: Slice the potatoes into 1/4-inch coins.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [baby potatoes]
  - label: Potatoes
    text: Toss the potatoes with 2 tbsp oil and 1/2 tsp salt on a foil-lined sheet pan. Broil in one layer until golden and nearly tender.
    activeSeconds: 60
    timerSeconds: 720
    equipment: [sheet pan]
    batchServings: 4
    uses: [2 tbsp olive oil, 1/2 tsp salt]
    dependsOn: [Heat broiler]
  - label: Trim
    text: Trim the asparagus and chop the dill.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [asparagus, dill]
  - label: Arrange
    text: Flip the potatoes toward one end. Add the asparagus and salmon and top them with 2 tbsp oil and 1/2 tsp salt. Wash your hands.
    activeSeconds: 150
    equipment: [sheet pan]
    continuesBatch: true
    uses: [salmon fillets, 2 tbsp olive oil, 1/2 tsp salt]
  - label: Broil
    text: Spoon 3 tbsp mustard and the sugar onto the fish and spread them together. Broil until spotted brown and the salmon flakes at its thickest part.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [sheet pan]
    continuesBatch: true
    uses: [3 tbsp Dijon mustard, brown sugar]
  - label: Finish
    text: With a clean spoon, toss the potatoes on the pan with the vinegar and 1 tbsp mustard. Scatter the dill thickly over everything.
    activeSeconds: 75
    equipment: [sheet pan]
    uses: [white wine vinegar, 1 tbsp Dijon mustard]
