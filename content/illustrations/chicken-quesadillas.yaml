backdrop: { color: teal, texture: tiles }
napkin: { color: coral, pattern: ticking }
vessel: { type: board, color: walnut, finish: wood, angle: -8 }
props: [salsa, lime]
layers:
  - {
      row: quesadilla-wedge,
      count: 4,
      at: [-215, 80],
      to: [205, 80],
      angle: -90,
      fan: 30,
      scale: 1.3,
    }
  - { pour: guacamole, at: [-230, -240], radius: [150, 90] }
  - { scatter: { avocado-dice: 6 }, at: [-230, -240], radius: [115, 60], scale: 0.7 }
  - { row: lime-wedge, count: 3, at: [90, -255], to: [300, -235], angle: 50 }
