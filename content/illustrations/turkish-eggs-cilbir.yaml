backdrop: { color: teal, texture: terrazzo }
napkin: { color: peach, pattern: plain }
vessel: { type: shallow-bowl, color: denim, finish: reactive }
props: [bread, chile-flakes, dill]
layers:
  - { pour: yogurt, radius: 325 }
  - { swirl: amber-glaze, radius: 340 }
  - { splash: chile-oil, radius: 300 }
  - { row: asparagus, count: 5, at: [120, 140], to: [200, 215], angle: -45, scale: 1.1 }
  - { row: poached-egg, count: 2, at: [-140, 35], to: [55, -125], angle: 30, fan: 80, scale: 1.1 }
  - { scatter: { dill: 8, chile-flake: 70 }, radius: 290 }
