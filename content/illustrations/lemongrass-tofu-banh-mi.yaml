backdrop: { color: navy, texture: tiles }
napkin: { color: red, pattern: ticking }
vessel: { type: board, color: walnut, finish: wood, angle: -24 }
props: [cilantro, soy]
layers:
  - copies: [[0, -172, 0], [0, 168, 2]]
    group:
      - { place: baguette, at: [0, -78], scale: 1.05 }
      - { place: baguette, at: [0, 88], scale: 1.05 }
      - { row: cucumber, count: 8, at: [-295, -48], to: [295, -48] }
      - { heap: { carrot-shred: 1 }, at: [0, 20], radius: [345, 55], spread: 30 }
      - {
          row: tofu-slab,
          count: 5,
          at: [-255, 0],
          to: [255, 0],
          angle: -35,
          scale: 1.05,
          sear: 0.45,
        }
      - { scatter: { cilantro: 5, jalapeno: 4 }, at: [0, -10], radius: [350, 60], scale: 0.9 }
