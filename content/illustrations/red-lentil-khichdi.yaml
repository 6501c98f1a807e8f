backdrop: { color: forest, texture: linen }
napkin: { color: peach, pattern: gingham }
vessel: { type: shallow-bowl, color: plum, finish: speckled }
props: [spoon, garlic]
layers:
  - { fill: dal }
  - { scatter: { saffron-rice: 520 }, radius: 335, immersion: 0.35 }
  - { scatter: { pea: 42, carrot-dice: 28 }, radius: 320, immersion: 0.2 }
  - { pour: brown-butter, radius: 100 }
  - { scatter: { garlic-slice: 18, cumin-seed: 80 }, radius: 150, sear: 0.5 }
