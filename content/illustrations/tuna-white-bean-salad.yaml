backdrop: { color: mustard, texture: planks }
napkin: { color: sky, pattern: plain }
vessel: { type: plate, color: teal, finish: reactive }
props: [fork, lemon]
layers:
  - { ring: radicchio, count: 13, radius: 255, scale: 1.25, turn: 30 }
  - { heap: { white-bean: 4, celery: 2 }, radius: 290, scale: 1.15 }
  - { scatter: { tuna: 14 }, radius: 250, scale: 1.15 }
  - { scatter: { red-onion-sliver: 12, parsley: 12, caper: 16, black-pepper: 50 }, radius: 290 }
