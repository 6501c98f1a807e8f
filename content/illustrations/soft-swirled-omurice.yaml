backdrop: { color: coral, texture: tiles }
napkin: { color: red, pattern: gingham }
vessel: { type: plate, color: white, finish: banded }
props: [spoon, herbs]
layers:
  - { pour: brown-sauce, radius: 345 }
  - { ring: mushroom, count: 13, radius: 295, turn: 60, scale: 0.85 }
  - { heap: { red-rice: 30, pea: 1 }, radius: 262 }
  - { place: swirled-omelet }
  - { scatter: { chopped-herbs: 36, parsley: 2 }, radius: 130 }
