title: Albóndigas Soup
description: Tender beef and rice meatballs with a little mint, poached in a light tomato broth with carrots and zucchini.
cuisine: Mexican
form: soup
mainProtein: beef
servings: 4
ingredients:
  - 1 lb ground beef
  - 2 cups cooked rice, from microwave pouches
  - 1 egg
  - 4 sprigs mint
  - 1 1/2 tsp ground cumin
  - 1 tsp garlic powder
  - 1/2 white onion
  - 2 carrots
  - 1 zucchini
  - 1 (8 oz) can tomato sauce
  - 5 cups chicken broth, low-sodium
  - 1 lime
  - 1 tbsp vegetable oil
  - 1 1/4 tsp salt
quickest:
  - label: Heat broth
    text: Bring the broth to a simmer in a covered saucepan on medium-high.
    activeSeconds: 40
    timerSeconds: 420
    equipment: [saucepan]
    uses: [chicken broth]
  - label: Chop
    text: Chop the onion and the mint leaves. Thinly slice the carrots, cut the zucchini into half-moons and quarter the lime.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [white onion, mint, carrots, zucchini, lime]
  - label: Soften
    text: Cook the onion and carrots in the oil in a large pot on medium-high until the onion is translucent.
    activeSeconds: 40
    timerSeconds: 150
    equipment: [large pot]
    uses: [vegetable oil]
  - label: Mix
    text: In a large bowl, mix the beef, egg, mint, cumin, garlic powder, 3/4 tsp salt and half the rice, unheated. Wash your hands.
    activeSeconds: 130
    equipment: [large bowl]
    uses: [ground beef, egg, ground cumin, garlic powder, 3/4 tsp salt, 1 cup cooked rice]
  - label: Broth
    text: Add the tomato sauce, hot broth and 1/2 tsp salt to the pot and let it simmer on medium.
    activeSeconds: 40
    timerSeconds: 180
    equipment: [large pot]
    uses: [tomato sauce, 1/2 tsp salt]
    dependsOn: [Heat broth]
  - label: Shape
    text: Roll five meatballs per person, slipping each into the soup as you go. Wash your hands.
    activeSeconds: 240
    equipment: [large bowl]
  - label: Poach
    text: Add the zucchini, cover and simmer gently until the meatballs are firm and 160°F inside.
    activeSeconds: 20
    timerSeconds: 480
    equipment: [large pot]
  - label: Serve
    text: Crumble in the remaining rice and let it heat through. Taste for salt and serve with the lime.
    activeSeconds: 100
    equipment: [large pot]
    uses: [1 cup cooked rice]
dishSaver:
  - label: Chop
    text: Chop the onion and the mint leaves. Thinly slice the carrots, cut the zucchini into half-moons and quarter the lime.
    activeSeconds: 270
    equipment: [cutting board]
    uses: [white onion, mint, carrots, zucchini, lime]
  - label: Soften
    text: Cook the onion and carrots in the oil in a large pot on medium-high until the onion is translucent.
    activeSeconds: 40
    timerSeconds: 150
    equipment: [large pot]
    uses: [vegetable oil]
  - label: Broth
    text: Add the tomato sauce, broth and 1/2 tsp salt. Cover and bring to a boil on high.
    activeSeconds: 50
    timerSeconds: 420
    equipment: [large pot]
    uses: [tomato sauce, chicken broth, 1/2 tsp salt]
  - label: Shape
    text: In a large bowl, mix the beef, egg, mint, cumin, garlic powder, 3/4 tsp salt and half the rice, unheated. Roll five meatballs per person. Wash your hands.
    activeSeconds: 370
    equipment: [large bowl]
    uses: [ground beef, egg, ground cumin, garlic powder, 3/4 tsp salt, 1 cup cooked rice]
  - label: Poach
    text: Spoon the meatballs into the soup and add the zucchini. Cover and simmer on medium-low until the meatballs are firm and 160°F inside.
    activeSeconds: 60
    timerSeconds: 570
    equipment: [large pot]
  - label: Serve
    text: Crumble in the remaining rice and let it heat through. Taste for salt and serve with the lime.
    activeSeconds: 100
    equipment: [large pot]
    uses: [1 cup cooked rice]
