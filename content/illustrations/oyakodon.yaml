backdrop: { color: forest, texture: planks }
napkin: { color: sand, pattern: ticking }
vessel: { type: bowl, color: red, finish: plain }
props: [chopsticks, soy]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { heap: { egg-curd: 1 }, radius: 305, scale: 1.3 }
  - { scatter: { wilted-spinach: 10, browned-onion: 16 }, radius: 285, sear: 0 }
  - { scatter: { chicken-chunk: 12 }, radius: 260, color: 0xecb878, sear: 0.1 }
  - { scatter: { egg-ribbon: 10 }, radius: 250 }
