title: Spaghetti and Meatballs
description: Tender parmesan meatballs, browned and then finished in marinara, on a big tangle of spaghetti.
cuisine: Italian
form: pasta
mainProtein: beef
servings: 4
ingredients:
  - 12 oz spaghetti
  - 1 lb ground beef
  - 1/2 cup panko
  - 1 egg
  - 2 oz parmesan, bought grated
  - 1 tsp garlic powder
  - 1 (24 oz) jar marinara sauce
  - 1/2 bunch basil
  - 1 tbsp olive oil
  - 1/2 tsp salt
quickest:
  - label: Broiler
    text: Heat the broiler on high with a rack 5 inches below it.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [broiler]
  - label: Mix
    text: In a large bowl, stir the panko, egg, half the parmesan, garlic powder, salt and 1/4 cup water to a paste. Mix in the beef lightly.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [panko, egg, 1 oz parmesan, garlic powder, salt, ground beef]
  - label: Roll
    text: Grease a foil-lined sheet pan with the oil. With wet hands, roll four meatballs per person and space them out on it. Wash your hands.
    activeSeconds: 270
    prepSeconds: 240
    equipment: [large bowl, sheet pan]
    uses: [olive oil]
  - label: Boil water
    text: Start a large covered pot of well-salted water over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Broil
    text: Broil the meatballs, without turning, until well browned on top.
    activeSeconds: 15
    timerSeconds: 420
    equipment: [sheet pan]
    batchServings: 8
    dependsOn: [Broiler]
  - label: Warm sauce
    text: Warm the marinara in a large covered skillet over medium-low heat.
    activeSeconds: 30
    timerSeconds: 240
    equipment: [large skillet]
    uses: [marinara sauce]
  - label: Simmer
    text: Lift the meatballs into the sauce. Cover and simmer gently, turning them once, until they are 160°F inside.
    activeSeconds: 60
    timerSeconds: 540
    equipment: [large skillet, sheet pan]
  - label: Spaghetti
    text: Boil the spaghetti until al dente, stirring once or twice.
    activeSeconds: 20
    timerSeconds: 540
    equipment: [large pot]
    uses: [spaghetti]
  - label: Serve
    text: Taste the sauce for salt. Drain the spaghetti and toss it with a ladleful. Top with the meatballs, more sauce, the remaining parmesan and torn basil.
    activeSeconds: 130
    equipment: [colander, large pot, large skillet]
    uses: [1 oz parmesan, basil]
dishSaverNote: The spaghetti simmers with the meatballs, so the sauce is thicker and already mixed in.
dishSaver:
  - label: Mix
    text: In a large bowl, stir the panko, egg, half the parmesan, garlic powder, salt and 1/4 cup water to a paste. Mix in the beef lightly.
    activeSeconds: 150
    equipment: [large bowl]
    uses: [panko, egg, 1 oz parmesan, garlic powder, salt, ground beef]
  - label: Roll
    text: With wet hands, roll four meatballs per person, setting them back in the bowl. Wash your hands.
    activeSeconds: 240
    prepSeconds: 220
    equipment: [large bowl]
  - label: Brown
    text: Heat the oil in a wide pot on medium-high. Brown the meatballs on two sides, turning them only once they release from the pot.
    activeSeconds: 90
    timerSeconds: 330
    equipment: [large pot, large bowl]
    batchServings: 4
    uses: [olive oil]
  - label: Kettle
    text: Fill the kettle halfway and switch it on.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [kettle]
  - label: Sauce
    text: Add the marinara and 3 1/2 cups boiling water. Loosen the meatballs from the bottom, cover and bring to a boil.
    activeSeconds: 45
    timerSeconds: 90
    equipment: [large pot]
    uses: [marinara sauce]
    dependsOn: [Kettle]
  - label: Spaghetti
    text: Snap the spaghetti in half and slide it under the liquid. Simmer uncovered on medium, stirring gently and often, until al dente and the meatballs are 160°F.
    activeSeconds: 45
    timerSeconds: 720
    equipment: [large pot]
    uses: [spaghetti]
  - label: Serve
    text: Taste for salt. Top with the remaining parmesan and torn basil.
    activeSeconds: 60
    equipment: [large pot]
    uses: [1 oz parmesan, basil]
