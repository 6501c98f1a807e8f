title: Butter-Basted Lamb Chops with Mint
description: Rosy rib chops with crisp fat, bathed in garlic and thyme butter, over crushed white beans with a sharp mint and caper sauce.
cuisine: British
form: skillet
mainProtein: lamb
servings: 4
signature:
  technique: Rendering and basting
  whyItWorks: A chop's fat needs far longer than its lean eye, so the chops first stand on their edges until the fat turns crisp. They then sear in what has rendered out. A final baste carries garlic and thyme into every crevice and evens out the crust.
  flavorTags: [Garlicky, Minty, Rich]
  flavorProfile: { savory: 5, rich: 4, bright: 3, sweet: 1, spicy: 0, herbal: 5 }
ingredients:
  - 2 lb lamb rib chops, two per person
  - 2 (15 oz) cans cannellini beans, drained
  - 1 bunch mint
  - 1 tbsp capers
  - 4 cloves garlic
  - 4 sprigs thyme
  - 3 tbsp butter
  - 3 tbsp olive oil
  - 2 tbsp red wine vinegar
  - 1 tsp sugar
  - 1 tsp salt
  - 1/2 tsp black pepper
quickest:
  - label: Render
    text: Season the chops with the pepper and 3/4 tsp salt. Stand them together, fat edge down, in a large skillet over medium heat until crisp. Wash your hands.
    activeSeconds: 140
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [lamb rib chops, black pepper, 3/4 tsp salt]
  - label: Mint sauce
    text: Finely chop the mint leaves and capers with the sugar. Stir with the vinegar and 2 tbsp oil. Smash the garlic in its skins.
    activeSeconds: 260
    equipment: [cutting board, small bowl]
    uses: [mint, capers, sugar, red wine vinegar, 2 tbsp olive oil, garlic]
  - label: Beans
    text: Simmer the beans with 1 tbsp oil, 1/4 tsp salt and 1/2 cup water in a covered saucepan over medium-low until very soft.
    activeSeconds: 100
    timerSeconds: 360
    equipment: [saucepan]
    uses: [cannellini beans, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Sear
    text: Raise the heat to high and lay the chops flat in their own fat. Sear until deeply browned underneath.
    activeSeconds: 30
    timerSeconds: 160
    equipment: [large skillet]
    continuesBatch: true
  - label: Baste
    text: Flip, spoon off the fat and turn to medium. Add the butter, garlic and thyme. Spoon the foam over the chops until they are 130°F for medium-rare.
    activeSeconds: 180
    equipment: [large skillet]
    continuesBatch: true
    uses: [butter, thyme]
  - label: Rest
    text: Move the chops to the board, pour a little of the butter over them and let them rest.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [cutting board]
  - label: Crush
    text: Slip the fried garlic out of its skins into the beans. Add a spoonful of the butter and crush to a rough mash. Taste for salt.
    activeSeconds: 120
    equipment: [saucepan]
  - label: Plate
    text: Lean the chops on the beans and spoon the mint sauce over.
    activeSeconds: 70
    dependsOn: [Rest]
dishSaverNote: The beans warm in the lamb's pan, so they are browner and richer.
dishSaver:
  - label: Render
    text: Season the chops with the pepper and 3/4 tsp salt. Prop them on their fat edges in a large skillet over medium heat until golden. Wash your hands.
    activeSeconds: 140
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [lamb rib chops, black pepper, 3/4 tsp salt]
  - label: Mint sauce
    text: Snip the mint leaves and capers finely in a small bowl. Stir in the sugar, vinegar and 2 tbsp oil. Smash and peel the garlic.
    activeSeconds: 300
    equipment: [small bowl]
    uses: [mint, capers, sugar, red wine vinegar, 2 tbsp olive oil, garlic]
  - label: Sear
    text: Raise the heat to high and lay the chops flat in their own fat. Sear until deeply browned underneath.
    activeSeconds: 30
    timerSeconds: 160
    equipment: [large skillet]
    continuesBatch: true
  - label: Baste
    text: Flip and spoon off the fat. Add the butter, garlic and thyme and baste on medium to 130°F for medium-rare. Rest the chops on the dinner plates under foil.
    activeSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
    uses: [butter, thyme]
  - label: Pan beans
    text: Discard the thyme. Add the beans, 1 tbsp oil, 1/4 tsp salt and 1/2 cup water to the pan, standing back, and boil until creamy.
    activeSeconds: 60
    timerSeconds: 150
    equipment: [large skillet]
    uses: [cannellini beans, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Plate
    text: Crush the beans and garlic roughly and taste for salt. Spoon them beside the chops and add the mint sauce.
    activeSeconds: 100
    equipment: [large skillet]
