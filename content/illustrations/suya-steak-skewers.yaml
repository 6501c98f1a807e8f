backdrop: { color: mustard, texture: terrazzo }
napkin: { color: charcoal, pattern: windowpane }
vessel: { type: platter, color: white, finish: reactive, angle: -20 }
props: [lime, peanuts]
layers:
  - { row: plantain, count: 6, at: [-250, 205], to: [130, 265], angle: 70 }
  - { row: tomato-wedge, count: 4, at: [-170, -255], to: [200, -245], angle: 160 }
  - copies: [[0, -125, 2], [10, -5, 0], [0, 115, -2]]
    group:
      - { place: skewer, scale: 1.3 }
      - {
          row: beef-strip,
          count: 16,
          at: [-270, 0],
          to: [270, 0],
          angle: 85,
          scale: 0.76,
          sear: 0.12,
        }
      - { scatter: { crushed-peanut: 44 }, radius: [290, 45] }
  - { scatter: { red-onion-ring: 4 }, at: [270, 190], radius: [120, 80] }
  - { place: lime-wedge, at: [-320, -170], angle: 130, scale: 0.9 }
