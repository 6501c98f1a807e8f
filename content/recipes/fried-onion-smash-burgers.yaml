title: Fried Onion Smash Burgers
description: Oklahoma's great idea, a tangle of shaved onion pressed into the beef so that it frizzles in the drippings. Pickle-brine slaw goes alongside.
cuisine: American
form: sandwich
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 yellow onion
  - 1 tbsp vegetable oil
  - 1 tsp salt
  - 1/2 tsp black pepper
  - 4 slices American cheese
  - 4 hamburger buns
  - 2 tbsp yellow mustard
  - 2 dill pickles
  - 10 oz coleslaw mix
  - 1/4 cup mayonnaise
quickest:
  - label: Shave onion
    text: Slice the pickles. Shave the onion as thinly as you can and squeeze it dry in paper towels.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [dill pickles, yellow onion]
  - label: Heat pans
    text: Film two heavy skillets with the oil and heat on medium-high until it just smokes.
    activeSeconds: 20
    timerSeconds: 120
    equipment: [large skillet, second skillet]
    uses: [vegetable oil]
  - label: Slaw
    text: Toss the coleslaw mix with the mayonnaise, 3 tbsp pickle brine and 1/4 tsp salt.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [coleslaw mix, mayonnaise, 1/4 tsp salt]
  - label: Smash
    text: Set one ball of beef per person in the pans. Heap with onion and smash very thin. Season with the pepper and 3/4 tsp salt, and sear until lacy. Wash your hands.
    activeSeconds: 150
    timerSeconds: 150
    equipment: [large skillet, second skillet]
    batchServings: 4
    uses: [ground beef, black pepper, 3/4 tsp salt]
  - label: Flip
    text: Scrape under the crust and flip onion side down. Cook until the onions are well browned.
    activeSeconds: 45
    timerSeconds: 150
    equipment: [large skillet, second skillet]
    continuesBatch: true
  - label: Steam buns
    text: Top with the cheese, then stack the buns on the patties to steam. Cook until the cheese melts and the beef is 160°F.
    activeSeconds: 40
    timerSeconds: 60
    equipment: [large skillet, second skillet]
    continuesBatch: true
    uses: [American cheese, hamburger buns]
  - label: Build
    text: Slide the patties into the buns with mustard and pickles. Serve with the slaw.
    activeSeconds: 75
    uses: [yellow mustard]
    dependsOn: [Steam buns]
dishSaver:
  - label: Heat oven
    text: Heat the oven to 500°F with a rack at the bottom.
    activeSeconds: 15
    timerSeconds: 720
    equipment: [oven]
  - label: Slice
    text: Slice the pickles and thinly slice the onion.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [dill pickles, yellow onion]
  - label: Slaw
    text: Toss the coleslaw mix in a serving bowl with the mayonnaise, 3 tbsp pickle brine and 1/4 tsp salt.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [coleslaw mix, mayonnaise, 1/4 tsp salt]
  - label: Roast onion
    text: Toss the onion with the oil on a sheet pan and roast until the tips brown.
    activeSeconds: 45
    timerSeconds: 420
    equipment: [sheet pan]
    uses: [vegetable oil]
    dependsOn: [Heat oven]
  - label: Smash
    text: Rake the onion into one pile per person. With a spatula, smash a ball of beef thinly onto each, season with the pepper and 3/4 tsp salt, and roast to 160°F. Wash your hands.
    activeSeconds: 150
    timerSeconds: 360
    equipment: [sheet pan]
    uses: [ground beef, black pepper, 3/4 tsp salt]
  - label: Melt
    text: Top with the cheese and set the buns cut side down in the drippings. Roast until the cheese slumps.
    activeSeconds: 45
    timerSeconds: 60
    equipment: [sheet pan]
    uses: [American cheese, hamburger buns]
  - label: Build
    text: Stack the patties in the buns with mustard and pickles. Serve with the slaw.
    activeSeconds: 75
    uses: [yellow mustard]
    dependsOn: [Melt]
