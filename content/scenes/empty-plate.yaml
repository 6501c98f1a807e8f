napkin: { color: sage, pattern: plain, angle: 95, scale: 0.92 }
layers:
  - { place: rimmed-plate, scale: 1.08 }
  - { place: fork, at: [-290, 0], angle: -90, scale: 0.8 }
  - { place: knife, at: [290, 0], angle: -90, scale: 0.8 }
  - { scatter: { crushed-peanut: 9 }, at: [-30, 30], radius: 110 }
  - { place: pea, at: [60, -40], scale: 1.2 }
