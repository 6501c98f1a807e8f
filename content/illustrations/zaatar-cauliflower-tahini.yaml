backdrop: { color: plum, texture: tiles }
napkin: { color: blush, pattern: ticking }
vessel: { type: sheet-pan, color: slate, finish: plain, angle: 5 }
props: [lemon, mint]
layers:
  - { scatter: { chickpea: 130 }, sear: 0.3 }
  - { scatter: { cauliflower: 22 }, scale: 1.25 }
  - { drizzle: tahini, radius: [370, 260] }
  - { scatter: { pomegranate: 80, mint: 12, chopped-herbs: 50 } }
