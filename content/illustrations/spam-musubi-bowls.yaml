backdrop: { color: aqua, texture: tiles }
napkin: { color: coral, pattern: plain }
vessel: { type: bowl, color: mustard, finish: plain }
props: [chopsticks, soy]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { row: nori-sheet, count: 2, at: [-200, -130], to: [-110, -205], angle: 50 }
  - { heap: { edamame: 1 }, at: [150, -190], radius: [155, 110], angle: 35 }
  - { heap: { pineapple: 1 }, at: [90, 235], radius: [160, 85], angle: -20, sear: 0.35 }
  - {
      row: luncheon-meat,
      count: 3,
      at: [-165, 95],
      to: [165, 10],
      angle: 75,
      fan: 14,
      scale: 1.12,
      sear: 0.35,
    }
