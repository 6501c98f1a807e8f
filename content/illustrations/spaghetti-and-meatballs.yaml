backdrop: { color: denim, texture: planks }
napkin: { color: red, pattern: gingham }
vessel: { type: shallow-bowl, color: white, finish: banded }
props: [fork, basil, parmesan]
layers:
  - { nest: spaghetti, radius: 345 }
  - { pour: tomato, radius: 235 }
  - { scatter: { meatball: 6 }, radius: 250, scale: 1.3, immersion: 0.1 }
  - { scatter: { grated-cheese: 120, basil: 4 }, radius: 260 }
