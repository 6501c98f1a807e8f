backdrop: { color: aqua, texture: terrazzo }
napkin: { color: navy, pattern: plain }
vessel: { type: bowl, color: charcoal, finish: speckled }
props: [spoon, scallions]
layers:
  - { heap: { red-rice: 1 }, radius: 355 }
  - { scatter: { kimchi: 22, bacon: 24 } }
  - { place: fried-egg, at: [10, -10], scale: 1.2 }
  - { scatter: { nori: 12 }, at: [-170, 170], radius: 110 }
  - { scatter: { scallion: 26, black-sesame: 30 } }
