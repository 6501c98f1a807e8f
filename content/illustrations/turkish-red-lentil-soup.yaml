backdrop: { color: navy, texture: tiles }
napkin: { color: cream, pattern: plain }
vessel: { type: bowl, color: white, finish: scalloped }
props: [spoon, lemon]
layers:
  - { fill: lentil-soup }
  - { swirl: chile-oil, radius: 340 }
  - { splash: chile-oil, radius: 280 }
  - { scatter: { chopped-herbs: 110 }, radius: 230 }
  - { scatter: { chile-flake: 60 }, radius: 240 }
  - { place: lemon-wedge, at: [185, 190], angle: -45, scale: 1.1 }
  - { row: baguette-slice, count: 2, at: [-225, -130], to: [-130, -220], angle: -25, scale: 1.1 }
