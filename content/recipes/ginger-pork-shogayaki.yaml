title: Ginger Pork Shogayaki
description: Thin slices of pork in a warm, gingery soy glaze that runs into a heap of cold, crunchy cabbage.
cuisine: Japanese
form: skillet
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 lb boneless pork chops
  - 2 tbsp ginger
  - 3 tbsp soy sauce
  - 4 tbsp mirin
  - 1 tbsp cornstarch
  - 7 oz coleslaw mix
  - 5 oz cherry tomatoes
  - 4 cups cooked rice, from microwave pouches
  - 2 tbsp vegetable oil
  - 1/4 tsp salt
quickest:
  - label: Sauce
    text: Peel the ginger and grate it into a small bowl. Stir in the soy sauce, mirin and 3 tbsp water.
    activeSeconds: 150
    equipment: [small bowl]
    uses: [ginger, soy sauce, mirin]
  - label: Crisp cabbage
    text: Cover the coleslaw mix with very cold water in a large bowl.
    activeSeconds: 30
    equipment: [large bowl]
    uses: [coleslaw mix]
  - label: Slice
    text: Slice the pork on a long slant into wide pieces 1/4 inch thick. Dust them with the salt and cornstarch. Wash your hands.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [boneless pork chops, salt, cornstarch]
  - label: Sear
    text: Heat the oil in a large nonstick skillet on medium-high. Spread in the pork and sear until gold underneath.
    activeSeconds: 105
    timerSeconds: 150
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless pork chops]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Plates
    text: Lift the cabbage out of the water, pat it dry and heap it on the plates with the tomatoes.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [cherry tomatoes]
  - label: Glaze
    text: Turn the pork and cook until barely pink. Pour in the sauce and turn the slices in it until glossy and cooked through (145°F).
    activeSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
  - label: Serve
    text: Taste the sauce for salt. Lean the pork against the cabbage, spoon the sauce over both and serve with the rice.
    activeSeconds: 60
    dependsOn: [Rice]
dishSaver:
  - label: Plates
    text: Heap the coleslaw mix on the plates with the tomatoes.
    activeSeconds: 60
    uses: [coleslaw mix, cherry tomatoes]
  - label: Slice
    text: Peel the ginger, mince it very finely and push it aside. Slice the pork on a long slant into wide pieces 1/4 inch thick. Dust them with the salt and cornstarch. Wash your hands.
    activeSeconds: 420
    equipment: [cutting board]
    uses: [ginger, boneless pork chops, salt, cornstarch]
  - label: Sear
    text: Heat the oil in a large nonstick skillet on medium-high. Spread in the pork and sear until gold underneath.
    activeSeconds: 105
    timerSeconds: 150
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, boneless pork chops]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Glaze
    text: Turn the pork and cook until barely pink. Add the ginger, soy sauce, mirin and 3 tbsp water and turn the slices in it until glossy and cooked through (145°F).
    activeSeconds: 230
    equipment: [large skillet]
    continuesBatch: true
    uses: [ginger, soy sauce, mirin]
  - label: Serve
    text: Taste the sauce for salt. Lean the pork against the cabbage, spoon the sauce over both and serve with the rice.
    activeSeconds: 60
    dependsOn: [Rice]
