backdrop: { color: plum, texture: plaster }
napkin: { color: navy, pattern: ticking }
vessel: { type: shallow-bowl, color: white, finish: brushed }
props: [lemon, olive-oil]
layers:
  - { heap: { romaine: 1 }, radius: 350 }
  - { scatter: { cucumber: 9, tomato-wedge: 9, chickpea: 50 }, radius: 340, scale: 0.92 }
  - { scatter: { pita-wedge: 10 }, radius: 320, scale: 0.52, sear: 0.5 }
  - { scatter: { radish: 9, mint: 8, chickpea: 16 }, radius: 320 }
  - { scatter: { chile-flake: 90 }, radius: 310, scale: 0.6, color: 0x8c1c2c }
