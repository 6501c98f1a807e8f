title: Lamb Keema with Peas
description: Ground lamb fried in its own fat with ginger and warm spices until rich and nearly dry, studded with sweet peas and cooled with minted yogurt.
cuisine: Indian
form: skillet
mainProtein: lamb
servings: 4
ingredients:
  - 1 1/4 lb ground lamb
  - 1 yellow onion
  - 4 cloves garlic
  - 2 tbsp ginger
  - 3 tbsp tomato paste
  - 1 tbsp garam masala
  - 2 tsp ground coriander
  - 1/4 tsp cayenne
  - 1 1/4 tsp salt
  - 10 oz frozen peas
  - 1 cup plain yogurt
  - 1/2 bunch mint
  - 4 naan
substitutions:
  - { replace: cayenne, with: [nothing] }
quickest:
  - label: Lamb
    text: Press the lamb into a large dry skillet over medium-high and leave it to render and brown. Wash your hands.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [large skillet]
    batchServings: 6
    uses: [ground lamb]
  - label: Chop
    text: Finely dice the onion and mince the garlic and ginger.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [yellow onion, garlic, ginger]
  - label: Onion
    text: Break up the lamb and spoon off all but 3 tbsp fat. Stir in the onion, garlic and ginger and fry until soft.
    activeSeconds: 75
    timerSeconds: 210
    equipment: [large skillet]
    uses: [yellow onion, garlic, ginger]
  - label: Mint yogurt
    text: Chop the mint leaves and stir half into the yogurt with 1/4 tsp salt.
    activeSeconds: 135
    equipment: [small bowl, cutting board]
    uses: [mint, plain yogurt, 1/4 tsp salt]
  - label: Spices
    text: Stir the tomato paste, garam masala, coriander, cayenne and 1 tsp salt into the lamb until brick red.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [tomato paste, garam masala, ground coriander, cayenne, 1 tsp salt]
  - label: Simmer
    text: Add the peas and 3/4 cup water. Simmer until the sauce clings and the lamb is at least 160°F.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Naan
    text: Tear the naan in half and warm the pieces in the toaster.
    activeSeconds: 180
    equipment: [toaster]
    uses: [naan]
  - label: Serve
    text: Taste for salt. Top the keema with the yogurt and remaining mint and scoop it up with the naan.
    activeSeconds: 60
    dependsOn: [Simmer]
dishSaverNote: The lamb is stewed before it is browned, so it is finer-grained, and the bread is steamed soft.
dishSaver:
  - label: Cold mix
    text: Grate the onion, garlic and ginger into a cold large skillet. With a fork, mash in the lamb, tomato paste, spices, salt and 1/2 cup yogurt.
    activeSeconds: 390
    equipment: [large skillet]
    uses:
      [
        yellow onion,
        garlic,
        ginger,
        ground lamb,
        tomato paste,
        garam masala,
        ground coriander,
        cayenne,
        salt,
        1/2 cup plain yogurt,
      ]
  - label: Stew
    text: Cover and cook on medium, stirring twice, until the lamb is fine-grained, swimming in its juices and at least 160°F.
    activeSeconds: 20
    timerSeconds: 660
    equipment: [large skillet]
  - label: Fry dry
    text: Uncover and stir on high until the juices are gone and the meat browns in its fat. Spoon off the excess.
    activeSeconds: 300
    equipment: [large skillet]
  - label: Peas
    text: Stir in the peas and 1/2 cup water. Lay the naan on top, cover and cook on medium-low until both are hot.
    activeSeconds: 40
    timerSeconds: 240
    equipment: [large skillet]
    uses: [frozen peas, naan]
  - label: Serve
    text: Taste for salt. Pile the keema on the soft naan and top with 1/2 cup yogurt and torn mint.
    activeSeconds: 105
    equipment: [large skillet]
    uses: [1/2 cup plain yogurt, mint]
