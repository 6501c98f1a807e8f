backdrop: { color: plum, texture: planks }
napkin: { color: butter, pattern: plain }
vessel: { type: bowl, color: white, finish: speckled }
props: [spoon, basil, lime]
layers:
  - { fill: green-curry }
  - { swirl: cream }
  - { heap: { rice: 1 }, at: [170, -140], radius: [205, 150], angle: 50 }
  - {
      scatter: { fried-tofu: 10, eggplant-half-moon: 9, red-pepper-strip: 11 },
      at: [-55, 50],
      radius: [320, 255],
      angle: 50,
      sear: 0.15,
    }
  - { scatter: { basil: 6 }, at: [-40, 40], radius: 240 }
