backdrop: { color: terracotta, texture: planks }
napkin: { color: cream, pattern: plain }
vessel: { type: bowl, color: white, finish: brushed }
props: [chopsticks, lime, chile-oil]
layers:
  - { nest: rice-noodles, radius: 290 }
  - { fill: golden-broth }
  - { heap: { chicken-shred: 1 }, at: [110, -90], radius: [170, 140] }
  - { heap: { bean-sprout: 1 }, at: [-160, 90], radius: 130 }
  - { scatter: { jalapeno: 6, scallion: 22, red-onion-sliver: 6 }, radius: 310 }
  - { scatter: { cilantro: 9 }, at: [50, 150], radius: 130 }
  - { place: lime-wedge, at: [-160, -200], angle: 140 }
