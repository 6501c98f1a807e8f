backdrop: { color: peach, texture: tiles }
napkin: { color: navy, pattern: ticking }
vessel: { type: shallow-bowl, color: walnut, finish: wood }
props: [fork, lemon, parmesan]
layers:
  - { heap: { romaine: 1 }, radius: 345 }
  - { drizzle: mayonnaise, radius: 270 }
  - { scatter: { crouton: 15 }, radius: 320 }
  - { row: chicken-breast-slice, count: 6, at: [-170, 70], to: [170, -50], angle: 75, scale: 0.95 }
  - { scatter: { grated-cheese: 120, black-pepper: 50 }, radius: 290 }
