backdrop: { color: stone, texture: linen }
napkin: { color: navy, pattern: gingham }
vessel: { type: plate, color: denim, finish: reactive }
props: [chopsticks, soy]
layers:
  - { heap: { short-rice: 1 }, at: [170, -160], radius: [180, 145], angle: 45 }
  - {
      heap: { cabbage-shred: 8, carrot-shred: 1 },
      at: [-140, -160],
      radius: [195, 150],
      angle: -35,
    }
  - { pour: teriyaki, at: [10, 140], radius: [280, 165] }
  - {
      row: pork-strip,
      count: 6,
      at: [-190, 130],
      to: [200, 125],
      curve: 30,
      angle: 70,
      scale: 1.55,
      sear: 0.45,
    }
  - { scatter: { ginger-sliver: 14 }, at: [0, 130], radius: [200, 70], scale: 0.7 }
  - { scatter: { cherry-tomato: 3 }, at: [-265, -20], radius: 80 }
