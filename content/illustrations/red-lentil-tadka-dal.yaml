backdrop: { color: denim, texture: terrazzo }
napkin: { color: coral, pattern: ticking }
vessel: { type: pot, color: steel, finish: plain, angle: -35 }
props: [spoon, chiles]
layers:
  - { fill: dal }
  - { swirl: chile-oil, at: [50, 40], radius: 290 }
  - { heap: { basmati: 1 }, at: [-185, -120], radius: [220, 150], angle: -57 }
  - { scatter: { garlic-slice: 16, cumin-seed: 90, chile-flake: 30 }, at: [70, 50], radius: 220 }
  - { scatter: { cilantro: 8 }, at: [40, 40], radius: 260 }
