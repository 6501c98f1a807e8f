backdrop: { color: plum, texture: linen }
napkin: { color: aqua, pattern: plain }
vessel: { type: bowl, color: teal, finish: speckled }
props: [spoon, cilantro, chiles]
layers:
  - { fill: dal }
  - { scatter: { wilted-spinach: 18 } }
  - { heap: { chickpea: 1 }, at: [-70, -30], radius: [270, 300], coat: dal }
  - { scatter: { wilted-spinach: 7 }, at: [-90, -30], radius: 240, scale: 0.8 }
  - { heap: { rice: 1 }, at: [195, 85], radius: [215, 150], angle: -65 }
  - { heap: { cucumber-stick: 1 }, at: [-20, 235], radius: [125, 95], scale: 0.65 }
  - { scatter: { cilantro: 6, scallion: 12, chile-ring: 3 }, radius: 260 }
