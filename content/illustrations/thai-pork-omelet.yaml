backdrop: { color: teal, texture: tiles }
napkin: { color: coral, pattern: gingham }
vessel: { type: plate, color: navy, finish: enamel }
props: [spoon, scallions]
layers:
  - { heap: { rice: 1 }, at: [-115, -115], radius: [265, 205], angle: -45 }
  - { row: cucumber, count: 4, at: [-285, 120], to: [-110, 285], curve: -20, scale: 1.1 }
  - { row: tomato-half, count: 3, at: [170, -255], to: [300, -90], curve: 15, scale: 1.2 }
  - { place: puffed-omelet, at: [60, 60], angle: -40, scale: 1.1 }
  - { scatter: { ground-pork: 14 }, at: [60, 60], radius: 190, scale: 0.75 }
  - { drizzle: ketchup, at: [60, 60], radius: [150, 110], angle: 40 }
  - { scatter: { scallion: 18 }, at: [60, 60], radius: 190, scale: 1.25 }
