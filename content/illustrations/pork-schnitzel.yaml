backdrop: { color: forest, texture: planks }
napkin: { color: red, pattern: gingham }
vessel: { type: plate, color: cream, finish: scalloped }
props: [fork, lemon]
layers:
  - { place: schnitzel, at: [-25, -85], angle: -18, scale: 1.1 }
  - { heap: { cucumber: 1 }, at: [20, 235], radius: [215, 105], angle: -8, scale: 0.85 }
  - { scatter: { dill: 6 }, at: [20, 235], radius: [190, 85] }
  - { pour: lingonberry, at: [275, 115], radius: 68 }
  - { scatter: { lingonberry: 14 }, at: [275, 115], radius: 62 }
  - { place: lemon-wedge, at: [-70, -100], angle: -30, scale: 1.1 }
  - { scatter: { flaky-salt: 36 }, at: [-25, -85], radius: [260, 150] }
