backdrop: { color: teal, texture: plaster }
napkin: { color: mustard, pattern: plain }
vessel: { type: bowl, color: cream, finish: speckled }
props: [spoon, lime, cilantro]
layers:
  - { fill: yellow-curry }
  - { swirl: cream, at: [60, 60], radius: 280 }
  - { scatter: { wilted-spinach: 24 }, immersion: 0.6 }
  - { scatter: { chickpea: 125 }, scale: 1.1, coat: yellow-curry }
  - { heap: { basmati: 1 }, at: [-150, -135], radius: [225, 175], angle: -42 }
  - { scatter: { cilantro: 9 }, at: [30, 30], radius: 220 }
  - { place: lime-wedge, at: [-225, 150], angle: 50 }
