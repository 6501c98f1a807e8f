title: Crispy Chicken Tenders
description: 'One honey mustard does two jobs: it holds the crumbs on the chicken, and it is the dip. Sweet peas and carrots go beside them.'
cuisine: American
form: skillet
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/2 lb chicken tenders
  - 2 cups panko
  - 1/2 cup mayonnaise
  - 3 tbsp Dijon mustard
  - 2 tbsp honey
  - 1 tsp sweet paprika
  - 1 lb frozen peas and carrots
  - 1/2 cup vegetable oil
  - 1 tsp salt
quickest:
  - label: Dip
    text: Stir the mayonnaise, mustard and honey together in a small bowl. While your hands are clean, pour the panko into a wide bowl.
    activeSeconds: 110
    equipment: [small bowl, medium bowl]
    uses: [mayonnaise, Dijon mustard, honey, panko]
  - label: Season
    text: Spoon a third of the dip into a large bowl and put the clean dip on the table. Pat the chicken dry and toss it in the large bowl with the paprika and 3/4 tsp salt.
    activeSeconds: 100
    equipment: [large bowl]
    uses: [chicken tenders, sweet paprika, 3/4 tsp salt]
  - label: Coat
    text: Press each tender into the panko until thickly coated. Wash your hands.
    activeSeconds: 240
    prepSeconds: 230
    equipment: [medium bowl, large bowl]
    uses: [panko]
  - label: Heat oil
    text: Divide the oil between two skillets and heat on medium until a crumb sizzles at once.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet, second skillet]
    uses: [vegetable oil]
  - label: Vegetables
    text: Put the peas and carrots in a saucepan with 1/2 cup water and 1/4 tsp salt. Cover and cook on medium until tender.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [saucepan]
    uses: [frozen peas and carrots, 1/4 tsp salt]
  - label: Fry
    text: Fry the tenders in one layer, turning once, until deep gold and 165°F. Lower the heat if the crumbs darken quickly.
    activeSeconds: 70
    timerSeconds: 450
    equipment: [large skillet, second skillet]
    batchServings: 4
  - label: Serve
    text: Blot the tenders on paper towels. Drain the vegetables against the lid and serve both with the dip.
    activeSeconds: 80
    equipment: [large skillet, second skillet, saucepan]
dishSaver:
  - label: Dip
    text: Stir the mayonnaise, mustard and honey together in a small bowl. While your hands are clean, heap the panko on a sheet of foil.
    activeSeconds: 110
    equipment: [small bowl]
    uses: [mayonnaise, Dijon mustard, honey, panko]
  - label: Season
    text: Spoon a third of the dip into a large zip-top bag and put the clean dip on the table. Pat the chicken dry and massage it in the bag with the paprika and 3/4 tsp salt.
    activeSeconds: 110
    uses: [chicken tenders, sweet paprika, 3/4 tsp salt]
  - label: Coat
    text: Press each tender into the panko until thickly coated. Wash your hands.
    activeSeconds: 240
    prepSeconds: 230
    uses: [panko]
  - label: Heat oil
    text: Heat the oil in your widest skillet on medium-high until a crumb sizzles at once.
    activeSeconds: 20
    timerSeconds: 120
    equipment: [large skillet]
    uses: [vegetable oil]
  - label: Fry
    text: On medium, fry the tenders in two batches, turning once, until deep gold and 165°F. Keep them hot on clean foil in a low oven.
    activeSeconds: 840
    equipment: [large skillet]
  - label: Vegetables
    text: Pour the fat into a can and wipe out the skillet. Add the peas and carrots, 1/4 cup water and 1/4 tsp salt. Cover and steam on high until tender.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    uses: [frozen peas and carrots, 1/4 tsp salt]
  - label: Serve
    text: Serve the tenders with the vegetables and the dip.
    activeSeconds: 50
    equipment: [large skillet]
