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
    text: On low, swirl in 6 tbsp cold butter a few cubes at a time until the sauce is creamy. Squeeze in lemon to taste.
    activeSeconds: 110
    equipment: [large skillet]
    uses: [6 tbsp butter]
  - label: Serve
    text: Drain the beans and tuck them into the sauce. Tear the baguette for dunking.
    activeSeconds: 60
    uses: [baguette]
    dependsOn: [Steam beans]
dishSaverNote: The shrimp are broiled in the sauce, which comes out thinner and less creamy.
dishSaver:
  - label: Steam beans
    text: Put the beans, salt and 1/2 cup water in a large broiler-safe skillet. Cover and cook on medium-high until nearly tender.
    activeSeconds: 45
    timerSeconds: 420
    equipment: [large skillet]
    uses: [trimmed green beans, salt]
  - label: Heat broiler
    text: Heat the broiler to high with a rack about 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Slice
    text: Slice the garlic and half the lemon. Keep the rest of the lemon for juice.
    activeSeconds: 130
    equipment: [cutting board]
    uses: [garlic, lemon]
  - label: Butter
    text: Uncover and add the butter, garlic, lemon slices, rosemary, Cajun seasoning, pepper and Worcestershire. Let it melt and bubble.
    activeSeconds: 90
    timerSeconds: 120
    equipment: [large skillet]
    uses: [butter, rosemary, Cajun seasoning, black pepper, Worcestershire sauce]
  - label: Broil shrimp
    text: Turn the shrimp in the butter and spread them over the beans. Wash your hands. Broil, turning once, until pink and opaque.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [peeled shrimp]
    dependsOn: [Heat broiler]
  - label: Serve
    text: Take out the skillet with mitts. Squeeze in lemon to taste, stir hard to bring the sauce together and serve with the torn baguette.
    activeSeconds: 60
    equipment: [large skillet]
    uses: [baguette]
