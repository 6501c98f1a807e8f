backdrop: { color: coral, texture: plaster }
napkin: { color: forest, pattern: ticking }
vessel: { type: plate, color: cream, finish: scalloped }
props: [cilantro, lime]
layers:
  - copies: [[-95, -165, -30], [0, -5, -30], [90, 155, -30]]
    scale: 1.08
    group:
      - { place: taco-back }
      - {
          heap: { chicken-chunk: 1 },
          at: [0, -10],
          radius: [225, 118],
          scale: 0.7,
          color: 0xf09a48,
          sear: 0.55,
        }
      - { row: avocado-slice, count: 2, at: [-70, -100], to: [80, -96], scale: 0.65 }
      - { scatter: { pickled-onion: 6 }, at: [0, -68], radius: [190, 50], scale: 0.8 }
      - { scatter: { cilantro: 3, chopped-herbs: 14 }, at: [0, -68], radius: [190, 50], scale: 0.8 }
      - { place: taco-front, at: [0, 62], scale: 0.97 }
  - { place: lime-wedge, at: [-245, 225], angle: 45 }
  - { place: lime-wedge, at: [270, -185], angle: 235 }
