title: Bun Cha Pork and Noodle Bowls
description: Hanoi's caramelized pork patties over cool vermicelli and herbs, drenched in a sweet-sour lime and fish sauce dressing.
cuisine: Vietnamese
form: noodles
mainProtein: pork
servings: 4
ingredients:
  - 1 1/4 lb ground pork
  - 10 oz rice vermicelli
  - 1 shallot
  - 3 cloves garlic
  - 2 carrots
  - 3 limes
  - 4 tbsp fish sauce
  - 5 tbsp brown sugar
  - 3/4 tsp black pepper
  - 1 tbsp vegetable oil
  - 1 head butter lettuce
  - 1 bunch mint
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Cut
    text: Mince the shallot and garlic, slice the carrots into paper-thin coins and halve the limes.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [shallot, garlic, carrots, limes]
  - label: Heat broiler
    text: Set a rack 4 inches below the broiler and turn it to high.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [broiler]
  - label: Patties
    text: Mix the pork, shallot, garlic, pepper, 1 tbsp fish sauce and 2 tbsp brown sugar. Pat into thin 2-inch patties on an oiled, foil-lined sheet pan. Wash your hands.
    activeSeconds: 300
    prepSeconds: 200
    equipment: [large bowl, sheet pan]
    uses: [ground pork, black pepper, 1 tbsp fish sauce, 2 tbsp brown sugar, vegetable oil]
  - label: Broil
    text: Broil the patties until charred at the edges and 160°F inside.
    activeSeconds: 15
    timerSeconds: 510
    equipment: [sheet pan]
    batchServings: 6
    dependsOn: [Heat broiler]
  - label: Dressing
    text: Dissolve 3 tbsp brown sugar in 1 cup warm water. Add 3 tbsp fish sauce, the juice of the limes and the carrots. It should taste equally sweet, sour and salty.
    activeSeconds: 150
    equipment: [medium bowl]
    uses: [3 tbsp brown sugar, 3 tbsp fish sauce, limes, carrots]
  - label: Noodles
    text: Boil the vermicelli, stirring, until tender. Drain, rinse until cold and shake dry.
    activeSeconds: 255
    equipment: [large pot, colander]
    uses: [rice vermicelli]
  - label: Serve
    text: Tear the lettuce and mint into bowls. Add the noodles and patties and ladle on the dressing and carrots.
    activeSeconds: 180
    uses: [butter lettuce, mint]
    dependsOn: [Broil]
dishSaverNote: The patties are pan-fried instead of charred, and the dressing is served warm.
dishSaver:
  - label: Boil water
    text: Fill a large deep skillet halfway with water, cover and bring to a boil.
    activeSeconds: 30
    timerSeconds: 390
    equipment: [large skillet]
  - label: Cut
    text: Slice the carrots thinly, halve the limes and set both aside in a small bowl. Mince the shallot and garlic and leave them on the board.
    activeSeconds: 360
    equipment: [cutting board, small bowl]
    uses: [carrots, limes, shallot, garlic]
  - label: Noodles
    text: Boil the vermicelli until tender. Drain against the lid, wearing mitts. Cover with cold water, drain again and divide among dinner bowls.
    activeSeconds: 300
    equipment: [large skillet]
    uses: [rice vermicelli]
  - label: Patties
    text: On the board, knead the pork with the shallot, garlic, pepper, 1 tbsp fish sauce and 1 tbsp brown sugar. Shape 2-inch patties and wash your hands.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [ground pork, black pepper, 1 tbsp fish sauce, 1 tbsp brown sugar]
  - label: Sear
    text: Dry the skillet and heat the oil on medium-high. Fry the patties, turning halfway, until dark brown and 160°F inside.
    activeSeconds: 90
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 4
    uses: [vegetable oil]
  - label: Greens
    text: Tear the lettuce and mint into the bowls beside the noodles.
    activeSeconds: 105
    uses: [butter lettuce, mint]
  - label: Warm broth
    text: Spoon off the fat. Add the carrots, 1 1/4 cups water, 3 tbsp fish sauce and 4 tbsp brown sugar. Scrape until it steams, then squeeze in the limes off the heat.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [carrots, 3 tbsp fish sauce, 4 tbsp brown sugar, limes]
  - label: Serve
    text: Taste the broth, which should be equally sweet, sour and salty. Ladle it over the noodles with the patties.
    activeSeconds: 60
