backdrop: { color: blush, texture: tiles }
napkin: { color: forest, pattern: plain }
vessel: { type: plate, color: teal, finish: plain }
props: [spoon, lime]
layers:
  - { heap: { saffron-rice: 1 }, radius: 335 }
  - { scatter: { pineapple: 15, red-pepper-dice: 22, cashew: 12 }, radius: 305, sear: 0.3 }
  - { scatter: { shrimp: 8 }, radius: 270, scale: 0.95 }
  - { scatter: { scallion: 36 }, radius: 300 }
  - { place: lime-wedge, at: [235, 215], angle: -45 }
