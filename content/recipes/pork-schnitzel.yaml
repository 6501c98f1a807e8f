title: Pork Schnitzel with Cucumber Salad
description: Thin pork in a golden crust that puffs and ripples away from the meat, the way it does in Vienna, with cool dill cucumbers.
cuisine: Central European
form: skillet
mainProtein: pork
servings: 4
signature:
  technique: Souffléed breading
  whyItWorks: Crumbs that are laid on, never pressed, form a loose jacket around the meat. Spooning hot oil over the top seals that jacket at once, and steam from the pork inflates it. The crust fries crisp while the cutlet steams gently inside.
  flavorTags: [Crisp, Lemony, Dill]
  flavorProfile: { savory: 4, rich: 4, bright: 3, sweet: 2, spicy: 0, herbal: 3 }
ingredients:
  - 1 1/4 lb boneless pork chops, one per person
  - 2 eggs
  - 1/2 cup all-purpose flour
  - 2 cups breadcrumbs, fine and dry
  - 2 cups vegetable oil, for frying
  - 2 English cucumbers
  - 1/3 cup sour cream
  - 1/2 bunch dill
  - 2 tbsp white wine vinegar
  - 1 lemon
  - 1/4 cup lingonberry jam
  - 1 1/2 tsp salt
quickest:
  - label: Cucumbers
    text: Slice the cucumbers thinly and leave them in a colander, tossed with 3/4 tsp salt. Chop the dill, quarter the lemon and set both aside, off the board.
    activeSeconds: 260
    equipment: [cutting board, colander]
    uses: [English cucumbers, 3/4 tsp salt, dill, lemon]
  - label: Pound
    text: Trim the pork and pound it between sheets of plastic to a scant 1/4-inch thickness. Season with 3/4 tsp salt.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [boneless pork chops, 3/4 tsp salt]
  - label: Heat oil
    text: Wash your hands. Heat the oil in a wide, deep pot on medium to 360°F, when a crumb sizzles at once. Keep it in sight and never let it smoke.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [large pot]
    uses: [vegetable oil]
  - label: Bread
    text: Beat the eggs until frothy. Heap the flour and crumbs on a sheet pan. Coat each cutlet in flour, egg, then crumbs, without pressing. Wash your hands.
    activeSeconds: 330
    prepSeconds: 260
    equipment: [medium bowl, sheet pan]
    uses: [eggs, all-purpose flour, breadcrumbs]
  - label: Fry
    text: Fry one at a time, turning once and spooning hot oil over the top. When puffed, gold and 145°F, drain on paper towels.
    activeSeconds: 630
    prepSeconds: 600
    equipment: [large pot]
  - label: Salad
    text: Squeeze the cucumbers and toss with the sour cream, vinegar and dill. Serve beside the schnitzel, with the lemon and jam.
    activeSeconds: 140
    equipment: [large bowl]
    uses: [sour cream, white wine vinegar, lingonberry jam]
dishSaver:
  - label: Ribbons
    text: Shave the cucumbers into a serving bowl with a peeler. Toss with the vinegar and 3/4 tsp salt and leave to pickle. Quarter the lemon and set it on the plates.
    activeSeconds: 300
    equipment: [large bowl, cutting board]
    uses: [English cucumbers, white wine vinegar, 3/4 tsp salt, lemon]
  - label: Pound
    text: Trim the pork and pound it between sheets of plastic to a scant 1/4-inch thickness. Season with 3/4 tsp salt.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [boneless pork chops, 3/4 tsp salt]
  - label: Heat oil
    text: Wash your hands. Heat the oil in a wide, deep pot on medium to 360°F, when a crumb sizzles at once. Keep it in sight and never let it smoke.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [large pot]
    uses: [vegetable oil]
  - label: Bread
    text: Beat the eggs until frothy. Heap the flour and crumbs on two sheets of foil. Coat each cutlet in flour, egg, then crumbs, without pressing. Wash your hands.
    activeSeconds: 330
    prepSeconds: 260
    equipment: [medium bowl]
    uses: [eggs, all-purpose flour, breadcrumbs]
  - label: Fry
    text: Fry one at a time, turning once and spooning hot oil over the top. When puffed, gold and 145°F, drain on paper towels.
    activeSeconds: 630
    prepSeconds: 600
    equipment: [large pot]
  - label: Serve
    text: Pour the brine off the cucumbers and fold in the sour cream and torn dill. Serve with the schnitzels, jam and lemon.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [sour cream, dill, lingonberry jam, lemon]
