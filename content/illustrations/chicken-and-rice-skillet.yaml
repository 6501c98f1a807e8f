backdrop: { color: lilac, texture: plaster }
napkin: { color: olive, pattern: ticking }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -38 }
props: [lemon]
layers:
  - { heap: { rice: 1 }, color: 0xf2d590 }
  - { scatter: { pea: 70, carrot-dice: 40 } }
  - { ring: chicken-thigh, count: 4, radius: 190, turn: 70, scale: 0.92 }
  - { place: lemon-wedge, angle: 30, scale: 0.9 }
