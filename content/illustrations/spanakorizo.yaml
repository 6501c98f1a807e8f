backdrop: { color: peach, texture: plaster }
napkin: { color: sky, pattern: gingham }
vessel: { type: shallow-bowl, color: navy, finish: brushed }
props: [spoon, olives]
layers:
  - { heap: { rice: 1 }, radius: 330, color: 0xe4e6b0 }
  - { scatter: { wilted-spinach: 70 }, radius: 315, scale: 0.55 }
  - { scatter: { chickpea: 40, rice: 160 }, radius: 305 }
  - { scatter: { kalamata: 8, chopped-herbs: 50 }, radius: 250 }
