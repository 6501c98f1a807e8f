napkin: { color: sage, pattern: windowpane, angle: 95, scale: 0.92 }
layers:
  - copies: [[-40, 0, -5]]
    scale: 1.05
    group:
      - { place: calendar }
      - { place: tomato-slice, at: [-192, -56], scale: 0.42 }
      - { place: broccoli, at: [0, -56], angle: -90, scale: 0.55 }
      - { place: lemon-slice, at: [192, -56], scale: 0.55 }
      - { place: shrimp, at: [-96, 40], scale: 0.5 }
      - { place: jammy-egg, at: [96, 40], angle: -60, scale: 0.48 }
      - { place: basil, at: [-192, 136], angle: -40, scale: 0.65 }
      - { place: mushroom, at: [0, 136], scale: 0.7 }
  - { place: pencil, at: [335, 20], angle: 105 }
