title: Turkey Taco Salad
description: Warm, smoky turkey and beans on cold romaine, with crushed tortilla chips and a creamy lime dressing.
cuisine: Mexican
form: salad
mainProtein: turkey
servings: 4
ingredients:
  - 1 lb ground turkey
  - 1 (15 oz) can pinto beans, drained
  - 2 tbsp tomato paste
  - 2 tsp ground cumin
  - 2 tsp smoked paprika
  - 1 tsp garlic powder
  - 2 romaine hearts
  - 10 oz cherry tomatoes
  - 1 lime
  - 1/2 cup sour cream
  - 3 oz shredded cheddar
  - 4 oz tortilla chips
  - 3 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Brown
    text: Heat 2 tbsp oil in a large skillet on medium-high. Crumble in the turkey and wash your hands. Add 3/4 tsp salt and cook, stirring once, until browned in places.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large skillet]
    uses: [2 tbsp olive oil, ground turkey, 3/4 tsp salt]
  - label: Cut
    text: Chop the romaine, and halve the tomatoes and lime.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [romaine hearts, cherry tomatoes, lime]
  - label: Simmer
    text: Stir in the tomato paste, cumin, paprika and garlic powder, then the beans and 1/2 cup water. Simmer until glossy, with no pink left (165°F).
    activeSeconds: 90
    timerSeconds: 210
    equipment: [large skillet]
    uses: [tomato paste, ground cumin, smoked paprika, garlic powder, pinto beans]
  - label: Dress
    text: In a large bowl, whisk the sour cream with the lime juice, 1 tbsp oil and 1/4 tsp salt. Taste, then toss with the romaine and tomatoes.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [sour cream, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Serve
    text: Divide the salad among plates. Top with the hot turkey and the cheddar, and crush the chips over it all.
    activeSeconds: 80
    uses: [shredded cheddar, tortilla chips]
    dependsOn: [Simmer]
dishSaverNote: The salad is dressed on the plates with lime and oil instead of being tossed in a creamy dressing.
dishSaver:
  - label: Brown
    text: Heat 2 tbsp oil in a large skillet on medium-high. Crumble in the turkey and wash your hands. Add 3/4 tsp salt and cook, stirring once, until browned in places.
    activeSeconds: 100
    timerSeconds: 270
    equipment: [large skillet]
    uses: [2 tbsp olive oil, ground turkey, 3/4 tsp salt]
  - label: Cut
    text: Chop the romaine, and halve the tomatoes and lime.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [romaine hearts, cherry tomatoes, lime]
  - label: Simmer
    text: Stir in the tomato paste, cumin, paprika and garlic powder, then the beans and 1/2 cup water. Simmer until glossy, with no pink left (165°F).
    activeSeconds: 90
    timerSeconds: 210
    equipment: [large skillet]
    uses: [tomato paste, ground cumin, smoked paprika, garlic powder, pinto beans]
  - label: Dress
    text: Heap the romaine and tomatoes on plates. Sprinkle with the lime juice, 1 tbsp oil and 1/4 tsp salt, and turn with your fingers.
    activeSeconds: 150
    uses: [1 tbsp olive oil, 1/4 tsp salt]
  - label: Serve
    text: Taste the turkey for salt and spoon it on. Add the cheddar and sour cream, and crush the chips over it all.
    activeSeconds: 110
    uses: [shredded cheddar, sour cream, tortilla chips]
    dependsOn: [Simmer]
