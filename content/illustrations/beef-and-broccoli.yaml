backdrop: { color: coral, texture: linen }
napkin: { color: cream, pattern: windowpane }
vessel: { type: shallow-bowl, color: sky, finish: reactive }
props: [chopsticks, soy]
layers:
  - { heap: { rice: 1 }, at: [-165, 130], radius: [225, 165], angle: 52 }
  - { pour: brown-sauce, at: [60, -50], radius: [280, 225], angle: 52 }
  - { heap: { beef-strip: 1, broccoli: 1 }, at: [60, -50], radius: [300, 245], angle: 52 }
  - {
      scatter: { beef-strip: 7, broccoli: 4 },
      at: [60, -50],
      radius: [265, 210],
      angle: 52,
      scale: 1.05,
    }
