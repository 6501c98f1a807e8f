backdrop: { color: red, texture: plaster }
napkin: { color: cream, pattern: plain }
vessel: { type: bowl, color: white, finish: scalloped }
props: [spoon, scallions]
layers:
  - { fill: golden-broth }
  - { swirl: cream }
  - { scatter: { egg-ribbon: 44, corn: 90, chicken-shred: 16 }, immersion: 0.45 }
  - { splash: amber-glaze, radius: 200 }
  - { scatter: { scallion: 32, black-pepper: 30 }, radius: 270 }
