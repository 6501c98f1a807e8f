backdrop: { color: aqua, texture: planks }
napkin: { color: navy, pattern: plain }
vessel: { type: sheet-pan, color: charcoal, finish: plain, angle: 6 }
props: [mint, lemon]
layers:
  - { place: naan, at: [-275, 0], angle: 100, scale: 1.15 }
  - { scatter: { chickpea: 90 }, at: [100, 0], radius: [320, 330], sear: 0.25 }
  - {
      scatter: { cauliflower: 22 },
      at: [100, 0],
      radius: [365, 365],
      color: 0xfcb060,
      sear: 0.55,
      scale: 1.2,
    }
  - { scatter: { red-onion-wedge: 7, lemon-wedge: 2 }, at: [90, 0], radius: 330 }
  - { scatter: { dollop: 4 }, at: [90, 0], radius: 290, scale: 0.62 }
  - { scatter: { mint: 9, chopped-herbs: 50 } }
