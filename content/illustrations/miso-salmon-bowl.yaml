backdrop: { color: peach, texture: plaster }
napkin: { color: navy, pattern: ticking }
vessel: { type: bowl, color: navy, finish: reactive }
props: [chopsticks, sesame]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { heap: { edamame: 1 }, at: [-170, 190], radius: 135 }
  - { row: cucumber, count: 6, at: [-270, 40], to: [-60, -260], curve: 55, scale: 1.15 }
  - { row: avocado-slice, count: 5, at: [60, 255], to: [245, 110], angle: 60, fan: -40 }
  - { place: salmon-fillet, at: [50, -35], angle: -42, scale: 1.2, sear: 0.55, color: 0xfcb468 }
  - { scatter: { sesame: 90 }, at: [50, -35], radius: [240, 110], angle: -42 }
  - { scatter: { black-sesame: 40 }, radius: 330 }
