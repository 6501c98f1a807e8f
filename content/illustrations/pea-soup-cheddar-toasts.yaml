backdrop: { color: mustard, texture: linen }
napkin: { color: forest, pattern: gingham }
vessel: { type: bowl, color: white, finish: speckled }
props: [spoon, mint]
layers:
  - { fill: pea-soup }
  - { swirl: olive-oil, radius: 300 }
  - { scatter: { pea: 44, scallion: 10 }, at: [-70, -60], radius: 220, immersion: 0.1 }
  - { scatter: { mint: 6 }, at: [-70, -60], radius: 170, scale: 1.3, color: 0x48942c }
  - copies: [[150, 150, -42]]
    scale: 0.95
    group:
      - { place: toast }
      - { pour: melted-cheese, radius: [205, 108] }
  - { scatter: { black-pepper: 70 }, radius: 300 }
