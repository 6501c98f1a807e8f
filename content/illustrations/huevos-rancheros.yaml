backdrop: { color: sky, texture: tiles }
napkin: { color: red, pattern: ticking }
vessel: { type: plate, color: teal, finish: plain }
props: [fork, garlic]
layers:
  - { heap: { black-bean: 1 }, at: [190, 170], radius: [180, 105], angle: -48 }
  - { row: corn-tortilla, count: 2, at: [-120, 100], to: [80, -130], scale: 1.08 }
  - { pour: tomato, at: [-20, -15], radius: [310, 170], angle: -49 }
  - { scatter: { tomato-dice: 22 }, at: [-20, -15], radius: [300, 160], angle: -49, scale: 0.8 }
  - { row: fried-egg, count: 2, at: [-115, 95], to: [75, -125], scale: 0.82, fan: 70 }
  - {
      row: avocado-slice,
      count: 4,
      at: [-270, -90],
      to: [-160, -215],
      angle: 15,
      scale: 0.85,
      fan: 40,
    }
  - { scatter: { crumbled-cheese: 14 }, at: [180, 160], radius: [160, 90], angle: -48, scale: 0.8 }
  - { scatter: { crumbled-cheese: 12 }, radius: 320, scale: 0.6 }
