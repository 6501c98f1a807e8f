backdrop: { color: coral, texture: linen }
napkin: { color: navy, pattern: ticking }
vessel: { type: platter, color: denim, finish: speckled, angle: -12 }
props: [lime, tomatoes]
layers:
  - copies: [[-200, 15, -12], [205, 15, 14]]
    scale: 1.5
    group:
      - { place: arepa, at: [0, -35] }
      - { heap: { black-bean: 1 }, at: [0, -60], radius: [128, 95], scale: 0.8 }
      - { place: tomato-slice, at: [-55, -60], scale: 0.65 }
      - { row: avocado-slice, count: 3, at: [5, -75], to: [75, -50], angle: -70, scale: 0.7 }
      - {
          scatter: { shredded-cheddar: 22 },
          at: [0, -45],
          radius: [115, 35],
          color: 0xfdf4dc,
          scale: 0.7,
        }
      - { place: arepa, at: [0, 65], scale: 0.88 }
