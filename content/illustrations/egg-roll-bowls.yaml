backdrop: { color: lilac, texture: terrazzo }
napkin: { color: plum, pattern: plain }
vessel: { type: bowl, color: navy, finish: speckled }
props: [chopsticks, scallions]
layers:
  - { heap: { rice: 1 }, radius: 355 }
  - {
      heap: { cabbage-shred: 5, carrot-shred: 2, red-cabbage-shred: 1 },
      at: [-20, 20],
      radius: 290,
    }
  - { scatter: { ground-pork: 30 }, at: [-20, 20], radius: 270, scale: 1.2, sear: 0.6 }
  - { heap: { ground-pork: 1 }, at: [-20, 20], radius: 175, scale: 1.2, sear: 0.6 }
  - { scatter: { cabbage-shred: 10, scallion: 24 }, at: [-20, 20], radius: 250 }
