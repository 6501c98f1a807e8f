title: Thin-Crust Shrimp Paella
description: Saffron rice spread barely a finger deep, so that every forkful gets some of the crackling crust from the bottom of the pan.
cuisine: Spanish
form: skillet
mainProtein: shellfish
servings: 4
signature:
  technique: Socarrat
  whyItWorks: When rice simmers unstirred, starch, tomato and oil settle on the floor of the pan. Once the broth is gone, that layer fries into a toasty crust called socarrat. You judge it by ear, as the wet bubbling turns to a dry crackle.
  flavorTags: [Toasty, Smoky, Saffron]
  flavorProfile: { savory: 5, rich: 2, bright: 2, sweet: 2, spicy: 1, herbal: 1 }
ingredients:
  - 1 lb large shrimp, bought peeled and deveined
  - 1 1/4 cups arborio rice
  - 3 1/2 cups seafood stock
  - 1/2 tsp saffron threads
  - 4 cloves garlic
  - 2 tbsp tomato paste
  - 1 1/2 tsp smoked paprika
  - 1/2 cup roasted red peppers
  - 3/4 cup frozen peas
  - 1 lemon
  - 5 tbsp olive oil
  - 1/2 tsp salt
quickest:
  - label: Stock
    text: Bring the stock, crumbled saffron and 1/4 tsp salt to a boil in a covered saucepan.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [saucepan]
    uses: [seafood stock, saffron threads, 1/4 tsp salt]
  - label: Cut
    text: Mince the garlic, cut the peppers into strips and quarter the lemon.
    activeSeconds: 150
    equipment: [cutting board]
    uses: [garlic, roasted red peppers, lemon]
  - label: Sofrito
    text: Fry the garlic and tomato paste in 4 tbsp oil in your widest skillet on medium until dark red. Stir in the paprika and rice until glossy.
    activeSeconds: 190
    equipment: [large skillet]
    uses: [tomato paste, 4 tbsp olive oil, smoked paprika, arborio rice]
  - label: Boil
    text: Pour in the stock and shake the rice level. Do not stir again. Boil on medium-high until the grains show through the liquid.
    activeSeconds: 30
    timerSeconds: 450
    equipment: [large skillet]
    dependsOn: [Stock]
  - label: Simmer
    text: Scatter on the peas and peppers. Cook on medium-low, turning the pan now and then, until the rice is just tender and the stock is gone.
    activeSeconds: 40
    timerSeconds: 510
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Shrimp
    text: Dry the shrimp, season with 1/4 tsp salt and wash your hands. Sear in 1 tbsp oil in a second skillet on high until pink and opaque. Take off the heat.
    activeSeconds: 330
    equipment: [second skillet]
    batchServings: 4
    uses: [large shrimp, 1/4 tsp salt, 1 tbsp olive oil]
  - label: Socarrat
    text: Raise the heat under the rice to medium-high and listen for a steady crackle. Stop when it smells toasty and a spoon meets a firm crust.
    activeSeconds: 100
    equipment: [large skillet]
  - label: Rest
    text: Off the heat, arrange the shrimp and lemon on top. Cover with a towel while the crust sets, then serve from the pan.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large skillet]
dishSaverNote: The shrimp steam in the rice instead of being seared.
dishSaver:
  - label: Sofrito
    text: Grate the garlic into your widest skillet. Fry it with the oil and tomato paste over medium heat until dark red, then stir in the paprika.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [garlic, olive oil, tomato paste, smoked paprika]
  - label: Boil
    text: Stir in the rice, stock, saffron and 1/4 tsp salt and shake level. Boil on high, without stirring, until the grains show through the liquid and are nearly tender.
    activeSeconds: 60
    timerSeconds: 720
    equipment: [large skillet]
    uses: [arborio rice, seafood stock, saffron threads, 1/4 tsp salt]
  - label: Steam shrimp
    text: Add the peas and torn peppers. Press the shrimp into the rice and wash your hands. Sprinkle with 1/4 tsp salt, cover and cook on medium-low until pink and opaque.
    activeSeconds: 110
    timerSeconds: 300
    equipment: [large skillet]
    uses: [frozen peas, roasted red peppers, large shrimp, 1/4 tsp salt]
  - label: Socarrat
    text: Uncover and turn the heat to medium-high. Rotate the pan until the bubbling becomes a crackle and the rice smells toasted.
    activeSeconds: 130
    equipment: [large skillet]
  - label: Rest
    text: Squeeze the lemon over and leave off the heat until the crust releases from the pan.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [large skillet]
    uses: [lemon]
