title: Beef Stroganoff
description: Quickly seared strips of sirloin and browned mushrooms in a tangy sour cream sauce, over egg noodles.
cuisine: Central European
form: pasta
mainProtein: beef
servings: 4
ingredients:
  - 1 lb sirloin steak
  - 8 oz cremini mushrooms, bought sliced
  - 1 yellow onion
  - 8 oz egg noodles
  - 2 cups beef broth, low-sodium
  - 1 tbsp all-purpose flour
  - 1 tbsp Dijon mustard
  - 2/3 cup sour cream
  - 2 tbsp butter
  - 1/4 bunch parsley
  - 1 tbsp vegetable oil
  - 1 tsp salt
quickest:
  - label: Slice
    text: Slice the onion thinly, chop the parsley and move both off the board. Cut the steak across the grain into thin strips and season with 1/2 tsp salt. Wash your hands.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, parsley, sirloin steak, 1/2 tsp salt]
  - label: Boil water
    text: Start a large covered pot of salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Sear
    text: Heat the oil in a large skillet on high. Sear the steak in one layer, turning once, until browned but pink inside. Move it to a dinner plate and cover.
    activeSeconds: 200
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, sirloin steak]
  - label: Mushrooms
    text: On medium-high, cook the mushrooms and onion in the butter with 1/2 tsp salt until their liquid has gone and they brown.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [large skillet]
    uses: [butter, cremini mushrooms, yellow onion, 1/2 tsp salt]
  - label: Noodles
    text: Boil the noodles until just tender.
    activeSeconds: 20
    timerSeconds: 420
    equipment: [large pot]
    uses: [egg noodles]
  - label: Sauce
    text: Stir the flour into the mushrooms, then gradually add the broth and mustard. Boil until the sauce coats a spoon.
    activeSeconds: 80
    timerSeconds: 270
    equipment: [large skillet]
    uses: [all-purpose flour, beef broth, Dijon mustard]
  - label: Drain
    text: Drain the noodles and leave them in the covered pot.
    activeSeconds: 50
    equipment: [colander, large pot]
  - label: Finish
    text: Warm the steak and its juices in the sauce. Off the heat, stir in the sour cream and taste for salt. Spoon over the noodles and add the parsley.
    activeSeconds: 120
    equipment: [large skillet, large pot]
    uses: [sour cream, parsley]
dishSaverNote: The noodles simmer in the sauce, so they come mixed through it instead of underneath.
dishSaver:
  - label: Slice
    text: Slice the onion thinly, chop the parsley and move both off the board. Cut the steak across the grain into thin strips and season with 1/2 tsp salt. Wash your hands.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, parsley, sirloin steak, 1/2 tsp salt]
  - label: Sear
    text: Heat the oil in a large, deep skillet on high. Sear the steak in one layer, turning once, until browned but pink inside. Move it to a dinner plate and cover.
    activeSeconds: 200
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil, sirloin steak]
  - label: Mushrooms
    text: On medium-high, cook the mushrooms and onion in the butter with 1/2 tsp salt until their liquid has gone and they brown.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [large skillet]
    uses: [butter, cremini mushrooms, yellow onion, 1/2 tsp salt]
  - label: Broth
    text: Stir in the flour, then gradually add the broth, mustard and 1 1/4 cups water. Cover and bring to a boil on high.
    activeSeconds: 70
    timerSeconds: 180
    equipment: [large skillet]
    uses: [all-purpose flour, beef broth, Dijon mustard]
  - label: Noodles
    text: Press in the noodles. Cover and simmer on medium, stirring a few times, until tender.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [large skillet]
    uses: [egg noodles]
  - label: Finish
    text: Stir in the steak and its juices until hot. Off the heat, fold in the sour cream, taste for salt and add the parsley.
    activeSeconds: 100
    equipment: [large skillet]
    uses: [sour cream, parsley]
