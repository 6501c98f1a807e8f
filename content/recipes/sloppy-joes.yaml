title: Sloppy Joes with Quick Slaw
description: Sweet and tangy beef spilling out of a toasted bun, with a cold, crunchy slaw on the side.
cuisine: American
form: sandwich
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1/2 yellow onion
  - 1 green bell pepper
  - 1 (8 oz) can tomato sauce
  - 1/3 cup ketchup
  - 1 tbsp Worcestershire sauce
  - 1 tbsp brown sugar
  - 2 tbsp apple cider vinegar
  - 4 hamburger buns
  - 7 oz coleslaw mix
  - 3 tbsp mayonnaise
  - 1 tbsp vegetable oil
  - 3/4 tsp salt
quickest:
  - label: Brown beef
    text: Heat the oil in a large skillet on medium-high. Press in the beef, sprinkle with 1/2 tsp salt and leave it to brown underneath. Wash your hands.
    activeSeconds: 80
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil, ground beef, 1/2 tsp salt]
  - label: Chop
    text: Chop the onion and bell pepper very finely.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [yellow onion, green bell pepper]
  - label: Soften
    text: Crumble the beef finely with the onion and bell pepper. Cook until they soften and the meat is 160°F.
    activeSeconds: 40
    timerSeconds: 270
    equipment: [large skillet]
    uses: [yellow onion, green bell pepper]
  - label: Broiler
    text: Heat the broiler on high.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Slaw
    text: Stir the mayonnaise, 1 tbsp vinegar and 1/4 tsp salt in a large bowl, then toss in the coleslaw mix.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [mayonnaise, 1 tbsp apple cider vinegar, 1/4 tsp salt, coleslaw mix]
  - label: Simmer
    text: Spoon off the fat. Add the tomato sauce, ketchup, Worcestershire, sugar and 1 tbsp vinegar. Simmer on medium until it mounds on a spoon.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large skillet]
    uses: [tomato sauce, ketchup, Worcestershire sauce, brown sugar, 1 tbsp apple cider vinegar]
  - label: Toast
    text: Broil the buns on a sheet pan, cut side up, watching closely. Take them out as soon as they are golden.
    activeSeconds: 40
    timerSeconds: 60
    equipment: [sheet pan]
    batchServings: 6
    uses: [hamburger buns]
    dependsOn: [Broiler]
  - label: Fill
    text: Taste the beef for salt, pile it into the buns and serve with the slaw.
    activeSeconds: 90
    equipment: [large skillet, sheet pan, large bowl]
dishSaver:
  - label: Chop
    text: Chop the onion and bell pepper very finely.
    activeSeconds: 200
    equipment: [cutting board]
    uses: [yellow onion, green bell pepper]
  - label: Brown beef
    text: Heat the oil in a large skillet on medium-high. Cook the beef, onion, bell pepper and 1/2 tsp salt, crumbling the meat finely, until browned and 160°F.
    activeSeconds: 100
    timerSeconds: 450
    equipment: [large skillet]
    uses: [vegetable oil, ground beef, yellow onion, green bell pepper, 1/2 tsp salt]
  - label: Slaw
    text: Stir the mayonnaise, 1 tbsp vinegar and 1/4 tsp salt in a large bowl, then toss in the coleslaw mix.
    activeSeconds: 110
    equipment: [large bowl]
    uses: [mayonnaise, 1 tbsp apple cider vinegar, 1/4 tsp salt, coleslaw mix]
  - label: Simmer
    text: Spoon off the fat. Add the tomato sauce, ketchup, Worcestershire, sugar and 1 tbsp vinegar. Simmer on medium until it mounds on a spoon.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large skillet]
    uses: [tomato sauce, ketchup, Worcestershire sauce, brown sugar, 1 tbsp apple cider vinegar]
  - label: Toast
    text: Toast the buns lightly in the toaster.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [toaster]
    uses: [hamburger buns]
  - label: Fill
    text: Taste the beef for salt, pile it into the buns and serve with the slaw.
    activeSeconds: 90
    equipment: [large skillet, large bowl]
    dependsOn: [Toast]
