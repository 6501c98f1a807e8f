backdrop: { color: slate, texture: plaster }
napkin: { color: red, pattern: gingham }
vessel: { type: board, color: oak, finish: wood, angle: -12 }
props: [garlic, green-sauce]
layers:
  - { splash: brown-sauce, at: [0, 30], radius: [380, 220] }
  - { row: baguette-slice, count: 3, at: [130, -240], to: [320, -200], angle: 60 }
  - { scatter: { red-mini-pepper: 4, yellow-mini-pepper: 4 }, at: [-190, -215], radius: [230, 130] }
  - {
      row: steak-slice,
      count: 10,
      at: [-320, 110],
      to: [320, 100],
      angle: 100,
      scale: 1.2,
      curve: 20,
    }
  - { pour: green-herb, at: [0, 100], radius: [320, 50] }
  - {
      scatter: { chopped-herbs: 70, chile-flake: 25, flaky-salt: 40 },
      at: [0, 100],
      radius: [370, 150],
    }
