backdrop: { color: coral, texture: planks }
napkin: { color: white, pattern: windowpane }
vessel: { type: plate, color: aqua, finish: speckled }
props: [fork, scallions]
layers:
  - copies: [[-150, -35, 105], [150, 35, 105]]
    group:
      - { place: baked-potato, scale: 1.15 }
      - { pour: cheddar, radius: [160, 80] }
      - { scatter: { broccoli: 5 }, radius: [190, 85], scale: 0.55 }
      - { place: dollop, scale: 0.75 }
      - { scatter: { bacon: 9, scallion: 10 }, radius: [160, 80] }
  - { row: broccoli, count: 2, at: [40, -285], to: [130, -260], scale: 0.7 }
  - { row: broccoli, count: 2, at: [-130, 260], to: [-40, 285], scale: 0.7 }
