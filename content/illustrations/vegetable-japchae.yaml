backdrop: { color: olive, texture: planks }
napkin: { color: forest, pattern: plain }
vessel: { type: plate, color: white, finish: brushed }
props: [chopsticks, sesame]
layers:
  - { nest: glass-noodles, radius: 345 }
  - {
      scatter:
        {
          wilted-spinach: 12,
          carrot-shred: 30,
          red-pepper-strip: 11,
          shiitake: 12,
          browned-onion: 8,
        },
      radius: 335,
    }
  - { scatter: { sesame: 160 }, radius: 290 }
