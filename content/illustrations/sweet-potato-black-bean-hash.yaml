backdrop: { color: sage, texture: planks }
napkin: { color: plum, pattern: ticking }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -42 }
props: [lime, scallions]
layers:
  - { heap: { sweet-potato-cube: 1 }, radius: 360, scale: 0.7, sear: 0.4 }
  - { scatter: { black-bean: 100, red-pepper-dice: 26 } }
  - { ring: baked-egg, count: 4, radius: 215, angle: 15, scale: 0.95 }
  - { row: avocado-slice, count: 3, at: [-45, 0], to: [45, 0], angle: 80, scale: 0.85 }
  - { scatter: { scallion: 30 } }
