backdrop: { color: coral, texture: plaster }
napkin: { color: navy, pattern: windowpane }
vessel: { type: plate, color: teal, finish: reactive }
props: [pita, lemon]
layers:
  - { pour: tahini, radius: 330 }
  - { place: eggplant-stem, at: [245, -175], angle: -36 }
  - { place: whole-eggplant, at: [-5, 10], angle: -36, scale: 1.1 }
  - { pour: green-herb, at: [-35, 35], radius: [170, 52], angle: -36 }
  - {
      scatter: { chickpea: 17 },
      at: [-130, -190],
      radius: [190, 75],
      angle: -36,
      coat: buffalo,
      immersion: 0,
    }
  - {
      scatter: { chickpea: 19 },
      at: [140, 195],
      radius: [200, 75],
      angle: -36,
      coat: buffalo,
      immersion: 0,
    }
  - { scatter: { cilantro: 7, chile-flake: 50 }, radius: 310 }
