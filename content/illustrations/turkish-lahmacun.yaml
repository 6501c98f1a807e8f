backdrop: { color: denim, texture: linen }
napkin: { color: red, pattern: ticking }
vessel: { type: board, color: oak, finish: wood, angle: 8 }
props: [lemon, tomatoes]
layers:
  - copies: [[-175, -75, 0], [175, 80, 70]]
    scale: 1.15
    group:
      - { place: flour-tortilla, sear: 0.4 }
      - { pour: meat-sauce, radius: 180 }
      - { scatter: { ground-beef: 110 }, radius: 175, scale: 0.5, coat: meat-sauce }
      - { row: tomato-slice, count: 3, at: [-85, 0], to: [85, 0], scale: 0.58 }
      - { scatter: { parsley: 9, red-onion-sliver: 7 }, radius: [145, 60], scale: 0.85 }
  - { row: lemon-wedge, count: 2, at: [210, -265], to: [320, -230], angle: 40 }
