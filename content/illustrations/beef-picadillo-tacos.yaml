backdrop: { color: denim, texture: plaster }
napkin: { color: red, pattern: gingham }
vessel: { type: board, color: oak, finish: wood, angle: 10 }
props: [garlic]
layers:
  - copies: [[-225, 0, -84], [0, 0, -84], [225, 0, -84]]
    scale: 1.25
    group:
      - { place: taco-back }
      - { heap: { ground-beef: 1 }, at: [0, -30], radius: [205, 102] }
      - {
          scatter: { potato-cube: 5, lettuce-shred: 6 },
          at: [0, -68],
          radius: [190, 50],
          scale: 0.6,
        }
      - { scatter: { pea: 12, jalapeno: 2 }, at: [0, -68], radius: [190, 50], scale: 0.85 }
      - { place: taco-front, at: [0, 62], scale: 0.97 }
