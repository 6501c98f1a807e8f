backdrop: { color: plum, texture: plaster }
napkin: { color: sage, pattern: plain }
vessel: { type: plate, color: stone, finish: reactive }
props: [fork, lemon]
layers:
  - { pour: corn-puree, at: [-150, -150], radius: [185, 155], angle: -40 }
  - { row: broccolini, count: 4, at: [80, -235], to: [215, -100], angle: -50, fan: 30 }
  - { pour: lemon-butter, at: [25, 130], radius: [285, 180], angle: -14 }
  - copies: [[20, 120, -14]]
    group:
      - { place: chicken-cutlet, scale: 1.35, immersion: 0 }
      - { place: ham-slice, scale: 1.15, color: 0xc0564a, sear: 0.6 }
      - { row: sage, count: 3, at: [-115, 0], to: [115, 0], angle: 65 }
