backdrop: { color: olive, texture: plaster }
napkin: { color: white, pattern: ticking }
vessel: { type: platter, color: denim, finish: reactive, angle: 10 }
props: [bread, basil]
layers:
  - copies: [[-150, -20, 105], [150, 20, 100]]
    group:
      - { place: chicken-cutlet, scale: 1.25 }
      - { row: melted-mozzarella, count: 2, at: [-65, 0], to: [65, 0], scale: 1.15 }
  - { scatter: { burst-tomato: 5 }, at: [-335, -45], radius: [70, 170] }
  - { scatter: { burst-tomato: 5 }, at: [335, 45], radius: [70, 170] }
  - { row: burst-tomato, count: 6, at: [55, -260], to: [-55, 260] }
  - { drizzle: balsamic, radius: [280, 170] }
  - { scatter: { basil: 7 }, radius: [340, 250] }
