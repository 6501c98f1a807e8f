backdrop: { color: denim, texture: planks }
napkin: { color: cream, pattern: plain }
vessel: { type: pot, color: red, finish: plain, angle: -36 }
props: [spoon, dill, lemon]
layers:
  - { fill: cream }
  - { scatter: { potato-cube: 24, leek: 20, carrot-coin: 20 }, scale: 1.15 }
  - { scatter: { salmon-chunk: 14 }, radius: 310, scale: 0.9, immersion: 0.2 }
  - { scatter: { dill: 10, black-pepper: 70 }, radius: 300 }
