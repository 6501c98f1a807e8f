backdrop: { color: terracotta, texture: planks }
napkin: { color: navy, pattern: ticking }
vessel: { type: bowl, color: charcoal, finish: reactive }
props: [chopsticks, spoon]
layers:
  - { fill: amber-broth }
  - { nest: ramen, at: [-10, 20], radius: 310 }
  - { heap: { ground-pork: 1 }, at: [120, -150], radius: [150, 115], angle: 35, sear: 0.5 }
  - { heap: { corn: 1 }, at: [-140, -165], radius: 115 }
  - { heap: { bean-sprout: 1 }, at: [-200, 70], radius: 110 }
  - { row: jammy-egg, count: 2, at: [60, 205], to: [195, 100], angle: 50, scale: 1.2 }
  - { heap: { scallion: 1 }, radius: 70 }
