backdrop: { color: navy, texture: planks }
napkin: { color: red, pattern: gingham }
vessel: { type: board, color: oak, finish: wood, angle: 7 }
props: [fork]
layers:
  - copies: [[0, -160, -3], [0, 160, 2]]
    group:
      - { place: sub-roll, scale: 1.1 }
      - {
          heap: { red-pepper-strip: 3, green-pepper-strip: 2, browned-onion: 3 },
          radius: [335, 105],
        }
      - { place: sausage, scale: 1.6 }
      - { row: melted-mozzarella, count: 2, at: [-70, 0], to: [60, 5], scale: 0.85 }
      - { scatter: { red-pepper-strip: 3, green-pepper-strip: 2 }, radius: [280, 60], scale: 0.8 }
