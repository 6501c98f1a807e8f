title: Vegetable Japchae
description: Bouncy sweet potato noodles glossed with soy and sesame and tangled with a rainbow of vegetables. As good at room temperature as it is hot.
cuisine: Korean
form: noodles
mainProtein: vegetable
servings: 4
ingredients:
  - 12 oz sweet potato noodles
  - 8 oz shiitake mushrooms
  - 2 carrots
  - 1 red bell pepper
  - 1 yellow onion
  - 5 oz baby spinach
  - 3 cloves garlic
  - 5 tbsp soy sauce
  - 3 tbsp brown sugar
  - 3 tbsp toasted sesame oil
  - 2 tbsp vegetable oil
  - 1/4 tsp salt
  - 2 tbsp sesame seeds
substitutions:
  - { replace: soy sauce, with: [tamari] }
quickest:
  - label: Boil water
    text: Put a large covered pot of water over high heat.
    activeSeconds: 40
    timerSeconds: 480
    equipment: [large pot]
  - label: Slice
    text: Cut the carrots into matchsticks. Stem the shiitakes and slice them thinly, along with the bell pepper and onion.
    activeSeconds: 570
    equipment: [cutting board]
    uses: [carrots, shiitake mushrooms, red bell pepper, yellow onion]
  - label: Mushrooms
    text: Heat the vegetable oil in a large skillet on medium-high. Add the shiitakes and onion and let them brown.
    activeSeconds: 90
    timerSeconds: 210
    equipment: [large skillet]
    batchServings: 8
    uses: [vegetable oil, shiitake mushrooms, yellow onion]
  - label: Noodles
    text: Boil the noodles until clear and chewy.
    activeSeconds: 20
    timerSeconds: 420
    equipment: [large pot]
    uses: [sweet potato noodles]
  - label: Sauce
    text: Grate the garlic into a large bowl and stir in the soy sauce, brown sugar and sesame oil.
    activeSeconds: 135
    equipment: [large bowl]
    uses: [garlic, soy sauce, brown sugar, toasted sesame oil]
  - label: Vegetables
    text: Add the carrots, bell pepper and salt to the skillet and toss until barely tender. Wilt in the spinach.
    activeSeconds: 225
    equipment: [large skillet]
    uses: [carrots, red bell pepper, salt, baby spinach]
  - label: Toss
    text: Drain the noodles and snip them a few times. Toss in the sauce until it is absorbed and taste for salt, then add the vegetables and sesame seeds.
    activeSeconds: 180
    equipment: [large bowl, colander]
    uses: [sesame seeds]
    dependsOn: [Noodles]
dishSaverNote: The vegetables steam under the noodles instead of being stir-fried, so they are softer.
dishSaver:
  - label: Soak
    text: Cover the noodles with warm water in a large pot and leave them until they bend.
    activeSeconds: 45
    timerSeconds: 600
    equipment: [large pot]
    uses: [sweet potato noodles]
  - label: Slice
    text: Cut the carrots into thick matchsticks. Stem and slice the shiitakes, slice the bell pepper and onion and mince the garlic.
    activeSeconds: 600
    equipment: [cutting board]
    uses: [carrots, shiitake mushrooms, red bell pepper, yellow onion, garlic]
  - label: Layer
    text: Lift out the noodles and empty the pot. Add the vegetable oil, cut vegetables and salt, then the noodles, soy sauce, brown sugar and 1 cup water.
    activeSeconds: 135
    equipment: [large pot]
    uses: [vegetable oil, salt, soy sauce, brown sugar]
  - label: Steam
    text: Cover and cook on medium, turning the noodles once, until they are clear and tender.
    activeSeconds: 20
    timerSeconds: 720
    equipment: [large pot]
  - label: Toss
    text: Add the spinach and toss on high until the pot is dry, then taste for salt. Stir in the sesame oil and sesame seeds.
    activeSeconds: 150
    equipment: [large pot]
    uses: [baby spinach, toasted sesame oil, sesame seeds]
