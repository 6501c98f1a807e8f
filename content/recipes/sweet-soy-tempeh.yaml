title: Sweet Soy Tempeh and Green Beans
description: Tempe orek, the Javanese lunch-counter staple. Nutty batons of tempeh are fried hard, then candied with shallots and a tart edge of tamarind.
cuisine: Indonesian
form: stir-fry
mainProtein: tofu
servings: 4
ingredients:
  - 1 lb tempeh
  - 12 oz green beans, bought trimmed
  - 2 shallots
  - 3 cloves garlic
  - 2 Fresno chiles, at the table
  - 3 tbsp tamari
  - 4 tbsp brown sugar
  - 1 tbsp tamarind paste, the pourable kind
  - 5 tbsp vegetable oil
  - 1/4 tsp salt
  - 4 cups cooked rice, from microwave pouches
quickest:
  - label: Cut tempeh
    text: Heat the oil in a large skillet on medium-high while you cut the tempeh into short, pencil-thick batons.
    activeSeconds: 170
    equipment: [cutting board, large skillet]
    uses: [vegetable oil, tempeh]
  - label: Fry tempeh
    text: Add the tempeh and salt and fry, tossing twice, until deep gold and crisp.
    activeSeconds: 25
    timerSeconds: 420
    equipment: [large skillet]
    batchServings: 6
    uses: [tempeh, salt]
  - label: Beans
    text: Snap the beans in half into a bowl. Add 2 tbsp water, cover and microwave until crisp-tender.
    activeSeconds: 90
    timerSeconds: 210
    equipment: [microwave, medium bowl]
    uses: [green beans]
  - label: Slice
    text: Thinly slice the shallots and garlic. Slice the chiles and keep them apart.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [shallots, garlic, Fresno chiles]
  - label: Rice
    text: Take out the beans and microwave the vented rice pouches until hot.
    activeSeconds: 25
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Aromatics
    text: Push the tempeh to the side and fry the shallots and garlic until soft and fragrant.
    activeSeconds: 135
    equipment: [large skillet]
    uses: [shallots, garlic]
  - label: Candy
    text: Add the tamari, brown sugar, tamarind and 1/4 cup water. When it foams, add the drained beans and toss until sticky. Serve with the rice. Pass the chiles at the table.
    activeSeconds: 240
    equipment: [large skillet]
    uses: [tamari, brown sugar, tamarind paste, Fresno chiles]
    dependsOn: [Rice]
dishSaverNote: The tempeh is braised before it is fried, so it is tender instead of crisp.
dishSaver:
  - label: Slice
    text: Cut the tempeh into finger-size batons. Slice the shallots and garlic. Slice the chiles and keep them apart.
    activeSeconds: 330
    equipment: [cutting board]
    uses: [tempeh, shallots, garlic, Fresno chiles]
  - label: Braise
    text: Put the tempeh, shallots and garlic in a large nonstick skillet with the tamari, brown sugar, tamarind and 1 1/4 cups water. Boil until half the liquid is gone.
    activeSeconds: 75
    timerSeconds: 480
    equipment: [large skillet]
    uses: [tamari, brown sugar, tamarind paste]
  - label: Beans
    text: Stir in the beans and salt and keep boiling until the skillet is almost dry.
    activeSeconds: 25
    timerSeconds: 330
    equipment: [large skillet]
    uses: [green beans, salt]
  - label: Rice
    text: Microwave the vented rice pouches until hot.
    activeSeconds: 20
    timerSeconds: 180
    equipment: [microwave]
    uses: [cooked rice]
  - label: Caramelize
    text: Add the oil and fry on medium, turning gently, until the tempeh is mahogany at the edges. Lift it out of the oil onto the rice with the beans. Pass the chiles at the table.
    activeSeconds: 300
    equipment: [large skillet]
    batchServings: 6
    uses: [vegetable oil, Fresno chiles]
    dependsOn: [Rice]
