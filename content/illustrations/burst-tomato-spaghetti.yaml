backdrop: { color: sage, texture: plaster }
napkin: { color: red, pattern: ticking }
vessel: { type: shallow-bowl, color: white, finish: speckled }
props: [fork, tomatoes, basil]
layers:
  - { pour: tomato, radius: 300 }
  - { nest: spaghetti, radius: 335, coat: brick-broth }
  - { splash: tomato, radius: 310 }
  - { splash: tomato, radius: 240 }
  - { scatter: { burst-tomato: 16 }, radius: 290, scale: 0.5, coat: tomato }
  - { scatter: { grated-cheese: 260 }, radius: 190 }
  - { scatter: { burst-tomato: 12, tomato-half: 4 }, radius: 320 }
  - { scatter: { garlic-slice: 6, shaved-cheese: 3 }, radius: 220, scale: 0.8 }
  - { scatter: { basil: 6 }, radius: 260 }
  - { scatter: { black-pepper: 60, chile-flake: 20 }, radius: 320 }
