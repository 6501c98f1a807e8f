backdrop: { color: blush, texture: plaster }
napkin: { color: navy, pattern: plain }
vessel: { type: bowl, color: white, finish: brushed }
props: [spoon, chopsticks, soy]
layers:
  - { fill: amber-broth }
  - { scatter: { corn: 44 }, radius: 325, scale: 1.2, immersion: 0.1 }
  - { ring: broccoli, count: 5, radius: 262, angle: 36, scale: 0.95, immersion: 0.1 }
  - { ring: potsticker, count: 5, radius: 190, turn: -55, scale: 1.45, immersion: 0 }
  - { place: broccoli, scale: 1.05 }
