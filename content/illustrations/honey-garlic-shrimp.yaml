backdrop: { color: denim, texture: linen }
napkin: { color: white, pattern: ticking }
vessel: { type: shallow-bowl, color: charcoal, finish: reactive }
props: [chopsticks, garlic]
layers:
  - { heap: { rice: 1 }, radius: 345 }
  - { heap: { snap-pea: 1 }, at: [25, 20], radius: 280 }
  - { scatter: { shrimp: 10 }, at: [35, 30], radius: 255, scale: 1.05, sear: 0.5 }
  - { splash: amber-glaze, at: [35, 30], radius: 230 }
