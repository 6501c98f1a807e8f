title: Lebanese Hashweh Rice
description: Basmati and browned beef perfumed with allspice and cinnamon, under golden almonds, with cucumber and yogurt on the side.
cuisine: Middle Eastern
form: bowl
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 1/4 cups basmati rice
  - 1 yellow onion
  - 2 tsp ground allspice
  - 3/4 tsp ground cinnamon
  - 1/2 cup slivered almonds
  - 1 English cucumber
  - 1 cup Greek yogurt
  - 1 tbsp olive oil
  - 1 1/2 tsp salt
  - 1/4 tsp black pepper
substitutions:
  - { replace: slivered almonds, with: [sunflower seeds] }
quickest:
  - label: Boil
    text: Put the rice, 2 cups water, 1/4 tsp cinnamon and 1/2 tsp salt in a saucepan and bring to a boil on high.
    activeSeconds: 60
    timerSeconds: 240
    equipment: [saucepan]
    uses: [basmati rice, 1/4 tsp ground cinnamon, 1/2 tsp salt]
  - label: Dice
    text: Finely dice the onion, and cut the cucumber into small cubes.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [yellow onion, English cucumber]
  - label: Rice
    text: Cover the rice and cook on low until tender.
    activeSeconds: 15
    timerSeconds: 900
    equipment: [saucepan]
  - label: Almonds
    text: Stir the almonds in the oil in a large skillet on medium until golden. Spoon them onto a paper towel.
    activeSeconds: 170
    equipment: [large skillet]
    uses: [slivered almonds, olive oil]
  - label: Brown
    text: Add the onion and 3/4 tsp salt to the skillet, crumble in the beef and wash your hands. Cook on medium-high, stirring now and then, until well browned with no pink left (160°F).
    activeSeconds: 80
    timerSeconds: 420
    equipment: [large skillet]
    uses: [ground beef, 3/4 tsp salt]
  - label: Yogurt
    text: Stir the cucumber into the yogurt with 1/4 tsp salt.
    activeSeconds: 60
    equipment: [small bowl]
    uses: [Greek yogurt, 1/4 tsp salt]
  - label: Spice
    text: Spoon off most of the fat. Stir the allspice, pepper and 1/2 tsp cinnamon into the beef. Add 1/4 cup water and simmer on low.
    activeSeconds: 50
    timerSeconds: 120
    equipment: [large skillet]
    uses: [ground allspice, black pepper, 1/2 tsp ground cinnamon]
  - label: Serve
    text: Fold the rice through the beef and taste for salt. Top with the almonds and serve with the yogurt.
    activeSeconds: 100
    equipment: [large skillet]
    dependsOn: [Rice]
dishSaverNote: The rice cooks with the beef, so it is darker and richer.
dishSaver:
  - label: Almonds
    text: Stir the almonds in the oil in a wide pot on medium until golden. Spoon them onto a paper towel.
    activeSeconds: 170
    equipment: [large pot]
    uses: [slivered almonds, olive oil]
  - label: Brown
    text: Crumble in the beef and wash your hands. Add 1 1/4 tsp salt and leave it to brown on medium-high.
    activeSeconds: 50
    timerSeconds: 140
    equipment: [large pot]
    uses: [ground beef, 1 1/4 tsp salt]
  - label: Dice
    text: Finely dice the onion.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [yellow onion]
  - label: Onion
    text: Stir in the onion and cook until it softens and no pink is left in the beef (160°F).
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large pot]
  - label: Boil
    text: Spoon off most of the fat. Stir in the allspice, cinnamon, pepper and rice. Add 2 cups water and bring to a boil on high.
    activeSeconds: 60
    timerSeconds: 110
    equipment: [large pot]
    uses: [ground allspice, ground cinnamon, black pepper, basmati rice]
  - label: Rice
    text: Cover and cook on low until the rice is tender and dry.
    activeSeconds: 10
    timerSeconds: 930
    equipment: [large pot]
  - label: Cucumber
    text: Cut the cucumber into small cubes and sprinkle with 1/4 tsp salt.
    activeSeconds: 100
    equipment: [cutting board]
    uses: [English cucumber, 1/4 tsp salt]
  - label: Serve
    text: Fluff the rice and taste for salt. Top with the almonds and serve with the cucumber and yogurt.
    activeSeconds: 80
    equipment: [large pot]
    uses: [Greek yogurt]
