backdrop: { color: plum, texture: linen }
napkin: { color: cream, pattern: gingham }
vessel: { type: plate, color: slate, finish: speckled }
props: [bread, mustard]
layers:
  - { pour: cream, at: [45, -55], radius: [315, 265], angle: 40 }
  - {
      heap: { green-bean: 1 },
      at: [-145, 165],
      radius: [275, 135],
      angle: 40,
      spread: 15,
      scale: 1.1,
    }
  - {
      row: chicken-cutlet,
      count: 2,
      at: [-45, -145],
      to: [150, 20],
      angle: -50,
      sear: 0.5,
      scale: 1.05,
    }
  - { scatter: { chopped-herbs: 60 }, at: [55, -65], radius: 260, scale: 0.8 }
