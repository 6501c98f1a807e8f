backdrop: { color: coral, texture: planks }
napkin: { color: teal, pattern: ticking }
vessel: { type: platter, color: forest, finish: reactive, angle: 15 }
props: [lime]
layers:
  - { heap: { rice: 1 }, at: [-150, -205], radius: [190, 100], angle: -12 }
  - { row: cucumber, count: 6, at: [-230, 215], to: [170, 245] }
  - copies: [[0, -95, 3], [10, 15, 0], [0, 125, -3]]
    group:
      - { place: skewer, scale: 1.25 }
      - {
          row: chicken-strip,
          count: 3,
          at: [-160, 0],
          to: [160, 0],
          scale: 1.55,
          color: 0xfcd068,
          sear: 0.4,
        }
  - { place: ramekin, at: [180, -205] }
  - { pour: peanut, at: [180, -205], radius: 72 }
