backdrop: { color: sage, texture: tiles }
napkin: { color: cream, pattern: plain, angle: 70, scale: 1.1 }
layers:
  - { place: container-lid, at: [110, -130], angle: 12 }
  - copies: [[-30, 40, -7]]
    scale: 1.15
    group:
      - { place: food-container }
      - { heap: { rice: 1 }, at: [-135, 0], radius: [138, 198] }
      - { heap: { broccoli: 1 }, at: [105, -100], radius: [175, 105], scale: 0.8 }
      - {
          heap: { chicken-chunk: 3, carrot-coin: 1 },
          at: [105, 85],
          radius: [175, 120],
          scale: 0.85,
        }
  - { place: fork, at: [-20, 385], angle: -7 }
