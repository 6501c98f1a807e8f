backdrop: { color: sky, texture: plaster }
napkin: { color: teal, pattern: windowpane }
vessel: { type: plate, color: teal, finish: reactive }
props: [cilantro, herbs]
layers:
  - copies: [[-165, -115, 0], [170, -105, 40], [0, 175, 90]]
    group:
      - { place: corn-tortilla, scale: 1.06 }
      - { heap: { mushroom: 4, pinto-bean: 2 }, radius: 160, scale: 0.85, coat: red-chile }
      - { scatter: { pineapple: 7 }, radius: 150 }
      - { scatter: { onion-dice: 16, cilantro: 3, chopped-herbs: 12 }, radius: 145 }
  - { heap: { pineapple: 1 }, at: [-275, 165], radius: 85 }
  - { scatter: { cilantro: 7 }, at: [275, 165], radius: 85 }
