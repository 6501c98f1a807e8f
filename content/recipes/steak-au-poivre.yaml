title: Steak au Poivre
description: Tenderloin in a crackling pepper crust, with a brandy cream sauce built from what the steak leaves in the pan.
cuisine: French
form: skillet
mainProtein: beef
servings: 4
signature:
  technique: Deglazed pan sauce
  whyItWorks: The brown film left by a seared steak is concentrated meat juice, and brandy dissolves it in seconds. Boiling the broth down before the cream goes in gives body without flour. Meanwhile the hot fat has toasted the pepper, trading some of its sting for fragrance.
  flavorTags: [Peppery, Creamy, Beefy]
  flavorProfile: { savory: 5, rich: 5, bright: 1, sweet: 1, spicy: 3, herbal: 0 }
ingredients:
  - 1 1/2 lb filet mignon, one steak per person, about 1 1/4 inches thick
  - 1 lb baby potatoes
  - 12 oz green beans
  - 1 shallot
  - 4 tsp black peppercorns
  - 1/4 cup brandy
  - 3/4 cup beef broth
  - 1/2 cup heavy cream
  - 2 tsp Dijon mustard
  - 2 tbsp butter
  - 2 tbsp vegetable oil
  - 1 1/4 tsp salt
substitutions:
  - { replace: heavy cream, with: [] }
quickest:
  - label: Potatoes
    text: Cover the potatoes with salted water in a large pot. Put on the lid, bring to a boil and cook until nearly tender.
    activeSeconds: 60
    timerSeconds: 1140
    equipment: [large pot]
    uses: [baby potatoes]
  - label: Prep
    text: Trim the beans and mince the shallot, then set them aside. Crack the peppercorns coarsely on the board under a heavy pan.
    activeSeconds: 320
    equipment: [cutting board]
    uses: [green beans, shallot, black peppercorns]
  - label: Crust
    text: Set a large skillet over medium-high heat. Dry the steaks, season with 1 tsp salt and press both faces into the pepper. Wash your hands.
    activeSeconds: 160
    equipment: [cutting board, large skillet]
    uses: [filet mignon, 1 tsp salt]
  - label: Sear
    text: Add the oil and sear the steaks, turning once, until crusty and 130°F for medium-rare or 145°F for medium.
    activeSeconds: 30
    timerSeconds: 540
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil]
  - label: Shallot
    text: Rest the steaks on the dinner plates under foil. Pour off the oil, keeping the brown film, and soften the shallot in 1 tbsp butter over medium heat.
    activeSeconds: 110
    equipment: [large skillet]
    uses: [1 tbsp butter]
  - label: Beans
    text: Add the beans to the potatoes and boil until both are tender.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [large pot]
  - label: Deglaze
    text: Turn off the burner, add the brandy and scrape the pan clean. Add the broth, then boil on high until syrupy. Stand back, as brandy can flame.
    activeSeconds: 60
    timerSeconds: 170
    equipment: [large skillet]
    uses: [brandy, beef broth]
  - label: Cream
    text: Stir in the cream, mustard and any steak juices. Simmer until a spoon leaves a trail.
    activeSeconds: 30
    timerSeconds: 100
    equipment: [large skillet]
    uses: [heavy cream, Dijon mustard]
  - label: Drain
    text: Drain the vegetables and toss them with 1 tbsp butter and 1/4 tsp salt.
    activeSeconds: 60
    equipment: [colander, large pot]
    uses: [1 tbsp butter, 1/4 tsp salt]
  - label: Serve
    text: Add the vegetables to the plates. Taste the sauce for salt and spoon it over and around the steaks.
    activeSeconds: 60
    dependsOn: [Cream]
dishSaverNote: The potatoes are microwaved, and the shallot glazes the vegetables instead of going into the sauce.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 200°F, to keep the vegetables warm later.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [oven]
  - label: Potatoes
    text: Prick the potatoes and put them on one of the dinner plates under a wet paper towel. Microwave until tender.
    activeSeconds: 75
    timerSeconds: 420
    equipment: [microwave]
    uses: [baby potatoes]
  - label: Prep
    text: Trim the beans and mince the shallot.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [green beans, shallot]
  - label: Glaze
    text: Put them in a large skillet with 3/4 cup water, 1 tbsp butter and 1/4 tsp salt. Boil on high, tossing, until the water is gone and the beans are tender and glazed.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large skillet]
    uses: [1 tbsp butter, 1/4 tsp salt]
  - label: Crust
    text: Crack the peppercorns coarsely on the board under a heavy pan. Dry the steaks, season with 1 tsp salt and press both faces into the pepper. Wash your hands.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [black peppercorns, filet mignon, 1 tsp salt]
  - label: Keep warm
    text: Roll the potatoes through the beans. Divide among ovenproof dinner plates and put them in the oven. Wipe the skillet.
    activeSeconds: 75
    equipment: [large skillet]
    dependsOn: [Heat oven, Potatoes]
  - label: Sear
    text: Heat the oil on medium-high and sear the steaks, turning once, until crusty and 130°F for medium-rare or 145°F for medium.
    activeSeconds: 90
    timerSeconds: 540
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil]
  - label: Deglaze
    text: Move the steaks to the hot plates. Turn off the burner, pour off the oil and let the pan cool a little. Add the brandy, standing back as it can flame. Scrape, add the broth and boil until syrupy.
    activeSeconds: 150
    timerSeconds: 180
    equipment: [large skillet]
    uses: [brandy, beef broth]
  - label: Cream
    text: Add the cream and mustard and stir until the sauce coats the spoon. Swirl in 1 tbsp butter, taste for salt and pour it over the steaks.
    activeSeconds: 150
    equipment: [large skillet]
    uses: [heavy cream, Dijon mustard, 1 tbsp butter]
