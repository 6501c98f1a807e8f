backdrop: { color: blush, texture: linen }
napkin: { color: charcoal, pattern: windowpane }
vessel: { type: bowl, color: forest, finish: reactive }
props: [chopsticks, sesame]
layers:
  - { heap: { rice: 1 }, radius: 355 }
  - { pour: soy, at: [55, 50], radius: 230 }
  - { scatter: { broccoli: 17 }, at: [20, 20], radius: 335, scale: 1.15 }
  - {
      scatter: { fried-tofu: 19 },
      at: [45, 40],
      radius: 280,
      coat: amber-glaze,
      sear: 0.3,
      scale: 1.15,
    }
  - {
      scatter: { fried-tofu: 4 },
      at: [45, 40],
      radius: 170,
      coat: brown-butter,
      sear: 0.35,
      scale: 1.15,
    }
  - { scatter: { broccoli: 3 }, at: [45, 40], radius: 260, scale: 0.9 }
  - { scatter: { sesame: 150 }, at: [45, 40], radius: 270 }
