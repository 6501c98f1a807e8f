backdrop: { color: aqua, texture: tiles }
napkin: { color: coral, pattern: plain }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, yogurt]
layers:
  - { heap: { lettuce-shred: 1 }, at: [-215, 190], radius: 135 }
  - copies: [[-40, -170, -14], [10, -10, -14], [60, 150, -14]]
    group:
      - { pour: melted-cheese, at: [0, -40], radius: [250, 95] }
      - { place: folded-tortilla, angle: 180, scale: 1.25, color: 0xf8cc68, sear: 0.4 }
      - {
          row: black-bean,
          count: 13,
          at: [-220, 10],
          to: [220, 10],
          curve: 125,
          fan: 500,
          scale: 1.2,
        }
      - { row: black-bean, count: 11, at: [-200, 0], to: [200, 0], curve: 95, fan: 700, scale: 1.2 }
      - {
          place: folded-tortilla,
          at: [0, 28],
          angle: 180,
          scale: 1.15,
          color: 0xfbd678,
          sear: 0.35,
        }
  - { place: dollop, at: [265, -130], scale: 0.9 }
  - copies: [[-255, -150, 0]]
    scale: 0.8
    group:
      - { place: ramekin }
      - { pour: salsa-verde, radius: 72 }
