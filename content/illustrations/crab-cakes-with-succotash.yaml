backdrop: { color: sky, texture: linen }
napkin: { color: coral, pattern: ticking }
vessel: { type: plate, color: navy, finish: speckled }
props: [fork, lemon]
layers:
  - { heap: { corn: 7, lima-bean: 2 }, radius: 335 }
  - { scatter: { tomato-half: 13 }, radius: 340 }
  - { row: crab-cake, count: 2, at: [-115, -75], to: [125, 55], scale: 1.05 }
  - { scatter: { basil: 6 }, radius: 320, scale: 0.8 }
  - { place: lemon-wedge, at: [-140, 245], angle: 30 }
