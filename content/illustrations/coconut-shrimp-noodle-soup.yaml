backdrop: { color: lilac, texture: tiles }
napkin: { color: navy, pattern: ticking }
vessel: { type: bowl, color: charcoal, finish: plain }
props: [chopsticks, spoon]
layers:
  - { fill: yellow-curry }
  - { nest: vermicelli, at: [-70, -50], radius: 210 }
  - { scatter: { cut-green-bean: 22 }, radius: 320, immersion: 0.15 }
  - { scatter: { shrimp: 7 }, at: [80, 80], radius: [260, 180], angle: -45, sear: 0 }
