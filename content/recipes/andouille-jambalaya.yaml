title: Chicken and Andouille Jambalaya
description: Tomato-stained rice loaded with smoky sausage, chicken thighs and the Louisiana trinity of onion, celery and green pepper.
cuisine: Cajun
form: bowl
mainProtein: chicken
servings: 4
ingredients:
  - 1 lb boneless skinless chicken thighs
  - 12 oz andouille sausage
  - 1 1/2 cups long-grain white rice
  - 3 cups chicken broth, low-sodium
  - 1 yellow onion
  - 1 green bell pepper
  - 2 stalks celery
  - 3 scallions
  - 3 tbsp tomato paste
  - 3 tsp Cajun seasoning
  - 1/4 tsp salt
  - 2 tbsp vegetable oil
  - 1 tbsp hot sauce, at the table
quickest:
  - label: Boil rice
    text: Put the rice, 2 1/2 cups broth and 1 tsp Cajun seasoning in a saucepan and bring to a boil on medium-high.
    activeSeconds: 60
    timerSeconds: 330
    equipment: [saucepan]
    uses: [long-grain white rice, 2 1/2 cups chicken broth, 1 tsp Cajun seasoning]
  - label: Chop
    text: Slice the scallions and set them aside, off the board. Dice the onion, bell pepper and celery.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [scallions, yellow onion, green bell pepper, celery]
  - label: Rice
    text: Cover the rice and cook on low until tender, then leave it covered off the heat.
    activeSeconds: 15
    timerSeconds: 1020
    equipment: [saucepan]
  - label: Cut meat
    text: On a second board, slice the andouille into coins, then cut the chicken into 1-inch pieces. Wash your hands.
    activeSeconds: 240
    equipment: [second cutting board]
    uses: [andouille sausage, boneless skinless chicken thighs]
  - label: Brown
    text: Heat the oil in a large pot on high. Brown the sausage and chicken with the salt, stirring once.
    activeSeconds: 120
    timerSeconds: 300
    equipment: [large pot]
    batchServings: 4
    uses: [vegetable oil, salt]
  - label: Trinity
    text: On medium-high, stir in the diced vegetables, tomato paste and 2 tsp Cajun seasoning. Cook until the paste darkens.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large pot]
    uses: [tomato paste, 2 tsp Cajun seasoning]
  - label: Deglaze
    text: Add 1/2 cup broth and scrape up the crust. Cover and simmer until the vegetables are tender and the chicken is 165°F.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large pot]
    uses: [1/2 cup chicken broth]
  - label: Fold
    text: Fold in the rice until every grain is red, and taste for salt. Scatter with the scallions. Pass the hot sauce at the table.
    activeSeconds: 90
    equipment: [large pot]
    uses: [hot sauce]
    dependsOn: [Rice]
dishSaverNote: The rice cooks in the pot with the meat, so it comes out softer and smokier.
dishSaver:
  - label: Sear chicken
    text: Heat the oil in a large pot on medium-high. Lay in the whole thighs, sprinkle with the salt and brown deeply on one side. Wash your hands.
    activeSeconds: 120
    timerSeconds: 360
    equipment: [large pot]
    batchServings: 6
    uses: [vegetable oil, boneless skinless chicken thighs, salt]
  - label: Chop
    text: Dice the onion, bell pepper and celery, then slice the andouille.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [yellow onion, green bell pepper, celery, andouille sausage]
  - label: Trinity
    text: Turn the chicken. Add the sausage and diced vegetables and cook on high, stirring twice, until the onion softens.
    activeSeconds: 45
    timerSeconds: 240
    equipment: [large pot]
  - label: Add rice
    text: Stir in the tomato paste, Cajun seasoning and rice until coated. Add the broth, scrape the bottom well and bring to a boil.
    activeSeconds: 120
    timerSeconds: 240
    equipment: [large pot]
    uses: [tomato paste, Cajun seasoning, long-grain white rice, chicken broth]
  - label: Simmer
    text: Cover and cook on low, without stirring, until the rice is tender and the chicken is at least 165°F.
    activeSeconds: 10
    timerSeconds: 1140
    equipment: [large pot]
  - label: Scallions
    text: Thinly slice the scallions.
    activeSeconds: 60
    equipment: [cutting board]
    uses: [scallions]
  - label: Shred
    text: Off the heat, pull the chicken apart in the pot with two forks. Fluff with the scallions and taste for salt. Pass the hot sauce at the table.
    activeSeconds: 120
    equipment: [large pot]
    uses: [hot sauce]
