title: Salisbury Steak with Onion Gravy
description: Savory beef patties simmered in brown onion gravy, with buttery crushed potatoes and peas to soak it up.
cuisine: American
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb ground beef
  - 1/2 cup panko
  - 2 tbsp ketchup
  - 2 tbsp Worcestershire sauce
  - 1 yellow onion
  - 2 tbsp all-purpose flour
  - 2 cups beef broth, low-sodium
  - 1 1/2 lb baby potatoes
  - 2 cups frozen peas
  - 3 tbsp butter
  - 1 tsp salt
quickest:
  - label: Potatoes
    text: Barely cover the potatoes with water in a large pot. Put on the lid, bring to a boil and simmer until soft to the center.
    activeSeconds: 60
    timerSeconds: 1200
    equipment: [large pot]
    uses: [baby potatoes]
  - label: Slice
    text: Slice the onion as thinly as you can.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Shape
    text: Moisten the panko with the ketchup, 1 tbsp Worcestershire, 3 tbsp water and 1/2 tsp salt. Mix in the beef and shape a 3/4-inch oval per person. Wash your hands.
    activeSeconds: 240
    equipment: [large bowl]
    uses: [panko, ketchup, 1 tbsp Worcestershire sauce, 1/2 tsp salt, ground beef]
  - label: Sear
    text: Melt 1 tbsp butter in a large skillet on medium-high. Sear the patties until well browned on both sides.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large skillet, large bowl]
    batchServings: 4
    uses: [1 tbsp butter]
  - label: Onion
    text: In a second skillet on medium-high, fry the onion in 1 tbsp butter, stirring often, until limp and golden.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [second skillet]
    uses: [1 tbsp butter, yellow onion]
  - label: Gravy
    text: Stir the flour into the onion, then gradually the broth and 1 tbsp Worcestershire. Add the patties and simmer on medium until the gravy is thick and they are 160°F.
    activeSeconds: 110
    timerSeconds: 390
    equipment: [second skillet, large skillet]
    uses: [all-purpose flour, beef broth, 1 tbsp Worcestershire sauce]
  - label: Peas
    text: Add the peas to the potatoes and boil until bright.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large pot]
    uses: [frozen peas]
  - label: Serve
    text: Drain the potatoes and peas and crush lightly with 1 tbsp butter and 1/2 tsp salt. Taste the gravy and spoon it over them and the patties.
    activeSeconds: 130
    equipment: [colander, large pot, second skillet]
    uses: [1 tbsp butter, 1/2 tsp salt]
dishSaver:
  - label: Potatoes
    text: Barely cover the potatoes with water in a large pot. Put on the lid, bring to a boil and simmer until soft to the center.
    activeSeconds: 60
    timerSeconds: 1200
    equipment: [large pot]
    uses: [baby potatoes]
  - label: Slice
    text: Slice the onion as thinly as you can.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Shape
    text: Moisten the panko with the ketchup, 1 tbsp Worcestershire, 3 tbsp water and 1/2 tsp salt. Mix in the beef and shape a 3/4-inch oval per person. Wash your hands.
    activeSeconds: 240
    equipment: [large bowl]
    uses: [panko, ketchup, 1 tbsp Worcestershire sauce, 1/2 tsp salt, ground beef]
  - label: Sear
    text: Melt 1 tbsp butter in a large skillet on medium-high. Sear the patties on both sides, with the onion packed around them. Stir the onion often.
    activeSeconds: 70
    timerSeconds: 390
    equipment: [large skillet, large bowl]
    batchServings: 4
    uses: [1 tbsp butter, yellow onion]
  - label: Gravy
    text: Stir the flour into the onion, then gradually the broth and 1 tbsp Worcestershire. Simmer on medium until the onion is soft and the patties are 160°F.
    activeSeconds: 120
    timerSeconds: 480
    equipment: [large skillet]
    uses: [all-purpose flour, beef broth, 1 tbsp Worcestershire sauce]
  - label: Peas
    text: Add the peas to the potatoes and boil until bright.
    activeSeconds: 15
    timerSeconds: 120
    equipment: [large pot]
    uses: [frozen peas]
  - label: Serve
    text: Drain the pot against its lid. Crush the potatoes and peas lightly with 2 tbsp butter and 1/2 tsp salt. Taste the gravy and spoon it over them and the patties.
    activeSeconds: 140
    equipment: [large pot, large skillet]
    uses: [2 tbsp butter, 1/2 tsp salt]
