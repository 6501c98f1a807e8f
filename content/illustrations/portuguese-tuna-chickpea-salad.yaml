backdrop: { color: denim, texture: tiles }
napkin: { color: mustard, pattern: gingham }
vessel: { type: shallow-bowl, color: white, finish: scalloped }
props: [fork, olives]
layers:
  - { heap: { chickpea: 5, cut-green-bean: 1 }, radius: 330 }
  - { scatter: { tuna: 13 }, radius: 265, scale: 1.15 }
  - { scatter: { red-onion-dice: 26, cut-green-bean: 6 }, radius: 290 }
  - { scatter: { kalamata: 11 }, radius: 280, color: 0x2c2428 }
