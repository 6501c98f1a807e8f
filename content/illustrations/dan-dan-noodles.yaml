backdrop: { color: slate, texture: planks }
napkin: { color: red, pattern: ticking }
vessel: { type: bowl, color: cream, finish: banded }
props: [chopsticks, chile-oil]
layers:
  - { fill: chile-oil }
  - { nest: wheat-noodles, radius: 305 }
  - { row: bok-choy, count: 3, at: [-215, -60], to: [-60, -215], angle: -50, fan: 30, scale: 0.95 }
  - { heap: { ground-pork: 1 }, at: [45, 45], radius: 165, coat: brown-sauce }
  - { scatter: { scallion: 24, chile-flake: 40 }, at: [40, 40], radius: 220 }
