title: Skillet Cottage Pie
description: Beef, peas and carrots in rich gravy, under a ridged top of mashed potato and cheddar browned by the broiler.
cuisine: British
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 1/2 lb Yukon Gold potatoes
  - 1 yellow onion
  - 2 cups frozen peas and carrots
  - 2 tbsp tomato paste
  - 2 tbsp all-purpose flour
  - 1 1/2 cups beef broth, low-sodium
  - 1 tbsp Worcestershire sauce
  - 1/2 cup milk
  - 2 tbsp butter
  - 2 oz shredded cheddar
  - 1 1/4 tsp salt
quickest:
  - label: Kettle
    text: Fill the kettle and switch it on.
    activeSeconds: 20
    timerSeconds: 270
    equipment: [kettle]
  - label: Cut
    text: Cut the potatoes, skins on, into 3/4-inch pieces. Chop the onion.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [Yukon Gold potatoes, yellow onion]
  - label: Potatoes
    text: Cover the potatoes with boiling water in a saucepan. Boil until they fall off a fork.
    activeSeconds: 40
    timerSeconds: 660
    equipment: [saucepan]
    uses: [Yukon Gold potatoes]
    dependsOn: [Kettle]
  - label: Brown
    text: In a large broiler-safe skillet on medium-high, cook the beef, onion and 1/2 tsp salt, breaking up the meat, until browned and 160°F.
    activeSeconds: 60
    timerSeconds: 360
    equipment: [large skillet]
    uses: [ground beef, yellow onion, 1/2 tsp salt]
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [broiler]
  - label: Gravy
    text: Spoon off most of the fat. Stir in the tomato paste and flour, then the broth, Worcestershire and the peas and carrots. Simmer until thick, and taste for salt.
    activeSeconds: 110
    timerSeconds: 360
    equipment: [large skillet]
    uses:
      [tomato paste, all-purpose flour, beef broth, Worcestershire sauce, frozen peas and carrots]
  - label: Mash
    text: Drain the potatoes and mash them in their pan with the milk, butter and 3/4 tsp salt.
    activeSeconds: 130
    equipment: [colander, saucepan]
    uses: [milk, butter, 3/4 tsp salt]
  - label: Broil
    text: Spoon the mash over the beef, rough it up with a fork and add the cheddar. Broil until the ridges brown. Mind the hot handle.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large skillet, saucepan]
    batchServings: 6
    uses: [shredded cheddar]
    dependsOn: [Broiler]
dishSaver:
  - label: Cut
    text: Cut the potatoes, skins on, into 3/4-inch pieces.
    activeSeconds: 180
    equipment: [cutting board]
    uses: [Yukon Gold potatoes]
  - label: Potatoes
    text: Microwave the potatoes with 1/4 cup water in a large covered bowl, stirring once, until they fall off a fork.
    activeSeconds: 40
    timerSeconds: 780
    equipment: [microwave, large bowl]
    uses: [Yukon Gold potatoes]
  - label: Onion
    text: Chop the onion.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Brown
    text: In a large broiler-safe skillet on medium-high, cook the beef, onion and 1/2 tsp salt, breaking up the meat, until browned and 160°F.
    activeSeconds: 60
    timerSeconds: 360
    equipment: [large skillet]
    uses: [ground beef, yellow onion, 1/2 tsp salt]
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 15
    timerSeconds: 300
    equipment: [broiler]
  - label: Gravy
    text: Spoon off most of the fat. Stir in the tomato paste and flour, then the broth, Worcestershire and the peas and carrots. Simmer until thick, and taste for salt.
    activeSeconds: 110
    timerSeconds: 360
    equipment: [large skillet]
    uses:
      [tomato paste, all-purpose flour, beef broth, Worcestershire sauce, frozen peas and carrots]
  - label: Mash
    text: Uncover the bowl away from you and pour off any water. Mash the potatoes with the milk, butter and 3/4 tsp salt.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [milk, butter, 3/4 tsp salt]
  - label: Broil
    text: Spoon the mash over the beef, rough it up with a fork and add the cheddar. Broil until the ridges brown. Mind the hot handle.
    activeSeconds: 100
    timerSeconds: 240
    equipment: [large skillet, large bowl]
    batchServings: 6
    uses: [shredded cheddar]
    dependsOn: [Broiler]
