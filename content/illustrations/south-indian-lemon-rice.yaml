backdrop: { color: terracotta, texture: linen }
napkin: { color: cream, pattern: ticking }
vessel: { type: plate, color: forest, finish: reactive }
props: [spoon, lemon, peanuts]
layers:
  - {
      heap: { basmati: 1 },
      at: [-30, -65],
      radius: [325, 260],
      angle: -20,
      color: 0xfee460,
      scale: 1.35,
    }
  - { scatter: { black-pepper: 70 }, at: [-30, -65], radius: [290, 230], angle: -20, scale: 1.5 }
  - {
      scatter: { chickpea: 12, pea: 30 },
      at: [-30, -65],
      radius: [290, 230],
      angle: -20,
      scale: 1.3,
    }
  - { scatter: { peanut: 18 }, at: [-30, -65], radius: [200, 150], color: 0xc86c30, scale: 1.35 }
  - copies: [[-95, 245, 0]]
    scale: 1.15
    group:
      - { place: ramekin, color: 0xe6b040 }
      - { place: dollop }
  - { row: lemon-slice, count: 2, at: [140, 235], to: [245, 150], scale: 1.35 }
