backdrop: { color: sky, texture: linen }
napkin: { color: mustard, pattern: plain }
vessel: { type: baking-dish, color: cream, finish: banded, angle: -10 }
props: [bread, yogurt]
layers:
  - { splash: amber-glaze }
  - { scatter: { red-pepper-strip: 44, yellow-pepper-strip: 50, red-onion-wedge: 12 }, scale: 1.15 }
  - { scatter: { chicken-chunk: 11 }, scale: 1.7, color: 0xf8b45c, sear: 0.55 }
  - { scatter: { sausage-coin: 12, green-olive: 13 } }
  - { scatter: { black-pepper: 50, flaky-salt: 30 } }
