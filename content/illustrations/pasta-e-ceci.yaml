backdrop: { color: olive, texture: planks }
napkin: { color: cream, pattern: plain }
vessel: { type: bowl, color: white, finish: scalloped }
props: [spoon, rosemary, olive-oil]
layers:
  - { fill: brick-broth }
  - { swirl: olive-oil }
  - { scatter: { ditalini: 110, chickpea: 60 }, scale: 1.1, immersion: 0.35 }
  - { place: rosemary, at: [20, -10], angle: -35, scale: 1.45 }
  - { scatter: { black-pepper: 70, chile-flake: 30 }, radius: 290 }
