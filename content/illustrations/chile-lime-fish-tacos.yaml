backdrop: { color: lilac, texture: planks }
napkin: { color: butter, pattern: ticking }
vessel: { type: plate, color: navy, finish: speckled }
props: [lime, herbs]
layers:
  - copies: [[-20, -205, -12], [0, 0, -12], [25, 205, -12]]
    group:
      - { place: taco-shell, scale: 0.97 }
      - { heap: { cabbage-shred: 4, red-cabbage-shred: 1 }, radius: [240, 100], scale: 0.85 }
      - { row: fish-chunk, count: 4, at: [-150, 0], to: [150, 0], fan: 200, scale: 1.1, sear: 0.32 }
      - { scatter: { radish: 2, jalapeno: 3 }, radius: [240, 110], scale: 0.75 }
  - { place: lime-wedge, at: [-315, 60], angle: 80 }
  - { place: lime-wedge, at: [315, -60], angle: 260 }
