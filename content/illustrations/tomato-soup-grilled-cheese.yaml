backdrop: { color: aqua, texture: linen }
napkin: { color: navy, pattern: windowpane }
vessel: { type: bowl, color: white, finish: speckled }
props: [spoon, grilled-cheese]
layers:
  - { fill: tomato-soup }
  - { swirl: cream, at: [-50, -40], radius: 220 }
  - { scatter: { black-pepper: 60 }, radius: 280 }
  - { place: grilled-cheese, at: [170, 150], angle: 42, immersion: 0 }
