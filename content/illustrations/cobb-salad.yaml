backdrop: { color: navy, texture: linen }
napkin: { color: coral, pattern: windowpane }
vessel: { type: platter, color: white, finish: plain }
props: [fork]
layers:
  - { heap: { romaine: 1 }, scale: 0.85 }
  - { heap: { tomato-half: 1 }, at: [-300, 0], radius: [70, 195] }
  - { heap: { grilled-chicken: 1 }, at: [-170, 0], radius: [72, 270], scale: 0.75 }
  - { heap: { avocado-dice: 1 }, at: [-45, 0], radius: [62, 295] }
  - { heap: { bacon: 1 }, at: [200, 0], radius: [58, 255] }
  - { heap: { blue-cheese: 1 }, at: [310, 0], radius: [55, 175] }
  - { row: jammy-egg, count: 5, at: [78, -230], to: [78, 230], angle: 60, scale: 0.85 }
