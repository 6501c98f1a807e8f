backdrop: { color: coral, texture: planks }
napkin: { color: aqua, pattern: ticking }
vessel: { type: plate, color: white, finish: speckled }
props: [mint, lime, chile-flakes]
layers:
  - { heap: { rice: 1 }, at: [215, 175], radius: [140, 110], angle: -50 }
  - copies: [[-160, -125, -130], [170, -115, -40], [-45, 175, 105]]
    group:
      - { place: lettuce-cup }
      - { heap: { ground-poultry: 1 }, radius: [138, 112] }
      - {
          scatter: { red-onion-sliver: 6, mint: 3, chile-flake: 22, chopped-herbs: 12 },
          radius: [135, 110],
          scale: 0.85,
        }
  - { row: cucumber, count: 3, at: [-305, 110], to: [-215, 235], scale: 0.9 }
