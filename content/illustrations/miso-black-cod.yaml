backdrop: { color: slate, texture: plaster }
napkin: { color: sand, pattern: plain }
vessel: { type: plate, color: cream, finish: reactive }
props: [chopsticks]
layers:
  - { heap: { short-rice: 1 }, at: [-160, -150], radius: [185, 145], angle: -42 }
  - { row: bok-choy, count: 3, at: [90, -200], to: [225, -70], angle: -50 }
  - { pour: amber-glaze, at: [0, 115], radius: [255, 150], angle: -15 }
  - { place: cod-fillet, at: [0, 105], angle: -15, scale: 1.5, color: 0xfad088, sear: 0.55 }
  - { heap: { pickled-ginger: 1 }, at: [-265, 50], radius: 55 }
