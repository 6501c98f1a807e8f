title: Brown Butter Scallops with Pea Purée
description: Scallops with a deep caramel crust, basted in hazelnut brown butter and set on a bright, minty purée of peas.
cuisine: French
form: fish
mainProtein: shellfish
servings: 4
signature:
  technique: Hard sear and butter baste
  whyItWorks: A scallop cannot brown until its surface is dry, so it is blotted, then left untouched in a very hot pan. Butter goes in only after the flip, when its milk solids can toast without burning. Spooning the foam over cooks the center gently from above.
  flavorTags: [Nutty, Briny, Lemony]
  flavorProfile: { savory: 4, rich: 4, bright: 3, sweet: 3, spicy: 0, herbal: 2 }
ingredients:
  - 1 1/2 lb sea scallops, dry-packed
  - 4 cups frozen peas
  - 6 tbsp butter
  - 1/4 cup hazelnuts
  - 2 tbsp capers
  - 1 lemon
  - 1/4 bunch mint
  - 1/2 baguette
  - 2 tbsp vegetable oil
  - 1 tsp salt
substitutions:
  - { replace: hazelnuts, with: [pumpkin seeds] }
quickest:
  - label: Peas
    text: Put the peas, 3/4 cup water and 1/2 tsp salt in a saucepan. Cover and cook on high until boiling and just tender.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [saucepan]
    uses: [frozen peas, 1/2 tsp salt]
  - label: Chop
    text: Roughly chop the hazelnuts, halve the lemon and pick the mint leaves. Slice the baguette.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [hazelnuts, lemon, mint, baguette]
  - label: Dry
    text: Peel the small, tough muscle off the side of each scallop. Leave them pressed between layers of paper towel and wash your hands.
    activeSeconds: 200
    prepSeconds: 170
    uses: [sea scallops]
  - label: Purée
    text: Blend the peas and their water with 2 tbsp butter and most of the mint, lid vented, until silky. Taste for salt, return to the saucepan and cover.
    activeSeconds: 180
    equipment: [blender, saucepan]
    uses: [2 tbsp butter]
  - label: Sear
    text: Heat the oil in your largest skillet on high until it just smokes. Season the scallops with 1/2 tsp salt, space them out and leave until deeply browned.
    activeSeconds: 160
    timerSeconds: 120
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, sea scallops, 1/2 tsp salt]
  - label: Baste
    text: Flip, turn the heat to medium and add 4 tbsp butter and the nuts. Tilt the pan and spoon the foam over until the scallops are springy and just opaque.
    activeSeconds: 120
    equipment: [large skillet]
    continuesBatch: true
    uses: [4 tbsp butter]
  - label: Plate
    text: Set the scallops on pools of purée. Off the heat, add the capers and 1 tbsp lemon juice to the brown butter and spoon it over. Serve with the remaining mint and the bread.
    activeSeconds: 130
    equipment: [large skillet]
    uses: [capers]
dishSaverNote: The peas are crushed in the pan, so the purée is coarse instead of silky.
dishSaver:
  - label: Pan peas
    text: Put the peas, 1/2 cup water and 1/2 tsp salt in a large skillet. Cover and cook on medium-high until tender.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [large skillet]
    uses: [frozen peas, 1/2 tsp salt]
  - label: Dry
    text: Crack the hazelnuts in a bag under a can. Pull the side muscle off each scallop, leave them between paper towels and wash your hands.
    activeSeconds: 270
    prepSeconds: 220
    uses: [sea scallops, hazelnuts]
  - label: Crush
    text: Crush the peas with 2 tbsp butter and the torn mint, and taste for salt. Mound on the plates and cover with foil. Rinse and dry the skillet.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [2 tbsp butter, mint]
  - label: Sear
    text: Heat the oil in a large skillet on high until it just smokes. Season the scallops with 1/2 tsp salt and sear, untouched, until crusted.
    activeSeconds: 160
    timerSeconds: 120
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, sea scallops, 1/2 tsp salt]
  - label: Baste
    text: Flip and lower the heat. Add 4 tbsp butter, the nuts and capers, and baste until the scallops are springy and just opaque.
    activeSeconds: 130
    equipment: [large skillet]
    continuesBatch: true
    uses: [4 tbsp butter, capers]
  - label: Plate
    text: Set the scallops on the peas with their brown butter and a squeeze of lemon. Serve at once with the baguette.
    activeSeconds: 60
    equipment: [large skillet]
    uses: [lemon, baguette]
