backdrop: { color: aqua, texture: linen }
napkin: { color: navy, pattern: windowpane }
vessel: { type: plate, color: white, finish: speckled }
props: [chopsticks, soy]
layers:
  - copies: [[-205, 20, -108], [0, -10, -90], [205, 20, -72]]
    group:
      - { place: quesadilla-wedge, at: [-60, 0], scale: 0.95, color: 0x24301f, sear: 0 }
      - { heap: { short-rice: 1 }, at: [95, 0], radius: [70, 100] }
      - { row: cucumber-stick, count: 3, at: [150, -70], to: [155, -40] }
      - { place: avocado-slice, at: [145, 55], scale: 0.8 }
      - { place: salmon-chunk, at: [145, 0], sear: 0 }
