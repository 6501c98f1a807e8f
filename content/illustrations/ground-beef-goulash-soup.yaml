backdrop: { color: sage, texture: plaster }
napkin: { color: red, pattern: ticking }
vessel: { type: bowl, color: white, finish: brushed }
props: [spoon]
layers:
  - { fill: red-broth }
  - { scatter: { potato-cube: 24, carrot-coin: 18, red-pepper-dice: 18 }, sear: 0, immersion: 0.25 }
  - { scatter: { ground-beef: 50 }, scale: 1.45, immersion: 0.15 }
  - { place: dollop, at: [20, -10] }
  - { scatter: { cumin-seed: 30 }, radius: 240 }
