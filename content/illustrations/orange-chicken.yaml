backdrop: { color: sand, texture: plaster }
napkin: { color: peach, pattern: plain }
vessel: { type: plate, color: teal, finish: speckled }
props: [chopsticks, garlic]
layers:
  - { heap: { rice: 1 }, at: [150, -160], radius: [205, 155], angle: 40 }
  - { row: snap-pea, count: 7, at: [-285, -60], to: [-80, -265], angle: 40, fan: 40, scale: 1.1 }
  - {
      heap: { fried-chicken: 1 },
      at: [-15, 100],
      radius: [290, 220],
      angle: 10,
      scale: 1.05,
      coat: amber-glaze,
    }
  - {
      scatter: { fried-chicken: 6 },
      at: [-15, 100],
      radius: [220, 150],
      scale: 1.05,
      coat: carrot-ginger,
    }
  - { scatter: { zest: 36 }, at: [-15, 100], radius: [250, 180], color: 0xffb030 }
  - { place: orange-wedge, at: [275, 60], angle: -80 }
