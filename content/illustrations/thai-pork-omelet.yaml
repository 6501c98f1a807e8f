backdrop: { color: teal, texture: tiles }
napkin: { color: coral, pattern: gingham }
vessel: { type: plate, color: navy, finish: enamel }
props: [spoon, scallions]
layers:
  - { heap: { rice: 1 }, at: [-30, -40], radius: 290 }
  - { place: frittata, at: [25, -30], scale: 0.76, sear: 0.35 }
  - { scatter: { ground-pork: 22 }, at: [10, -20], radius: 200, scale: 0.65 }
  - { scatter: { scallion: 30 }, at: [10, -20], radius: 215 }
  - { row: cucumber, count: 5, at: [-240, 190], to: [30, 290], curve: 25 }
  - { scatter: { tomato-half: 5 }, at: [205, 220], radius: [120, 55], angle: -42 }
