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
      - { place: sausage, scale: 1.7, color: 0xa8642e, sear: 0.9 }
      - { pour: melted-cheese, radius: [130, 62] }
      - { scatter: { red-pepper-strip: 3, green-pepper-strip: 2 }, radius: [280, 60], scale: 0.8 }
