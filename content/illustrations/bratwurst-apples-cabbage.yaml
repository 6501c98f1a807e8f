backdrop: { color: forest, texture: planks }
napkin: { color: denim, pattern: gingham }
vessel: { type: baking-dish, color: cream, finish: speckled, angle: 12 }
props: [fork, mustard]
layers:
  - { scatter: { red-cabbage-shred: 520 }, scale: 1.2 }
  - { scatter: { red-apple: 12 }, sear: 0.25 }
  - { scatter: { crouton: 6 }, color: 0xd8a060, at: [0, -265], radius: [360, 40] }
  - { scatter: { crouton: 6 }, color: 0xd8a060, at: [0, 265], radius: [360, 40] }
  - { row: sausage, count: 4, at: [-235, -10], to: [235, 10], angle: 75, scale: 1.2 }
  - { scatter: { cumin-seed: 50 } }
