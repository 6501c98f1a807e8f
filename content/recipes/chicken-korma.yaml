title: Chicken Korma
description: Tender chicken in a pale, velvety sauce of sweet onion, almond and yogurt, perfumed with cardamom and free of heat.
cuisine: Indian
form: curry
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb boneless skinless chicken breasts
  - 1 yellow onion
  - 3 cloves garlic
  - 1 tbsp ginger
  - 1/2 cup plain yogurt, whole milk
  - 1/2 cup heavy cream
  - 1/2 cup almond flour
  - 2 tsp garam masala
  - 1/2 tsp ground turmeric
  - 1/4 tsp ground cardamom
  - 1 1/2 cups frozen peas
  - 3 tbsp vegetable oil
  - 1 1/4 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Chop
    text: Roughly chop the onion, garlic and ginger.
    activeSeconds: 165
    equipment: [cutting board]
    uses: [yellow onion, garlic, ginger]
  - label: Onion
    text: Cook the onion, garlic and ginger with 2 tbsp oil and 1/2 tsp salt in a saucepan on medium, stirring now and then, until soft and gold.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [saucepan]
    uses: [yellow onion, garlic, ginger, 2 tbsp vegetable oil, 1/2 tsp salt]
  - label: Cube chicken
    text: Cut the chicken into 1-inch cubes and rub with the garam masala, turmeric, cardamom and 3/4 tsp salt. Wash your hands.
    activeSeconds: 285
    equipment: [cutting board]
    uses:
      [
        boneless skinless chicken breasts,
        garam masala,
        ground turmeric,
        ground cardamom,
        3/4 tsp salt,
      ]
  - label: Chicken
    text: Heat 1 tbsp oil in a large skillet on medium. Cook the chicken, stirring once, until fragrant and white on the outside.
    activeSeconds: 75
    timerSeconds: 210
    equipment: [large skillet]
    uses: [1 tbsp vegetable oil, boneless skinless chicken breasts]
  - label: Blend
    text: Blend the onion mixture with the almond flour, yogurt, cream and 3/4 cup water until smooth.
    activeSeconds: 150
    equipment: [blender, saucepan]
    uses: [almond flour, plain yogurt, heavy cream]
  - label: Simmer
    text: Pour the sauce over the chicken and add the peas. Simmer gently, stirring now and then, until thick and the chicken reaches 165°F.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Loosen the sauce with water if it is stiff, taste for salt and serve with the rice.
    activeSeconds: 60
    equipment: [large skillet]
    dependsOn: [Rice]
dishSaverNote: The sauce is not blended, so it keeps soft bits of onion.
dishSaver:
  - label: Chop
    text: Finely dice the onion and mince the garlic and ginger.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onion, garlic, ginger]
  - label: Onion
    text: Cook the onion, garlic and ginger with the oil and 1/2 tsp salt in a large skillet on medium, stirring now and then, until soft and gold.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [large skillet]
    uses: [yellow onion, garlic, ginger, vegetable oil, 1/2 tsp salt]
  - label: Cube chicken
    text: Cut the chicken into 1-inch cubes and rub with the garam masala, turmeric, cardamom and 3/4 tsp salt. Wash your hands.
    activeSeconds: 285
    equipment: [cutting board]
    uses:
      [
        boneless skinless chicken breasts,
        garam masala,
        ground turmeric,
        ground cardamom,
        3/4 tsp salt,
      ]
  - label: Chicken
    text: Stir the chicken into the onion until fragrant and white on the outside.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [boneless skinless chicken breasts]
  - label: Simmer
    text: Stir in the almond flour, cream, peas and 3/4 cup water. Simmer gently, stirring now and then, until thick and the chicken reaches 165°F.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [large skillet]
    uses: [almond flour, heavy cream, frozen peas]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Off the heat, stir in the yogurt a spoonful at a time. Taste for salt and serve with the rice.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [plain yogurt]
    dependsOn: [Rice]
