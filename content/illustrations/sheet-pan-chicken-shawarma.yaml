backdrop: { color: teal, texture: linen }
napkin: { color: sand, pattern: gingham }
vessel: { type: sheet-pan, color: charcoal, finish: parchment, angle: -7 }
props: [lemon, yogurt]
layers:
  - { row: pita, count: 2, at: [-255, -130], to: [-235, 120], scale: 0.85, sear: 0.18 }
  - { splash: brown-butter }
  - { scatter: { red-onion-wedge: 11, burst-tomato: 13 }, at: [110, 0], radius: [320, 330] }
  - { heap: { chicken-strip: 1 }, at: [105, 0], radius: [305, 315] }
  - { scatter: { red-onion-wedge: 4, burst-tomato: 5 }, at: [100, 0], radius: 300 }
  - { drizzle: yogurt, at: [95, 0], radius: [280, 120], angle: 60 }
  - { scatter: { parsley: 9, chopped-herbs: 60 } }
