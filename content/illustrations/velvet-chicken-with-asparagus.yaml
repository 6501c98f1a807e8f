backdrop: { color: blush, texture: terrazzo }
napkin: { color: navy, pattern: plain }
vessel: { type: plate, color: charcoal, finish: reactive }
props: [chopsticks]
layers:
  - { heap: { rice: 1 }, at: [-175, 125], radius: [215, 155], angle: 55 }
  - { heap: { chicken-slice: 1 }, at: [60, -45], radius: [330, 270], angle: 55, sear: 0.2 }
  - {
      scatter: { cut-asparagus: 14, shiitake: 6, ginger-sliver: 6 },
      at: [60, -45],
      radius: [305, 250],
      angle: 55,
    }
