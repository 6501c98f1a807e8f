backdrop: { color: peach, texture: planks }
napkin: { color: teal, pattern: gingham }
vessel: { type: shallow-bowl, color: navy, finish: reactive }
props: [spoon, lemon, scallions]
layers:
  - { fill: porridge }
  - { scatter: { shredded-cheddar: 50 }, immersion: 0.6 }
  - { pour: gravy, radius: 200 }
  - { ring: shrimp, count: 6, radius: 190, scale: 1.2, immersion: 0 }
  - { scatter: { tomato-half: 5, bacon: 10 }, radius: 125, immersion: 0 }
  - { scatter: { scallion: 28, bacon: 12 }, radius: 290, immersion: 0 }
