backdrop: { color: terracotta, texture: plaster }
napkin: { color: sage, pattern: windowpane }
vessel: { type: shallow-bowl, color: denim, finish: reactive }
props: [spoon]
layers:
  - { fill: cream }
  - { scatter: { chicken-chunk: 15 }, sear: 0.3, scale: 0.9 }
  - { scatter: { carrot-dice: 44, pea: 70, celery: 14 } }
  - { place: puff-pastry, at: [45, -35], angle: 18, scale: 1.6, immersion: 0 }
