backdrop: { color: blush, texture: terrazzo }
napkin: { color: navy, pattern: plain }
vessel: { type: plate, color: charcoal, finish: reactive }
props: [chopsticks, garlic]
layers:
  - { heap: { rice: 1 }, at: [-175, 125], radius: [215, 155], angle: 55 }
  - { pour: golden-broth, at: [60, -45], radius: [285, 235], angle: 55 }
  - { heap: { chicken-slice: 1 }, at: [60, -45], radius: [295, 245], angle: 55, coat: cream }
  - {
      scatter: { cut-asparagus: 16, shiitake: 8, ginger-sliver: 12 },
      at: [60, -45],
      radius: [305, 250],
      angle: 55,
    }
