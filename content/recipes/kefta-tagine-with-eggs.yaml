title: Moroccan Kefta Tagine with Eggs
description: Little herb-flecked lamb meatballs and soft eggs, poached in a cumin-scented tomato sauce and scooped from the pan with bread.
cuisine: North African
form: skillet
mainProtein: lamb
servings: 4
signature:
  technique: Poaching meatballs in their sauce
  whyItWorks: With no crumbs or egg, these meatballs hold together because salt and kneading make the meat sticky. They go into the sauce raw, so they never toughen in a hot pan, and their juices season the tomatoes. Reducing the sauce first leaves it thick enough to cradle the eggs.
  flavorTags: [Cumin, Tomato, Herbal]
  flavorProfile: { savory: 5, rich: 4, bright: 2, sweet: 2, spicy: 0, herbal: 3 }
ingredients:
  - 1 lb ground lamb
  - 4 eggs
  - 1 (28 oz) can crushed tomatoes
  - 1 yellow onion
  - 3 cloves garlic
  - 1 bunch cilantro
  - 3 tsp ground cumin
  - 3 tsp sweet paprika
  - 1/4 tsp ground cinnamon
  - 1/3 cup pitted green olives
  - 8 slices crusty bread
  - 2 tbsp olive oil
  - 1 1/4 tsp salt
substitutions:
  - { replace: green olives, with: [nothing] }
quickest:
  - label: Chop
    text: Finely dice the onion and mince the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Soften
    text: Cook the onion and garlic in the oil in a large, deep skillet on medium-high until translucent.
    activeSeconds: 40
    timerSeconds: 150
    equipment: [large skillet]
    uses: [olive oil]
  - label: Herbs
    text: Finely chop the cilantro, and leave a handful on the board for serving.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [cilantro]
  - label: Sauce
    text: Stir in 1 tsp cumin and 2 tsp paprika, then the tomatoes and 1/2 tsp salt. Simmer on medium-low until a spoon leaves a trail.
    activeSeconds: 60
    timerSeconds: 420
    equipment: [large skillet]
    uses: [1 tsp ground cumin, 2 tsp sweet paprika, crushed tomatoes, 1/2 tsp salt]
  - label: Knead
    text: In a large bowl, knead the lamb with the cilantro, cinnamon, 2 tsp cumin, 1 tsp paprika and 3/4 tsp salt until sticky.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [ground lamb, ground cinnamon, 2 tsp ground cumin, 1 tsp sweet paprika, 3/4 tsp salt]
  - label: Roll
    text: With wet hands, roll six small meatballs per person. Wash your hands.
    activeSeconds: 280
    equipment: [large bowl]
  - label: Poach
    text: Taste the sauce for salt, then spoon in the meatballs. Scatter with the olives. Cover and simmer, without stirring, until the meatballs are firm.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    uses: [pitted green olives]
  - label: Eggs
    text: Turn the meatballs, make a hollow for each egg and crack them in. Cover and cook until the whites are set and the lamb is 160°F.
    activeSeconds: 80
    timerSeconds: 270
    equipment: [large skillet]
    uses: [eggs]
  - label: Serve
    text: Scatter with the reserved cilantro and serve from the pan with the bread.
    activeSeconds: 40
    equipment: [large skillet]
    uses: [crusty bread]
dishSaver:
  - label: Chop
    text: Finely dice the onion and mince the garlic.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [yellow onion, garlic]
  - label: Soften
    text: Cook the onion and garlic in the oil in a large, deep skillet on medium-high until translucent.
    activeSeconds: 40
    timerSeconds: 150
    equipment: [large skillet]
    uses: [olive oil]
  - label: Herbs
    text: Set a few sprigs of cilantro aside, off the board, for serving. Finely chop the others.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [cilantro]
  - label: Sauce
    text: Stir in 1 tsp cumin and 2 tsp paprika, then the tomatoes and 1/2 tsp salt. Simmer on medium-low until a spoon leaves a trail.
    activeSeconds: 60
    timerSeconds: 450
    equipment: [large skillet]
    uses: [1 tsp ground cumin, 2 tsp sweet paprika, crushed tomatoes, 1/2 tsp salt]
  - label: Knead
    text: Flatten the lamb over the chopped cilantro on the board. Add the cinnamon, 2 tsp cumin, 1 tsp paprika and 3/4 tsp salt, then fold and knead until sticky.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [ground lamb, ground cinnamon, 2 tsp ground cumin, 1 tsp sweet paprika, 3/4 tsp salt]
  - label: Roll
    text: With wet hands, roll six small meatballs per person. Wash your hands.
    activeSeconds: 280
    equipment: [cutting board]
  - label: Poach
    text: Taste the sauce for salt, then spoon in the meatballs. Scatter with the olives. Cover and simmer, without stirring, until the meatballs are firm.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [large skillet]
    uses: [pitted green olives]
  - label: Eggs
    text: Turn the meatballs, make a hollow for each egg and crack them in. Cover and cook until the whites are set and the lamb is 160°F.
    activeSeconds: 80
    timerSeconds: 270
    equipment: [large skillet]
    uses: [eggs]
  - label: Serve
    text: Tear the reserved cilantro over the top and serve from the pan with the bread.
    activeSeconds: 50
    equipment: [large skillet]
    uses: [crusty bread]
