backdrop: { color: lilac, texture: terrazzo }
napkin: { color: red, pattern: plain }
vessel: { type: platter, color: butter, finish: speckled, angle: -16 }
props: [chopsticks, lime]
layers:
  - { heap: { watercress: 1 }, at: [70, 0], radius: [350, 305] }
  - { heap: { rice: 1 }, at: [-285, 0], radius: [135, 200] }
  - { ring: tomato-wedge, count: 7, at: [95, 0], radius: [255, 235], turn: -70 }
  - { scatter: { beef-cube: 14 }, at: [90, 0], radius: [220, 200], scale: 1.15 }
  - { scatter: { pickled-onion: 8, black-pepper: 50 }, at: [90, 0], radius: 220 }
  - { place: lime-wedge, at: [-190, 235], angle: 25 }
