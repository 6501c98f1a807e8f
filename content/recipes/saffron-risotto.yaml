title: Saffron Risotto with Asparagus
description: The golden risotto of Milan, loose enough to ripple across the plate, with seared asparagus for bite.
cuisine: Italian
form: bowl
mainProtein: cheese
servings: 4
signature:
  technique: Mantecatura
  whyItWorks: Risotto gets its creaminess in the last minute, off the heat. Beating in cold butter and cheese knocks starch off the rice and binds it with the fat and broth into an emulsion. It is right when a jerk of the pan sends a wave across it.
  flavorTags: [Creamy, Floral, Savory]
  flavorProfile: { savory: 4, rich: 4, bright: 2, sweet: 1, spicy: 0, herbal: 2 }
ingredients:
  - 1 1/2 cups arborio rice
  - 4 cups vegetable broth
  - 1/2 tsp saffron threads
  - 1 lb asparagus
  - 1 shallot
  - 1/2 cup dry white wine
  - 4 tbsp butter, cold
  - 3 oz parmesan, finely grated
  - 1/2 lemon
  - 3 tbsp olive oil
  - 1/2 tsp salt
quickest:
  - label: Saffron broth
    text: Crumble the saffron into a saucepan with the broth and 1 1/2 cups water. Cover and heat on high until simmering, then keep it on low.
    activeSeconds: 45
    timerSeconds: 360
    equipment: [saucepan]
    uses: [saffron threads, vegetable broth]
  - label: Mince
    text: Mince the shallot as small as a grain of rice.
    activeSeconds: 90
    equipment: [cutting board]
    uses: [shallot]
  - label: Toast rice
    text: Soften the shallot in 2 tbsp oil in a wide pot on medium. Stir in the rice and 1/4 tsp salt until the grains are hot, then boil away the wine.
    activeSeconds: 280
    equipment: [large pot]
    uses: [2 tbsp olive oil, arborio rice, 1/4 tsp salt, dry white wine]
  - label: Simmer
    text: Add two thirds of the broth. Keep it at a lively bubble, stirring every few minutes, until nearly absorbed.
    activeSeconds: 30
    timerSeconds: 690
    equipment: [large pot]
    dependsOn: [Saffron broth]
  - label: Asparagus
    text: Trim the asparagus and cut it into 2-inch pieces. Sear on high in 1 tbsp oil with 1/4 tsp salt until blistered, then turn off the heat.
    activeSeconds: 170
    timerSeconds: 210
    equipment: [large skillet, cutting board]
    batchServings: 8
    uses: [asparagus, 1 tbsp olive oil, 1/4 tsp salt]
  - label: Stir
    text: Now stir the rice constantly, adding broth by the ladle, until it is soupy and tender with a faint bite. Save a last ladle.
    activeSeconds: 330
    equipment: [large pot]
  - label: Beat
    text: Off the heat, beat in the cold butter and parmesan as hard as you can. Add broth until the rice rolls in a wave when you shake the pot.
    activeSeconds: 100
    equipment: [large pot]
    uses: [butter, parmesan]
  - label: Plate
    text: Taste for salt. Spoon onto flat plates and tap them from below to spread it. Top with the asparagus and a squeeze of lemon.
    activeSeconds: 70
    uses: [lemon]
    dependsOn: [Asparagus]
dishSaverNote: The asparagus simmers in the rice instead of being seared.
dishSaver:
  - label: Toast rice
    text: Grate the shallot into a wide pot. Stir it with the oil, rice and salt over medium heat until the grains are hot, then boil away the wine.
    activeSeconds: 350
    equipment: [large pot]
    uses: [shallot, olive oil, arborio rice, salt, dry white wine]
  - label: Boil
    text: Add all the broth, crumble in the saffron, cover and bring to a boil on high.
    activeSeconds: 30
    timerSeconds: 300
    equipment: [large pot]
    uses: [vegetable broth, saffron threads]
  - label: Simmer
    text: Uncover and keep at a lively bubble on medium, stirring every few minutes, until the rice is chalky only in the center.
    activeSeconds: 15
    timerSeconds: 540
    equipment: [large pot]
  - label: Asparagus
    text: Snap the tender part of the asparagus into short lengths.
    activeSeconds: 150
    uses: [asparagus]
  - label: Stir
    text: Add the asparagus and 1 cup hot water. Stir constantly until it is bright green and the rice is tender with a faint bite.
    activeSeconds: 330
    equipment: [large pot]
  - label: Beat
    text: Off the heat, beat in the cold butter and parmesan, adding hot water until the rice flows. Add salt and lemon juice to taste.
    activeSeconds: 170
    equipment: [large pot]
    uses: [butter, parmesan, lemon]
