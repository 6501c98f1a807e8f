title: Taiwanese Minced Pork Rice
description: Ground pork simmered with soy, five-spice and fried shallots that melt into the gravy, with an egg and bok choy.
cuisine: Chinese
form: bowl
mainProtein: pork
servings: 4
ingredients:
  - 1 lb ground pork
  - 4 eggs
  - 1 lb baby bok choy
  - 3 shallots
  - 4 tbsp soy sauce
  - 3 tbsp Shaoxing wine
  - 4 tsp brown sugar
  - 1/2 tsp five-spice powder
  - 2 tbsp vegetable oil
  - 4 cups cooked rice, from microwave pouches
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Eggs
    text: Put the eggs in a saucepan with 1 inch of water. Cover and cook on medium-high, so that they steam to firm yolks.
    activeSeconds: 40
    timerSeconds: 780
    equipment: [saucepan]
    uses: [eggs]
  - label: Slice
    text: Thinly slice the shallots. Quarter the bok choy lengthwise and rinse it.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [shallots, baby bok choy]
  - label: Shallots
    text: Stir the shallots in the oil in a large skillet on medium-high until golden.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [shallots, vegetable oil]
  - label: Pork
    text: Add the pork, brown sugar and five-spice. Break it up finely and cook until no pink remains (160°F).
    activeSeconds: 240
    equipment: [large skillet]
    uses: [ground pork, brown sugar, five-spice powder]
  - label: Braise
    text: Add the wine, soy sauce and 1 1/4 cups water. Simmer on medium until the shallots dissolve into a spoonable gravy.
    activeSeconds: 45
    timerSeconds: 540
    equipment: [large skillet]
    uses: [Shaoxing wine, soy sauce]
  - label: Peel
    text: Cool the eggs under the tap, peel them and roll them into the gravy.
    activeSeconds: 180
    equipment: [saucepan]
  - label: Bok choy
    text: Microwave the wet bok choy in a covered bowl until the stems are just tender.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave, large bowl]
    uses: [baby bok choy]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Taste the gravy for salt and ladle it over the rice with the pork. Add the bok choy and a halved egg to each bowl.
    activeSeconds: 90
    equipment: [large skillet]
    dependsOn: [Rice]
dishSaverNote: The eggs poach in the gravy instead of being boiled and peeled.
dishSaver:
  - label: Slice
    text: Thinly slice the shallots. Quarter the bok choy lengthwise and rinse it.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [shallots, baby bok choy]
  - label: Shallots
    text: Stir the shallots in the oil in a large, deep skillet on medium-high until golden.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [shallots, vegetable oil]
  - label: Pork
    text: Add the pork, brown sugar and five-spice. Break it up finely and cook until no pink remains (160°F).
    activeSeconds: 240
    equipment: [large skillet]
    uses: [ground pork, brown sugar, five-spice powder]
  - label: Braise
    text: Add the wine, soy sauce and 1 cup water. Simmer on medium until the shallots dissolve into a spoonable gravy.
    activeSeconds: 45
    timerSeconds: 450
    equipment: [large skillet]
    uses: [Shaoxing wine, soy sauce]
  - label: Eggs
    text: Taste for salt. Crack the eggs into hollows in the middle and lay the bok choy around them. Cover and simmer until the whites are set and the stems are tender.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 4
    uses: [eggs, baby bok choy]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Serve
    text: Spoon the pork and gravy over the rice, with bok choy and an egg for each bowl.
    activeSeconds: 75
    equipment: [large skillet]
    dependsOn: [Rice]
