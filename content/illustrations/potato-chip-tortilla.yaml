backdrop: { color: red, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, tomatoes]
layers:
  - copies: [[-30, -70, 125]]
    group:
      - { place: spanish-tortilla }
      - { place: tortilla-wedge, at: [172, 0], angle: 180, scale: 0.95 }
      - { scatter: { chive: 44, chile-flake: 30 }, radius: 240 }
  - {
      heap: { tomato-wedge: 2, red-pepper-strip: 1 },
      at: [160, 210],
      radius: [200, 100],
      angle: -38,
      scale: 0.9,
    }
