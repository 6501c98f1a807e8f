backdrop: { color: sand, texture: plaster }
napkin: { color: mustard, pattern: gingham }
vessel: { type: plate, color: teal, finish: speckled }
props: [lime, salsa]
layers:
  - copies: [[50, -135, 18], [-30, 115, 18]]
    scale: 1.28
    group:
      - { place: taco-back, color: 0xfdf0d0 }
      - { heap: { egg-curd: 1 }, at: [0, -10], radius: [225, 118], scale: 0.8 }
      - {
          scatter: { ground-pork: 16 },
          at: [0, -68],
          radius: [190, 50],
          coat: red-chile,
          scale: 0.85,
        }
      - {
          scatter: { tomato-dice: 4, scallion: 8, jalapeno: 2 },
          at: [0, -68],
          radius: [190, 50],
          scale: 0.8,
        }
      - { scatter: { crumbled-cheese: 14 }, at: [0, -68], radius: [190, 50], scale: 0.45 }
      - { place: taco-front, at: [0, 62], scale: 0.97, color: 0xfdf0d0 }
