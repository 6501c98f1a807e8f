title: Crisp-Skin Salmon with Pipián Verde
description: Crackling salmon on Puebla's green mole of toasted pumpkin seeds, tomatillos and cilantro, with warm tortillas for the last of the sauce.
cuisine: Mexican
form: fish
mainProtein: fish
servings: 4
signature:
  technique: Frying a seed-thickened sauce
  whyItWorks: Toasted pumpkin seeds blend into a sauce as creamy as any made with dairy. Pouring that purée into hot oil sears away the raw edge of the tomatillo and garlic in minutes, and a low simmer afterward keeps the seeds from turning grainy.
  flavorTags: [Toasty, Tangy, Herbal]
  flavorProfile: { savory: 4, rich: 4, bright: 4, sweet: 1, spicy: 2, herbal: 4 }
ingredients:
  - 1 1/2 lb salmon fillets, skin on
  - 3/4 cup pumpkin seeds, hulled
  - 8 oz tomatillos
  - 1 jalapeño
  - 1/2 white onion
  - 2 cloves garlic
  - 1 bunch cilantro
  - 1 1/4 cups vegetable broth
  - 1/2 tsp ground cumin
  - 1 1/4 tsp salt
  - 3 tbsp vegetable oil
  - 6 radishes
  - 8 corn tortillas
substitutions:
  - { replace: jalapeño, with: [nothing] }
quickest:
  - label: Toast seeds
    text: Shake the pumpkin seeds in a deep saucepan on medium until they swell and pop. Set a spoonful aside and tip the rest into the blender.
    activeSeconds: 250
    equipment: [saucepan]
    uses: [pumpkin seeds]
  - label: Chop
    text: Husk, rinse and quarter the tomatillos. Roughly chop the onion, garlic and jalapeño. Thinly slice the radishes.
    activeSeconds: 280
    equipment: [cutting board]
    uses: [tomatillos, white onion, garlic, jalapeño, radishes]
  - label: Blend
    text: Blend the seeds with the tomatillos, onion, garlic, jalapeño, cilantro, broth, cumin and 1/2 tsp salt until very smooth.
    activeSeconds: 150
    equipment: [blender]
    uses: [cilantro, vegetable broth, ground cumin, 1/2 tsp salt]
  - label: Fry sauce
    text: Heat 2 tbsp oil in the saucepan on medium-high. Pour in the purée all at once, minding the spatter, and stir until it thickens. Simmer on low.
    activeSeconds: 180
    timerSeconds: 540
    equipment: [saucepan]
    uses: [2 tbsp vegetable oil]
  - label: Crisp skin
    text: Heat 1 tbsp oil in a skillet on medium-high. Dry the salmon, add 3/4 tsp salt and press it in skin side down. Wash your hands. Cook on medium until the skin is crisp.
    activeSeconds: 170
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, salmon fillets, 3/4 tsp salt]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Flip
    text: Turn the salmon and cook just until it flakes at the thickest part.
    activeSeconds: 30
    timerSeconds: 75
    equipment: [large skillet]
    continuesBatch: true
  - label: Plate
    text: Taste the sauce for salt, pool it on plates and set the salmon on it skin side up. Scatter with the radishes and reserved seeds, and serve with the tortillas.
    activeSeconds: 100
    dependsOn: [Fry sauce, Flip, Tortillas]
dishSaverNote: The vegetables are charred before blending, so the sauce is darker and smokier.
dishSaver:
  - label: Toast seeds
    text: Toast the pumpkin seeds in a large skillet on medium, shaking it every minute, until they start to pop.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [large skillet]
    uses: [pumpkin seeds]
  - label: Cut
    text: Husk, rinse and halve the tomatillos. Peel the garlic and thickly slice the onion and jalapeño. Thinly slice the radishes.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [tomatillos, white onion, garlic, jalapeño, radishes]
  - label: Char
    text: Set a spoonful of seeds aside and tip the rest into the blender. Char the tomatillos, onion, garlic and jalapeño in the dry skillet on medium-high, turning once, until blotchy and soft.
    activeSeconds: 50
    timerSeconds: 420
    equipment: [large skillet]
  - label: Crisp skin
    text: Scrape them into the blender and wipe the pan clean. Add the oil. Dry the salmon, season with 3/4 tsp salt and fry skin side down on medium until crisp. Wash your hands.
    activeSeconds: 180
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, salmon fillets, 3/4 tsp salt]
  - label: Blend
    text: Add the cilantro, broth, cumin and 1/2 tsp salt to the blender and run it, lid vented, until very smooth.
    activeSeconds: 150
    equipment: [blender]
    uses: [cilantro, vegetable broth, ground cumin, 1/2 tsp salt]
  - label: Flip
    text: Turn the salmon and cook just until it flakes. Rest it skin side up on a dinner plate.
    activeSeconds: 100
    equipment: [large skillet]
    continuesBatch: true
  - label: Fry sauce
    text: Pour the purée into the hot salmon fat, minding the spatter. Stir until it thickens, then simmer on low.
    activeSeconds: 100
    timerSeconds: 200
    equipment: [large skillet]
  - label: Tortillas
    text: Microwave the tortillas in a damp towel until steaming.
    activeSeconds: 20
    timerSeconds: 60
    equipment: [microwave]
    uses: [corn tortillas]
  - label: Plate
    text: Taste the sauce for salt, pool it on plates and set the salmon on it skin side up. Scatter with the radishes and reserved seeds, and serve with the tortillas.
    activeSeconds: 100
    dependsOn: [Fry sauce, Tortillas]
