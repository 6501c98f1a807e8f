title: Shrimp Summer Roll Bowls
description: Poached shrimp, cool noodles, lettuce and mint with hoisin peanut sauce. All the fillings of a summer roll, with none of the rolling.
cuisine: Vietnamese
form: salad
mainProtein: shellfish
servings: 4
ingredients:
  - 1 lb shrimp, bought peeled and deveined
  - 8 oz rice vermicelli
  - 1 head butter lettuce
  - 2 carrots
  - 1 English cucumber
  - 1/2 bunch mint
  - 5 tbsp hoisin sauce
  - 4 tbsp peanut butter
  - 1 lime
  - 2 tsp salt, for the cooking water
substitutions:
  - { replace: peanut butter, with: [sunflower seed butter] }
quickest:
  - label: Boil water
    text: Put a large covered pot of water with the salt over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
    uses: [salt]
  - label: Vegetables
    text: Peel and coarsely grate the carrots. Cut the cucumber into matchsticks, shred the lettuce and halve the lime.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [carrots, English cucumber, butter lettuce, lime]
  - label: Sauce
    text: Whisk the hoisin sauce, peanut butter and juice of the lime with 1/3 cup warm water until pourable. Taste for salt.
    activeSeconds: 120
    equipment: [small bowl]
    uses: [hoisin sauce, peanut butter, lime]
  - label: Poach
    text: Drop the shrimp and vermicelli into the pot. Simmer until the shrimp are pink and opaque and the noodles are tender.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large pot]
    uses: [shrimp, rice vermicelli]
  - label: Rinse
    text: Drain, rinse under the tap until cool and shake very dry.
    activeSeconds: 75
    equipment: [colander, large pot]
  - label: Serve
    text: Divide the noodles and shrimp among bowls with the lettuce, carrots and cucumber. Tear the mint on top and spoon on the sauce.
    activeSeconds: 135
    uses: [butter lettuce, carrots, English cucumber, mint]
dishSaverNote: The noodles and shrimp are tossed in the sauce instead of topped with it.
dishSaver:
  - label: Boil water
    text: Put a large covered pot of water with the salt over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
    uses: [salt]
  - label: Vegetables
    text: Shave the carrots into ribbons with a peeler. Cut the cucumber into matchsticks, shred the lettuce and halve the lime.
    activeSeconds: 375
    equipment: [cutting board]
    uses: [carrots, English cucumber, butter lettuce, lime]
  - label: Poach
    text: Drop the shrimp and vermicelli into the pot. Simmer until the shrimp are pink and opaque and the noodles are tender.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large pot]
    uses: [shrimp, rice vermicelli]
  - label: Chill
    text: Drain against the lid. Fill the pot with cold water and drain well again, twice.
    activeSeconds: 135
    equipment: [large pot]
  - label: Sauce
    text: Push the noodles aside and tilt the pot. Stir the hoisin sauce, peanut butter, juice of the lime and 3 tbsp warm water in the gap until smooth. Toss and taste for salt.
    activeSeconds: 165
    equipment: [large pot]
    uses: [hoisin sauce, peanut butter, lime]
  - label: Serve
    text: Divide among bowls with the lettuce, carrots and cucumber, and tear the mint on top.
    activeSeconds: 105
    uses: [butter lettuce, carrots, English cucumber, mint]
