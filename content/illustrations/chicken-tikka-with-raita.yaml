backdrop: { color: navy, texture: linen }
napkin: { color: coral, pattern: ticking }
vessel: { type: sheet-pan, color: steel, finish: parchment, angle: 6 }
props: [yogurt, mint]
layers:
  - { row: naan, count: 2, at: [-290, -20], to: [-215, 40], angle: 85, scale: 1.15 }
  - {
      scatter: { red-onion-wedge: 11, red-pepper-dice: 10 },
      at: [135, 0],
      radius: [310, 340],
      scale: 1.3,
    }
  - {
      scatter: { grilled-chicken: 19 },
      at: [135, 0],
      radius: [300, 330],
      scale: 1.35,
      color: 0xfcb050,
      sear: 0.4,
    }
  - { scatter: { red-pepper-dice: 6 }, at: [135, 0], radius: 260, scale: 1.6, sear: 0.4 }
  - { scatter: { mint: 6 }, at: [130, 0], radius: 260 }
  - { place: lemon-wedge, at: [-160, -250], angle: 160 }
