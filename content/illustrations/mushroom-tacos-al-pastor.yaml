backdrop: { color: sky, texture: plaster }
napkin: { color: teal, pattern: windowpane }
vessel: { type: plate, color: teal, finish: reactive }
props: [cilantro, herbs]
layers:
  - copies: [[75, -175, 24], [0, -5, 24], [-70, 165, 24]]
    scale: 1.05
    group:
      - { place: taco-back }
      - {
          heap: { mushroom: 4, pinto-bean: 2 },
          at: [0, -10],
          radius: [225, 118],
          scale: 0.8,
          coat: red-chile,
        }
      - { scatter: { pineapple: 5 }, at: [0, -68], radius: [190, 50], scale: 0.85 }
      - {
          scatter: { onion-dice: 12, cilantro: 3, chopped-herbs: 12 },
          at: [0, -68],
          radius: [190, 50],
          scale: 0.85,
        }
      - { place: taco-front, at: [0, 62], scale: 0.97 }
  - { heap: { pineapple: 1 }, at: [-255, -150], radius: 85 }
