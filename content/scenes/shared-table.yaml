napkin: { color: mustard, pattern: gingham, angle: 84, scale: 0.92 }
layers:
  - copies: [[-285, 50, 0]]
    scale: 0.66
    group:
      - { place: rimmed-plate, color: 0xdc5028 }
      - { heap: { butter-lettuce: 1 }, radius: 180, scale: 0.7 }
      - { scatter: { tomato-half: 5, cucumber: 3, jammy-egg: 2 }, radius: 150, scale: 0.7 }
  - copies: [[285, 50, -20]]
    scale: 0.66
    group:
      - { place: rimmed-plate, color: 0x35797a }
      - { heap: { broccoli: 1 }, at: [0, -75], radius: [140, 80], scale: 0.7 }
      - { place: salmon-fillet, at: [0, 55], scale: 0.75 }
      - { place: lemon-slice, at: [70, 50], scale: 0.7 }
  - copies: [[0, -70, 0]]
    scale: 0.74
    group:
      - { place: rimmed-plate }
      - { heap: { penne: 1 }, radius: 175, coat: tomato, scale: 0.75 }
      - { scatter: { burst-tomato: 4, basil: 3 }, radius: 140, scale: 0.7 }
  - { place: spoon, at: [-5, 160], angle: 4, scale: 0.52 }
  - { place: fork, at: [5, 205], angle: 184, scale: 0.52 }
