backdrop: { color: sand, texture: plaster }
napkin: { color: denim, pattern: gingham }
vessel: { type: shallow-bowl, color: sky, finish: reactive }
props: [pita, olive-oil]
layers:
  - { heap: { tomato-wedge: 3, cucumber: 3 }, radius: 335 }
  - { scatter: { red-onion-sliver: 16, kalamata: 14 }, radius: 310 }
  - { row: chicken-breast-slice, count: 4, at: [-170, -50], to: [70, -160], angle: 65, sear: 0.5 }
  - {
      scatter: { cheese-cube: 7 },
      at: [70, 140],
      radius: [200, 120],
      angle: -25,
      scale: 1.35,
      color: 0xfffcf2,
    }
  - { scatter: { chopped-herbs: 70 }, radius: 300, scale: 0.7 }
