title: Mild Beef and Bean Chili
description: Thick and smoky with cumin and paprika, and gentle enough for small children. Anyone who wants heat adds it to their own bowl.
cuisine: American
form: soup
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 yellow onion
  - 1 red bell pepper
  - 2 (15 oz) cans kidney beans
  - 1 (28 oz) can crushed tomatoes
  - 1 tbsp ground cumin
  - 1 tbsp smoked paprika
  - 1 tsp dried oregano
  - 1 tsp garlic powder
  - 3 oz shredded cheddar
  - 1/2 cup sour cream
  - 4 oz tortilla chips
  - 2 tbsp vegetable oil
  - 1 tsp salt
  - 2 tsp hot sauce, optional, at the table
quickest:
  - label: Brown beef
    text: Heat 1 tbsp oil in a large skillet on medium-high. Press in the beef, sprinkle with the salt and leave it to brown underneath. Wash your hands.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [1 tbsp vegetable oil, ground beef, salt]
  - label: Chop
    text: Dice the onion and bell pepper finely.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper]
  - label: Soften
    text: Break up the beef with the onion and bell pepper. Cook, stirring now and then, until they are soft and the meat is 160°F.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [large skillet]
    uses: [yellow onion, red bell pepper]
  - label: Spices
    text: In a large pot on medium, stir the cumin, paprika, oregano and garlic powder in 1 tbsp oil just until fragrant. Take it off the heat.
    activeSeconds: 80
    equipment: [large pot]
    uses: [1 tbsp vegetable oil, ground cumin, smoked paprika, dried oregano, garlic powder]
  - label: Beans
    text: Add the tomatoes and 3/4 cup water to the pot. Drain the beans, add them, cover and bring to a simmer on medium-high.
    activeSeconds: 100
    timerSeconds: 180
    equipment: [large pot, colander]
    uses: [crushed tomatoes, kidney beans]
  - label: Simmer
    text: Scrape the beef into the pot. Simmer on medium, partly covered, stirring and crushing a few beans, until thick.
    activeSeconds: 45
    timerSeconds: 450
    equipment: [large pot, large skillet]
  - label: Serve
    text: Taste for salt. Top each bowl with cheddar and sour cream, with the chips for scooping. Pass the hot sauce at the table.
    activeSeconds: 80
    equipment: [large pot]
    uses: [shredded cheddar, sour cream, tortilla chips, hot sauce]
dishSaver:
  - label: Brown beef
    text: Heat the oil in a large pot on medium-high. Press in the beef, sprinkle with the salt and leave it to brown underneath. Wash your hands.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large pot]
    batchServings: 6
    uses: [vegetable oil, ground beef, salt]
  - label: Chop
    text: Dice the onion and bell pepper finely.
    activeSeconds: 240
    equipment: [cutting board]
    uses: [yellow onion, red bell pepper]
  - label: Soften
    text: Break up the beef with the onion and bell pepper. Cook, stirring now and then, until they are soft and the meat is 160°F.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [large pot]
    uses: [yellow onion, red bell pepper]
  - label: Spices
    text: Stir in the cumin, paprika, oregano and garlic powder until fragrant.
    activeSeconds: 60
    equipment: [large pot]
    uses: [ground cumin, smoked paprika, dried oregano, garlic powder]
  - label: Simmer
    text: Drain the beans against their lids. Add them with the tomatoes and 3/4 cup water. Simmer, partly covered, stirring and crushing a few beans, until thick.
    activeSeconds: 100
    timerSeconds: 780
    equipment: [large pot]
    uses: [kidney beans, crushed tomatoes]
  - label: Serve
    text: Taste for salt. Top each bowl with cheddar and sour cream, with the chips for scooping. Pass the hot sauce at the table.
    activeSeconds: 80
    equipment: [large pot]
    uses: [shredded cheddar, sour cream, tortilla chips, hot sauce]
