backdrop: { color: aqua, texture: planks }
napkin: { color: coral, pattern: gingham }
vessel: { type: platter, color: navy, finish: reactive, angle: 18 }
props: [chopsticks, soy]
layers:
  - { pour: red-chile, at: [105, 0], radius: [270, 250] }
  - { heap: { rice: 1 }, at: [-275, 0], radius: [160, 245] }
  - {
      heap: { glazed-nugget: 1 },
      at: [105, 0],
      radius: [290, 265],
      color: 0xf8843c,
      sear: 0.35,
      immersion: 0,
    }
  - { scatter: { glazed-nugget: 7 }, at: [105, 0], radius: [240, 220], color: 0xfca848, sear: 0.45 }
  - {
      scatter: { green-pepper-strip: 6, red-pepper-strip: 3 },
      at: [105, 0],
      radius: [290, 260],
      scale: 1.05,
      immersion: 0,
    }
  - {
      scatter: { pineapple: 6 },
      at: [105, 0],
      radius: [270, 240],
      scale: 1.4,
      sear: 0,
      immersion: 0,
    }
