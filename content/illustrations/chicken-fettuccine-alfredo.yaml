backdrop: { color: mustard, texture: linen }
napkin: { color: white, pattern: windowpane }
vessel: { type: shallow-bowl, color: forest, finish: reactive }
props: [fork, parmesan, garlic]
layers:
  - { pour: cream, radius: 315 }
  - { nest: fettuccine, radius: 310, coat: lemon-butter }
  - { scatter: { pea: 38 }, radius: 310, scale: 1.25 }
  - {
      row: chicken-breast-slice,
      count: 5,
      at: [-140, 60],
      to: [140, -60],
      angle: 70,
      fan: 24,
      scale: 1.1,
      sear: 0.25,
    }
  - { scatter: { grated-cheese: 70, black-pepper: 70 }, radius: 270 }
