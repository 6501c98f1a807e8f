backdrop: { color: forest, texture: planks }
napkin: { color: mustard, pattern: plain }
vessel: { type: plate, color: butter, finish: banded }
props: [lime, scallions]
layers:
  - { heap: { rice: 1 }, at: [-70, 20], radius: [265, 300], color: 0xecd8c0 }
  - { scatter: { kidney-bean: 50 }, at: [-70, 20], radius: [250, 285] }
  - {
      heap: { cabbage-shred: 6, carrot-shred: 2, red-cabbage-shred: 2 },
      at: [180, 175],
      radius: [160, 110],
      angle: -45,
    }
  - { row: chicken-thigh, count: 2, at: [-10, -175], to: [165, -40], angle: -50, sear: 0.8 }
  - { scatter: { scallion: 26 }, radius: 290 }
  - { place: lime-wedge, at: [-20, 280] }
