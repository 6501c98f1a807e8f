backdrop: { color: denim, texture: linen }
napkin: { color: butter, pattern: ticking }
vessel: { type: shallow-bowl, color: white, finish: speckled }
props: [chopsticks, sesame]
layers:
  - { ring: romaine, count: 12, radius: 275, scale: 1.15 }
  - { nest: soba, radius: 285 }
  - { scatter: { edamame: 36 }, radius: 310 }
  - { row: radish, count: 6, at: [-265, 40], to: [-30, 265], curve: -50, scale: 1.1 }
  - { pour: carrot-ginger, at: [30, -30], radius: 115 }
  - { scatter: { sesame: 70, black-sesame: 60 }, radius: 260 }
