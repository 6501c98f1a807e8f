title: Crab Cakes with Succotash
description: Big sweet lumps of crab in a thin, crisp shell, with no filler inside, on buttery corn, lima beans and tomatoes.
cuisine: American
form: fish
mainProtein: shellfish
servings: 4
signature:
  technique: Binding with a mousseline
  whyItWorks: A few raw shrimp blended with cold cream make a sticky paste that sets as it cooks. It holds the lumps together in place of egg and bread, which dull the crab, so the cakes taste only of shellfish. The crumbs stay on the outside, where they can crisp.
  flavorTags: [Sweet, Briny, Buttery]
  flavorProfile: { savory: 4, rich: 3, bright: 3, sweet: 4, spicy: 1, herbal: 2 }
ingredients:
  - 1 lb lump crabmeat
  - 4 oz peeled shrimp
  - 1/4 cup heavy cream, cold
  - 2 tsp Dijon mustard
  - 1 tsp Old Bay seasoning
  - 3/4 cup panko
  - 4 tbsp vegetable oil
  - 3 cups frozen corn
  - 2 cups frozen lima beans
  - 10 oz cherry tomatoes
  - 3 tbsp butter
  - 1/2 tsp salt
  - 1 lemon
  - 1/4 bunch basil
substitutions:
  - { replace: heavy cream, with: [] }
quickest:
  - label: Succotash
    text: Simmer the limas and corn with the butter, salt and 1/2 cup water in a covered saucepan on medium-low until tender. Leave off the heat.
    activeSeconds: 75
    timerSeconds: 960
    equipment: [saucepan]
    uses: [frozen lima beans, frozen corn, butter, salt]
  - label: Mousseline
    text: Pulse the cold shrimp, cream, mustard and Old Bay in a blender, scraping down often, to a smooth, sticky paste.
    activeSeconds: 180
    equipment: [blender]
    uses: [peeled shrimp, heavy cream, Dijon mustard, Old Bay seasoning]
  - label: Fold
    text: Blot the crab very dry and pick out any shell. Fold it with the shrimp paste, keeping the lumps whole.
    activeSeconds: 180
    equipment: [large bowl]
    uses: [lump crabmeat]
  - label: Shape
    text: Pack into two 1-inch-thick cakes per person. Spread the panko in a shallow bowl and press both faces into it. Wash your hands.
    activeSeconds: 270
    prepSeconds: 220
    equipment: [large bowl, medium bowl]
    uses: [panko]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium. Fry the cakes without moving them until deep gold underneath.
    activeSeconds: 130
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Cut
    text: Halve the tomatoes and cut the lemon into wedges.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [cherry tomatoes, lemon]
  - label: Flip
    text: Turn the cakes gently and cook until springy, opaque and 145°F in the center.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
  - label: Plate
    text: Stir the tomatoes, torn basil and a squeeze of lemon into the succotash and taste for salt. Top with the crab cakes and remaining wedges.
    activeSeconds: 110
    equipment: [saucepan]
    uses: [basil]
    dependsOn: [Flip, Succotash]
dishSaverNote: The binder is chopped by hand, so the cakes are a little coarser and need gentle turning.
dishSaver:
  - label: Succotash
    text: Simmer the limas and corn with the butter, salt and 1/2 cup water in a covered saucepan on medium-low until tender. Leave off the heat.
    activeSeconds: 75
    timerSeconds: 960
    equipment: [saucepan]
    uses: [frozen lima beans, frozen corn, butter, salt]
  - label: Mince shrimp
    text: Cut the lemon into wedges and move them to the plates. Mince the shrimp, then smear it with the flat of the knife until it is a paste. Wash your hands.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [lemon, peeled shrimp]
  - label: Mousseline
    text: In a bowl, beat the cream into the shrimp by the spoonful until sticky. Fold in the mustard, Old Bay and well-blotted crab.
    activeSeconds: 270
    equipment: [large bowl]
    uses: [heavy cream, Dijon mustard, Old Bay seasoning, lump crabmeat]
  - label: Shape
    text: Pack into two 1-inch-thick cakes per person. Spread the panko on a sheet of foil and press both faces into it. Wash your hands.
    activeSeconds: 270
    prepSeconds: 220
    equipment: [large bowl]
    uses: [panko]
  - label: Fry
    text: Heat the oil in a large nonstick skillet on medium. Fry the cakes without moving them until deep gold underneath.
    activeSeconds: 130
    timerSeconds: 240
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Tomatoes
    text: Stir the whole tomatoes into the succotash. Cover and cook on low until their skins split, then turn off the heat.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [saucepan]
    uses: [cherry tomatoes]
  - label: Flip
    text: Turn the cakes gently and cook until springy, opaque and 145°F in the center.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
  - label: Plate
    text: Stir the torn basil and a squeeze of lemon into the succotash and taste for salt. Top with the crab cakes and remaining wedges.
    activeSeconds: 110
    equipment: [saucepan]
    uses: [basil, lemon]
    dependsOn: [Flip]
