backdrop: { color: blush, texture: terrazzo }
napkin: { color: sky, pattern: ticking }
vessel: { type: plate, color: teal, finish: speckled }
props: [fork, lemon]
layers:
  - { pour: lemon-butter, at: [30, 115], radius: [300, 185], angle: -14 }
  - { heap: { baby-potato: 1 }, at: [-165, -150], radius: [165, 145], scale: 0.85, sear: 0 }
  - { heap: { broccoli: 1 }, at: [110, -190], radius: [170, 120], angle: 20, scale: 0.85 }
  - {
      place: thin-fillet,
      at: [25, 110],
      angle: -14,
      scale: 1.18,
      color: 0xf4cf8a,
      sear: 0.35,
      immersion: 0,
    }
  - { place: lemon-wedge, at: [90, 265], angle: -20 }
