backdrop: { color: sky, texture: linen }
napkin: { color: coral, pattern: ticking }
vessel: { type: sheet-pan, color: charcoal, finish: plain, angle: -6 }
props: [mint, lemon]
layers:
  - {
      scatter: { baby-potato: 12, zucchini: 26, red-onion-wedge: 12, red-pepper-strip: 20 },
      sear: 0.2,
      scale: 1.4,
    }
  - { row: halloumi, count: 3, at: [-250, -135], to: [230, -140], angle: 55, fan: 25, scale: 1.3 }
  - { row: halloumi, count: 3, at: [-220, 140], to: [255, 125], angle: 65, fan: -25, scale: 1.3 }
  - { scatter: { mint: 7, chopped-herbs: 30 }, scale: 1.1 }
