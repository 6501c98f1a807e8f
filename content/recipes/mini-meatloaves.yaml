title: Mini Meatloaves with Green Beans
description: Small loaves bake in a quarter of the time and carry far more sticky glaze. Roasted beans and warm rolls make it dinner.
cuisine: American
form: sheet-pan
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb ground beef, lean
  - 1/2 cup panko
  - 1 egg
  - 1/2 cup ketchup
  - 1 tbsp Worcestershire sauce
  - 2 tsp onion powder
  - 1 lb green beans, bought trimmed
  - 4 dinner rolls
  - 1 tbsp olive oil
  - 1 tsp salt
  - 1/4 tsp black pepper
quickest:
  - label: Heat oven
    text: Heat the oven to 450°F with racks in the upper and lower thirds.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [oven]
  - label: Beans
    text: Toss the green beans with the oil and 1/4 tsp salt on a sheet pan and spread them out.
    activeSeconds: 90
    equipment: [second sheet pan]
    uses: [green beans, olive oil, 1/4 tsp salt]
  - label: Mix
    text: Stir the panko, egg, 2 tbsp ketchup, Worcestershire, onion powder, pepper, 3/4 tsp salt and 2 tbsp water to a paste. Mix in the beef lightly.
    activeSeconds: 170
    equipment: [large bowl]
    uses:
      [
        panko,
        egg,
        2 tbsp ketchup,
        Worcestershire sauce,
        onion powder,
        3/4 tsp salt,
        black pepper,
        ground beef,
      ]
  - label: Shape
    text: On a foil-lined sheet pan, shape two small loaves per person, no more than 1 1/4 inches high. Wash your hands.
    activeSeconds: 220
    prepSeconds: 180
    equipment: [sheet pan, large bowl]
    uses: [ground beef]
  - label: Glaze
    text: Spread the remaining ketchup over the tops and sides.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [6 tbsp ketchup]
  - label: Bake
    text: Bake the loaves on the upper rack and the beans on the lower, until the glaze is tacky, the meat is 160°F and the beans are blistered.
    activeSeconds: 25
    timerSeconds: 900
    equipment: [sheet pan, second sheet pan]
    dependsOn: [Heat oven]
  - label: Serve
    text: Turn off the oven and warm the rolls in it while the loaves rest. Lift the loaves out of their fat and serve with the beans.
    activeSeconds: 120
    equipment: [sheet pan, second sheet pan]
    uses: [dinner rolls]
dishSaverNote: The beans share the pan with the loaves, so they are softer and less browned.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 450°F with a rack in the upper third.
    activeSeconds: 20
    timerSeconds: 600
    equipment: [oven]
  - label: Beans
    text: Line a large sheet pan with foil. Toss the green beans on it with the oil and 1/4 tsp salt and push them to one half.
    activeSeconds: 100
    equipment: [sheet pan]
    uses: [green beans, olive oil, 1/4 tsp salt]
  - label: Mix
    text: Stir the panko, egg, 2 tbsp ketchup, Worcestershire, onion powder, pepper, 3/4 tsp salt and 2 tbsp water to a paste. Mix in the beef lightly.
    activeSeconds: 170
    equipment: [large bowl]
    uses:
      [
        panko,
        egg,
        2 tbsp ketchup,
        Worcestershire sauce,
        onion powder,
        3/4 tsp salt,
        black pepper,
        ground beef,
      ]
  - label: Shape
    text: On the empty half, shape two small loaves per person, no more than 1 1/4 inches high. Wash your hands.
    activeSeconds: 210
    prepSeconds: 180
    equipment: [sheet pan, large bowl]
    uses: [ground beef]
  - label: Glaze
    text: Spread the remaining ketchup over the tops and sides.
    activeSeconds: 60
    equipment: [sheet pan]
    uses: [6 tbsp ketchup]
  - label: Bake
    text: Bake, stirring the beans once, until they are tender, the glaze is tacky and the meat is 160°F.
    activeSeconds: 15
    timerSeconds: 1020
    equipment: [sheet pan]
    dependsOn: [Heat oven]
  - label: Serve
    text: Turn off the oven and warm the rolls in it while the loaves rest. Lift the loaves and beans out of the fat to serve.
    activeSeconds: 120
    equipment: [sheet pan]
    uses: [dinner rolls]
