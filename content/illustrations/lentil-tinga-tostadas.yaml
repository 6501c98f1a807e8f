backdrop: { color: blush, texture: tiles }
napkin: { color: forest, pattern: plain }
vessel: { type: platter, color: white, finish: banded, angle: -24 }
props: [cilantro, lime]
layers:
  - copies: [[-200, 0, 0], [205, 0, 70]]
    group:
      - { place: tostada, scale: 1.14 }
      - { pour: guacamole, radius: 185 }
      - { heap: { lentil: 1 }, radius: 135, color: 0xc8602c, coat: red-chile }
      - { scatter: { browned-onion: 4 }, radius: 130 }
      - { row: radish, count: 3, at: [-90, -70], to: [40, -115] }
      - { scatter: { cilantro: 4, onion-dice: 14 }, radius: 150 }
  - { place: lime-wedge, at: [0, 265] }
  - { place: lime-wedge, at: [10, -265], angle: 185 }
