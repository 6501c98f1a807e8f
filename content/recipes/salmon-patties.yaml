title: Salmon Patties with Peas and Corn
description: Crisp-edged cakes from canned salmon, with a two-spoon tartar sauce and sweet vegetables from the freezer.
cuisine: American
form: fish
mainProtein: fish
servings: 4
ingredients:
  - 4 (5 oz) cans salmon, without skin or bones
  - 1 cup panko
  - 2/3 cup mayonnaise
  - 1 tbsp Dijon mustard
  - 1 tsp dried dill
  - 3 tbsp relish
  - 2 cups frozen peas
  - 2 cups frozen corn
  - 4 tbsp olive oil
  - 1/4 tsp salt
quickest:
  - label: Mix
    text: Drain the salmon well. Mash it in a large bowl with half the panko, half the mayonnaise, the mustard and dill until it holds when squeezed.
    activeSeconds: 200
    equipment: [large bowl]
    uses: [salmon, 1/2 cup panko, 1/3 cup mayonnaise, Dijon mustard, dried dill]
  - label: Shape
    text: Put the remaining panko in a wide bowl. Pack two firm, 1/2-inch patties per person and press them into it.
    activeSeconds: 240
    prepSeconds: 210
    equipment: [medium bowl, large bowl]
    uses: [1/2 cup panko]
  - label: Vegetables
    text: Put the peas, corn, 1/4 cup water, 1 tbsp oil and the salt in a saucepan. Cover and cook on medium until hot and tender.
    activeSeconds: 45
    timerSeconds: 450
    equipment: [saucepan]
    uses: [frozen peas, frozen corn, 1 tbsp olive oil, salt]
  - label: Fry
    text: Heat 3 tbsp oil in a large nonstick skillet on medium. Fry the patties, turning once with care, until deep gold on both sides.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp olive oil]
  - label: Tartar
    text: Stir the relish into the remaining mayonnaise, and sharpen it to taste with juice from the jar.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [1/3 cup mayonnaise, relish]
  - label: Serve
    text: Serve the patties hot with the vegetables and a spoonful of the sauce.
    activeSeconds: 60
    equipment: [large skillet, saucepan, small bowl]
dishSaver:
  - label: Mix
    text: Drain the salmon well. Mash it in a large bowl with half the panko, half the mayonnaise, the mustard and dill until it holds when squeezed.
    activeSeconds: 200
    equipment: [large bowl]
    uses: [salmon, 1/2 cup panko, 1/3 cup mayonnaise, Dijon mustard, dried dill]
  - label: Shape
    text: Heap the remaining panko on a sheet of foil. Pack two firm, 1/2-inch patties per person and press them into it.
    activeSeconds: 240
    prepSeconds: 210
    equipment: [large bowl]
    uses: [1/2 cup panko]
  - label: Fry
    text: Set the oven to its lowest heat. Heat 3 tbsp oil in a large nonstick skillet on medium. Fry the patties, turning once with care, until deep gold on both sides.
    activeSeconds: 100
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp olive oil]
  - label: Vegetables
    text: Keep the patties hot on a dinner plate in the oven. Wipe the pan and add the peas, corn, 1/4 cup water, 1 tbsp oil and the salt. Cover and cook on high until tender.
    activeSeconds: 70
    timerSeconds: 270
    equipment: [large skillet]
    uses: [frozen peas, frozen corn, 1 tbsp olive oil, salt]
  - label: Tartar
    text: Divide the remaining mayonnaise among the plates and stir in the relish to taste.
    activeSeconds: 60
    uses: [1/3 cup mayonnaise, relish]
  - label: Serve
    text: Add the patties and vegetables to the plates.
    activeSeconds: 50
    equipment: [large skillet]
