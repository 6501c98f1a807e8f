backdrop: { color: butter, texture: tiles }
napkin: { color: red, pattern: gingham }
vessel: { type: plate, color: white, finish: banded }
props: [fork, mustard]
layers:
  - {
      heap: { cabbage-shred: 5, red-cabbage-shred: 2, carrot-shred: 2 },
      at: [-150, -215],
      radius: [180, 125],
      angle: -25,
    }
  - { place: bun, at: [195, -125], scale: 1.15 }
  - copies: [[-60, 105, 0]]
    scale: 1.25
    group:
      - { place: cut-bun, scale: 1.08 }
      - { place: patty }
      - { place: cheese-slice, angle: 25, scale: 0.9 }
      - { heap: { browned-onion: 1 }, radius: 105, scale: 0.8 }
      - { row: pickle-chip, count: 3, at: [-55, 25], to: [55, -15], scale: 0.85, curve: 30 }
  - { row: pickle-chip, count: 3, at: [285, 110], to: [205, 245] }
