title: Cantonese Crispy Noodles with Pork
description: A golden nest of noodles, shattering at the rim and softening under a glossy gravy of silky pork, bok choy and bean sprouts.
cuisine: Chinese
form: noodles
mainProtein: pork
servings: 4
signature:
  technique: The twice-browned noodle cake
  whyItWorks: Boiled noodles that have steamed dry fry instead of stewing, and their surface starch welds them into a cake with two crisp faces and a tender middle. Gravy poured on at the last moment soaks only the center, so every plate has three textures.
  flavorTags: [Crisp, Savory, Gingery]
  flavorProfile: { savory: 5, rich: 3, bright: 1, sweet: 1, spicy: 0, herbal: 1 }
ingredients:
  - 9 oz ramen noodles, without seasoning packets
  - 12 oz boneless pork chops
  - 8 oz baby bok choy
  - 8 oz bean sprouts
  - 1 tbsp ginger
  - 2 cups chicken broth, low-sodium
  - 3 tbsp oyster sauce
  - 2 tbsp soy sauce
  - 1 tbsp Shaoxing wine
  - 3 tbsp cornstarch
  - 6 tbsp vegetable oil
  - 1/4 tsp white pepper
quickest:
  - label: Kettle
    text: Fill the kettle and bring it to a boil.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Slice
    text: Cut the ginger into threads and quarter the bok choy. Then cut the pork into thin strips and rub with the wine, 1 tbsp soy sauce and 1 tbsp cornstarch. Wash your hands.
    activeSeconds: 390
    equipment: [cutting board]
    uses:
      [
        ginger,
        baby bok choy,
        boneless pork chops,
        Shaoxing wine,
        1 tbsp soy sauce,
        1 tbsp cornstarch,
      ]
  - label: Soak
    text: Cover the noodles with boiling water in a large bowl until they loosen but are still firm.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large bowl]
    uses: [ramen noodles]
    dependsOn: [Kettle]
  - label: Gravy
    text: Stir the cold broth with the oyster sauce, white pepper, 1 tbsp soy sauce and 2 tbsp cornstarch.
    activeSeconds: 90
    equipment: [medium bowl]
    uses: [chicken broth, oyster sauce, white pepper, 1 tbsp soy sauce, 2 tbsp cornstarch]
  - label: Dry
    text: Drain the noodles, spread them on a clean towel and pat them until tacky. Wet noodles will not crisp.
    activeSeconds: 90
    equipment: [colander, large bowl]
  - label: First side
    text: Heat 3 tbsp oil in a large nonstick skillet on medium. Spread in the noodles, press lightly and fry without stirring until deep gold underneath.
    activeSeconds: 90
    timerSeconds: 360
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp vegetable oil]
  - label: Pork
    text: Heat 1 tbsp oil in a wok on high. Sear the pork with the ginger, then toss until just cooked through (145°F). Turn off the heat.
    activeSeconds: 240
    equipment: [wok]
    batchServings: 8
    uses: [1 tbsp vegetable oil, boneless pork chops, ginger]
  - label: Second side
    text: Slide the cake onto a plate, cover with another and invert. Add 2 tbsp oil to the skillet, slide it back and fry until crisp.
    activeSeconds: 60
    timerSeconds: 300
    equipment: [large skillet]
    continuesBatch: true
    uses: [2 tbsp vegetable oil]
  - label: Thicken
    text: Toss the bok choy and sprouts with the pork on high until they wilt. Stir the gravy, pour it in and boil until clear and thick. Taste for salt.
    activeSeconds: 285
    equipment: [wok]
    uses: [baby bok choy, bean sprouts]
  - label: Serve
    text: Cut the cake into wedges with a spatula. Ladle the pork and gravy over the middle, leaving the rim bare, and eat at once.
    activeSeconds: 75
    equipment: [large skillet, wok]
dishSaverNote: The noodle cake waits in a low oven while the gravy cooks in the same skillet.
dishSaver:
  - label: Heat oven
    text: Heat the oven to 200°F with two ovenproof dinner plates inside.
    activeSeconds: 30
    timerSeconds: 600
    equipment: [oven]
  - label: Boil water
    text: Bring 3 cups water to a boil in a large covered nonstick skillet.
    activeSeconds: 30
    timerSeconds: 270
    equipment: [large skillet]
  - label: Cut
    text: Cut the ginger into threads and quarter the bok choy.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [ginger, baby bok choy]
  - label: Noodles
    text: Turn the noodles in the water until they loosen but are still firm. Drain against the lid, pat them dry on a clean towel and wipe the skillet.
    activeSeconds: 210
    equipment: [large skillet]
    uses: [ramen noodles]
  - label: First side
    text: Heat 3 tbsp oil in the skillet on medium. Spread in the noodles, press lightly and fry without stirring until deep gold underneath.
    activeSeconds: 45
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 4
    uses: [3 tbsp vegetable oil]
  - label: Slice pork
    text: Cut the pork into thin strips. On the board, rub it with the wine and 1 tbsp soy sauce, then the cornstarch. Wash your hands.
    activeSeconds: 255
    equipment: [cutting board]
    uses: [boneless pork chops, Shaoxing wine, 1 tbsp soy sauce, cornstarch]
  - label: Second side
    text: With oven mitts, slide the cake onto one plate, cover with the other and invert. Add 1 tbsp oil to the skillet, slide it back and fry until crisp.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
    uses: [1 tbsp vegetable oil]
  - label: Pork
    text: Put the cake on a plate in the oven. Sear the pork and ginger in 2 tbsp oil on medium-high until lightly browned.
    activeSeconds: 180
    equipment: [large skillet]
    batchServings: 8
    uses: [boneless pork chops, ginger, 2 tbsp vegetable oil]
    dependsOn: [Heat oven]
  - label: Thicken
    text: Add the broth, bok choy, sprouts, oyster sauce, white pepper and 1 tbsp soy sauce. Stir on high until the gravy boils and thickens and the pork is cooked through (145°F).
    activeSeconds: 300
    equipment: [large skillet]
    uses: [chicken broth, baby bok choy, bean sprouts, oyster sauce, white pepper, 1 tbsp soy sauce]
  - label: Serve
    text: Taste for salt. Break the cake into wedges and ladle the pork and gravy over the middle, leaving the rim bare.
    activeSeconds: 75
    equipment: [large skillet]
