backdrop: { color: terracotta, texture: plaster }
napkin: { color: cream, pattern: ticking }
vessel: { type: plate, color: teal, finish: reactive }
props: [salsa, garlic]
layers:
  - { row: burrito-half, count: 3, at: [-195, 50], to: [170, -170], angle: 58, scale: 1.08 }
  - { row: avocado-slice, count: 5, at: [60, 255], to: [250, 120], angle: 65, fan: -30, scale: 0.9 }
