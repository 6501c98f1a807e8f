backdrop: { color: coral, texture: plaster }
napkin: { color: forest, pattern: ticking }
vessel: { type: plate, color: cream, finish: scalloped }
props: [cilantro, lime]
layers:
  - copies: [[-205, -55, 105], [0, 0, 105], [205, 50, 105]]
    group:
      - { place: taco-shell }
      - { heap: { chicken-chunk: 1 }, radius: [250, 108], scale: 0.75, color: 0xf09a48, sear: 0.65 }
      - { row: avocado-slice, count: 2, at: [-70, -62], to: [80, -58], scale: 0.8 }
      - { scatter: { pickled-onion: 8 }, radius: [190, 60], scale: 0.85 }
      - { scatter: { cilantro: 4, chopped-herbs: 14 }, radius: [190, 70], scale: 0.85 }
  - { place: lime-wedge, at: [-90, 335], angle: 10 }
  - { place: lime-wedge, at: [100, -335], angle: 195 }
