title: Tuna Penne Puttanesca
description: A loud, briny tomato sauce of olives, capers and melted anchovy, with tuna folded in last so that it stays in big flakes.
cuisine: Italian
form: pasta
mainProtein: fish
servings: 4
ingredients:
  - 12 oz penne
  - 2 (5 oz) cans tuna, drained
  - 1 (28 oz) can crushed tomatoes
  - 4 anchovy fillets
  - 4 cloves garlic
  - 1/2 cup pitted kalamata olives
  - 2 tbsp capers
  - 1/2 bunch parsley
  - 4 tbsp olive oil
  - 1/2 tsp red pepper flakes, at the table
quickest:
  - label: Boil water
    text: Cover a large pot of salted water and set it over high heat.
    activeSeconds: 45
    timerSeconds: 480
    equipment: [large pot]
  - label: Chop
    text: Slice the garlic. Roughly chop the olives and parsley, keeping them apart.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [garlic, pitted kalamata olives, parsley]
  - label: Anchovies
    text: Stir the oil, garlic and anchovies in a large skillet over medium heat until the anchovies dissolve.
    activeSeconds: 180
    equipment: [large skillet]
    uses: [olive oil, garlic, anchovy fillets]
  - label: Sauce
    text: Add the tomatoes, olives and capers. Simmer until thick, with beads of orange oil on top.
    activeSeconds: 60
    timerSeconds: 600
    equipment: [large skillet]
    uses: [crushed tomatoes, pitted kalamata olives, capers]
  - label: Penne
    text: Boil the penne until a thin white ring remains when you bite one.
    activeSeconds: 15
    timerSeconds: 600
    equipment: [large pot]
    uses: [penne]
  - label: Fold
    text: Scoop the penne into the sauce with a slotted spoon and toss. Fold in the tuna and parsley gently, just until heated through. Taste before salting. Pass the pepper flakes at the table.
    activeSeconds: 120
    equipment: [large skillet]
    uses: [tuna, parsley, red pepper flakes]
    dependsOn: [Penne]
dishSaverNote: The pasta cooks in the sauce, which makes it thicker, and the olives stay whole.
dishSaver:
  - label: Fry capers
    text: Fry the capers in the oil in a large pot over medium heat until they open. Grate in the garlic, add the anchovies and stir to a paste.
    activeSeconds: 270
    equipment: [large pot]
    uses: [capers, olive oil, garlic, anchovy fillets]
  - label: Boil
    text: Stir in the dry penne to coat it. Add the tomatoes, whole olives and 3 cups water. Cover and bring to a boil, stirring twice.
    activeSeconds: 90
    timerSeconds: 450
    equipment: [large pot]
    uses: [penne, crushed tomatoes, pitted kalamata olives]
  - label: Simmer
    text: Uncover and simmer on medium, scraping the bottom often, until the penne is tender and the sauce clings.
    activeSeconds: 20
    timerSeconds: 750
    equipment: [large pot]
  - label: Tuna
    text: Off the heat, flake the tuna on top and snip the parsley over. Cover until the tuna is heated through. Taste before salting. Pass the pepper flakes at the table.
    activeSeconds: 90
    timerSeconds: 90
    equipment: [large pot]
    uses: [tuna, parsley, red pepper flakes]
