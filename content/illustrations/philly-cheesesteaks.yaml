backdrop: { color: forest, texture: tiles }
napkin: { color: mustard, pattern: gingham }
vessel: { type: board, color: slate, finish: plain, angle: -8 }
props: [fork]
layers:
  - copies: [[0, -190, -3], [0, 110, 2]]
    group:
      - { place: sub-roll }
      - { heap: { shaved-beef: 1 }, radius: [350, 120], scale: 0.85 }
      - { drizzle: melted-cheese, radius: [280, 65] }
      - { scatter: { green-pepper-strip: 5, browned-onion: 6 }, radius: [300, 75], scale: 0.7 }
  - { row: pickle, count: 2, at: [-120, 300], to: [130, 305], angle: 4 }
