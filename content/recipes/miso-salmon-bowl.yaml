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
  - label: Boil
    text: Bring the edamame, 1/2 cup water and 1/4 tsp salt to a boil in a large nonstick skillet.
    activeSeconds: 45
    timerSeconds: 180
    equipment: [large skillet]
    uses: [frozen shelled edamame, 1/4 tsp salt]
  - label: Warm rice
    text: Crumble in the rice and stir until hot and dry. Fold in the vinegar, divide among dinner bowls and cover each with a plate.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [cooked rice, rice vinegar]
  - label: Miso broth
    text: In the same skillet, stir the miso, mirin, honey and 3/4 cup water over medium heat until smooth and simmering.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [white miso, mirin, honey]
  - label: Salmon
    text: Slide in the salmon and wash your hands. Cover and simmer on medium-low until it flakes when pressed.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 6
    uses: [salmon fillets]
  - label: Slice
    text: Thinly slice the cucumber and avocado and sprinkle them with 1/4 tsp salt.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [English cucumber, avocado, 1/4 tsp salt]
  - label: Reduce
    text: Lift the salmon onto the rice. Boil the sauce until it coats a spoon and pour it over. Add the cucumber, avocado and sesame seeds.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [sesame seeds]
