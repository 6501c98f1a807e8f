backdrop: { color: red, texture: tiles }
napkin: { color: white, pattern: ticking }
vessel: { type: plate, color: forest, finish: reactive }
props: [chopsticks, soy, scallions]
layers:
  - { heap: { rice: 1 }, at: [0, -135], radius: [275, 200], color: 0xfaeec4 }
  - { row: cucumber, count: 6, at: [-170, 255], to: [170, 255] }
  - { pour: soy, at: [0, 100], radius: [270, 125] }
  - { row: chicken-breast-slice, count: 7, at: [-205, 70], to: [205, 70], angle: 100, sear: 0 }
  - { scatter: { scallion: 50, ginger-sliver: 12 }, at: [0, 65], radius: [220, 45], scale: 0.85 }
