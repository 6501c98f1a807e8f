backdrop: { color: sage, texture: planks }
napkin: { color: denim, pattern: ticking }
vessel: { type: shallow-bowl, color: navy, finish: speckled }
props: [fork, lemon]
layers:
  - { heap: { basmati: 1 }, radius: 345, color: 0xf6d470 }
  - { scatter: { salmon-chunk: 14 }, radius: 300, scale: 0.75 }
  - { scatter: { pea: 60 }, radius: 320 }
  - { ring: jammy-egg, count: 4, radius: 175, turn: 30, scale: 1.05 }
  - { place: lemon-wedge, at: [215, 215], angle: -45 }
