backdrop: { color: aqua, texture: plaster }
napkin: { color: red, pattern: plain }
vessel: { type: shallow-bowl, color: navy, finish: reactive }
props: [chopsticks, tomatoes]
layers:
  - { heap: { rice: 1 }, at: [-130, -110], radius: [250, 200], angle: -45 }
  - { pour: tomato, at: [60, 60], radius: [280, 250], angle: -45 }
  - {
      heap: { egg-curd: 3, tomato-wedge: 2 },
      at: [65, 60],
      radius: [295, 250],
      angle: -45,
      scale: 1.2,
    }
  - { scatter: { scallion: 26 }, at: [50, 50], radius: 270 }
