backdrop: { color: terracotta, texture: linen }
napkin: { color: cream, pattern: windowpane }
vessel: { type: shallow-bowl, color: white, finish: plain }
props: [fork, basil]
layers:
  - { pour: green-puree, radius: 320 }
  - { nest: spaghetti, radius: 325, coat: green-puree }
  - { scatter: { crumbled-cheese: 28 }, radius: 190 }
  - { scatter: { basil: 3 }, radius: 120 }
