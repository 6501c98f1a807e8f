backdrop: { color: sage, texture: plaster }
napkin: { color: red, pattern: ticking }
vessel: { type: shallow-bowl, color: white, finish: speckled }
props: [fork, tomatoes, basil]
layers:
  - { pour: tomato, radius: 300 }
  - { nest: spaghetti, radius: 350, coat: tomato }
  - { splash: tomato, radius: 280 }
  - { scatter: { burst-tomato: 17 }, radius: 320 }
  - { scatter: { garlic-slice: 9 }, radius: 280 }
  - { scatter: { grated-cheese: 260 }, radius: 170 }
  - { scatter: { basil: 6 }, radius: 260 }
  - { scatter: { black-pepper: 60, chile-flake: 20 }, radius: 320 }
