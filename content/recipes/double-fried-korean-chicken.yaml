title: Double-Fried Korean Chicken
description: Dakgangjeong has a crust so glassy that it still crunches under a sticky gochujang glaze. Cold pickled daikon comes on the side.
cuisine: Korean
form: skillet
mainProtein: chicken
servings: 4
signature:
  technique: Double frying
  whyItWorks: The first fry cooks the chicken, and during the rest its steam moves out into the crust. A second, hotter fry boils that moisture away and leaves a rigid shell of starch that stays crisp under the glaze.
  flavorTags: [Crackly, Sticky, Sweet heat]
  flavorProfile: { savory: 4, rich: 4, bright: 2, sweet: 4, spicy: 3, herbal: 0 }
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 3/4 cup cornstarch
  - 1 1/4 tsp salt
  - 4 cups vegetable oil, for frying
  - 3 tbsp gochujang
  - 4 tbsp honey
  - 1 tbsp soy sauce
  - 3 cloves garlic
  - 12 oz daikon
  - 4 tbsp rice vinegar
  - 1 tbsp sugar
  - 1 tbsp sesame seeds
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: sesame seeds, with: [nothing] }
quickest:
  - label: Heat oil
    text: Heat the oil to 350°F on medium-high in a large heavy pot, no more than half full. Stay beside it, watch the thermometer and turn to low when it gets there.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
    uses: [vegetable oil]
  - label: Pickle
    text: Peel the daikon and cut it into 1/2-inch cubes. Toss with the sugar, 3 tbsp vinegar and 1/2 tsp salt and chill.
    activeSeconds: 195
    equipment: [cutting board, medium bowl]
    uses: [daikon, sugar, 3 tbsp rice vinegar, 1/2 tsp salt]
  - label: Dredge
    text: Cut the chicken into 1 1/2-inch pieces. Toss with 3/4 tsp salt and 2 tbsp water, then squeeze on the cornstarch until craggy. Wash your hands.
    activeSeconds: 345
    equipment: [cutting board, large bowl]
    uses: [boneless skinless chicken thighs, 3/4 tsp salt, cornstarch]
  - label: First fry
    text: Fry in two batches, keeping the pieces apart, until pale gold and firm. Drain on a sheet pan lined with paper towels.
    activeSeconds: 540
    equipment: [large pot, sheet pan]
  - label: Rest
    text: Let the chicken steam off while the oil climbs to 375°F. Lower the heat as soon as it gets there.
    activeSeconds: 10
    timerSeconds: 210
    equipment: [large pot]
  - label: Glaze
    text: Grate the garlic into a large skillet. Add the gochujang, honey, soy sauce and 1 tbsp vinegar and bubble on medium until syrupy. Turn off the heat.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [garlic, gochujang, honey, soy sauce, 1 tbsp rice vinegar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Second fry
    text: Lower all the chicken back in, a scoop at a time. Fry until deep gold, hard to the tap and at least 165°F. Turn off the heat.
    activeSeconds: 225
    equipment: [large pot]
    batchServings: 4
  - label: Toss
    text: Lift the chicken from the oil straight into the glaze and toss. Scatter with the sesame seeds. Serve with the rice and pickled daikon.
    activeSeconds: 105
    equipment: [large skillet]
    uses: [sesame seeds]
    dependsOn: [Rice]
dishSaverNote: The daikon is shaved into ribbons instead of cubed, so it is less crunchy.
dishSaver:
  - label: Heat oil
    text: Heat the oil to 350°F on medium-high in a steady, flat-bottomed wok, no more than half full. Stay beside it, watch the thermometer and turn to low when it gets there.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [wok]
    uses: [vegetable oil]
  - label: Pickle
    text: Peel the daikon and shave it into ribbons over the dinner bowls. Sprinkle with the sugar, 3 tbsp vinegar and 1/2 tsp salt and set them aside.
    activeSeconds: 210
    uses: [daikon, sugar, 3 tbsp rice vinegar, 1/2 tsp salt]
  - label: Dredge
    text: Snip the chicken into 1 1/2-inch pieces over a bowl. Toss with 3/4 tsp salt and 2 tbsp water, then squeeze on the cornstarch until craggy. Wash the scissors and your hands.
    activeSeconds: 360
    equipment: [large bowl]
    uses: [boneless skinless chicken thighs, 3/4 tsp salt, cornstarch]
  - label: First fry
    text: Fry in two batches, keeping the pieces apart, until pale gold and firm. Drain on a sheet pan lined with paper towels.
    activeSeconds: 540
    equipment: [wok, sheet pan]
  - label: Rest
    text: Let the chicken steam off while the oil climbs to 375°F. Lower the heat as soon as it gets there.
    activeSeconds: 10
    timerSeconds: 240
    equipment: [wok]
  - label: Glaze
    text: Grate the garlic into a microwave-safe serving bowl. Stir in the gochujang, honey, soy sauce and 1 tbsp vinegar and microwave until it bubbles.
    activeSeconds: 195
    equipment: [medium bowl, microwave]
    uses: [garlic, gochujang, honey, soy sauce, 1 tbsp rice vinegar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Second fry
    text: Lower all the chicken back in, a scoop at a time. Fry until deep gold, hard to the tap and at least 165°F. Turn off the heat.
    activeSeconds: 225
    equipment: [wok]
    batchServings: 4
  - label: Toss
    text: Lift the chicken from the oil straight into the glaze and toss. Scatter with the sesame seeds. Serve with the rice and pickled daikon.
    activeSeconds: 105
    equipment: [medium bowl]
    uses: [sesame seeds]
    dependsOn: [Rice]
