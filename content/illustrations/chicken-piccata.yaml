backdrop: { color: olive, texture: terrazzo }
napkin: { color: sky, pattern: gingham }
vessel: { type: plate, color: navy, finish: speckled }
props: [bread, lemon]
layers:
  - { pour: lemon-butter, at: [30, 45], radius: [310, 275] }
  - { heap: { wilted-spinach: 1 }, at: [-165, -185], radius: [185, 120], angle: -38 }
  - {
      row: chicken-cutlet,
      count: 2,
      at: [-30, -35],
      to: [85, 180],
      angle: -28,
      scale: 1.08,
      immersion: 0,
    }
  - { row: lemon-slice, count: 3, at: [-90, 130], to: [190, -50], sear: 0.2, scale: 0.9 }
  - { scatter: { caper: 28, black-pepper: 50 }, at: [35, 60], radius: [280, 240] }
