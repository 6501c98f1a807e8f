title: Chicken Saltimbocca
description: Thin cutlets wearing a crisp skin of prosciutto and sage, with a white wine butter sauce, soft polenta and broccolini.
cuisine: Italian
form: skillet
mainProtein: chicken
servings: 4
signature:
  technique: One-sided searing
  whyItWorks: Prosciutto pressed onto raw chicken bonds to it in the pan, with no toothpick. Cooking mostly on that side renders the ham crisp while it shields the lean meat from the heat. The sage trapped between them steams and perfumes both.
  flavorTags: [Salty, Sage, Buttery]
  flavorProfile: { savory: 5, rich: 3, bright: 3, sweet: 0, spicy: 0, herbal: 4 }
ingredients:
  - 1 1/4 lb chicken cutlets, one thin cutlet per person
  - 4 slices prosciutto
  - 12 leaves sage
  - 2 tbsp all-purpose flour
  - 3/4 cup white wine
  - 4 tbsp butter, cold
  - 1/2 lemon
  - 3/4 cup instant polenta
  - 12 oz broccolini
  - 3 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Press
    text: Pat the chicken dry. Lay three sage leaves on each cutlet, cover with a slice of prosciutto and press hard. Dust all over with the flour. Wash your hands.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [sage, prosciutto, chicken cutlets, all-purpose flour]
  - label: Boil water
    text: Bring 3 1/2 cups water and 3/4 tsp salt to a boil in a covered saucepan.
    activeSeconds: 35
    timerSeconds: 330
    equipment: [saucepan]
    uses: [3/4 tsp salt]
  - label: Broccolini
    text: Put the broccolini, 1 tbsp oil, 1/4 tsp salt and 1/3 cup water in a skillet. Cover and cook on medium until tender, then turn off the heat.
    activeSeconds: 60
    timerSeconds: 540
    equipment: [second skillet]
    uses: [broccolini, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Sear
    text: Heat 2 tbsp oil in a large skillet on medium-high. Sear the cutlets, prosciutto down, until it is crisp and the meat is white almost to the top.
    activeSeconds: 90
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp olive oil]
  - label: Polenta
    text: Whisk the polenta and 1 tbsp butter into the water. Cover and cook on the lowest heat, whisking now and then, until thick and soft.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [saucepan]
    uses: [instant polenta, 1 tbsp butter]
  - label: Flip
    text: Turn the cutlets and cook just until they are 165°F.
    activeSeconds: 25
    timerSeconds: 90
    equipment: [large skillet]
    continuesBatch: true
  - label: Reduce
    text: Rest them on warm plates, prosciutto up. Pour off the fat, add the wine off the heat, then boil and scrape until reduced by half.
    activeSeconds: 50
    timerSeconds: 120
    equipment: [large skillet]
    uses: [white wine]
  - label: Mount
    text: Off the heat, swirl in 3 tbsp butter and lemon juice to taste. Spoon the sauce around the chicken, not over it, and add the polenta and broccolini.
    activeSeconds: 130
    equipment: [large skillet, saucepan, second skillet]
    uses: [3 tbsp butter, lemon]
dishSaver:
  - label: Press
    text: Dry the chicken on a sheet of foil. Lay three sage leaves on each cutlet, cover with a slice of prosciutto and press hard. Dust all over with the flour. Wash your hands.
    activeSeconds: 300
    uses: [sage, prosciutto, chicken cutlets, all-purpose flour]
  - label: Broccolini
    text: Warm the plates in a low oven. Cook the broccolini with 1 tbsp oil, 1/4 tsp salt and 1/3 cup water in a large covered skillet on high until tender.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large skillet]
    uses: [broccolini, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Boil water
    text: Bring 3 1/2 cups water and 3/4 tsp salt to a boil in a covered saucepan.
    activeSeconds: 35
    timerSeconds: 330
    equipment: [saucepan]
    uses: [3/4 tsp salt]
  - label: Sear
    text: Move the broccolini to the plates in the oven. Dry the pan and heat 2 tbsp oil on medium-high. Sear the cutlets, prosciutto down, until it is crisp.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp olive oil]
  - label: Polenta
    text: Whisk the polenta and 1 tbsp butter into the water. Cover and cook on the lowest heat, whisking now and then, until thick and soft.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [saucepan]
    uses: [instant polenta, 1 tbsp butter]
  - label: Flip
    text: Turn the cutlets and cook just until they are 165°F.
    activeSeconds: 25
    timerSeconds: 90
    equipment: [large skillet]
    continuesBatch: true
  - label: Reduce
    text: Rest them on warm plates, prosciutto up. Pour off the fat, add the wine off the heat, then boil and scrape until reduced by half.
    activeSeconds: 50
    timerSeconds: 120
    equipment: [large skillet]
    uses: [white wine]
  - label: Mount
    text: Off the heat, swirl in 3 tbsp butter and lemon juice to taste. Add the polenta to the plates and spoon the sauce around the chicken, not over it.
    activeSeconds: 140
    equipment: [large skillet, saucepan]
    uses: [3 tbsp butter, lemon]
