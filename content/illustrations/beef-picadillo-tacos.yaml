backdrop: { color: denim, texture: plaster }
napkin: { color: red, pattern: gingham }
vessel: { type: board, color: oak, finish: wood, angle: 10 }
props: [garlic]
layers:
  - copies: [[-255, 0, 94], [0, -10, 88], [255, 0, 92]]
    group:
      - { place: taco-shell, scale: 1.12 }
      - { heap: { lettuce-shred: 1 }, at: [0, -45], radius: [260, 75] }
      - { heap: { ground-beef: 1 }, at: [0, 15], radius: [275, 98], coat: brown-sauce }
      - { scatter: { potato-cube: 10 }, radius: [255, 85], scale: 0.65, sear: 0.25 }
      - { scatter: { pea: 18, jalapeno: 2 }, radius: [255, 85] }
