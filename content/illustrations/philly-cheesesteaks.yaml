backdrop: { color: forest, texture: tiles }
napkin: { color: mustard, pattern: gingham }
vessel: { type: board, color: slate, finish: plain, angle: -8 }
props: [fork]
layers:
  - copies: [[0, -190, -3], [0, 110, 2]]
    group:
      - { place: sub-roll }
      - { heap: { shaved-beef: 4, browned-onion: 2 }, radius: [325, 95], scale: 0.85 }
      - { scatter: { melted-mozzarella: 4 }, radius: [280, 45], scale: 0.8 }
      - { scatter: { green-pepper-strip: 6 }, radius: [300, 75], scale: 0.8 }
  - { row: pickle, count: 2, at: [-120, 300], to: [130, 305], angle: 4 }
