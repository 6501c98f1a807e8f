backdrop: { color: sky, texture: planks }
napkin: { color: cream, pattern: plain }
vessel: { type: plate, color: charcoal, finish: speckled }
props: [chopsticks, sesame]
layers:
  - { heap: { rice: 1 }, at: [-185, -135], radius: [185, 145], angle: -50 }
  - { heap: { daikon-cube: 1 }, at: [90, -255], radius: [125, 85], angle: 15 }
  - {
      heap: { fried-chicken: 1 },
      at: [40, 85],
      radius: [305, 245],
      angle: -20,
      coat: red-chile,
      sear: 0.1,
      color: 0xfcc860,
    }
  - { scatter: { sesame: 170 }, at: [40, 85], radius: [280, 220], angle: -20 }
