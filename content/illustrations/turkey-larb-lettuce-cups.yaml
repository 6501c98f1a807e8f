backdrop: { color: coral, texture: planks }
napkin: { color: aqua, pattern: ticking }
vessel: { type: plate, color: white, finish: speckled }
props: [mint, lime, chile-flakes]
layers:
  - copies: [[-165, -110, -130], [175, -95, -40], [0, 180, 95]]
    group:
      - { place: lettuce-cup }
      - { heap: { ground-poultry: 1 }, radius: [138, 112] }
      - {
          scatter: { red-onion-sliver: 6, mint: 3, chile-flake: 22, chopped-herbs: 12 },
          radius: [135, 110],
          scale: 0.85,
        }
  - { row: cucumber, count: 3, at: [-305, 110], to: [-215, 235], scale: 0.9 }
  - { place: lime-wedge, at: [265, 185], angle: -55 }
