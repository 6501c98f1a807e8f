backdrop: { color: navy, texture: planks }
napkin: { color: cream, pattern: plain }
vessel: { type: bowl, color: white, finish: brushed }
props: [chopsticks, lime, cilantro]
layers:
  - { nest: rice-noodles, radius: 320 }
  - { fill: golden-broth }
  - { heap: { chicken-shred: 1 }, at: [110, -90], radius: [205, 160], sear: 0.15 }
  - { heap: { bean-sprout: 1 }, at: [-160, 90], radius: 130 }
  - { scatter: { jalapeno: 8, chopped-herbs: 30 }, radius: 310 }
  - { scatter: { cilantro: 9 }, at: [50, 150], radius: 130 }
  - { place: lime-wedge, at: [-160, -200], angle: 140 }
