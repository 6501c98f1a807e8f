title: Miso Salmon Bowl
description: Sweet miso blisters under the broiler while the salmon beneath stays silky. Vinegared cucumbers, edamame and avocado keep the bowl fresh.
cuisine: Japanese
form: bowl
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb salmon fillets, one per person
  - 3 tbsp white miso
  - 2 tbsp mirin
  - 1 tbsp honey
  - 4 cups cooked rice, from microwave pouches
  - 8 oz frozen shelled edamame
  - 1 English cucumber
  - 1 avocado
  - 3 tbsp rice vinegar
  - 1/2 tsp salt
  - 1 tbsp sesame seeds
substitutions:
  - { replace: sesame seeds, with: [nothing] }
quickest:
  - label: Heat broiler
    text: Set a rack 6 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Glaze
    text: Stir the miso, mirin and honey until smooth. Pat the salmon dry, set it on a foil-lined sheet pan and spread the glaze on top. Wash your hands.
    activeSeconds: 210
    equipment: [small bowl, sheet pan]
    batchServings: 8
    uses: [white miso, mirin, honey, salmon fillets]
  - label: Salmon
    text: Broil until the glaze is charred in spots and the salmon flakes when pressed. Move it down a rack if it darkens too fast.
    activeSeconds: 15
    timerSeconds: 480
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Edamame
    text: Microwave the edamame with 2 tbsp water in a covered large bowl until hot.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [microwave, large bowl]
    uses: [frozen shelled edamame]
  - label: Slice
    text: Cut the cucumber into thin coins. Halve, pit and slice the avocado.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [English cucumber, avocado]
  - label: Rice
    text: Tear a vent in the rice pouches and microwave until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Dress
    text: Cool the edamame under the tap and pour off the water. Toss with the cucumber, vinegar and salt.
    activeSeconds: 75
    equipment: [large bowl]
    uses: [English cucumber, rice vinegar, salt]
  - label: Serve
    text: Top the rice with the salmon, avocado and cucumber salad. Spoon the vinegar from the bowl over it. Scatter with the sesame seeds.
    activeSeconds: 120
    uses: [avocado, sesame seeds]
    dependsOn: [Salmon, Rice]
dishSaver:
  - label: Heat broiler
    text: Set a rack 6 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Glaze
    text: Stir the miso, mirin and honey together on a foil-lined sheet pan. Pat the salmon dry, set it on the foil and spoon all the glaze on top. Wash your hands.
    activeSeconds: 210
    equipment: [sheet pan]
    batchServings: 8
    uses: [white miso, mirin, honey, salmon fillets]
  - label: Salmon
    text: Broil until the glaze is charred in spots and the salmon flakes when pressed. Move it down a rack if it darkens too fast.
    activeSeconds: 15
    timerSeconds: 480
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Edamame
    text: Microwave the edamame with 2 tbsp water in a covered large bowl until hot.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [microwave, large bowl]
    uses: [frozen shelled edamame]
  - label: Cool
    text: Cool the edamame under the tap and pour off the water.
    activeSeconds: 45
    equipment: [large bowl]
  - label: Rice
    text: Tear a vent in the rice pouches and microwave until steaming.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Dress
    text: With a peeler, shave the cucumber into the bowl in ribbons. Toss with the vinegar and salt.
    activeSeconds: 180
    equipment: [large bowl]
    uses: [English cucumber, rice vinegar, salt]
  - label: Serve
    text: Top the rice with the salmon, the salad and its vinegar. Split the avocado and scoop it on with a spoon. Scatter with the sesame seeds.
    activeSeconds: 180
    uses: [avocado, sesame seeds]
    dependsOn: [Salmon, Rice]
