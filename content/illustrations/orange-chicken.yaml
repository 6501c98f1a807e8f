backdrop: { color: sand, texture: plaster }
napkin: { color: peach, pattern: plain }
vessel: { type: plate, color: teal, finish: reactive }
props: [chopsticks, garlic]
layers:
  - { heap: { rice: 1 }, at: [150, -160], radius: [205, 155], angle: 40 }
  - { row: snap-pea, count: 6, at: [-285, -60], to: [-80, -265], angle: 40, fan: 40, scale: 1.1 }
  - { pour: teriyaki, at: [-35, 115], radius: [245, 195], angle: 10 }
  - {
      heap: { glazed-nugget: 1 },
      at: [-35, 100],
      radius: [270, 215],
      angle: 10,
      scale: 1.05,
      sear: 0.38,
      immersion: 0,
    }
  - { scatter: { zest: 16 }, at: [-35, 100], radius: [220, 160], scale: 1.3 }
  - { row: orange-wedge, count: 2, at: [265, 55], to: [225, 175], angle: -55, fan: 30, scale: 1.2 }
