title: Gado-Gado with Peanut Sauce
description: Warm potatoes, jammy eggs and crisp vegetables around a pool of Javanese peanut sauce that is sweet, salty and sharp with lime.
cuisine: Indonesian
form: salad
mainProtein: egg
servings: 4
ingredients:
  - 1 1/4 lb baby potatoes
  - 6 eggs
  - 8 oz green beans, bought trimmed
  - 6 oz bean sprouts
  - 1 English cucumber
  - 2/3 cup peanut butter
  - 3 tbsp tamari
  - 3 tbsp brown sugar
  - 1 tbsp sambal oelek, at the table
  - 1 clove garlic
  - 2 limes
  - 1 tbsp salt, for the cooking water
quickest:
  - label: Egg water
    text: Bring a covered saucepan of water to a boil.
    activeSeconds: 30
    timerSeconds: 360
    equipment: [saucepan]
  - label: Halve
    text: Halve the potatoes, quartering any that are bigger than an egg.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [baby potatoes]
  - label: Potatoes
    text: Put the potatoes and salt in a large pot with water to cover by 1 inch. Cover, bring to a boil and cook until almost tender.
    activeSeconds: 40
    timerSeconds: 840
    equipment: [large pot]
    uses: [baby potatoes, salt]
  - label: Slice
    text: Slice the cucumber thickly, mince the garlic and halve the limes.
    activeSeconds: 135
    equipment: [cutting board]
    uses: [English cucumber, garlic, limes]
  - label: Eggs
    text: Lower the eggs into the saucepan and boil gently for set whites and jammy yolks.
    activeSeconds: 30
    timerSeconds: 420
    equipment: [saucepan]
    uses: [eggs]
  - label: Sauce
    text: Whisk the peanut butter, tamari, brown sugar, garlic and lime juice with 1/2 cup hot water until pourable. It should taste sweet, salty and sharp.
    activeSeconds: 225
    equipment: [medium bowl]
    uses: [peanut butter, tamari, brown sugar, garlic, limes]
  - label: Peel
    text: Cool the eggs under cold running water, then peel them.
    activeSeconds: 270
    prepSeconds: 200
    equipment: [saucepan]
  - label: Beans
    text: Add the beans to the potatoes and boil until crisp-tender.
    activeSeconds: 15
    timerSeconds: 180
    equipment: [large pot]
    uses: [green beans]
  - label: Sprouts
    text: Stir in the bean sprouts, let the water return to a boil and drain everything.
    activeSeconds: 90
    equipment: [large pot, colander]
    uses: [bean sprouts]
  - label: Serve
    text: Arrange the cooked vegetables, cucumber and halved eggs in piles and spoon on plenty of sauce. Pass the sambal at the table.
    activeSeconds: 135
    uses: [sambal oelek]
dishSaver:
  - label: Halve
    text: Halve the potatoes, quartering any that are bigger than an egg.
    activeSeconds: 120
    equipment: [cutting board]
    uses: [baby potatoes]
  - label: Potatoes
    text: Put the potatoes and salt in a large pot with 1 inch of water. Cover, bring to a boil and cook until a knife goes halfway in.
    activeSeconds: 45
    timerSeconds: 600
    equipment: [large pot]
    uses: [baby potatoes, salt]
  - label: Slice
    text: Slice the cucumber thickly, mince the garlic and halve the limes.
    activeSeconds: 135
    equipment: [cutting board]
    uses: [English cucumber, garlic, limes]
  - label: Sauce
    text: Whisk the peanut butter, tamari, brown sugar, garlic and lime juice with 1/2 cup hot water until pourable. It should taste sweet, salty and sharp.
    activeSeconds: 225
    equipment: [medium bowl]
    uses: [peanut butter, tamari, brown sugar, garlic, limes]
  - label: Steam
    text: Rest the beans and the eggs in their shells on top of the potatoes. Cover and steam until the beans are tender.
    activeSeconds: 40
    timerSeconds: 390
    equipment: [large pot]
    uses: [green beans, eggs]
  - label: Sprouts
    text: Add the bean sprouts and cover until they wilt. Drain against the lid, divide the vegetables among plates and cool the eggs under the tap.
    activeSeconds: 210
    equipment: [large pot]
    uses: [bean sprouts]
  - label: Serve
    text: Peel and halve the eggs. Add them to the plates with the cucumber and spoon on plenty of sauce. Pass the sambal at the table.
    activeSeconds: 240
    uses: [sambal oelek]
