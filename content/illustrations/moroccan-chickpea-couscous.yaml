backdrop: { color: blush, texture: plaster }
napkin: { color: teal, pattern: ticking }
vessel: { type: plate, color: navy, finish: scalloped }
props: [spoon, olive-oil]
layers:
  - { heap: { quinoa: 1 }, radius: 335, color: 0xf8e4ac }
  - { pour: tomato, radius: 235 }
  - { scatter: { chickpea: 60, carrot-dice: 18, pea: 36 }, radius: 225, immersion: 0.1 }
  - { scatter: { raisin: 14 }, radius: 250, color: 0xc88a30 }
  - { scatter: { sliced-almond: 12 }, radius: 290 }
