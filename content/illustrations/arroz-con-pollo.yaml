backdrop: { color: teal, texture: planks }
napkin: { color: coral, pattern: gingham }
vessel: { type: pot, color: red, finish: enamel, angle: 30 }
props: [olives, garlic]
layers:
  - { heap: { saffron-rice: 1 }, radius: 370 }
  - { scatter: { red-pepper-dice: 34, pea: 70 } }
  - { ring: chicken-thigh, count: 4, radius: 195, turn: 70, scale: 0.9, sear: 0.4 }
  - { scatter: { green-olive: 11, pea: 14 }, radius: 330 }
