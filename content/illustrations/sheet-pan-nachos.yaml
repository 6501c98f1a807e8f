backdrop: { color: plum, texture: plaster }
napkin: { color: butter, pattern: gingham }
vessel: { type: sheet-pan, color: steel, finish: parchment, angle: 6 }
props: [lime, yogurt]
layers:
  - { scatter: { tortilla-chip: 50 }, scale: 1.25 }
  - { scatter: { tortilla-chip: 24 }, radius: [380, 280], scale: 1.25 }
  - { scatter: { melted-mozzarella: 15 }, radius: [350, 250], color: 0xf8b038 }
  - { scatter: { black-bean: 90, corn: 50, shredded-cheddar: 50 }, radius: [380, 280] }
  - { scatter: { tomato-dice: 30, avocado-dice: 14, scallion: 30 }, radius: [340, 240] }
  - { place: dollop, at: [10, 0], scale: 1.1 }
