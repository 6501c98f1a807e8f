backdrop: { color: teal, texture: plaster }
napkin: { color: cream, pattern: ticking }
vessel: { type: board, color: walnut, finish: wood, angle: -6 }
props: [tomatoes, basil]
layers:
  - { place: pizza-crust }
  - { pour: tomato, radius: 285 }
  - { scatter: { melted-mozzarella: 8 }, radius: 275 }
  - { scatter: { tomato-half: 8 }, radius: 265, scale: 0.85 }
  - { scatter: { basil: 7 }, radius: 260 }
