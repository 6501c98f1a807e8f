title: Spaghetti Bolognese
description: Well-browned beef, sweet carrot and a splash of milk give this meat sauce the mellow taste of a much longer simmer.
cuisine: Italian
form: pasta
mainProtein: beef
servings: 4
ingredients:
  - 12 oz spaghetti
  - 1 lb ground beef
  - 1 yellow onion
  - 2 carrots
  - 3 cloves garlic
  - 2 tbsp tomato paste
  - 1 (28 oz) can crushed tomatoes
  - 1/2 cup milk
  - 1 tsp dried oregano
  - 1 oz parmesan, bought grated
  - 1 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Brown beef
    text: Heat the oil in a large, deep skillet on medium-high. Press in the beef, sprinkle with the salt and leave it to brown underneath. Wash your hands.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil, ground beef, salt]
  - label: Chop
    text: Finely chop the onion, carrots and garlic. The smaller the carrot, the sooner it softens.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, carrots, garlic]
  - label: Soften
    text: Break up the beef with the chopped vegetables, tomato paste and oregano. Cook, stirring now and then, until the onion is translucent.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large skillet]
    uses: [tomato paste, dried oregano]
  - label: Boil water
    text: Start a large covered pot of well-salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Simmer
    text: Add the milk to the skillet and let it bubble almost away. Add the tomatoes and simmer on medium-low, partly covered, until thick and the beef is at least 160°F.
    activeSeconds: 90
    timerSeconds: 750
    equipment: [large skillet]
    uses: [milk, crushed tomatoes]
  - label: Spaghetti
    text: Boil the spaghetti until al dente, stirring once or twice.
    activeSeconds: 20
    timerSeconds: 540
    equipment: [large pot]
    uses: [spaghetti]
  - label: Toss
    text: Save a mug of pasta water and drain. Toss the spaghetti with the sauce in the pot, loosening it with the water. Taste for salt and top with the parmesan.
    activeSeconds: 120
    equipment: [colander, large pot, large skillet]
    uses: [parmesan]
dishSaverNote: The spaghetti cooks in the sauce, which turns out thicker and clings more.
dishSaver:
  - label: Brown beef
    text: Heat the oil in a wide pot on medium-high. Press in the beef, sprinkle with the salt and leave it to brown underneath. Wash your hands.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large pot]
    batchServings: 6
    uses: [olive oil, ground beef, salt]
  - label: Chop
    text: Finely chop the onion, carrots and garlic. The smaller the carrot, the sooner it softens.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [yellow onion, carrots, garlic]
  - label: Soften
    text: Break up the beef with the chopped vegetables, tomato paste and oregano. Cook until the onion is translucent and the beef is 160°F.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large pot]
    uses: [tomato paste, dried oregano]
  - label: Kettle
    text: Fill the kettle halfway and switch it on.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [kettle]
  - label: Tomatoes
    text: Add the tomatoes and 3 cups boiling water. Scrape the bottom clean, cover and bring to a boil.
    activeSeconds: 45
    timerSeconds: 150
    equipment: [large pot]
    uses: [crushed tomatoes]
    dependsOn: [Kettle]
  - label: Spaghetti
    text: Push in the spaghetti as it bends. Simmer uncovered on medium, stirring often, until al dente. Add a splash of water if it starts to stick.
    activeSeconds: 45
    timerSeconds: 750
    equipment: [large pot]
    uses: [spaghetti]
  - label: Finish
    text: Stir in the milk and bubble until the sauce coats the strands. Taste for salt and top with the parmesan.
    activeSeconds: 90
    equipment: [large pot]
    uses: [milk, parmesan]
