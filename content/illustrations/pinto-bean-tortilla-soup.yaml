backdrop: { color: mustard, texture: tiles }
napkin: { color: navy, pattern: windowpane }
vessel: { type: bowl, color: denim, finish: speckled }
props: [spoon, chips, lime]
layers:
  - { fill: red-broth }
  - { scatter: { pinto-bean: 60, corn: 80, tomato-dice: 24 } }
  - { scatter: { tortilla-chip: 7 }, at: [-80, -90], radius: [190, 130], angle: -40, scale: 0.9 }
  - { heap: { avocado-dice: 1 }, at: [110, 80], radius: 125 }
  - { scatter: { cilantro: 7, onion-dice: 14 }, radius: 210 }
  - { place: lime-wedge, at: [-170, 200], angle: 40 }
