backdrop: { color: blush, texture: tiles }
napkin: { color: navy, pattern: gingham }
vessel: { type: plate, color: forest, finish: reactive }
props: [lime, cilantro]
layers:
  - copies: [[70, -175, 22], [0, -10, 22], [-70, 160, 22]]
    scale: 1.08
    group:
      - { place: taco-back }
      - { heap: { pulled-pork: 1 }, at: [0, -10], radius: [225, 115], scale: 0.8, sear: 0.6 }
      - {
          scatter: { avocado-dice: 5, onion-dice: 14, cilantro: 3 },
          at: [0, -62],
          radius: [190, 50],
          scale: 0.8,
        }
      - { place: taco-front, at: [0, 56] }
  - { place: lime-wedge, at: [235, 235], angle: -45 }
