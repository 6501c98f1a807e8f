title: Homemade Beans on Toast
description: Navy beans in a sweet, smoky tomato sauce, ladled over thick toast and topped with sharp cheddar.
cuisine: British
form: sandwich
mainProtein: legume
servings: 4
ingredients:
  - 3 (15 oz) cans navy beans
  - 1 (15 oz) can tomato sauce
  - 1 yellow onion
  - 1 tbsp brown sugar
  - 1 tbsp apple cider vinegar
  - 1 tsp smoked paprika
  - 8 slices sourdough bread
  - 3 oz shredded cheddar
  - 4 tbsp olive oil
  - 1/4 tsp salt
substitutions:
  - { replace: shredded cheddar, with: [vegan cheese] }
quickest:
  - label: Dice
    text: Dice the onion finely.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion with 2 tbsp oil and the salt in a large skillet on medium until soft.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large skillet]
    uses: [2 tbsp olive oil, yellow onion, salt]
  - label: Drain
    text: Drain and rinse the beans.
    activeSeconds: 80
    equipment: [colander]
    uses: [navy beans]
  - label: Broiler
    text: Heat the broiler on high.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [broiler]
  - label: Simmer
    text: Stir the paprika into the onion. Add the tomato sauce, sugar, beans and 1/2 cup water. Simmer, stirring now and then, until thick and glossy.
    activeSeconds: 70
    timerSeconds: 480
    equipment: [large skillet, colander]
    uses: [smoked paprika, tomato sauce, brown sugar, navy beans]
  - label: Toast
    text: Drizzle the bread with 2 tbsp oil on a sheet pan. Broil, watching closely and turning once, until golden on both sides, then take it out.
    activeSeconds: 270
    equipment: [sheet pan]
    batchServings: 4
    uses: [sourdough bread, 2 tbsp olive oil]
    dependsOn: [Broiler]
  - label: Serve
    text: Stir the vinegar into the beans and taste for salt. Ladle them over the toast and top with the cheddar.
    activeSeconds: 90
    equipment: [large skillet, sheet pan]
    uses: [apple cider vinegar, shredded cheddar]
dishSaver:
  - label: Dice
    text: Dice the onion finely.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Soften
    text: Cook the onion with 2 tbsp oil and the salt in a large skillet on medium until soft.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large skillet]
    uses: [2 tbsp olive oil, yellow onion, salt]
  - label: Simmer
    text: Stir in the paprika. Drain the beans against their lids and add them with the tomato sauce, sugar and 1/2 cup water. Simmer, stirring now and then, until thick.
    activeSeconds: 130
    timerSeconds: 540
    equipment: [large skillet]
    uses: [smoked paprika, tomato sauce, brown sugar, navy beans]
  - label: Toast
    text: Toast the bread until deep gold, standing the finished slices on edge so that they stay crisp.
    activeSeconds: 60
    timerSeconds: 540
    equipment: [toaster]
    uses: [sourdough bread]
  - label: Serve
    text: Drizzle the toast with 2 tbsp oil. Stir the vinegar into the beans, taste for salt and ladle them on. Top with the cheddar.
    activeSeconds: 110
    equipment: [large skillet]
    uses: [2 tbsp olive oil, apple cider vinegar, shredded cheddar]
    dependsOn: [Toast]
