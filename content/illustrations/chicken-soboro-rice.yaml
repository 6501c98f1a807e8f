backdrop: { color: peach, texture: planks }
napkin: { color: denim, pattern: gingham }
vessel: { type: bowl, color: navy, finish: plain }
props: [spoon, chopsticks]
layers:
  - { heap: { short-rice: 1 }, radius: 355 }
  - copies: [[0, 0, 25]]
    group:
      - {
          heap: { ground-poultry: 1 },
          at: [-175, 0],
          radius: [145, 265],
          scale: 0.7,
          color: 0xc88a4c,
        }
      - { heap: { egg-curd: 1 }, at: [175, 0], radius: [145, 265], scale: 0.42 }
      - { heap: { pea: 1 }, radius: [68, 320] }
