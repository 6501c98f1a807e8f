title: Bibimbap
description: Sweet soy beef, sesame vegetables and a fried egg over rice. Everyone stirs their own bowl and chooses their own heat.
cuisine: Korean
form: bowl
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 4 eggs
  - 10 oz baby spinach
  - 2 carrots
  - 8 oz bean sprouts
  - 3 cloves garlic
  - 3 tbsp soy sauce
  - 1 tbsp brown sugar
  - 2 tbsp toasted sesame oil
  - 2 tbsp vegetable oil
  - 1/2 tsp salt
  - 4 cups cooked rice, from microwave pouches
  - 3 tbsp gochujang, at the table
substitutions:
  - { replace: gochujang, with: [gluten-free gochujang, nothing] }
quickest:
  - label: Grate
    text: Peel and coarsely grate the carrots. Mince the garlic.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [carrots, garlic]
  - label: Beef
    text: Break up the beef in a wok on medium-high with the garlic, soy sauce and brown sugar. Cook, stirring now and then, until glazed with no pink left (160°F). Keep on low.
    activeSeconds: 120
    timerSeconds: 450
    equipment: [wok]
    uses: [ground beef, garlic, soy sauce, brown sugar]
  - label: Vegetables
    text: Heat 1 tbsp vegetable oil in a large nonstick skillet on medium-high. Cook the carrots and sprouts side by side with 1/4 tsp salt until limp and steaming. Lift into a bowl.
    activeSeconds: 270
    equipment: [large skillet, large bowl]
    uses: [1 tbsp vegetable oil, carrots, bean sprouts, 1/4 tsp salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Spinach
    text: Wilt the spinach in the skillet with 1/4 tsp salt. Press out its water, add it to the bowl in its own pile and sprinkle everything with the sesame oil. Cover.
    activeSeconds: 165
    equipment: [large skillet, large bowl]
    uses: [baby spinach, 1/4 tsp salt, toasted sesame oil]
  - label: Eggs
    text: Wipe the skillet and add 1 tbsp vegetable oil. Crack in the eggs and fry on medium until the whites are set and the yolks still wobble.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, eggs]
  - label: Arrange
    text: Divide the rice among bowls and set the beef and each vegetable on it in separate mounds.
    activeSeconds: 150
    dependsOn: [Rice, Beef]
  - label: Serve
    text: Top each bowl with an egg, to be stirred through. Pass the gochujang at the table.
    activeSeconds: 45
    uses: [gochujang]
    dependsOn: [Eggs]
dishSaverNote: The toppings cook one after another, so the vegetables are warm rather than hot.
dishSaver:
  - label: Carrots
    text: Peel the carrots and coarsely grate them into one side of a large nonstick skillet. Put the sprouts in the other. Add 1 tbsp vegetable oil and 1/4 tsp salt.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [carrots, bean sprouts, 1 tbsp vegetable oil, 1/4 tsp salt]
  - label: Soften
    text: Cook on medium-high, keeping them apart, until limp and steaming. Mound them around the edges of the dinner bowls.
    activeSeconds: 300
    equipment: [large skillet]
  - label: Spinach
    text: Wilt the spinach in the skillet with 1/4 tsp salt. Press out its water and add it to the bowls. Sprinkle the vegetables with the sesame oil.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [baby spinach, 1/4 tsp salt, toasted sesame oil]
  - label: Beef
    text: Break up the beef in the skillet, grate in the garlic and add the soy sauce and brown sugar. Cook, stirring now and then, until glazed with no pink left (160°F).
    activeSeconds: 150
    timerSeconds: 330
    equipment: [large skillet]
    uses: [ground beef, garlic, soy sauce, brown sugar]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Eggs
    text: Push the beef into a pile at the edge and wipe the bare pan. Add 1 tbsp vegetable oil and crack in the eggs. Cover and fry on medium until the whites are set.
    activeSeconds: 90
    timerSeconds: 180
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp vegetable oil, eggs]
  - label: Serve
    text: Spoon the hot rice into the middle of each bowl and top with beef and an egg, to be stirred through. Pass the gochujang at the table.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [gochujang]
    dependsOn: [Rice]
