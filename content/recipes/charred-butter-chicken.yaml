title: Charred Butter Chicken
description: Smoky, black-edged chicken in a satin tomato and cream sauce, with the cold butter stirred in last as restaurants do it.
cuisine: Indian
form: curry
mainProtein: chicken
servings: 4
signature:
  technique: Tandoor-style charring
  whyItWorks: The milk solids in a thick yogurt coat blacken under fierce heat long before the chicken dries out. Those charred edges steep in the sauce and give it the smokiness of a tandoor, which keeps all that butter and cream from tasting flat.
  flavorTags: [Smoky, Buttery, Warmly spiced]
  flavorProfile: { savory: 4, rich: 5, bright: 2, sweet: 2, spicy: 2, herbal: 1 }
ingredients:
  - 1 1/2 lb boneless skinless chicken thighs
  - 1/3 cup Greek yogurt
  - 4 tsp garam masala
  - 3 tsp paprika
  - 1/4 tsp cayenne
  - 1 1/2 tsp salt
  - 5 cloves garlic
  - 2 tbsp ginger
  - 1 (15 oz) can crushed tomatoes
  - 5 tbsp butter, cold
  - 2/3 cup heavy cream
  - 2 tsp honey
  - 1/4 bunch cilantro
  - 4 naan
substitutions:
  - { replace: cayenne, with: [nothing] }
quickest:
  - label: Heat broiler
    text: Set a rack 4 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Coat
    text: Mix the yogurt, 2 tsp garam masala, 2 tsp paprika and 1 tsp salt. Coat the thighs, lay them flat on a foil-lined sheet pan and wash your hands.
    activeSeconds: 225
    equipment: [large bowl, sheet pan]
    batchServings: 6
    uses:
      [
        Greek yogurt,
        2 tsp garam masala,
        2 tsp paprika,
        1 tsp salt,
        boneless skinless chicken thighs,
      ]
  - label: Char
    text: Broil without turning until the tops are blackened in patches and the chicken reaches 165°F, then take out the pan.
    activeSeconds: 15
    timerSeconds: 780
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Chop
    text: Roughly chop the garlic, ginger and cilantro.
    activeSeconds: 165
    equipment: [cutting board]
    uses: [garlic, ginger, cilantro]
  - label: Sauce
    text: Fry the garlic and ginger in 2 tbsp butter on medium. Add 2 tsp garam masala, 1 tsp paprika, the cayenne, tomatoes and 1/2 tsp salt. Simmer until thick.
    activeSeconds: 165
    timerSeconds: 480
    equipment: [large skillet]
    uses:
      [
        garlic,
        ginger,
        2 tbsp butter,
        2 tsp garam masala,
        1 tsp paprika,
        cayenne,
        crushed tomatoes,
        1/2 tsp salt,
      ]
  - label: Blend
    text: Blend the sauce with the cream, honey and 1/2 cup water until perfectly smooth, keeping the lid vented. Return it to the skillet.
    activeSeconds: 135
    equipment: [blender, large skillet]
    uses: [heavy cream, honey]
  - label: Steep
    text: Cut the chicken into chunks and add it with every charred scrap and drop of juice. Simmer on low until the sauce tastes smoky.
    activeSeconds: 105
    timerSeconds: 210
    equipment: [large skillet, cutting board]
    dependsOn: [Char]
  - label: Naan
    text: Turn off the broiler and warm the naan on the rack in its leftover heat.
    activeSeconds: 20
    timerSeconds: 150
    equipment: [broiler]
    uses: [naan]
  - label: Butter
    text: Off the heat, swirl in 3 tbsp cold butter until the sauce shines. Taste for salt. Add the cilantro and serve with the naan.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [3 tbsp butter, cilantro]
    dependsOn: [Naan]
dishSaverNote: The sauce is not blended, so it keeps some texture from the tomatoes.
dishSaver:
  - label: Heat broiler
    text: Set a rack 4 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Coat
    text: On a foil-lined sheet pan, mix the yogurt, 2 tsp garam masala, 2 tsp paprika and 1 tsp salt. Coat the thighs, lay them flat and wash your hands.
    activeSeconds: 225
    equipment: [sheet pan]
    batchServings: 6
    uses:
      [
        Greek yogurt,
        2 tsp garam masala,
        2 tsp paprika,
        1 tsp salt,
        boneless skinless chicken thighs,
      ]
  - label: Char
    text: Broil without turning until the tops are blackened in patches and the chicken reaches 165°F, then take out the pan.
    activeSeconds: 15
    timerSeconds: 780
    equipment: [sheet pan]
    continuesBatch: true
    dependsOn: [Heat broiler]
  - label: Aromatics
    text: Peel the garlic and ginger and grate them into a large skillet. Add 2 tbsp butter and stir on medium until fragrant.
    activeSeconds: 300
    equipment: [large skillet]
    uses: [garlic, ginger, 2 tbsp butter]
  - label: Sauce
    text: Add 2 tsp garam masala, 1 tsp paprika, the cayenne, tomatoes and 1/2 tsp salt. Simmer, mashing any lumps, until thick and nearly smooth.
    activeSeconds: 75
    timerSeconds: 570
    equipment: [large skillet]
    uses: [2 tsp garam masala, 1 tsp paprika, cayenne, crushed tomatoes, 1/2 tsp salt]
  - label: Steep
    text: Stir in the cream, honey and 1/3 cup water. Snip in the chicken and add its juices. Simmer on low until the sauce tastes smoky.
    activeSeconds: 180
    timerSeconds: 210
    equipment: [large skillet, sheet pan]
    uses: [heavy cream, honey]
    dependsOn: [Char]
  - label: Naan
    text: Turn off the broiler and warm the naan on the rack in its leftover heat.
    activeSeconds: 20
    timerSeconds: 150
    equipment: [broiler]
    uses: [naan]
  - label: Butter
    text: Off the heat, swirl in 3 tbsp cold butter. Taste for salt. Tear the cilantro over and serve with the naan.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [3 tbsp butter, cilantro]
    dependsOn: [Naan]
