backdrop: { color: blush, texture: tiles }
napkin: { color: forest, pattern: ticking }
vessel: { type: sheet-pan, color: slate, finish: parchment, angle: 8 }
props: [dill, mustard]
layers:
  - { scatter: { potato-coin: 32 }, at: [0, -225], radius: [420, 125] }
  - { scatter: { asparagus: 20 }, at: [0, 225], radius: [310, 135], spread: 8 }
  - {
      row: salmon-fillet,
      count: 4,
      at: [-285, 0],
      to: [285, 0],
      angle: 86,
      scale: 0.88,
      sear: 0.25,
    }
  - copies: [[-285, 0, 86], [-95, 0, 86], [95, 0, 86], [285, 0, 86]]
    group:
      - { pour: mustard, radius: [120, 40] }
      - { scatter: { dill: 3, chopped-herbs: 14 }, radius: [150, 60] }
