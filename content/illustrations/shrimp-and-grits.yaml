backdrop: { color: peach, texture: planks }
napkin: { color: teal, pattern: gingham }
vessel: { type: shallow-bowl, color: navy, finish: reactive }
props: [spoon, lemon, scallions]
layers:
  - { fill: porridge }
  - { pour: amber-glaze, radius: 200 }
  - { scatter: { shrimp: 8, tomato-half: 8 }, radius: 265, immersion: 0 }
  - { scatter: { bacon: 16, scallion: 28 }, radius: 260, immersion: 0 }
