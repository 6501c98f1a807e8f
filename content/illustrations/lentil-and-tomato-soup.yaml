backdrop: { color: teal, texture: terrazzo }
napkin: { color: peach, pattern: windowpane }
vessel: { type: bowl, color: cream, finish: banded }
props: [spoon, olive-oil]
layers:
  - { fill: tomato-soup }
  - { scatter: { lentil: 320 }, color: 0xf0a040 }
  - { scatter: { red-pepper-dice: 14 }, scale: 0.7 }
  - { swirl: olive-oil, radius: 240 }
  - { scatter: { pumpkin-seed: 40 }, radius: 140, scale: 1.2, immersion: 0 }
