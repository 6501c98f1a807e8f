backdrop: { color: lilac, texture: tiles }
napkin: { color: mustard, pattern: windowpane }
vessel: { type: bowl, color: navy, finish: speckled }
props: [lime, cilantro]
layers:
  - { heap: { rice: 1 }, radius: 340 }
  - { scatter: { chopped-herbs: 130 }, radius: 320 }
  - { heap: { black-bean: 3, corn: 2 }, at: [-185, -85], radius: [215, 145], angle: -65 }
  - { heap: { tomato-half: 1 }, at: [65, -210], radius: [175, 120], angle: 15 }
  - { heap: { grilled-chicken: 1 }, at: [165, 70], radius: [180, 225], sear: 0.7, scale: 1.1 }
  - { row: avocado-slice, count: 5, at: [-150, 185], to: [0, 225], angle: 105 }
  - { place: dollop, at: [-20, -10] }
  - { scatter: { cilantro: 5 }, radius: 220 }
