backdrop: { color: red, texture: tiles }
napkin: { color: white, pattern: ticking }
vessel: { type: plate, color: forest, finish: reactive }
props: [chopsticks, soy, scallions]
layers:
  - { heap: { rice: 1 }, at: [-125, -165], radius: 180, color: 0xfff6d8, scale: 1.15 }
  - { row: cucumber, count: 4, at: [100, -265], to: [275, -110], curve: 20, scale: 1.2 }
  - { pour: soy, at: [35, 135], radius: [305, 185], angle: -18 }
  - {
      row: poached-chicken-slice,
      count: 6,
      at: [-170, 190],
      to: [230, 60],
      angle: 80,
      fan: 20,
      scale: 1.08,
      immersion: 0,
    }
  - {
      scatter: { scallion: 16, ginger-sliver: 5 },
      at: [30, 120],
      radius: [130, 55],
      angle: -18,
      scale: 1.25,
    }
