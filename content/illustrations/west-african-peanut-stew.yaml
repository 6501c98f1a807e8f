backdrop: { color: mustard, texture: planks }
napkin: { color: navy, pattern: gingham }
vessel: { type: bowl, color: charcoal, finish: speckled }
props: [spoon, peanuts, lime]
layers:
  - { fill: peanut-stew }
  - { scatter: { sweet-potato-cube: 24, kidney-bean: 44, collard-ribbon: 26 }, immersion: 0.3 }
  - { scatter: { peanut: 44 }, radius: 150, immersion: 0 }
  - { place: lime-wedge, at: [-200, -180], angle: 135 }
