title: Coconut Shrimp Noodle Soup
description: A gentle cousin of laksa from the cupboard and freezer, with rice noodles, shrimp and green beans in golden coconut broth.
cuisine: Indonesian
form: soup
mainProtein: shellfish
servings: 4
ingredients:
  - 1 lb frozen shrimp, bought peeled and deveined
  - 8 oz rice vermicelli
  - 8 oz frozen green beans
  - 1 (13.5 oz) can coconut milk
  - 4 cups chicken broth, low-sodium
  - 4 cloves garlic
  - 4 tsp curry powder, mild
  - 1 tsp ground ginger
  - 3 tbsp fish sauce
  - 1 tbsp tamarind paste, the pourable kind
  - 2 tsp brown sugar
  - 1 tbsp vegetable oil
quickest:
  - label: Kettle
    text: Fill the kettle and bring it to a boil.
    activeSeconds: 20
    timerSeconds: 300
    equipment: [kettle]
  - label: Spices
    text: Grate the garlic into a large pot. Add the oil, curry powder and ginger and stir on medium until fragrant.
    activeSeconds: 180
    equipment: [large pot]
    uses: [garlic, vegetable oil, curry powder, ground ginger]
  - label: Broth
    text: Add the broth, coconut milk, green beans, fish sauce and brown sugar. Cover and bring to a simmer on high.
    activeSeconds: 75
    timerSeconds: 390
    equipment: [large pot]
    uses: [chicken broth, coconut milk, frozen green beans, fish sauce, brown sugar]
  - label: Shrimp
    text: Add the shrimp, still frozen. Once it bubbles again, simmer gently until pink, curled and opaque in the middle.
    activeSeconds: 30
    timerSeconds: 360
    equipment: [large pot]
    uses: [frozen shrimp]
  - label: Soak
    text: Cover the vermicelli with boiling water in a large bowl and soak until tender.
    activeSeconds: 30
    timerSeconds: 210
    equipment: [large bowl]
    uses: [rice vermicelli]
    dependsOn: [Kettle]
  - label: Drain
    text: Drain the noodles and divide them among deep bowls.
    activeSeconds: 60
    equipment: [colander, large bowl]
  - label: Serve
    text: Stir the tamarind paste into the soup and taste for salt and sourness. Ladle it over the noodles.
    activeSeconds: 75
    equipment: [large pot]
    uses: [tamarind paste]
dishSaverNote: The noodles cook in the broth, which turns a little thicker.
dishSaver:
  - label: Spices
    text: Grate the garlic into a large pot. Add the oil, curry powder and ginger and stir on medium until fragrant.
    activeSeconds: 180
    equipment: [large pot]
    uses: [garlic, vegetable oil, curry powder, ground ginger]
  - label: Broth
    text: Add the broth, coconut milk, green beans, fish sauce, brown sugar and 2 cups water. Cover and bring to a simmer on high.
    activeSeconds: 85
    timerSeconds: 510
    equipment: [large pot]
    uses: [chicken broth, coconut milk, frozen green beans, fish sauce, brown sugar]
  - label: Shrimp
    text: Add the shrimp, still frozen. Cook until they start to turn pink and the broth bubbles again.
    activeSeconds: 30
    timerSeconds: 180
    equipment: [large pot]
    uses: [frozen shrimp]
  - label: Noodles
    text: Push in the vermicelli. Simmer gently until it is tender and the shrimp are opaque in the middle.
    activeSeconds: 30
    timerSeconds: 150
    equipment: [large pot]
    uses: [rice vermicelli]
  - label: Serve
    text: Stir in the tamarind paste and taste for salt and sourness. Serve at once, before the noodles drink the broth.
    activeSeconds: 90
    equipment: [large pot]
    uses: [tamarind paste]
