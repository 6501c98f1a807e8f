backdrop: { color: lilac, texture: plaster }
napkin: { color: olive, pattern: windowpane }
vessel: { type: plate, color: aqua, finish: speckled }
props: [chopsticks, chiles]
layers:
  - { heap: { rice: 1 }, at: [150, 140], radius: [240, 170], angle: -45 }
  - { heap: { tempeh: 1 }, at: [-65, -60], radius: [305, 225], angle: -45, coat: soy }
  - {
      scatter: { cut-green-bean: 20, chile-ring: 13 },
      at: [-65, -60],
      radius: [305, 225],
      angle: -45,
    }
