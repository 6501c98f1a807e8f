backdrop: { color: aqua, texture: plaster }
napkin: { color: red, pattern: windowpane }
vessel: { type: plate, color: white, finish: scalloped }
props: [fork, garlic]
layers:
  - { heap: { corn: 1 }, at: [175, 150], radius: [200, 115], angle: -50, sear: 0.4 }
  - { heap: { rice: 1 }, at: [-55, -50], radius: 275, color: 0xc8a080 }
  - { scatter: { black-bean: 120, onion-dice: 14 }, at: [-55, -50], radius: 265 }
  - { scatter: { red-pepper-dice: 24 }, at: [-55, -50], radius: 250, scale: 0.8 }
