backdrop: { color: red, texture: planks }
napkin: { color: cream, pattern: ticking }
vessel: { type: skillet, color: charcoal, finish: plain, angle: 38 }
props: [mustard, fork]
layers:
  - { heap: { cabbage-shred: 1 }, radius: 355, color: 0xecd898 }
  - { scatter: { potato-cube: 26, carrot-coin: 16 }, sear: 0.45 }
  - { scatter: { sausage-coin: 17 }, radius: 320, scale: 1.3, sear: 0.5 }
  - { scatter: { cumin-seed: 50 } }
