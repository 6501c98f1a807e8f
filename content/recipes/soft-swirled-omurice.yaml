title: Soft-Swirled Omurice
description: A glossy omelet twisted into pleats and draped over buttery ketchup rice, in a moat of mushroom gravy. Tokyo diner food at its most theatrical.
cuisine: Japanese
form: eggs
mainProtein: egg
servings: 4
signature:
  technique: The tornado omelet
  whyItWorks: Egg sets in a thin sheet where it touches the pan. Pinching that sheet with chopsticks and turning the pan winds it into pleats while liquid egg runs out to make more, so every layer cooks for only seconds and stays tender.
  flavorTags: [Custardy, Buttery, Tangy]
  flavorProfile: { savory: 4, rich: 4, bright: 2, sweet: 3, spicy: 0, herbal: 1 }
ingredients:
  - 10 eggs
  - 4 cups cooked rice, from microwave pouches
  - 8 oz cremini mushrooms
  - 1 yellow onion
  - 5 oz frozen peas
  - 6 tbsp butter
  - 6 tbsp ketchup
  - 2 tbsp soy sauce
  - 1 1/2 tbsp all-purpose flour
  - 1 1/2 cups vegetable broth
  - 1/2 tsp salt
  - 1/4 bunch parsley
quickest:
  - label: Chop
    text: Finely dice the onion, slice the mushrooms and chop the parsley.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [yellow onion, cremini mushrooms, parsley]
  - label: Mushrooms
    text: Cook the mushrooms in 2 tbsp butter in a saucepan on medium, stirring now and then, until dry and browned.
    activeSeconds: 45
    timerSeconds: 510
    equipment: [saucepan]
    uses: [cremini mushrooms, 2 tbsp butter]
  - label: Onion
    text: Soften the onion in 2 tbsp butter in a large skillet on medium-high.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large skillet]
    uses: [yellow onion, 2 tbsp butter]
  - label: Beat
    text: Beat the eggs with 1/4 tsp salt until no streak of white remains. Streaks are where an omelet tears.
    activeSeconds: 210
    equipment: [medium bowl]
    uses: [eggs, 1/4 tsp salt]
  - label: Ketchup rice
    text: Fry 4 tbsp ketchup with the onion until it darkens. Add the unheated rice, peas and 1/4 tsp salt and toss until hot. Leave on low.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [4 tbsp ketchup, cooked rice, frozen peas, 1/4 tsp salt]
  - label: Gravy
    text: Stir the flour into the mushrooms, then the broth, soy sauce and 2 tbsp ketchup. Simmer on medium-low until it coats a spoon, then turn off the heat.
    activeSeconds: 90
    timerSeconds: 420
    equipment: [saucepan]
    uses: [all-purpose flour, vegetable broth, soy sauce, 2 tbsp ketchup]
  - label: Mound
    text: Shape a dome of rice on each plate. Heat a small nonstick skillet on medium-high and cut 2 tbsp butter into one pat per person.
    activeSeconds: 180
    equipment: [second skillet]
    uses: [2 tbsp butter]
  - label: Swirl
    text: Melt a pat and add one portion of egg. When the rim sets, drag two chopsticks from opposite edges to the center. Hold them there and turn the pan.
    activeSeconds: 90
    equipment: [second skillet]
  - label: Drape
    text: When the pleats are softly set and still glossy, slide the omelet onto a dome of rice. Repeat for each plate.
    activeSeconds: 315
    prepSeconds: 315
    equipment: [second skillet]
  - label: Serve
    text: Taste the gravy for salt. Ladle it around each omelet and sprinkle with the parsley.
    activeSeconds: 60
    uses: [parsley]
    dependsOn: [Gravy]
dishSaverNote: Two large omelets are shared out, so each plate gets part of a swirl.
dishSaver:
  - label: Chop
    text: Finely dice the onion, slice the mushrooms and chop the parsley.
    activeSeconds: 360
    equipment: [cutting board]
    uses: [yellow onion, cremini mushrooms, parsley]
  - label: Mushrooms
    text: Cook the mushrooms in 2 tbsp butter in a saucepan on medium, stirring now and then, until dry and browned.
    activeSeconds: 45
    timerSeconds: 510
    equipment: [saucepan]
    uses: [cremini mushrooms, 2 tbsp butter]
  - label: Onion
    text: Soften the onion in 2 tbsp butter in a large nonstick skillet on medium-high.
    activeSeconds: 45
    timerSeconds: 210
    equipment: [large skillet]
    uses: [yellow onion, 2 tbsp butter]
  - label: Beat
    text: Beat the eggs with 1/4 tsp salt until no streak of white remains. Streaks are where an omelet tears.
    activeSeconds: 210
    equipment: [medium bowl]
    uses: [eggs, 1/4 tsp salt]
  - label: Ketchup rice
    text: Fry 4 tbsp ketchup with the onion until it darkens. Add the unheated rice, peas and 1/4 tsp salt and toss until hot. Leave on low.
    activeSeconds: 270
    equipment: [large skillet]
    uses: [4 tbsp ketchup, cooked rice, frozen peas, 1/4 tsp salt]
  - label: Gravy
    text: Stir the flour into the mushrooms, then the broth, soy sauce and 2 tbsp ketchup. Simmer on medium-low until it coats a spoon, then turn off the heat.
    activeSeconds: 90
    timerSeconds: 420
    equipment: [saucepan]
    uses: [all-purpose flour, vegetable broth, soy sauce, 2 tbsp ketchup]
  - label: Mound
    text: Shape a dome of rice on each plate. Rinse and dry the skillet and set it on medium-high.
    activeSeconds: 240
    equipment: [large skillet]
  - label: Big swirl
    text: Melt 1 tbsp butter and add half the egg. When the rim sets, drag two chopsticks from opposite edges to the center. Hold them there and turn the pan.
    activeSeconds: 135
    equipment: [large skillet]
    batchServings: 4
    uses: [1 tbsp butter]
  - label: Drape
    text: When softly set, divide the omelet with a spatula and drape it over half the domes. Repeat with 1 tbsp butter and the remaining egg, then add the parsley.
    activeSeconds: 240
    equipment: [large skillet]
    continuesBatch: true
    uses: [1 tbsp butter, parsley]
  - label: Serve
    text: Taste the gravy for salt. Ladle it around each omelet.
    activeSeconds: 45
    dependsOn: [Gravy]
