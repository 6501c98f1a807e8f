backdrop: { color: sage, texture: tiles }
napkin: { color: plum, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: plain, angle: -40 }
props: [bread, rosemary]
layers:
  - { splash: brown-butter }
  - { heap: { romaine: 1 }, radius: 355, sear: 0.1, color: 0x8cb43c }
  - { row: chicken-thigh, count: 2, at: [-135, -70], to: [140, 70], angle: 100, scale: 1.3 }
  - { scatter: { grape: 11 }, at: [-110, 220], radius: [170, 90], angle: 25 }
  - { scatter: { grape: 11 }, at: [110, -220], radius: [170, 90], angle: 25 }
  - { place: rosemary, angle: 110, scale: 1.2 }
  - { scatter: { flaky-salt: 36, chile-flake: 26 }, radius: 260 }
