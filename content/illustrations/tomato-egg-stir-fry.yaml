backdrop: { color: aqua, texture: plaster }
napkin: { color: red, pattern: plain }
vessel: { type: bowl, color: navy, finish: reactive }
props: [chopsticks, tomatoes]
layers:
  - { heap: { rice: 1 }, radius: 355 }
  - { pour: tomato, at: [10, 25], radius: 265 }
  - { heap: { egg-curd: 3, tomato-wedge: 2 }, at: [10, 25], radius: 290, scale: 1.15 }
  - { scatter: { scallion: 26 }, at: [10, 25], radius: 270 }
