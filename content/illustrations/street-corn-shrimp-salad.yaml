backdrop: { color: terracotta, texture: plaster }
napkin: { color: sky, pattern: ticking }
vessel: { type: shallow-bowl, color: cream, finish: speckled }
props: [fork, lime]
layers:
  - { heap: { romaine: 1 }, radius: 365 }
  - { heap: { corn: 1 }, radius: 235, sear: 0.3 }
  - { drizzle: cream, radius: [250, 210], angle: 30 }
  - { scatter: { shrimp: 8 }, radius: 300, sear: 0.35 }
  - { scatter: { crumbled-cheese: 46 }, radius: 300, scale: 0.6 }
  - { scatter: { scallion: 14, chile-flake: 50 }, radius: 300 }
  - { place: lime-wedge, at: [-235, 215], angle: 45 }
