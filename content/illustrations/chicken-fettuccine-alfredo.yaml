backdrop: { color: mustard, texture: linen }
napkin: { color: white, pattern: windowpane }
vessel: { type: shallow-bowl, color: forest, finish: reactive }
props: [fork, parmesan, garlic]
layers:
  - { pour: cream, radius: 315 }
  - { nest: fettuccine, radius: 335, coat: cream }
  - { scatter: { pea: 46 }, radius: 315 }
  - { scatter: { chicken-breast-slice: 7 }, radius: 275, scale: 0.8 }
  - { scatter: { grated-cheese: 70, black-pepper: 70 }, radius: 270 }
