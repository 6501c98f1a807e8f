backdrop: { color: red, texture: plaster }
napkin: { color: cream, pattern: ticking }
vessel: { type: shallow-bowl, color: charcoal, finish: speckled }
props: [fork, garlic, chile-flakes]
layers:
  - { nest: spaghetti, radius: 340 }
  - { scatter: { broccoli: 12 }, radius: 310, scale: 0.68 }
  - { scatter: { garlic-slice: 18, sliced-almond: 22 }, radius: 290, sear: 0.5 }
