title: Loaded Baked Potatoes
description: The microwave makes russets fluffy in minutes. Fill them with bacon, broccoli, melting cheddar and cold sour cream.
cuisine: American
form: bowl
mainProtein: pork
servings: 4
ingredients:
  - 2 1/4 lb russet potatoes, one per person
  - 6 slices bacon
  - 12 oz broccoli florets
  - 5 oz shredded cheddar
  - 1/2 cup sour cream
  - 3 scallions
  - 2 tbsp butter
  - 1/2 tsp salt
substitutions:
  - { replace: butter, with: [] }
  - { replace: sour cream, with: [Greek yogurt] }
quickest:
  - label: Microwave
    text: Scrub the potatoes and prick them all over. Microwave on a dinner plate, turning once, until a knife slides into the center.
    activeSeconds: 90
    timerSeconds: 840
    equipment: [microwave]
    uses: [russet potatoes]
  - label: Cut
    text: Slice the scallions and move them off the board. Cut the broccoli into small bites, then the bacon into 1/2-inch strips. Wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [scallions, broccoli florets, bacon]
  - label: Bacon
    text: Fry the bacon in a large skillet on medium-low, stirring now and then, until crisp. Spoon it onto paper towels.
    activeSeconds: 30
    timerSeconds: 660
    equipment: [large skillet]
    uses: [bacon]
  - label: Broccoli
    text: Put the broccoli and 1/2 cup water in a saucepan. Cover and steam on medium-low until just tender. Drain against the lid and keep it covered.
    activeSeconds: 40
    timerSeconds: 540
    equipment: [saucepan]
    uses: [broccoli florets]
  - label: Fluff
    text: Split the potatoes and fork the butter and salt into their flesh. Cover with the cheddar and microwave until it melts.
    activeSeconds: 110
    timerSeconds: 60
    equipment: [microwave]
    uses: [butter, salt, shredded cheddar]
  - label: Load
    text: Pile on the broccoli, sour cream, bacon and scallions.
    activeSeconds: 70
    equipment: [large skillet, saucepan]
    uses: [sour cream, scallions]
    dependsOn: [Fluff]
dishSaver:
  - label: Microwave
    text: Scrub the potatoes and prick them all over. Microwave on a dinner plate, turning once, until a knife slides into the center.
    activeSeconds: 90
    timerSeconds: 840
    equipment: [microwave]
    uses: [russet potatoes]
  - label: Cut
    text: Slice the scallions and move them off the board. Cut the broccoli into small bites, then the bacon into 1/2-inch strips. Wash your hands.
    activeSeconds: 210
    equipment: [cutting board]
    uses: [scallions, broccoli florets, bacon]
  - label: Bacon
    text: Fry the bacon in a large skillet on medium, stirring now and then, until crisp.
    activeSeconds: 30
    timerSeconds: 450
    equipment: [large skillet]
    uses: [bacon]
  - label: Broccoli
    text: Spoon the bacon onto paper towels and pour off most of the fat. Add the broccoli, then 1/4 cup water. Cover and steam until tender.
    activeSeconds: 70
    timerSeconds: 240
    equipment: [large skillet]
    uses: [broccoli florets]
  - label: Fluff
    text: Split the potatoes and fork the butter and salt into their flesh. Cover with the cheddar and microwave until it melts.
    activeSeconds: 110
    timerSeconds: 60
    equipment: [microwave]
    uses: [butter, salt, shredded cheddar]
  - label: Load
    text: Pile on the broccoli, sour cream, bacon and scallions.
    activeSeconds: 70
    equipment: [large skillet]
    uses: [sour cream, scallions]
    dependsOn: [Fluff]
