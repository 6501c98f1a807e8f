backdrop: { color: sky, texture: tiles }
napkin: { color: navy, pattern: windowpane }
vessel: { type: bowl, color: mustard, finish: reactive }
props: [spoon, garlic]
layers:
  - { fill: red-broth }
  - { scatter: { potato-coin: 16, tomato-dice: 24 }, sear: 0, immersion: 0.3 }
  - { scatter: { fish-chunk: 6 }, radius: 235, scale: 1.3, sear: 0, immersion: 0.1 }
  - { scatter: { pea: 50, garlic-slice: 8 }, immersion: 0.1 }
  - { splash: olive-oil, radius: 280 }
