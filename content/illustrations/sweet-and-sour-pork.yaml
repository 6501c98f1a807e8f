backdrop: { color: aqua, texture: planks }
napkin: { color: coral, pattern: gingham }
vessel: { type: platter, color: navy, finish: reactive, angle: 18 }
props: [chopsticks, soy]
layers:
  - { heap: { rice: 1 }, at: [-265, 0], radius: [160, 245] }
  - {
      heap: { fried-chicken: 1 },
      at: [95, 0],
      radius: [315, 285],
      scale: 0.85,
      coat: sweet-and-sour,
    }
  - { scatter: { fried-chicken: 9 }, at: [95, 0], radius: [280, 250], scale: 0.85, color: 0xf49850 }
  - {
      scatter: { pineapple: 9, green-pepper-dice: 11, red-pepper-dice: 4 },
      at: [95, 0],
      radius: [300, 270],
      scale: 1.2,
      sear: 0.1,
    }
