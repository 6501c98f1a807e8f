backdrop: { color: sand, texture: terrazzo }
napkin: { color: terracotta, pattern: gingham }
vessel: { type: pot, color: charcoal, finish: speckled, angle: 38 }
props: [chopsticks, chiles]
layers:
  - { fill: soy }
  - { heap: { rice: 1 }, at: [-40, -230], radius: [230, 120], angle: -8 }
  - { row: cucumber, count: 4, at: [185, -220], to: [295, -30], curve: 20 }
  - {
      scatter: { fish-chunk: 8 },
      at: [-20, 85],
      radius: [330, 255],
      scale: 1.75,
      coat: amber-glaze,
      sear: 0.42,
      immersion: 0.15,
    }
  - {
      scatter: { chile-ring: 11, scallion: 20, ginger-sliver: 12, black-pepper: 70 },
      at: [-20, 85],
      radius: [290, 220],
    }
