backdrop: { color: blush, texture: plaster }
napkin: { color: navy, pattern: plain }
vessel: { type: bowl, color: forest, finish: plain }
props: [spoon, chopsticks, soy]
layers:
  - { fill: golden-broth }
  - { scatter: { corn: 50 }, radius: 325, immersion: 0.2 }
  - { ring: broccoli, count: 6, radius: 270, angle: 30, scale: 0.85, immersion: 0.15 }
  - { ring: potsticker, count: 6, radius: 195, turn: -50, scale: 1.12, sear: 0, immersion: 0.1 }
  - { place: broccoli, scale: 0.95 }
  - { scatter: { garlic-slice: 14 }, radius: 280, sear: 0.5 }
