backdrop: { color: terracotta, texture: linen }
napkin: { color: charcoal, pattern: ticking }
vessel: { type: plate, color: aqua, finish: speckled }
props: [fork, cilantro]
layers:
  - { heap: { french-fry: 1 }, at: [-160, 140], radius: [200, 175] }
  - { heap: { rice: 1 }, at: [-115, -190], radius: [185, 150] }
  - { pour: teriyaki, at: [110, 40], radius: [205, 240] }
  - {
      heap: { tomato-wedge: 2, beef-strip: 2, french-fry: 2 },
      at: [110, 35],
      radius: [230, 275],
      immersion: 0,
    }
  - {
      scatter: { red-onion-sliver: 9, tomato-wedge: 2, beef-strip: 9 },
      at: [110, 35],
      radius: [235, 280],
      scale: 0.9,
    }
  - { scatter: { cilantro: 7, chopped-herbs: 30 }, at: [80, 30], radius: 250 }
