backdrop: { color: sky, texture: plaster }
napkin: { color: coral, pattern: windowpane }
vessel: { type: sheet-pan, color: slate, finish: parchment, angle: 7 }
props: [lemon, garlic]
layers:
  - { splash: lemon-butter }
  - {
      row: asparagus,
      count: 22,
      at: [-380, 140],
      to: [380, 140],
      angle: -86,
      scale: 0.95,
      sear: 0.25,
    }
  - {
      row: salmon-fillet,
      count: 4,
      at: [-300, -135],
      to: [300, -135],
      angle: 84,
      scale: 0.95,
      sear: 0.3,
    }
  - { row: lemon-slice, count: 4, at: [-300, -160], to: [300, -120], scale: 0.85 }
  - { scatter: { chopped-herbs: 80, black-pepper: 70 } }
