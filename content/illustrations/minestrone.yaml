backdrop: { color: sand, texture: terrazzo }
napkin: { color: teal, pattern: ticking }
vessel: { type: pot, color: forest, finish: enamel, angle: -20 }
props: [spoon, olive-oil]
layers:
  - { fill: red-broth }
  - {
      scatter:
        {
          ditalini: 44,
          white-bean: 50,
          cut-green-bean: 18,
          carrot-dice: 28,
          tomato-dice: 20,
          pea: 30,
          corn: 26,
        },
    }
  - { splash: olive-oil, radius: 250 }
