backdrop: { color: plum, texture: linen }
napkin: { color: mustard, pattern: windowpane }
vessel: { type: shallow-bowl, color: steel, finish: plain }
props: [spoon, lime, cilantro]
layers:
  - { heap: { chickpea: 8, mango: 2, cucumber-dice: 2, red-onion-dice: 3 }, radius: 345 }
  - { drizzle: barbecue, radius: [250, 230], angle: 30 }
  - { scatter: { tortilla-chip: 14 }, radius: 240, scale: 0.45, color: 0xfde49a }
  - { scatter: { pomegranate: 60, cilantro: 9 }, radius: 320 }
