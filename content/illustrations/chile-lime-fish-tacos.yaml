backdrop: { color: lilac, texture: planks }
napkin: { color: butter, pattern: ticking }
vessel: { type: plate, color: navy, finish: speckled }
props: [lime, herbs]
layers:
  - copies: [[-35, -195, -12], [0, -10, -12], [35, 175, -12]]
    scale: 1.05
    group:
      - { place: taco-back }
      - {
          heap: { cabbage-shred: 2, red-cabbage-shred: 3 },
          at: [0, -10],
          radius: [225, 118],
          scale: 0.8,
        }
      - {
          row: fish-chunk,
          count: 4,
          at: [-140, -40],
          to: [140, -40],
          curve: 35,
          fan: 200,
          scale: 0.85,
          sear: 0.45,
        }
      - { scatter: { radish: 2, jalapeno: 3 }, at: [0, -68], radius: [190, 50], scale: 0.7 }
      - { place: taco-front, at: [0, 62], scale: 0.97 }
  - { place: lime-wedge, at: [-315, 70], angle: 80 }
  - { place: lime-wedge, at: [315, -60], angle: 260 }
