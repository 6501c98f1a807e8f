backdrop: { color: teal, texture: terrazzo }
napkin: { color: peach, pattern: windowpane }
vessel: { type: bowl, color: cream, finish: banded }
props: [spoon, olive-oil]
layers:
  - { fill: lentil-soup }
  - { swirl: tomato }
  - { scatter: { red-pepper-dice: 16, tomato-dice: 14 }, scale: 0.85 }
  - { scatter: { pumpkin-seed: 40 }, radius: 140, scale: 1.2, immersion: 0 }
