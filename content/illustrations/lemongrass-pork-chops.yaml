backdrop: { color: olive, texture: tiles }
napkin: { color: sand, pattern: plain }
vessel: { type: plate, color: sky, finish: speckled }
props: [fork, lime]
layers:
  - { heap: { rice: 1 }, at: [-130, -165], radius: [220, 160], angle: -32 }
  - { row: cucumber, count: 5, at: [110, -260], to: [280, -60], curve: -25 }
  - {
      row: pork-chop,
      count: 2,
      at: [-135, 140],
      to: [135, 125],
      angle: -75,
      scale: 1.03,
      sear: 0.5,
    }
  - {
      scatter: { crushed-peanut: 40 },
      at: [0, 120],
      radius: [210, 110],
      scale: 0.7,
      color: 0xd8c878,
    }
  - { place: lime-wedge, at: [-280, -10], angle: 95, scale: 0.85 }
