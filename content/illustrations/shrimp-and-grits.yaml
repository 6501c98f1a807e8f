backdrop: { color: peach, texture: planks }
napkin: { color: teal, pattern: gingham }
vessel: { type: shallow-bowl, color: navy, finish: reactive }
props: [spoon, lemon, scallions]
layers:
  - { fill: melted-cheese }
  - { scatter: { quinoa: 500 }, color: 0xf8e2a0 }
  - { ring: shrimp, count: 6, radius: 190, scale: 1.2, immersion: 0 }
  - { scatter: { tomato-half: 5, bacon: 10 }, radius: 125, immersion: 0 }
  - { scatter: { scallion: 28 }, radius: 290, immersion: 0 }
