backdrop: { color: plum, texture: planks }
napkin: { color: mustard, pattern: ticking }
vessel: { type: bowl, color: white, finish: banded }
props: [spoon, lime]
layers:
  - { fill: golden-broth }
  - { nest: vermicelli, at: [-60, 50], radius: 200 }
  - { heap: { cabbage-shred: 5, carrot-shred: 1 }, at: [-140, -160], radius: 120 }
  - {
      heap: { chicken-slice: 1 },
      at: [135, -85],
      radius: [215, 170],
      angle: 50,
      scale: 0.85,
      sear: 0.3,
    }
  - { row: jammy-egg, count: 2, at: [20, 220], to: [165, 170], angle: 70, scale: 1.1 }
  - { place: lime-wedge, at: [-230, 130], angle: 60 }
