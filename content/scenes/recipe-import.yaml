napkin: { color: blush, pattern: ticking, angle: 95, scale: 0.92 }
layers:
  - { place: recipe-card, at: [175, 20], angle: 7, scale: 1.15 }
  - { place: mobile-device, at: [-170, 0], angle: -8 }
  - copies: [[-181, -80, 0]]
    scale: 0.46
    group:
      - { place: rimmed-plate }
      - { heap: { penne: 1 }, radius: 175, coat: tomato, scale: 0.75 }
      - { scatter: { burst-tomato: 4, basil: 3 }, radius: 140, scale: 0.7 }
  - { scatter: { basil: 2 }, at: [-375, 110], radius: 70 }
  - { place: cherry-tomato, at: [380, -170] }
