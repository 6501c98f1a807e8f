backdrop: { color: peach, texture: tiles }
napkin: { color: forest, pattern: ticking }
vessel: { type: plate, color: charcoal, finish: speckled }
props: [fork, cilantro]
layers:
  - { pour: green-puree, at: [25, 50], radius: [295, 265] }
  - { row: folded-tortilla, count: 2, at: [-135, -235], to: [-85, -205], angle: 152, scale: 0.9 }
  - { place: crisp-salmon, at: [15, 35], angle: 28, scale: 1.05 }
  - { row: radish, count: 5, at: [-210, 150], to: [50, 275], curve: -30 }
  - { scatter: { pumpkin-seed: 34, cilantro: 4, flaky-salt: 16 }, at: [25, 50], radius: 280 }
