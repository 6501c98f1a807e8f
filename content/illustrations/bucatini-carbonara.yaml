backdrop: { color: slate, texture: linen }
napkin: { color: butter, pattern: windowpane }
vessel: { type: plate, color: denim, finish: reactive }
props: [fork, parmesan]
layers:
  - { nest: bucatini, radius: 340, coat: corn-puree }
  - { scatter: { bacon: 36 }, radius: 310, scale: 1.1 }
  - { scatter: { grated-cheese: 300 }, radius: 190 }
  - { scatter: { black-pepper: 200 }, radius: 300 }
