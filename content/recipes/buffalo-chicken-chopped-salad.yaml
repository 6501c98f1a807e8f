title: Buffalo Chicken Chopped Salad
description: Rotisserie chicken crisped in butter and hot sauce, over cold romaine, celery and carrot with chunky blue cheese dressing.
cuisine: American
form: salad
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb rotisserie chicken, weighed without bones
  - 3 tbsp butter
  - 1/3 cup hot sauce, cayenne style
  - 2 tsp honey
  - 2 romaine hearts
  - 4 stalks celery
  - 2 carrots
  - 1 lemon
  - 3/4 cup Greek yogurt
  - 4 oz blue cheese
  - 1/2 tsp garlic powder
  - 1/4 tsp salt
quickest:
  - label: Crisp chicken
    text: Melt the butter in a large skillet on medium, tearing the chicken into it in big pieces. Cook, turning once, until golden and 165°F.
    activeSeconds: 240
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [butter, rotisserie chicken]
  - label: Chop
    text: Chop the romaine, thinly slice the celery and carrots, and halve the lemon.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [romaine hearts, celery, carrots, lemon]
  - label: Sauce
    text: Off the heat, toss the chicken with the hot sauce and honey until glossy.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [hot sauce, honey]
  - label: Dressing
    text: In a large bowl, mash half the blue cheese with the yogurt, lemon juice, garlic powder, salt and 2 tbsp water.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [2 oz blue cheese, Greek yogurt, garlic powder, salt]
  - label: Toss
    text: Toss the vegetables in the dressing and taste for salt. Top with the hot chicken and crumble on the remaining blue cheese.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [2 oz blue cheese]
dishSaver:
  - label: Crisp chicken
    text: Melt the butter in a large skillet on medium, tearing the chicken into it in big pieces. Cook, turning once, until golden and 165°F.
    activeSeconds: 240
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [butter, rotisserie chicken]
  - label: Dressing
    text: In a large bowl, mash half the blue cheese with the yogurt, the juice of the lemon, the garlic powder, salt and 2 tbsp water.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [2 oz blue cheese, Greek yogurt, lemon, garlic powder, salt]
  - label: Snip
    text: With scissors, snip the romaine and celery into the bowl in small pieces.
    activeSeconds: 200
    equipment: [large bowl]
    uses: [romaine hearts, celery]
  - label: Sauce
    text: Off the heat, toss the chicken with the hot sauce and honey until glossy.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [hot sauce, honey]
  - label: Carrots
    text: Coarsely grate the carrots into the bowl.
    activeSeconds: 120
    equipment: [large bowl]
    uses: [carrots]
  - label: Toss
    text: Toss the vegetables in the dressing and taste for salt. Top with the hot chicken and crumble on the remaining blue cheese.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [2 oz blue cheese]
