title: Hummus with Spiced Beef
description: Crisp, allspice-scented beef and pine nuts tipped sizzling onto lemony hummus, so that the drippings become the sauce.
cuisine: Middle Eastern
form: bowl
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 2 cups hummus
  - 1/4 cup pine nuts
  - 1 1/2 tsp ground allspice
  - 1 tsp ground cumin
  - 1/2 tsp ground cinnamon
  - 1 tsp salt
  - 2 tbsp olive oil
  - 2 tomatoes
  - 1 English cucumber
  - 1 lemon
  - 4 pitas
quickest:
  - label: Sear beef
    text: Heat 1 tbsp oil in a large skillet on medium-high. Press in the beef in a thin layer and wash your hands. Add 3/4 tsp salt and leave it to crust.
    activeSeconds: 140
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 8
    uses: [1 tbsp olive oil, ground beef, 3/4 tsp salt]
  - label: Salad
    text: Dice the tomatoes and cucumber. Toss with 1 tbsp oil, 1/4 tsp salt and the juice of half the lemon.
    activeSeconds: 260
    equipment: [cutting board, medium bowl]
    uses: [tomatoes, English cucumber, 1 tbsp olive oil, 1/4 tsp salt, 1/2 lemon]
  - label: Spice
    text: Break up the beef with the pine nuts, allspice, cumin and cinnamon. Fry on medium until the nuts are golden and the beef is 160°F.
    activeSeconds: 80
    timerSeconds: 200
    equipment: [large skillet]
    uses: [pine nuts, ground allspice, ground cumin, ground cinnamon]
  - label: Pitas
    text: Toast the pitas until they puff.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Swirl
    text: Beat the remaining lemon juice and 2 tbsp water into the hummus in a small bowl. Swirl into shallow bowls, leaving a well.
    activeSeconds: 130
    equipment: [small bowl]
    uses: [hummus, 1/2 lemon]
  - label: Serve
    text: Taste the beef for salt. Spoon it and its drippings into the wells. Add the salad and torn pita.
    activeSeconds: 70
    dependsOn: [Spice, Pitas]
dishSaver:
  - label: Sear beef
    text: Heat 1 tbsp oil in a large skillet on medium-high. Press in the beef in a thin layer and wash your hands. Add 3/4 tsp salt and leave it to crust.
    activeSeconds: 140
    timerSeconds: 270
    equipment: [large skillet]
    batchServings: 8
    uses: [1 tbsp olive oil, ground beef, 3/4 tsp salt]
  - label: Salad
    text: Dice the tomatoes and cucumber. Season them on the board with 1 tbsp oil, 1/4 tsp salt and the juice of half the lemon.
    activeSeconds: 260
    equipment: [cutting board]
    uses: [tomatoes, English cucumber, 1 tbsp olive oil, 1/4 tsp salt, 1/2 lemon]
  - label: Spice
    text: Break up the beef with the pine nuts, allspice, cumin and cinnamon. Fry on medium until the nuts are golden and the beef is 160°F.
    activeSeconds: 80
    timerSeconds: 200
    equipment: [large skillet]
    uses: [pine nuts, ground allspice, ground cumin, ground cinnamon]
  - label: Pitas
    text: Toast the pitas until they puff.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [toaster]
    uses: [pitas]
  - label: Swirl
    text: Spoon the hummus into shallow dinner bowls. Stir the remaining lemon juice into it and swirl, leaving a well.
    activeSeconds: 130
    uses: [hummus, 1/2 lemon]
  - label: Serve
    text: Taste the beef for salt. Spoon it and its drippings into the wells. Add the salad and torn pita.
    activeSeconds: 70
    dependsOn: [Spice, Pitas]
