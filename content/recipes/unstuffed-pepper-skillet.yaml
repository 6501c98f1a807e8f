title: Unstuffed Pepper Skillet
description: Everything in a stuffed pepper, from the beef and tomato rice to the melted cheese, without the hour in the oven.
cuisine: American
form: skillet
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 1 cup long-grain white rice
  - 2 red bell peppers
  - 1 green bell pepper
  - 1 yellow onion
  - 1 (15 oz) can tomato sauce
  - 1 tbsp Worcestershire sauce
  - 2 tsp Italian seasoning
  - 4 oz shredded cheddar
  - 1 tbsp olive oil
  - 1 tsp salt
quickest:
  - label: Rice
    text: Bring the rice, 1 3/4 cups water and 1/4 tsp salt to a boil in a saucepan. Cover and cook on low until tender and dry.
    activeSeconds: 60
    timerSeconds: 1140
    equipment: [saucepan]
    uses: [long-grain white rice, 1/4 tsp salt]
  - label: Brown beef
    text: Heat the oil in a large, deep skillet on medium-high. Press in the beef, sprinkle with 3/4 tsp salt and leave it to brown underneath. Wash your hands.
    activeSeconds: 90
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil, ground beef, 3/4 tsp salt]
  - label: Chop
    text: Cut the peppers into 3/4-inch squares and chop the onion.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [red bell peppers, green bell pepper, yellow onion]
  - label: Soften
    text: Break up the beef with the peppers, onion and Italian seasoning. Cook until the vegetables soften and the meat is 160°F.
    activeSeconds: 45
    timerSeconds: 390
    equipment: [large skillet]
    uses: [Italian seasoning]
  - label: Sauce
    text: Add the tomato sauce, Worcestershire and 1/4 cup water. Cover and simmer on medium-low until the peppers are tender.
    activeSeconds: 40
    timerSeconds: 330
    equipment: [large skillet]
    uses: [tomato sauce, Worcestershire sauce]
  - label: Melt
    text: Fold in the rice and taste for salt. Scatter with the cheddar, cover and let it melt off the heat.
    activeSeconds: 80
    timerSeconds: 90
    equipment: [large skillet, saucepan]
    uses: [shredded cheddar]
dishSaverNote: The rice cooks in the sauce, so it is redder and the peppers are softer.
dishSaver:
  - label: Kettle
    text: Fill the kettle halfway and switch it on.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [kettle]
  - label: Brown beef
    text: Heat the oil in a large, deep skillet on medium-high. Press in the beef, sprinkle with the salt and leave it to brown underneath. Wash your hands.
    activeSeconds: 80
    timerSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [olive oil, ground beef, salt]
  - label: Chop
    text: Cut the peppers into 3/4-inch squares and chop the onion.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [red bell peppers, green bell pepper, yellow onion]
  - label: Stir
    text: Break up the beef and stir in the peppers, onion, Italian seasoning and rice until the grains glisten.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [Italian seasoning, long-grain white rice]
  - label: Simmer
    text: Stir in 1 3/4 cups boiling water and the Worcestershire. Pour the tomato sauce on top without stirring. Cover and simmer on medium-low until the rice is tender and the beef is 160°F.
    activeSeconds: 50
    timerSeconds: 1110
    equipment: [large skillet]
    uses: [Worcestershire sauce, tomato sauce]
    dependsOn: [Kettle]
  - label: Melt
    text: Stir and taste for salt. Scatter with the cheddar, cover and let it melt off the heat.
    activeSeconds: 50
    timerSeconds: 90
    equipment: [large skillet]
    uses: [shredded cheddar]
