backdrop: { color: blush, texture: planks }
napkin: { color: red, pattern: ticking }
vessel: { type: plate, color: charcoal, finish: plain }
props: [chopsticks, scallions]
layers:
  - copies: [[-170, 105, 140], [170, 110, 40], [0, -175, -90]]
    scale: 1.03
    group:
      - { place: lettuce-cup }
      - { heap: { short-rice: 1 }, at: [-20, 0], radius: [135, 110] }
      - { heap: { shaved-beef: 1 }, at: [25, 0], radius: [140, 122], scale: 0.85, sear: 0.4 }
      - { scatter: { scallion-length: 3 }, at: [25, 0], radius: 90, scale: 0.55 }
