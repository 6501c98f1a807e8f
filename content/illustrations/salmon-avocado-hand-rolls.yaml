backdrop: { color: aqua, texture: linen }
napkin: { color: navy, pattern: windowpane }
vessel: { type: plate, color: sand, finish: speckled }
props: [chopsticks, soy]
layers:
  - copies: [[-195, 45, -108], [0, 25, -90], [195, 45, -72]]
    scale: 1.2
    group:
      - { place: nori-cone }
      - { heap: { short-rice: 1 }, at: [135, 0], radius: [56, 88] }
      - { row: cucumber-stick, count: 3, at: [180, -62], to: [190, -28], scale: 0.8 }
      - { place: avocado-slice, at: [185, 55], scale: 0.62 }
      - { place: salmon-chunk, at: [185, 8], scale: 0.78, sear: 0 }
