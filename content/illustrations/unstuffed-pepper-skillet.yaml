backdrop: { color: aqua, texture: tiles }
napkin: { color: cream, pattern: gingham }
vessel: { type: skillet, color: charcoal, finish: seasoned, angle: -40 }
props: [spoon]
layers:
  - { heap: { red-rice: 1 } }
  - { scatter: { ground-beef: 70 } }
  - { scatter: { melted-mozzarella: 7 }, radius: 270, color: 0xf5ac32, scale: 0.9 }
  - { scatter: { red-pepper-dice: 22, green-pepper-dice: 18 }, scale: 1.3 }
  - { scatter: { shredded-cheddar: 40 }, radius: 260 }
