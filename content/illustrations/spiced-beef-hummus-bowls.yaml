backdrop: { color: sage, texture: tiles }
napkin: { color: terracotta, pattern: ticking }
vessel: { type: shallow-bowl, color: forest, finish: reactive }
props: [pita, lemon]
layers:
  - { pour: hummus, radius: 335 }
  - { swirl: olive-oil, radius: 360 }
  - { heap: { ground-beef: 1 }, at: [-15, -10], radius: 210 }
  - { heap: { tomato-dice: 1, cucumber-dice: 1 }, at: [175, 165], radius: [175, 80], angle: -47 }
  - { scatter: { pine-nut: 34 }, radius: 210 }
  - {
      row: pita-wedge,
      count: 2,
      at: [-290, -120],
      to: [-160, -270],
      angle: 40,
      fan: 40,
      scale: 0.9,
    }
  - { scatter: { chile-flake: 36 }, radius: 310 }
