backdrop: { color: peach, texture: plaster }
napkin: { color: mustard, pattern: ticking }
vessel: { type: plate, color: teal, finish: speckled }
props: [fork, lemon]
layers:
  - { heap: { rice: 1 }, at: [150, -140], radius: [235, 175], angle: 42 }
  - { pour: mustard, at: [-60, 70], radius: [290, 235], angle: 42 }
  - {
      heap: { browned-onion: 1 },
      at: [-60, 70],
      radius: [290, 230],
      angle: 42,
      sear: 0,
      color: 0xf4c460,
      scale: 1.25,
    }
  - {
      row: chicken-thigh,
      count: 2,
      at: [-165, -30],
      to: [50, 170],
      angle: -40,
      sear: 0.8,
      scale: 1.08,
    }
  - {
      scatter: { browned-onion: 4, green-olive: 10 },
      at: [-60, 70],
      radius: [280, 210],
      angle: 42,
      sear: 0,
    }
  - { place: lemon-wedge, at: [275, 110], angle: -70 }
