backdrop: { color: mustard, texture: linen }
napkin: { color: white, pattern: windowpane }
vessel: { type: shallow-bowl, color: forest, finish: reactive }
props: [fork, parmesan, garlic]
layers:
  - { pour: cream, radius: 315 }
  - { nest: fettuccine, radius: 335, coat: cream }
  - { scatter: { pea: 46 }, radius: 315 }
  - { scatter: { chicken-strip: 7 }, radius: 250, scale: 1.15, sear: 0.9 }
  - { scatter: { grated-cheese: 70, black-pepper: 70 }, radius: 270 }
