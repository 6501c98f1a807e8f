title: Sopa de Fideo
description: The tomato noodle soup of Mexican childhoods. Toasting the noodles makes it nutty, and beans and vegetables make it dinner.
cuisine: Mexican
form: soup
mainProtein: legume
servings: 4
ingredients:
  - 8 oz angel hair pasta
  - 1 (15 oz) can tomato sauce
  - 6 cups chicken broth, low-sodium
  - 1 (15 oz) can pinto beans, drained
  - 2 cups frozen peas and carrots
  - 1/2 white onion
  - 3 cloves garlic
  - 1 tsp ground cumin
  - 3 tbsp vegetable oil
  - 1/2 tsp salt
quickest:
  - label: Heat broth
    text: Put the broth and the peas and carrots in a large covered saucepan on high and bring to a boil.
    activeSeconds: 70
    timerSeconds: 480
    equipment: [saucepan]
    uses: [chicken broth, frozen peas and carrots]
  - label: Chop
    text: Finely chop the onion and garlic.
    activeSeconds: 140
    equipment: [cutting board]
    uses: [white onion, garlic]
  - label: Toast
    text: Break the pasta into 1-inch lengths over a large pot. Add the oil and stir on medium until most of it is golden brown.
    activeSeconds: 270
    equipment: [large pot]
    uses: [angel hair pasta, vegetable oil]
  - label: Tomato
    text: Stir in the onion, garlic and cumin until fragrant. Add the tomato sauce and salt and stir until it darkens a shade.
    activeSeconds: 150
    equipment: [large pot]
    uses: [ground cumin, tomato sauce, salt]
  - label: Simmer
    text: Pour in the hot broth with its vegetables, add the beans and simmer until the noodles are tender.
    activeSeconds: 50
    timerSeconds: 300
    equipment: [large pot]
    uses: [pinto beans]
    dependsOn: [Heat broth]
  - label: Serve
    text: Taste for salt and ladle out at once. The noodles keep drinking, so loosen second helpings with water.
    activeSeconds: 60
    equipment: [large pot]
dishSaver:
  - label: Toast
    text: Break the pasta into 1-inch lengths over a large pot. Add the oil and stir on medium until most of it is golden brown.
    activeSeconds: 270
    equipment: [large pot]
    uses: [angel hair pasta, vegetable oil]
  - label: Grate
    text: Off the heat, stir in the tomato sauce so that the noodles stop browning. Peel the onion and garlic and grate them in.
    activeSeconds: 150
    equipment: [large pot]
    uses: [tomato sauce, white onion, garlic]
  - label: Tomato
    text: Add the cumin and salt and stir on medium until the sauce darkens and the onion smells sweet.
    activeSeconds: 150
    equipment: [large pot]
    uses: [ground cumin, salt]
  - label: Boil
    text: Add the broth, beans and peas and carrots. Turn the heat to high and bring to a boil, stirring now and then.
    activeSeconds: 70
    timerSeconds: 480
    equipment: [large pot]
    uses: [chicken broth, pinto beans, frozen peas and carrots]
  - label: Simmer
    text: Simmer on medium until the noodles are tender.
    activeSeconds: 10
    timerSeconds: 150
    equipment: [large pot]
  - label: Serve
    text: Taste for salt and ladle out at once. The noodles keep drinking, so loosen second helpings with water.
    activeSeconds: 60
    equipment: [large pot]
