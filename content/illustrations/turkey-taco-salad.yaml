backdrop: { color: coral, texture: planks }
napkin: { color: forest, pattern: windowpane }
vessel: { type: shallow-bowl, color: white, finish: banded }
props: [chips, lime]
layers:
  - { heap: { romaine: 1 }, radius: 340 }
  - { ring: tortilla-chip, count: 6, radius: 275, turn: 30 }
  - { heap: { ground-poultry: 4, pinto-bean: 1 }, radius: 190, color: 0xc8783c }
  - { ring: tomato-half, count: 9, radius: 215, angle: 15 }
  - { scatter: { shredded-cheddar: 45 }, radius: 220 }
  - { drizzle: yogurt, radius: [200, 120], angle: 30 }
