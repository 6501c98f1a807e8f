backdrop: { color: red, texture: plaster }
napkin: { color: cream, pattern: ticking }
vessel: { type: shallow-bowl, color: cream, finish: speckled }
props: [chopsticks, scallions]
layers:
  - { nest: wheat-noodles, radius: 345, coat: amber-glaze }
  - {
      scatter:
        {
          cabbage-shred: 26,
          carrot-shred: 20,
          red-pepper-dice: 20,
          scallion-length: 9,
          edamame: 34,
        },
      radius: 325,
    }
