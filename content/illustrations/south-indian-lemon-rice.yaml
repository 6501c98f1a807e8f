backdrop: { color: terracotta, texture: linen }
napkin: { color: cream, pattern: ticking }
vessel: { type: plate, color: forest, finish: plain }
props: [spoon, lemon, peanuts]
layers:
  - { heap: { basmati: 1 }, radius: 335, color: 0xfadc50 }
  - { scatter: { chickpea: 28, pea: 52 }, radius: 310 }
  - { scatter: { peanut: 32 }, radius: 290, color: 0xc07838 }
  - { scatter: { black-pepper: 140 }, radius: 310 }
  - { place: dollop, at: [-190, 185], scale: 1.25 }
  - { place: lemon-wedge, at: [225, 205], angle: -45 }
