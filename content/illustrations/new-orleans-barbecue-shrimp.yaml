backdrop: { color: aqua, texture: planks }
napkin: { color: red, pattern: ticking }
vessel: { type: skillet, color: charcoal, finish: plain, angle: -44 }
props: [bread, lemon]
layers:
  - { fill: brown-butter }
  - { scatter: { green-bean: 22, lemon-slice: 4 }, radius: 320, immersion: 0.2 }
  - { scatter: { shrimp: 16 }, sear: 0.3, immersion: 0.15, scale: 1.08 }
  - { scatter: { rosemary: 2, lemon-slice: 1 }, radius: 260 }
  - { scatter: { black-pepper: 140 } }
