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
    text: Fluff the rice and spoon the beef over it.
    activeSeconds: 60
    dependsOn: [Steam rice]
dishSaver:
  - label: Slice
    text: Thinly slice the onion and garlic and put them in a large heavy pot. Then slice the steak thinly across the grain and wash your hands.
    activeSeconds: 420
    equipment: [cutting board, large pot]
    uses: [yellow onion, garlic, flank steak]
  - label: Onion
    text: Add 2 tbsp oil to the pot and cook over medium-high, stirring now and then, until the onion is golden.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large pot]
    uses: [2 tbsp vegetable oil]
  - label: Season
    text: On the board, knead the beef with the oyster sauce, cornstarch, black pepper and 1 tbsp oil. Wash your hands.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [flank steak, oyster sauce, cornstarch, black pepper, 1 tbsp vegetable oil]
  - label: Rice
    text: Stir the rice, sherry and 2 1/4 cups water into the pot. Bring to a boil, cover and cook on low until holes dot the surface.
    activeSeconds: 210
    timerSeconds: 420
    equipment: [large pot]
    uses: [jasmine rice, dry sherry]
  - label: Steam beef
    text: Spread the beef loosely over the rice, then the snap peas. Cover and cook until the beef is no longer pink and the rice is tender.
    activeSeconds: 75
    timerSeconds: 660
    equipment: [large pot]
    uses: [flank steak, snap peas]
    dependsOn: [Season]
  - label: Crisp
    text: Pour the soy sauce around the edge and raise the heat to medium until the rice crackles. Stir up the crust and serve.
    activeSeconds: 210
    equipment: [large pot]
    uses: [soy sauce]
