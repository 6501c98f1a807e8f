backdrop: { color: coral, texture: linen }
napkin: { color: navy, pattern: windowpane }
vessel: { type: sheet-pan, color: slate, finish: plain, angle: -8 }
props: [pita, lemon]
layers:
  - { splash: olive-oil }
  - { scatter: { chickpea: 190, lemon-slice: 6 }, sear: 0.2 }
  - { scatter: { broccolini: 24 }, spread: 50, scale: 1.1 }
  - { row: feta-slab, count: 3, at: [-240, 50], to: [240, -50], angle: 70, fan: 40, scale: 1.1 }
  - { scatter: { lemon-slice: 3 }, at: [0, 240], radius: [380, 70] }
  - { scatter: { kalamata: 16, chile-flake: 80 } }
