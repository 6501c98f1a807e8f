backdrop: { color: terracotta, texture: plaster }
napkin: { color: sage, pattern: ticking }
vessel: { type: shallow-bowl, color: forest, finish: speckled }
props: [fork, parmesan]
layers:
  - { pour: cream, radius: 335 }
  - { heap: { orzo: 1 }, radius: 335 }
  - { scatter: { wilted-spinach: 13 }, radius: 325, scale: 0.9 }
  - { scatter: { mushroom: 19 }, radius: 300, scale: 1.1 }
  - { scatter: { thyme: 3, grated-cheese: 150, black-pepper: 60 }, radius: 240 }
