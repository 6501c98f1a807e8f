title: Provençal Cod with Fennel and Orange
description: Cod in a tomato sauce with the perfume of bouillabaisse, from fennel, orange peel and black olives. White beans make it a meal.
cuisine: French
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 1 1/2 lb cod fillets, one per person
  - 1 fennel bulb, with fronds
  - 3 cloves garlic
  - 1 orange
  - 1 (15 oz) can crushed tomatoes
  - 1 (15 oz) can cannellini beans, drained
  - 1/3 cup pitted kalamata olives
  - 1 1/2 tsp herbes de Provence
  - 4 tbsp olive oil
  - 3/4 tsp salt
substitutions:
  - { replace: kalamata olives, with: [nothing] }
quickest:
  - label: Slice
    text: Core the fennel and slice it as thinly as you can, saving the fronds. Slice the garlic. Pare three strips of peel from the orange and halve it.
    activeSeconds: 290
    equipment: [cutting board]
    uses: [fennel bulb, garlic, orange]
  - label: Fennel
    text: Heat 3 tbsp oil in a large skillet over medium-high. Cook the fennel with 1/4 tsp salt until limp and golden at the edges.
    activeSeconds: 70
    timerSeconds: 300
    equipment: [large skillet]
    uses: [3 tbsp olive oil, 1/4 tsp salt]
  - label: Sauce
    text: In a saucepan, bring the tomatoes, beans, olives, garlic, herbs, orange peel and orange juice to a lively simmer.
    activeSeconds: 120
    timerSeconds: 180
    equipment: [saucepan]
    uses: [crushed tomatoes, cannellini beans, pitted kalamata olives, herbes de Provence]
  - label: Poach
    text: Pour the sauce over the fennel. Season the cod with 1/2 tsp salt, nestle it in and wash your hands. Cover and simmer on medium-low until opaque and flaking.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [large skillet]
    uses: [cod fillets, 1/2 tsp salt]
    dependsOn: [Sauce]
  - label: Serve
    text: Pick out the peel and taste the sauce for salt. Finish with 1 tbsp oil and the fennel fronds.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [1 tbsp olive oil]
dishSaver:
  - label: Slice
    text: Core the fennel and slice it as thinly as you can, saving the fronds. Slice the garlic. Pare three strips of peel from the orange and halve it.
    activeSeconds: 290
    equipment: [cutting board]
    uses: [fennel bulb, garlic, orange]
  - label: Fennel
    text: Heat 3 tbsp oil in a large skillet over medium-high. Cook the fennel with 1/4 tsp salt until limp and golden at the edges.
    activeSeconds: 70
    timerSeconds: 300
    equipment: [large skillet]
    uses: [3 tbsp olive oil, 1/4 tsp salt]
  - label: Sauce
    text: Stir in the garlic, then the tomatoes, beans, olives, herbs, orange peel and orange juice. Bring to a lively simmer.
    activeSeconds: 120
    timerSeconds: 180
    equipment: [large skillet]
    uses: [crushed tomatoes, cannellini beans, pitted kalamata olives, herbes de Provence]
  - label: Poach
    text: Season the cod with 1/2 tsp salt, nestle it into the sauce and wash your hands. Cover and simmer on medium-low until opaque and flaking.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [large skillet]
    uses: [cod fillets, 1/2 tsp salt]
  - label: Serve
    text: Pick out the peel and taste the sauce for salt. Finish with 1 tbsp oil and the fennel fronds.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [1 tbsp olive oil]
