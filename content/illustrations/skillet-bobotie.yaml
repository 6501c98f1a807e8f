backdrop: { color: plum, texture: planks }
napkin: { color: mustard, pattern: windowpane }
vessel: { type: skillet, color: teal, finish: enamel, angle: 42 }
props: [tomatoes, spoon]
layers:
  - { heap: { ground-beef: 6, raisin: 1 }, radius: 380 }
  - { place: frittata, at: [-15, -15], scale: 0.93, color: 0xf8c840, sear: 0.4 }
  - {
      row: bay-leaf,
      count: 3,
      at: [-115, 0],
      to: [85, 0],
      angle: -90,
      fan: 60,
      curve: 30,
      scale: 1.3,
    }
