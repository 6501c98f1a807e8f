title: Tortellini with Peas and Prosciutto
description: Cheese tortellini and sweet peas in nutmeg cream, under shards of prosciutto fried until they shatter.
cuisine: Italian
form: pasta
mainProtein: pork
servings: 4
ingredients:
  - 20 oz cheese tortellini, refrigerated
  - 3 oz prosciutto
  - 2 cups frozen peas
  - 3/4 cup heavy cream
  - 1 1/2 oz parmesan, finely grated
  - 1/2 lemon
  - 1 tbsp olive oil
  - 1/8 tsp ground nutmeg
  - 1/2 tsp black pepper
quickest:
  - label: Boil water
    text: Boil a full kettle, and start 2 cups salted water in a large covered pot over high heat.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [kettle, large pot]
  - label: Prosciutto
    text: Heat the oil in a large skillet over medium-high. Fry the prosciutto, turning once, until dark and wrinkled. Let it crisp on paper towels.
    activeSeconds: 270
    equipment: [large skillet]
    batchServings: 4
    uses: [olive oil, prosciutto]
  - label: Tortellini
    text: Pour the kettle into the pot. Add the tortellini and peas, return to a boil and cook until the pasta floats and its seams are tender.
    activeSeconds: 40
    timerSeconds: 300
    equipment: [large pot]
    uses: [cheese tortellini, frozen peas]
  - label: Cream
    text: Add the cream, nutmeg and pepper to the skillet and grate in the lemon zest. Simmer on low until it coats a spoon.
    activeSeconds: 90
    timerSeconds: 150
    equipment: [large skillet]
    uses: [heavy cream, ground nutmeg, black pepper, lemon]
  - label: Toss
    text: Scoop the tortellini and peas into the cream. Toss with the parmesan, 1/4 cup pasta water and a squeeze of lemon. Taste before adding any salt. Crumble the prosciutto over.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [parmesan]
    dependsOn: [Tortellini]
dishSaverNote: The tortellini are browned and then steamed, so they are chewier.
dishSaver:
  - label: Prosciutto
    text: Tear the prosciutto into a large skillet with the oil. Stir over medium heat until crisp, then lift it onto paper towels.
    activeSeconds: 330
    equipment: [large skillet]
    uses: [prosciutto, olive oil]
  - label: Toast
    text: Spread the uncooked tortellini in the fat and leave them until golden underneath.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large skillet]
    batchServings: 6
    uses: [cheese tortellini]
  - label: Steam
    text: Add the peas and 1 1/4 cups water. Cover and steam on medium-high until the tortellini are plump and tender.
    activeSeconds: 40
    timerSeconds: 360
    equipment: [large skillet]
    uses: [frozen peas]
  - label: Cream
    text: Uncover, add the cream, nutmeg and pepper, and bubble until thickened.
    activeSeconds: 30
    timerSeconds: 120
    equipment: [large skillet]
    uses: [heavy cream, ground nutmeg, black pepper]
  - label: Finish
    text: Off the heat, stir in the parmesan, the grated lemon zest and a squeeze of juice. Taste before adding any salt. Scatter the prosciutto on top.
    activeSeconds: 90
    equipment: [large skillet]
    uses: [parmesan, lemon]
