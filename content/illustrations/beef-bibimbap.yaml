backdrop: { color: sand, texture: tiles }
napkin: { color: teal, pattern: windowpane }
vessel: { type: bowl, color: charcoal, finish: speckled }
props: [spoon, chopsticks]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { heap: { ground-beef: 1 }, at: [0, 220], radius: [180, 125] }
  - { heap: { wilted-spinach: 1 }, at: [-220, 10], radius: [120, 170] }
  - { heap: { carrot-shred: 1 }, at: [-20, -220], radius: [170, 120] }
  - { heap: { bean-sprout: 1 }, at: [220, -20], radius: [115, 165] }
  - { place: fried-egg, scale: 1.1 }
  - { pour: red-chile, at: [175, -195], radius: 48 }
