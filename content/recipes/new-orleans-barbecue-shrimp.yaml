title: New Orleans Barbecue Shrimp
description: No grill is involved, just shrimp in a pool of butter, Worcestershire and black pepper, with green beans and bread to mop the pan.
cuisine: Cajun
form: skillet
mainProtein: shellfish
servings: 4
ingredients:
  - 1 1/2 lb peeled shrimp
  - 8 tbsp butter, cold
  - 5 cloves garlic
  - 1/4 cup Worcestershire sauce
  - 2 tsp Cajun seasoning
  - 1 1/2 tsp black pepper
  - 1 sprig rosemary
  - 1 lemon
  - 12 oz trimmed green beans
  - 1/4 tsp salt
  - 1 baguette
quickest:
  - label: Steam beans
    text: Microwave the green beans with the salt and 3 tbsp water in a covered bowl until crisp-tender. Leave covered.
    activeSeconds: 45
    timerSeconds: 270
    equipment: [microwave, medium bowl]
    uses: [trimmed green beans, salt]
  - label: Chop
    text: Chop the garlic and cube the butter. Slice half the lemon into thin rounds and keep the rest for juice.
    activeSeconds: 220
    equipment: [cutting board]
    uses: [garlic, lemon]
  - label: Bloom
    text: Melt 2 tbsp butter in a large skillet on medium-high. Stir in the garlic, rosemary, Cajun seasoning and pepper until fragrant.
    activeSeconds: 130
    equipment: [large skillet]
    uses: [2 tbsp butter, rosemary, Cajun seasoning, black pepper]
  - label: Shrimp
    text: Add the shrimp, Worcestershire, lemon slices and 1/4 cup water. Simmer, turning once, until the shrimp are pink and opaque.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large skillet]
    uses: [peeled shrimp, Worcestershire sauce]
  - label: Butter
    text: On low, swirl in 6 tbsp cold butter a few cubes at a time until the sauce is creamy. Squeeze in the lemon.
    activeSeconds: 110
    equipment: [large skillet]
    uses: [6 tbsp butter]
  - label: Serve
    text: Drain the beans and tuck them into the sauce. Tear the baguette for dunking.
    activeSeconds: 60
    uses: [baguette]
    dependsOn: [Steam beans]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 425°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Slice
    text: Slice the garlic and half the lemon. Keep the rest of the lemon for juice.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, lemon]
  - label: Fill dish
    text: Put the beans, garlic, lemon slices, rosemary, Cajun seasoning, pepper, salt and 1/4 cup water in a large baking dish. Dot with the butter.
    activeSeconds: 120
    equipment: [baking dish]
    uses: [trimmed green beans, rosemary, Cajun seasoning, black pepper, salt, butter]
  - label: Braise beans
    text: Cover with foil and bake until the butter bubbles and the beans are nearly tender.
    activeSeconds: 40
    timerSeconds: 1020
    equipment: [baking dish]
    dependsOn: [Heat oven]
  - label: Bake shrimp
    text: Stir in the shrimp and Worcestershire. Bake uncovered until the shrimp are pink and opaque, warming the baguette alongside near the end.
    activeSeconds: 60
    timerSeconds: 540
    equipment: [baking dish]
    uses: [peeled shrimp, Worcestershire sauce, baguette]
  - label: Serve
    text: Squeeze in the lemon, stir hard to bring the sauce together and take the dish to the table with the bread.
    activeSeconds: 45
    dependsOn: [Bake shrimp]
