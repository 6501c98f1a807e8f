backdrop: { color: lilac, texture: tiles }
napkin: { color: forest, pattern: ticking }
vessel: { type: shallow-bowl, color: teal, finish: reactive }
props: [fork, lemon]
layers:
  - { pour: cream, radius: 330 }
  - { scatter: { tortellini: 27 }, radius: 345, scale: 1.3 }
  - { scatter: { tortellini: 11 }, radius: 250, scale: 1.3 }
  - { scatter: { pea: 55 }, radius: 325 }
  - { scatter: { prosciutto: 9 }, radius: 300 }
  - { scatter: { grated-cheese: 110, black-pepper: 70 }, radius: 280 }
