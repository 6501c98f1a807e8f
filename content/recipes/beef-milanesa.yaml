title: Beef Milanesa
description: Argentina's favorite supper is thin steak in garlicky crumbs, fried crisp, with lemon, crushed potatoes and a tomato salad.
cuisine: South American
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 lb round steak, sliced thin for milanesa
  - 2 eggs
  - 1 1/2 cups breadcrumbs
  - 1 tsp garlic powder
  - 1 1/4 lb Yukon Gold potatoes
  - 1 romaine heart
  - 3 plum tomatoes
  - 2 lemons
  - 1/2 cup vegetable oil
  - 3 tbsp olive oil
  - 1 1/4 tsp salt
quickest:
  - label: Cut
    text: Chop the romaine and cut the tomatoes into wedges. Put them in a large bowl. Quarter the lemons.
    activeSeconds: 170
    equipment: [cutting board, large bowl]
    uses: [romaine heart, plum tomatoes, lemons]
  - label: Egg
    text: Beat the eggs in a bowl with the garlic powder and 3/4 tsp salt. Add the steak and turn it to coat.
    activeSeconds: 80
    equipment: [medium bowl]
    uses: [eggs, garlic powder, 3/4 tsp salt, round steak]
  - label: Crumb
    text: Spread the breadcrumbs in a dish. Lay in each steak and press hard with the heel of your hand until well covered. Wash your hands.
    activeSeconds: 200
    equipment: [baking dish]
    uses: [breadcrumbs]
  - label: Heat oil
    text: Heat the vegetable oil in a large skillet on medium-high until a crumb sizzles at once.
    activeSeconds: 20
    timerSeconds: 150
    equipment: [large skillet]
    uses: [vegetable oil]
  - label: Potatoes
    text: Prick the potatoes all over and microwave them on a paper towel until a knife slides in.
    activeSeconds: 60
    timerSeconds: 510
    equipment: [microwave]
    uses: [Yukon Gold potatoes]
  - label: Fry
    text: Fry the steaks in two batches, turning once, until well browned and crisp. Drain on paper towels, uncovered.
    activeSeconds: 480
    equipment: [large skillet]
  - label: Serve
    text: Toss the salad with 1 tbsp olive oil, 1/4 tsp salt and lemon juice to taste. Crush the potatoes on plates with 2 tbsp olive oil and 1/4 tsp salt. Add the steaks and lemon.
    activeSeconds: 140
    equipment: [large bowl]
    uses: [olive oil, 1/2 tsp salt]
    dependsOn: [Potatoes]
dishSaver:
  - label: Cut
    text: Chop the romaine, cut the tomatoes into wedges and quarter the lemons.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [romaine heart, plum tomatoes, lemons]
  - label: Egg
    text: Beat the eggs in a bowl with the garlic powder and 3/4 tsp salt. Add the steak and turn it to coat.
    activeSeconds: 80
    equipment: [medium bowl]
    uses: [eggs, garlic powder, 3/4 tsp salt, round steak]
  - label: Crumb
    text: Spread the breadcrumbs on a sheet of foil, away from the salad. Press each steak hard into them until well covered. Wash your hands.
    activeSeconds: 220
    uses: [breadcrumbs]
  - label: Heat oil
    text: Heat the vegetable oil in a large skillet on medium-high until a crumb sizzles at once.
    activeSeconds: 20
    timerSeconds: 150
    equipment: [large skillet]
    uses: [vegetable oil]
  - label: Potatoes
    text: Prick the potatoes all over and microwave them on a paper towel until a knife slides in.
    activeSeconds: 60
    timerSeconds: 510
    equipment: [microwave]
    uses: [Yukon Gold potatoes]
  - label: Fry
    text: Fry the steaks in two batches, turning once, until well browned and crisp. Drain on paper towels, uncovered.
    activeSeconds: 480
    equipment: [large skillet]
  - label: Serve
    text: Crush the potatoes on plates and add the salad. Sprinkle both with the olive oil, 1/2 tsp salt and lemon juice to taste. Add the steaks and remaining lemon.
    activeSeconds: 150
    uses: [olive oil, 1/2 tsp salt]
    dependsOn: [Potatoes]
