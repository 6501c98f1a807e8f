backdrop: { color: forest, texture: linen }
napkin: { color: cream, pattern: gingham }
vessel: { type: plate, color: white, finish: speckled }
props: [fork]
layers:
  - { pour: gravy, at: [55, 85], radius: [280, 225], angle: -30 }
  - { place: mash, at: [-150, -165], color: 0xf08a2c, scale: 0.95, immersion: 0 }
  - { place: pork-chop, at: [-10, 135], angle: -15, scale: 1.25, immersion: 0 }
  - {
      row: red-apple,
      count: 6,
      at: [110, -205],
      to: [255, 70],
      angle: -10,
      fan: 40,
      sear: 0.5,
      scale: 1.15,
      immersion: 0,
    }
  - { scatter: { thyme: 2, black-pepper: 40 }, at: [0, 120], radius: 140 }
