backdrop: { color: butter, texture: planks }
napkin: { color: denim, pattern: gingham }
vessel: { type: plate, color: sage, finish: speckled }
props: [fork, mustard]
layers:
  - { place: bun, at: [-185, -130], scale: 1.15 }
  - copies: [[85, 75, 0]]
    scale: 1.3
    group:
      - { place: cut-bun, scale: 1.1 }
      - { heap: { tofu-shred: 1 }, radius: 168, coat: barbecue }
      - {
          heap: { cabbage-shred: 4, red-cabbage-shred: 2, carrot-shred: 2 },
          at: [10, -10],
          radius: 105,
          scale: 0.7,
        }
  - { row: pickle-chip, count: 4, at: [-290, 110], to: [-150, 280], curve: -20 }
  - { row: pickle-chip, count: 2, at: [60, -270], to: [150, -240] }
