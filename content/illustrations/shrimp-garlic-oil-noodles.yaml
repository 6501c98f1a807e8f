backdrop: { color: charcoal, texture: plaster }
napkin: { color: aqua, pattern: ticking }
vessel: { type: plate, color: sky, finish: reactive }
props: [chopsticks, garlic]
layers:
  - { nest: ramen, radius: 335, coat: amber-glaze }
  - { scatter: { pea: 55 }, radius: 310 }
  - { scatter: { shrimp: 9 }, radius: 270 }
  - { scatter: { garlic-slice: 40 }, radius: 220, scale: 0.65, sear: 0.6 }
