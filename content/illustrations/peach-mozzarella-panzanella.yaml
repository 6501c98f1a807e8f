backdrop: { color: aqua, texture: plaster }
napkin: { color: butter, pattern: gingham }
vessel: { type: platter, color: denim, finish: reactive, angle: 22 }
props: [basil, olive-oil]
layers:
  - { heap: { crouton: 3, tomato-wedge: 2, peach: 2 }, radius: [410, 315], scale: 1.15 }
  - { scatter: { mozzarella: 9 }, radius: [370, 280] }
  - { scatter: { basil: 8, red-onion-sliver: 8, black-pepper: 60 }, radius: [370, 280] }
