backdrop: { color: mustard, texture: planks }
napkin: { color: charcoal, pattern: ticking }
vessel: { type: bowl, color: forest, finish: plain }
props: [chopsticks, scallions]
layers:
  - { heap: { rice: 1 }, radius: 355 }
  - { pour: teriyaki, at: [20, 15], radius: 235 }
  - { heap: { beef-strip: 3, green-bean: 2 }, at: [20, 15], radius: 270, sear: 0.45 }
  - { scatter: { beef-strip: 6, scallion-length: 10 }, at: [20, 15], radius: 230 }
