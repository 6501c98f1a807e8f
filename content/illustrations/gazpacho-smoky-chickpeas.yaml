backdrop: { color: plum, texture: tiles }
napkin: { color: denim, pattern: ticking }
vessel: { type: bowl, color: white, finish: brushed }
props: [spoon, tomatoes, olive-oil]
layers:
  - { fill: gazpacho }
  - { splash: olive-oil, radius: 320 }
  - { heap: { chickpea: 1 }, at: [-45, -25], radius: [205, 150], angle: -40, sear: 0.4 }
  - { heap: { cucumber-dice: 1 }, at: [105, 105], radius: [180, 90], angle: -40 }
  - {
      scatter: { red-pepper-dice: 8, cucumber-dice: 6, black-pepper: 50, chile-flake: 20 },
      radius: 260,
    }
