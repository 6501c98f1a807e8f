backdrop: { color: mustard, texture: plaster }
napkin: { color: denim, pattern: ticking }
vessel: { type: skillet, color: cream, finish: enamel, angle: -38 }
props: [garlic, herbs]
layers:
  - { pour: brown-butter, radius: 320 }
  - { heap: { baby-potato: 3, green-bean: 3 }, radius: 345, sear: 0.5, scale: 0.9 }
  - { scatter: { beef-cube: 13 }, radius: 290, scale: 1.05 }
  - { scatter: { chopped-herbs: 70, garlic-slice: 8 }, radius: 290 }
