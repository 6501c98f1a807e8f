title: Suya Steak Skewers
description: Nigeria's night-market beef, sliced into ribbons and crusted with fiery ground peanuts, with sweet plantain, raw onion and tomato.
cuisine: West African
form: sheet-pan
mainProtein: beef
servings: 4
signature:
  technique: Crusting twice with yaji
  whyItWorks: Thin ribbons of beef are nearly all surface, so they carry a lot of yaji, the peanut and chile rub. The first coat soaks up the juices and toasts into a crust. A second dusting after cooking brings back the sharp ginger and chile that the fire mellows.
  flavorTags: [Fiery, Peanutty, Charred]
  flavorProfile: { savory: 5, rich: 3, bright: 2, sweet: 2, spicy: 4, herbal: 0 }
ingredients:
  - 1 1/2 lb sirloin steak
  - 2/3 cup roasted peanuts, unsalted
  - 1 tbsp smoked paprika
  - 2 tsp ground ginger
  - 2 tsp garlic powder
  - 1 1/4 tsp cayenne
  - 1 1/2 tsp salt
  - 5 tbsp vegetable oil
  - 3 plantains, ripe
  - 1/2 red onion
  - 3 tomatoes
  - 1 lime
quickest:
  - label: Yaji
    text: Pulse the peanuts, paprika, ginger, garlic powder, cayenne and 1 1/4 tsp salt until sandy. Set a quarter aside in a small bowl for the table.
    activeSeconds: 170
    equipment: [blender, small bowl]
    uses: [roasted peanuts, smoked paprika, ground ginger, garlic powder, cayenne, 1 1/4 tsp salt]
  - label: Slice
    text: Cut the onion into thin rings and the tomatoes and lime into wedges. Peel the plantains and cut into 1/2-inch slices.
    activeSeconds: 290
    equipment: [cutting board]
    uses: [red onion, tomatoes, lime, plantains]
  - label: Heat broiler
    text: Heat the broiler to high with a rack 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Ribbons
    text: On a second board, slice the steak across the grain into 1/4-inch ribbons. Rub with 2 tbsp oil, then pour on the yaji from the blender and press it in.
    activeSeconds: 330
    equipment: [second cutting board]
    uses: [sirloin steak, 2 tbsp vegetable oil]
  - label: Thread
    text: Weave the ribbons onto metal skewers, stretched flat, and lay them on a foil-lined sheet pan. Wash your hands.
    activeSeconds: 330
    prepSeconds: 300
    equipment: [sheet pan]
  - label: Plantains
    text: Heat 3 tbsp oil in a large nonstick skillet on medium. Fry the plantains with 1/4 tsp salt, turning once, until deep gold.
    activeSeconds: 100
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp vegetable oil, 1/4 tsp salt]
  - label: Broil
    text: Broil the skewers, turning them halfway, until the beef is browned and the crust is toasted and charring at the edges.
    activeSeconds: 20
    timerSeconds: 360
    equipment: [sheet pan]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Dust
    text: Lift the hot skewers with a mitt and dust them with the reserved yaji. Serve with the plantains, onion, tomatoes and lime.
    activeSeconds: 80
    dependsOn: [Broil, Plantains]
dishSaverNote: The crust is coarser, and the plantains are roasted instead of fried.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 475°F with a rack 6 inches below the broiler.
    activeSeconds: 15
    timerSeconds: 660
    equipment: [oven]
  - label: Yaji
    text: Crush the peanuts under a heavy pan, then chop until sandy. Mix in a medium bowl with the spices and 1 1/4 tsp salt. Set a quarter aside in a small bowl for the table.
    activeSeconds: 330
    equipment: [cutting board, medium bowl, small bowl]
    uses: [roasted peanuts, smoked paprika, ground ginger, garlic powder, cayenne, 1 1/4 tsp salt]
  - label: Slice
    text: Cut the onion into rings and the tomatoes and lime into wedges, and move them to the plates. Peel and thickly slice the plantains.
    activeSeconds: 310
    equipment: [cutting board]
    uses: [red onion, tomatoes, lime, plantains]
  - label: Plantains
    text: Toss the plantains with 3 tbsp oil and 1/4 tsp salt on a foil-lined sheet pan. Roast until golden underneath.
    activeSeconds: 60
    timerSeconds: 660
    equipment: [sheet pan]
    uses: [plantains, 3 tbsp vegetable oil, 1/4 tsp salt]
    dependsOn: [Heat oven]
  - label: Ribbons
    text: Slice the steak across the grain into 1/4-inch ribbons. Rub with 2 tbsp oil, toss in the medium bowl of yaji and weave onto metal skewers. Wash your hands.
    activeSeconds: 630
    equipment: [cutting board, medium bowl]
    uses: [sirloin steak, 2 tbsp vegetable oil]
  - label: Broil
    text: Switch to the broiler. Heap the plantains at the ends of the pan and add the skewers. Broil, turning halfway, until browned and charring.
    activeSeconds: 70
    timerSeconds: 390
    equipment: [sheet pan]
    batchServings: 6
  - label: Dust
    text: Lift the hot skewers with a mitt and dust them with the reserved yaji. Serve with the plantains, onion, tomatoes and lime.
    activeSeconds: 80
    dependsOn: [Broil]
