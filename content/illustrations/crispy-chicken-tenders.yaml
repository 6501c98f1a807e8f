backdrop: { color: coral, texture: terrazzo }
napkin: { color: cream, pattern: gingham }
vessel: { type: plate, color: denim, finish: speckled }
props: [fork]
layers:
  - { heap: { pea: 3, carrot-dice: 1 }, at: [-120, -205], radius: [170, 120], angle: -25 }
  - { place: ramekin, at: [165, -185] }
  - { pour: mustard, at: [165, -185], radius: 72 }
  - {
      row: chicken-tender,
      count: 5,
      at: [-225, 75],
      to: [225, 90],
      angle: 80,
      fan: 20,
      curve: 40,
      scale: 1.1,
    }
