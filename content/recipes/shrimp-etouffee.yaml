title: Shrimp Étouffée
description: Plump shrimp smothered in a copper-colored gravy that tastes as if it took all afternoon, ladled around a mound of rice.
cuisine: Cajun
form: bowl
mainProtein: shellfish
servings: 4
signature:
  technique: Browning a roux
  whyItWorks: Flour cooked to the color of a penny trades some thickening power for a deep, toasty flavor. Chopped vegetables, ready beside the stove, cool it the moment it gets there so that it cannot scorch. Butter would burn at that heat, so it goes in last for gloss.
  flavorTags: [Toasty, Peppery, Rich]
  flavorProfile: { savory: 5, rich: 4, bright: 2, sweet: 2, spicy: 3, herbal: 1 }
ingredients:
  - 1 1/2 lb peeled shrimp
  - 1 1/4 cups long-grain white rice
  - 4 tbsp vegetable oil
  - 1/3 cup all-purpose flour
  - 1 yellow onion
  - 1 green bell pepper
  - 2 stalks celery
  - 3 cloves garlic
  - 3 scallions
  - 1 tbsp tomato paste
  - 1 tbsp Cajun seasoning
  - 2 1/2 cups seafood stock
  - 1/2 tsp salt
  - 2 tbsp butter
  - 1 tbsp hot sauce, at the table
quickest:
  - label: Boil rice
    text: Bring the rice, 2 cups water and the salt to a boil in a covered saucepan.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [saucepan]
    uses: [long-grain white rice, salt]
  - label: Chop
    text: Finely dice the onion and bell pepper. Put them in a bowl beside the stove.
    activeSeconds: 270
    equipment: [cutting board, medium bowl]
    uses: [yellow onion, green bell pepper]
  - label: Rice
    text: Turn the rice to low and cook until tender, then leave it covered off the heat.
    activeSeconds: 10
    timerSeconds: 960
    equipment: [saucepan]
  - label: Celery
    text: Finely dice the celery, mince the garlic and add both to the bowl.
    activeSeconds: 180
    equipment: [cutting board, medium bowl]
    uses: [celery, garlic]
  - label: Roux
    text: Heat the oil in a heavy pot on medium-high. Add the flour and whisk nonstop, without splashing, until it is the color of a penny.
    activeSeconds: 390
    equipment: [large pot]
    uses: [vegetable oil, all-purpose flour]
  - label: Trinity
    text: Tip in the vegetables at once, standing back from the steam. Stir well and cook on medium until they soften.
    activeSeconds: 40
    timerSeconds: 170
    equipment: [large pot]
  - label: Simmer
    text: Stir in the tomato paste and Cajun seasoning, then the stock in a slow stream. Boil on medium-high, stirring now and then, until it coats a spoon.
    activeSeconds: 70
    timerSeconds: 315
    equipment: [large pot]
    uses: [tomato paste, Cajun seasoning, seafood stock]
  - label: Scallions
    text: Thinly slice the scallions.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [scallions]
  - label: Shrimp
    text: Stir in the shrimp, cover and simmer gently until they are pink and opaque.
    activeSeconds: 20
    timerSeconds: 210
    equipment: [large pot]
    uses: [peeled shrimp]
  - label: Finish
    text: Off the heat, swirl in the butter and taste for salt. Ladle around mounds of rice and scatter with the scallions. Pass the hot sauce at the table.
    activeSeconds: 60
    equipment: [large pot]
    uses: [butter, hot sauce]
    dependsOn: [Rice]
dishSaver:
  - label: Boil rice
    text: Bring the rice, 2 cups water and the salt to a boil in a covered saucepan.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [saucepan]
    uses: [long-grain white rice, salt]
  - label: Chop
    text: Finely dice the onion and bell pepper.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [yellow onion, green bell pepper]
  - label: Rice
    text: Turn the rice to low and cook until tender, then leave it covered off the heat.
    activeSeconds: 10
    timerSeconds: 960
    equipment: [saucepan]
  - label: Celery
    text: Finely dice the celery and mince the garlic. Keep the board beside the stove.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [celery, garlic]
  - label: Roux
    text: Heat the oil in a heavy pot on medium-high. Add the flour and whisk nonstop, without splashing, until it is the color of a penny.
    activeSeconds: 390
    equipment: [large pot]
    uses: [vegetable oil, all-purpose flour]
  - label: Trinity
    text: Tip in the vegetables at once, standing back from the steam. Stir well and cook on medium until they soften.
    activeSeconds: 40
    timerSeconds: 170
    equipment: [large pot]
  - label: Simmer
    text: Stir in the tomato paste and Cajun seasoning, then the stock in a slow stream. Boil on medium-high, stirring now and then, until it coats a spoon.
    activeSeconds: 70
    timerSeconds: 315
    equipment: [large pot]
    uses: [tomato paste, Cajun seasoning, seafood stock]
  - label: Scallions
    text: Thinly slice the scallions.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [scallions]
  - label: Shrimp
    text: Stir in the shrimp, cover and simmer gently until they are pink and opaque.
    activeSeconds: 20
    timerSeconds: 210
    equipment: [large pot]
    uses: [peeled shrimp]
  - label: Finish
    text: Off the heat, swirl in the butter and taste for salt. Ladle around mounds of rice and scatter with the scallions. Pass the hot sauce at the table.
    activeSeconds: 60
    equipment: [large pot]
    uses: [butter, hot sauce]
    dependsOn: [Rice]
