backdrop: { color: sage, texture: planks }
napkin: { color: navy, pattern: windowpane }
vessel: { type: bowl, color: red, finish: plain }
props: [chopsticks, scallions]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { heap: { shaved-beef: 3, browned-onion: 2 }, at: [-15, 20], radius: 300 }
  - { row: snap-pea, count: 5, at: [110, -240], to: [265, -50], angle: -40, fan: 50, scale: 1.1 }
  - { scatter: { browned-onion: 12 }, at: [-15, 20], radius: 270, sear: 0 }
  - { heap: { pickled-ginger: 1 }, at: [-10, 10], radius: 72 }
  - { scatter: { scallion: 24 }, radius: 260 }
