backdrop: { color: blush, texture: linen }
napkin: { color: charcoal, pattern: windowpane }
vessel: { type: bowl, color: forest, finish: reactive }
props: [chopsticks, scallions]
layers:
  - { heap: { rice: 1 }, radius: 355 }
  - { pour: amber-glaze, at: [55, 50], radius: 230 }
  - { scatter: { broccoli: 17 }, at: [30, 30], radius: 335 }
  - { heap: { fried-tofu: 1 }, at: [50, 45], radius: 265, coat: amber-glaze }
  - { scatter: { broccoli: 4 }, at: [45, 40], radius: 260, scale: 0.9 }
  - { scatter: { sesame: 150, scallion: 16 }, at: [45, 40], radius: 270 }
