backdrop: { color: blush, texture: plaster }
napkin: { color: slate, pattern: plain }
vessel: { type: plate, color: white, finish: plain }
props: [fork, mint, lemon]
layers:
  - { pour: green-puree, radius: 305 }
  - { splash: brown-butter, radius: 340 }
  - { ring: scallop, count: 5, radius: 170, scale: 1.12 }
  - { scatter: { hazelnut: 18, caper: 16, pea: 16, mint: 5 }, radius: 300, immersion: 0.1 }
