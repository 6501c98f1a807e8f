backdrop: { color: sand, texture: plaster }
napkin: { color: mustard, pattern: gingham }
vessel: { type: plate, color: teal, finish: speckled }
props: [lime, salsa]
layers:
  - copies: [[-135, -40, 112], [135, 40, 112]]
    group:
      - { place: taco-shell, scale: 1.2, color: 0xfdf0d0 }
      - { heap: { egg-curd: 1 }, radius: [310, 150] }
      - { scatter: { ground-pork: 32 }, radius: [280, 125], coat: red-chile }
      - { scatter: { tomato-dice: 9, scallion: 9, jalapeno: 2 }, radius: [260, 100] }
      - { scatter: { crumbled-cheese: 26 }, radius: [250, 95], scale: 0.55 }
