backdrop: { color: sage, texture: plaster }
napkin: { color: red, pattern: gingham }
vessel: { type: shallow-bowl, color: navy, finish: speckled }
props: [fork, parmesan]
layers:
  - { nest: spaghetti, radius: 345 }
  - { pour: meat-sauce, radius: 225 }
  - { scatter: { ground-beef: 70 }, radius: 215, coat: meat-sauce, scale: 0.8 }
  - { scatter: { carrot-dice: 18 }, radius: 205, scale: 0.7 }
  - { scatter: { grated-cheese: 150 }, radius: 120 }
