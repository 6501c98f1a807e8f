backdrop: { color: red, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, tomatoes]
layers:
  - copies: [[-50, -55, 0]]
    group:
      - { place: spanish-tortilla }
      - { place: tortilla-wedge, at: [205, 0], angle: 180, scale: 0.95 }
      - { scatter: { scallion: 16, chile-flake: 30 }, at: [-50, 0], radius: 190 }
  - {
      heap: { tomato-wedge: 2, red-pepper-strip: 1 },
      at: [70, 255],
      radius: [220, 90],
      angle: -15,
      scale: 0.9,
    }
