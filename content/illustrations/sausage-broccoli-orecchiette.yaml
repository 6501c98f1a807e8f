backdrop: { color: coral, texture: tiles }
napkin: { color: navy, pattern: ticking }
vessel: { type: shallow-bowl, color: white, finish: scalloped }
props: [fork, chile-flakes, lemon]
layers:
  - { heap: { orecchiette: 1 }, radius: 345, scale: 1.15 }
  - { scatter: { broccoli: 15 }, radius: 335, scale: 0.85 }
  - { scatter: { ground-pork: 26 }, radius: 320, scale: 1.45, sear: 0.6 }
  - { scatter: { grated-cheese: 140, chile-flake: 60 }, radius: 290 }
