backdrop: { color: sky, texture: planks }
napkin: { color: red, pattern: ticking }
vessel: { type: plate, color: white, finish: enamel }
props: [fork]
layers:
  - {
      heap: { cabbage-shred: 5, red-cabbage-shred: 2, carrot-shred: 2 },
      at: [130, -215],
      radius: [175, 115],
      angle: 28,
    }
  - { place: cut-bun, at: [-105, 50], scale: 1.35 }
  - { pour: meat-sauce, at: [-105, 50], radius: 180 }
  - {
      heap: { ground-beef: 9, onion-dice: 1 },
      at: [-105, 50],
      radius: 175,
      coat: meat-sauce,
      scale: 0.8,
    }
  - { scatter: { green-pepper-dice: 14 }, at: [-105, 50], radius: 160, scale: 0.65 }
  - { place: bun, at: [185, 130], scale: 1.15 }
