backdrop: { color: sage, texture: tiles }
napkin: { color: mustard, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -38 }
props: [fork, mustard]
layers:
  - { heap: { potato-cube: 1 }, sear: 0.7, scale: 0.8 }
  - { scatter: { ham-dice: 34 }, color: 0xb8504a, sear: 0.7, scale: 1.25 }
  - { scatter: { pea: 70, onion-dice: 24 } }
  - { row: pickle-chip, count: 4, at: [90, 250], to: [250, 90] }
