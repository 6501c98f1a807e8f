backdrop: { color: sky, texture: planks }
napkin: { color: red, pattern: gingham }
vessel: { type: platter, color: white, finish: enamel, angle: -8 }
props: [fork]
layers:
  - {
      heap: { cabbage-shred: 5, red-cabbage-shred: 2, carrot-shred: 2 },
      at: [235, 110],
      radius: [150, 160],
    }
  - { row: corn-cob, count: 2, at: [130, -225], to: [185, -100], angle: 8, sear: 0.3 }
  - {
      row: chicken-thigh,
      count: 2,
      at: [-205, -105],
      to: [-110, 140],
      angle: -20,
      scale: 1.2,
      coat: barbecue,
      sear: 1,
    }
  - { place: butter-pat, at: [185, -100], angle: 25, scale: 0.7 }
