backdrop: { color: olive, texture: linen }
napkin: { color: coral, pattern: ticking }
vessel: { type: sheet-pan, color: charcoal, finish: parchment, angle: -6 }
props: [mint, lemon]
layers:
  - { splash: olive-oil }
  - {
      scatter: { potato-cube: 30, zucchini: 34, red-onion-wedge: 14, red-pepper-strip: 26 },
      sear: 0.4,
      scale: 1.2,
    }
  - { row: halloumi, count: 4, at: [-285, -130], to: [265, -140], angle: 65, fan: 25, scale: 1.1 }
  - { row: halloumi, count: 4, at: [-255, 140], to: [290, 125], angle: 80, fan: -25, scale: 1.1 }
  - { scatter: { mint: 10, chopped-herbs: 30 } }
