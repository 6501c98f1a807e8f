backdrop: { color: sage, texture: tiles }
napkin: { color: mustard, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -38 }
props: [fork, mustard]
layers:
  - { heap: { potato-cube: 1 }, sear: 0.4, scale: 0.9 }
  - { scatter: { ham-dice: 34 }, color: 0xc85c54, sear: 0.35, scale: 1.4 }
  - { scatter: { pea: 60 } }
  - { row: pickle-chip, count: 4, at: [90, 250], to: [250, 90] }
