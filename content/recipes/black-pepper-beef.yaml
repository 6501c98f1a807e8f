title: Black Pepper Beef and Snap Peas
description: Seared flank steak, sweet onion and snap peas in a dark oyster sauce that gets all of its heat from coarse black pepper.
cuisine: Chinese
form: stir-fry
mainProtein: beef
servings: 4
ingredients:
  - 1 1/4 lb flank steak
  - 8 oz snap peas
  - 1 yellow onion
  - 4 cloves garlic
  - 3 tbsp oyster sauce
  - 2 tbsp soy sauce
  - 2 tbsp dry sherry
  - 2 tsp black pepper, coarsely ground
  - 1 tbsp cornstarch
  - 3 tbsp vegetable oil
  - 1 1/2 cups jasmine rice
quickest:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Vegetables
    text: Cut the onion into wide petals, slice the garlic and pull any strings from the snap peas. Move them to a large bowl.
    activeSeconds: 270
    equipment: [cutting board, large bowl]
    uses: [yellow onion, garlic, snap peas]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Slice beef
    text: Slice the steak thinly across the grain. Rub it with the soy sauce, cornstarch and 1 tsp black pepper. Wash your hands.
    activeSeconds: 270
    equipment: [cutting board, medium bowl]
    uses: [flank steak, soy sauce, cornstarch, 1 tsp black pepper]
  - label: Sear
    text: Heat 2 tbsp oil in a wok on high. Sear the beef in two batches until browned but pink inside, moving it to a clean bowl.
    activeSeconds: 360
    equipment: [wok, small bowl]
    uses: [2 tbsp vegetable oil]
  - label: Stir-fry
    text: Add 1 tbsp oil, the onion and snap peas and toss until blistered. Stir in the garlic and 1 tsp black pepper.
    activeSeconds: 210
    equipment: [wok]
    uses: [1 tbsp vegetable oil, yellow onion, snap peas, garlic, 1 tsp black pepper]
  - label: Sauce
    text: Off the heat, add the sherry, oyster sauce, 1/3 cup water and the beef. Toss on high until glossy and the beef is no longer pink.
    activeSeconds: 90
    equipment: [wok]
    uses: [dry sherry, oyster sauce]
  - label: Serve
    text: Taste the sauce, which should be boldly peppery. Fluff the rice and spoon the beef over it.
    activeSeconds: 60
    dependsOn: [Steam rice]
dishSaver:
  - label: Boil rice
    text: Rinse the rice in a saucepan and pour off the water. Add 2 1/4 cups fresh water and bring to a boil.
    activeSeconds: 75
    timerSeconds: 270
    equipment: [saucepan]
    uses: [jasmine rice]
  - label: Vegetables
    text: Cut the onion into wide petals, slice the garlic thickly and pull any strings from the snap peas. Put them all in a cold wok.
    activeSeconds: 270
    equipment: [cutting board, wok]
    uses: [yellow onion, garlic, snap peas]
  - label: Steam rice
    text: Cover the rice and cook on low until the water is absorbed, then take it off the heat.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Slice beef
    text: Slice the steak thinly across the grain. On the board, rub it with the soy sauce, cornstarch and 1 tsp black pepper. Wash your hands.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [flank steak, soy sauce, cornstarch, 1 tsp black pepper]
  - label: Stir-fry
    text: Add 1 tbsp oil and 1 tsp black pepper to the wok. Toss the vegetables on high until blistered, then tip them onto a dinner plate.
    activeSeconds: 270
    equipment: [wok]
    uses: [1 tbsp vegetable oil, yellow onion, snap peas, garlic, 1 tsp black pepper]
  - label: Sear
    text: Heat 2 tbsp oil in the wok on high. Sear the beef in two batches until browned but pink inside, pushing each up the side when it is done.
    activeSeconds: 360
    equipment: [wok]
    uses: [2 tbsp vegetable oil]
  - label: Sauce
    text: Off the heat, add the sherry, oyster sauce, 1/3 cup water and the vegetables. Toss on high until glossy and the beef is no longer pink.
    activeSeconds: 90
    equipment: [wok]
    uses: [dry sherry, oyster sauce]
  - label: Serve
    text: Taste the sauce, which should be boldly peppery. Fluff the rice and spoon the beef over it.
    activeSeconds: 60
    dependsOn: [Steam rice]
