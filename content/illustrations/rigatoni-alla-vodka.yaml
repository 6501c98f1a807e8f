backdrop: { color: teal, texture: linen }
napkin: { color: blush, pattern: plain }
vessel: { type: shallow-bowl, color: cream, finish: banded }
props: [fork, parmesan, basil]
layers:
  - { pour: tomato-cream, radius: 320 }
  - { heap: { rigatoni: 1 }, radius: 345, coat: tomato-cream }
  - { place: dollop, at: [15, -10], scale: 1.15 }
  - { scatter: { grated-cheese: 110, chile-flake: 30, black-pepper: 40 }, radius: 270 }
  - { scatter: { basil: 5 }, radius: 260 }
