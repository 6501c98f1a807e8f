title: Arepas with Cheese and Avocado
description: Venezuelan corn cakes, crusty outside and soft within, split and stuffed with black beans, cheese and avocado. Only precooked arepa flour will do.
cuisine: South American
form: sandwich
mainProtein: cheese
servings: 4
ingredients:
  - 1 1/2 cups masarepa
  - 8 oz shredded mozzarella
  - 1 (15 oz) can black beans, drained
  - 1/2 tsp ground cumin
  - 2 avocados
  - 2 plum tomatoes
  - 1 lime
  - 2 tbsp vegetable oil
  - 1 tsp salt
quickest:
  - label: Dough
    text: In a large bowl, stir the masarepa into 2 cups warm water with 3/4 tsp salt and a quarter of the mozzarella. Let it stand until firm.
    activeSeconds: 110
    timerSeconds: 180
    equipment: [large bowl]
    uses: [masarepa, 3/4 tsp salt, 2 oz shredded mozzarella]
  - label: Shape
    text: Knead until smooth, wetting your hands if it cracks. Pat into one cake per person, about 4 inches wide and 3/4 inch thick.
    activeSeconds: 170
    equipment: [large bowl]
  - label: Griddle
    text: Heat the oil in a large nonstick skillet on medium. Add the arepas, cover and cook until crusty and golden underneath.
    activeSeconds: 70
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Flip
    text: Turn the arepas and cook uncovered until they are spotted brown and sound hollow when tapped.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large skillet]
    continuesBatch: true
  - label: Beans
    text: Simmer the beans with the cumin and 1/4 cup water in a saucepan on medium-low until creamy. Taste for salt and turn off the heat.
    activeSeconds: 60
    timerSeconds: 270
    equipment: [saucepan]
    uses: [black beans, ground cumin]
  - label: Slice
    text: Slice the avocados and tomatoes. Halve the lime, squeeze it over them and sprinkle with 1/4 tsp salt.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [avocados, plum tomatoes, lime, 1/4 tsp salt]
  - label: Stuff
    text: Holding each hot arepa in a towel, slit it like a pocket. Stuff with the remaining mozzarella, then the beans, avocado and tomatoes.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [6 oz shredded mozzarella]
    dependsOn: [Flip, Beans]
dishSaver:
  - label: Dough
    text: In a large bowl, stir the masarepa into 2 cups warm water with 3/4 tsp salt and a quarter of the mozzarella. Let it stand until firm.
    activeSeconds: 110
    timerSeconds: 180
    equipment: [large bowl]
    uses: [masarepa, 3/4 tsp salt, 2 oz shredded mozzarella]
  - label: Shape
    text: Knead until smooth, wetting your hands if it cracks. Pat into one cake per person, about 4 inches wide and 3/4 inch thick.
    activeSeconds: 170
    equipment: [large bowl]
  - label: Griddle
    text: Heat the oil in a large nonstick skillet on medium. Add the arepas, cover and cook until crusty and golden underneath.
    activeSeconds: 70
    timerSeconds: 390
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Flip
    text: Turn the arepas and cook uncovered until they are spotted brown and sound hollow when tapped.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [large skillet]
    continuesBatch: true
  - label: Slice
    text: Slice the avocados and tomatoes. Halve the lime, squeeze it over them and sprinkle with 1/4 tsp salt.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [avocados, plum tomatoes, lime, 1/4 tsp salt]
  - label: Beans
    text: Wrap the arepas in a towel, where their centers will finish setting. Simmer the beans, cumin and 1/4 cup water in the skillet, and taste for salt.
    activeSeconds: 60
    timerSeconds: 120
    equipment: [large skillet]
    uses: [black beans, ground cumin]
  - label: Stuff
    text: Slit each hot arepa like a pocket. Stuff with the remaining mozzarella, then the beans, avocado and tomatoes.
    activeSeconds: 170
    equipment: [cutting board]
    uses: [6 oz shredded mozzarella]
    dependsOn: [Beans]
