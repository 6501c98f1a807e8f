backdrop: { color: butter, texture: plaster }
napkin: { color: forest, pattern: ticking }
vessel: { type: bowl, color: sky, finish: banded }
props: [chopsticks, spoon]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { row: bok-choy, count: 3, at: [-220, -70], to: [-70, -215], angle: -50 }
  - { pour: brown-sauce, at: [40, 60], radius: 225 }
  - { heap: { ground-pork: 1 }, at: [40, 60], radius: 220, scale: 0.85, color: 0xb87440 }
  - { row: jammy-egg, count: 2, at: [130, -200], to: [235, -80], angle: -40, scale: 1.1 }
