title: Skillet Lasagna
description: Broken lasagna noodles in sausage and tomato sauce, under spoonfuls of ricotta and a blanket of mozzarella.
cuisine: Italian
form: pasta
mainProtein: pork
servings: 4
ingredients:
  - 8 oz lasagna noodles
  - 1 lb sweet Italian sausage, without casings
  - 1 (24 oz) jar marinara sauce
  - 5 oz baby spinach
  - 8 oz ricotta
  - 4 oz shredded mozzarella
  - 1 oz parmesan, bought grated
  - 1/2 bunch basil
  - 1 tbsp olive oil
  - 1/4 tsp salt
quickest:
  - label: Boil water
    text: Start a large covered pot of salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Ricotta
    text: Stir the ricotta, parmesan and salt together in a small bowl.
    activeSeconds: 80
    equipment: [small bowl]
    uses: [ricotta, parmesan, salt]
  - label: Brown
    text: Heat the oil in a large broiler-safe skillet on medium-high. Crumble in the sausage and wash your hands. Cook, breaking it up, until browned and 160°F.
    activeSeconds: 110
    timerSeconds: 390
    equipment: [large skillet]
    uses: [olive oil, sweet Italian sausage]
  - label: Noodles
    text: Snap the noodles into rough 2-inch pieces and boil, stirring often, until al dente.
    activeSeconds: 60
    timerSeconds: 540
    equipment: [large pot]
    uses: [lasagna noodles]
  - label: Sauce
    text: Spoon off most of the fat. Add the marinara and 1/2 cup water and simmer on medium-low.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [large skillet]
    uses: [marinara sauce]
  - label: Broiler
    text: Heat the broiler on high with a rack 6 inches below it.
    activeSeconds: 15
    timerSeconds: 240
    equipment: [broiler]
  - label: Spinach
    text: Stir the spinach into the sauce by the handful until wilted. Taste for salt.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [baby spinach]
  - label: Combine
    text: Drain the noodles and fold them through the sauce.
    activeSeconds: 80
    equipment: [colander, large pot, large skillet]
  - label: Broil
    text: Dot with the ricotta mixture and scatter with the mozzarella. Broil until bubbling and spotted brown.
    activeSeconds: 70
    timerSeconds: 180
    equipment: [large skillet, small bowl]
    batchServings: 6
    uses: [shredded mozzarella]
    dependsOn: [Broiler]
  - label: Serve
    text: Tear the basil over the top. Keep a towel on the hot handle as you serve.
    activeSeconds: 40
    equipment: [large skillet]
    uses: [basil]
dishSaverNote: The noodles cook in the sauce, and the cheese melts under the lid without browning.
dishSaver:
  - label: Brown
    text: Heat the oil in a large, deep skillet on medium-high. Crumble in the sausage and wash your hands. Cook, breaking it up, until browned and 160°F.
    activeSeconds: 110
    timerSeconds: 330
    equipment: [large skillet]
    uses: [olive oil, sweet Italian sausage]
  - label: Kettle
    text: Fill the kettle halfway and switch it on.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [kettle]
  - label: Simmer
    text: Spoon off the fat. Snap in the noodles in 2-inch pieces. Add the marinara, salt and 2 cups boiling water. Cover and simmer on medium, stirring often to part them, until just tender.
    activeSeconds: 110
    timerSeconds: 900
    equipment: [large skillet]
    uses: [lasagna noodles, marinara sauce, salt]
    dependsOn: [Kettle]
  - label: Spinach
    text: Stir in the spinach by the handful until wilted, then the parmesan. Taste for salt.
    activeSeconds: 70
    equipment: [large skillet]
    uses: [baby spinach, parmesan]
  - label: Melt
    text: Dot with the ricotta and scatter with the mozzarella. Cover and cook on low until melted.
    activeSeconds: 60
    timerSeconds: 180
    equipment: [large skillet]
    uses: [ricotta, shredded mozzarella]
  - label: Serve
    text: Tear the basil over the top and serve from the pan.
    activeSeconds: 30
    equipment: [large skillet]
    uses: [basil]
