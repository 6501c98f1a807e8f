title: Soto Ayam Golden Chicken Soup
description: Indonesia's turmeric and lemongrass chicken soup, ladled over fine noodles and cabbage, with boiled egg and lime.
cuisine: Indonesian
form: soup
mainProtein: chicken
servings: 4
ingredients:
  - 1 1/4 lb boneless skinless chicken thighs
  - 6 oz rice vermicelli
  - 4 eggs
  - 7 oz coleslaw mix
  - 2 shallots
  - 4 cloves garlic
  - 1 tbsp ginger
  - 2 stalks lemongrass
  - 1 1/2 tsp ground turmeric
  - 2 tsp ground coriander
  - 4 cups chicken broth, low-sodium
  - 2 tbsp vegetable oil
  - 1 1/4 tsp salt
  - 1 lime
quickest:
  - label: Eggs
    text: Put the eggs in a saucepan with 1 inch of water. Cover and cook on medium-high, so that they steam to firm yolks.
    activeSeconds: 40
    timerSeconds: 720
    equipment: [saucepan]
    uses: [eggs]
  - label: Kettle
    text: Fill the kettle and bring it to a boil.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Mince
    text: Mince the shallots, garlic and ginger. Bruise the lemongrass and halve it. Cut the lime into wedges.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [shallots, garlic, ginger, lemongrass, lime]
  - label: Fry spices
    text: Stir the shallots, garlic, ginger and lemongrass in the oil in a large pot on medium-high until soft. Stir in the turmeric and coriander.
    activeSeconds: 165
    equipment: [large pot]
    uses: [shallots, garlic, ginger, lemongrass, vegetable oil, ground turmeric, ground coriander]
  - label: Poach
    text: Add the broth, salt, chicken and 2 cups water from the kettle, and wash your hands. Cover, bring to a boil, then simmer on medium until the chicken reaches 165°F.
    activeSeconds: 60
    timerSeconds: 840
    equipment: [large pot]
    uses: [chicken broth, salt, boneless skinless chicken thighs]
    dependsOn: [Kettle]
  - label: Soak
    text: Cover the vermicelli and coleslaw mix with boiling water in a large bowl. Soak until the noodles are tender.
    activeSeconds: 45
    timerSeconds: 300
    equipment: [large bowl]
    uses: [rice vermicelli, coleslaw mix]
  - label: Peel
    text: Cool the eggs under the tap, then peel and halve them.
    activeSeconds: 180
    equipment: [cutting board, saucepan]
  - label: Drain
    text: Drain the noodles and cabbage, rinse them so that they do not clump, and divide them among deep bowls.
    activeSeconds: 60
    equipment: [colander, large bowl]
  - label: Serve
    text: Shred the chicken into the bowls. Discard the lemongrass, taste the broth for salt and ladle it over, boiling hot. Add the eggs and lime.
    activeSeconds: 210
    equipment: [cutting board, large pot]
    uses: [lime]
dishSaverNote: The noodles cook in the broth, and the eggs are poached in it instead of boiled.
dishSaver:
  - label: Kettle
    text: Fill the kettle halfway and bring it to a boil.
    activeSeconds: 20
    timerSeconds: 240
    equipment: [kettle]
  - label: Mince
    text: Mince the shallots, garlic and ginger. Bruise the lemongrass and halve it. Cut the lime into wedges.
    activeSeconds: 300
    equipment: [cutting board]
    uses: [shallots, garlic, ginger, lemongrass, lime]
  - label: Fry spices
    text: Stir the shallots, garlic, ginger and lemongrass in the oil in a large pot on medium-high until soft. Stir in the turmeric and coriander.
    activeSeconds: 165
    equipment: [large pot]
    uses: [shallots, garlic, ginger, lemongrass, vegetable oil, ground turmeric, ground coriander]
  - label: Poach
    text: Add the broth, salt, chicken and 3 cups boiling water, and wash your hands. Cover, bring to a boil on high, then simmer on medium until the chicken reaches 165°F.
    activeSeconds: 60
    timerSeconds: 780
    equipment: [large pot]
    dependsOn: [Kettle]
    uses: [chicken broth, salt, boneless skinless chicken thighs]
  - label: Eggs
    text: Lift out the chicken and lemongrass. Taste for salt. Stir in the vermicelli and coleslaw mix, crack the eggs on top, cover and simmer gently until the whites are set.
    activeSeconds: 90
    timerSeconds: 290
    equipment: [large pot]
    uses: [rice vermicelli, coleslaw mix, eggs]
  - label: Shred
    text: Shred the chicken with two forks and divide it among deep bowls.
    activeSeconds: 150
    equipment: [cutting board]
  - label: Serve
    text: Lift an egg and some noodles into each bowl and ladle the broth over. Serve with the lime.
    activeSeconds: 90
    equipment: [large pot]
    uses: [lime]
