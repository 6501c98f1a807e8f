backdrop: { color: terracotta, texture: linen }
napkin: { color: charcoal, pattern: ticking }
vessel: { type: plate, color: aqua, finish: speckled }
props: [fork, cilantro]
layers:
  - { heap: { french-fry: 1 }, at: [-160, 140], radius: [200, 175] }
  - { heap: { rice: 1 }, at: [-115, -190], radius: [185, 150] }
  - { pour: soy, at: [110, 40], radius: [225, 260] }
  - { heap: { beef-strip: 1 }, at: [110, 35], radius: [230, 275], coat: brown-sauce }
  - {
      scatter: { red-onion-sliver: 9, tomato-wedge: 6, french-fry: 3 },
      at: [110, 35],
      radius: [235, 280],
      scale: 0.9,
    }
  - { scatter: { cilantro: 7, chopped-herbs: 30 }, at: [80, 30], radius: 250 }
