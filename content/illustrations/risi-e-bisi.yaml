backdrop: { color: blush, texture: linen }
napkin: { color: olive, pattern: gingham }
vessel: { type: shallow-bowl, color: plum, finish: speckled }
props: [spoon, parmesan]
layers:
  - { pour: porridge, radius: 335 }
  - { heap: { short-rice: 1 }, radius: 315, color: 0xf0eec4 }
  - { scatter: { pea: 170 }, radius: 315, scale: 1.1 }
  - { scatter: { bacon: 20 }, radius: 260, scale: 0.85 }
  - { scatter: { grated-cheese: 90, black-pepper: 40 }, radius: 170 }
