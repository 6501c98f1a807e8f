backdrop: { color: lilac, texture: plaster }
napkin: { color: teal, pattern: gingham }
vessel: { type: plate, color: navy, finish: speckled }
props: [chopsticks, peanuts, chiles]
layers:
  - { heap: { rice: 1 }, at: [-165, -130], radius: [215, 160], angle: -52 }
  - {
      heap: { chicken-chunk: 1 },
      at: [60, 50],
      radius: [305, 255],
      angle: -52,
      scale: 0.92,
      coat: amber-glaze,
      sear: 0.35,
    }
  - {
      scatter: { red-pepper-dice: 16, celery: 12, peanut: 26, dried-chile: 7 },
      at: [60, 50],
      radius: [305, 255],
      angle: -52,
    }
