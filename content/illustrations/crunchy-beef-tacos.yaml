backdrop: { color: aqua, texture: planks }
napkin: { color: mustard, pattern: gingham }
vessel: { type: plate, color: red, finish: plain }
props: [salsa, tomatoes]
layers:
  - copies: [[-45, -185, -14], [0, -10, -14], [45, 165, -14]]
    scale: 1.08
    group:
      - { place: hard-taco-back }
      - { heap: { ground-beef: 1 }, at: [0, -5], radius: [220, 112] }
      - {
          scatter: { lettuce-shred: 12, shredded-cheddar: 26, tomato-dice: 7 },
          at: [0, -55],
          radius: [195, 55],
          scale: 0.85,
        }
      - { place: hard-taco-front, at: [0, 46] }
