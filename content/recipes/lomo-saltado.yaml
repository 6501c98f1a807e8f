title: Lomo Saltado
description: Lima's great stir-fry of smoky sirloin, red onion and tomato in soy and vinegar, served with both fries and rice.
cuisine: South American
form: stir-fry
mainProtein: beef
servings: 4
signature:
  technique: Searing in small batches
  whyItWorks: A home burner cannot reheat a crowded wok, so the beef leaks and stews. Small batches, with a pause for the metal to smoke again, char the outside while the center stays pink. The tomatoes go in last and give up just enough juice to make the sauce.
  flavorTags: [Smoky, Savory, Tangy]
  flavorProfile: { savory: 5, rich: 3, bright: 4, sweet: 1, spicy: 2, herbal: 2 }
ingredients:
  - 1 1/4 lb sirloin steak
  - 12 oz frozen French fries, thin cut
  - 1 cup long-grain white rice
  - 1 red onion
  - 4 plum tomatoes
  - 1 jalapeño
  - 3 cloves garlic
  - 3 tbsp soy sauce
  - 2 tbsp red wine vinegar
  - 1/2 tsp ground cumin
  - 3/4 tsp salt
  - 3 tbsp vegetable oil
  - 1/4 bunch cilantro
substitutions:
  - { replace: jalapeño, with: [nothing] }
  - { replace: frozen French fries, with: [gluten-free French fries] }
quickest:
  - label: Heat oven
    text: Heat the oven to 450°F.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Boil rice
    text: Put the rice, 1 3/4 cups water and 1/4 tsp salt in a saucepan and bring to a boil on medium.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [saucepan]
    uses: [long-grain white rice, 1/4 tsp salt]
  - label: Vegetables
    text: Cut the onion and tomatoes into thick wedges. Sliver the garlic and jalapeño and chop the cilantro.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [red onion, plum tomatoes, jalapeño, garlic, cilantro]
  - label: Rice
    text: Cover the rice and cook on low until tender, then leave it covered off the heat.
    activeSeconds: 15
    timerSeconds: 960
    equipment: [saucepan]
  - label: Slice beef
    text: On a second board, cut the steak across the grain into 1/2-inch strips. Dry well and season with the cumin and 1/2 tsp salt. Wash your hands.
    activeSeconds: 230
    equipment: [second cutting board]
    uses: [sirloin steak, ground cumin, 1/2 tsp salt]
  - label: Fries
    text: Spread the fries on a sheet pan and bake until very crisp.
    activeSeconds: 30
    timerSeconds: 870
    equipment: [sheet pan]
    batchServings: 8
    uses: [frozen French fries]
    dependsOn: [Heat oven]
  - label: Sear beef
    text: Heat 2 tbsp oil in a wok until smoking. Sear the beef in three batches until browned but pink inside, moving it to a bowl. Let the wok smoke again each time.
    activeSeconds: 480
    equipment: [wok, medium bowl]
    uses: [2 tbsp vegetable oil]
  - label: Char onion
    text: Add 1 tbsp oil and char the onion and jalapeño, keeping some crunch. Toss in the garlic and tomatoes just until the edges soften.
    activeSeconds: 200
    equipment: [wok]
    batchServings: 6
    uses: [1 tbsp vegetable oil]
  - label: Sauce
    text: Return the beef. Pour the soy sauce and vinegar down the hot side of the wok, toss until glossy and take off the heat.
    activeSeconds: 60
    equipment: [wok]
    uses: [soy sauce, red wine vinegar]
  - label: Serve
    text: Fold in the cilantro and half the fries. Serve with the rice and the rest of the fries.
    activeSeconds: 75
    dependsOn: [Fries, Rice]
dishSaverNote: The steak is seared whole and then sliced, and the fries are pan-fried, so they are softer.
dishSaver:
  - label: Boil rice
    text: Put the rice, 1 3/4 cups water and 1/4 tsp salt in a saucepan and bring to a boil on high.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [saucepan]
    uses: [long-grain white rice, 1/4 tsp salt]
  - label: Pan fries
    text: Heat 2 tbsp oil in a large heavy skillet on medium-high. Fry the frozen fries, turning now and then, until crisp.
    activeSeconds: 80
    timerSeconds: 600
    equipment: [large skillet]
    batchServings: 4
    uses: [2 tbsp vegetable oil, frozen French fries]
  - label: Rice
    text: Cover the rice and cook on low until tender, then leave it covered off the heat.
    activeSeconds: 15
    timerSeconds: 960
    equipment: [saucepan]
  - label: Vegetables
    text: Cut the onion and tomatoes into thick wedges. Sliver the garlic and jalapeño and chop the cilantro.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [red onion, plum tomatoes, jalapeño, garlic, cilantro]
  - label: Sear steak
    text: Plate the fries. Dry the whole steak, season with 1/2 tsp salt and wash your hands. Sear it in 1 tbsp oil on high, turning once, until crusty and 125°F.
    activeSeconds: 100
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 6
    uses: [sirloin steak, 1/2 tsp salt, 1 tbsp vegetable oil]
  - label: Char onion
    text: Rest the steak on the board. Let the pan smoke, then char the onion and jalapeño. Toss in the garlic, cumin and tomatoes, and turn off the heat.
    activeSeconds: 250
    equipment: [large skillet, cutting board]
    uses: [ground cumin]
  - label: Sauce
    text: Cut the steak into thick strips. Toss in the pan on high with the soy sauce and vinegar, then with the fries until they are hot again. Add the cilantro and serve with the rice.
    activeSeconds: 230
    equipment: [large skillet, cutting board]
    uses: [soy sauce, red wine vinegar]
    dependsOn: [Rice]
