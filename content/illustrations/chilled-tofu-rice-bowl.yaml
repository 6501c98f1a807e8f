backdrop: { color: terracotta, texture: tiles }
napkin: { color: coral, pattern: plain }
vessel: { type: bowl, color: denim, finish: speckled }
props: [chopsticks, soy]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - { heap: { tomato-half: 1 }, at: [-185, 140], radius: [150, 135] }
  - { row: avocado-slice, count: 6, at: [30, 255], to: [260, 70], angle: 55, fan: -45 }
  - { pour: soy, at: [0, -85], radius: [215, 155], angle: -12 }
  - { row: silken-tofu, count: 4, at: [-125, -60], to: [125, -110], angle: 78 }
  - { drizzle: soy, at: [0, -85], radius: [150, 50], angle: -12 }
  - {
      scatter: { scallion: 18, nori: 8, ginger-sliver: 7 },
      at: [0, -85],
      radius: [150, 75],
      angle: -12,
    }
