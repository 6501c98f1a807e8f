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
dishSaverNote: One skillet cooks the burgers in two rounds, and the first round waits in foil, which softens the buns.
dishSaver:
  - label: Shave onion
    text: Slice the pickles. Shave the onion as thinly as you can and squeeze it dry in paper towels.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [dill pickles, yellow onion]
  - label: Heat pan
    text: Film a large heavy skillet with the oil and heat on medium-high until it just smokes.
    activeSeconds: 20
    timerSeconds: 120
    equipment: [large skillet]
    uses: [vegetable oil]
  - label: Slaw
    text: Toss the coleslaw mix with the mayonnaise, 3 tbsp pickle brine and 1/4 tsp salt.
    activeSeconds: 90
    equipment: [large bowl]
    uses: [coleslaw mix, mayonnaise, 1/4 tsp salt]
  - label: Portion
    text: Move the pickles to the plates. Roll the beef into one ball per person and season with the pepper and 3/4 tsp salt. Wash your hands.
    activeSeconds: 75
    equipment: [cutting board]
    uses: [ground beef, black pepper, 3/4 tsp salt]
  - label: Smash
    text: With a spatula, set two balls in the pan. Heap each with its share of onion, smash very thin and sear until lacy.
    activeSeconds: 75
    timerSeconds: 150
    equipment: [large skillet]
    batchServings: 4
    uses: [yellow onion]
  - label: Flip
    text: Scrape under the crust and flip onion side down. Cook until the onions are well browned.
    activeSeconds: 45
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Steam buns
    text: Top each patty with a slice of cheese and stack a bun on it to steam. Cook until the cheese melts and the beef is 160°F.
    activeSeconds: 40
    timerSeconds: 60
    equipment: [large skillet]
    continuesBatch: true
    uses: [American cheese, hamburger buns]
  - label: Second round
    text: Slide the patties into their buns and wrap in foil. Scrape the pan clean, then smash and sear any other balls the same way.
    activeSeconds: 120
    timerSeconds: 150
    equipment: [large skillet]
    continuesBatch: true
  - label: Flip again
    text: Flip onion side down. When the onions brown, add cheese and buns as before and cook until the beef is 160°F.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large skillet]
    continuesBatch: true
  - label: Build
    text: Close the burgers with mustard and pickles inside. Serve with the slaw.
    activeSeconds: 75
    uses: [yellow mustard]
    dependsOn: [Flip again]
