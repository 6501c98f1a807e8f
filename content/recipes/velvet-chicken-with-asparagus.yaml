title: Velvet Chicken with Asparagus
description: Chicken breast as slippery and tender as at a Cantonese banquet, in a clear ginger glaze with asparagus and shiitakes.
cuisine: Chinese
form: stir-fry
mainProtein: chicken
servings: 4
signature:
  technique: Velveting
  whyItWorks: A film of egg white and cornstarch sets around each slice in barely simmering water and shields it from the heat of the wok. The lean meat stays juicy, and the silky coat gives a light sauce something to hold on to.
  flavorTags: [Silky, Gingery, Delicate]
  flavorProfile: { savory: 4, rich: 2, bright: 2, sweet: 1, spicy: 1, herbal: 1 }
ingredients:
  - 1 1/4 lb boneless skinless chicken breasts
  - 1 egg
  - 3 tbsp cornstarch
  - 2 tbsp dry sherry
  - 3/4 tsp salt
  - 3 tbsp vegetable oil
  - 1 lb asparagus
  - 5 oz shiitake mushrooms
  - 2 tbsp ginger
  - 1 cup chicken broth
  - 1 tbsp oyster sauce
  - 1/4 tsp white pepper
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Slice chicken
    text: Slice the chicken across the grain, 1/4-inch thick.
    activeSeconds: 270
    equipment: [second cutting board]
    uses: [boneless skinless chicken breasts]
  - label: Velvet
    text: Separate the egg. Massage the white into the chicken with 2 tbsp cornstarch, 1 tbsp sherry, 1 tbsp oil and 1/2 tsp salt. Wash your hands and let it stand.
    activeSeconds: 150
    timerSeconds: 540
    equipment: [medium bowl]
    uses: [egg, 2 tbsp cornstarch, 1 tbsp dry sherry, 1 tbsp vegetable oil, 1/2 tsp salt]
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Vegetables
    text: On a clean board, trim the asparagus and cut it on a long diagonal. Stem and slice the shiitakes and sliver the ginger.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [asparagus, shiitake mushrooms, ginger]
  - label: Sauce
    text: Stir the broth with the oyster sauce, white pepper, 1 tbsp cornstarch, 1 tbsp sherry and 1/4 tsp salt.
    activeSeconds: 90
    equipment: [small bowl]
    uses:
      [
        chicken broth,
        oyster sauce,
        white pepper,
        1 tbsp cornstarch,
        1 tbsp dry sherry,
        1/4 tsp salt,
      ]
  - label: Blanch
    text: Lower the water to a bare simmer. Scatter in the chicken and stir gently until white outside but still underdone inside. Drain well.
    activeSeconds: 135
    equipment: [large pot, colander]
    dependsOn: [Velvet]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Stir-fry
    text: Heat 2 tbsp oil in a wok on high. Toss the ginger, shiitakes and asparagus until the asparagus is bright and crisp-tender.
    activeSeconds: 255
    equipment: [wok]
    batchServings: 6
    uses: [2 tbsp vegetable oil, ginger, shiitake mushrooms, asparagus]
  - label: Glaze
    text: Add the chicken and the restirred sauce. Fold until the glaze turns clear and the chicken reaches 165°F. Taste for salt and serve with the rice.
    activeSeconds: 195
    equipment: [wok]
    dependsOn: [Rice]
dishSaverNote: The chicken poaches in the sauce, which comes out cloudy instead of clear.
dishSaver:
  - label: Slice chicken
    text: Slice the chicken across the grain, 1/4-inch thick.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [boneless skinless chicken breasts]
  - label: Velvet
    text: Separate the egg. Massage the white into the chicken with the cornstarch, 1 tbsp sherry, 1 tbsp oil and 1/2 tsp salt. Wash your hands and let it stand.
    activeSeconds: 150
    timerSeconds: 600
    equipment: [medium bowl]
    uses: [egg, cornstarch, 1 tbsp dry sherry, 1 tbsp vegetable oil, 1/2 tsp salt]
  - label: Vegetables
    text: Wash the cutting board and knife in hot, soapy water. Trim the asparagus and cut it on a long diagonal. Stem and slice the shiitakes and sliver the ginger.
    activeSeconds: 390
    equipment: [cutting board]
    uses: [asparagus, shiitake mushrooms, ginger]
  - label: Stir-fry
    text: Stir-fry the ginger, shiitakes and asparagus with 1/4 tsp salt in 2 tbsp oil in a wok on high until crisp-tender. Tip them onto a dinner plate.
    activeSeconds: 270
    equipment: [wok]
    batchServings: 6
    uses: [ginger, shiitake mushrooms, asparagus, 1/4 tsp salt, 2 tbsp vegetable oil]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Poach
    text: Bring the broth, 1/2 cup water and 1 tbsp sherry to a bare simmer in the wok. Slip in the slices, let the coating set, then stir gently until 165°F.
    activeSeconds: 390
    equipment: [wok]
    batchServings: 6
    uses: [chicken broth, 1 tbsp dry sherry]
    dependsOn: [Velvet]
  - label: Glaze
    text: Add the oyster sauce, white pepper and vegetables. Bubble until the starch from the chicken thickens the broth. Taste for salt and serve with the rice.
    activeSeconds: 135
    equipment: [wok]
    uses: [oyster sauce, white pepper]
    dependsOn: [Rice]
